import { formatMoney, type DisputeCase, type ReviewCase } from '@vintage-parts/contract';
import type { Verdict } from '../../services/review';
import { sellerShare } from '../../utils/orderMoney';

export const TAKE_DOWN =
    'The listing leaves sale at once. The seller can edit it and submit it again. Paid orders are not affected.';

export function overdueWarning({ order }: DisputeCase): string {
    const { total_cents, currency } = order;
    return (
        `The buyer has already been refunded ${formatMoney(total_cents, currency)}, at the 14-day deadline. ` +
        `If you pay the seller, the ${formatMoney(sellerShare(order), currency)} comes from the platform's own account ` +
        'and waits for the operator to send it.'
    );
}

function disputeConsequence(item: DisputeCase, verdict: Verdict): string {
    const { total_cents, currency, dispute } = item.order;
    if (dispute?.overdue) {
        return verdict === 'reject'
            ? overdueWarning(item)
            : 'The buyer has already been refunded, so no more money moves.';
    }
    return verdict === 'approve'
        ? `The buyer gets ${formatMoney(total_cents, currency)} back, and the seller gets nothing. This cannot be undone.`
        : `The seller gets ${formatMoney(sellerShare(item.order), currency)}, and the buyer gets no refund. This cannot be undone.`;
}

/** What a verdict that needs a reason will do. */
export function consequenceOf(item: ReviewCase, verdict: Verdict): string {
    switch (item.queue) {
        case 'applications':
            return 'The applicant can put it right and apply again.';
        case 'listings':
            return item.second_look ? TAKE_DOWN : 'The seller can edit the listing and submit it again.';
        case 'checks':
            return 'The seller can repack and submit again. The time to ship keeps running.';
        case 'disputes':
            return disputeConsequence(item, verdict);
    }
}
