import {
    hoursAfter,
    OPEN_STATUSES,
    ORDER_HOURS,
    ORDER_STEPS,
    stepRefusal,
    type OrderStatus,
    type OrderStep,
    type Timestamp
} from '@vintage-parts/contract';
import { Refusal, type Tx } from '../kernel';
import { compensateSeller, postEntries, releaseToSeller, returnToBuyer } from '../ledger';
import { freeReservation, returnStock, sellReservedStock } from '../listings';
import { announceStep } from './notices';
import { saveOrder, type OrderChanges, type OrderRow } from './store';

export const isOpen = (status: OrderStatus): boolean => (OPEN_STATUSES as readonly OrderStatus[]).includes(status);

export function assertStep(order: OrderRow, step: OrderStep): void {
    const reason = stepRefusal(order, step);
    if (reason) throw new Refusal('wrong_state', reason);
}

async function takePayment(tx: Tx, order: OrderRow): Promise<OrderChanges> {
    await sellReservedStock(tx, order);
    await postEntries(tx, order, ['charge']);
    return {
        escrow: 'held',
        reserving: false,
        paid_at: tx.now,
        escrow_deadline: hoursAfter(tx.now, ORDER_HOURS.inEscrow)
    };
}

async function refund(tx: Tx, order: OrderRow): Promise<OrderChanges> {
    if (order.escrow !== 'held') return {};
    await returnToBuyer(tx, order);
    return { escrow: 'returned' };
}

async function cancel(tx: Tx, order: OrderRow): Promise<OrderChanges> {
    if (order.reserving) await freeReservation(tx, order);
    if (order.escrow === 'held') await returnStock(tx, order);
    if (order.status === 'check_submitted') {
        await tx.db.updateTable('shipment_checks').set({ due_at: null }).where('order_id', '=', order.id).execute();
    }
    return { reserving: false, ...(await refund(tx, order)) };
}

async function complete(tx: Tx, order: OrderRow): Promise<OrderChanges> {
    if (order.escrow === 'returned') {
        await compensateSeller(tx, order);
        return {};
    }
    await releaseToSeller(tx, order);
    return { escrow: 'released' };
}

/** What a step does to money and stock. */
async function settle(tx: Tx, order: OrderRow, step: OrderStep): Promise<OrderChanges> {
    if (step === 'return_at_deadline') return refund(tx, order);
    switch (ORDER_STEPS[step].to) {
        case 'paid_in_escrow':
            return takePayment(tx, order);
        case 'cancelled':
            return cancel(tx, order);
        case 'completed':
            return complete(tx, order);
        case 'refunded':
            return refund(tx, order);
        default:
            return {};
    }
}

export interface StepDetails {
    actorId?: string;
    /** For a timer, when it was due. */
    at?: Timestamp;
    /** A reviewer's reason, which the notifications quote. */
    reason?: string | null;
    changes?: OrderChanges;
}

/** The only way that an order's status changes. Its money, stock, history and notifications commit with it. */
export async function takeStep(tx: Tx, order: OrderRow, step: OrderStep, details: StepDetails = {}): Promise<OrderRow> {
    assertStep(order, step);
    const status = ORDER_STEPS[step].to ?? order.status;
    const saved = await saveOrder(tx, order, {
        ...details.changes,
        ...(await settle(tx, order, step)),
        ...(!isOpen(status) && { poll_at: null }),
        status
    });
    await tx.db
        .insertInto('order_history')
        .values({ order_id: order.id, step, status, actor_id: details.actorId, at: details.at ?? tx.now })
        .execute();
    await announceStep(tx, saved, step, details);
    return saved;
}
