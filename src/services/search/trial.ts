import type { Clause } from '@vintage-parts/contract';
import { axisOf, type Range } from './axes';
import { countRows, keepRows, noRows, type RowSet } from './row-sets';
import { firstWhere, listingsMeeting, placesWithin, rowsMeeting, type Sample } from './sample';
import { COST, MOST_INDEXED_CLAUSES, reachOf, type Search } from './steps';

/** A search as it went on the sample. */
export interface Trial {
    search: Search;
    sample: Sample;
    /** The rows that meet the rarest clause, those that meet all the indexed ones, and those that meet every one. */
    rarest: RowSet;
    fetched: RowSet;
    matches: RowSet;
    indexed: Clause[];
    /** How many listings the lists of the indexed clauses hold between them. */
    postings: number;
}

export function tryOnSample(search: Search, sample: Sample, rarestFirst: Clause[]): Trial {
    const [first, ...others] = rarestFirst.map((clause) => ({
        clause,
        rows: rowsMeeting(sample, clause),
        listings: listingsMeeting(sample, clause)
    }));
    const rarest = first?.rows ?? noRows(sample.size).fill(-1);
    const trial = { search, sample, rarest, fetched: rarest, matches: rarest.slice() };
    const asked = first ? [first] : [];
    let left = countRows(rarest);
    for (const other of others) {
        keepRows(trial.matches, other.rows);
        const fetched = keepRows(other.rows, trial.fetched);
        const count = countRows(fetched);
        // A clause is worth asking GIN for when the rows that it rules out would cost more to read.
        const cost = (first?.listings ?? 0) * COST.step + other.listings * COST.posting;
        if ((left - count) * sample.weight * COST.row <= cost || asked.length === MOST_INDEXED_CLAUSES) continue;
        asked.push(other);
        [trial.fetched, left] = [fetched, count];
    }
    const postings = asked.reduce((sum, { listings }) => sum + listings, 0);
    return { ...trial, postings, indexed: asked.map(({ clause }) => clause) };
}

/** About how many listings lie within these prices, and how many of them GIN would step over and give. */
export function tally({ sample, rarest, fetched }: Trial, prices: Range) {
    const { start, end } = placesWithin(sample, 'price', prices);
    return {
        listings: Math.max(0, end - start) * sample.weight,
        rarest: countRows(rarest, start, end) * sample.weight,
        fetched: countRows(fetched, start, end) * sample.weight
    };
}

/**
 * The value on the sort's axis by which so many matches should have been found, and how many listings lie before it.
 * Undefined when there seem to be fewer in all.
 */
export function forecast({ search, sample, matches }: Trial, wanted: number) {
    const [axis, reach, isAscending] = [axisOf(search.sort), reachOf(search), search.sort === 'price_asc'];
    const { start, end } = placesWithin(sample, axis, reach[axis]);
    let rows: number;
    if (axis === 'seq') {
        // Matches are taken to lie evenly in time, and a sample without any counts as half of one.
        const priced = placesWithin(sample, 'price', reach.price);
        const all = (countRows(matches, priced.start, priced.end) || 0.5) * sample.weight;
        rows = Math.ceil((sample.size * wanted) / all);
    } else {
        const matchesIn = (first: number) =>
            isAscending ? countRows(matches, start, start + first) : countRows(matches, end - first, end);
        rows = firstWhere(end - start, (first) => matchesIn(first) * sample.weight >= wanted);
    }
    if (rows >= end - start) return undefined;
    return { until: sample.values[axis][isAscending ? start + rows - 1 : end - rows], passed: rows * sample.weight };
}
