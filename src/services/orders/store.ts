import { nextTimer, reminderTimes, type OrderParty } from '@vintage-parts/contract';
import type { Database } from '../../config/database';
import { fixedQuery } from '../../config/fixed-query';
import { fromJson, jsonRow } from '../../config/json-row';
import type { Row } from '../../config/tables';
import type { Account } from '../accounts';
import { notFound, Refusal, updateRow, writeTogether, type Reader, type Tx } from '../kernel';

export type OrderRow = Row<'orders'>;

/** An order's terms and its copies of the listing and the address never change. */
export type OrderChanges = Partial<
    Pick<
        OrderRow,
        | 'status'
        | 'escrow'
        | 'reserving'
        | 'tracking_number'
        | 'pickup_date'
        | 'payment_ref'
        | 'rated'
        | 'paid_at'
        | 'escrow_deadline'
        | 'collected_at'
        | 'delivered_at'
        | 'escalated_at'
        | 'reminded_at'
        | 'poll_at'
    >
>;

const orderQuery = (db: Database, { id }: { id: string }) =>
    db.selectFrom('orders').select(jsonRow('orders')).where('id', '=', id);
const selectOrder = fixedQuery(orderQuery);
const selectLocked = fixedQuery((db: Database, key: { id: string }) => orderQuery(db, key).forNoKeyUpdate());

function foundOrder([found]: { row: OrderRow }[]): OrderRow {
    if (!found) throw notFound('order');
    return fromJson(found.row);
}

export const readOrder = ({ db }: Reader, id: string): Promise<OrderRow> => selectOrder(db, { id }).then(foundOrder);
export const lockOrder = ({ db }: Tx, id: string): Promise<OrderRow> => selectLocked(db, { id }).then(foundOrder);

/** The reminders that have not been sent, earliest first. */
export const unsentReminders = (order: OrderRow) =>
    reminderTimes(order).filter(({ at }) => at > (order.reminded_at ?? ''));

/** A locked order after these changes, and the write that saves them with the time at which the sweep is next due. */
export function changeOrder(order: OrderRow, changes: OrderChanges) {
    const next = { ...order, ...changes };
    const timer_at = [nextTimer(next)?.at, unsentReminders(next)[0]?.at].sort()[0] ?? null;
    return { changed: { ...next, timer_at }, write: updateRow('orders', { id: order.id }, { ...changes, timer_at }) };
}

export async function saveOrder(tx: Tx, order: OrderRow, changes: OrderChanges): Promise<OrderRow> {
    const { changed, write } = changeOrder(order, changes);
    await writeTogether(tx, [write]);
    return changed;
}

/** The user's side of the order, if any. A seller knows nothing of an order until it is paid. */
export function partyOf(
    order: Pick<OrderRow, 'buyer_id' | 'seller_id' | 'paid_at'>,
    userId: string
): OrderParty | null {
    if (order.buyer_id === userId) return 'buyer';
    return order.seller_id === userId && order.paid_at ? 'seller' : null;
}

export function requireParty(order: OrderRow, user: Account, allowed: readonly string[]): OrderParty {
    const party = partyOf(order, user.id);
    if (!party) throw notFound('order');
    if (!allowed.includes(party)) throw new Refusal('forbidden', `Only the ${allowed.join(' or ')} can do this.`);
    return party;
}
