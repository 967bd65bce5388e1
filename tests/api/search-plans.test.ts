import { searchCriteria, searchInMemory, suffixTerm } from '@vintage-parts/contract';
import fc from 'fast-check';
import { Dice, generatedListing } from '../bench/search/catalogue';
import { addListings } from '../bench/search/load';
import { generatedQuery, QUERY_KINDS } from '../bench/search/queries';
import { axisOf } from '../../src/services/search/axes';
import { planSearch } from '../../src/services/search/plans';
import { drawSample } from '../../src/services/search/sample';
import { findHits } from '../../src/services/search/statements';
import { openSearchMarket } from '../support/search-market';

const POOL = 1500;
const PAGES = 4;

/** The planner's own choices, and plans that it might make on a larger catalogue, down to the silliest. */
function plansFor(search, sample, dice) {
    const { clauses } = search.criteria;
    const rest = { method: 'gather', byClass: dice.chance(0.5), byPrice: dice.chance(0.5) };
    const window = () => ({
        method: 'gather',
        until: dice.pick(sample.values[axisOf(search.sort)]),
        byClass: dice.chance(0.5),
        byPrice: dice.chance(0.5)
    });
    const indexed = clauses.filter(() => dice.chance(0.7));
    const forced = (...steps) => ({
        indexed,
        checked: clauses.filter((clause) => !indexed.includes(clause)),
        // A ceiling that listings have passed since it was guessed must lose none of them.
        seqCeiling: dice.chance(0.7) ? sample.seqCeiling : dice.pick(sample.values.seq),
        steps
    });
    return {
        unsampled: planSearch(search, undefined),
        sampled: planSearch(search, sample),
        'sampled as if large': planSearch(search, { ...sample, weight: 60 }),
        walk: forced({ method: 'walk', rows: POOL }),
        gather: forced(rest),
        'short walk': forced({ method: 'walk', rows: dice.between(1, 200) }, rest),
        windows: forced(window(), window(), rest)
    };
}

test.each([1, 2])(
    'on catalogue %i, every plan gives what a scan in memory gives, page after page',
    async (seed) => {
        const market = await openSearchMarket();
        const { ctx } = market;
        const setup = new Dice(seed);
        // Sparse publishing numbers spread a small catalogue over many blocks of the sequence.
        const listings = Array.from({ length: POOL }, (_, i) => ({
            ...generatedListing(i + 1),
            publish_seq: (i + 1) * 97 * seed
        })).filter(() => setup.chance(0.6));
        await addListings(ctx, listings);
        const scan = searchInMemory(listings.toReversed(), ctx.exchangeRates);
        const sample = await drawSample(ctx, 1);
        let hitsSeen = 0;

        const property = fc.asyncProperty(
            fc.constantFrom(...QUERY_KINDS),
            fc.integer(),
            fc.integer({ min: 1, max: 12 }),
            async (kind, querySeed, limit) => {
                const dice = new Dice(querySeed);
                const filters = generatedQuery(kind, POOL, dice);
                // Such a query has a second reading, which is chosen before any plan is.
                fc.pre(!suffixTerm(filters.q ?? ''));
                const expected = scan(filters).map(({ id }) => id);
                const search = {
                    criteria: searchCriteria(filters, ctx.exchangeRates),
                    sort: filters.sort,
                    limit,
                    after: undefined
                };

                for (let page = 0; page < PAGES && page * limit <= expected.length; page++) {
                    const ids = expected.slice(page * limit, (page + 1) * limit);
                    let hits;
                    for (const [name, plan] of Object.entries(plansFor(search, sample, dice))) {
                        hits = await findHits(ctx, search, plan);
                        expect({ filters, name, ids: hits.map(({ card }) => JSON.parse(card).id) }).toEqual({
                            filters,
                            name,
                            ids
                        });
                    }
                    hitsSeen += hits.length;
                    search.after = hits.at(-1);
                }
            }
        );
        await fc.assert(property, { seed, numRuns: 100, endOnFailure: true }).finally(market.close);
        expect(hitsSeen).toBeGreaterThan(200);
    },
    180_000
);
