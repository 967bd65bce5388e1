import type { OrderStatus } from './labels';
import { hoursAfter, type Timestamp } from './time';

/** Every period of an order's life, in hours. */
export const ORDER_HOURS = {
    toPay: 0.5,
    toShip: 5 * 24,
    toReachForwarder: 7 * 24,
    toInspect: 48,
    inEscrow: 14 * 24,
    escalationLead: 72
} as const;

/** With the days to ship and the hours to inspect, this fills the time in escrow. */
export const MAX_TRANSIT_DAYS = (ORDER_HOURS.inEscrow - ORDER_HOURS.toShip - ORDER_HOURS.toInspect) / 24;

export type OrderParty = 'buyer' | 'seller';
export type OrderActor = OrderParty | 'reviewer' | 'system';

/** Where the buyer's money is. */
export type EscrowState = 'unpaid' | 'held' | 'released' | 'returned';

/** What the rules below need to know about an order. */
export interface OrderFacts {
    status: OrderStatus;
    escrow: EscrowState;
    created_at: Timestamp;
    paid_at: Timestamp | null;
    escrow_deadline: Timestamp | null;
    /** The earliest time at which the forwarder is known to have had the parcel. */
    collected_at: Timestamp | null;
    /** When we first heard that it was delivered. */
    delivered_at: Timestamp | null;
    escalated_at: Timestamp | null;
    rated: boolean;
}

interface StepRule {
    by: readonly OrderActor[];
    from: readonly OrderStatus[];
    /** Absent when the status stays. */
    to?: OrderStatus;
    /** The step's line in the timeline. */
    label: string;
    /** Why the step cannot be taken in any other status. */
    otherwise?: string;
    /** A further condition, which returns the reason when it fails. */
    guard?: (order: OrderFacts) => string | false;
    /** Makes the step a timer: when it is due, or null if it does not apply. */
    due?: (order: OrderFacts) => Timestamp | null;
}

const after = (time: Timestamp | null, hours: number) => time && hoursAfter(time, hours);

/** The end of the seller's time to ship. */
export const shipBy = (order: Pick<OrderFacts, 'paid_at'>): Timestamp | null =>
    after(order.paid_at, ORDER_HOURS.toShip);

export const UNSHIPPED_STATUSES = ['paid_in_escrow', 'check_submitted', 'check_approved', 'check_rejected'] as const;
const EN_ROUTE = ['shipped', 'delivered'] as const;
export const OPEN_STATUSES = ['pending_payment', ...UNSHIPPED_STATUSES, ...EN_ROUTE, 'disputed'] as const;

const SHIPPING = {
    by: ['seller'],
    from: ['check_approved'],
    to: 'shipped',
    otherwise: 'An order ships once, after its pre-shipment check is approved.'
} as const;

export type OrderStep =
    | 'pay'
    | 'abandon'
    | 'expire'
    | 'submit_check'
    | 'approve_check'
    | 'reject_check'
    | 'book_pickup'
    | 'enter_tracking'
    | 'cancel'
    | 'withdraw'
    | 'miss_shipping'
    | 'deliver'
    | 'confirm_receipt'
    | 'end_inspection'
    | 'reach_deadline'
    | 'open_dispute'
    | 'dispute_uncollected'
    | 'add_statement'
    | 'escalate'
    | 'return_at_deadline'
    | 'find_for_buyer'
    | 'find_for_seller'
    | 'rate';

