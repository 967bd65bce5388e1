import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useSession } from '../contexts/SessionContext';
import { localNotifier } from '../services/notifier/localNotifier';
import type { Message, Notifier } from '../services/notifier/Notifier';
import { tray } from '../services/notifier/tray';

const notifier: Notifier = localNotifier;

/** Opens what a notification is about. */
export function useOpenMessage() {
    const navigation = useNavigation();
    return useCallback(
        ({ kind, order_id: orderId, listing_id: listingId }: Message) => {
            if (kind === 'review_needed') navigation.navigate('Tabs', { screen: 'Review' }, { pop: true });
            else if (kind === 'seller_update') navigation.navigate('SellerApplication');
            else if (orderId) navigation.navigate('OrderDetail', { orderId });
            else if (listingId)
                navigation.navigate(kind === 'listing_update' ? 'ListingEditor' : 'ListingDetail', { listingId });
            else navigation.navigate('Notifications');
        },
        [navigation]
    );
}

/** Receives notifications for as long as the calling screen exists. */
export function useNotifier() {
    const { refresh } = useSession();
    const open = useOpenMessage();
    useEffect(() => notifier.register(), []);
    useEffect(() => notifier.onMessage(({ kind }) => kind === 'seller_update' && void refresh()), [refresh]);
    useEffect(() => tray.onOpen(open), [open]);
}
