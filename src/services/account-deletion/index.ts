import { formatMoney, OPEN_STATUSES } from '@vintage-parts/contract';
import { lockAccount, type Actor } from '../accounts';
import { applyTimers } from '../escrow';
import { Refusal, transact, type Context, type Tx } from '../kernel';
import { moneyOwedTo } from '../ledger';
import { isOpen, takeStep } from '../orders';
import { removeDiscardedUploads } from '../uploads';
import { erasePerson, ordersOf } from './erasure';

/** Cancels the unpaid orders that nobody is paying for. Any other open order stops the deletion. */
async function closeOrders(tx: Tx, userId: string): Promise<void> {
    const orders = await ordersOf(tx, userId)
        .clearSelect()
        .selectAll()
        .where('status', 'in', OPEN_STATUSES)
        .orderBy('seq')
        .forNoKeyUpdate()
        .execute();
    for (const locked of orders) {
        const order = await applyTimers(tx, locked);
        if (order.status === 'pending_payment' && !order.reserving) {
            await takeStep(tx, order, order.buyer_id === userId ? 'abandon' : 'withdraw');
        } else if (isOpen(order.status)) {
            throw new Refusal('open_orders', 'You have an open order. You can delete your account once it has closed.');
        }
    }
}

export async function deleteAccount(ctx: Context, actor: Actor): Promise<void> {
    const orderIds = await transact(ctx, async (tx) => {
        const account = await lockAccount(tx, actor.id, 'update');
        await closeOrders(tx, actor.id);
        const owed = (await moneyOwedTo(tx, actor.id)).map(({ amount_cents, currency }) =>
            formatMoney(amount_cents, currency)
        );
        if (owed.length) {
            throw new Refusal(
                'open_orders',
                `We still owe you ${owed.join(' and ')}. You can delete your account once it is paid.`
            );
        }
        await erasePerson(tx, account);
        return (await ordersOf(tx, actor.id).execute()).map(({ id }) => id);
    });
    await ctx.mailer.forget?.(actor.email ?? '', orderIds);
    // The account is gone either way, and the regular clean-up takes any file that this misses.
    await removeDiscardedUploads(ctx).catch((err) => ctx.log.error({ err }, 'Files could not be removed'));
}
