import type { Address, ListingDetail, Order, Quote } from '@vintage-parts/contract';
import { useState } from 'react';
import { ApiError, toApiError } from '../services/ApiError';
import { openPayment } from '../services/openPayment';
import { checkout } from '../services/orders';
import { useCommand } from './useCommand';
import { useDebounced } from './useDebounced';
import { useResource } from './useResource';

const REQUOTED: Partial<Record<ApiError['code'], string>> = {
    quote_expired: 'The shipping quote had expired, so here is a new one. Check the total, then pay.',
    price_changed: 'The seller has changed the price. Check the new total, then pay.',
    sold_out: 'Some have just sold. Check the quantity, then pay.'
};

interface Options {
    listing: ListingDetail;
    reloadListing(): Promise<void>;
    onPlaced(order: Order): void;
}

/** The buyer's choices, the binding quotes for them, and the order made from the chosen quote. */
export function useCheckout({ listing, reloadListing, onPlaced }: Options) {
    const [wanted, setQty] = useState(1);
    const [address, setAddress] = useState<Address | null>();
    const [carrier, setCarrier] = useState<string>();
    // A quote makes one order, so each use of one starts a new round of them.
    const [round, setRound] = useState(0);

    const stock = listing.quantity || 1;
    const qty = Math.min(wanted, stock);
    const quotedQty = useDebounced(qty, 250);
    const quotes = useResource(
        address ? JSON.stringify(['quotes', listing.id, listing.version, quotedQty, address, round]) : null,
        async () =>
            (
                await checkout
                    .quotes({ listing_id: listing.id, qty: quotedQty, address_id: address?.id ?? '' })
                    .catch(noticeChange)
            ).items,
        { keepPrevious: true }
    );

    async function noticeChange(error: unknown): Promise<never> {
        if (['sold_out', 'not_available', 'not_found'].includes(toApiError(error).code)) await reloadListing();
        throw error;
    }

    const place = useCommand(async (quote: Quote) => {
        try {
            const order = await checkout.placeOrder(quote.id);
            await openPayment.remember(order);
            onPlaced(order);
        } catch (failure) {
            const error = toApiError(failure);
            // The order may exist, and sending the same quote again finds it.
            if (error.retryable) throw error;
            await reloadListing();
            setRound(round + 1);
            throw new ApiError(error.code, REQUOTED[error.code] ?? error.message);
        }
        setRound(round + 1);
    });

    const offers = address && (!quotes.error || quotes.error.retryable) ? quotes.data : undefined;
    const quote = offers?.find((offer) => offer.carrier === carrier) ?? offers?.[0];
    const updating = quotes.loading || qty !== quotedQty;
    return { qty, stock, setQty, address, setAddress, quotes, offers, quote, setCarrier, updating, place };
}

export type Checkout = ReturnType<typeof useCheckout>;
