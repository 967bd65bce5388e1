import type { Clause } from '@vintage-parts/contract';
import { axisOf, wholeClasses, type Range } from './axes';
import { countRows, keepRows, noRows, type RowSet } from './row-sets';
import { firstWhere, listingsMeeting, placesWithin, rowsMeeting, type Sample } from './sample';
import { reachOf, type Gather, type Plan, type Search, type Step } from './steps';

/** What PostgreSQL spends, in microseconds. Only their ratios matter, and `npm run bench -- search` set them. */
const COST = {
    /** To read a row from the table and check it. */
    row: 2.5,
    /** For each clause that GIN is asked for, at each listing of the rarest. */
    step: 0.2,
    /** To unpack one listing of a term's list. */
    posting: 0.015,
    /** To open the price classes' indexes. */
    classes: 200,
    /** To look up a window's terms. */
    window: 100
};
const MOST_INDEXED_CLAUSES = 4;
/** Sorting this many rows is quicker than thinking about it. */
const FEW_ROWS = 60;

const isBounded = ({ min, max }: Range) => min > 0 || max < Number.MAX_SAFE_INTEGER;

/** A search as it went on the sample. */
interface Trial {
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

function tryOnSample(search: Search, sample: Sample): Trial {
    const [first, ...others] = search.criteria.clauses
        .map((clause) => ({ clause, rows: rowsMeeting(sample, clause), listings: listingsMeeting(sample, clause) }))
        .sort((a, b) => a.listings - b.listings);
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
function tally({ sample, rarest, fetched }: Trial, prices: Range) {
    const { start, end } = placesWithin(sample, 'price', prices);
    return {
        listings: Math.max(0, end - start) * sample.weight,
        rarest: countRows(rarest, start, end) * sample.weight,
        fetched: countRows(fetched, start, end) * sample.weight
    };
}

/** The cheapest way to gather as far as `until`. */
function cheapestGather(trial: Trial, until?: number): { step: Gather; cost: number } {
    const { search, sample, indexed, postings } = trial;
    const reach = reachOf(search, until);
    const { start, end } = placesWithin(sample, 'seq', reach.seq);
    const share = until === undefined ? 1 : (end - start) / sample.size;
    const everywhere = tally(trial, { min: 0, max: Infinity });
    const hasBounds = isBounded(reach.price);
    const inReach = hasBounds ? tally(trial, reach.price) : everywhere;
    const inClasses = hasBounds ? tally(trial, wholeClasses(reach.price)) : everywhere;

    let best = { step: { method: 'gather', until } as Gather, cost: Infinity };
    for (const byClass of [false, true]) {
        for (const byPrice of [false, true]) {
            const scope = byClass ? inClasses : everywhere;
            const [keys, window] = [indexed.length + Number(byPrice), byPrice ? inReach.listings : 0];
            const work =
                ((postings * scope.listings) / everywhere.listings + window) * COST.posting +
                (byPrice ? Math.min(scope.rarest, window) : scope.rarest) * keys * COST.step +
                (byPrice ? inReach : scope).fetched * COST.row;
            const cost = work * share + Number(byClass) * COST.classes + Number(byPrice) * COST.window;
            if (cost < best.cost) best = { step: { method: 'gather', until, byClass, byPrice }, cost };
        }
    }
    return best;
}

/**
 * The value on the sort's axis by which so many matches should have been found, and how many listings lie before it.
 * Undefined when there seem to be fewer in all.
 */
function forecast({ search, sample, matches }: Trial, wanted: number) {
    const [axis, reach, isAscending] = [axisOf(search.sort), reachOf(search), search.sort === 'price_asc'];
    const { start, end } = placesWithin(sample, axis, reach[axis]);
    let rows: number;
    if (axis === 'seq') {
        // Matches are taken to lie evenly in time, and to be half as many as the sample could miss if it has none.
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

/** A walk if that seems quickest, then ever wider windows. Each is worked out only if the page is still not full. */
function* stepsFor(trial: Trial): Generator<Step> {
    const { search, sample } = trial;
    // A window of prices costs much the same however narrow it is, so it is generous.
    const firstWanted = search.sort === 'newest' ? 1.75 * search.limit : 2 * search.limit + 1.5 * sample.weight;
    const rest = cheapestGather(trial);
    for (let wanted = firstWanted; ; wanted *= 4) {
        const ahead = forecast(trial, wanted);
        if (!ahead) break;
        const window = cheapestGather(trial, ahead.until);
        const walk = (ahead.passed * search.limit) / wanted;
        if (wanted === firstWanted && walk * COST.row < Math.min(window.cost, rest.cost) + COST.window) {
            yield { method: 'walk', rows: Math.ceil(2 * walk) + 200 };
        }
        if (window.cost + COST.window >= rest.cost) break;
        yield window.step;
    }
    yield rest.step;
}

export function planSearch(search: Search, sample: Sample | undefined): Plan {
    const { clauses, price } = search.criteria;
    const seqCeiling = sample?.seqCeiling ?? 0;
    if (!clauses.length && (search.sort !== 'newest' || !isBounded(price))) {
        return { indexed: [], seqCeiling, steps: [{ method: 'walk', rows: search.limit }] };
    }
    if (!sample) return { indexed: clauses.slice(0, MOST_INDEXED_CLAUSES), seqCeiling, steps: [{ method: 'gather' }] };
    const rare = clauses.find((clause) => listingsMeeting(sample, clause) <= FEW_ROWS);
    if (rare) return { indexed: [rare], seqCeiling, steps: [{ method: 'gather' }] };
    const trial = tryOnSample(search, sample);
    return { indexed: trial.indexed, seqCeiling, steps: stepsFor(trial) };
}
