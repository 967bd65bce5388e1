import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACE, type Space } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { Text } from './Text';

interface Props extends ViewProps {
    gap?: Space;
    align?: ViewStyle['alignItems'];
    /** Takes the room that is left. */
    grow?: boolean;
}

export function Column({ gap = 'md', align, grow, style, ...props }: Props) {
    return <View {...props} style={[{ gap: SPACE[gap], alignItems: align }, grow && { flex: 1 }, style]} />;
}

export function Inline({
    gap = 'sm',
    align = 'center',
    wrap,
    spread,
    style,
    ...props
}: Props & { wrap?: boolean; spread?: boolean }) {
    const row: ViewStyle = {
        flexDirection: 'row',
        flexWrap: wrap ? 'wrap' : 'nowrap',
        justifyContent: spread ? 'space-between' : 'flex-start'
    };
    return <Column {...props} gap={gap} align={align} style={[row, style]} />;
}

export function Divider() {
    return <View style={{ height: 1, backgroundColor: useColors().border }} />;
}

export function Section({ title, action, children }: { title: string; action?: ReactNode; children: ReactNode }) {
    return (
        <Column gap="sm">
            <Inline>
                <Text role="heading" aria-level={2} variant="heading" grow>
                    {title}
                </Text>
                {action}
            </Inline>
            {children}
        </Column>
    );
}

/** A name on the left and its value on the right. `strong` marks a total. */
export function Fact({ label, value, strong }: { label: string; value: string; strong?: boolean }) {
    return (
        <Inline accessible gap="md" align="baseline" spread>
            <Text variant={strong ? 'heading' : 'body'} color={strong ? 'text' : 'muted'} style={{ maxWidth: '60%' }}>
                {label}
            </Text>
            <Text selectable grow variant={strong ? 'heading' : 'strong'} style={{ textAlign: 'right' }}>
                {value}
            </Text>
        </Inline>
    );
}

/** A line of text over a quieter one, taking the rest of an `Inline`. */
export function TwoLines({ detail, children }: { detail?: string | null; children: ReactNode }) {
    return (
        <Column gap="none" grow>
            {children}
            {detail ? (
                <Text variant="small" color="muted">
                    {detail}
                </Text>
            ) : null}
        </Column>
    );
}
