import { sql } from 'kysely';
import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { SMTPServer } from 'smtp-server';
import { connectDatabase } from '../../src/config/database';
import { prepareDatabase } from '../../src/config/migrate';
import { packagePath } from '../../src/config/paths';
import { emptyDatabaseUrl } from '../support/database';
import { command, PROVIDER_MODULES, startLive, until } from '../support/live-process';
import { PASSWORD } from '../support/market';

const folder = mkdtempSync(join(tmpdir(), 'vintage-parts-live-'));
const connect = (url) => connectDatabase(url, pino({ level: 'silent' }));
const inbox: (string | undefined)[] = [];
const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    onData: (stream, _session, done) =>
        simpleParser(stream)
            .then(({ text }) => inbox.push(text))
            .then(() => done(), done)
});
let env, db, one, two;

beforeAll(async () => {
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    env = {
        ...PROVIDER_MODULES,
        DATABASE_URL: await emptyDatabaseUrl(),
        PUBLIC_URL: 'https://parts.example.com',
        SMTP_URL: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
        RATE_CARDS_FILE: join(__dirname, '../../data/rate-cards.json'),
        EXCHANGE_RATES_FILE: join(__dirname, '../../data/exchange-rates.json'),
        FILES_DIR: join(folder, 'files'),
        GATEWAY_RECORDS: folder,
        MAIL_FROM: 'Sample Parts <mail@example.com>',
        TRUSTED_PROXIES: '1'
    };
    db = connect(env.DATABASE_URL);
    await Promise.all([startLive(env).then((live) => (one = live)), startLive(env).then((live) => (two = live))]);
});

afterAll(async () => {
    await Promise.all([one?.stop(), two?.stop(), db.destroy()]);
    await new Promise<void>((resolve) => smtp.close(resolve));
    rmSync(folder, { recursive: true });
});

const run = (args, changes = {}) => command(args, { ...env, ...changes }).ended;

const signIn = ({ url }, email, password, headers = {}) =>
    fetch(`${url}/api/v1/auth/sign-in`, {
        method: 'POST',
        headers: { 'content-type': 'application/json', ...headers },
        body: JSON.stringify({ email, password })
    });

test('names every missing setting, and every part that cannot be loaded', async () => {
    const parts = {
        GATEWAY_MODULE: 'no-gateway.mjs',
        FORWARDER_MODULE: 'no-forwarder.mjs',
        RATE_CARDS_FILE: 'no.json'
    };
    const [unset, unloadable] = await Promise.all([command(['serve']).ended, run(['serve'], parts)]);
    expect([unset.code, unloadable.code]).toEqual([1, 1]);
    for (const name of [...Object.keys(parts), 'DATABASE_URL', 'PUBLIC_URL', 'SMTP_URL', 'EXCHANGE_RATES_FILE']) {
        expect(unset.output).toContain(`${name} is missing`);
    }
    for (const path of Object.values(parts)) expect(unloadable.output).toContain(path);
});

test('says in one line when it cannot keep files, send as MAIL_FROM or open the database', async () => {
    const faults = [
        [{ FILES_DIR: join(__filename, 'files') }, /^Files cannot be kept in .*\n$/],
        [{ MAIL_FROM: 'Vintage Parts' }, /MAIL_FROM must be an address.*\n$/],
        [{ DATABASE_URL: `${env.DATABASE_URL}_typo` }, /^The database .* does not exist\n$/]
    ] as const;
    for (const [changes, output] of faults) {
        expect(await run(['serve'], changes)).toEqual({ code: 1, output: expect.stringMatching(output) });
    }
});

test('does not take an unrelated folder for a sandbox with clean books', async () => {
    expect(await command(['books', '--data', folder]).ended).toEqual({
        code: 1,
        output: expect.stringContaining('There is no sandbox')
    });
});

test('refuses a sandbox’s database', async () => {
    const DATABASE_URL = await emptyDatabaseUrl();
    const sandbox = connect(DATABASE_URL);
    await prepareDatabase(sandbox, 'sandbox').finally(() => sandbox.destroy());
    expect(await run(['serve'], { DATABASE_URL })).toEqual({
        code: 1,
        output: expect.stringContaining('is a sandbox database')
    });
});

