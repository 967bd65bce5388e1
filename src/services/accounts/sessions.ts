import { hoursAfter, type Session } from '@vintage-parts/contract';
import { createHash, randomBytes } from 'node:crypto';
import { realTime } from '../../config/clock';
import type { Database } from '../../config/database';
import { fixedQuery } from '../../config/fixed-query';
import { fromJson, jsonRow } from '../../config/json-row';
import type { Reader } from '../kernel';
import { toUser, type Account, type Actor } from './users';

const SESSION_HOURS = 90 * 24;
const FRESH_LINK_HOURS = 1;

export const newToken = (): string => randomBytes(32).toString('base64url');

export const hashToken = (token: string): string => createHash('sha256').update(token).digest('base64url');

const hoursAgo = (hours: number) => hoursAfter(realTime(), -hours);

export async function startSession({ db }: Reader, account: Account, by: 'password' | 'link'): Promise<Session> {
    const token = newToken();
    const session = { tokenHash: hashToken(token), freshFromLink: by === 'link' };
    await db
        .insertInto('sessions')
        .values({ token_hash: session.tokenHash, user_id: account.id, by_link: by === 'link', created_at: realTime() })
        .execute();
    return { token, user: toUser({ ...account, session }) };
}

const selectSession = fixedQuery((db: Database, { tokenHash }: { tokenHash: string }) =>
    db
        .selectFrom('sessions')
        .innerJoin('users', 'users.id', 'sessions.user_id')
        .select([jsonRow('users'), 'by_link', 'sessions.created_at as signed_in_at'])
        .where('token_hash', '=', tokenHash)
);

export async function findActor({ db }: Reader, token: string): Promise<Actor | null> {
    const tokenHash = hashToken(token);
    const [found] = await selectSession(db, { tokenHash });
    if (!found || found.row.deleted_at || found.signed_in_at < hoursAgo(SESSION_HOURS)) return null;
    const freshFromLink = found.by_link && found.signed_in_at > hoursAgo(FRESH_LINK_HOURS);
    return { ...fromJson(found.row), session: { tokenHash, freshFromLink } };
}

export async function signOut({ db }: Reader, actor: Actor): Promise<void> {
    await db.deleteFrom('sessions').where('token_hash', '=', actor.session.tokenHash).execute();
}

export async function endSessions({ db }: Reader, userId: string, exceptTokenHash = ''): Promise<void> {
    await db.deleteFrom('sessions').where('user_id', '=', userId).where('token_hash', '<>', exceptTokenHash).execute();
}

export async function removeExpiredCredentials({ db, clock }: Reader): Promise<void> {
    await db.deleteFrom('sessions').where('created_at', '<', hoursAgo(SESSION_HOURS)).execute();
    await db.deleteFrom('magic_links').where('expires_at', '<', clock.now()).execute();
    await db.deleteFrom('rate_limits').where('resets_at', '<', realTime()).execute();
}
