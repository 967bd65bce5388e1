import type { Notification, NotificationKind, Page, PageQuery } from '@vintage-parts/contract';
import { sql } from 'kysely';
import { insertRows, newestFirst, notFound, writeTogether, type Reader, type Tx, type Write } from '../kernel';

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

export function noticeWrites(tx: Tx, notices: Notice[]): Write[] {
    const rows = notices.map(({ email, ...notice }) => ({
        ...notice,
        mail_due_at: email ? tx.now : null,
        created_at: tx.now
    }));
    return rows.length ? [insertRows('notifications', rows)] : [];
}

export async function notify(tx: Tx, notices: Notice[]): Promise<void> {
    await writeTogether(tx, noticeWrites(tx, notices));
}

/** For every reviewer but the order's own buyer and seller, in the app and by email. */
export async function reviewerNotices(tx: Tx, parties: string[], title: string, body: string): Promise<Notice[]> {
    const reviewers = await tx.db.selectFrom('users').select('id').where('is_reviewer', 'is', true).execute();
    const impartial = reviewers.filter(({ id }) => !parties.includes(id));
    return impartial.map(({ id }) => ({ user_id: id, kind: 'review_needed', title, body, email: true }));
}

export function listNotifications({ db }: Reader, userId: string, page: PageQuery): Promise<Page<Notification>> {
    const inbox = db
        .selectFrom('notifications')
        .select(['id', 'seq', 'kind', 'title', 'body', 'order_id', 'listing_id', 'read', 'created_at'])
        .where('user_id', '=', userId);
    return newestFirst(inbox, page);
}

// Not a parameter, so that a kept plan can use the index of unread rows.
const UNREAD = sql<boolean>`not read`;

/** Counts no further than 100, since a badge shows "99+". */
export async function countUnread({ db }: Reader, userId: string): Promise<number> {
    const unread = db.selectFrom('notifications').select('seq').where('user_id', '=', userId).where(UNREAD);
    return (await unread.limit(100).execute()).length;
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
        .where('user_id', '=', userId)
        .where(UNREAD)
        .where('seq', '<=', newest.seq)
        .execute();
}
