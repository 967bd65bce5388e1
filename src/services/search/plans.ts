import type { Clause, SearchCriteria, SearchSort } from '@vintage-parts/contract';
import type { Axis, Position } from './axes';
import { clausesMet, listingsMeeting, type Sample } from './sample';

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
const LONGEST_WALK = 300;
const FEW_MATCHES = 250;
const MOST_INDEXED_CLAUSES = 4;
const BROAD_SHARE = 0.3;

export const axisOf = (sort: SearchSort): Axis => (sort === 'newest' ? 'seq' : 'price');

function indexedClauses(clauses: Clause[], sample: Sample | undefined): Clause[] {
    if (!sample) return clauses.slice(0, MOST_INDEXED_CLAUSES);
    const broad = sample.rows.length * sample.weight * BROAD_SHARE;
    return clauses
        .map((clause) => ({ clause, listings: listingsMeeting(sample, clause) }))
        .sort((a, b) => a.listings - b.listings)
        .filter(({ listings }, rank) => rank === 0 || (rank < MOST_INDEXED_CLAUSES && listings < broad))
        .map(({ clause }) => clause);
}

/** The sample's first matches in sorted order, each with the number of listings that a walk would pass to reach it. */
function matchesAhead(sample: Sample, { criteria, sort, after }: Search, most: number) {
    const axis = axisOf(sort);
    const [order, direction] = [sample.order[axis], sort === 'price_asc' ? 1 : -1];
    const met = clausesMet(sample, criteria.clauses);
    const matches: { value: number; passed: number }[] = [];
    for (let i = 0, passed = 0; i < order.length && matches.length < most; i++) {
        const n = order[direction > 0 ? i : order.length - 1 - i] ?? 0;
        const row = sample.rows[n];
        if (!row || (after && (row[axis] - after[axis]) * direction < 0)) continue;
        const isAffordable = row.price >= criteria.price.min && row.price <= criteria.price.max;
        if (isAffordable || axis === 'seq') passed += sample.weight;
        if (isAffordable && met[n] === criteria.clauses.length) matches.push({ value: row[axis], passed });
    }
    return matches;
}

function shareWithin({ rows }: Sample, { min, max }: SearchCriteria['price']): number {
    if (min === 0 && max === Number.MAX_SAFE_INTEGER) return 1;
    return rows.reduce((count, { price }) => count + Number(price >= min && price <= max), 0) / rows.length;
}

export function planSearch(search: Search, sample: Sample | undefined): Plan {
    const { clauses, price } = search.criteria;
    const indexed = indexedClauses(clauses, sample);
    const boundsShare = sample ? shareWithin(sample, price) : 1;
    const plan = (...steps: Step[]): Plan => ({ indexed, boundsIndexed: boundsShare < BROAD_SHARE, steps });
    if (!clauses.length && (search.sort !== 'newest' || boundsShare > 0.05)) {
        return plan({ method: 'walk', rows: Infinity });
    }
    if (!sample) return plan({ method: 'gather' });

    // A window that holds this many of the sample's matches very likely holds a page.
    const enough = Math.ceil((2 * search.limit) / sample.weight) + 2;
    const few = Math.max(enough, Math.ceil(FEW_MATCHES / sample.weight));
    const matches = matchesAhead(sample, search, Math.max(few, 4 * enough) + 1);
    const [near, far] = [matches[enough - 1], matches[4 * enough]];
    if (!near || matches.length <= few) return plan({ method: 'gather' });

    const windows = [near, ...(far ? [far] : [])].map(({ value }): Step => ({ method: 'gather', until: value }));
    const { passed } = far ?? near;
    const walk = (search.limit * passed) / ((far ? 4 * enough : enough) * sample.weight);
    const walks: Step[] = walk <= LONGEST_WALK ? [{ method: 'walk', rows: Math.ceil(3 * walk) + LONGEST_WALK }] : [];
    return plan(...walks, ...windows, { method: 'gather' });
}
