import { codesOf, countryName, type Fitment, type PostalAddress, type SellerSummary } from '@vintage-parts/contract';

export interface Option<Value> {
    value: Value;
    label: string;
}

/** A table of labels as the options of a picker, chips or segments. */
export const optionsOf = <Code extends string>(labels: Record<Code, string>): Option<Code>[] =>
    codesOf(labels).map((value) => ({ value, label: labels[value] }));

/** "1 photo", "3 photos". */
export const counted = (count: number, one: string, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

/** Joins the parts that are present. */
export const joined = (parts: (string | null | undefined | false)[], separator = ' · ') =>
    parts.filter(Boolean).join(separator);

/** Keeps a date or a name on one line, where splitting it would make it easy to misread. */
export const unbroken = (text: string) => text.replaceAll(' ', '\u00a0');

/** Keeps each range in the text, such as 1969–1975, on one line. */
export const withUnbrokenRanges = (text: string) => text.replaceAll('–', '–\u2060');

export const formatYears = (from: number | null, to: number | null) =>
    from === to ? String(from ?? '') : `${from ?? ''}–${to ?? ''}`;

type Motorcycle = Pick<Fitment, 'make' | 'model'> & { year_from: number | null; year_to: number | null };

/** "Honda CB750, 1969–1975". */
export const formatFitment = ({ make, model, year_from, year_to }: Motorcycle) =>
    joined([joined([make, model], ' '), withUnbrokenRanges(formatYears(year_from, year_to))], ', ');

/** An address on one line, without the name. */
export const formatAddress = ({ line1, line2, city, region, postcode, country }: PostalAddress) =>
    joined([line1, line2, city, joined([region, postcode], ' '), countryName(country)], ', ');

/** An order's part: "2 × Amal float bowl". */
export const formatPurchase = ({ qty, listing }: { qty: number; listing: { title: string } }) =>
    qty > 1 ? `${qty} × ${listing.title}` : listing.title;

/** "4.5 from 12 ratings". */
export const formatRating = ({ rating, rating_count }: Pick<SellerSummary, 'rating' | 'rating_count'>) =>
    rating === null ? 'No ratings yet' : `${rating.toFixed(1)} from ${counted(rating_count, 'rating')}`;
