import type { FieldErrors } from '../api/common';
import type { ListingContent, SearchFilters } from '../api/listings';
import { LIMITS } from '../limits';
import type { ListingField } from '../listing-states';
import type { Parcel } from '../measures';
import { formatMoney } from '../money';
import { countryFault, fieldErrors, isWholeWithin, lengthOf, requiredText, tooLong, type Fault } from './rules';

export interface ListingRules {
    currentYear: number;
    currencies: readonly string[];
}

type DraftFitment = Pick<ListingContent, 'make' | 'model' | 'year_from' | 'year_to'>;

const YEARS_REVERSED = 'The last year cannot be before the first.';

const currencyFault = (currency: string | null, offered: readonly string[]): Fault =>
    !offered.includes(currency ?? '') && `Choose one of ${offered.join(', ')}.`;

export function fitmentErrors({ make, model, year_from, year_to }: DraftFitment, currentYear: number): FieldErrors {
    const yearFault = (year: number | null) =>
        !isWholeWithin(year, LIMITS.firstYear, currentYear) &&
        `Enter a year from ${LIMITS.firstYear} to ${currentYear}.`;
    const reversed = !yearFault(year_from) && Number(year_from) > Number(year_to);
    return fieldErrors({
        make: requiredText(make, LIMITS.nameLength, 'Enter the make.'),
        model: requiredText(model, LIMITS.nameLength, 'Enter the model.'),
        year_from: yearFault(year_from),
        year_to: yearFault(year_to) || (reversed && YEARS_REVERSED)
    });
}

export function parcelErrors(parcel: { [Field in keyof Parcel]: number | null }): FieldErrors {
    const side = (length: number | null) =>
        !isWholeWithin(length, 1, LIMITS.sideMillimetres) &&
        `Enter a size above 0, up to ${LIMITS.sideMillimetres / 10} cm.`;
    return fieldErrors({
        weight_g:
            !isWholeWithin(parcel.weight_g, 1, LIMITS.weightGrams) &&
            `Enter a weight above 0, up to ${LIMITS.weightGrams / 1000} kg.`,
        length_mm: side(parcel.length_mm),
        width_mm: side(parcel.width_mm),
        height_mm: side(parcel.height_mm)
    });
}

function alsoFitsFault(rows: readonly DraftFitment[], currentYear: number): Fault {
    if (rows.length > LIMITS.alsoFits) return `Add at most ${LIMITS.alsoFits} other motorcycles.`;
    const faults = rows.map((row) => Object.values(fitmentErrors(row, currentYear))[0]);
    const first = faults.findIndex(Boolean);
    return first >= 0 && `Row ${first + 1}: ${faults[first]}`;
}

/** Everything that stops a listing from being submitted. */
export function listingErrors(listing: ListingContent, { currentYear, currencies }: ListingRules): FieldErrors {
    const { titleLength: title, priceCents: price } = LIMITS;
    const currency = listing.currency && currencies.includes(listing.currency) ? listing.currency : 'USD';
    const photos = listing.photo_paths;
    return {
        ...fieldErrors({
            photo_paths:
                !isWholeWithin(photos.length, 1, LIMITS.listingPhotos) && `Add 1 to ${LIMITS.listingPhotos} photos.`,
            title:
                !isWholeWithin(lengthOf(listing.title.trim()), title.min, title.max) &&
                `Use ${title.min} to ${title.max} characters.`,
            also_fits: alsoFitsFault(listing.also_fits, currentYear),
            part_number: tooLong(listing.part_number, LIMITS.nameLength),
            category: !listing.category && 'Choose a category.',
            condition: !listing.condition && 'Choose a condition.',
            description: tooLong(listing.description, LIMITS.descriptionLength),
            price_cents:
                !isWholeWithin(listing.price_cents, price.min, price.max) &&
                `Enter a price from ${formatMoney(price.min, currency)} to ${formatMoney(price.max, currency)}.`,
            currency: currencyFault(listing.currency, currencies),
            quantity: !isWholeWithin(listing.quantity, 1, LIMITS.quantity) && `Enter 1 to ${LIMITS.quantity}.`
        }),
        ...fitmentErrors(listing, currentYear),
        ...parcelErrors(listing)
    };
}

/** A draft may leave fields empty and its title short, but what it does hold must be valid. */
export function draftErrors(draft: ListingContent, rules: ListingRules): FieldErrors {
    const isEmpty = (value: unknown) => value === null || value === '' || (Array.isArray(value) && !value.length);
    const errors = Object.entries(listingErrors(draft, rules)).filter(([field]) =>
        field === 'title' ? tooLong(draft.title, LIMITS.titleLength.max) : !isEmpty(draft[field as ListingField])
    );
    return Object.fromEntries(errors);
}

export function searchErrors(filters: SearchFilters, currencies: readonly string[]): FieldErrors {
    const { year_from, year_to, price_min_cents, price_max_cents } = filters;
    const year = (value?: number) =>
        value !== undefined && !isWholeWithin(value, 1000, 9999) && 'Enter a four-digit year.';
    const price = (value?: number) =>
        value !== undefined && !isWholeWithin(value, 0, 1e12) && 'Enter a lower price, 0 or more.';
    return fieldErrors({
        q: tooLong(filters.q, LIMITS.queryLength),
        make: tooLong(filters.make, LIMITS.nameLength),
        model: tooLong(filters.model, LIMITS.nameLength),
        year_from: year(year_from),
        year_to: year(year_to) || (Number(year_from) > Number(year_to) && YEARS_REVERSED),
        seller_country: filters.seller_country !== undefined && countryFault(filters.seller_country),
        price_min_cents: price(price_min_cents),
        price_max_cents:
            price(price_max_cents) ||
            (Number(price_min_cents) > Number(price_max_cents) && 'The highest price cannot be below the lowest.'),
        currency: filters.currency !== undefined && currencyFault(filters.currency, currencies)
    });
}
