import { nameTerms, searchEntry, TERMS_VERSION, type CompleteContent, type SearchCard } from '@vintage-parts/contract';
import { sql } from 'kysely';
import { createHash } from 'node:crypto';
import type { Reader, Tx } from '../kernel';
import { listingThumbnailUrl } from '../uploads';
import { positionTerms } from './axes';
import { tsvectorOf } from './text-search';

export interface SearchableListing extends CompleteContent {
    id: string;
    seller_id: string;
    seller_country: string;
    publish_seq: number;
}

/** Raise this when a row of the index is made differently. */
const ROW_FORMAT = 1;
const RULES_HASH = createHash('sha256').update(JSON.stringify([ROW_FORMAT, TERMS_VERSION]));

/** Stands for all that goes into a row beside its listing: the rules, and the exchange rate of its currency. */
export const indexVersion = (rate?: number): string =>
    RULES_HASH.copy().update(String(rate)).digest('base64url').slice(0, 7);

function cardOf(listing: SearchableListing): SearchCard {
    const { id, title, make, model, year_from, year_to, also_fits, part_number, category, condition } = listing;
    const { price_cents, currency, seller_country, photo_paths } = listing;
    const part = { id, title, make, model, year_from, year_to, also_fits, part_number, category, condition };
    return { ...part, price_cents, currency, seller_country, photo_url: listingThumbnailUrl(photo_paths[0] ?? '') };
}

export async function indexListings(
    { db, exchangeRates }: Pick<Reader, 'db' | 'exchangeRates'>,
    listings: SearchableListing[]
): Promise<void> {
    if (!listings.length) return;
    const rows = listings.map((listing) => {
        const { terms, fitments, price } = searchEntry(listing, exchangeRates);
        const position = { seq: listing.publish_seq, price };
        return {
            ...position,
            listing_id: listing.id,
            version: indexVersion(exchangeRates[listing.currency]),
            card: JSON.stringify(cardOf(listing)),
            fitments: sql<string[]>`${fitments.map(tsvectorOf)}::text[]::tsvector[]`,
            terms: tsvectorOf([...terms, ...nameTerms(listing), ...positionTerms(position)])
        };
    });
    const replaced = ['seq', 'price', 'version', 'card', 'fitments', 'terms'] as const;
    await db
        .insertInto('search_index')
        .values(rows)
        .onConflict((conflict) =>
            conflict
                .column('listing_id')
                .doUpdateSet(Object.fromEntries(replaced.map((column) => [column, sql.ref(`excluded.${column}`)])))
        )
        .execute();
}

/** Touches no row but the listing's own, so it never waits for another listing's transaction. */
export const indexListing = (tx: Tx, listing: SearchableListing): Promise<void> => indexListings(tx, [listing]);
