import type { SearchFilters } from '../api/listings';
import type { ExchangeRates } from '../money';
import { meetsCriteria, searchCriteria, searchEntry, type SearchEntry, type SearchSubject } from './matching';
import { suffixTerm } from './query';

/**
 * Prepares listings, given newest first, to be searched in memory. The function that it returns gives what the server
 * would, in the same order, but corrects no typos.
 */
export function searchInMemory<Listing extends SearchSubject>(
    newestFirst: readonly Listing[],
    rates: ExchangeRates
): (filters: SearchFilters) => Listing[] {
    const rows = newestFirst.map((listing) => ({ listing, entry: searchEntry(listing, rates) }));
    const dearestFirst = (a: { entry: SearchEntry }, b: { entry: SearchEntry }) => b.entry.price - a.entry.price;

    return (filters) => {
        const matching = (completion: 'word' | 'suffix') => {
            const criteria = searchCriteria(filters, rates, completion);
            return rows.filter(({ entry }) => meetsCriteria(entry, criteria));
        };
        let found = matching('word');
        const variant = suffixTerm(filters.q ?? '');
        if (!found.length && variant && !rows.some(({ entry }) => entry.terms.has(variant))) found = matching('suffix');

        if (filters.sort === 'price_desc') found.sort(dearestFirst);
        if (filters.sort === 'price_asc') found.sort(dearestFirst).reverse();
        return found.map(({ listing }) => listing);
    };
}
