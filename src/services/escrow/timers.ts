import { nextTimer, type DisputeInput } from '@vintage-parts/contract';
import { transact, workDueRows, type Context, type Tx } from '../kernel';
import { notify } from '../notifications';
import { lockOrder, reminderNotice, saveOrder, takeStep, unsentReminders, type OrderRow } from '../orders';
import { recordDispute } from './dispute-records';

const UNCOLLECTED: DisputeInput = {
    reason: 'not_received',
    details: 'Opened automatically: 7 days after payment, the forwarder has never had this parcel.',
    photo_paths: []
};

/** Applies every timer that is due on a locked order, in the order that they fell due. */
export async function applyTimers(tx: Tx, locked: OrderRow): Promise<OrderRow> {
    let order = locked;
    for (let timer = nextTimer(order); timer && timer.at <= tx.now; timer = nextTimer(order)) {
        const { step } = timer;
        // A dispute opened in the last 72 hours is escalated then, not before it existed.
        const at = step === 'escalate' && order.escrow_deadline && tx.now < order.escrow_deadline ? tx.now : timer.at;
        if (step === 'dispute_uncollected') await recordDispute(tx, order, 'system', UNCOLLECTED);
        order = await takeStep(tx, order, step, { at, changes: step === 'escalate' ? { escalated_at: at } : {} });
    }
    return order;
}

/** Locks an order and applies its overdue timers before the work, so that a late sweep never changes an outcome. */
export const withOrder = <Result>(ctx: Context, id: string, work: (tx: Tx, order: OrderRow) => Promise<Result>) =>
    transact(ctx, async (tx) => work(tx, await applyTimers(tx, await lockOrder(tx, id))));

/** The order as it is now, for a reader who must not see an overdue state. */
export async function upToDate(ctx: Context, order: OrderRow): Promise<OrderRow> {
    const timer = nextTimer(order);
    return timer && timer.at <= ctx.clock.now() ? withOrder(ctx, order.id, async (_tx, current) => current) : order;
}

async function remind(tx: Tx, order: OrderRow): Promise<void> {
    const due = unsentReminders(order).findLast(({ at }) => at <= tx.now);
    if (due) await notify(tx, [reminderNotice(order, due.party)]);
    await saveOrder(tx, order, due ? { reminded_at: due.at } : {});
}

/** Applies the timers and sends the reminders that are due. `prepare` runs first, outside the transaction. */
export const sweepOrders = (ctx: Context, prepare: (order: OrderRow) => Promise<void>): Promise<void> =>
    workDueRows(ctx, { table: 'orders', dueColumn: 'timer_at', leaseSeconds: 20 }, async (order) => {
        await prepare(order);
        await withOrder(ctx, order.id, remind);
    });
