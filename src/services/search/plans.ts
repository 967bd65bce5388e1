import type { Clause, SearchCriteria, SearchSort } from '@vintage-parts/contract';
import type { Axis, Position } from './axes';
import { clausesMet, listingsMeeting, placesWithin, type Sample } from './sample';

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
    const broad = sample.size * sample.weight * BROAD_SHARE;
    return clauses
        .map((clause) => ({ clause, listings: listingsMeeting(sample, clause) }))
        .sort((a, b) => a.listings - b.listings)
        .filter(({ listings }, rank) => rank === 0 || (rank < MOST_INDEXED_CLAUSES && listings < broad))
        .map(({ clause }) => clause);
}

/** The sample's first matches in sorted order, each with the number of listings that a walk would pass to reach it. */
function matchesAhead(sample: Sample, { criteria, sort, after }: Search, most: number) {
    const { clauses, price } = criteria;
    const [axis, isAscending] = [axisOf(sort), sort === 'price_asc'];
    const { min, max } = axis === 'price' ? price : { min: 0, max: Infinity };
    const from = after?.[axis] ?? (isAscending ? min : max);
    const { start, end } = placesWithin(sample, axis, isAscending ? from : min, isAscending ? max : from);
    const { rows, values } = sample.sorted[axis];
    const met = clausesMet(sample, clauses);

    const matches: { value: number; passed: number }[] = [];
    for (let passed = 1; passed <= end - start; passed++) {
        const place = isAscending ? start + passed - 1 : end - passed;
        const row = rows[place] ?? 0;
        if (met[row] !== clauses.length) continue;
        const cost = sample.prices[row] ?? 0;
        if (cost < price.min || cost > price.max) continue;
        if (matches.push({ value: values[place] ?? 0, passed: passed * sample.weight }) === most) break;
    }
    return matches;
}

function shareWithin(sample: Sample, { min, max }: SearchCriteria['price']): number {
    const { start, end } = placesWithin(sample, 'price', min, max);
    return (end - start) / sample.size;
}

export function planSearch(search: Search, sample: Sample | undefined): Plan {
    const { clauses, price } = search.criteria;
    const indexed = indexedClauses(clauses, sample);
    const boundsShare = sample ? shareWithin(sample, price) : 1;
    const plan = (...steps: Step[]): Plan => ({ indexed, boundsIndexed: boundsShare < BROAD_SHARE, steps });
    if (!clauses.length && (search.sort !== 'newest' || boundsShare > 0.05)) {
        return plan({ method: 'walk', rows: Infinity });
    }
    if (!sample || indexed.some((clause) => !listingsMeeting(sample, clause))) return plan({ method: 'gather' });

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
