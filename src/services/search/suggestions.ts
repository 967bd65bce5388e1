import {
    fitmentsOf,
    nameKey,
    nameSuggester,
    searchCriteria,
    searchErrors,
    type Page,
    type SuggestionQuery
} from '@vintage-parts/contract';
import { assertValid, onlyPage, type Reader } from '../kernel';
import { findHits } from './statements';

const LISTINGS_READ = 300;
const MOST_SUGGESTIONS = 20;

const commonestFirst = <Value>(values: Value[], keyOf: (value: Value) => string): Value[][] => {
    const groups = new Map<string, Value[]>();
    for (const value of values) {
        const key = keyOf(value);
        if (!groups.get(key)?.push(value)) groups.set(key, [value]);
    }
    return [...groups].sort(([a, x], [b, y]) => y.length - x.length || (a < b ? -1 : 1)).map(([, group]) => group);
};

/** Makes or models from the newest listings that have one like what was typed, each in its commonest spelling. */
export async function suggestNames(ctx: Reader, query: SuggestionQuery): Promise<Page<string>> {
    assertValid(searchErrors(query, []));
    const { clauses, accepts } = nameSuggester(query);
    const criteria = { ...searchCriteria({}, ctx.exchangeRates), clauses };
    const hits = await findHits(ctx, { criteria, sort: 'newest', limit: LISTINGS_READ });

    const rows = hits.flatMap(({ card }) => fitmentsOf(JSON.parse(card)));
    const names = commonestFirst(rows, ({ make, model }) => `${make}\n${model}`)
        .filter(([row]) => row && accepts(row))
        .flatMap((same) => same.map((row) => row[query.field]));
    const spellings = commonestFirst(names, String);
    return onlyPage(
        commonestFirst(spellings.flat(), nameKey)
            .slice(0, MOST_SUGGESTIONS)
            .map(([name = '']) => name)
    );
}
