import type { DisputeInput, Statement, StatementInput } from '@vintage-parts/contract';
import type { Tx } from '../kernel';
import type { OrderRow } from '../orders';

export async function recordStatement(
    tx: Tx,
    order: OrderRow,
    author: Statement['author'],
    { details, photo_paths }: StatementInput
) {
    await tx.db
        .insertInto('statements')
        .values({ order_id: order.id, author, details, photo_paths, created_at: tx.now })
        .execute();
}

/** A dispute is always the buyer's, even when the platform opens it for them. */
export async function recordDispute(tx: Tx, order: OrderRow, author: 'buyer' | 'system', input: DisputeInput) {
    await tx.db
        .insertInto('disputes')
        .values({
            order_id: order.id,
            opened_by: order.buyer_id,
            reason: input.reason,
            due_at: order.escrow_deadline ?? tx.now,
            created_at: tx.now
        })
        .execute();
    await recordStatement(tx, order, author, input);
}
