import { workCharge } from '../../src/services/checkout';
import { latestCharge } from '../../src/services/ledger';
import { escrowDesk } from '../support/escrow-desk';

const desk = escrowDesk();
const { act, pay, read, moved, stock } = desk;
const unpaid = () => desk.market.order('pending_payment');
const quote = (buyer, listing, qty = 1) =>
    desk.market.attempt(buyer, 'POST /quotes', { listing_id: listing.id, qty, address_id: buyer.address.id });
const answerBank = (actionUrl, answer) =>
    fetch(desk.server.url + actionUrl, { method: 'POST', body: new URLSearchParams({ answer }) });
const refusal = ({ body }) => body.error?.code;

describe('quotes', () => {
    test('the fee on yen is a whole number of yen', async () => {
        const { buyer, listing } = await desk.stage.partOnSale({ price_cents: 12345, currency: 'JPY' });
        const [offer] = (await quote(buyer, listing)).body.items;
        expect(offer).toMatchObject({
            currency: 'JPY',
            fee_cents: 618,
            total_cents: 12345 + 618 + offer.shipping_cents
        });
    });

    test('there is none for your own listing, or for more than is left', async () => {
        const { buyer, seller, listing } = await desk.stage.partOnSale();
        expect(refusal(await quote(seller, listing))).toBe('own_listing');
        expect(refusal(await quote(buyer, listing, 2))).toBe('not_available');
    });

    test('one makes one order, for its own buyer, within 30 minutes', async () => {
        const { buyer, seller, listing } = await desk.stage.partOnSale();
        const place = (person, offers) =>
            desk.market.attempt(person, 'POST /orders', { quote_id: offers.body.items[0].id });
        const [used, kept] = [await quote(buyer, listing), await quote(buyer, listing)];
        const [first, second] = await Promise.all([place(buyer, used), place(buyer, used)]);
        expect(first.body.status).toBe('pending_payment');
        expect(second.body.id).toBe(first.body.id);
        expect((await place(seller, kept)).status).toBe(404);
        await desk.market.advance(0.5);
        expect(refusal(await place(buyer, kept))).toBe('quote_expired');
    });
});

