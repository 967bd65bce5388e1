import { cleanReference, payoutErrors, type PayoutDetails, type PayoutInput } from '@vintage-parts/contract';
import { lockAccount, type Account } from '../accounts';
import { askProvider, assertValid, invalid, transact, type Context, type Reader } from '../kernel';
import { moneyOwedTo, resumePayouts } from '../ledger';

export async function readPayoutDetails(ctx: Reader, seller: Account): Promise<PayoutDetails> {
    const payouts = (await moneyOwedTo(ctx, seller.id)).filter(({ kind }) => kind === 'payout');
    return { last4: seller.payout_last4, owed: payouts.map(({ kind, ...amount }) => amount) };
}

/** The details go to the gateway. We keep its reference and the last four characters. */
export async function savePayoutDetails(ctx: Context, userId: string, input: PayoutInput): Promise<PayoutDetails> {
    assertValid(payoutErrors(input));
    const account_number = cleanReference(input.account_number);
    const saved = await askProvider(
        ctx,
        'payment service',
        ctx.gateway.savePayoutAccount({ ...input, account_number, userId })
    );
    if ('refused' in saved) throw invalid({ account_number: saved.refused });
    return transact(ctx, async (tx) => {
        const seller = await lockAccount(tx, userId, 'update');
        const details = { payout_ref: saved.reference, payout_last4: account_number.slice(-4) };
        await tx.db.updateTable('users').set(details).where('id', '=', userId).execute();
        await resumePayouts(tx, userId);
        return readPayoutDetails(tx, { ...seller, ...details });
    });
}
