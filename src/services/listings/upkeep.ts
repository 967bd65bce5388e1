import { APPROVED_STATUSES } from '@vintage-parts/contract';
import { sql } from 'kysely';
import { SetupError } from '../../config/setup-error';
import type { Context, Tx } from '../kernel';
import { offeredCurrencies } from '../rates';
import { maintainSearch, rebuildStaleRows, refreshSavedSearches } from '../search';
import { searchable, selectListings } from './store';

// Enough for a small catalogue. A large one must not keep checkout and the escrow timers waiting.
const REINDEX_AT_START_MS = 10_000;

async function lockActive(tx: Tx, ids: string[]) {
    const among = sql<string>`any(${ids}::uuid[])`;
    // The read is a statement of its own, since one that waits for a lock sees other tables as they were.
    await tx.db.selectFrom('listings').select('id').where('id', '=', among).forShare().execute();
    const rows = await selectListings(tx)
        .innerJoin('users', 'users.id', 'listings.seller_id')
        .select('seller_country')
        .where('listings.id', '=', among)
        .where('status', '=', 'active')
        .orderBy('publish_seq')
        .execute();
    return rows.map((row) => searchable(row, row.seller_country));
}

/** Brings saved searches and the search index into line with this process's term rules and exchange rates. */
export async function reindexCatalogue(ctx: Context, mostMs = Infinity): Promise<void> {
    await refreshSavedSearches(ctx);
    await rebuildStaleRows(ctx, lockActive, mostMs);
}

/** Checks that every live price has an exchange rate, and readies search. A job finishes any reindexing. */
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

    await reindexCatalogue(ctx, REINDEX_AT_START_MS);
    await maintainSearch(ctx);
}
