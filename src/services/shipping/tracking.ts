import {
    cleanLine,
    cleanReference,
    LIMITS,
    nextTimer,
    toTimestamp,
    type Page,
    type PageQuery,
    type TrackingCode,
    type TrackingEvent
} from '@vintage-parts/contract';
import type { IncomingHttpHeaders } from 'node:http';
import { withinDeadline } from '../../providers/deadline';
import type { ForwarderEvent } from '../../providers/forwarder';
import { readAccount } from '../accounts';
import { applyTimers } from '../escrow';
import {
    earliestFirst,
    mapPage,
    Refusal,
    transact,
    withoutSeq,
    workDueRows,
    type Context,
    type Reader
} from '../kernel';
import { isOpen, lockOrder, saveOrder, takeStep, type OrderRow } from '../orders';

const POLL_SECONDS = 3600;

/** A label or an exception does not show that the forwarder ever had the parcel. */
export const CUSTODY_CODES: readonly TrackingCode[] = ['picked_up', 'in_transit', 'out_for_delivery', 'delivered'];

async function hasDeletedParty(ctx: Reader, { buyer_id, seller_id }: OrderRow): Promise<boolean> {
    const parties = [await readAccount(ctx, buyer_id), await readAccount(ctx, seller_id)];
    return parties.some(({ deleted_at }) => deleted_at);
}

/** Repeats and late arrivals never move an order backwards, restart the 48 hours or end a dispute. */
export async function recordEvents(ctx: Context, orderId: string, reported: ForwarderEvent[]): Promise<void> {
    if (!reported.length) return;
    const events = reported.map(({ code, description, location, occurredAt }) => ({
        order_id: orderId,
        code,
        description: cleanLine(description),
        location: location && cleanLine(location),
        occurred_at: toTimestamp(occurredAt)
    }));
    await transact(ctx, async (tx) => {
        let order = await lockOrder(tx, orderId);
        // A parcel can arrive after its order has closed and an account on it is deleted.
        const anonymous = !isOpen(order.status) && (await hasDeletedParty(tx, order));
        await tx.db
            .insertInto('tracking_events')
            .values(anonymous ? events.map((event) => ({ ...event, description: '', location: null })) : events)
            .onConflict((conflict) => conflict.doNothing())
            .execute();

        // Custody is noted before the timers run, so that a parcel collected in time is not disputed for late news.
        const inCustody = events
            .filter(({ code }) => CUSTODY_CODES.includes(code))
            .map(({ occurred_at }) => occurred_at);
        if (inCustody.length) {
            const [collected_at] = [...inCustody, order.collected_at ?? tx.now].sort();
            order = await saveOrder(tx, order, { collected_at });
        }
        order = await applyTimers(tx, order);

        if (order.delivered_at || !events.some(({ code }) => code === 'delivered')) return;
        const changes = { delivered_at: tx.now, poll_at: null };
        await (order.status === 'shipped'
            ? takeStep(tx, order, 'deliver', { changes })
            : saveOrder(tx, order, changes));
    });
}

async function poll(ctx: Context, { id, carrier, tracking_number }: OrderRow): Promise<void> {
    const events = await withinDeadline(ctx.forwarder.track({ carrier, trackingNumber: tracking_number ?? '' }));
    await recordEvents(ctx, id, events);
}

export const pollForwarder = (ctx: Context): Promise<void> =>
    workDueRows(ctx, { table: 'orders', dueColumn: 'poll_at', leaseSeconds: POLL_SECONDS }, (order) =>
        poll(ctx, order)
    );

/** Asks the forwarder once more before an order is disputed for never having been collected. */
export async function pollIfUncollected(ctx: Context, order: OrderRow): Promise<void> {
    if (nextTimer(order)?.step !== 'dispute_uncollected') return;
    await poll(ctx, order).catch((err) => ctx.log.warn({ err, order_id: order.id }, 'The forwarder did not answer'));
}

/** Events for a parcel that we do not know yet are dropped here, and found by the next poll. */
export async function receiveWebhook(ctx: Context, headers: IncomingHttpHeaders, body: Buffer): Promise<void> {
    const events = await withinDeadline(ctx.forwarder.readWebhook({ headers, body }));
    if (!events) throw new Refusal('unauthenticated', 'The signature is wrong.');
    const numberOf = (event: ForwarderEvent) => cleanReference(event.trackingNumber);
    for (const number of new Set(events.map(numberOf))) {
        const order = await ctx.db
            .selectFrom('orders')
            .select('id')
            .where('tracking_number', '=', number)
            .executeTakeFirst();
        const own = events.filter((event) => numberOf(event) === number);
        if (order) await recordEvents(ctx, order.id, own);
    }
}

export async function listTracking({ db }: Reader, orderId: string, page: PageQuery): Promise<Page<TrackingEvent>> {
    const events = db.selectFrom('tracking_events').selectAll().where('order_id', '=', orderId);
    return mapPage(
        await earliestFirst(events, ['tracking_events', 'occurred_at'], { limit: LIMITS.pageSize, ...page }),
        withoutSeq
    );
}
