import request from 'supertest';
import { startTestServer } from '../support/test-server';

let server, market;
beforeAll(async () => ({ market } = server = await startTestServer()));
afterAll(() => server.stop());

const open = (url) => request(server.url).get(url);
const read = (person, { id }) => market.call(person, `GET /orders/${id}`);

describe('the address label', () => {
    test('shows the buyer’s address as text, and not the part', async () => {
        const buyer = await market.buyer({}, { name: 'Müller & <b>Söhne</b>', line2: 'Yard "B"' });
        const { seller, order } = await market.order('paid_in_escrow', { buyer });
        const { text } = await open((await read(seller, order)).label_url)
            .expect('Content-Type', /html/)
            .expect('Cache-Control', 'no-store');
        for (const words of ['Müller &amp; &lt;b&gt;Söhne', 'Yard &quot;B&quot;', 'Dayton OH 45402', order.carrier]) {
            expect(text).toContain(words);
        }
        expect(text).not.toContain(order.listing.title);
    });

    test('opens only by the seller’s signed link, while the order is open', async () => {
        const { seller, buyer, order } = await market.order('paid_in_escrow');
        const other = (await market.order('paid_in_escrow', { seller })).order;
        const { label_url } = await read(seller, order);
        expect((await read(buyer, order)).label_url).toBeNull();
        await open(`/labels/${order.id}`).expect(403);
        await open(label_url.replace(order.id, other.id)).expect(403);
        await market.call(seller, `POST /orders/${order.id}/cancel`);
        await open(label_url).expect(404);
    });
});

describe('the sandbox bank’s page', () => {
    async function awaitingApproval() {
        const { buyer, order } = await market.order('pending_payment');
        const { action_url } = await market.call(buyer, `POST /orders/${order.id}/pay`, {
            payment_token: 'sandbox_action'
        });
        const answer = (value) => request(server.url).post(action_url).type('form').send({ answer: value });
        return { buyer, order, action_url, answer };
    }

    test.each([
        ['approve', 'decline', 'approved', { status: 'paid_in_escrow', payment: { state: 'succeeded' } }],
        ['decline', 'approve', 'declined', { status: 'pending_payment', payment: { state: 'declined' } }]
    ])('takes "%s" as final', async (first, second, word, outcome) => {
        const { buyer, order, action_url, answer } = await awaitingApproval();
        await open(action_url).expect(/Approve a payment of \$125\.00/);
        for (const value of [first, second]) await answer(value).expect(303).expect('Location', action_url);
        await open(action_url).expect(new RegExp(`was ${word}`));
        await market.advance(0);
        expect(await read(buyer, order)).toMatchObject({ ...outcome, action_url: null });
    });

    test.each([crypto.randomUUID(), '42'])('knows no payment %#', (key) => open(`/gateway/${key}`).expect(404));
});

describe('/health', () => {
    const health = async () => (await open('/health').expect(200)).body;
    afterEach(() => jest.restoreAllMocks());

    test('tells of a stalled sweep until one finishes', async () => {
        jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 62_000);
        expect(await health()).toMatchObject({ status: 'attention', sweep: { stalled: true } });
        await server.scheduler.runAll();
        expect(await health()).toMatchObject({ status: 'ok', sweep: { stalled: false } });
    });

    test('tells of the oldest review, and of money that waits for the operator', async () => {
        expect(await health()).toMatchObject({ stuck_transfers: 0, oldest_review_at: null });
        const { dispute } = (await market.order('disputed')).order;
        await market.advance(15 * 24);
        expect((await health()).oldest_review_at).toBe(dispute.created_at);
        await market.decide('disputes', dispute.id, 'reject', 'The check shows it whole.');
        expect(await health()).toMatchObject({ status: 'attention', stuck_transfers: 1, oldest_review_at: null });
    });
});
