import { sql } from 'kysely';
import { transact, type Context, type Tx } from '../kernel';
import { indexListings, indexVersion, type SearchableListing } from './lifecycle';
import { maintainSearch } from './sample';
import { refreshSavedSearches } from './saved';

/** Reads active listings in the order of `publish_seq`, and locks them against change. */
export type ActiveListings = (tx: Tx, afterSeq: number, limit: number) => Promise<SearchableListing[]>;

const BATCH = 200;

/** Makes one batch of rows afresh, and returns how far it came, or null when none was left. */
async function rebuildBatch(tx: Tx, readActive: ActiveListings, stale: string, after: number): Promise<number | null> {
    // Processes that start together take turns, and each goes on from where the last one stopped.
    await sql`select pg_advisory_xact_lock(hashtext('search_index'))`.execute(tx.db);
    const first = await tx.db
        .selectFrom('search_index')
        .select('seq')
        .where('version', '=', stale)
        .where('seq', '>', after)
        .orderBy('seq')
        .limit(1)
        .executeTakeFirst();
    if (!first) return null;
    const listings = await readActive(tx, first.seq - 1, BATCH);
    await indexListings(tx, listings);
    return listings.at(-1)?.publish_seq ?? first.seq;
}

async function* storedVersions({ db }: Context): AsyncGenerator<string> {
    const versions = db.selectFrom('search_index').select('version').orderBy('version').limit(1);
    for (let row = await versions.executeTakeFirst(); row;) {
        yield row.version;
        row = await versions.where('version', '>', row.version).executeTakeFirst();
    }
}

/**
 * Makes again whatever was made with other term rules or exchange rates. Rows are replaced in place and each carries
 * its version, so every listing stays findable throughout, and the next start finishes what a crash left.
 */
export async function refreshSearchIndex(ctx: Context, readActive: ActiveListings): Promise<void> {
    const current = indexVersion(ctx.exchangeRates);
    for await (const version of storedVersions(ctx)) {
        if (version === current) continue;
        ctx.log.info('Rebuilding the search index, because its terms or the exchange rates have changed');
        for (let reached: number | null = 0; reached !== null && !ctx.stopping.aborted;) {
            const after: number = reached;
            reached = await transact(ctx, (tx) => rebuildBatch(tx, readActive, version, after));
        }
    }
    await refreshSavedSearches(ctx);
    await maintainSearch(ctx);
}
