import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CrashGuard, Icon } from '../components/kit';
import { SIZE, SPACE, TYPE } from '../constants/theme';
import { useUser } from '../contexts/SessionContext';
import { useNotifier } from '../hooks/useNotifier';
import { useQueueCounts } from '../hooks/useQueueCounts';
import { useColors, useGutter, useIsWide } from '../hooks/useTheme';
import { useUnfinishedPayment } from '../hooks/useUnfinishedPayment';
import { OrdersScreen } from '../screens/orders/OrdersScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { MyListingsScreen } from '../screens/selling/MyListingsScreen';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

const BAR_HEIGHT = 58;

type TabIcon = 'search' | 'cube' | 'pricetags' | 'shield-checkmark' | 'person';

const tab = (title: string, icon: TabIcon): BottomTabNavigationOptions => ({
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <Icon name={focused ? icon : `${icon}-outline`} color={focused ? 'brand' : 'muted'} />
});

/** Lines a header up with the content under it. */
const headerInset = (gutter: number): BottomTabNavigationOptions => ({
    headerLeftContainerStyle: { paddingLeft: gutter },
    headerRightContainerStyle: { paddingRight: gutter + SPACE.sm }
});

export function Tabs() {
    const colors = useColors();
    const { is_reviewer } = useUser();
    const { bottom } = useSafeAreaInsets();
    const gutter = useGutter();
    const reviewGutter = useGutter(useIsWide() ? SIZE.wide : SIZE.readable);
    const reviewBadge = useQueueCounts().total;
    useNotifier();
    useUnfinishedPayment();
    return (
        <Tab.Navigator
            screenLayout={({ children }) => <CrashGuard>{children}</CrashGuard>}
            screenOptions={{
                headerStyle: { backgroundColor: colors.header },
                headerTintColor: colors.onBrand,
                headerTitleStyle: TYPE.title,
                headerTitleAlign: 'left',
                headerShadowVisible: false,
                ...headerInset(gutter),
                tabBarActiveTintColor: colors.brand,
                tabBarInactiveTintColor: colors.muted,
                tabBarLabelPosition: 'below-icon',
                tabBarBadgeStyle: { backgroundColor: colors.primary, color: colors.onBrand, end: -SPACE.sm - SPACE.xs },
                tabBarStyle: { height: BAR_HEIGHT + bottom, paddingHorizontal: gutter },
                tabBarLabelStyle: { ...TYPE.caption, fontSize: 11, marginHorizontal: -SPACE.xs, maxWidth: SIZE.tile }
            }}
        >
            <Tab.Screen
                name="Search"
                component={SearchScreen}
                options={{ ...tab('Search', 'search'), headerShown: false }}
            />
            <Tab.Screen name="Orders" component={OrdersScreen} options={tab('Orders', 'cube')} />
            <Tab.Screen name="MyListings" component={MyListingsScreen} options={tab('My listings', 'pricetags')} />
            {is_reviewer && (
                <Tab.Screen
                    name="Review"
                    component={ReviewScreen}
                    options={{
                        ...tab('Review', 'shield-checkmark'),
                        ...headerInset(reviewGutter),
                        tabBarBadge: reviewBadge > 99 ? '99+' : reviewBadge || undefined
                    }}
                />
            )}
            <Tab.Screen name="Profile" component={ProfileScreen} options={tab('Profile', 'person')} />
        </Tab.Navigator>
    );
}
