import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import wheel from '../../../assets/adaptive-icon.png';
import { SIZE, SPACE } from '../../constants/theme';
import { useResource } from '../../hooks/useResource';
import { makeStyles } from '../../hooks/useTheme';
import { probeServer } from '../../services/connection';
import { Card, Column, Inline, Notice, Screen, Text } from '../kit';

interface Props {
    title: string;
    intro?: string;
    children: ReactNode;
    /** Goes under the card. */
    more?: ReactNode;
}

export const SANDBOX_NOTE = 'This is a sandbox: no real money moves and no parcel is shipped.';

/** The frame of the screens that come before Home. */
export function AuthLayout({ title, intro, children, more }: Props) {
    const styles = useStyles();
    const { data: mode } = useResource('server mode', probeServer);
    return (
        <>
            <View style={[styles.hero, { paddingTop: useSafeAreaInsets().top + SPACE.md }]}>
                <Inline gap="xs" style={styles.column}>
                    <Image source={wheel} aria-hidden style={styles.wheel} />
                    <Column gap="none" grow>
                        <Text role="heading" variant="display" color="onBrand" maxFontSizeMultiplier={1.2}>
                            Vintage Parts
                        </Text>
                        <Text variant="small" color="onBrandMuted" maxFontSizeMultiplier={1.2}>
                            {'For classic motorcycles,\nfrom vetted sellers.'}
                        </Text>
                    </Column>
                </Inline>
            </View>
            <Screen>
                <Column style={styles.column}>
                    <Card gap="md">
                        <Column gap="xs">
                            <Text role="heading" aria-level={2} variant="title">
                                {title}
                            </Text>
                            {intro && <Text color="muted">{intro}</Text>}
                        </Column>
                        {children}
                    </Card>
                    {more}
                    {mode === 'sandbox' && <Notice icon="flask" message={SANDBOX_NOTE} />}
                </Column>
            </Screen>
        </>
    );
}

const useStyles = makeStyles((colors) => ({
    hero: { padding: SPACE.md, backgroundColor: colors.header },
    column: { width: '100%', maxWidth: SIZE.dialog, alignSelf: 'center' },
    // The icon has a wide clear margin.
    wheel: { width: 120, height: 120, margin: -SPACE.md, marginLeft: -SPACE.lg - SPACE.xs }
}));
