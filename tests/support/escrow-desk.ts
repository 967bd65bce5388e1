import { findMismatches } from '../../src/services/ledger';
import { faultyGateway } from '../simulation/faulty-gateway';
import { backstage } from './order-backstage';
import { startTestServer } from './test-server';

export const BANK_ACCOUNT = { account_holder: 'Sample Spares', account_number: 'DE89370400440532013000' };

/** One server for a test file. `faults` sets what goes wrong with each kind of gateway call, and the books must agree after each test. */
export function escrowDesk() {
    const desk = {
        server: undefined,
        market: undefined,
        stage: undefined,
        faults: {},
        act: (person, { id }, command, body?) => desk.market.attempt(person, `POST /orders/${id}/${command}`, body),
        pay: (buyer, order, payment_token = 'sandbox_ok') => desk.act(buyer, order, 'pay', { payment_token }),
        read: ({ buyer, order }) => desk.stage.order(buyer, order),
        stock: ({ id }) =>
            desk.server.ctx.db
                .selectFrom('listings')
                .select(['quantity', 'reserved', 'status'])
                .where('id', '=', id)
                .executeTakeFirst(),
        /** An order for 125.00 dollars, whose seller can be paid. */
        async sale(status) {
            const sale = await desk.market.order(status);
            await desk.market.call(sale.seller, 'PUT /me/payout', BANK_ACCOUNT);
            return sale;
        },
        /** What the gateway has moved for these orders once the jobs have caught up. */
        async moved(...orders) {
            await desk.market.advance(0);
            return desk.stage.moneyMoved(...orders);
        }
    };
    beforeAll(async () => {
        const server = await startTestServer();
        server.ctx.gateway = faultyGateway(server.ctx.gateway, (kind) => desk.faults[kind]);
        Object.assign(desk, { server, market: server.market, stage: backstage(server.market) });
    });
    afterEach(async () => {
        desk.faults = {};
        await desk.market.advance(0);
        expect(await findMismatches(desk.server.ctx)).toEqual([]);
    });
    afterAll(() => desk.server.stop());
    return desk;
}
