import { formatMoney } from '@vintage-parts/contract';
import type { Context } from './services/kernel';
import { findMismatches, readBalances, stuckTransfers, type LedgerAccount } from './services/ledger';

const HEADINGS: Partial<Record<LedgerAccount, string>> = {
    escrow: 'Held in escrow',
    owed_to_buyer: 'Owed to buyers',
    owed_to_seller: 'Owed to sellers',
    owed_to_forwarder: 'Owed to forwarders',
    platform: 'Fees less expenses'
};

/** Prints what is held and owed per currency, and returns whether the books agree. */
export async function printBooks(ctx: Context): Promise<boolean> {
    const balances = await readBalances(ctx);
    for (const currency of new Set(balances.map((row) => row.currency))) {
        console.log(currency);
        for (const [account, heading] of Object.entries(HEADINGS)) {
            const cents = balances.find((row) => row.currency === currency && row.account === account)?.amount_cents;
            console.log(`  ${heading.padEnd(20)}${formatMoney(cents ?? 0, currency).padStart(18)}`);
        }
    }
    for (const { order_id, kind, amount_cents, currency, failure } of await stuckTransfers(ctx)) {
        const cause = failure ?? 'The gateway has not settled it.';
        console.log(`Waiting: a ${kind} of ${formatMoney(amount_cents, currency)} for order ${order_id}. ${cause}`);
    }
    const mismatches = await findMismatches(ctx);
    console.log(mismatches.join('\n') || 'The ledger, the orders and the gateway agree.');
    return mismatches.length === 0;
}
