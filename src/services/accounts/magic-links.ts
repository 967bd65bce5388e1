import { emailFault, fieldErrors, hoursAfter, type Session } from '@vintage-parts/contract';
import type { Row } from '../../config/tables';
import { assertValid, Refusal, transact, workDueRows, type Context } from '../kernel';
import { endSessions, hashToken, newToken, startSession } from './sessions';
import type { Actor } from './users';

const LINK_MINUTES = 15;
// How long a link waits for the mail server to come back.
const UNSENT_HOURS = 24;

export async function requestMagicLink({ db, clock }: Context, email: string): Promise<void> {
    assertValid(fieldErrors({ email: emailFault(email) }));
    const now = clock.now();
    await db
        .insertInto('magic_links')
        .values({ email, mail_due_at: now, expires_at: hoursAfter(now, UNSENT_HOURS) })
        .execute();
}

async function mailLink({ db, clock, mailer, settings }: Context, { id, email }: Row<'magic_links'>): Promise<void> {
    const token = newToken();
    const link = db.updateTable('magic_links').where('id', '=', id);
    await link.set({ token_hash: hashToken(token) }).execute();
    await mailer.send({
        to: email,
        subject: 'Your sign-in link for Vintage Parts',
        text:
            `Open this link to sign in. It works once, for ${LINK_MINUTES} minutes.\n\n` +
            `${settings.publicUrl}/sign-in?token=${token}\n\nIf you did not ask for it, you can ignore this mail.\n`
    });
    await link.set({ mail_due_at: null, expires_at: hoursAfter(clock.now(), LINK_MINUTES / 60) }).execute();
}

export const mailMagicLinks = (ctx: Context): Promise<void> =>
    workDueRows(ctx, { table: 'magic_links', dueColumn: 'mail_due_at', leaseSeconds: 45 }, (link) =>
        mailLink(ctx, link)
    );

/** Signs up an unknown address, and verifies a known one. */
export function redeemMagicLink(ctx: Context, token: string, signedIn: Actor | null): Promise<Session> {
    return transact(ctx, async (tx) => {
        const { email } = await tx.db
            .deleteFrom('magic_links')
            .where('token_hash', '=', hashToken(token))
            .where('expires_at', '>', tx.now)
            .returning('email')
            .executeTakeFirstOrThrow(
                () => new Refusal('unauthenticated', 'This link has been used or has expired. Ask for a new one.')
            );
        const known = await tx.db
            .insertInto('users')
            // Sellers and reviewers see this name, so it is not taken from the address.
            .values({ email, display_name: 'New member', created_at: tx.now })
            .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
            .returningAll()
            .executeTakeFirstOrThrow();

        // Someone else may have registered the address before its owner came.
        const takenOver = !known.email_verified && signedIn?.id !== known.id;
        if (takenOver) await endSessions(tx, known.id);
        const changes = { email_verified: true, password_hash: takenOver ? null : known.password_hash };
        await tx.db.updateTable('users').set(changes).where('id', '=', known.id).execute();
        return startSession(tx, { ...known, ...changes }, 'link');
    });
}
