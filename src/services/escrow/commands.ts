import {
    ORDER_STEPS,
    ratingErrors,
    type Order,
    type OrderParty,
    type OrderStep,
    type Rating,
    type RatingInput
} from '@vintage-parts/contract';
import type { Account } from '../accounts';
import { assertValid, notFound, type Context, type Tx } from '../kernel';
import {
    assertStep,
    partyOf,
    readOrder,
    requireParty,
    takeStep,
    toOrder,
    type OrderChanges,
    type OrderRow
} from '../orders';
import { applyTimers, upToDate, withOrder } from './timers';

/** Takes a step as the buyer or seller. `prepare` checks and saves what comes with it. */
export function actOnOrder(
    ctx: Context,
    actor: Account,
    id: string,
    step: OrderStep,
    prepare?: (tx: Tx, order: OrderRow, party: OrderParty) => Promise<OrderChanges | undefined>
): Promise<Order> {
    return withOrder(ctx, id, async (tx, order) => {
        const party = requireParty(order, actor, ORDER_STEPS[step].by);
        assertStep(order, step);
        const changes = await prepare?.(tx, order, party);
        const stepped = await takeStep(tx, order, step, { actorId: actor.id, changes });
        return toOrder(tx, await applyTimers(tx, stepped), party);
    });
}

/** A reviewer may see an order once it has been in a queue, which a pre-shipment check always comes first in. */
export async function readVisibleOrder(ctx: Context, viewer: Account, id: string) {
    const order = await readOrder(ctx, id);
    const wasQueued = () =>
        ctx.db.selectFrom('shipment_checks').select('id').where('order_id', '=', id).executeTakeFirst();
    const role =
        partyOf(order, viewer.id) ?? (viewer.is_reviewer && (await wasQueued()) ? ('reviewer' as const) : null);
    if (!role) throw notFound('order');
    return { order: await upToDate(ctx, order), role };
}

export async function viewOrder(ctx: Context, viewer: Account, id: string): Promise<Order> {
    const { order, role } = await readVisibleOrder(ctx, viewer, id);
    return toOrder(ctx, order, role);
}

/** A buyer gives up an unpaid order, or a seller a paid one that they cannot ship. */
export async function cancelOrder(ctx: Context, actor: Account, id: string): Promise<Order> {
    const order = await readOrder(ctx, id);
    return actOnOrder(ctx, actor, id, order.paid_at ? 'cancel' : 'abandon');
}

export async function rateOrder(ctx: Context, actor: Account, id: string, input: RatingInput): Promise<Rating> {
    const { rating } = await actOnOrder(ctx, actor, id, 'rate', async (tx, { seller_id }) => {
        assertValid(ratingErrors(input));
        await tx.db
            .insertInto('ratings')
            .values({ ...input, order_id: id, seller_id, created_at: tx.now })
            .execute();
        await tx.db
            .updateTable('users')
            .set((eb) => ({ rating_sum: eb('rating_sum', '+', input.stars), rating_count: eb('rating_count', '+', 1) }))
            .where('id', '=', seller_id)
            .execute();
        return { rated: true };
    });
    return rating as Rating;
}
