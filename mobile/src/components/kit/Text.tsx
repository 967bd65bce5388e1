import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';
import { ActivityIndicator, Text as NativeText, View, type TextProps } from 'react-native';
import { SIZE, TYPE, type ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';

interface Props extends TextProps {
    variant?: keyof typeof TYPE;
    color?: ColorName;
    center?: boolean;
    /** Takes the rest of an `Inline`, and wraps there. */
    grow?: boolean;
}

export function Text({ variant = 'body', color = 'text', center, grow, style, ...props }: Props) {
    const ink = { color: useColors()[color] };
    return (
        <NativeText
            {...props}
            style={[TYPE[variant], ink, center && { textAlign: 'center' }, grow && { flex: 1 }, style]}
        />
    );
}

export type IconName = ComponentProps<typeof Ionicons>['name'];

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export function Icon({
    name,
    color = 'muted',
    size = SIZE.icon
}: {
    name: IconName;
    color?: ColorName;
    size?: number;
}) {
    // The box keeps its size while the font loads, so that nothing jumps.
    return (
        <View aria-hidden style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
            <Ionicons name={name} size={size} color={useColors()[color]} />
        </View>
    );
}

export function Spinner({ label = 'Loading', color = 'brand' }: { label?: string; color?: ColorName }) {
    return <ActivityIndicator aria-label={label} color={useColors()[color]} />;
}
