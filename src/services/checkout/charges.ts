import { hoursAfter } from '@vintage-parts/contract';
import { withOrder } from '../escrow';
import { writeTogether, type Context, type Tx } from '../kernel';
import {
    askGateway,
    ledgerEntries,
    markSucceeded,
    recordAnswer,
    returnToBuyer,
    type Answer,
    type Instruction
} from '../ledger';
import { freeReservation } from '../listings';
import { notify } from '../notifications';
import { lateChargeNotice, saveOrder, takeStep, type OrderRow } from '../orders';

// How long we keep looking for the charge of a cancelled order, in case it turns up.
const WATCH_HOURS = 30 * 24;

async function refundLateCharge(tx: Tx, cancelled: OrderRow, payment_ref: string): Promise<OrderRow> {
    const order = await saveOrder(tx, cancelled, { payment_ref, escrow: 'returned' });
    await writeTogether(tx, [ledgerEntries(tx, order, ['charge'])]);
    await writeTogether(tx, returnToBuyer(tx, order));
    await notify(tx, [lateChargeNotice(order)]);
    return order;
}

async function applyAnswer(tx: Tx, order: OrderRow, charge: Instruction, given: Answer): Promise<OrderRow> {
    // An order holds its reservation exactly as long as it waits for an unsettled charge.
    if (order.reserving && given.status === 'succeeded') {
        return takeStep(tx, order, 'pay', {
            actorId: order.buyer_id,
            changes: { payment_ref: given.reference },
            writes: [markSucceeded(charge, given.reference)]
        });
    }

    const givenUp = given.status === 'absent' && hoursAfter(charge.created_at, WATCH_HOURS) < tx.now;
    const answer: Answer = givenUp ? { status: 'failed', reason: 'It never reached the payment service.' } : given;
    if (!(await recordAnswer(tx, charge, answer, order.reserving ? 3 : 3600))) return order;

    if (answer.status === 'succeeded') return refundLateCharge(tx, order, answer.reference);
    if (answer.status === 'failed' && order.reserving) {
        await writeTogether(tx, [freeReservation(order)]);
        return saveOrder(tx, order, { reserving: false });
    }
    return order;
}

/** Carries out a charge whose lease the caller holds, and returns the order afterwards. */
export async function workCharge(ctx: Context, charge: Instruction): Promise<OrderRow> {
    const stillWanted = () => withOrder(ctx, charge.order_id, async (_tx, order) => order.status === 'pending_payment');
    const answer = await askGateway(ctx, charge, stillWanted);
    return withOrder(ctx, charge.order_id, (tx, order) => applyAnswer(tx, order, charge, answer));
}
