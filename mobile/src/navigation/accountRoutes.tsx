import { RequestLinkScreen } from '../screens/auth/RequestLinkScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { AddressEditorScreen } from '../screens/profile/AddressEditorScreen';
import { AddressesScreen } from '../screens/profile/AddressesScreen';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { PasswordScreen } from '../screens/profile/PasswordScreen';
import { PayoutScreen } from '../screens/profile/PayoutScreen';
import { RatingsScreen } from '../screens/profile/RatingsScreen';
import { Stack } from './Stack';

export const signedOutRoutes = (
    <Stack.Group screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: 'Sign in' }} />
        <Stack.Screen name="SignUp" component={SignUpScreen} options={{ title: 'Sign up' }} />
        <Stack.Screen name="RequestLink" component={RequestLinkScreen} options={{ title: 'Sign in by email' }} />
    </Stack.Group>
);

export const accountRoutes = (
    <Stack.Group>
        <Stack.Screen name="Notifications" component={NotificationsScreen} options={{ title: 'Notifications' }} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} options={{ title: 'Name and country' }} />
        <Stack.Screen name="Password" component={PasswordScreen} options={{ title: 'Password' }} />
        <Stack.Screen name="Addresses" component={AddressesScreen} options={{ title: 'Addresses' }} />
        <Stack.Screen
            name="AddressEditor"
            component={AddressEditorScreen}
            options={({ route }) => ({ title: route.params?.addressId ? 'Edit address' : 'New address' })}
        />
        <Stack.Screen name="Payout" component={PayoutScreen} options={{ title: 'Payout details' }} />
        <Stack.Screen name="Ratings" component={RatingsScreen} options={{ title: 'Ratings' }} />
    </Stack.Group>
);
