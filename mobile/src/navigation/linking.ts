import type { LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { ORDER_PATHS } from './orderParams';
import { REVIEW_PATHS } from './reviewParams';
import { SELLING_PATHS } from './sellingParams';
import type { StackParams } from './types';

export const APP_LINK = 'vintageparts://';

export const linking: LinkingOptions<StackParams> = {
    prefixes: [Linking.createURL('/'), APP_LINK],
    config: {
        // A screen opened by a link still has the tabs to go back to.
        initialRouteName: 'Tabs',
        screens: {
            SignIn: 'start',
            SignUp: 'sign-up',
            RequestLink: { path: 'email-link', parse: { forgot: (text) => text === 'true' } },
            MagicLink: 'sign-in',
            Welcome: 'welcome',
            Tabs: {
                screens: {
                    Search: '',
                    Orders: 'orders',
                    MyListings: 'my-listings',
                    Review: 'review',
                    Profile: 'profile'
                }
            },
            ListingDetail: 'listings/:listingId',
            Notifications: 'notifications',
            EditProfile: 'profile/details',
            Password: 'profile/password',
            Addresses: 'profile/addresses',
            AddressEditor: 'profile/addresses/edit/:addressId?',
            Payout: 'profile/payout',
            Ratings: 'profile/ratings',
            Sandbox: 'sandbox',
            ...ORDER_PATHS,
            ...SELLING_PATHS,
            ...REVIEW_PATHS
        }
    }
};
