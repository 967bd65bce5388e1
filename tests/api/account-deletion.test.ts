import { sql } from 'kysely';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { recordEvents } from '../../src/services/shipping';
import { ADDRESS, PASSWORD } from '../support/market';
import { refusal } from '../support/refusal';
import { startTestServer } from '../support/test-server';

let server, market;
beforeAll(async () => ({ market } = server = await startTestServer()));
afterAll(() => server.stop());

const OPEN_ORDERS = refusal(409, 'open_orders');
const leave = (person) => market.attempt(person, 'DELETE /me');
const pay = ({ buyer, order }, payment_token) =>
    market.attempt(buyer, `POST /orders/${order.id}/pay`, { payment_token });
const addPayout = (seller, account_holder = 'Sample Rider') =>
    market.call(seller, 'PUT /me/payout', { account_holder, account_number: '12345678' });

async function payments({ order }) {
    await market.advance(0);
    return (await market.call(await market.reviewer(), `GET /sandbox/payments?order_id=${order.id}`)).items.map(
        ({ kind }) => kind
    );
}

/** The tables and stored files that hold any of these words. */
async function placesHolding(words) {
    const { db } = server.ctx;
    const pattern = new RegExp(words.join('|'), 'i');
    const places = [];
    for (const { name } of await db.introspection.getTables()) {
        const { rows } = await sql`select entry::text from ${sql.table(name)} as entry`.execute(db);
        if (pattern.test(JSON.stringify(rows))) places.push(name);
    }
    for (const file of await readdir(server.filesDir, { recursive: true })) {
        if (file.includes('.') && pattern.test(await readFile(join(server.filesDir, file), 'latin1')))
            places.push(file);
    }
    return places;
}

/** Someone whose name, email and street appear nowhere else, with an identity document and an application to sell. */
async function applicant(name, street) {
    const email = `${name.toLowerCase()}@example.com`;
    const person = await market.buyer({ email, display_name: name }, { name, line1: street });
    const document_paths = [await market.upload(person, 'document', Buffer.from(`%PDF-1.4 ${name}, ${street} %%EOF`))];
    const application = await market.call(person, 'POST /seller-applications', {
        business_name: `${name} Spares`,
        country: 'US',
        specialities: ['BSA'],
        document_paths
    });
    return { ...person, application };
}

describe.each(['buyer', 'seller'])('a %s who leaves during a payment', (side) => {
    test.each([0, 5, 20])('ends with exactly one of the two, %d ms into it', async (delay) => {
        const sale = await market.order('pending_payment');
        const [paid, left] = await Promise.all([pay(sale, 'sandbox_ok'), sleep(delay).then(() => leave(sale[side]))]);
        expect([
            [200, 409],
            [401, 204],
            [409, 204]
        ]).toContainEqual([paid.status, left.status]);
        expect(await payments(sale)).toEqual(paid.status === 200 ? ['charge'] : []);
    });

    test('is refused while the bank has not answered', async () => {
        const sale = await market.order('pending_payment');
        expect((await pay(sale, 'sandbox_action')).status).toBe(202);
        expect(await leave(sale[side])).toMatchObject(OPEN_ORDERS);
    });

    test('cancels an order that nobody has begun to pay', async () => {
        const sale = await market.order('pending_payment');
        expect((await leave(sale[side])).status).toBe(204);
        expect((await pay(sale, 'sandbox_ok')).status).toBe(side === 'buyer' ? 401 : 409);
        expect(await payments(sale)).toEqual([]);
    });
});

test('a seller cannot leave until they have been paid', async () => {
    const { seller } = await market.order('completed');
    expect(await leave(seller)).toMatchObject(
        refusal(409, 'open_orders', { message: expect.stringContaining('$100.00') })
    );
    await addPayout(seller);
    await market.advance(0);
    expect((await leave(seller)).status).toBe(204);
});

test('a delivery that is reported after the buyer has left does not bring their name back', async () => {
    const { seller, buyer, order } = await market.order('shipped');
    await market.call(buyer, `POST /orders/${order.id}/confirm-receipt`);
    expect((await leave(buyer)).status).toBe(204);
    const event = { code: 'delivered', description: 'Signed for by Tappetson', location: '3 Dynamo Drive' } as const;
    const occurredAt = server.ctx.clock.now();
    await recordEvents(server.ctx, order.id, [{ ...event, trackingNumber: order.tracking_number, occurredAt }]);
    expect((await market.call(seller, `GET /orders/${order.id}/tracking`)).items.at(-1).code).toBe('delivered');
    expect(await placesHolding(['Tappetson', 'Dynamo Drive'])).toEqual([]);
});

test.each([
    ['buyer', 'seller', 'Quillfeather', '7 Gudgeon Lane'],
    ['seller', 'buyer', 'Marrowgate', '9 Magneto Mews']
])(
    'a %s who has left is in no table and no file, and the %s keeps the order',
    async (side, otherSide, name, street) => {
        const person = await applicant(name, street);
        await market.decide('applications', person.application.id, 'approve', `The passport says ${name}.`);
        const words = `${name} of ${street}`;
        const seller = side === 'seller' ? person : await market.seller();
        const listing = await market.listing(seller, {
            quantity: 5,
            description: side === 'seller' ? `Rebuilt by ${words}` : ''
        });
        const given = { seller, listing, buyer: side === 'buyer' ? person : await market.buyer() };
        await addPayout(person, name);
        await market.call(person, 'POST /saved-searches', { filters: { q: name } });
        await market.call(null, 'POST /auth/magic-link', { email: person.user.email });

        const rated = await market.order('completed', given);
        await market.call(rated.buyer, `POST /orders/${rated.order.id}/rating`, { stars: 5, comment: words });
        const withdrawn = await market.order('check_submitted', given);
        await market.decide('checks', withdrawn.order.check.id, 'reject', `The label must say ${words}.`);
        await market.call(seller, `POST /orders/${withdrawn.order.id}/cancel`);
        const disputed = await market.order('disputed', given);
        await market.call(person, `POST /orders/${disputed.order.id}/dispute/statements`, { details: words });
        await market.decide('disputes', disputed.order.dispute.id, 'approve', `I spoke to ${words}.`);
        await market.advance(0);
        expect(await placesHolding([name, street])).toEqual(
            expect.arrayContaining(['users', 'orders', ...person.application.document_paths])
        );

        expect((await leave(person)).status).toBe(204);
        expect(await placesHolding([name, street])).toEqual([]);
        for (const { path } of disputed.order.check.photos) expect(await server.ctx.files.read(path)).toBeNull();
        expect(await market.attempt(person, 'GET /me')).toMatchObject(refusal(401, 'unauthenticated'));
        expect(await market.call(given[otherSide], `GET /orders/${disputed.order.id}`)).toMatchObject({
            status: 'refunded',
            total_cents: disputed.order.total_cents
        });
        const again = { email: person.user.email, password: PASSWORD, display_name: ADDRESS.name, country: 'US' };
        expect((await market.call(null, 'POST /auth/sign-up', again)).user.id).not.toBe(person.user.id);
    }
);