test('has no sandbox account or route', async () => {
    expect(await db.selectFrom('users').select('id').where('email', '=', 'reviewer@example.com').execute()).toEqual([]);
    for (const call of ['POST /sandbox/clock', 'GET /sandbox/mail', 'GET /sandbox/payments']) {
        expect((await one.market.attempt(null, call)).status).toBe(404);
    }
});

test('runs with the sandbox’s code deleted', async () => {
    // Inside the package, so that the copy finds its dependencies.
    const copy = packagePath('.cache', `release-${process.pid}`);
    for (const name of ['cli.js', 'server']) cpSync(packagePath('dist', name), join(copy, name), { recursive: true });
    rmSync(join(copy, 'server/sandbox.mjs'));
    const live = await startLive(env, join(copy, 'cli.js')).finally(() => rmSync(copy, { recursive: true }));
    expect((await live.market.buyer().finally(live.stop)).address.city).toBe('Dayton');
});

test('reports its health, with security headers', async () => {
    const reply = await fetch(`${one.url}/health`);
    expect(await reply.json()).toMatchObject({ status: 'ok', mode: 'live', stuck_transfers: 0 });
    expect(Object.fromEntries(reply.headers)).toMatchObject({
        'strict-transport-security': expect.stringContaining('max-age'),
        'content-security-policy': expect.stringContaining("script-src 'self'"),
        'x-content-type-options': 'nosniff'
    });
});

test('counts failed sign-ins across processes, by the address that the proxy saw', async () => {
    const guess = async (live, from) =>
        (await signIn(live, 'guessed@example.com', 'wrong-password', { 'x-forwarded-for': from })).status;
    const guesses = Array.from({ length: 10 }, (_, i) => guess(i % 2 ? one : two, '192.0.2.1'));
    expect(await Promise.all(guesses)).toEqual(Array(10).fill(401));
    expect(await guess(one, '192.0.2.2, 192.0.2.1')).toBe(429);
    expect(await guess(one, '192.0.2.2')).toBe(401);
});

test('logs each request’s id, and no password, token or query', async () => {
    const person = await one.market.buyer();
    const { body } = await one.market.attempt(person, 'GET /nothing?token=query-secret');
    await until(() => one.output().includes(body.error.request_id));
    for (const secret of [PASSWORD, person.token, person.user.email, 'query-secret'])
        expect(one.output()).not.toContain(secret);
});

test('two processes share sessions, files, stock and books', async () => {
    const { email } = (await one.market.buyer()).user;
    const grant = () => run(['reviewer', 'grant', email]);
    expect(await grant()).toEqual({ code: 1, output: expect.stringContaining('not verified') });
    await one.market.call(null, 'POST /auth/magic-link', { email });
    const [, token] = await until(() => /parts\.example\.com\S*token=([\w-]+)/.exec(inbox.join('\n')));
    one.market.signedInReviewer = await two.market.call(null, 'POST /auth/magic-link/redeem', { token });
    expect((await grant()).code).toBe(0);

    const { seller, listing, ...first } = await one.market.order('pending_payment');
    const second = await two.market.order('pending_payment', { seller, listing });
    expect((await fetch(new URL(listing.photos[0].url, two.url))).status).toBe(200);
    const pay = ({ market }, { buyer, order }) =>
        market.attempt(buyer, `POST /orders/${order.id}/pay`, { payment_token: 'card' });
    const replies = await Promise.all([pay(two, first), pay(one, second)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await run(['books'])).toEqual({
        code: 0,
        output: expect.stringMatching(/Held in escrow\s+\D*12\d\.\d\d.*agree/s)
    });
});

test('recovers when its database connections are ended', async () => {
    const { rows } = await sql`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and pid <> pg_backend_pid() and backend_type = 'client backend'`.execute(db);
    expect(rows.length).toBeGreaterThan(1);
    for (const { url } of [one, two]) await until(async () => (await fetch(`${url}/health`)).ok);
});

test('finishes a request in progress on SIGTERM, and exits with 0', async () => {
    const { reply, ended } = await db.transaction().execute(async (tx) => {
        await sql`lock table addresses`.execute(tx);
        const reply = two.market.buyer();
        await until(
            async () =>
                (await sql`select from pg_locks where relation = 'addresses'::regclass and not granted`.execute(tx))
                    .rows.length
        );
        const ended = two.stop();
        await until(() => fetch(`${two.url}/health`).then(() => false, Boolean));
        return { reply, ended };
    });
    expect((await reply).address.city).toBe('Dayton');
    expect((await ended).code).toBe(0);
});
