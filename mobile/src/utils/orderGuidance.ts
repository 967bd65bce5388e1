import {
    nextTimer,
    ORDER_STATUS_LABELS,
    reminderTimes,
    type Order,
    type OrderParty,
    type OrderStatus,
    type OrderSummary,
    type Timestamp
} from '@vintage-parts/contract';
import { format } from 'date-fns/format';
import { formatDateTime, formatDay } from './dates';

type Sentences = Record<OrderParty, string>;

const both = (sentence: string): Sentences => ({ buyer: sentence, seller: sentence });

const when = (time: Timestamp | null | undefined) => (time ? formatDateTime(time) : '');

function whileShipped(order: Order): Sentences {
    const timer = nextTimer(order);
    if (timer?.step === 'dispute_uncollected') {
        const collects = `${order.carrier} collects the parcel on ${formatDay(order.pickup_date ?? timer.at)}`;
        return {
            buyer: order.pickup_date
                ? `${collects}.`
                : `${order.carrier} must have the parcel by ${when(timer.at)}, or a dispute opens for you.`,
            seller: `${order.pickup_date ? `${collects}, and` : order.carrier} must have it by ${when(timer.at)}, or a dispute opens.`
        };
    }
    return {
        buyer: `Confirm when the part arrives, or open a dispute before ${when(timer?.at)}.`,
        seller: `You are paid when the buyer confirms receipt, and by ${when(timer?.at)} unless there is a dispute.`
    };
}

function whenCompleted({ dispute, escrow }: Order): Sentences {
    if (escrow === 'returned') {
        return {
            buyer: 'The dispute was decided for the seller after its deadline, so you keep your refund.',
            seller: 'The dispute was decided for you, and the marketplace pays you from its own account.'
        };
    }
    return dispute
        ? {
              buyer: 'The dispute was decided for the seller, who gets the money.',
              seller: 'The dispute was decided for you, and the money is yours.'
          }
        : { buyer: 'The money has been released to the seller.', seller: 'The money has been released to you.' };
}

function whenCancelled({ timeline, escrow }: Order): Sentences {
    const why = timeline.find(({ status }) => status === 'cancelled')?.label ?? ORDER_STATUS_LABELS.cancelled;
    if (escrow === 'unpaid') return both(`${why}. You have not been charged.`);
    return { buyer: `${why}. You get the whole total back.`, seller: `${why}. The buyer gets the whole total back.` };
}

function sentencesFor(order: Order): Sentences {
    const due = when(nextTimer(order)?.at);
    const orRefund = `by ${due}, or you are refunded in full.`;
    const orCancel = `by ${due}, or the order is cancelled.`;
    switch (order.status) {
        case 'pending_payment':
            if (order.payment?.state === 'confirming') return both('We are still confirming your payment.');
            return both(`${order.action_url ? 'Approve the payment' : 'Pay'} ${orCancel}`);
        case 'paid_in_escrow':
            return {
                buyer: `The seller must pass our packing check and ship ${orRefund}`,
                seller: `Pass the pre-shipment check and ship ${orCancel}`
            };
        case 'check_submitted':
            return {
                buyer: `A reviewer is checking the part and its packing, and it must ship ${orRefund}`,
                seller: `A reviewer is looking at your check, and then you must ship by ${due}.`
            };
        case 'check_rejected':
            return {
                buyer: `The seller must pass the check again and ship ${orRefund}`,
                seller: `Put it right, resubmit the check and ship ${orCancel}`
            };
        case 'check_approved':
            return {
                buyer: `The part passed our check, and the seller must ship it ${orRefund}`,
                seller: `Book a pickup or enter the tracking number ${orCancel}`
            };
        case 'shipped':
            return whileShipped(order);
        case 'delivered':
            return {
                buyer: `Inspect the part and confirm, or open a dispute before ${due}, when the seller is paid.`,
                seller: `You are paid when the buyer confirms, or on ${due} unless there is a dispute.`
            };
        case 'disputed':
            return both(
                order.escrow === 'held'
                    ? `The money is frozen, and a reviewer must decide by ${when(order.escrow_deadline)}.`
                    : 'The deadline passed, so the money went back to the buyer. A reviewer will still decide.'
            );
        case 'completed':
            return whenCompleted(order);
        case 'refunded':
            return {
                buyer: 'The dispute was decided for you, and you get the whole total back.',
                seller: 'The dispute was decided for the buyer, who gets the whole total back.'
            };
        case 'cancelled':
            return whenCancelled(order);
    }
}

/** Who must do what by when, or how the order ended. */
export const orderSentence = (order: Order): string =>
    order.role === 'reviewer'
        ? `${order.seller_name} sold this to ${order.buyer_name}.`
        : sentencesFor(order)[order.role];

const TASKS: Partial<Record<OrderStatus, string>> = {
    pending_payment: 'Finish paying',
    paid_in_escrow: 'Pass the check and ship',
    check_rejected: 'Resubmit the check and ship',
    check_approved: 'Ship it',
    delivered: 'Inspect and confirm',
    disputed: 'Add any evidence'
};

/** The same in a few words, for an order in a list that is waiting for its user. */
export function orderTask(order: OrderSummary): string | undefined {
    const task = order.needs_action ? TASKS[order.status] : undefined;
    const due = nextTimer(order)?.at;
    return task && due && order.status !== 'disputed' ? `${task} by ${when(due)}` : task;
}

/** Whether the buyer is being warned that the money will be released though the parcel has not arrived. */
export const isParcelLate = (order: OrderSummary, now: Timestamp): boolean =>
    order.actions.includes('open_dispute') &&
    reminderTimes(order).some(({ party, at }) => party === 'buyer' && at <= now);

/** The server counts days in UTC, so east of it the first one may already be over. */
export function bookableDays({ pickup_days, server_time }: Pick<Order, 'pickup_days' | 'server_time'>): string[] {
    const ahead = pickup_days.filter((day) => day >= format(server_time, 'yyyy-MM-dd'));
    return ahead.length ? ahead : pickup_days;
}
