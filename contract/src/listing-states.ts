import type { ListingContent } from './api/listings';
import type { ListingStatus } from './labels';

/** A listing is in one of these only while its price, photos and fitment are those that a reviewer approved. */
export const APPROVED_STATUSES: readonly ListingStatus[] = ['active', 'paused', 'sold_out'];

interface StepRule {
    by: 'seller' | 'reviewer' | 'system';
    from: readonly ListingStatus[];
    to: ListingStatus;
}

const STEPS = {
    submit: { by: 'seller', from: ['draft', 'rejected'], to: 'in_review' },
    pause: { by: 'seller', from: ['active'], to: 'paused' },
    resume: { by: 'seller', from: ['paused'], to: 'active' },
    restock: { by: 'seller', from: ['sold_out'], to: 'active' },
    revise: { by: 'seller', from: APPROVED_STATUSES, to: 'in_review' },
    approve: { by: 'reviewer', from: ['in_review'], to: 'active' },
    reject: { by: 'reviewer', from: ['in_review', ...APPROVED_STATUSES], to: 'rejected' },
    sell_out: { by: 'system', from: ['active', 'paused'], to: 'sold_out' },
    return_stock: { by: 'system', from: ['sold_out'], to: 'paused' }
} as const satisfies Record<string, StepRule>;

export type ListingStep = keyof typeof STEPS;

/** Every way a listing's status can change. `approve` is the only way into the approved statuses. */
export const LISTING_STEPS: Readonly<Record<ListingStep, StepRule>> = STEPS;

export const listingAllows = (status: ListingStatus, step: ListingStep): boolean =>
    LISTING_STEPS[step].from.includes(status);

export type ListingField = keyof ListingContent;

/** What editing a field of an approved listing leads to. */
export type EditEffect = 'new_review' | 'second_look' | 'none';

export const LISTING_FIELDS: Readonly<Record<ListingField, { label: string; effect: EditEffect }>> = {
    title: { label: 'Title', effect: 'second_look' },
    make: { label: 'Make', effect: 'new_review' },
    model: { label: 'Model', effect: 'new_review' },
    year_from: { label: 'Year from', effect: 'new_review' },
    year_to: { label: 'Year to', effect: 'new_review' },
    also_fits: { label: 'Also fits', effect: 'new_review' },
    part_number: { label: 'Part number', effect: 'new_review' },
    category: { label: 'Category', effect: 'second_look' },
    condition: { label: 'Condition', effect: 'second_look' },
    description: { label: 'Description', effect: 'second_look' },
    price_cents: { label: 'Price', effect: 'new_review' },
    currency: { label: 'Currency', effect: 'new_review' },
    photo_paths: { label: 'Photos', effect: 'new_review' },
    quantity: { label: 'Quantity', effect: 'none' },
    weight_g: { label: 'Weight', effect: 'none' },
    length_mm: { label: 'Length', effect: 'none' },
    width_mm: { label: 'Width', effect: 'none' },
    height_mm: { label: 'Height', effect: 'none' }
};

const FIELD_NAMES = Object.keys(LISTING_FIELDS) as ListingField[];

// The key list fixes the order of a fitment row's keys, which the database does not keep.
const comparable = (value: unknown) => JSON.stringify(value, ['make', 'model', 'year_from', 'year_to']);

/** The fields to which `edit` gives a different value. */
export const changedFields = (current: ListingContent, edit: Partial<ListingContent>): ListingField[] =>
    FIELD_NAMES.filter((field) => edit[field] !== undefined && comparable(edit[field]) !== comparable(current[field]));

export function editEffect(status: ListingStatus, changed: readonly ListingField[]): EditEffect {
    if (!APPROVED_STATUSES.includes(status)) return 'none';
    const effects = changed.map((field) => LISTING_FIELDS[field].effect);
    return (['new_review', 'second_look'] as const).find((effect) => effects.includes(effect)) ?? 'none';
}

/** Only the fields that a seller writes. */
export const contentOf = (listing: ListingContent): ListingContent =>
    Object.fromEntries(FIELD_NAMES.map((field) => [field, listing[field]])) as unknown as ListingContent;

export const EMPTY_LISTING: ListingContent = {
    title: '',
    make: '',
    model: '',
    year_from: null,
    year_to: null,
    also_fits: [],
    part_number: null,
    category: null,
    condition: null,
    description: '',
    price_cents: null,
    currency: null,
    photo_paths: [],
    quantity: null,
    weight_g: null,
    length_mm: null,
    width_mm: null,
    height_mm: null
};
