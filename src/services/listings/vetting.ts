import { contentOf, LISTING_STEPS, type ListingStep } from '@vintage-parts/contract';
import { sql } from 'kysely';
import type { Tx } from '../kernel';
import { notify } from '../notifications';
import { announceListing } from '../search';
import { saveListing, searchable, statusAfter, type ListingRow, type LockedListing } from './store';

const tellSeller = (tx: Tx, { id, seller_id }: ListingRow, title: string, body: string, email = false) =>
    notify(tx, [{ user_id: seller_id, listing_id: id, kind: 'listing_update', title, body, email }]);

async function nextPublishSeq(tx: Tx): Promise<number> {
    const { seq } = await tx.db.selectNoFrom(sql<number>`nextval('publish_seq')`.as('seq')).executeTakeFirstOrThrow();
    return seq;
}

/** Passes a listing in review, or the edited text of one that stayed on sale. */
export async function approveListing(tx: Tx, locked: LockedListing): Promise<void> {
    const { listing, seller } = locked;
    const secondLook = listing.status !== 'in_review';
    // Its last unit can sell while an edit waits for review.
    const steps: ListingStep[] = secondLook ? [] : listing.quantity ? ['approve'] : ['approve', 'sell_out'];
    const saved = await saveListing(tx, locked, {
        status: statusAfter(listing.status, ...steps),
        version: listing.version + 1,
        queued_at: null,
        approved_content: JSON.stringify(contentOf(listing)),
        publish_seq: listing.publish_seq ?? (await nextPublishSeq(tx))
    });
    if (saved.status === 'active') await announceListing(tx, searchable(saved, seller.seller_country));
    await tellSeller(tx, listing, secondLook ? 'Your edit was approved' : 'Your listing was approved', listing.title);
}

export async function rejectListing(tx: Tx, locked: LockedListing, reason: string | null): Promise<void> {
    const { listing } = locked;
    await saveListing(tx, locked, {
        status: statusAfter(listing.status, 'reject'),
        reject_reason: reason,
        version: listing.version + 1,
        queued_at: null
    });
    const title = listing.status === 'in_review' ? 'Your listing was rejected' : 'Your listing was taken down';
    await tellSeller(tx, listing, title, `${listing.title}\nReason: ${reason}`, true);
}

/** Takes a revoked seller's listings off sale and out of the queue. */
export async function rejectAllListings(tx: Tx, sellerId: string, reason: string): Promise<void> {
    const { from, to } = LISTING_STEPS.reject;
    await tx.db
        .updateTable('listings')
        .set((eb) => ({
            status: to,
            reject_reason: reason,
            version: eb('version', '+', 1),
            queued_at: null,
            updated_at: tx.now
        }))
        .where('seller_id', '=', sellerId)
        .where('status', 'in', from)
        .execute();
}
