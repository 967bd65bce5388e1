import type { Clause } from '@vintage-parts/contract';
import { wholeClasses, type Range } from './axes';
import { inOrderOfUse, listingsMeeting, placesWithin, type Sample } from './sample';
import { COST, MOST_INDEXED_CLAUSES, reachOf, type Gather, type Plan, type Search, type Step } from './steps';
import { forecast, tally, tryOnSample, type Trial } from './trial';

/** Sorting this many rows is quicker than thinking about it. */
const FEW_ROWS = 60;

const isBounded = ({ min, max }: Range) => min > 0 || max < Number.MAX_SAFE_INTEGER;

/** The cheapest way to gather as far as `until`. */
function cheapestGather(trial: Trial, until?: number): { step: Gather; cost: number } {
    const { search, sample, indexed, postings } = trial;
    const reach = reachOf(search, until);
    const { start, end } = placesWithin(sample, 'seq', reach.seq);
    const bySeq = search.sort === 'newest' && until !== undefined;
    const share = bySeq ? (end - start) / sample.size : 1;
    const everywhere = tally(trial, { min: 0, max: Infinity });
    const hasBounds = isBounded(reach.price);
    const inReach = hasBounds ? tally(trial, reach.price) : everywhere;
    const inClasses = hasBounds ? tally(trial, wholeClasses(reach.price)) : everywhere;

    let best = { step: { method: 'gather', until } as Gather, cost: Infinity };
    for (const byClass of [false, true]) {
        for (const byPrice of [false, true]) {
            const scope = byClass ? inClasses : everywhere;
            // A window is one more clause, whose list holds every listing in it.
            const keys = indexed.length + Number(byPrice) + Number(bySeq);
            const windows = Number(byPrice) * inReach.listings + Number(bySeq) * scope.listings;
            const work =
                ((postings * scope.listings) / everywhere.listings + windows) * COST.posting +
                (byPrice ? Math.min(scope.rarest, inReach.listings) : scope.rarest) * keys * COST.step +
                (byPrice ? inReach : scope).fetched * COST.row;
            const cost = work * share + Number(byClass) * COST.classes + Number(byPrice) * COST.window;
            if (cost < best.cost) best = { step: { method: 'gather', until, byClass, byPrice }, cost };
        }
    }
    return best;
}

/** A walk if that seems quickest, then ever wider windows. Each is worked out only if the page is still not full. */
function* stepsFor(trial: Trial): Generator<Step> {
    const { search, sample } = trial;
    // A second window of prices reads the same lists again, so the first leaves room for the sample's error.
    const firstWanted = 1.5 * search.limit + (search.sort === 'newest' ? 0 : 1.5 * sample.weight);
    const rest = cheapestGather(trial);
    for (let wanted = firstWanted; ; wanted *= 3) {
        const ahead = forecast(trial, wanted);
        if (!ahead) break;
        const window = cheapestGather(trial, ahead.until);
        const walk = (ahead.passed * search.limit) / wanted;
        if (wanted === firstWanted && walk * COST.walked < Math.min(window.cost, rest.cost) + COST.window) {
            yield { method: 'walk', rows: Math.ceil(2 * walk) + 200 };
        }
        if (window.cost + COST.window >= rest.cost) break;
        yield window.step;
    }
    yield rest.step;
}

export function planSearch(search: Search, sample: Sample | undefined): Plan {
    const clauses = sample ? inOrderOfUse(sample, search.criteria.clauses) : search.criteria.clauses;
    const plan = (indexed: Clause[], steps: Iterable<Step>): Plan => ({
        indexed,
        checked: clauses.filter((clause) => !indexed.includes(clause)),
        seqCeiling: sample?.seqCeiling ?? 0,
        steps
    });
    const [rarest] = clauses;
    if (!rarest && (search.sort !== 'newest' || !isBounded(search.criteria.price))) {
        return plan([], [{ method: 'walk', rows: search.limit }]);
    }
    if (!sample) return plan(clauses.slice(0, MOST_INDEXED_CLAUSES), [{ method: 'gather' }]);
    if (rarest && listingsMeeting(sample, rarest) <= FEW_ROWS) return plan([rarest], [{ method: 'gather' }]);
    const trial = tryOnSample(search, sample, clauses);
    return plan(trial.indexed, stepsFor(trial));
}
