import type { Page, PageQuery, Rating, SellerSummary } from '@vintage-parts/contract';
import type { Account } from '../accounts';
import { newestFirst, Refusal, type Reader } from '../kernel';

export function assertApprovedSeller<Someone extends Account>(account: Someone): Someone {
    if (!account.is_seller) throw new Refusal('seller_not_approved', 'Apply as a seller before you list a part.');
    return account;
}

export const sellerSummary = (seller: Account): SellerSummary => ({
    id: seller.id,
    name: seller.business_name ?? seller.display_name,
    country: seller.seller_country ?? seller.country,
    vetted: seller.is_seller,
    rating: seller.rating_count ? seller.rating_sum / seller.rating_count : null,
    rating_count: seller.rating_count
});

export const listRatings = ({ db }: Reader, sellerId: string, page: PageQuery): Promise<Page<Rating>> =>
    newestFirst(db.selectFrom('ratings').selectAll().where('seller_id', '=', sellerId), page);
