import { useNavigation } from '@react-navigation/native';
import {
    formatMoney,
    orderAmounts,
    type ListingDetail,
    type ListingStatus,
    type SearchCard
} from '@vintage-parts/contract';
import { useUser } from '../../contexts/SessionContext';
import { useOnline } from '../../hooks/useOnline';
import { PriceBar } from '../kit';

const NOT_ON_SALE: Partial<Record<ListingStatus, string>> = {
    sold_out: 'This part has sold out.',
    paused: 'The seller has paused this listing.'
};

function whyNotBuyable(listing: ListingDetail | SearchCard, userId: string, online: boolean) {
    if ('status' in listing) {
        if (listing.seller_id === userId) return 'This is your own listing.';
        if (listing.status !== 'active') return NOT_ON_SALE[listing.status] ?? 'This listing is not on sale.';
    }
    return !online && 'You cannot buy while you are offline.';
}

export function BuyBar({ listing }: { listing: ListingDetail | SearchCard }) {
    const navigation = useNavigation();
    const reason = whyNotBuyable(listing, useUser().id, useOnline());
    const { price_cents, currency } = listing;
    return (
        <PriceBar
            obstacle={reason}
            amount={
                price_cents === null
                    ? null
                    : currency && formatMoney(orderAmounts(price_cents, 1, 0).total_cents, currency)
            }
            note="with the fee, plus shipping"
            action={{
                label: 'Buy',
                onPress: () => navigation.navigate('Checkout', { listingId: listing.id })
            }}
        />
    );
}
