import { randomUUID } from 'node:crypto';
import { setReviewer } from '../../src/services/accounts';
import { PASSWORD } from '../support/market';
import { invalidField, refusal } from '../support/refusal';
import { signInLink } from '../support/sign-in-link';
import { startTestServer } from '../support/test-server';

let server, market;
beforeAll(async () => {
    ({ market } = server = await startTestServer({ rateLimited: true }));
    await market.reviewer();
});
beforeEach(() => server.ctx.db.deleteFrom('rate_limits').execute());
afterAll(() => server.stop());

const NEW_PASSWORD = 'points-gap-15-thou';
const SIGNED_OUT = refusal(401, 'unauthenticated');
const newEmail = () => `${randomUUID()}@example.com`;
const signIn = (email, password = PASSWORD) => market.attempt(null, 'POST /auth/sign-in', { email, password });
const askForLink = (email) => market.attempt(null, 'POST /auth/magic-link', { email });
const redeem = (token, person = null) => market.attempt(person, 'POST /auth/magic-link/redeem', { token });
const me = (person) => market.attempt(person, 'GET /me');

async function mailedToken(email) {
    await askForLink(email);
    return (await signInLink(market, email)).split('token=')[1];
}

describe('passwords', () => {
    test('an email is one account whatever its case and spaces', async () => {
        const { user } = await market.buyer();
        const email = ` ${user.email.toUpperCase()} `;
        expect((await signIn(email)).body.user.id).toBe(user.id);
        const again = { email, password: PASSWORD, display_name: 'Sample Rider', country: 'us' };
        expect(await market.attempt(null, 'POST /auth/sign-up', again)).toMatchObject(invalidField('email'));
    });

    test('a wrong password and an unknown address get the same answer', async () => {
        const { user } = await market.buyer();
        const { message } = (await signIn(user.email, NEW_PASSWORD)).body.error;
        expect(await signIn(newEmail())).toMatchObject(refusal(401, 'unauthenticated', { message }));
    });

    test('every character counts, however its accents are typed', async () => {
        const password = 'é'.repeat(36);
        const { user } = await market.buyer({ password });
        expect((await signIn(user.email, password.normalize('NFD'))).status).toBe(200);
        expect(await signIn(user.email, `${password}x`)).toMatchObject(SIGNED_OUT);
    });

    test('a change needs the current password and ends the other sessions', async () => {
        const person = await market.buyer();
        const elsewhere = (await signIn(person.user.email)).body;
        expect(await market.attempt(person, 'PUT /me/password', { password: NEW_PASSWORD })).toMatchObject(
            invalidField('current_password')
        );
        await market.call(person, 'PUT /me/password', { password: NEW_PASSWORD, current_password: PASSWORD });
        expect([await me(person), await me(elsewhere)]).toMatchObject([{ status: 200 }, SIGNED_OUT]);
        expect([await signIn(person.user.email, NEW_PASSWORD), await signIn(person.user.email)]).toMatchObject([
            { status: 200 },
            SIGNED_OUT
        ]);
    });

    test('signing out ends only that session', async () => {
        const person = await market.buyer();
        const elsewhere = (await signIn(person.user.email)).body;
        await market.call(person, 'POST /auth/sign-out');
        expect([await me(person), await me(elsewhere)]).toMatchObject([SIGNED_OUT, { status: 200 }]);
    });
});

