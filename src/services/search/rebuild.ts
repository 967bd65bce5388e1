import { sql } from 'kysely';
import { transact, type Context, type Tx } from '../kernel';
import { indexListings, indexVersion, type SearchableListing } from './lifecycle';

/** Reads those of these listings that are active, and locks them against change. */
type ActiveListings = (tx: Tx, ids: string[]) => Promise<SearchableListing[]>;

const BATCH = 100;

/** Makes one batch of rows afresh, and returns how far it came, or undefined when none was left. */
async function rebuildBatch(tx: Tx, readActive: ActiveListings, version: string, after: number) {
    // Processes take turns, and each goes on from where the last one stopped.
    await sql`select pg_advisory_xact_lock(hashtext('search_index'))`.execute(tx.db);
    const stale = await tx.db
        .selectFrom('search_index')
        .select(['seq', 'listing_id'])
        .where('version', '=', version)
        .where('seq', '>', after)
        .orderBy('seq')
        .limit(BATCH)
        .execute();
    const ids = stale.map(({ listing_id }) => listing_id);
    await indexListings(tx, await readActive(tx, ids));
    return stale.at(-1)?.seq;
}

async function* storedVersions({ db }: Context): AsyncGenerator<string> {
    const versions = db.selectFrom('search_index').select('version').orderBy('version').limit(1);
    for (let row = await versions.executeTakeFirst(); row;) {
        yield row.version;
        row = await versions.where('version', '>', row.version).executeTakeFirst();
    }
}

/**
 * Makes again, for up to `mostMs`, the rows that were made with other term rules or another exchange rate. They are
 * replaced in place and each carries its version, so every listing stays findable and a later run does the rest.
 */
export async function rebuildStaleRows(ctx: Context, readActive: ActiveListings, mostMs: number): Promise<void> {
    const current = Object.values(ctx.exchangeRates).map((rate) => indexVersion(rate));
    const stopAt = Date.now() + mostMs;
    for await (const version of storedVersions(ctx)) {
        if (current.includes(version)) continue;
        ctx.log.info('Indexing listings again, because the search terms or an exchange rate have changed');
        for (let reached: number | undefined = 0; reached !== undefined;) {
            const after: number = reached;
            reached = await transact(ctx, (tx) => rebuildBatch(tx, readActive, version, after));
            if (ctx.stopping.aborted || Date.now() >= stopAt) return;
        }
    }
}
