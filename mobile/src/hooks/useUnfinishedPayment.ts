import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { openPayment } from '../services/openPayment';

/** Returns to a payment that a restart interrupted, unless a link has opened another screen. */
export function useUnfinishedPayment() {
    const navigation = useNavigation();
    useEffect(() => {
        const order = openPayment.get();
        if (order && navigation.isFocused()) navigation.navigate('Payment', { orderId: order.id });
    }, [navigation]);
}
