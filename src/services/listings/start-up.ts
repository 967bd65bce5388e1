import { APPROVED_STATUSES } from '@vintage-parts/contract';
import { SetupError } from '../../config/setup-error';
import type { Context } from '../kernel';
import { offeredCurrencies } from '../rates';
import { refreshSearchIndex } from '../search';
import { searchable, selectListings } from './store';

/** Checks that every live price has an exchange rate, and rebuilds the search index if it is stale. */
export async function prepareCatalogue(ctx: Context): Promise<void> {
    const orphan = await ctx.db
        .selectFrom('listings')
        .select('currency')
        .where('status', 'in', ['in_review', ...APPROVED_STATUSES])
        .where('currency', 'not in', offeredCurrencies(ctx))
        .limit(1)
        .executeTakeFirst();
    if (orphan)
        throw new SetupError(`Listings are priced in ${orphan.currency}, which the exchange rates lack. Add it back.`);

    await refreshSearchIndex(ctx, async (tx, afterSeq, limit) => {
        const rows = await selectListings(tx)
            .innerJoin('users', 'users.id', 'listings.seller_id')
            .select('seller_country')
            .where('status', '=', 'active')
            .where('publish_seq', '>', afterSeq)
            .orderBy('publish_seq')
            .limit(limit)
            .forShare('listings')
            .execute();
        return rows.map((row) => searchable(row, row.seller_country));
    });
}
