import {
    contentOf,
    LISTING_STATUS_LABELS,
    LISTING_STEPS,
    listingAllows,
    type CompleteContent,
    type Listing,
    type ListingContent,
    type ListingStatus,
    type ListingStep
} from '@vintage-parts/contract';
import { sql, type Updateable } from 'kysely';
import type { Row, Tables } from '../../config/tables';
import { lockUser, type Account } from '../accounts';
import { notFound, Refusal, type Reader, type Tx } from '../kernel';
import { indexListing, type SearchableListing } from '../search';
import { storedFiles } from '../uploads';

export type ListingRow = Omit<Row<'listings'>, 'seq'> & { photo_paths: string[] };

export interface LockedListing {
    listing: ListingRow;
    seller: Account;
}

export const photoPaths = sql<
    string[]
>`array(select path from listing_photos where listing_id = listings.id order by position)`;

export const selectListings = ({ db }: Reader) =>
    db.selectFrom('listings').selectAll('listings').select(photoPaths.as('photo_paths'));

export const readListing = (ctx: Reader, id: string): Promise<ListingRow> =>
    selectListings(ctx)
        .where('id', '=', id)
        .executeTakeFirstOrThrow(() => notFound('listing'));

/** Locks a listing, and its seller against a revocation or deletion. */
export async function lockListing(tx: Tx, id: string): Promise<LockedListing> {
    const row = tx.db.selectFrom('listings').select('seller_id').where('id', '=', id);
    const { seller_id } = await row.executeTakeFirstOrThrow(() => notFound('listing'));
    const seller = await lockUser(tx, seller_id, 'share');
    if (!seller) throw notFound('listing');
    // The read is a statement of its own, since one that waits for a lock sees other tables as they were.
    await row.forNoKeyUpdate().execute();
    return { listing: await readListing(tx, id), seller };
}

/** For a listing that has left draft, where the database allows no gaps. */
export const completeContent = (listing: ListingContent): CompleteContent => contentOf(listing) as CompleteContent;

export const searchable = (listing: ListingRow, sellerCountry: string | null): SearchableListing => ({
    ...completeContent(listing),
    id: listing.id,
    seller_id: listing.seller_id,
    seller_country: sellerCountry ?? '',
    publish_seq: listing.publish_seq ?? 0
});

export function toListing(ctx: Reader, row: ListingRow): Listing {
    const { id, seller_id, status, reject_reason, version, created_at, updated_at } = row;
    const photos = storedFiles(ctx, row.photo_paths);
    return { id, seller_id, ...contentOf(row), status, reject_reason, version, photos, created_at, updated_at };
}

/** The status after these steps, each of which the state table must allow. */
export const statusAfter = (from: ListingStatus, ...steps: ListingStep[]): ListingStatus =>
    steps.reduce((status, step) => {
        if (listingAllows(status, step)) return LISTING_STEPS[step].to;
        throw new Refusal(
            'wrong_state',
            `This listing is ${LISTING_STATUS_LABELS[status].toLowerCase()}, so that is not possible.`
        );
    }, from);

/** Writes changes to a locked listing, and indexes it if it is active. If not, a trigger takes it out of search. */
export async function saveListing(
    tx: Tx,
    { listing, seller }: LockedListing,
    changes: Updateable<Tables['listings']>
): Promise<ListingRow> {
    const saved = await tx.db
        .updateTable('listings')
        .set({ ...changes, updated_at: tx.now })
        .where('id', '=', listing.id)
        .returningAll()
        .returning(photoPaths.as('photo_paths'))
        .executeTakeFirstOrThrow();
    if (saved.status === 'active') await indexListing(tx, searchable(saved, seller.seller_country));
    return saved;
}
