import {
    cleanLine,
    cleanText,
    fieldErrors,
    LISTING_FIELDS,
    moneyToText,
    parseMoney,
    parseScaled,
    type Category,
    type Condition,
    type Fitment,
    type ListingContent,
    type ListingField
} from '@vintage-parts/contract';
import { parcelToText, readNumber, readParcel, type ParcelText } from './parcelForm';

export type FitmentText = Record<keyof Fitment, string>;

/** A listing as it stands in the editor. Its fields have the API's names, so that the server's errors land on them. */
export interface ListingText extends FitmentText, ParcelText {
    title: string;
    also_fits: FitmentText[];
    part_number: string;
    category: Category | null;
    condition: Condition | null;
    description: string;
    price_cents: string;
    currency: string;
    quantity: string;
    photo_paths: string[];
}

/** The server counts years in UTC too. */
export const thisYear = () => new Date().getUTCFullYear();

export const BLANK_FITMENT: FitmentText = { make: '', model: '', year_from: '', year_to: '' };

export const isBlank = (row: FitmentText) => Object.values(row).every((text) => !text.trim());

/** Text that is not a whole number reads as 0, which every rule refuses with the range that it wants. */
export const readWhole = (typed: string) => (typed.trim() ? (parseScaled(typed, 0).value ?? 0) : null);

const fitmentToText = ({ make, model, year_from, year_to }: Pick<ListingContent, keyof Fitment>): FitmentText => ({
    make,
    model,
    year_from: String(year_from ?? ''),
    year_to: String(year_to ?? '')
});

export const readFitment = ({ make, model, year_from, year_to }: FitmentText) => ({
    make: cleanLine(make),
    model: cleanLine(model),
    year_from: readWhole(year_from),
    year_to: readWhole(year_to)
});

export function listingToText(content: ListingContent, ownCurrency: string): ListingText {
    const currency = content.currency ?? ownCurrency;
    return {
        ...fitmentToText(content),
        ...parcelToText(content),
        title: content.title,
        also_fits: content.also_fits.map(fitmentToText),
        part_number: content.part_number ?? '',
        category: content.category,
        condition: content.condition,
        description: content.description,
        price_cents: content.price_cents === null ? '' : moneyToText(content.price_cents, currency),
        currency,
        quantity: String(content.quantity ?? 1),
        photo_paths: content.photo_paths
    };
}

export const readPrice = ({ price_cents, currency }: ListingText) =>
    readNumber(price_cents, (typed) => parseMoney(typed, currency));

/** The content that the text stands for, and a sentence for each amount that cannot be read. */
export function readListing(text: ListingText) {
    const price = readPrice(text);
    const { parcel, unreadable } = readParcel(text);
    const otherMotorcycles = text.also_fits.filter((row) => !isBlank(row)).map(readFitment);
    const content: ListingContent = {
        ...readFitment(text),
        ...parcel,
        title: cleanLine(text.title),
        also_fits: otherMotorcycles.map((row) => ({
            ...row,
            year_from: row.year_from ?? 0,
            year_to: row.year_to ?? 0
        })),
        part_number: cleanLine(text.part_number) || null,
        category: text.category,
        condition: text.condition,
        description: cleanText(text.description),
        price_cents: price.value,
        currency: text.currency,
        quantity: readWhole(text.quantity),
        photo_paths: text.photo_paths
    };
    return { content, unreadable: { ...unreadable, ...fieldErrors({ price_cents: price.error }) } };
}

/** The entries of `now` that differ from `before`. */
export const differences = <Values extends object>(before: Values, now: Values) =>
    Object.fromEntries(
        Object.entries(now).filter(
            ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name as keyof Values])
        )
    ) as Partial<Values>;

/** "price, photos". */
export const nameFields = (fields: readonly ListingField[]) =>
    fields.map((field) => LISTING_FIELDS[field].label.toLowerCase()).join(', ');
