import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { createNativeStackNavigator, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { OrderParams, OrdersTabParams } from './orderParams';
import type { ReviewParams, ReviewTabParams } from './reviewParams';
import type { SellingParams } from './sellingParams';

export type TabParams = {
    Search: undefined;
    Orders: OrdersTabParams;
    MyListings: undefined;
    Review: ReviewTabParams;
    Profile: undefined;
};

export type StackParams = OrderParams &
    SellingParams &
    ReviewParams & {
        SignIn: undefined;
        SignUp: undefined;
        RequestLink: { email?: string; forgot?: boolean } | undefined;
        MagicLink: { token?: string } | undefined;
        Welcome: undefined;
        Tabs: NavigatorScreenParams<TabParams> | undefined;
        ListingDetail: { listingId: string };
        Notifications: { view?: 'inbox' | 'searches' } | undefined;
        EditProfile: undefined;
        Password: undefined;
        Addresses: undefined;
        AddressEditor: { addressId?: string } | undefined;
        Payout: undefined;
        Ratings: undefined;
        Sandbox: undefined;
    };

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
    BottomTabScreenProps<TabParams, Name>,
    ScreenProps<'Tabs'>
>;

// Types `useNavigation()` everywhere.
declare module '@react-navigation/core' {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootNavigator extends ReturnType<typeof createNativeStackNavigator<StackParams>> {}
}
