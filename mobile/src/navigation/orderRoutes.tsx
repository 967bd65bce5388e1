import { BookPickupScreen } from '../screens/orders/BookPickupScreen';
import { CheckoutScreen } from '../screens/orders/CheckoutScreen';
import { AddStatementScreen, OpenDisputeScreen } from '../screens/orders/DisputeScreens';
import { EnterTrackingScreen } from '../screens/orders/EnterTrackingScreen';
import { OrderDetailScreen } from '../screens/orders/OrderDetailScreen';
import { PaymentScreen } from '../screens/orders/PaymentScreen';
import { ShipmentCheckScreen } from '../screens/orders/ShipmentCheckScreen';
import { Stack } from './Stack';

export const orderRoutes = (
    <Stack.Group>
        <Stack.Screen name="Checkout" component={CheckoutScreen} options={{ title: 'Checkout' }} />
        <Stack.Screen
            name="Payment"
            component={PaymentScreen}
            options={{ title: 'Payment', animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="OrderDetail" component={OrderDetailScreen} options={{ title: 'Order' }} />
        <Stack.Screen name="OpenDispute" component={OpenDisputeScreen} options={{ title: 'Open dispute' }} />
        <Stack.Screen name="AddStatement" component={AddStatementScreen} options={{ title: 'Add a statement' }} />
        <Stack.Screen name="ShipmentCheck" component={ShipmentCheckScreen} options={{ title: 'Pre-shipment check' }} />
        <Stack.Screen name="BookPickup" component={BookPickupScreen} options={{ title: 'Book pickup' }} />
        <Stack.Screen name="EnterTracking" component={EnterTrackingScreen} options={{ title: 'Enter tracking' }} />
    </Stack.Group>
);
