import {
    codesOf,
    countryName,
    DISPUTE_REASON_LABELS,
    formatMoney,
    QUEUE_LABELS,
    type Page,
    type PageQuery,
    type Queue,
    type QueueCounts,
    type QueueItem,
    type Timestamp
} from '@vintage-parts/contract';
import { sql } from 'kysely';
import { earliestFirst, mapPage, notFound, type Reader } from '../kernel';
import { photoPaths } from '../listings';
import { listingThumbnailUrl } from '../uploads';
import { flagsFor } from './flags';

export function queueNamed(name: string): Queue {
    if (!Object.hasOwn(QUEUE_LABELS, name)) throw notFound('queue');
    return name as Queue;
}

/** What is waiting in each queue, less the reviewer's own cases. */
function waiting({ db }: Reader, reviewerId: string) {
    // A reviewer has few orders, so leaving those out costs less than looking up the order of every case.
    const ownOrders = db
        .selectFrom('orders')
        .select('id')
        .where(({ or }) => or({ buyer_id: reviewerId, seller_id: reviewerId }));
    return {
        applications: db
            .selectFrom('seller_applications')
            .where('status', '=', sql.lit('pending'))
            .where('user_id', '<>', reviewerId),
        listings: db.selectFrom('listings').where('queued_at', 'is not', null).where('seller_id', '<>', reviewerId),
        checks: db.selectFrom('shipment_checks').where('due_at', 'is not', null).where('order_id', 'not in', ownOrders),
        disputes: db
            .selectFrom('disputes')
            .where('disputes.status', '=', sql.lit('open'))
            .where('order_id', 'not in', ownOrders)
    };
}

const firstPhoto = ({ photo_paths: [path] }: { photo_paths: string[] }) => (path ? listingThumbnailUrl(path) : null);

type ReadQueue = (ctx: Reader, reviewerId: string, page: PageQuery) => Promise<Page<QueueItem>>;

export const READ_QUEUE: Record<Queue, ReadQueue> = {
    async applications(ctx, reviewerId, page) {
        const rows = waiting(ctx, reviewerId).applications.selectAll();
        return mapPage(await earliestFirst(rows, ['seller_applications', 'created_at'], page), (row) => ({
            id: row.id,
            queue: 'applications',
            version: row.version,
            title: row.business_name,
            subtitle: `${countryName(row.country)} · ${row.specialities.join(', ')}`,
            photo_url: null,
            waiting_since: row.created_at,
            due_at: null
        }));
    },

    async listings(ctx, reviewerId, page) {
        const rows = waiting(ctx, reviewerId).listings.selectAll().select(photoPaths.as('photo_paths'));
        const listings = await earliestFirst(rows, ['listings', 'queued_at'], page);
        const flagsOf = await flagsFor(ctx, listings.items);
        return mapPage(listings, (row) => ({
            id: row.id,
            queue: 'listings',
            version: row.version,
            title: row.title,
            subtitle: `${formatMoney(row.price_cents ?? 0, row.currency ?? 'USD')} · ${row.make} ${row.model}`,
            photo_url: firstPhoto(row),
            waiting_since: row.queued_at ?? row.updated_at,
            due_at: null,
            flags: flagsOf(row),
            second_look: row.status !== 'in_review'
        }));
    },

    async checks(ctx, reviewerId, page) {
        const rows = waiting(ctx, reviewerId)
            .checks.innerJoin('orders', 'orders.id', 'order_id')
            .selectAll('shipment_checks')
            .select(['listing', 'carrier']);
        return mapPage(await earliestFirst(rows, ['shipment_checks', 'due_at'], page), (row) => ({
            id: row.id,
            queue: 'checks',
            version: CHECK_VERSION,
            title: row.listing.title,
            subtitle: `To ship with ${row.carrier}`,
            photo_url: firstPhoto(row.listing),
            waiting_since: row.created_at,
            due_at: row.due_at,
            order_id: row.order_id
        }));
    },

    // In order of deadline, which puts overdue and escalated disputes first.
    async disputes(ctx, reviewerId, page) {
        const rows = waiting(ctx, reviewerId)
            .disputes.innerJoin('orders', 'orders.id', 'order_id')
            .selectAll('disputes')
            .select(['listing', 'total_cents', 'currency', 'escalated_at', 'escrow']);
        return mapPage(await earliestFirst(rows, ['disputes', 'due_at'], page), (row) => ({
            id: row.id,
            queue: 'disputes',
            version: row.version,
            title: row.listing.title,
            subtitle: `${DISPUTE_REASON_LABELS[row.reason]} · ${formatMoney(row.total_cents, row.currency)}`,
            photo_url: firstPhoto(row.listing),
            waiting_since: row.created_at,
            due_at: row.due_at,
            order_id: row.order_id,
            escalated: row.escalated_at !== null,
            overdue: row.escrow === 'returned'
        }));
    }
};

/** A check cannot be edited. Submitting again makes a new one. */
export const CHECK_VERSION = 1;

export async function countQueues(ctx: Reader, reviewerId: string): Promise<QueueCounts> {
    const queues = waiting(ctx, reviewerId);
    const totals = (since: string) =>
        [sql<number>`count(*)`.as('count'), sql<Timestamp | null>`min(${sql.ref(since)})`.as('oldest')] as const;
    const queries = {
        applications: queues.applications.select(totals('created_at')),
        listings: queues.listings.select(totals('queued_at')),
        checks: queues.checks.select(totals('created_at')),
        disputes: queues.disputes.select(totals('created_at'))
    };
    const counts = await Promise.all(
        codesOf(QUEUE_LABELS).map(async (queue) => [queue, await queries[queue].executeTakeFirstOrThrow()])
    );
    return { queues: Object.fromEntries(counts), server_time: ctx.clock.now() };
}

/** When the item that has waited longest joined its queue. */
export async function oldestWaiting({ db }: Reader): Promise<Timestamp | null> {
    const { rows } = await sql<{ oldest: Timestamp | null }>`select least(
        (select min(created_at) from seller_applications where status = 'pending'),
        (select min(queued_at) from listings),
        (select min(created_at) from shipment_checks where due_at is not null),
        (select min(created_at) from disputes where status = 'open')
    ) as oldest`.execute(db);
    return rows[0]?.oldest ?? null;
}
