import type { Clause } from '@vintage-parts/contract';
import { sql } from 'kysely';
import type { Database } from '../../config/database';
import type { Reader } from '../kernel';
import type { Axis, Position } from './axes';

/**
 * Some listings drawn at random, on which a search is tried to see how its matches lie. It only chooses between plans
 * that give the same results, so it may be out of date.
 */
export interface Sample {
    /** How many listings each of these stands for. */
    weight: number;
    size: number;
    /** Each row's price, by row number. */
    prices: Float64Array;
    /** The row numbers in ascending order of each axis, and their values on it. */
    sorted: Record<Axis, { rows: Uint16Array; values: Float64Array }>;
    /** The numbers of the rows that have each term. Terms that only one row has are left out. */
    rowsWith: Map<string, Uint16Array>;
}

const SAMPLE_SIZE = 16_000;
/** Below this many listings, sorting every match is quick. */
const SMALL_CATALOGUE = 1000;
const LIFETIME_MS = 3_600_000;

const NO_ROWS = new Uint16Array();
const samples = new WeakMap<Database, { sample: Sample; lastSeq: number; drawnAt: number }>();

export const currentSample = ({ db }: Reader): Sample | undefined => samples.get(db)?.sample;

export async function lastSeq({ db }: Reader): Promise<number> {
    const last = await db.selectFrom('search_index').select('seq').orderBy('seq', 'desc').limit(1).executeTakeFirst();
    return last?.seq ?? 0;
}

export async function drawSample({ db }: Reader, share: number): Promise<Sample> {
    const { rows: found } = await sql<{ term: string | null; numbers: string }>`
        with drawn as (
            select row_number() over () - 1 as n, seq, price, terms
            from search_index tablesample system (${share * 100}) limit ${2 ** 16}
        )
        select null as term, coalesce(json_agg(json_build_object('seq', seq, 'price', price) order by n)::text, '[]') as numbers
        from drawn
        union all
        select term, json_agg(n)::text
        from (select n, unnest(tsvector_to_array(terms)) collate "C" as term from drawn) postings
        group by term having count(*) > 1`.execute(db);

    let rows: Position[] = [];
    const rowsWith = new Map<string, Uint16Array>();
    for (const { term, numbers } of found) {
        if (term === null) rows = JSON.parse(numbers);
        else rowsWith.set(term, Uint16Array.from(JSON.parse(numbers)));
    }
    const sortedBy = (axis: Axis) => {
        const order = [...rows.entries()].sort(([, a], [, b]) => a[axis] - b[axis]);
        return { rows: Uint16Array.from(order, ([n]) => n), values: Float64Array.from(order, ([, row]) => row[axis]) };
    };
    const prices = Float64Array.from(rows, ({ price }) => price);
    const sorted = { seq: sortedBy('seq'), price: sortedBy('price') };
    return { weight: 1 / share, size: rows.length, prices, sorted, rowsWith };
}

/** Draws a new sample each hour, and sooner when the catalogue has grown by a tenth. */
export async function maintainSearch(ctx: Reader): Promise<void> {
    const [old, seq] = [samples.get(ctx.db), await lastSeq(ctx)];
    if (seq < SMALL_CATALOGUE) return;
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
export const listingsMeeting = ({ rowsWith, weight }: Sample, clause: Clause): number =>
    clause.reduce((most, term) => Math.max(most, rowsWith.get(term)?.length ?? 0), 0) * weight;

/** The places in an axis's order, from `start` up to `end`, of the rows whose values lie within the bounds. */
export function placesWithin({ sorted }: Sample, axis: Axis, min: number, max: number): { start: number; end: number } {
    const { values } = sorted[axis];
    const countBelow = (bound: number) => {
        let [low, high] = [0, values.length];
        while (low < high) {
            const middle = (low + high) >> 1;
            if ((values[middle] ?? bound) < bound) low = middle + 1;
            else high = middle;
        }
        return low;
    };
    return { start: countBelow(min), end: countBelow(max + 1) };
}

/** How many of the clauses each row meets before it fails one, and how many rows are left after each clause. */
export function tryClauses({ size, rowsWith }: Sample, clauses: readonly Clause[]) {
    const met = new Uint16Array(size);
    const left: number[] = [];
    for (const [i, clause] of clauses.entries()) {
        let count = 0;
        for (const term of clause) {
            const rows = rowsWith.get(term) ?? NO_ROWS;
            for (let at = 0; at < rows.length; at++) {
                const row = rows[at] ?? 0;
                if (met[row] !== i) continue;
                met[row] = i + 1;
                count++;
            }
        }
        left.push(count);
    }
    return { met, left };
}
