import { changedFields, type Queue, type ReviewCase } from '@vintage-parts/contract';
import { lockUser } from '../accounts';
import { applyTimers, decideDispute } from '../escrow';
import { notFound, type Tx } from '../kernel';
import { approveListing, lockListing, rejectListing, toListing } from '../listings';
import { lockOrder, packingGuide, toCheck, toOrder, type OrderRow } from '../orders';
import { decideApplication, readApplication, toApplication, type Ruling } from '../sellers';
import { decideCheck, listTracking, shippingWarning } from '../shipping';
import { storedFiles } from '../uploads';
import { flagsFor } from './flags';
import { CHECK_VERSION } from './queues';

type Evidence<Case = ReviewCase> = Case extends ReviewCase ? Omit<Case, 'id' | 'version' | 'open' | 'seller'> : never;

/** One item of a queue, locked, in the same shape whichever queue it is from. */
export interface Subject {
    title: string;
    version: number;
    open: boolean;
    sellerId: string;
    buyerId?: string;
    evidence(): Promise<Evidence>;
    decide(ruling: Ruling): Promise<void>;
}

/** Every change to a check or dispute holds its order's lock, so the row is read again once we have that. */
async function lockThroughOrder<Item extends { order_id: string }>(tx: Tx, read: () => Promise<Item>) {
    const order = await applyTimers(tx, await lockOrder(tx, (await read()).order_id));
    return { order, item: await read() };
}

const partiesOf = (order: OrderRow) => ({
    title: order.listing.title,
    sellerId: order.seller_id,
    buyerId: order.buyer_id
});

export const LOCK_SUBJECT: Record<Queue, (tx: Tx, id: string) => Promise<Subject>> = {
    async applications(tx, id) {
        await lockUser(tx, (await readApplication(tx, id)).user_id, 'update');
        const application = await readApplication(tx, id);
        return {
            title: application.business_name,
            version: application.version,
            open: application.status === 'pending',
            sellerId: application.user_id,
            evidence: async () => ({ queue: 'applications', application: toApplication(tx, application) }),
            decide: (ruling) => decideApplication(tx, application, ruling)
        };
    },

    async listings(tx, id) {
        const locked = await lockListing(tx, id);
        const { listing } = locked;
        if (listing.status === 'draft') throw notFound('listing');
        const content = listing.approved_content;
        return {
            title: listing.title,
            version: listing.version,
            open: listing.queued_at !== null,
            sellerId: listing.seller_id,
            evidence: async () => ({
                queue: 'listings',
                listing: toListing(tx, listing),
                flags: (await flagsFor(tx, [listing]))(listing),
                second_look: listing.queued_at !== null && listing.status !== 'in_review',
                approved: content && {
                    content,
                    photos: storedFiles(tx, content.photo_paths),
                    changed: changedFields(content, listing)
                }
            }),
            decide: ({ approved, reason }) =>
                approved ? approveListing(tx, locked) : rejectListing(tx, locked, reason)
        };
    },

    async checks(tx, id) {
        const row = tx.db.selectFrom('shipment_checks').selectAll().where('id', '=', id);
        const { order, item: check } = await lockThroughOrder(tx, () =>
            row.executeTakeFirstOrThrow(() => notFound('check'))
        );
        return {
            ...partiesOf(order),
            version: CHECK_VERSION,
            open: check.due_at !== null,
            evidence: async () => ({
                queue: 'checks',
                // The order may have a newer check than this one.
                order: { ...(await toOrder(tx, order, 'reviewer')), check: toCheck(tx, check) },
                guide: packingGuide(order.listing.category),
                shipping_warning: shippingWarning(tx, order, check)
            }),
            decide: (ruling) => decideCheck(tx, order, id, ruling)
        };
    },

    async disputes(tx, id) {
        const row = tx.db.selectFrom('disputes').selectAll().where('id', '=', id);
        const { order, item: dispute } = await lockThroughOrder(tx, () =>
            row.executeTakeFirstOrThrow(() => notFound('dispute'))
        );
        return {
            ...partiesOf(order),
            version: dispute.version,
            open: dispute.status === 'open',
            evidence: async () => ({
                queue: 'disputes',
                order: await toOrder(tx, order, 'reviewer'),
                tracking: (await listTracking(tx, order.id, {})).items
            }),
            decide: (ruling) => decideDispute(tx, order, ruling)
        };
    }
};
