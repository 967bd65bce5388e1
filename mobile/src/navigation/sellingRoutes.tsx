import { ListingEditorScreen } from '../screens/selling/ListingEditorScreen';
import { SellerApplicationScreen } from '../screens/selling/SellerApplicationScreen';
import { Stack } from './Stack';

export const sellingRoutes = (
    <Stack.Group>
        <Stack.Screen
            name="ListingEditor"
            component={ListingEditorScreen}
            options={({ route }) => ({ title: route.params?.listingId ? 'Edit listing' : 'New listing' })}
        />
        <Stack.Screen
            name="SellerApplication"
            component={SellerApplicationScreen}
            options={{ title: 'Seller application' }}
        />
    </Stack.Group>
);