describe('a magic link', () => {
    test('signs up an unknown address, and works once even when sent twice at once', async () => {
        const email = newEmail();
        const token = await mailedToken(email);
        const replies = (await Promise.all([redeem(token), redeem(token)])).sort((a, b) => a.status - b.status);
        expect(replies).toMatchObject([{ body: { user: { email, email_verified: true } } }, SIGNED_OUT]);
    });

    test('lasts 15 minutes', async () => {
        const [early, late] = [await mailedToken(newEmail()), await mailedToken(newEmail())];
        await market.advance(14 / 60);
        expect((await redeem(early)).status).toBe(200);
        await server.ctx.clock.advance(1 / 60);
        expect(await redeem(late)).toMatchObject(SIGNED_OUT);
    });

    test('is stored hashed, as sessions are', async () => {
        const person = await market.buyer();
        const token = await mailedToken(person.user.email);
        for (const [table, secret] of [
            ['magic_links', token],
            ['sessions', person.token]
        ]) {
            const stored = JSON.stringify(await server.ctx.db.selectFrom(table).selectAll().execute());
            expect(stored).toContain('token_hash');
            expect(stored).not.toContain(secret);
        }
    });

    test('shuts out whoever registered the address before its owner came', async () => {
        const squatter = await market.buyer();
        const owner = (await redeem(await mailedToken(squatter.user.email))).body;
        expect([await me(owner), await me(squatter), await signIn(squatter.user.email)]).toMatchObject([
            { status: 200 },
            SIGNED_OUT,
            SIGNED_OUT
        ]);
    });

    test('keeps the password of someone signed in, who can later replace a forgotten one', async () => {
        const person = await market.buyer();
        const { email } = person.user;
        await redeem(await mailedToken(email), person);
        const byLink = (await redeem(await mailedToken(email))).body;
        expect([await me(person), await signIn(email)]).toMatchObject([{ status: 200 }, { status: 200 }]);
        await market.call(byLink, 'PUT /me/password', { password: NEW_PASSWORD });
        expect((await signIn(email, NEW_PASSWORD)).status).toBe(200);
    });

    test('must have verified an account before it is made a reviewer', async () => {
        const person = await market.buyer();
        await expect(setReviewer(server.ctx, person.user.email, true)).rejects.toThrow('not verified');
        await redeem(await mailedToken(person.user.email), person);
        await setReviewer(server.ctx, person.user.email, true);
        expect((await me(person)).body.is_reviewer).toBe(true);
    });
});

describe('rate limits', () => {
    const statusesOf = async (times, attempt) =>
        (await Promise.all(Array.from({ length: times }, attempt))).map(({ status }) => status).sort();

    test('ten wrong passwords stop sign-in for that address only, until the window ends', async () => {
        const [{ user }, other] = [await market.buyer(), await market.buyer()];
        expect(await statusesOf(12, () => signIn(user.email, NEW_PASSWORD))).toEqual([
            ...Array(10).fill(401),
            429,
            429
        ]);
        expect(await signIn(user.email.toUpperCase())).toMatchObject(refusal(429, 'rate_limited'));
        expect((await signIn(other.user.email)).status).toBe(200);
        await server.ctx.db
            .updateTable('rate_limits')
            .set({ resets_at: new Date(0).toISOString() })
            .execute();
        expect((await signIn(user.email)).status).toBe(200);
    });

    test('an address is sent five links at most', async () => {
        const email = newEmail();
        expect(await statusesOf(6, () => askForLink(email))).toEqual([...Array(5).fill(202), 429]);
    });

    test('a session can guess its password ten times at most', async () => {
        const [person, other] = [await market.buyer(), await market.buyer()];
        const change = (who, current_password) =>
            market.attempt(who, 'PUT /me/password', { password: NEW_PASSWORD, current_password });
        expect(await statusesOf(11, () => change(person, 'a wrong guess'))).toEqual([...Array(10).fill(422), 429]);
        expect((await change(other, PASSWORD)).status).toBe(200);
    });

    test('one person may upload 600 files', async () => {
        const [person, other] = [await market.buyer(), await market.buyer()];
        await market.upload(person, 'listing');
        await server.ctx.db.updateTable('rate_limits').set({ hits: 599 }).execute();
        await market.upload(person, 'listing');
        await expect(market.upload(person, 'listing')).rejects.toThrow(/429.*rate_limited/);
        expect(await market.upload(other, 'listing')).toMatch(/^listing\//);
    });

    test('an email that is not text is refused as a field', async () => {
        expect(await signIn({ toString: 1 })).toMatchObject(invalidField('email'));
    });
});
