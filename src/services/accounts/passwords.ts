import {
    fieldErrors,
    LIMITS,
    passwordFault,
    signUpErrors,
    type BodyOf,
    type Credentials,
    type Session,
    type SignUpInput,
    type User
} from '@vintage-parts/contract';
import bcrypt from 'bcrypt';
import { assertValid, invalid, Refusal, transact, type Context } from '../kernel';
import { endSessions, startSession } from './sessions';
import { lockAccount, lockUser, toUser, type Actor } from './users';

export const hashPassword = ({ settings }: Context, password: string): Promise<string> =>
    bcrypt.hash(password.normalize('NFC'), settings.passwordCost);

/** Takes as long without a hash as with one, so that timing does not reveal who has an account. */
async function passwordMatches(ctx: Context, typed: string, hash: string | null | undefined): Promise<boolean> {
    const password = typed.normalize('NFC');
    if (hash && Buffer.byteLength(password) <= LIMITS.passwordLength.maxBytes) return bcrypt.compare(password, hash);
    await hashPassword(ctx, password);
    return false;
}

export async function signUp(ctx: Context, input: SignUpInput): Promise<Session> {
    assertValid(signUpErrors(input));
    const { email, display_name, country } = input;
    const password_hash = await hashPassword(ctx, input.password);
    return transact(ctx, async (tx) => {
        const account = await tx.db
            .insertInto('users')
            .values({ email, display_name, country, password_hash, created_at: tx.now })
            .onConflict((conflict) => conflict.column('email').doNothing())
            .returningAll()
            .executeTakeFirstOrThrow(() =>
                invalid({ email: 'This address is in use. Sign in, or ask for a sign-in link.' })
            );
        return startSession(tx, account, 'password');
    });
}

export async function signIn(ctx: Context, { email, password }: Credentials): Promise<Session> {
    const wrong = new Refusal('unauthenticated', 'The email address or the password is wrong.');
    const found = await ctx.db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
    if (!(await passwordMatches(ctx, password, found?.password_hash)) || !found) throw wrong;
    return transact(ctx, async (tx) => {
        // The password may have been ended while it was being checked.
        const account = await lockUser(tx, found.id, 'share');
        if (!account || account.password_hash !== found.password_hash) throw wrong;
        return startSession(tx, account, 'password');
    });
}

/** Sets a new password and ends the account's other sessions. */
export async function changePassword(ctx: Context, actor: Actor, input: BodyOf<'PUT /me/password'>): Promise<User> {
    const proven =
        !toUser(actor).needs_current_password ||
        (await passwordMatches(ctx, input.current_password ?? '', actor.password_hash));
    assertValid(
        fieldErrors({
            current_password: !proven && 'This is not your current password.',
            password: passwordFault(input.password)
        })
    );
    const password_hash = await hashPassword(ctx, input.password);
    await transact(ctx, async (tx) => {
        const account = await lockAccount(tx, actor.id, 'update');
        if (account.password_hash !== actor.password_hash) {
            throw new Refusal('wrong_state', 'The password was changed somewhere else just now.');
        }
        await tx.db.updateTable('users').set({ password_hash }).where('id', '=', actor.id).execute();
        await endSessions(tx, actor.id, actor.session.tokenHash);
    });
    return toUser({ ...actor, password_hash });
}
