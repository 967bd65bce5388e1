import {
    searchCriteria,
    searchErrors,
    type Completion,
    type PageQuery,
    type SearchFilters,
    type SearchResults
} from '@vintage-parts/contract';
import { z } from 'zod';
import { assertValid, jsonWithItems, pageOf, pageSize, readCursor, type JsonText, type Reader } from '../kernel';
import { offeredCurrencies } from '../rates';
import { corrections, endsInUnusedVariant } from './corrections';
import { findHits, type Hit } from './statements';

const CURSOR = z.tuple([z.int().min(0), z.int().min(0)]).transform(([seq, price]) => ({ seq, price }));

export async function searchListings(ctx: Reader, query: SearchFilters & PageQuery): Promise<JsonText<SearchResults>> {
    assertValid(searchErrors(query, offeredCurrencies(ctx)));
    const page = { sort: query.sort ?? 'newest', after: readCursor(query, CURSOR), limit: pageSize(query) + 1 };
    const find = (filters: SearchFilters, completion: Completion) =>
        findHits(ctx, { ...page, criteria: searchCriteria(filters, ctx.exchangeRates, completion) });
    const reply = (hits: Hit[], { q }: SearchFilters) => {
        const { items, next_cursor } = pageOf(hits, query, ({ seq, price }) => [seq, price]);
        const corrected_query = q === query.q ? null : (q ?? null);
        return jsonWithItems<SearchResults>(
            items.map(({ card }) => card),
            { next_cursor, corrected_query }
        );
    };

    // No reading depends on the cursor, so every page of a search reads it alike.
    const [likeliest = query, ...others] = await corrections(ctx, query);
    for (const filters of [likeliest, ...others]) {
        let hits = await find(filters, 'word');
        if (!hits.length && (await endsInUnusedVariant(ctx, filters))) hits = await find(filters, 'suffix');
        if (hits.length) return reply(hits, filters);
    }
    return reply([], likeliest);
}
