import type { Clause, SearchCriteria, SearchSort } from '@vintage-parts/contract';
import type { Axis, Position, Range } from './axes';

/** One page's worth of searching. */
export interface Search {
    criteria: SearchCriteria;
    sort: SearchSort;
    after?: Position;
    limit: number;
}

/** Reads listings in sorted order and keeps those that match: quick when many do. */
export interface Walk {
    method: 'walk';
    rows: number;
}

/** Reads the matches from GIN, as far as `until` on the sort's axis or to the end, and sorts them. */
export interface Gather {
    method: 'gather';
    until?: number;
    /** Reads the indexes of the price classes that the step touches, instead of the index of all listings. */
    byClass?: boolean;
    /** Asks GIN for the step's prices too. */
    byPrice?: boolean;
}

/** One statement. Each goes on after the last row found so far, and the steps end when the page is full. */
export type Step = Walk | Gather;

export interface Plan {
    /** The clauses that GIN is asked for, and the rest, which are checked on the rows that it gives. */
    indexed: Clause[];
    checked: Clause[];
    /** A guess at the highest `seq`. If one is higher, windows of the sequence find nothing and a later step does. */
    seqCeiling: number;
    /** The last one leaves nothing out. */
    steps: Iterable<Step>;
}

/** What PostgreSQL spends, in microseconds. Only their ratios matter, and `npm run bench -- search` set them. */
export const COST = {
    /** To read and check a row that GIN gave. */
    row: 8,
    /** The same on a walk, whose rows other walks have just read. */
    walked: 3.5,
    /** For each clause that GIN is asked for, at each listing of the rarest. */
    step: 0.2,
    /** To unpack one listing of a term's list. */
    posting: 0.01,
    /** To open the price classes' indexes. */
    classes: 200,
    /** To look up a window's terms. */
    window: 100
};

export const MOST_INDEXED_CLAUSES = 5;

/** The values on each axis that a step can still find. */
export function reachOf({ criteria, sort, after }: Search, until?: number): Record<Axis, Range> {
    const { min, max } = criteria.price;
    const seq = { min: 0, max: Number.MAX_SAFE_INTEGER };
    if (sort === 'newest') return { price: { min, max }, seq: { min: until ?? 0, max: after?.seq ?? seq.max } };
    const [low, high] = sort === 'price_asc' ? [after?.price, until] : [until, after?.price];
    return { seq, price: { min: Math.max(min, low ?? min), max: Math.min(max, high ?? max) } };
}
