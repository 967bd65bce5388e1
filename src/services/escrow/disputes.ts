import { LIMITS, statementErrors, type DisputeInput, type Order, type StatementInput } from '@vintage-parts/contract';
import type { Account } from '../accounts';
import { assertValid, invalid, type Context, type Tx } from '../kernel';
import { takeStep, type OrderRow } from '../orders';
import type { Ruling } from '../sellers';
import { attachUploads } from '../uploads';
import { actOnOrder } from './commands';
import { recordDispute, recordStatement } from './dispute-records';

async function acceptStatement(tx: Tx, author: Account, input: StatementInput): Promise<void> {
    assertValid(statementErrors(input));
    await attachUploads(tx, author.id, 'dispute', input.photo_paths);
}

const disputeOf = (tx: Tx, order: OrderRow) =>
    tx.db
        .updateTable('disputes')
        .set((eb) => ({ version: eb('version', '+', 1) }))
        .where('order_id', '=', order.id);

export const openDispute = (ctx: Context, buyer: Account, id: string, input: DisputeInput): Promise<Order> =>
    actOnOrder(ctx, buyer, id, 'open_dispute', async (tx, order) => {
        await acceptStatement(tx, buyer, input);
        await recordDispute(tx, order, 'buyer', input);
        return {};
    });

/** Each statement gives the dispute a new version, so that no reviewer decides without having seen it. */
export const addStatement = (ctx: Context, author: Account, id: string, input: StatementInput): Promise<Order> =>
    actOnOrder(ctx, author, id, 'add_statement', async (tx, order, party) => {
        const earlier = await tx.db
            .selectFrom('statements')
            .select('id')
            .where('order_id', '=', id)
            .where('author', '=', party)
            .execute();
        if (earlier.length >= LIMITS.statementsPerSide) {
            throw invalid({ details: `Each side can make ${LIMITS.statementsPerSide} statements.` });
        }
        await acceptStatement(tx, author, input);
        await recordStatement(tx, order, party, input);
        await disputeOf(tx, order).execute();
        return {};
    });

/** Approving a dispute refunds the buyer, and rejecting it pays the seller. */
export async function decideDispute(tx: Tx, order: OrderRow, { approved, reason, reviewerId }: Ruling): Promise<void> {
    await takeStep(tx, order, approved ? 'find_for_buyer' : 'find_for_seller', { actorId: reviewerId, reason });
    await disputeOf(tx, order)
        .set({ status: approved ? 'resolved_buyer' : 'resolved_seller', resolution_note: reason })
        .execute();
}
