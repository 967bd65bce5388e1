import { CATEGORY_LABELS, cleanLine, codesOf, CONDITION_LABELS, SORT_LABELS } from '@vintage-parts/contract';
import { z } from 'zod';
import { anyone, signedIn } from '../middleware/guards';
import { deleteSavedSearch, listSavedSearches, saveSearch, searchListings, suggestNames } from '../services/search';
import { choice, code, line, pageQuery, queryNumber } from './fields';
import { route } from './route';

const filters = z
    .object({
        q: line,
        make: line,
        model: line,
        year_from: queryNumber,
        year_to: queryNumber,
        category: choice(codesOf(CATEGORY_LABELS)),
        condition: choice(codesOf(CONDITION_LABELS)),
        seller_country: code,
        price_min_cents: queryNumber,
        price_max_cents: queryNumber,
        currency: code,
        sort: choice(codesOf(SORT_LABELS))
    })
    .partial();

/** In a body, as in a query string, an empty filter is no filter. */
const withoutBlanks = (given: unknown) =>
    given && typeof given === 'object' && !Array.isArray(given)
        ? Object.fromEntries(
              Object.entries(given).filter(([, value]) =>
                  typeof value === 'string' ? cleanLine(value) : value !== null
              )
          )
        : given;

const suggestionQuery = filters.pick({ q: true, make: true }).extend({ field: choice(['make', 'model']) });

export const searchRoutes = [
    route(
        'GET /search',
        anyone,
        { summary: 'Search the active listings', query: filters.extend(pageQuery.shape) },
        ({ ctx, query }) => searchListings(ctx, query)
    ),
    route(
        'GET /search/suggestions',
        anyone,
        { summary: 'Suggest makes or models from the active listings', query: suggestionQuery },
        ({ ctx, query }) => suggestNames(ctx, query)
    ),
    route(
        'GET /saved-searches',
        signedIn,
        { summary: 'List saved searches', query: pageQuery },
        ({ ctx, actor, query }) => listSavedSearches(ctx, actor.id, query)
    ),
    route(
        'POST /saved-searches',
        signedIn,
        {
            summary: 'Save a search, to be told of new matches',
            body: z.object({ filters: z.preprocess(withoutBlanks, filters) }),
            status: 201
        },
        ({ ctx, actor, body }) => saveSearch(ctx, actor.id, body.filters)
    ),
    route('DELETE /saved-searches/:id', signedIn, { summary: 'Delete a saved search' }, ({ ctx, actor, params }) =>
        deleteSavedSearch(ctx, actor.id, params.id)
    )
];
