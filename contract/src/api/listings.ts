import type { Category, Condition, ListingStatus, SearchSort } from '../labels';
import type { Timestamp } from '../time';
import type { Page, StoredFile } from './common';

export interface Fitment {
    make: string;
    model: string;
    year_from: number;
    year_to: number;
}

/** What a seller writes about a part, once nothing is missing. */
export interface CompleteContent extends Fitment {
    title: string;
    also_fits: Fitment[];
    part_number: string | null;
    category: Category;
    condition: Condition;
    description: string;
    price_cents: number;
    currency: string;
    photo_paths: string[];
    quantity: number;
    weight_g: number;
    length_mm: number;
    width_mm: number;
    height_mm: number;
}

type NeverNull = 'title' | 'make' | 'model' | 'description' | 'also_fits' | 'photo_paths';

/** The same for a draft, where text and lists may be empty and the rest null. */
export type ListingContent = Pick<CompleteContent, NeverNull> & {
    [Field in Exclude<keyof CompleteContent, NeverNull>]: CompleteContent[Field] | null;
};

export interface Listing extends ListingContent {
    id: string;
    seller_id: string;
    status: ListingStatus;
    reject_reason: string | null;
    version: number;
    photos: StoredFile[];
    created_at: Timestamp;
    updated_at: Timestamp;
}

export interface SellerSummary {
    id: string;
    name: string;
    country: string | null;
    vetted: boolean;
    /** The mean of its stars, or null before the first rating. */
    rating: number | null;
    rating_count: number;
}

export interface ShippingEstimate {
    ship_to: string;
    carrier: string;
    transit_days: number;
    shipping_cents: number;
    currency: string;
}

export interface ListingDetail extends Listing {
    seller: SellerSummary;
    /** The cheapest service to `ship_to`, or else to the user's country. Null when there is none. */
    shipping_estimate: ShippingEstimate | null;
}

export interface SearchFilters {
    q?: string;
    make?: string;
    model?: string;
    year_from?: number;
    year_to?: number;
    category?: Category;
    condition?: Condition;
    seller_country?: string;
    price_min_cents?: number;
    price_max_cents?: number;
    /** The currency of the price bounds. US dollars when absent. */
    currency?: string;
    sort?: SearchSort;
}

export interface SearchCard extends Fitment {
    id: string;
    title: string;
    part_number: string | null;
    also_fits: Fitment[];
    category: Category;
    condition: Condition;
    price_cents: number;
    currency: string;
    seller_country: string;
    /** The first photo's thumbnail. */
    photo_url: string;
}

export interface SearchResults extends Page<SearchCard> {
    /** What was searched instead, when a typo was corrected. */
    corrected_query: string | null;
}

export interface SuggestionQuery {
    field: 'make' | 'model';
    q?: string;
    /** Narrows models to one make. */
    make?: string;
}

export interface SavedSearch {
    id: string;
    user_id: string;
    filters: SearchFilters;
    created_at: Timestamp;
}
