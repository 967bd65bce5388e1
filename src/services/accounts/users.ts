import { cleanEmail, profileErrors, type ProfileInput, type User } from '@vintage-parts/contract';
import { SetupError } from '../../config/setup-error';
import type { Row } from '../../config/tables';
import { assertValid, Refusal, type Reader, type Tx } from '../kernel';

export type Account = Row<'users'>;

/** Someone who is signed in. */
export interface Actor extends Account {
    session: {
        tokenHash: string;
        /** Made by a magic link a short while ago, which proves as much as the current password. */
        freshFromLink: boolean;
    };
}

export const signedOut = (): Refusal => new Refusal('unauthenticated', 'Sign in to continue.');

export function toUser(actor: Actor): User {
    const { id, email, display_name, country, is_seller, seller_status, is_reviewer, email_verified, created_at } =
        actor;
    return {
        id,
        email: email ?? '',
        display_name,
        country,
        is_seller,
        seller_status,
        is_reviewer,
        email_verified,
        needs_current_password: actor.password_hash !== null && !actor.session.freshFromLink,
        created_at
    };
}

export const readAccount = ({ db }: Reader, id: string): Promise<Account> =>
    db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

/** With `share`, the account cannot be revoked or deleted until the transaction ends. */
export function lockUser({ db }: Tx, id: string, mode: 'share' | 'update'): Promise<Account | undefined> {
    const user = db.selectFrom('users').selectAll().where('id', '=', id);
    return (mode === 'share' ? user.forShare() : user.forNoKeyUpdate()).executeTakeFirst();
}

/** Locks the signed-in user's own account, which may have been deleted since the request began. */
export async function lockAccount(tx: Tx, id: string, mode: 'share' | 'update'): Promise<Account> {
    const account = await lockUser(tx, id, mode);
    if (!account || account.deleted_at) throw signedOut();
    return account;
}

export async function updateProfile({ db }: Reader, actor: Actor, edit: Partial<ProfileInput>): Promise<User> {
    const errors = profileErrors({ display_name: '', country: '', ...edit });
    assertValid(Object.fromEntries(Object.entries(errors).filter(([field]) => field in edit)));
    if (!Object.keys(edit).length) return toUser(actor);
    const account = await db
        .updateTable('users')
        .set(edit)
        .where('id', '=', actor.id)
        .where('deleted_at', 'is', null)
        .returningAll()
        .executeTakeFirstOrThrow(signedOut);
    return toUser({ ...actor, ...account });
}

/** For the command line only. No request can set this flag. */
export async function setReviewer({ db }: Reader, email: string, isReviewer: boolean): Promise<void> {
    const account = await db.selectFrom('users').selectAll().where('email', '=', cleanEmail(email)).executeTakeFirst();
    if (!account) throw new SetupError(`No account has the address ${email}.`);
    if (isReviewer && !account.email_verified) {
        throw new SetupError(`${email} is not verified yet. Its owner must sign in once with a magic link.`);
    }
    await db.updateTable('users').set({ is_reviewer: isReviewer }).where('id', '=', account.id).execute();
}
