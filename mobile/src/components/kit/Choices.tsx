import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OPACITY, RADIUS, SHADOW, SIZE, SPACE } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { joined, type Option } from '../../utils/text';
import { IconButton, Touch } from './Button';
import { Field, type FieldProps } from './Field';
import { Inline, TwoLines } from './Layout';
import { Icon, Text, type IconName } from './Text';

export interface ChoiceProps<Value> {
    options: readonly Option<Value>[];
    value: Value | null | undefined;
    onChange(value: Value): void;
}

interface ChipProps {
    label: string;
    spokenLabel?: string;
    onPress(): unknown;
    selected?: boolean;
    role?: 'button' | 'radio' | 'checkbox';
    /** After the label, such as a cross on a removable chip. */
    icon?: IconName;
}

/** A small pill with a full-size touch area. Rows of them need no vertical gap. */
export function Chip({ label, spokenLabel = label, onPress, selected = false, role = 'button', icon }: ChipProps) {
    const styles = useStyles();
    const ink = selected ? 'brand' : 'text';
    return (
        <Touch
            label={spokenLabel}
            role={role}
            aria-checked={role === 'button' ? undefined : selected}
            onPress={onPress}
            style={styles.chipArea}
        >
            <View style={[styles.chip, selected && styles.chipSelected]}>
                <Text variant="label" color={ink} numberOfLines={1} style={styles.shrink}>
                    {label}
                </Text>
                {icon && <Icon name={icon} color={ink} size={SIZE.iconSmall} />}
            </View>
        </Touch>
    );
}

export function ChipRow({ children }: { children: ReactNode }) {
    return <View style={useStyles().chipRow}>{children}</View>;
}

/** One of a few options, all in view. */
export function ChipChoice<Value>({ options, value, onChange, ...field }: ChoiceProps<Value> & FieldProps) {
    return (
        <Field {...field}>
            <View role="radiogroup" aria-label={field.label} style={useStyles().chipRow}>
                {options.map((option) => (
                    <Chip
                        key={option.label}
                        role="radio"
                        label={option.label}
                        selected={option.value === value}
                        onPress={() => onChange(option.value)}
                    />
                ))}
            </View>
        </Field>
    );
}

/** Switches between two or three views of a screen. */
export function Segments<Value>({ label, options, value, onChange }: ChoiceProps<Value> & { label: string }) {
    const styles = useStyles();
    return (
        <View role="tablist" aria-label={label} style={styles.segments}>
            {options.map((option) => {
                const selected = option.value === value;
                return (
                    <Touch
                        key={String(option.value)}
                        role="tab"
                        label={option.label}
                        aria-selected={selected}
                        onPress={() => onChange(option.value)}
                        style={[styles.segment, selected && styles.segmentSelected]}
                    >
                        <Text variant="label" color={selected ? 'brand' : 'muted'} center>
                            {option.label}
                        </Text>
                    </Touch>
                );
            })}
        </View>
    );
}

interface ChoiceRowProps {
    label: string;
    detail?: string | null;
    /** Text at the end, such as a price. */
    end?: string;
    checked: boolean;
    onPress(): unknown;
    disabled?: boolean;
}

const MARKS = { radio: ['radio-button-off', 'radio-button-on'], checkbox: ['square-outline', 'checkbox'] } as const;

function ChoiceRow({ role, label, detail, end, checked, ...props }: ChoiceRowProps & { role: keyof typeof MARKS }) {
    const styles = useStyles();
    return (
        <Touch
            {...props}
            role={role}
            label={joined([label, detail, end], ', ')}
            aria-checked={checked}
            style={[styles.choiceRow, props.disabled && styles.disabled]}
        >
            <Icon name={MARKS[role][checked ? 1 : 0]} color={checked ? 'brand' : 'outline'} />
            <TwoLines detail={detail}>
                <Text variant={detail ? 'strong' : 'body'}>{label}</Text>
            </TwoLines>
            {end && <Text variant="strong">{end}</Text>}
        </Touch>
    );
}

export const RadioRow = (props: ChoiceRowProps) => <ChoiceRow role="radio" {...props} />;

export const CheckRow = (props: ChoiceRowProps) => <ChoiceRow role="checkbox" {...props} />;

interface StepperProps {
    label: string;
    value: number;
    onChange(value: number): void;
    min?: number;
    max: number;
}

export function Stepper({ label, value, onChange, min = 1, max }: StepperProps) {
    const styles = useStyles();
    const name = label.toLowerCase();
    return (
        <Inline>
            <Text variant="strong" grow>
                {label}
            </Text>
            <Inline gap="none" style={styles.stepper}>
                <IconButton
                    label={`Decrease ${name}`}
                    icon="remove"
                    disabled={value <= min}
                    onPress={() => onChange(value - 1)}
                />
                <Text aria-live="polite" variant="strong" center style={styles.count}>
                    {value}
                </Text>
                <IconButton
                    label={`Increase ${name}`}
                    icon="add"
                    disabled={value >= max}
                    onPress={() => onChange(value + 1)}
                />
            </Inline>
        </Inline>
    );
}

const useStyles = makeStyles((colors) => ({
    shrink: { flexShrink: 1 },
    disabled: { opacity: OPACITY.disabled },
    chipRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
    chipArea: { minHeight: SIZE.touch, minWidth: SIZE.touch, maxWidth: '100%', justifyContent: 'center' },
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.xs,
        paddingHorizontal: SPACE.sm + SPACE.xs,
        paddingVertical: SPACE.sm - 1,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.surface
    },
    chipSelected: { borderColor: colors.brand, backgroundColor: colors.brandTint },
    segments: { flexDirection: 'row', padding: 2, borderRadius: RADIUS.control + 2, backgroundColor: colors.sunken },
    segment: {
        flex: 1,
        minHeight: SIZE.touch,
        justifyContent: 'center',
        paddingHorizontal: SPACE.sm,
        borderRadius: RADIUS.control
    },
    segmentSelected: { backgroundColor: colors.raised, boxShadow: SHADOW.card },
    choiceRow: {
        minHeight: SIZE.touch,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.sm + SPACE.xs,
        paddingVertical: SPACE.xs
    },
    stepper: { borderRadius: RADIUS.pill, backgroundColor: colors.sunken },
    count: { minWidth: SPACE.xl }
}));
