import { COUNTRY_NAMES, parcelErrors, type Parcel, type ReplyOf } from '@vintage-parts/contract';
import type { Account } from '../accounts';
import { assertValid, type Reader } from '../kernel';
import { shippingOptions } from '../rates';

/** Whether any forwarder carries this parcel from the seller's country. */
export function shippingCoverage(ctx: Reader, seller: Account, parcel: Parcel): ReplyOf<'GET /shipping/coverage'> {
    assertValid(parcelErrors(parcel));
    const from = seller.seller_country ?? '';
    const reaches = (to: string) => shippingOptions(ctx, { from, to, parcel, qty: 1, currency: 'USD' }).length > 0;
    return {
        domestic: reaches(from),
        international: Object.keys(COUNTRY_NAMES).some((to) => to !== from && reaches(to))
    };
}
