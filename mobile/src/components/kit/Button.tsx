import { Pressable, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { OPACITY, RADIUS, SIZE, SPACE, type ColorName } from '../../constants/theme';
import { useOnline } from '../../hooks/useOnline';
import { makeStyles } from '../../hooks/useTheme';
import { Column } from './Layout';
import { Icon, Spinner, Text, type IconName } from './Text';

interface TouchProps extends Omit<PressableProps, 'style' | 'onPress'> {
    /** What a screen reader says. */
    label: string;
    onPress(): unknown;
    style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: it has a label, and dims while pressed. */
export function Touch({ label, onPress, style, ...props }: TouchProps) {
    return (
        <Pressable
            role="button"
            aria-label={label}
            onPress={() => onPress()}
            style={({ pressed }) => [style, pressed && { opacity: OPACITY.pressed }]}
            {...props}
        />
    );
}

const INKS = { primary: 'onBrand', secondary: 'brand', danger: 'danger', plain: 'brand' } as const;

export interface ButtonProps {
    label: string;
    /** A fuller label for screen readers, where several buttons read the same. */
    spokenLabel?: string;
    onPress(): unknown;
    variant?: keyof typeof INKS;
    icon?: IconName;
    compact?: boolean;
    grow?: boolean;
    busy?: boolean;
    /** A sentence disables the button and shows under it. */
    disabled?: boolean | string | null;
    /** Disables it offline. A full-size primary button also says why. */
    needsServer?: boolean;
}

export function Button(props: ButtonProps) {
    const { label, spokenLabel = label, onPress, variant = 'primary', icon, compact, grow, busy, needsServer } = props;
    const styles = useStyles();
    const offline = !useOnline() && needsServer;
    const offlineReason = variant === 'primary' && !compact ? 'Not available while you are offline.' : true;
    const disabled = props.disabled || (offline && offlineReason);
    const ink = INKS[variant];
    return (
        <Column gap="xs" grow={grow}>
            <Touch
                label={spokenLabel}
                onPress={onPress}
                disabled={Boolean(disabled || busy)}
                aria-busy={busy}
                style={[
                    styles.button,
                    styles[variant],
                    compact && styles.compact,
                    Boolean(disabled) && styles.disabled
                ]}
            >
                {busy ? <Spinner label="Working" color={ink} /> : icon && <Icon name={icon} color={ink} />}
                <Text variant={compact ? 'label' : 'strong'} color={ink} center style={styles.label}>
                    {label}
                </Text>
            </Touch>
            {typeof disabled === 'string' && (
                <Text variant="small" color="muted" center>
                    {disabled}
                </Text>
            )}
        </Column>
    );
}

interface IconButtonProps {
    label: string;
    icon: IconName;
    onPress(): unknown;
    color?: ColorName;
    disabled?: boolean;
    /** A count in the corner. Say it in the label too. */
    badge?: number;
}

export function IconButton({ icon, color = 'brand', badge, ...props }: IconButtonProps) {
    const styles = useStyles();
    return (
        <Touch {...props} style={[styles.round, props.disabled && styles.disabled]}>
            <Icon name={icon} color={color} />
            {badge ? (
                <View style={styles.badge}>
                    <Text variant="caption" color="primary" maxFontSizeMultiplier={1.2}>
                        {badge > 99 ? '99+' : badge}
                    </Text>
                </View>
            ) : null}
        </Touch>
    );
}

const useStyles = makeStyles((colors) => ({
    button: {
        minHeight: SIZE.control,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.sm,
        paddingHorizontal: SPACE.md,
        paddingVertical: SPACE.sm,
        borderRadius: RADIUS.card
    },
    compact: { minHeight: SIZE.touch, borderRadius: RADIUS.control },
    primary: { backgroundColor: colors.primary },
    secondary: { backgroundColor: colors.brandTint },
    danger: { borderWidth: 1, borderColor: colors.danger },
    plain: { paddingHorizontal: SPACE.sm },
    disabled: { opacity: OPACITY.disabled },
    label: { flexShrink: 1 },
    round: { width: SIZE.touch, height: SIZE.touch, alignItems: 'center', justifyContent: 'center' },
    badge: {
        position: 'absolute',
        top: 0,
        left: SIZE.touch / 2 + 2,
        minWidth: 18,
        alignItems: 'center',
        paddingHorizontal: SPACE.xs,
        paddingVertical: 1,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.onBrand
    }
}));
