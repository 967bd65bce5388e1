import type { Amounts } from '@vintage-parts/contract';
import { insertRows, type Tx, type Write } from '../kernel';

export type LedgerAccount =
    'gateway' | 'escrow' | 'proceeds' | 'owed_to_buyer' | 'owed_to_seller' | 'owed_to_forwarder' | 'platform';

export interface PricedOrder extends Amounts {
    id: string;
    buyer_id: string;
    seller_id: string;
}

const total = (order: Amounts) => order.total_cents;
const items = (order: Amounts) => order.item_cents * order.qty;
const shipping = (order: Amounts) => order.shipping_cents;
const fee = (order: Amounts) => order.fee_cents;

/** Every way that money moves. An order has at most one entry of each kind. */
export const MOVEMENTS = {
    charge: { from: 'gateway', to: 'escrow', amount: total },
    release: { from: 'escrow', to: 'proceeds', amount: total },
    seller_share: { from: 'proceeds', to: 'owed_to_seller', amount: items },
    forwarder_share: { from: 'proceeds', to: 'owed_to_forwarder', amount: shipping },
    fee: { from: 'proceeds', to: 'platform', amount: fee },
    return: { from: 'escrow', to: 'owed_to_buyer', amount: total },
    shipping_expense: { from: 'platform', to: 'owed_to_forwarder', amount: shipping },
    compensation: { from: 'platform', to: 'owed_to_seller', amount: items },
    refund: { from: 'owed_to_buyer', to: 'gateway', amount: total },
    payout: { from: 'owed_to_seller', to: 'gateway', amount: items }
} as const satisfies Record<string, { from: LedgerAccount; to: LedgerAccount; amount(order: Amounts): number }>;

export type Movement = keyof typeof MOVEMENTS;

export function ledgerEntries(tx: Tx, order: PricedOrder, kinds: Movement[]): Write {
    const entries = kinds.map((kind) => ({
        order_id: order.id,
        kind,
        from_account: MOVEMENTS[kind].from,
        to_account: MOVEMENTS[kind].to,
        amount_cents: MOVEMENTS[kind].amount(order),
        currency: order.currency,
        created_at: tx.now
    }));
    return insertRows(
        'ledger_entries',
        entries.filter((entry) => entry.amount_cents > 0)
    );
}
