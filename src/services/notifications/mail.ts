import type { Timestamp } from '@vintage-parts/contract';
import { sql } from 'kysely';
import type { Row } from '../../config/tables';
import { claimDueRows, retryTime, type Context } from '../kernel';

// About a week at one try every ten minutes. An address that fails for so long is dead; the inbox keeps the notice.
const MAX_ATTEMPTS = 1000;

function pageFor({ kind, order_id }: Row<'notifications'>): string {
    if (order_id) return `/orders/${order_id}`;
    return kind === 'review_needed' ? '/review' : '/notifications';
}

/** Sends one notice, and returns when to try it again, or null if there is no need. */
async function mail(ctx: Context, notice: Row<'notifications'>, to?: string | null): Promise<Timestamp | null> {
    const text = `${notice.body}\n\n${ctx.settings.publicUrl}${pageFor(notice)}\n`;
    try {
        if (to) await ctx.mailer.send({ to, subject: notice.title, text });
        return null;
    } catch (err) {
        ctx.log.warn({ err, id: notice.id }, 'Mail could not be sent');
        return notice.mail_attempts < MAX_ATTEMPTS ? retryTime(ctx.clock.now(), notice.mail_attempts, 600) : null;
    }
}

async function mailTogether(ctx: Context, notices: Row<'notifications'>[]): Promise<void> {
    const users = await ctx.db
        .selectFrom('users')
        .select(['id', 'email'])
        .where('id', '=', sql<string>`any(${notices.map(({ user_id }) => user_id)}::uuid[])`)
        .execute();
    const addresses = new Map(users.map(({ id, email }) => [id, email]));
    const retries = await Promise.all(notices.map((notice) => mail(ctx, notice, addresses.get(notice.user_id))));
    await sql`
        update notifications set mail_due_at = tried.retry_at
        from unnest(${notices.map(({ id }) => id)}::uuid[], ${retries}::timestamptz[]) tried (id, retry_at)
        where notifications.id = tried.id`.execute(ctx.db);
}

export async function mailNotifications(ctx: Context): Promise<void> {
    for (;;) {
        const notices = await claimDueRows(ctx, {
            table: 'notifications',
            dueColumn: 'mail_due_at',
            leaseSeconds: 60,
            onClaim: sql`mail_attempts = mail_attempts + 1`
        });
        if (!notices.length) return;
        await mailTogether(ctx, notices);
    }
}
