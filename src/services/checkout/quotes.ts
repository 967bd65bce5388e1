import {
    countryName,
    fieldErrors,
    hoursAfter,
    isWholeWithin,
    LIMITS,
    MAX_TRANSIT_DAYS,
    ORDER_HOURS,
    orderAmounts,
    type BodyOf,
    type Order,
    type Quote
} from '@vintage-parts/contract';
import { lockAccount, lockUser, readAccount, readAddress, type Account } from '../accounts';
import { applyTimers } from '../escrow';
import { assertValid, notFound, Refusal, transact, type Context, type Reader } from '../kernel';
import { assertOnSale, completeContent, readVisibleListing, selectListings } from '../listings';
import { lockOrder, toOrder } from '../orders';
import { shippingOptions } from '../rates';

const QUOTE_HOURS = 0.5;

/** One binding quote for each service that can carry the parcel, cheapest first. */
export function makeQuotes(
    ctx: Context,
    buyer: Account,
    { listing_id, qty, address_id }: BodyOf<'POST /quotes'>
): Promise<Quote[]> {
    return transact(ctx, async (tx) => {
        await lockAccount(tx, buyer.id, 'share');
        const listing = await readVisibleListing(tx, buyer, listing_id);
        if (listing.seller_id === buyer.id) throw new Refusal('own_listing', 'You cannot buy your own listing.');
        assertValid(fieldErrors({ qty: !isWholeWithin(qty, 1, LIMITS.quantity) && `Enter 1 to ${LIMITS.quantity}.` }));
        const address = await readAddress(tx, buyer.id, address_id);
        const part = completeContent(listing);
        const { price_cents, currency, quantity } = part;
        assertOnSale(listing, { qty: 1, item_cents: price_cents, currency });
        if (qty > quantity) throw new Refusal('not_available', `The seller has only ${quantity} left.`);

        const from = (await readAccount(tx, listing.seller_id)).seller_country ?? '';
        const options = shippingOptions(tx, { from, to: address.country, parcel: part, qty, currency });
        if (!options.length) {
            const where = `${countryName(address.country)} within ${MAX_TRANSIT_DAYS} days`;
            throw new Refusal('no_shipping', `No forwarder can carry this parcel to ${where}.`);
        }
        const expires_at = hoursAfter(tx.now, QUOTE_HOURS);
        const quotes = options.map(({ shipping_cents, ...service }) => ({
            id: crypto.randomUUID(),
            listing_id,
            qty,
            ...orderAmounts(price_cents, qty, shipping_cents),
            currency,
            ...service,
            expires_at
        }));
        const destination = { buyer_id: buyer.id, address_id, address: JSON.stringify(address) };
        await tx.db
            .insertInto('quotes')
            .values(quotes.map((quote) => ({ ...quote, ...destination })))
            .execute();
        return quotes.map((quote) => ({ ...quote, cross_border: from !== address.country }));
    });
}

/** One quote makes one order, however often it is sent. */
export function createOrder(ctx: Context, buyer: Account, quoteId: string): Promise<Order> {
    return transact(ctx, async (tx) => {
        await lockAccount(tx, buyer.id, 'share');
        const own = { buyer_id: buyer.id };
        const quote = await tx.db
            .selectFrom('quotes')
            .selectAll()
            .where((eb) => eb.and({ ...own, id: quoteId }))
            .forUpdate()
            .executeTakeFirst();
        const made = await tx.db
            .selectFrom('orders')
            .select('id')
            .where((eb) => eb.and({ ...own, quote_id: quoteId }))
            .executeTakeFirst();
        if (made) return toOrder(tx, await applyTimers(tx, await lockOrder(tx, made.id)), 'buyer');
        if (!quote) throw notFound('quote');

        const { id, expires_at, address, ...terms } = quote;
        if (expires_at <= tx.now) throw new Refusal('quote_expired', 'This quote has expired. Get a new one.');
        const listing = await selectListings(tx).where('id', '=', quote.listing_id).executeTakeFirst();
        const seller = listing && (await lockUser(tx, listing.seller_id, 'share'));
        if (!listing || !seller?.is_seller) throw new Refusal('not_available', 'This part is no longer on sale.');
        assertOnSale(listing, quote);
        const order = await tx.db
            .insertInto('orders')
            .values({
                ...terms,
                quote_id: id,
                seller_id: seller.id,
                ships_from: seller.seller_country ?? '',
                listing: JSON.stringify(completeContent(listing)),
                address: JSON.stringify(address),
                created_at: tx.now,
                timer_at: hoursAfter(tx.now, ORDER_HOURS.toPay)
            })
            .returningAll()
            .executeTakeFirstOrThrow();
        return toOrder(tx, order, 'buyer');
    });
}

/** Expired quotes are kept for a month, so that a late request is told why it fails. */
export async function removeOldQuotes({ db, clock }: Reader): Promise<void> {
    await db
        .deleteFrom('quotes')
        .where('expires_at', '<', hoursAfter(clock.now(), -30 * 24))
        .execute();
}
