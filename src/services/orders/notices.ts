import {
    formatMoney,
    nextTimer,
    shipBy,
    type OrderParty,
    type OrderStep,
    type Timestamp
} from '@vintage-parts/contract';
import type { Tx } from '../kernel';
import { reviewerNotices, type Notice } from '../notifications';
import type { OrderRow } from './store';

const UTC = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeStyle: 'short', timeZone: 'UTC' });
const when = (time: Timestamp | null | undefined) => `${UTC.format(new Date(time ?? 0))} UTC`;
const total = (order: OrderRow) => formatMoney(order.total_cents, order.currency);
const share = (order: OrderRow) => formatMoney(order.item_cents * order.qty, order.currency);

type Words = [title: string, body: string];
type Audience = Partial<Record<OrderParty | 'reviewers', Words>>;
type Wording = (order: OrderRow, reason: string) => Audience;

const shipped: Wording = (order) => ({
    buyer: ['Your part has shipped', `${order.carrier} will carry it, with tracking number ${order.tracking_number}.`]
});

const cancelled =
    (cause: string): Wording =>
    (order) =>
        order.paid_at
            ? {
                  buyer: ['Your order was cancelled', `${cause} ${total(order)} is being refunded to you.`],
                  seller: ['An order was cancelled', `${cause} The buyer is refunded, so do not ship it.`]
              }
            : {};

const released =
    (cause: string): Wording =>
    (order) => ({
        buyer: ['Your order is complete', `${cause} The money has gone to the seller, and you can now rate them.`],
        seller: ['Your money is released', `${cause} ${share(order)} goes to the payout account in your profile.`]
    });

const disputed =
    (cause: string): Wording =>
    (order) => {
        const words: Words = [
            'A dispute was opened',
            `${cause} Add your statement. A reviewer decides by ${when(order.escrow_deadline)}.`
        ];
        return { buyer: words, seller: words };
    };

const both = (title: string, body: string): Audience => ({ buyer: [title, body], seller: [title, body] });

const WORDINGS: Partial<Record<OrderStep, Wording>> = {
    pay: (order) => ({
        buyer: ['Your payment is in escrow', `We hold ${total(order)} until the part arrives, for at most 14 days.`],
        seller: ['You made a sale', `Pack it, pass the pre-shipment check and ship it by ${when(shipBy(order))}.`]
    }),
    submit_check: (order) => ({
        reviewers: [
            'A pre-shipment check is waiting',
            `The order is cancelled unless it ships by ${when(shipBy(order))}.`
        ]
    }),
    approve_check: (order) => ({
        seller: ['Your check was approved', `Book a pickup or enter tracking by ${when(shipBy(order))}.`]
    }),
    reject_check: (order, reason) => ({
        seller: ['Your check was rejected', `Reason: ${reason}\nPass a new check and ship by ${when(shipBy(order))}.`]
    }),
    book_pickup: shipped,
    enter_tracking: shipped,
    cancel: cancelled('The seller could not ship it.'),
    withdraw: cancelled('The seller is no longer on the marketplace.'),
    miss_shipping: cancelled('It was not shipped within 5 days.'),
    deliver: (order) => ({
        buyer: [
            'Your part was delivered',
            `Check it, then confirm receipt or open a dispute by ${when(nextTimer(order)?.at)}.`
        ],
        seller: [
            'Your parcel was delivered',
            `The money is released by ${when(nextTimer(order)?.at)} unless there is a dispute.`
        ]
    }),
    confirm_receipt: released('The buyer confirmed receipt.'),
    end_inspection: released('48 hours have passed since delivery.'),
    reach_deadline: released('The 14 days in escrow have ended.'),
    open_dispute: disputed('The buyer reported a problem, so the money is frozen.'),
    dispute_uncollected: disputed('The forwarder has not had the parcel after 7 days, so the money is frozen.'),
    add_statement: () => both('A statement was added to the dispute', 'Open the order to read it and answer.'),
    escalate: (order) => ({
        reviewers: [
            'A dispute is escalated',
            `Decide it by ${when(order.escrow_deadline)}, when the money goes back to the buyer.`
        ]
    }),
    return_at_deadline: (order) => ({
        ...both(
            'The dispute reached its deadline',
            `${total(order)} is going back to the buyer. A reviewer will still decide it.`
        ),
        reviewers: ['A dispute is overdue', 'The buyer has been refunded. It still needs a decision.']
    }),
    find_for_buyer: (order, reason) =>
        both('The dispute was decided for the buyer', `The buyer gets ${total(order)} back. Reason: ${reason}`),
    find_for_seller: (order, reason) =>
        both('The dispute was decided for the seller', `The seller gets ${share(order)}. Reason: ${reason}`)
};

function noticeTo(order: OrderRow, party: OrderParty, [title, body]: Words): Notice {
    const user_id = order[`${party}_id`];
    return {
        user_id,
        order_id: order.id,
        kind: 'order_update',
        title,
        body: `${order.listing.title}\n${body}`,
        email: true
    };
}

/** For those whom a step concerns. Whoever took it knows already, but a buyer still gets a receipt. */
export async function stepNotices(
    tx: Tx,
    order: OrderRow,
    step: OrderStep,
    { actorId, reason }: { actorId?: string; reason?: string | null }
): Promise<Notice[]> {
    const audience = WORDINGS[step]?.(order, reason ?? '') ?? {};
    const notices = (['buyer', 'seller'] as const).flatMap((party) => {
        const words = audience[party];
        return words && (order[`${party}_id`] !== actorId || step === 'pay') ? [noticeTo(order, party, words)] : [];
    });
    if (!audience.reviewers) return notices;
    const [[title, body], parties] = [audience.reviewers, [order.buyer_id, order.seller_id]];
    return [...notices, ...(await reviewerNotices(tx, parties, title, `${order.listing.title}\n${body}`))];
}

export function reminderNotice(order: OrderRow, party: OrderParty): Notice {
    const words: Words =
        party === 'buyer'
            ? [
                  'Has your part arrived?',
                  `Your money goes to the seller on ${when(order.escrow_deadline)}. If the parcel has not come, open a "not received" dispute before then.`
              ]
            : [
                  'Time to ship is running out',
                  `The order is cancelled and refunded unless it ships by ${when(shipBy(order))}.`
              ];
    return { ...noticeTo(order, party, words), kind: 'escrow_deadline' };
}

export const lateChargeNotice = (order: OrderRow): Notice =>
    noticeTo(order, 'buyer', [
        'A payment is being refunded',
        `It arrived after the order was cancelled, so ${total(order)} is going back to you.`
    ]);
