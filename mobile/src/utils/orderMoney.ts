import { formatMoney, type Amounts, type Order, type Transfer } from '@vintage-parts/contract';

/** What the seller is paid on release. */
export const sellerShare = ({ item_cents, qty }: Amounts) => item_cents * qty;

/** The amount that matters to whoever is looking: the seller's share, or else the buyer's total. */
export const ownAmount = (order: Amounts & Pick<Order, 'role'>) =>
    formatMoney(order.role === 'seller' ? sellerShare(order) : order.total_cents, order.currency);

const TRANSFER_STATES: Record<Transfer['state'], string> = {
    pending: 'On its way',
    sent: 'Sent',
    needs_payout_details: 'Waiting for payout details',
    needs_operator: 'Waiting for our staff to send it'
};

export function describeTransfer({ kind, amount_cents, state }: Transfer, { role, currency }: Order) {
    const recipient = kind === 'refund' ? 'buyer' : 'seller';
    const title = `${kind === 'refund' ? 'Refund' : 'Payout'} of ${formatMoney(amount_cents, currency)}`;
    return { title: `${title} to ${role === recipient ? 'you' : `the ${recipient}`}`, detail: TRANSFER_STATES[state] };
}
