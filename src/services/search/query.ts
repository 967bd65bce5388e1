import {
    searchCriteria,
    searchErrors,
    type PageQuery,
    type SearchFilters,
    type SearchResults
} from '@vintage-parts/contract';
import { z } from 'zod';
import { assertValid, mapPage, pageOf, pageSize, readCursor, type Reader } from '../kernel';
import { offeredCurrencies } from '../rates';
import { otherReadings, type Reading } from './corrections';
import { findHits } from './statements';

const CURSOR = z.tuple([z.int().min(0), z.int().min(0)]).transform(([seq, price]) => ({ seq, price }));

export async function searchListings(ctx: Reader, query: SearchFilters & PageQuery): Promise<SearchResults> {
    assertValid(searchErrors(query, offeredCurrencies(ctx)));
    const page = { sort: query.sort ?? 'newest', after: readCursor(query, CURSOR), limit: pageSize(query) + 1 };
    const find = ({ filters, completion }: Reading) =>
        findHits(ctx, { ...page, criteria: searchCriteria(filters, ctx.exchangeRates, completion) });

    let hits = await find({ filters: query, completion: 'word' });
    const readings = hits.length ? [] : await otherReadings(ctx, query);
    let searched = readings[0]?.filters ?? query;
    for (const reading of readings) {
        hits = await find(reading);
        if (!hits.length) continue;
        searched = reading.filters;
        break;
    }
    return {
        ...mapPage(
            pageOf(hits, query, ({ seq, price }) => [seq, price]),
            ({ card }) => card
        ),
        corrected_query: searched.q === query.q ? null : (searched.q ?? null)
    };
}
