import {
    CATEGORY_LABELS,
    CONDITION_LABELS,
    SORT_LABELS,
    cleanLine,
    countryName,
    fieldErrors,
    formatMoney,
    moneyToText,
    parseMoney,
    searchErrors,
    type FieldErrors,
    type Parsed,
    type SearchFilters
} from '@vintage-parts/contract';
import { joined } from './text';

/** The filters that say something, in one order, so that equal searches look equal. */
export function tidyFilters(filters: SearchFilters): SearchFilters {
    const priced = filters.price_min_cents !== undefined || filters.price_max_cents !== undefined;
    const entries = Object.entries({
        ...filters,
        currency: priced ? filters.currency : undefined,
        sort: filters.sort === 'newest' ? undefined : filters.sort
    })
        .map(([name, value]) => [name, typeof value === 'string' ? cleanLine(value) : value] as const)
        .filter(([, value]) => value !== undefined && value !== '');
    return Object.fromEntries(entries.sort(([a], [b]) => (a < b ? -1 : 1)));
}

export const searchKey = (filters: SearchFilters) => JSON.stringify(tidyFilters(filters));

function range(from: string | undefined, to: string | undefined) {
    if (from && to) return from === to ? from : `${from}–${to}`;
    return from ? `From ${from}` : to && `Up to ${to}`;
}

/** Each filter that is set, in words, with the search as it would be without it. */
export function describeFilters(filters: SearchFilters): { name: string; label: string; without: SearchFilters }[] {
    const { make, model, year_from, year_to, category, condition, seller_country, sort, currency = 'USD' } = filters;
    const price = (cents?: number) =>
        cents === undefined ? undefined : formatMoney(cents, currency).replace(/\.0+$/, '');
    const parts: [string | false | undefined, ...(keyof SearchFilters)[]][] = [
        [make, 'make'],
        [model, 'model'],
        [range(year_from?.toString(), year_to?.toString()), 'year_from', 'year_to'],
        [category && CATEGORY_LABELS[category], 'category'],
        [condition && CONDITION_LABELS[condition], 'condition'],
        [range(price(filters.price_min_cents), price(filters.price_max_cents)), 'price_min_cents', 'price_max_cents'],
        [seller_country && `Seller in ${countryName(seller_country)}`, 'seller_country'],
        [sort && sort !== 'newest' && SORT_LABELS[sort], 'sort']
    ];
    return parts.flatMap(([label, ...names]) => {
        const cleared = Object.fromEntries(names.map((name) => [name, undefined]));
        return label ? { name: names.join(), label, without: { ...filters, ...cleared } } : [];
    });
}

export const describeSearch = (filters: SearchFilters) =>
    joined([filters.q && `“${filters.q}”`, ...describeFilters(filters).map(({ label }) => label)]) || 'Every new part';

/** Filters as they stand in the sheet's fields. */
export function filtersToForm(filters: SearchFilters, ownCurrency: string) {
    const currency = tidyFilters(filters).currency ?? ownCurrency;
    const price = (cents?: number) => (cents === undefined ? '' : moneyToText(cents, currency).replace(/\.0+$/, ''));
    return {
        sort: filters.sort ?? 'newest',
        make: filters.make ?? '',
        model: filters.model ?? '',
        year_from: filters.year_from?.toString() ?? '',
        year_to: filters.year_to?.toString() ?? '',
        category: filters.category,
        condition: filters.condition,
        price_min_cents: price(filters.price_min_cents),
        price_max_cents: price(filters.price_max_cents),
        currency,
        seller_country: filters.seller_country ?? ''
    };
}

export function readFilterForm(
    form: ReturnType<typeof filtersToForm>,
    currencies: readonly string[]
): { filters: SearchFilters; errors: FieldErrors } {
    const year = (typed: string) => (typed.trim() ? Number(typed.normalize('NFKC')) : undefined);
    const price = (typed: string): Partial<Parsed> => (typed.trim() ? parseMoney(typed, form.currency) : {});
    const [min, max] = [price(form.price_min_cents), price(form.price_max_cents)];
    const filters = tidyFilters({
        ...form,
        year_from: year(form.year_from),
        year_to: year(form.year_to),
        price_min_cents: min.value,
        price_max_cents: max.value
    });
    const unreadable = fieldErrors({ price_min_cents: min.error, price_max_cents: max.error });
    return { filters, errors: { ...searchErrors(filters, currencies), ...unreadable } };
}
