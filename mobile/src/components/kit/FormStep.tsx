import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { Card } from './Card';
import { Column, Inline } from './Layout';
import { Text } from './Text';

interface Props {
    number: number;
    title: string;
    advice: string;
    children: ReactNode;
}

/** One numbered card of a long form. */
export function FormStep({ number, title, advice, children }: Props) {
    const styles = useStyles();
    return (
        <Card gap="md" style={styles.card}>
            <Inline gap="md" align="flex-start">
                <View aria-hidden style={styles.number}>
                    <Text variant="label" color="brand">
                        {number}
                    </Text>
                </View>
                <Column gap="none" grow>
                    <Text role="heading" aria-level={2} variant="heading">
                        {title}
                    </Text>
                    <Text variant="small" color="muted">
                        {advice}
                    </Text>
                </Column>
            </Inline>
            {children}
        </Card>
    );
}

const useStyles = makeStyles((colors) => ({
    // Leaves room for three photos across on most phones.
    card: { paddingHorizontal: SPACE.sm + SPACE.xs },
    number: {
        minWidth: SPACE.xl,
        minHeight: SPACE.xl,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        backgroundColor: colors.brandTint
    }
}));