/** Every way an order can change. The server's guards and timers, `actions` and the timeline all read this table. */
export const ORDER_STEPS: Readonly<Record<OrderStep, StepRule>> = {
    pay: {
        by: ['buyer'],
        from: ['pending_payment'],
        to: 'paid_in_escrow',
        label: 'Paid into escrow',
        otherwise: 'This order was cancelled. Start the checkout again.'
    },
    abandon: {
        by: ['buyer'],
        from: ['pending_payment'],
        to: 'cancelled',
        label: 'Cancelled before payment',
        otherwise: 'Only an unpaid order can be cancelled by its buyer.'
    },
    expire: {
        by: ['system'],
        from: ['pending_payment'],
        to: 'cancelled',
        label: 'Cancelled: not paid within 30 minutes',
        due: (order) => after(order.created_at, ORDER_HOURS.toPay)
    },
    submit_check: {
        by: ['seller'],
        from: ['paid_in_escrow', 'check_rejected'],
        to: 'check_submitted',
        label: 'Pre-shipment check submitted',
        otherwise: 'This order is not waiting for a pre-shipment check.'
    },
    approve_check: { by: ['reviewer'], from: ['check_submitted'], to: 'check_approved', label: 'Check approved' },
    reject_check: { by: ['reviewer'], from: ['check_submitted'], to: 'check_rejected', label: 'Check rejected' },
    book_pickup: { ...SHIPPING, label: 'Pickup booked' },
    enter_tracking: { ...SHIPPING, label: 'Shipped' },
    cancel: {
        by: ['seller'],
        from: UNSHIPPED_STATUSES,
        to: 'cancelled',
        label: 'Cancelled by the seller',
        otherwise: 'Only a paid order that has not shipped can be cancelled.'
    },
    withdraw: {
        by: ['system'],
        from: ['pending_payment', ...UNSHIPPED_STATUSES],
        to: 'cancelled',
        label: 'Cancelled: the seller is no longer on the marketplace'
    },
    miss_shipping: {
        by: ['system'],
        from: UNSHIPPED_STATUSES,
        to: 'cancelled',
        label: 'Cancelled: not shipped within 5 days',
        due: shipBy
    },
    deliver: { by: ['system'], from: ['shipped'], to: 'delivered', label: 'Delivered' },
    confirm_receipt: {
        by: ['buyer'],
        from: EN_ROUTE,
        to: 'completed',
        label: 'Receipt confirmed, money released',
        otherwise: 'Receipt can be confirmed only for a shipped order that is not disputed or closed.'
    },
    end_inspection: {
        by: ['system'],
        from: ['delivered'],
        to: 'completed',
        label: 'Money released 48 hours after delivery',
        due: (order) => after(order.delivered_at, ORDER_HOURS.toInspect)
    },
    reach_deadline: {
        by: ['system'],
        from: EN_ROUTE,
        to: 'completed',
        label: 'Money released at the 14-day deadline',
        due: (order) => order.escrow_deadline
    },
    open_dispute: {
        by: ['buyer'],
        from: EN_ROUTE,
        to: 'disputed',
        label: 'Dispute opened',
        otherwise: 'A dispute can be opened once, after shipping and before the order completes.'
    },
    dispute_uncollected: {
        by: ['system'],
        from: ['shipped'],
        to: 'disputed',
        label: 'Dispute opened: the forwarder never had the parcel',
        due({ paid_at, collected_at }) {
            const limit = after(paid_at, ORDER_HOURS.toReachForwarder);
            return limit && collected_at && collected_at <= limit ? null : limit;
        }
    },
    add_statement: {
        by: ['buyer', 'seller'],
        from: ['disputed'],
        label: 'Statement added',
        otherwise: 'Statements can be added only while a dispute is open.'
    },
    escalate: {
        by: ['system'],
        from: ['disputed'],
        label: 'Dispute escalated',
        due: (order) => (order.escalated_at ? null : after(order.escrow_deadline, -ORDER_HOURS.escalationLead))
    },
    return_at_deadline: {
        by: ['system'],
        from: ['disputed'],
        label: 'Undecided at the deadline: money returned to the buyer',
        due: (order) => (order.escrow === 'held' ? order.escrow_deadline : null)
    },
    find_for_buyer: { by: ['reviewer'], from: ['disputed'], to: 'refunded', label: 'Decided for the buyer' },
    find_for_seller: { by: ['reviewer'], from: ['disputed'], to: 'completed', label: 'Decided for the seller' },
    rate: {
        by: ['buyer'],
        from: ['completed'],
        label: 'Seller rated',
        otherwise: 'An order can be rated once it is completed.',
        guard: (order) => order.rated && 'You have already rated this order.'
    }
};

const STEP_NAMES = Object.keys(ORDER_STEPS) as OrderStep[];

/** Why the order's state forbids this step, or null if it allows it. */
export function stepRefusal(order: OrderFacts, step: OrderStep): string | null {
    const { from, otherwise, guard } = ORDER_STEPS[step];
    if (!from.includes(order.status)) return otherwise ?? 'This order has moved on.';
    return guard?.(order) || null;
}

export const orderActions = (order: OrderFacts, party: OrderParty): OrderStep[] =>
    STEP_NAMES.filter((step) => ORDER_STEPS[step].by.includes(party) && !stepRefusal(order, step));

/** The next thing that will happen to the order if nobody acts. */
export function nextTimer(order: OrderFacts): { step: OrderStep; at: Timestamp } | null {
    let next = null;
    for (const step of STEP_NAMES) {
        const at = stepRefusal(order, step) ? null : ORDER_STEPS[step].due?.(order);
        if (at && (!next || at < next.at)) next = { step, at };
    }
    return next;
}

/** The statuses in which an order is waiting for this party. */
export const WAITING_FOR: Readonly<Record<OrderParty, readonly OrderStatus[]>> = {
    buyer: ['pending_payment', 'delivered', 'disputed'],
    seller: ['paid_in_escrow', 'check_rejected', 'check_approved', 'disputed']
};

/** The times at which a party is reminded of the order's deadline, in its present status. */
export function reminderTimes(order: OrderFacts): { party: OrderParty; at: Timestamp; hoursLeft: number }[] {
    const before = (party: OrderParty, deadline: Timestamp | null, leads: number[]) =>
        deadline ? leads.map((hoursLeft) => ({ party, at: hoursAfter(deadline, -hoursLeft), hoursLeft })) : [];
    if (order.status === 'shipped') return before('buyer', order.escrow_deadline, [72, 24]);
    const mustShip = order.status !== 'disputed' && WAITING_FOR.seller.includes(order.status);
    return mustShip ? before('seller', shipBy(order), [24]) : [];
}
