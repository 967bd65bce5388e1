import {
    cleanReference,
    fieldErrors,
    trackingNumberFault,
    type BodyOf,
    type Order,
    type PostalAddress
} from '@vintage-parts/contract';
import { readAddress, type Account } from '../accounts';
import { actOnOrder, upToDate } from '../escrow';
import { askProvider, assertValid, invalid, Refusal, violates, type Context } from '../kernel';
import { assertStep, pickupDays, readOrder, requireParty, toOrder, type OrderChanges, type OrderRow } from '../orders';

async function readSale(ctx: Context, seller: Account, id: string): Promise<OrderRow> {
    const order = await readOrder(ctx, id);
    requireParty(order, seller, ['seller']);
    return upToDate(ctx, order);
}

/** Records a shipment that the forwarder has accepted. A repeat of the same one changes nothing. */
async function markShipped(
    ctx: Context,
    seller: Account,
    id: string,
    step: 'book_pickup' | 'enter_tracking',
    changes: OrderChanges
) {
    try {
        return await actOnOrder(ctx, seller, id, step, async (tx) => ({ ...changes, poll_at: tx.now }));
    } catch (error) {
        if (violates(error, 'one_order_per_tracking_number')) {
            throw invalid({ tracking_number: 'This tracking number belongs to another order.' });
        }
        const order = await readSale(ctx, seller, id);
        if (order.tracking_number === changes.tracking_number) return toOrder(ctx, order, 'seller');
        throw error;
    }
}

export async function bookPickup(
    ctx: Context,
    seller: Account,
    id: string,
    input: BodyOf<'POST /orders/:id/pickup'>
): Promise<Order> {
    const order = await readSale(ctx, seller, id);
    if (order.pickup_date) return toOrder(ctx, order, 'seller');
    assertStep(order, 'book_pickup');
    const days = pickupDays(order, ctx.clock.now());
    assertValid(fieldErrors({ date: !days.includes(input.date) && `Choose a day from ${days[0]} to ${days.at(-1)}.` }));
    const from = await readAddress(ctx, seller.id, input.address_id);
    const parcel = await ctx.db
        .selectFrom('shipment_checks')
        .select(['weight_g', 'length_mm', 'width_mm', 'height_mm'])
        .where('order_id', '=', id)
        .where('status', '=', 'approved')
        .executeTakeFirstOrThrow();

    const shipment = { orderId: id, carrier: order.carrier };
    const request = { ...shipment, date: input.date, from, to: order.address as PostalAddress, parcel };
    const booking = await askProvider(ctx, 'forwarder', ctx.forwarder.bookPickup(request));
    if ('refused' in booking) throw invalid({ address_id: booking.refused });
    try {
        const tracking_number = cleanReference(booking.trackingNumber);
        return await markShipped(ctx, seller, id, 'book_pickup', { tracking_number, pickup_date: input.date });
    } catch (error) {
        // The order was cancelled or shipped another way while the forwarder was answering.
        if (error instanceof Refusal) await askProvider(ctx, 'forwarder', ctx.forwarder.cancelPickup(shipment));
        throw error;
    }
}

export async function enterTracking(
    ctx: Context,
    seller: Account,
    id: string,
    input: BodyOf<'POST /orders/:id/tracking'>
): Promise<Order> {
    const order = await readSale(ctx, seller, id);
    const { carrier } = order;
    const trackingNumber = cleanReference(input.tracking_number);
    if (order.tracking_number === trackingNumber) return toOrder(ctx, order, 'seller');
    assertStep(order, 'enter_tracking');
    assertValid(
        fieldErrors({
            carrier:
                input.carrier.toLowerCase() !== carrier.toLowerCase() &&
                `The buyer paid for ${carrier}, so ship with them.`,
            tracking_number: trackingNumberFault(trackingNumber)
        })
    );
    if (!(await askProvider(ctx, 'forwarder', ctx.forwarder.follow({ orderId: id, carrier, trackingNumber })))) {
        throw invalid({ tracking_number: `${carrier} has no parcel with this number for this order.` });
    }
    return markShipped(ctx, seller, id, 'enter_tracking', { tracking_number: trackingNumber });
}
