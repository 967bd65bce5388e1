import type { SearchCard, SearchFilters, Timestamp } from '@vintage-parts/contract';
import type { GeneratedAlways } from 'kysely';
import type { Json, Keyed } from './column-types';

/** One row for each active listing, written in the listing's own transaction. */
interface SearchIndex {
    /** The listing's `publish_seq`. */
    seq: number;
    /** Comparable across currencies. */
    price: number;
    listing_id: string;
    /** Stands for the term rules and exchange rates that made this row. */
    version: string;
    card: Json<SearchCard>;
    /** The terms of each fitment row. */
    fitments: string[];
    terms: string;
}

interface SavedSearches extends Keyed {
    user_id: string;
    filters: Json<SearchFilters>;
    /** What was searched instead at the time of saving, if the filters held a typo. */
    corrected: Json<SearchFilters | null>;
    /** Picks out the listings that are worth a closer look. Null when every listing is. */
    terms: string | null;
    version: string;
    created_at: Timestamp;
}

/** Approvals that saved searches have yet to hear of. */
interface SearchAnnouncements {
    seq: GeneratedAlways<number>;
    listing_id: string;
    seller_id: string;
    /** The newest saved search at the approval. To later ones the listing is not new. */
    last_search_seq: number;
}

export interface SearchTables {
    search_index: SearchIndex;
    saved_searches: SavedSearches;
    search_announcements: SearchAnnouncements;
    /** Who has been told of which listing. */
    search_matches: { listing_id: string; user_id: string };
}
