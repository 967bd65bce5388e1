import type { Clause, SearchCriteria, SearchSort } from '@vintage-parts/contract';
import type { Axis, Position } from './axes';
import { listingsMeeting, placesWithin, tryClauses, type Sample } from './sample';

/** One page's worth of searching. */
export interface Search {
    criteria: SearchCriteria;
    sort: SearchSort;
    after?: Position;
    limit: number;
}

/** One statement. Each goes on after the last row found so far, and the steps end when the page is full. */
export type Step =
    /** Reads listings in sorted order and keeps those that match: quick when many do. */
    | { method: 'walk'; rows: number }
    /** Reads the matches from GIN, as far as `until` on the sort's axis or to the end, and sorts them. */
    | { method: 'gather'; until?: number };

export interface Plan {
    /** The clauses that GIN is asked for. The rest are checked on the rows that it gives. */
    indexed: Clause[];
    /** Whether the price bounds are narrow enough to be worth asking GIN for as well. */
    boundsIndexed: boolean;
    /** The last one leaves nothing out. */
    steps: Step[];
}

// Set by profiling with `npm run bench -- search`.
const LONGEST_WALK = 600;
const FEW_MATCHES = 100;
const MOST_INDEXED_CLAUSES = 5;
const BROAD_SHARE = 0.4;
const STEPS_PER_ROW_READ = 25;

export const axisOf = (sort: SearchSort): Axis => (sort === 'newest' ? 'seq' : 'price');

/**
 * Each clause that GIN is asked for costs a step for every listing of the rarest one, and saves reading the rows that
 * it rules out. Within a window there are few rows to save, so only a narrow clause is worth it.
 */
function indexedClauses(rarestFirst: Clause[], left: number[], isWindowed: boolean): Clause[] {
    const isWorthIt = (before: number, after: number) =>
        isWindowed ? after < before * BROAD_SHARE : (before - after) * STEPS_PER_ROW_READ > (left[0] ?? 0);
    return rarestFirst
        .filter((_, i) => isWorthIt(left[i - 1] ?? Infinity, left[i] ?? 0))
        .slice(0, MOST_INDEXED_CLAUSES);
}

/** The sample's first matches in sorted order, each with the number of listings that a walk would pass to reach it. */
function matchesAhead(sample: Sample, met: Uint16Array, { criteria, sort, after }: Search, most: number) {
    const { clauses, price } = criteria;
    const [axis, isAscending] = [axisOf(sort), sort === 'price_asc'];
    const { min, max } = axis === 'price' ? price : { min: 0, max: Infinity };
    const from = after?.[axis] ?? (isAscending ? min : max);
    const { start, end } = placesWithin(sample, axis, isAscending ? from : min, isAscending ? max : from);
    const { rows, values } = sample.sorted[axis];

    const matches: { value: number; passed: number }[] = [];
    for (let passed = 1; passed <= end - start; passed++) {
        const place = isAscending ? start + passed - 1 : end - passed;
        const row = rows[place] ?? 0;
        if (met[row] !== clauses.length) continue;
        const cost = sample.prices[row] ?? 0;
        if (cost < price.min || cost > price.max) continue;
        if (matches.push({ value: values[place] ?? 0, passed: passed * sample.weight }) === most) break;
    }
    const valueAt = (passed: number) => {
        const places = Math.floor(passed / sample.weight);
        return values[isAscending ? start + places : end - 1 - places];
    };
    return { matches, valueAt };
}

function shareWithin(sample: Sample, { min, max }: SearchCriteria['price']): number {
    const { start, end } = placesWithin(sample, 'price', min, max);
    return (end - start) / sample.size;
}

export function planSearch(search: Search, sample: Sample | undefined): Plan {
    const { clauses, price } = search.criteria;
    const boundsShare = sample ? shareWithin(sample, price) : 1;
    let indexed = clauses.slice(0, MOST_INDEXED_CLAUSES);
    const plan = (...steps: Step[]): Plan => ({ indexed, boundsIndexed: boundsShare < BROAD_SHARE, steps });
    if (!clauses.length && (search.sort !== 'newest' || boundsShare > 0.05)) {
        return plan({ method: 'walk', rows: Infinity });
    }
    if (!sample) return plan({ method: 'gather' });

    const rarestFirst = clauses.toSorted((a, b) => listingsMeeting(sample, a) - listingsMeeting(sample, b));
    const { met, left } = tryClauses(sample, rarestFirst);
    indexed = indexedClauses(rarestFirst, left, false);
    if (left.at(-1) === 0) return plan({ method: 'gather' });

    // A window that holds this many of the sample's matches very likely holds a page.
    const enough = Math.ceil((2 * search.limit) / sample.weight) + 2;
    const few = Math.max(enough, Math.ceil(FEW_MATCHES / sample.weight));
    const { matches, valueAt } = matchesAhead(sample, met, search, Math.max(few, 4 * enough) + 1);
    const [near, far] = [matches[enough - 1], matches[4 * enough]];
    if (!near || matches.length <= few) return plan({ method: 'gather' });

    indexed = indexedClauses(rarestFirst, left, true);
    // In a large catalogue those few stand for many pages, so a part of their window is tried first.
    const part = (4 * search.limit) / (enough * sample.weight);
    const windows = [part < 0.6 ? valueAt(near.passed * part) : undefined, near.value, far?.value]
        .filter((until) => until !== undefined)
        .map((until): Step => ({ method: 'gather', until }));
    const { passed } = far ?? near;
    const walk = (search.limit * passed) / ((far ? 4 * enough : enough) * sample.weight);
    const walks: Step[] = walk <= LONGEST_WALK ? [{ method: 'walk', rows: Math.ceil(3 * walk) + LONGEST_WALK }] : [];
    return plan(...walks, ...windows, { method: 'gather' });
}
