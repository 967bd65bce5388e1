import type { Decision, Page, PageQuery, Queue, SellerHistory } from '@vintage-parts/contract';
import { sql } from 'kysely';
import { readAccount, type Account } from '../accounts';
import { newestFirst, type Reader, type Tx } from '../kernel';
import { sellerSummary } from '../sellers';

type Entry = Pick<Decision, 'queue' | 'subject_id' | 'subject_title' | 'verdict' | 'reason'>;

export async function logDecision(tx: Tx, reviewer: Account, sellerId: string, entry: Entry): Promise<Decision> {
    const decision = { ...entry, id: crypto.randomUUID(), reviewer_id: reviewer.id, created_at: tx.now };
    await tx.db
        .insertInto('decisions')
        .values({ ...decision, seller_id: sellerId })
        .execute();
    return { ...decision, reviewer_name: reviewer.display_name };
}

const decisions = ({ db }: Reader) =>
    db
        .selectFrom('decisions')
        .innerJoin('users', 'users.id', 'reviewer_id')
        .select(['decisions.id', 'seq', 'queue', 'subject_id', 'subject_title', 'verdict', 'reason', 'reviewer_id'])
        .select(['display_name as reviewer_name', 'decisions.created_at']);

export const listDecisions = (ctx: Reader, page: PageQuery): Promise<Page<Decision>> =>
    newestFirst(decisions(ctx), page);

export async function sellerHistory(ctx: Reader, sellerId: string): Promise<SellerHistory> {
    const count = (queue: Queue, ...verdicts: Decision['verdict'][]) => sql<number>`(
        select count(*) from decisions where seller_id = ${sellerId} and queue = ${queue} and verdict = any(${verdicts})
    )`;
    const [seller, recent, totals] = await Promise.all([
        readAccount(ctx, sellerId),
        newestFirst(decisions(ctx).where('seller_id', '=', sellerId), { limit: 5 }),
        ctx.db
            .selectNoFrom([
                count('listings', 'approve').as('approved_listings'),
                count('listings', 'reject', 'take_down').as('rejected_listings'),
                count('disputes', 'approve').as('disputes_lost')
            ])
            .executeTakeFirstOrThrow()
    ]);
    return {
        ...sellerSummary(seller),
        ...totals,
        email: seller.email,
        member_since: seller.created_at,
        recent_decisions: recent.items
    };
}
