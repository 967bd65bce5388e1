import { NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { Platform, View } from 'react-native';
import { CrashGuard, IconButton } from '../components/kit';
import { SPACE, TYPE } from '../constants/theme';
import { useSession } from '../contexts/SessionContext';
import { useColors, useGutter, useScheme } from '../hooks/useTheme';
import { MagicLinkScreen } from '../screens/auth/MagicLinkScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { SandboxScreen } from '../screens/sandbox/SandboxScreen';
import { ListingDetailScreen } from '../screens/search/ListingDetailScreen';
import { accountRoutes, signedOutRoutes } from './accountRoutes';
import { linking } from './linking';
import { orderRoutes } from './orderRoutes';
import { reviewRoutes } from './reviewRoutes';
import { sellingRoutes } from './sellingRoutes';
import { Stack } from './Stack';
import { Tabs } from './Tabs';

const APP_NAME = 'Vintage Parts';

// In a browser the navigator would otherwise pick another system font than the screens do.
const font = (fontWeight: '400' | '500' | '600' | '700') => ({ fontFamily: 'System', fontWeight });
const FONTS = { regular: font('400'), medium: font('500'), bold: font('600'), heavy: font('700') };

export function RootNavigator() {
    const { user } = useSession();
    const colors = useColors();
    const dark = useScheme() === 'dark';
    const gutter = useGutter();
    const theme = useMemo(() => {
        const { brand: primary, background, surface: card, text, border, danger: notification } = colors;
        return { dark, fonts: FONTS, colors: { primary, background, card, text, border, notification } };
    }, [colors, dark]);

    return (
        <NavigationContainer
            theme={theme}
            linking={linking}
            documentTitle={{ formatter: (options) => (options?.title ? `${options.title} · ${APP_NAME}` : APP_NAME) }}
        >
            <Stack.Navigator
                // A link opened while signed out is followed after signing in.
                UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
                screenLayout={({ children }) => <CrashGuard>{children}</CrashGuard>}
                screenOptions={({ navigation }) => ({
                    headerStyle: { backgroundColor: colors.header },
                    headerTintColor: colors.onBrand,
                    headerTitleStyle: { fontSize: TYPE.heading.fontSize, fontWeight: TYPE.heading.fontWeight },
                    headerShadowVisible: false,
                    headerBackButtonDisplayMode: 'minimal',
                    // In a browser the navigator's own arrow is an image, which is missing if it is first needed offline.
                    ...(Platform.OS === 'web' && {
                        headerLeft: ({ canGoBack }) =>
                            canGoBack && (
                                <View style={{ marginLeft: gutter + SPACE.xs }}>
                                    <IconButton
                                        label="Go back"
                                        icon="arrow-back"
                                        color="onBrand"
                                        onPress={navigation.goBack}
                                    />
                                </View>
                            )
                    })
                })}
            >
                {!user && signedOutRoutes}
                {user && !user.country && (
                    <Stack.Screen
                        name="Welcome"
                        component={WelcomeScreen}
                        options={{ headerShown: false, title: 'Welcome' }}
                    />
                )}
                {user?.country && (
                    <Stack.Group navigationKey={user.id}>
                        <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false, title: 'Home' }} />
                        <Stack.Screen
                            name="ListingDetail"
                            component={ListingDetailScreen}
                            options={{ title: 'Part' }}
                        />
                        {accountRoutes}
                        {orderRoutes}
                        {sellingRoutes}
                        {user.is_reviewer && reviewRoutes}
                        {user.is_reviewer && (
                            <Stack.Screen name="Sandbox" component={SandboxScreen} options={{ title: 'Sandbox' }} />
                        )}
                    </Stack.Group>
                )}
                <Stack.Screen
                    name="MagicLink"
                    navigationKey={user?.id ?? 'signed out'}
                    component={MagicLinkScreen}
                    options={{ headerShown: false, title: 'Sign in' }}
                />
            </Stack.Navigator>
        </NavigationContainer>
    );
}
