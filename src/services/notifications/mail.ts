import type { Row } from '../../config/tables';
import { retryTime, workDueRows, type Context } from '../kernel';

// About a week at one try every ten minutes. An address that fails for so long is dead; the inbox keeps the notice.
const MAX_ATTEMPTS = 1000;

function pageFor({ kind, order_id }: Row<'notifications'>): string {
    if (order_id) return `/orders/${order_id}`;
    return kind === 'review_needed' ? '/review' : '/notifications';
}

async function mail(ctx: Context, notice: Row<'notifications'>): Promise<void> {
    const { db, mailer, settings } = ctx;
    const { email } = await db
        .selectFrom('users')
        .select('email')
        .where('id', '=', notice.user_id)
        .executeTakeFirstOrThrow();
    const attempts = notice.mail_attempts + 1;
    let retryAt = null;
    try {
        const text = `${notice.body}\n\n${settings.publicUrl}${pageFor(notice)}\n`;
        if (email) await mailer.send({ to: email, subject: notice.title, text });
    } catch (err) {
        ctx.log.warn({ err, id: notice.id }, 'Mail could not be sent');
        if (attempts < MAX_ATTEMPTS) retryAt = retryTime(ctx.clock.now(), attempts, 600);
    }
    await db
        .updateTable('notifications')
        .set({ mail_due_at: retryAt, mail_attempts: attempts })
        .where('id', '=', notice.id)
        .execute();
}

export const mailNotifications = (ctx: Context): Promise<void> =>
    workDueRows(ctx, { table: 'notifications', dueColumn: 'mail_due_at', leaseSeconds: 60 }, (notice) =>
        mail(ctx, notice)
    );
