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
import { insertRows, Refusal, writeTogether, type Tx, type Write } from '../kernel';
import { compensateSeller, ledgerEntries, releaseToSeller, returnToBuyer } from '../ledger';
import { freeReservation, returnStock, sellReservedStock } from '../listings';
import { noticeWrites } from '../notifications';
import { stepNotices } from './notices';
import { changeOrder, type OrderChanges, type OrderRow } from './store';

export const isOpen = (status: OrderStatus): boolean => (OPEN_STATUSES as readonly OrderStatus[]).includes(status);

export function assertStep(order: OrderRow, step: OrderStep): void {
    const reason = stepRefusal(order, step);
    if (reason) throw new Refusal('wrong_state', reason);
}

/** A step's changes to the order, and those to the listing and the ledger that go with them. */
interface Settlement {
    changes?: OrderChanges;
    stock?: Write[];
    money?: Write[];
}

function takePayment(tx: Tx, order: OrderRow): Settlement {
    const escrow_deadline = hoursAfter(tx.now, ORDER_HOURS.inEscrow);
    return {
        changes: { escrow: 'held', reserving: false, paid_at: tx.now, escrow_deadline },
        stock: [sellReservedStock(order)],
        money: [ledgerEntries(tx, order, ['charge'])]
    };
}

const refund = (tx: Tx, order: OrderRow): Settlement =>
    order.escrow === 'held' ? { changes: { escrow: 'returned' }, money: returnToBuyer(tx, order) } : {};

async function cancel(tx: Tx, order: OrderRow): Promise<Settlement> {
    if (order.reserving) return { changes: { reserving: false }, stock: [freeReservation(order)] };
    if (order.escrow !== 'held') return {};
    if (order.status === 'check_submitted') {
        await tx.db.updateTable('shipment_checks').set({ due_at: null }).where('order_id', '=', order.id).execute();
    }
    return { ...refund(tx, order), stock: [returnStock(order)] };
}

const complete = (tx: Tx, order: OrderRow): Settlement =>
    order.escrow === 'returned'
        ? { money: compensateSeller(tx, order) }
        : { changes: { escrow: 'released' }, money: releaseToSeller(tx, order) };

/** What a step does to money and stock. */
async function settle(tx: Tx, order: OrderRow, step: OrderStep): Promise<Settlement> {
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
    /** Whatever else is saved with the step. */
    writes?: Write[];
}

/** The only way that an order's status changes. Its money, stock, history and notifications commit with it. */
export async function takeStep(tx: Tx, order: OrderRow, step: OrderStep, details: StepDetails = {}): Promise<OrderRow> {
    assertStep(order, step);
    const status = ORDER_STEPS[step].to ?? order.status;
    const { changes, stock = [], money = [] } = await settle(tx, order, step);
    const { changed, write } = changeOrder(order, {
        ...details.changes,
        ...changes,
        ...(!isOpen(status) && { poll_at: null }),
        status
    });
    const history = insertRows('order_history', [
        { order_id: order.id, step, status, actor_id: details.actorId, at: details.at ?? tx.now }
    ]);
    const notices = noticeWrites(tx, await stepNotices(tx, changed, step, details));
    await writeTogether(tx, [write, ...stock, ...money, history, ...notices, ...(details.writes ?? [])]);
    return changed;
}
