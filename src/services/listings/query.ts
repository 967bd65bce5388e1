import {
    APPROVED_STATUSES,
    countryFault,
    fieldErrors,
    hasErrors,
    parcelErrors,
    type Listing,
    type ListingDetail,
    type Page,
    type QueryOf,
    type ShippingEstimate
} from '@vintage-parts/contract';
import { readAccount, type Account } from '../accounts';
import { assertValid, mapPage, newestFirst, notFound, type Reader } from '../kernel';
import { shippingOptions } from '../rates';
import { sellerSummary } from '../sellers';
import { completeContent, readListing, selectListings, toListing, type ListingRow } from './store';

export async function listOwnListings(
    ctx: Reader,
    sellerId: string,
    query: QueryOf<'GET /me/listings'>
): Promise<Page<Listing>> {
    const own = selectListings(ctx).where('seller_id', '=', sellerId);
    const page = await newestFirst(query.status ? own.where('status', '=', query.status) : own, query);
    return mapPage(page, (row) => toListing(ctx, row));
}

/** Only its seller sees content that no reviewer has passed, and reviewers see it once it is submitted. */
export async function readVisibleListing(ctx: Reader, viewer: Account | null, id: string): Promise<ListingRow> {
    const listing = await readListing(ctx, id);
    const reviewing = viewer?.is_reviewer && listing.status !== 'draft';
    if (APPROVED_STATUSES.includes(listing.status) || viewer?.id === listing.seller_id || reviewing) return listing;
    throw notFound('listing');
}

function estimateShipping(
    ctx: Reader,
    listing: ListingRow,
    from: string | null,
    to?: string | null
): ShippingEstimate | null {
    const { currency } = listing;
    if (!from || !to || !currency || !(currency in ctx.exchangeRates) || hasErrors(parcelErrors(listing))) return null;
    const [cheapest] = shippingOptions(ctx, { from, to, parcel: completeContent(listing), qty: 1, currency });
    return cheapest ? { ...cheapest, ship_to: to, currency } : null;
}

export async function readListingDetail(
    ctx: Reader,
    viewer: Account | null,
    id: string,
    shipTo?: string
): Promise<ListingDetail> {
    assertValid(fieldErrors({ ship_to: shipTo && countryFault(shipTo) }));
    const listing = await readVisibleListing(ctx, viewer, id);
    const seller = await readAccount(ctx, listing.seller_id);
    return {
        ...toListing(ctx, listing),
        seller: sellerSummary(seller),
        shipping_estimate: estimateShipping(ctx, listing, seller.seller_country, shipTo ?? viewer?.country)
    };
}
