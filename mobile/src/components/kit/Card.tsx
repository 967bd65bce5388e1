import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SHADOW, SIZE, SPACE, type ColorName, type Space, type Tone } from '../../constants/theme';
import { makeStyles, useColors } from '../../hooks/useTheme';
import { joined } from '../../utils/text';
import { Touch } from './Button';
import { TwoLines } from './Layout';
import { Icon, Text, type IconName } from './Text';

type CardProps = {
    children: ReactNode;
    gap?: Space;
    /** Tints the whole card. */
    tone?: Tone;
    selected?: boolean;
    style?: StyleProp<ViewStyle>;
} & ({ onPress(): unknown; label: string } | { onPress?: undefined; label?: undefined });

export function Card({ children, gap = 'sm', tone, selected, style, onPress, label }: CardProps) {
    const styles = useStyles();
    const colors = useColors();
    const tint = tone && { backgroundColor: colors[`${tone}Tint`], borderColor: colors[`${tone}Tint`] };
    const look = [styles.card, { gap: SPACE[gap] }, tint, selected && styles.selected, style];
    if (!onPress) return <View style={look}>{children}</View>;
    return (
        <Touch label={label} onPress={onPress} style={look}>
            {children}
        </Touch>
    );
}

interface RowProps {
    title: string;
    detail?: string | null;
    icon?: IconName;
    color?: ColorName;
    /** Goes at the end. It must not be a button if the row itself is one. */
    end?: ReactNode;
    onPress?(): unknown;
}

/** A line in a card. With `onPress` it gains a chevron. */
export function Row({ title, detail, icon, color, end, onPress }: RowProps) {
    const styles = useStyles();
    const content = (
        <>
            {icon && <Icon name={icon} color={color ?? 'brand'} />}
            <TwoLines detail={detail}>
                <Text variant="strong" color={color}>
                    {title}
                </Text>
            </TwoLines>
            {end}
            {onPress && <Icon name="chevron-forward" size={SIZE.iconSmall} />}
        </>
    );
    if (!onPress) return <View style={styles.row}>{content}</View>;
    return (
        <Touch label={joined([title, detail], ', ')} onPress={onPress} style={styles.row}>
            {content}
        </Touch>
    );
}

export function StatusChip({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }) {
    return (
        <View style={[useStyles().chip, { backgroundColor: useColors()[`${tone}Tint`] }]}>
            {icon && <Icon name={icon} color={tone} size={SIZE.iconSmall} />}
            <Text variant="caption" color={tone} style={{ flexShrink: 1 }}>
                {label}
            </Text>
        </View>
    );
}

const useStyles = makeStyles((colors) => ({
    card: {
        padding: SPACE.md,
        borderRadius: RADIUS.card,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
        boxShadow: SHADOW.card
    },
    selected: { borderColor: colors.brand },
    row: { minHeight: SIZE.touch, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
    chip: {
        alignSelf: 'flex-start',
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.xs,
        paddingHorizontal: SPACE.sm,
        paddingVertical: SPACE.xs,
        borderRadius: RADIUS.pill
    }
}));
