import { useState, type ComponentType } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { RADIUS, SIZE, SPACE, TYPE } from '../../constants/theme';
import { makeStyles, useColors } from '../../hooks/useTheme';
import { IconButton } from './Button';
import { Field, type FieldProps } from './Field';
import { Text } from './Text';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KINDS = {
    text: {},
    // One long line that wraps, so that all of it can be read.
    headline: { multiline: true, submitBehavior: 'blurAndSubmit' },
    name: { autoCapitalize: 'words', autoCorrect: false },
    code: { autoCapitalize: 'characters', autoCorrect: false },
    email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
    password: { ...VERBATIM, autoComplete: 'current-password' },
    phone: { inputMode: 'tel', autoComplete: 'tel' },
    whole: { inputMode: 'numeric' },
    decimal: { inputMode: 'decimal' }
} satisfies Record<string, TextInputProps>;

/** A browser's field does not grow by itself, so it gets the lines that the narrowest phone would need. */
const linesFor = (text: string) => Platform.select({ web: 1 + Math.floor(text.length / 26) });

interface Props extends FieldProps, Omit<TextInputProps, 'onChange' | 'onChangeText' | 'style'> {
    value: string;
    onChange(text: string): void;
    /** Chooses the keypad, capitals and autofill. */
    kind?: keyof typeof KINDS;
    /** A unit after the text, such as "kg". */
    suffix?: string;
    /** Stands in for `TextInput` where a container needs its own. */
    Input?: ComponentType<TextInputProps>;
}

export function TextField({
    label,
    hint,
    error,
    optional,
    grow,
    onChange,
    kind = 'text',
    suffix,
    Input = TextInput,
    ...input
}: Props) {
    const styles = useInputStyles();
    const [focused, setFocused] = useState(false);
    const [revealed, setRevealed] = useState(false);
    return (
        <Field {...{ label, hint, error, optional, grow }}>
            <View style={[styles.box, Boolean(error) && styles.faulty, focused && styles.focused]}>
                <Input
                    aria-label={label}
                    placeholderTextColor={useColors().muted}
                    secureTextEntry={kind === 'password' && !revealed}
                    numberOfLines={kind === 'headline' ? linesFor(input.value) : undefined}
                    {...KINDS[kind]}
                    {...input}
                    onChangeText={onChange}
                    onFocus={(event) => {
                        setFocused(true);
                        input.onFocus?.(event);
                    }}
                    onBlur={(event) => {
                        setFocused(false);
                        input.onBlur?.(event);
                    }}
                    style={[styles.input, input.multiline && styles.multiline]}
                />
                {suffix && (
                    <Text color="muted" style={styles.suffix}>
                        {suffix}
                    </Text>
                )}
                {kind === 'password' && (
                    <IconButton
                        label={revealed ? 'Hide the characters' : 'Show the characters'}
                        icon={revealed ? 'eye-off-outline' : 'eye-outline'}
                        color="muted"
                        onPress={() => setRevealed(!revealed)}
                    />
                )}
            </View>
        </Field>
    );
}

const INSET = SPACE.sm + SPACE.xs;

export const useInputStyles = makeStyles((colors) => ({
    box: {
        minHeight: SIZE.control,
        flexDirection: 'row',
        alignItems: 'center',
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: RADIUS.control,
        backgroundColor: colors.surface
    },
    faulty: { borderColor: colors.danger },
    focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
    input: {
        flex: 1,
        minWidth: 0,
        padding: INSET,
        fontSize: TYPE.body.fontSize,
        color: colors.text,
        borderRadius: RADIUS.control,
        // The box around it shows the focus.
        outlineStyle: 'solid',
        outlineWidth: 0
    },
    multiline: { minHeight: 120, textAlignVertical: 'top' },
    suffix: { paddingRight: INSET }
}));
