import { fieldErrors, requiredText, type Order } from '@vintage-parts/contract';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Account } from '../accounts';
import { withOrder } from '../escrow';
import { assertValid, Refusal, writeTogether, type Context, type Tx } from '../kernel';
import { isLeased, latestCharge, lease, newInstruction, saveInstruction, type Instruction } from '../ledger';
import { reserveStock } from '../listings';
import { assertStep, changeOrder, requireParty, toOrder, type OrderRow } from '../orders';
import { workCharge } from './charges';

const PATIENCE_MS = 8000;
const POLL_MS = 100;

/** What a request to pay should do next. */
type Move =
    | { to: 'charge'; charge: Instruction }
    | { to: 'reply'; order: OrderRow }
    | { to: 'wait for a rival' }
    | { to: 'wait for its twin'; order: OrderRow };

/** Takes over the order's unresolved charge, unless another request or the sweep is working on it. */
async function rejoinCharge(tx: Tx, order: OrderRow): Promise<Move> {
    const last = await latestCharge(tx, order.id);
    const charge =
        last &&
        !isLeased(last, tx.now) &&
        (await tx.db
            .updateTable('gateway_instructions')
            .set({ ...lease(tx), attempts: last.attempts + 1 })
            .where('id', '=', last.id)
            .where('attempts', '=', last.attempts)
            .returningAll()
            .executeTakeFirst());
    return charge ? { to: 'charge', charge } : { to: 'wait for its twin', order };
}

/** Reserves the stock and saves the charge. The gateway is called only after this has committed. */
async function startCharge(tx: Tx, order: OrderRow, token: string): Promise<Move> {
    if (!(await reserveStock(tx, order))) return { to: 'wait for a rival' };
    const charge = newInstruction(tx, order, 'charge', { ...lease(tx), attempts: 1, target: token });
    await writeTogether(tx, [changeOrder(order, { reserving: true }).write, saveInstruction(charge)]);
    return { to: 'charge', charge };
}

async function report(ctx: Context, order: OrderRow): Promise<Order> {
    if (!order.paid_at) assertStep(order, 'pay');
    const view = await toOrder(ctx, order, 'buyer');
    if (view.payment?.state !== 'declined') return view;
    throw new Refusal('payment_declined', view.payment.decline_reason ?? 'The payment was declined.');
}

/** Safe to repeat: an order is charged once. The reply is still `pending_payment` while the outcome is unknown. */
export async function payOrder(ctx: Context, buyer: Account, id: string, token: string): Promise<Order> {
    const giveUpAt = Date.now() + PATIENCE_MS;
    let move: Move | undefined;
    do {
        if (move) await sleep(POLL_MS);
        const waitedForTwin: boolean = move?.to === 'wait for its twin';
        move = await withOrder(ctx, id, async (tx, order): Promise<Move> => {
            requireParty(order, buyer, ['buyer']);
            assertValid(fieldErrors({ payment_token: requiredText(token, 2000, 'Choose a way to pay.') }));
            if (order.reserving) return rejoinCharge(tx, order);
            // A double tap shares the first tap's outcome, a decline included.
            if (order.status !== 'pending_payment' || waitedForTwin) return { to: 'reply', order };
            return startCharge(tx, order, token);
        });
        if (move.to === 'charge') return report(ctx, await workCharge(ctx, move.charge));
    } while (move.to !== 'reply' && Date.now() < giveUpAt);

    if (move.to !== 'wait for a rival') return report(ctx, move.order);
    throw new Refusal(
        'being_paid_for',
        'Someone else is still paying for this part. You have not been charged. Try again shortly.'
    );
}