describe('paying', () => {
    test('an unpaid order is hidden from the seller, and cancelled after 30 minutes', async () => {
        const { buyer, seller, order } = await unpaid();
        expect((await desk.market.attempt(seller, `GET /orders/${order.id}`)).status).toBe(404);
        await desk.market.advance(0.5);
        expect(refusal(await pay(buyer, order))).toBe('wrong_state');
        expect(await moved(order)).toEqual([]);
    });

    test('a double tap and a retry charge once', async () => {
        const { buyer, order, listing } = await unpaid();
        const replies = [...(await Promise.all([pay(buyer, order), pay(buyer, order)])), await pay(buyer, order)];
        expect(replies.map(({ body }) => body.status)).toEqual(Array(3).fill('paid_in_escrow'));
        expect(await moved(order)).toEqual(['charge 12500']);
        expect(await stock(listing)).toEqual({ quantity: 0, reserved: 0, status: 'sold_out' });
    });

    test('a slow process that hears of a success after another has settled it changes nothing', async () => {
        const { ctx } = desk.server;
        const sale = await desk.market.order('paid_in_escrow');
        await workCharge(ctx, { ...(await latestCharge(ctx, sale.order.id)), attempts: 2 });
        expect((await read(sale)).timeline.map(({ step }) => step)).toEqual(['pay']);
        expect(await moved(sale.order)).toEqual(['charge 12500']);
    });

    test('a declined charge cannot pay for an order that is waiting for a later one', async () => {
        const { ctx } = desk.server;
        const sale = await unpaid();
        await pay(sale.buyer, sale.order, 'sandbox_declined');
        const declined = await latestCharge(ctx, sale.order.id);
        await pay(sale.buyer, sale.order, 'sandbox_action');

        const gateway = { charge: async () => ({ status: 'succeeded', reference: 'mistaken' }) };
        await expect(workCharge({ ...ctx, gateway }, declined)).rejects.toMatchObject({
            constraint: 'one_live_instruction'
        });
        expect(await read(sale)).toMatchObject({ status: 'pending_payment', payment: { state: 'action_required' } });
    });

    test('a decline frees the part, and another card can be tried', async () => {
        const { buyer, order, listing } = await unpaid();
        expect(refusal(await pay(buyer, order, 'sandbox_declined'))).toBe('payment_declined');
        expect(await stock(listing)).toEqual({ quantity: 1, reserved: 0, status: 'active' });
        await pay(buyer, order);
        expect(await moved(order)).toEqual(['charge 12500']);
    });

    test('a rival is told to wait while the last one is being paid for, and gets it after a decline', async () => {
        const { buyer, seller, order, listing } = await unpaid();
        const rival = await desk.market.order('pending_payment', { seller, listing });
        const { action_url } = (await pay(buyer, order, 'sandbox_action')).body;
        expect(refusal(await pay(rival.buyer, rival.order))).toBe('being_paid_for');
        await answerBank(action_url, 'decline');
        expect(await moved(rival.order)).toEqual([]);
        expect((await pay(rival.buyer, rival.order)).body.status).toBe('paid_in_escrow');
    });

    test('nothing is charged for a part that was paused or repriced', async () => {
        const { buyer, seller, order, listing } = await unpaid();
        await desk.market.call(seller, `POST /listings/${listing.id}/pause`);
        expect(refusal(await pay(buyer, order))).toBe('not_available');
        await desk.market.call(seller, `POST /listings/${listing.id}/resume`);
        await desk.stage.edit(seller, listing, { price_cents: 20000 });
        await desk.market.decide('listings', listing.id);
        expect(refusal(await pay(buyer, order))).toBe('price_changed');
        expect(await moved(order)).toEqual([]);
        expect(await stock(listing)).toMatchObject({ quantity: 1, reserved: 0 });
    });

    test.each([
        ['approve', 'paid_in_escrow', 'succeeded', ['charge 12500']],
        ['decline', 'pending_payment', 'declined', []]
    ])('the buyer can %s on the gateway’s own page', async (answer, status, state, money) => {
        const sale = await unpaid();
        const reply = await pay(sale.buyer, sale.order, 'sandbox_action');
        expect(reply).toMatchObject({ status: 202, body: { payment: { state: 'action_required' } } });
        await answerBank(reply.body.action_url, answer);
        expect(await moved(sale.order)).toEqual(money);
        expect(await read(sale)).toMatchObject({ status, payment: { state }, action_url: null });
        expect(await stock(sale.listing)).toMatchObject({ reserved: 0 });
    });
});

describe('a failing gateway', () => {
    test.each(['unreachable', 'lost', 'late'])(
        'a charge that is %s is settled once, without the buyer',
        async (fault) => {
            const sale = await unpaid();
            desk.faults = { charge: fault };
            expect(await pay(sale.buyer, sale.order)).toMatchObject({
                status: 202,
                body: { payment: { state: 'confirming' } }
            });
            expect(await stock(sale.listing)).toEqual({ quantity: 1, reserved: 1, status: 'active' });
            desk.faults = {};
            await desk.market.advance(0);
            await desk.server.ctx.gateway.deliverLate();
            expect(await moved(sale.order)).toEqual(['charge 12500']);
            expect((await read(sale)).status).toBe('paid_in_escrow');
        }
    );

    test('a charge is not sent again while it cannot be looked up', async () => {
        const { buyer, order } = await unpaid();
        desk.faults = { charge: 'unreachable' };
        await pay(buyer, order);
        desk.faults = { lookUp: 'unreachable' };
        expect((await pay(buyer, order)).status).toBe(202);
        expect(await moved(order)).toEqual([]);
    });

    test('a cancelled order’s charge is never resent, and is refunded when it turns up', async () => {
        const sale = await unpaid();
        desk.faults = { charge: 'late' };
        await pay(sale.buyer, sale.order);
        await act(sale.buyer, sale.order, 'cancel');
        desk.faults = {};
        expect(await moved(sale.order)).toEqual([]);
        await desk.server.ctx.gateway.deliverLate();
        expect(await moved(sale.order)).toEqual(['charge 12500', 'refund 12500']);
        expect(await read(sale)).toMatchObject({ status: 'cancelled', escrow: 'returned' });
        expect(await stock(sale.listing)).toEqual({ quantity: 1, reserved: 0, status: 'active' });
    });
});
