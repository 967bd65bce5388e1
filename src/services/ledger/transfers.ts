import { hoursAfter } from '@vintage-parts/contract';
import { sql } from 'kysely';
import { v5 as derivedId } from 'uuid';
import { SetupError } from '../../config/setup-error';
import { lockUser } from '../accounts';
import { transact, writeTogether, type Context, type Reader, type Tx, type Write } from '../kernel';
import { ledgerEntries, type PricedOrder } from './entries';
import { askGateway, lease, recordAnswer, newInstruction, saveInstruction, type Instruction } from './instructions';

type PaidOrder = PricedOrder & { payment_ref: string | null; tracking_number: string | null };

/** Its key follows from the order, so a database restored from an older back-up cannot make the transfer twice. */
const newTransfer = (tx: Tx, order: PaidOrder, kind: 'refund' | 'payout', fields?: Partial<Instruction>): Write =>
    saveInstruction(newInstruction(tx, order, kind, { id: derivedId(kind, order.id), ...fields }));

export const releaseToSeller = (tx: Tx, order: PaidOrder): Write[] => [
    ledgerEntries(tx, order, ['release', 'seller_share', 'forwarder_share', 'fee']),
    newTransfer(tx, order, 'payout')
];

/** The buyer gets the whole total back. Once the order has shipped, the platform bears the forwarder's share. */
export const returnToBuyer = (tx: Tx, order: PaidOrder): Write[] => [
    ledgerEntries(tx, order, order.tracking_number ? ['return', 'shipping_expense'] : ['return']),
    newTransfer(tx, order, 'refund', { target: order.payment_ref })
];

/** Pays a seller from the platform's own account, which only the operator may set going. */
export const compensateSeller = (tx: Tx, order: PaidOrder): Write[] => [
    ledgerEntries(tx, order, ['compensation']),
    newTransfer(tx, order, 'payout', {
        status: 'needs_operator',
        due_at: null,
        failure: 'The dispute was decided for the seller after the buyer had been refunded.'
    })
];

const orderOf = ({ db }: Reader, id: string) =>
    db.selectFrom('orders').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

/** Fixes the account that a payout goes to, so that a resend is the same request. Without one, the payout waits. */
function addressPayout(ctx: Context, payout: Instruction): Promise<Instruction | undefined> {
    return transact(ctx, async (tx) => {
        const target = (await lockUser(tx, payout.user_id, 'share'))?.payout_ref;
        return tx.db
            .updateTable('gateway_instructions')
            .set(target ? { target } : { status: 'needs_payout_details', due_at: null, leased: false, attempts: 0 })
            .where('id', '=', payout.id)
            .where('status', '=', 'pending')
            .where('target', 'is', null)
            .returningAll()
            .executeTakeFirst();
    });
}

/** Carries out a refund or payout whose lease the caller holds. */
export async function workTransfer(ctx: Context, claimed: Instruction): Promise<void> {
    const transfer = claimed.target ? claimed : await addressPayout(ctx, claimed);
    if (!transfer?.target) return;
    const answer = await askGateway(ctx, transfer);
    await transact(ctx, async (tx) => {
        if ((await recordAnswer(tx, transfer, answer, 600)) && answer.status === 'succeeded') {
            await writeTogether(tx, [ledgerEntries(tx, await orderOf(tx, transfer.order_id), [transfer.kind])]);
        }
    });
}

// Written out, so that the planner can see that the partial index applies.
const UNSETTLED = sql<boolean>`status not in ('succeeded', 'failed')`;

const unsettledTransfers = ({ db }: Reader) =>
    db.selectFrom('gateway_instructions').where(UNSETTLED).where('kind', '<>', 'charge');

export async function resumePayouts(tx: Tx, sellerId: string): Promise<void> {
    await tx.db
        .updateTable('gateway_instructions')
        .set({ status: 'pending', due_at: tx.now })
        .where('user_id', '=', sellerId)
        .where('status', '=', 'needs_payout_details')
        .execute();
}

/** The refunds and payouts that have not reached this user yet. */
export const moneyOwedTo = (ctx: Reader, userId: string) =>
    unsettledTransfers(ctx)
        .select(['kind', 'currency', sql<number>`sum(amount_cents)::bigint`.as('amount_cents')])
        .where('user_id', '=', userId)
        .groupBy(['kind', 'currency'])
        .orderBy('currency')
        .execute();

/** Refunds and payouts that wait for the operator, or that the gateway has left open for over an hour. */
export const stuckTransfers = (ctx: Reader) =>
    unsettledTransfers(ctx)
        .select(['order_id', 'kind', 'amount_cents', 'currency', 'status', 'failure'])
        .where(({ eb, or, and }) =>
            or([
                eb('status', '=', 'needs_operator'),
                and([
                    eb('status', '=', 'pending'),
                    eb('attempts', '>', 1),
                    eb('created_at', '<', hoursAfter(ctx.clock.now(), -1))
                ])
            ])
        )
        .orderBy('seq')
        .execute();

/** Sends an order's waiting refund or payout again under a new key, and returns what became of it. */
export async function retryTransfers(ctx: Context, orderId: string): Promise<Instruction[]> {
    const retries = await transact(ctx, async (tx) => {
        const waiting = await tx.db
            .updateTable('gateway_instructions')
            .set({ status: 'failed' })
            .where('order_id', '=', orderId)
            .where('status', '=', 'needs_operator')
            .returning(['id', 'kind'])
            .execute();
        if (!waiting.length) throw new SetupError(`Order ${orderId} has no refund or payout waiting for the operator.`);
        const order = await orderOf(tx, orderId);
        const again = waiting.map(({ id, kind }) => {
            const target = kind === 'refund' ? order.payment_ref : null;
            return newInstruction(tx, order, kind, { id: derivedId('retry', id), ...lease(tx), attempts: 1, target });
        });
        await writeTogether(tx, again.map(saveInstruction));
        return again;
    });
    for (const retry of retries) await workTransfer(ctx, retry);
    const ids = retries.map(({ id }) => id);
    return ctx.db.selectFrom('gateway_instructions').selectAll().where('id', 'in', ids).execute();
}
