import type { Fitment, SearchCard, SearchFilters } from '../api/listings';
import { CATEGORY_LABELS } from '../labels';
import { convertCents, type ExchangeRates } from '../money';
import { piecesOf } from './pieces';
import { parseQuery, type Clause, type Completion } from './query';
import { remembered } from './remembered';
import { addAll, addTerms, addWholeTerms } from './terms';
import { overlappingYears, yearTerms } from './years';

/** What search reads of a listing. A card will do, though it lacks the description. */
export type SearchSubject = Omit<SearchCard, 'id' | 'photo_url'> & { description?: string };

export type TextField = 'q' | 'make' | 'model';
const EQUALITY_FILTERS = ['category', 'condition', 'seller_country'] as const;

/** A term as it is indexed for a field. Those of the make and model filters are kept apart from the query's. */
export const fieldTerm = (field: TextField, term: string): string => (field === 'q' ? term : `${field}:${term}`);

export const fitmentsOf = (listing: Fitment & { also_fits: Fitment[] }): Fitment[] => [listing, ...listing.also_fits];

const filterTerms = (field: TextField) =>
    remembered((name): readonly string[] => {
        const terms = new Set<string>();
        addWholeTerms(terms, piecesOf(name), 'name');
        return [...terms].map((term) => fieldTerm(field, term));
    });
const [makeTerms, modelTerms] = [filterTerms('make'), filterTerms('model')];

/** The terms by which a query finds a make, a model or a category. */
const queryTerms = remembered((name): readonly string[] => {
    const terms = new Set<string>();
    addTerms(terms, name, 'name');
    return [...terms];
});

/** The terms of one fitment row, for the make, model and year filters. */
export const fitmentTerms = (row: Fitment): Set<string> =>
    new Set([...yearTerms(row.year_from, row.year_to), ...makeTerms(row.make), ...modelTerms(row.model)]);

/** A listing as search sees it. */
export interface SearchEntry {
    terms: ReadonlySet<string>;
    fitments: readonly ReadonlySet<string>[];
    price: number;
}

/** An amount in millionths of a US cent, so that no two prices in one currency become equal. */
const comparablePrice = (cents: number, currency: string, rates: ExchangeRates): number =>
    Math.min(convertCents(cents * 1e6, currency, 'USD', rates), Number.MAX_SAFE_INTEGER);

export function searchEntry(listing: SearchSubject, rates: ExchangeRates): SearchEntry {
    const rows = fitmentsOf(listing);
    const fitments = rows.map(fitmentTerms);
    const terms = new Set(EQUALITY_FILTERS.map((field) => `${field}:${listing[field]}`));
    for (const row of fitments) for (const term of row) terms.add(term);
    for (const { make, model } of rows) for (const name of [make, model]) addAll(terms, queryTerms(name));
    addAll(terms, queryTerms(CATEGORY_LABELS[listing.category]));
    for (const text of [listing.title, listing.description ?? '']) addTerms(terms, text, 'prose');
    addTerms(terms, listing.part_number ?? '', 'part_number');
    // A currency that the operator has withdrawn has no rate. Its listings stay findable, as the dearest.
    const price = rates[listing.currency]
        ? comparablePrice(listing.price_cents, listing.currency, rates)
        : Number.MAX_SAFE_INTEGER;
    return { terms, fitments, price };
}

/** Filters as search sees them. */
export interface SearchCriteria {
    clauses: Clause[];
    /** Those of the clauses that must all hold on one fitment row. */
    fitment: Clause[];
    price: { min: number; max: number };
}

export const fieldClauses = (field: TextField, text = '', completion: Completion = 'word'): Clause[] =>
    parseQuery(text, field === 'q' ? completion : 'none').map((clause) => clause.map((term) => fieldTerm(field, term)));

export function searchCriteria(filters: SearchFilters, rates: ExchangeRates, completion?: Completion): SearchCriteria {
    const { year_from, year_to, price_min_cents, price_max_cents, currency = 'USD' } = filters;
    const fitment = [...fieldClauses('make', filters.make), ...fieldClauses('model', filters.model)];
    if (year_from !== undefined || year_to !== undefined) fitment.push(overlappingYears(year_from, year_to));
    const equalities = EQUALITY_FILTERS.flatMap((field) => (filters[field] ? [[`${field}:${filters[field]}`]] : []));
    const bound = (cents: number | undefined, otherwise: number) =>
        cents === undefined || !rates[currency] ? otherwise : comparablePrice(cents, currency, rates);
    return {
        clauses: [...fieldClauses('q', filters.q, completion), ...fitment, ...equalities],
        fitment,
        price: { min: bound(price_min_cents, 0), max: bound(price_max_cents, Number.MAX_SAFE_INTEGER) }
    };
}

export const meetsClauses = (terms: ReadonlySet<string>, clauses: readonly Clause[]): boolean =>
    clauses.every((clause) => clause.some((term) => terms.has(term)));

export const meetsCriteria = (entry: SearchEntry, { clauses, fitment, price }: SearchCriteria): boolean =>
    entry.price >= price.min &&
    entry.price <= price.max &&
    meetsClauses(entry.terms, clauses) &&
    entry.fitments.some((row) => meetsClauses(row, fitment));
