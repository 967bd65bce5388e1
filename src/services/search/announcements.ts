import {
    formatMoney,
    meetsCriteria,
    searchCriteria,
    searchEntry,
    type SearchCard,
    type SearchFilters
} from '@vintage-parts/contract';
import { sql } from 'kysely';
import type { Row } from '../../config/tables';
import { transact, type Context, type Tx } from '../kernel';
import { notify } from '../notifications';
import type { SearchableListing } from './lifecycle';

const SEARCHES_AT_ONCE = 1000;

/** Only queues the listing, so an approval takes no longer however many searches are saved. */
export async function announceListing({ db }: Tx, { id, seller_id }: SearchableListing): Promise<void> {
    const last_search_seq = sql<number>`(select coalesce(max(seq), 0) from saved_searches)`;
    await db.insertInto('search_announcements').values({ listing_id: id, seller_id, last_search_seq }).execute();
}

async function tellOnce(tx: Tx, card: SearchCard, userIds: string[]): Promise<void> {
    const { rows: untold } = await sql<{ user_id: string }>`
        insert into search_matches (listing_id, user_id) select ${card.id}::uuid, unnest(${userIds}::uuid[])
        on conflict do nothing returning user_id`.execute(tx.db);
    const notice = {
        kind: 'new_match',
        title: 'New match for your saved search',
        body: `${card.title}, ${formatMoney(card.price_cents, card.currency)}`,
        listing_id: card.id
    } as const;
    await notify(
        tx,
        untold.map(({ user_id }) => ({ ...notice, user_id }))
    );
}

async function announce(
    tx: Tx,
    { listing_id, seller_id, last_search_seq }: Row<'search_announcements'>
): Promise<void> {
    // The locks keep the listing and each saved search from being deleted under a notification that names them.
    await tx.db.selectFrom('listings').select('id').where('id', '=', listing_id).forKeyShare().execute();
    const listing = await tx.db
        .selectFrom('search_index')
        .select(['card', 'terms', sql<string[]>`tsvector_to_array(terms)`.as('term_list')])
        .where('listing_id', '=', listing_id)
        .executeTakeFirst();
    if (!listing) return;

    const entry = { ...searchEntry(listing.card, tx.exchangeRates), terms: new Set(listing.term_list) };
    const matches = (filters: SearchFilters | null) =>
        filters !== null && meetsCriteria(entry, searchCriteria(filters, tx.exchangeRates));
    const candidates = tx.db
        .selectFrom('saved_searches')
        .select(['seq', 'user_id', 'filters', 'corrected'])
        .where('user_id', '<>', seller_id)
        .where(sql<boolean>`(terms is null or ${listing.terms}::tsvector @@ terms)`)
        .orderBy('seq', 'desc')
        .limit(SEARCHES_AT_ONCE)
        .forKeyShare()
        .skipLocked();
    for (let upTo = last_search_seq; upTo > 0;) {
        const searches = await candidates.where('seq', '<=', upTo).execute();
        const matched = searches.filter(({ filters, corrected }) => matches(filters) || matches(corrected));
        if (matched.length) await tellOnce(tx, listing.card, [...new Set(matched.map(({ user_id }) => user_id))]);
        upTo = (searches[SEARCHES_AT_ONCE - 1]?.seq ?? 0) - 1;
    }
}

async function announceNext(tx: Tx): Promise<boolean> {
    // Waiting for another process's turn, instead of skipping it, means that all is done when the job returns.
    const oldest = tx.db.selectFrom('search_announcements').select('seq').orderBy('seq').limit(1).forUpdate();
    const next = await tx.db
        .deleteFrom('search_announcements')
        .where('seq', '=', oldest)
        .returningAll()
        .executeTakeFirst();
    if (next) await announce(tx, next);
    return next !== undefined;
}

/** Tells each user whose saved search matches a newly approved listing, once for that listing. */
export async function notifySavedSearches(ctx: Context): Promise<void> {
    while (!ctx.stopping.aborted && (await transact(ctx, announceNext)));
}
