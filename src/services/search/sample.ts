import { KNOWN_WORDS, type Clause } from '@vintage-parts/contract';
import { sql } from 'kysely';
import type { Database } from '../../config/database';
import type { Reader } from '../kernel';
import type { Axis, Position, Range } from './axes';
import { addRows, noRows, type Rows, type RowSet } from './row-sets';
import { sieveOf } from './sieve';

/**
 * Some listings drawn at random, on which a search is tried to see how its matches lie. It only chooses between plans
 * that give the same results, so it may be out of date.
 */
export interface Sample {
    /** How many listings each of these stands for. */
    weight: number;
    size: number;
    /** Higher than any listing's `seq` is likely to be before the sample is next looked after. */
    seqCeiling: number;
    /** Every row's value on each axis, in ascending order. Rows are numbered in the order of their prices. */
    values: Record<Axis, Float64Array>;
    /** The rows that have each term. Terms that only one row has are left out. */
    terms: Map<string, { count: number; rows: Rows }>;
    /** False for most words that neither these rows nor the vocabulary have. Takes a word in the singular. */
    mayKnow(word: string): boolean;
}

const SAMPLE_SIZE = 48_000;
/** Below this many listings, sorting every match is quick. */
const SMALL_CATALOGUE = 1000;
const SEQ_MARGIN = 1000;
const LIFETIME_MS = 3_600_000;

const samples = new WeakMap<Database, { sample: Sample; lastSeq: number; drawnAt: number }>();

export const currentSample = ({ db }: Reader): Sample | undefined => samples.get(db)?.sample;

async function lastSeq({ db }: Reader): Promise<number> {
    const last = await db.selectFrom('search_index').select('seq').orderBy('seq', 'desc').limit(1).executeTakeFirst();
    return last?.seq ?? 0;
}

export async function drawSample(ctx: Reader, share: number): Promise<Sample> {
    const { rows: found } = await sql<{ term: string | null; numbers: string }>`
        with drawn as (
            select row_number() over (order by price, seq) - 1 as n, *
            from (select seq, price, terms from search_index tablesample system (${share * 100}) limit ${2 ** 16}) some_rows
        )
        select null as term, coalesce(json_agg(json_build_object('seq', seq, 'price', price) order by n)::text, '[]') as numbers
        from drawn
        union all
        select term, json_agg(n)::text
        from (select n, unnest(tsvector_to_array(terms)) collate "C" as term from drawn) postings
        group by term having count(*) > 1`.execute(ctx.db);

    const positions: Position[] = JSON.parse(found.find(({ term }) => term === null)?.numbers ?? '[]');
    const size = positions.length;
    const terms: Sample['terms'] = new Map();
    for (const { term, numbers } of found) {
        if (term === null) continue;
        const rows = Uint16Array.from(JSON.parse(numbers));
        terms.set(term, { count: rows.length, rows: rows.length > size / 32 ? addRows(noRows(size), rows) : rows });
    }
    return {
        weight: 1 / share,
        size,
        seqCeiling: (await lastSeq(ctx)) + SEQ_MARGIN,
        values: {
            seq: Float64Array.from(positions, ({ seq }) => seq).sort(),
            price: Float64Array.from(positions, ({ price }) => price)
        },
        terms,
        mayKnow: sieveOf([...KNOWN_WORDS, ...[...terms.keys()].filter((term) => /^\p{L}+$/u.test(term))])
    };
}

/** Draws a new sample each hour, and sooner when the catalogue has grown by a tenth. */
export async function maintainSearch(ctx: Reader): Promise<void> {
    const [old, seq] = [samples.get(ctx.db), await lastSeq(ctx)];
    if (seq < SMALL_CATALOGUE) return;
    if (old) old.sample.seqCeiling = seq + SEQ_MARGIN;
    if (old && seq < old.lastSeq + (old.sample.size * old.sample.weight) / 10) {
        if (Date.now() - old.drawnAt < LIFETIME_MS) return;
    }
    const { listings } = await ctx.db
        .selectFrom('search_index')
        .select(({ fn }) => fn.countAll<number>().as('listings'))
        .executeTakeFirstOrThrow();
    const sample = await drawSample(ctx, Math.min(1 / 4, SAMPLE_SIZE / listings));
    samples.set(ctx.db, { sample, lastSeq: seq, drawnAt: Date.now() });
}

/** About how many listings meet the clause. Zero means too few to tell. */
export const listingsMeeting = ({ terms, weight }: Sample, clause: Clause): number =>
    clause.reduce((most, term) => Math.max(most, terms.get(term)?.count ?? 0), 0) * weight;

/** The search's clauses, rarest first, each with its commonest term first, so that a row is judged soonest. */
export const inOrderOfUse = (sample: Sample, clauses: readonly Clause[]): Clause[] =>
    clauses
        .map((clause) => clause.toSorted((a, b) => listingsMeeting(sample, [b]) - listingsMeeting(sample, [a])))
        .sort((a, b) => listingsMeeting(sample, a.slice(0, 1)) - listingsMeeting(sample, b.slice(0, 1)));

export function rowsMeeting({ terms, size }: Sample, clause: Clause): RowSet {
    const set = noRows(size);
    for (const term of clause) {
        const rows = terms.get(term)?.rows;
        if (rows) addRows(set, rows);
    }
    return set;
}

/** The first number below `count` that passes a test which every higher one passes too, or else `count`. */
export function firstWhere(count: number, passes: (n: number) => boolean): number {
    let [low, high] = [0, count];
    while (low < high) {
        const middle = (low + high) >> 1;
        if (passes(middle)) high = middle;
        else low = middle + 1;
    }
    return low;
}

/** The places in an axis's order, from `start` up to `end`, of the rows whose values lie within the range. */
export function placesWithin(sample: Sample, axis: Axis, { min, max }: Range): { start: number; end: number } {
    const values = sample.values[axis];
    const countBelow = (bound: number) => firstWhere(values.length, (place) => (values[place] ?? bound) >= bound);
    return { start: countBelow(min), end: countBelow(max + 1) };
}
