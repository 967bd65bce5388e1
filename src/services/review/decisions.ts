import {
    fieldErrors,
    needsReason,
    ORDER_STEPS,
    reasonFault,
    stepRefusal,
    type Decision,
    type DecisionInput,
    type Queue,
    type ReviewCase
} from '@vintage-parts/contract';
import { lockUser, type Account } from '../accounts';
import { applyTimers } from '../escrow';
import { assertValid, notFound, Refusal, transact, type Context, type Tx } from '../kernel';
import { rejectAllListings } from '../listings';
import { takeStep } from '../orders';
import { decideApplication, latestApplication } from '../sellers';
import { logDecision, sellerHistory } from './log';
import { LOCK_SUBJECT, type Subject } from './subjects';

function assertImpartial(reviewer: Account, { sellerId, buyerId }: Pick<Subject, 'sellerId' | 'buyerId'>): void {
    if (reviewer.id === sellerId || reviewer.id === buyerId) {
        throw new Refusal('conflict_of_interest', 'This case is your own, so another reviewer must take it.');
    }
}

async function lockFor(tx: Tx, reviewer: Account, queue: Queue, id: string): Promise<Subject> {
    const subject = await LOCK_SUBJECT[queue](tx, id);
    assertImpartial(reviewer, subject);
    return subject;
}

const assertReason = (reason: string | null, needed = true) =>
    assertValid(fieldErrors({ reason: reasonFault(reason, needed) }));

/** Read under the item's lock, so that the version is that of exactly what is shown. */
export async function readCase(ctx: Context, reviewer: Account, queue: Queue, id: string): Promise<ReviewCase> {
    const { sellerId, ...item } = await transact(ctx, async (tx) => {
        const { version, open, sellerId, evidence } = await lockFor(tx, reviewer, queue, id);
        return { id, version, open, sellerId, ...(await evidence()) };
    });
    return { ...item, seller: await sellerHistory(ctx, sellerId) };
}

export function decide(
    ctx: Context,
    reviewer: Account,
    { queue, id, verdict }: { queue: Queue; id: string; verdict: 'approve' | 'reject' },
    { version, reason = null }: DecisionInput
): Promise<Decision> {
    return transact(ctx, async (tx) => {
        const subject = await lockFor(tx, reviewer, queue, id);
        assertReason(reason, needsReason(queue, verdict));
        if (!subject.open) throw new Refusal('wrong_state', 'This has already been decided or withdrawn.');
        if (subject.version !== version)
            throw new Refusal('stale_version', 'This has changed since you opened it. Look at it again.');
        await subject.decide({ approved: verdict === 'approve', reason, reviewerId: reviewer.id });
        return logDecision(tx, reviewer, subject.sellerId, {
            queue,
            subject_id: id,
            subject_title: subject.title,
            verdict,
            reason
        });
    });
}

export function takeDownListing(ctx: Context, reviewer: Account, id: string, reason: string): Promise<Decision> {
    return transact(ctx, async (tx) => {
        const subject = await lockFor(tx, reviewer, 'listings', id);
        assertReason(reason);
        await subject.decide({ approved: false, reason, reviewerId: reviewer.id });
        const entry = {
            queue: 'listings',
            subject_id: id,
            subject_title: subject.title,
            verdict: 'take_down',
            reason
        } as const;
        return logDecision(tx, reviewer, subject.sellerId, entry);
    });
}

async function withdrawUnshippedOrders(tx: Tx, sellerId: string): Promise<void> {
    const orders = await tx.db
        .selectFrom('orders')
        .selectAll()
        .where('seller_id', '=', sellerId)
        .where('status', 'in', ORDER_STEPS.withdraw.from)
        .orderBy('seq')
        .forNoKeyUpdate()
        .execute();
    for (const locked of orders) {
        const order = await applyTimers(tx, locked);
        if (!stepRefusal(order, 'withdraw')) await takeStep(tx, order, 'withdraw');
    }
}

/** The seller's listings leave sale and their unshipped orders are refunded. Shipped orders run on. */
export function revokeSeller(ctx: Context, reviewer: Account, sellerId: string, reason: string): Promise<Decision> {
    return transact(ctx, async (tx) => {
        assertImpartial(reviewer, { sellerId });
        const seller = await lockUser(tx, sellerId, 'update');
        if (!seller) throw notFound('seller');
        assertReason(reason);
        if (!seller.is_seller) throw new Refusal('wrong_state', 'This person is not an approved seller.');
        const application = await latestApplication(tx, sellerId);
        await decideApplication(tx, application, { approved: false, reason, reviewerId: reviewer.id });
        await withdrawUnshippedOrders(tx, sellerId);
        await rejectAllListings(tx, sellerId, reason);
        const entry = {
            queue: 'sellers',
            subject_id: sellerId,
            subject_title: application.business_name,
            verdict: 'revoke',
            reason
        } as const;
        return logDecision(tx, reviewer, sellerId, entry);
    });
}
