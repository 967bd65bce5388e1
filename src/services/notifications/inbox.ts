import type { Notification, NotificationKind, Page, PageQuery } from '@vintage-parts/contract';
import { newestFirst, notFound, type Reader, type Tx } from '../kernel';

export interface Notice {
    user_id: string;
    kind: NotificationKind;
    title: string;
    body: string;
    order_id?: string;
    listing_id?: string;
    /** Emails it too, because a closed app hears nothing. */
    email?: boolean;
}

export async function notify(tx: Tx, notices: Notice[]): Promise<void> {
    if (!notices.length) return;
    const rows = notices.map(({ email, ...notice }) => ({
        ...notice,
        mail_due_at: email ? tx.now : null,
        created_at: tx.now
    }));
    await tx.db.insertInto('notifications').values(rows).execute();
}

/** Tells every reviewer but the order's own buyer and seller, in the app and by email. */
export async function notifyReviewers(tx: Tx, parties: string[], title: string, body: string): Promise<void> {
    const reviewers = await tx.db.selectFrom('users').select('id').where('is_reviewer', 'is', true).execute();
    const impartial = reviewers.filter(({ id }) => !parties.includes(id));
    await notify(
        tx,
        impartial.map(({ id }) => ({ user_id: id, kind: 'review_needed', title, body, email: true }))
    );
}

export function listNotifications({ db }: Reader, userId: string, page: PageQuery): Promise<Page<Notification>> {
    const inbox = db
        .selectFrom('notifications')
        .select(['id', 'seq', 'kind', 'title', 'body', 'order_id', 'listing_id', 'read', 'created_at'])
        .where('user_id', '=', userId);
    return newestFirst(inbox, page);
}

const unread = ({ db }: Reader, userId: string) =>
    db.selectFrom('notifications').select('id').where('user_id', '=', userId).where('read', '=', false);

/** Counts no further than 100, since a badge shows "99+". */
export async function countUnread(ctx: Reader, userId: string): Promise<number> {
    return (await unread(ctx, userId).limit(100).execute()).length;
}

export async function markReadThrough(ctx: Reader, userId: string, id: string): Promise<void> {
    const newest = await ctx.db
        .selectFrom('notifications')
        .select('seq')
        .where('id', '=', id)
        .where('user_id', '=', userId)
        .executeTakeFirstOrThrow(() => notFound('notification'));
    await ctx.db
        .updateTable('notifications')
        .set({ read: true })
        .where('id', 'in', unread(ctx, userId).where('seq', '<=', newest.seq))
        .execute();
}
