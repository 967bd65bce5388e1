import {
    fold,
    LIMITS,
    searchCriteria,
    searchErrors,
    type Page,
    type PageQuery,
    type SavedSearch,
    type SearchFilters
} from '@vintage-parts/contract';
import { isDeepStrictEqual } from 'node:util';
import { lockAccount } from '../accounts';
import { assertValid, invalid, newestFirst, notFound, transact, type Context, type Reader, type Tx } from '../kernel';
import { offeredCurrencies } from '../rates';
import { corrections } from './corrections';
import { indexVersion } from './lifecycle';
import { tsqueryOf } from './text-search';

const COLUMNS = ['id', 'user_id', 'filters', 'created_at'] as const;
/** Saved searches do not depend on the exchange rates. */
const VERSION = indexVersion();

const ownSearches = ({ db }: Reader, userId: string) =>
    db.selectFrom('saved_searches').select(COLUMNS).where('user_id', '=', userId);

export const listSavedSearches = (ctx: Reader, userId: string, page: PageQuery): Promise<Page<SavedSearch>> =>
    newestFirst(ownSearches(ctx, userId).select('seq'), page);

function termsOf(filters: SearchFilters, corrected: SearchFilters | null): string | null {
    const readings = [filters, ...(corrected ? [corrected] : [])];
    const queries = readings.map((reading) => tsqueryOf(searchCriteria(reading, {}).clauses));
    return queries.every(Boolean) ? queries.join('|') : null;
}

/** What two searches share when they differ only in letter case, accents or defaults. */
function essence({ sort = 'newest', currency = 'USD', ...filters }: SearchFilters) {
    const isPriced = filters.price_min_cents !== undefined || filters.price_max_cents !== undefined;
    const given = Object.entries({ ...filters, sort, currency: isPriced && currency });
    return Object.fromEntries(given.map(([name, value]) => [name, fold(String(value))]));
}

/** Saving the same search again returns the first. */
export async function saveSearch(ctx: Context, userId: string, filters: SearchFilters): Promise<SavedSearch> {
    assertValid(searchErrors(filters, offeredCurrencies(ctx)));
    const [corrected = null] = await corrections(ctx, filters);
    return transact(ctx, async (tx) => {
        await lockAccount(tx, userId, 'update');
        const saved = await ownSearches(tx, userId).execute();
        const same = saved.find((other) => isDeepStrictEqual(essence(other.filters), essence(filters)));
        if (same) return same;
        if (saved.length >= LIMITS.savedSearches) {
            throw invalid({ filters: `You can keep ${LIMITS.savedSearches} saved searches. Delete one first.` });
        }
        return tx.db
            .insertInto('saved_searches')
            .values({
                user_id: userId,
                filters: JSON.stringify(filters),
                corrected: JSON.stringify(corrected),
                terms: termsOf(filters, corrected),
                version: VERSION,
                created_at: tx.now
            })
            .returning(COLUMNS)
            .executeTakeFirstOrThrow();
    });
}

export async function deleteSavedSearch({ db }: Reader, userId: string, id: string): Promise<void> {
    await db
        .deleteFrom('saved_searches')
        .where('id', '=', id)
        .where('user_id', '=', userId)
        .returning('id')
        .executeTakeFirstOrThrow(() => notFound('saved search'));
}

/** Waits for any match that is being announced to this user, so call it before clearing their notifications. */
export async function forgetSavedSearches({ db }: Tx, userId: string): Promise<void> {
    await db.deleteFrom('saved_searches').where('user_id', '=', userId).execute();
    await db.deleteFrom('search_matches').where('user_id', '=', userId).execute();
}

/** Makes the terms of saved searches again after a change to the term rules. */
export async function refreshSavedSearches({ db }: Reader): Promise<void> {
    const stale = db
        .selectFrom('saved_searches')
        .select(['id', 'filters', 'corrected'])
        .where('version', '<>', VERSION);
    for (const { id, filters, corrected } of await stale.execute()) {
        await db
            .updateTable('saved_searches')
            .set({ terms: termsOf(filters, corrected), version: VERSION })
            .where('id', '=', id)
            .execute();
    }
}
