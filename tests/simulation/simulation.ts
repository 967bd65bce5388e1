import { hoursAfter } from '@vintage-parts/contract';
import assert from 'node:assert/strict';
import { JOBS } from '../../src/jobs/jobs';
import { SandboxForwarder } from '../../src/sandbox/forwarder';
import { readAccount } from '../../src/services/accounts';
import { createOrder, makeQuotes } from '../../src/services/checkout';
import { Refusal } from '../../src/services/kernel';
import { retryTransfers } from '../../src/services/ledger';
import { savePayoutDetails } from '../../src/services/sellers';
import { BANK_ACCOUNT } from '../support/escrow-desk';
import { dice } from './dice';
import { faultyGateway } from './faulty-gateway';
import { checkBooks, checkDeal, readOrders } from './invariants';
import { LIKELY_MOVES, MOVES } from './moves';

const OPEN_AT_ONCE = 6;
const FAULTS = { none: 80, unreachable: 6, lost: 6, late: 5, refused: 3 };

function ignoreRefusal(error) {
    if (!(error instanceof Refusal)) throw error;
}

/** Random people, clock jumps and gateway faults, against the real services. Time moves only by the jumps. */
export class Simulation {
    /** An order, its people and its part, by the order's id. */
    deals = new Map();
    open = [];
    parts = [];
    jobErrors = [];
    steps = 0;
    faulty = true;
    now = '2030-01-01T00:00:00.000Z';
    ctx;
    market;
    random;
    seed;
    buyers;
    sellers;
    reviewer;

    constructor({ ctx, market }, seed) {
        const clock = { now: () => this.now };
        // Each order has its own dice, so that its faults do not depend on which job worker comes first.
        const faultFor = (_kind, orderId) => this.faulty && this.deals.get(orderId).luck.weighted(FAULTS);
        this.ctx = {
            ...ctx,
            clock,
            log: { warn: () => undefined, error: ({ err }) => this.jobErrors.push(err) },
            gateway: faultyGateway(ctx.gateway, faultFor),
            forwarder: new SandboxForwarder(ctx.records, clock, ctx.signingKey)
        };
        Object.assign(this, { market, seed, random: dice(seed) });
    }

    async run(orderCount) {
        await this.gatherPeople();
        while (this.deals.size < orderCount) {
            if (this.random.chance(0.03))
                await this.jump(+this.random.weighted({ 0.01: 6, 1: 2, 30: 3, 60: 2, 200: 1, 340: 1 }));
            else if (this.open.length < OPEN_AT_ONCE) await this.placeOrder();
            else await this.move(this.random.pick(this.open));
        }
        await this.windDown();
        await checkBooks(this.ctx);
    }

    async gatherPeople() {
        const { ctx, market } = this;
        const withAccount = async (person) => ({ ...person, account: await readAccount(ctx, person.user.id) });
        const seller = async () => {
            const person = await withAccount(await market.seller());
            return { ...person, checkPhoto: await market.upload(person, 'check') };
        };
        this.reviewer = (await withAccount(await market.reviewer())).account;
        this.buyers = await Promise.all([1, 2, 3].map(async () => withAccount(await market.buyer())));
        this.sellers = [await seller(), await seller()];
        // The other seller gives no payout details until the end.
        await savePayoutDetails(ctx, this.sellers[0].user.id, BANK_ACCOUNT);
    }

    async listPart() {
        const { random } = this;
        const seller = random.pick(this.sellers);
        const terms = {
            quantity: random.pick([1, 5, 40]),
            price_cents: random.between(100, 500_000),
            currency: random.pick(['USD', 'EUR', 'JPY'])
        };
        return { seller, listing: await this.market.listing(seller, terms), deals: [] };
    }

    async placeOrder() {
        const { ctx, random } = this;
        const shelf = random.between(0, 2);
        const part = (this.parts[shelf] ??= await this.listPart());
        const buyer = random.pick(this.buyers);
        const wanted = { listing_id: part.listing.id, qty: random.pick([1, 1, 1, 2]), address_id: buyer.address.id };
        const quotes = await makeQuotes(ctx, buyer.account, wanted).catch(ignoreRefusal);
        if (!quotes) return void (this.parts[shelf] = undefined);
        const order = await createOrder(ctx, buyer.account, random.pick(quotes).id);
        const number = this.deals.size + 1;
        const deal = { number, order, buyer, part, seller: part.seller, luck: dice(`${this.seed} ${number}`) };
        this.deals.set(order.id, deal);
        part.deals.push(deal);
        this.open.push(deal);
        await this.check([deal]);
    }

    /** Mostly a move that fits the order's status, and sometimes any move, as from a stale screen. */
    async move(deal) {
        const { random } = this;
        const name = random.chance(0.08)
            ? random.pick(Object.keys(MOVES))
            : random.weighted(LIKELY_MOVES[deal.order.status]);
        await MOVES[name](this, deal).catch(ignoreRefusal);
        await this.check([deal]);
    }

    /** Sometimes the jobs do not run, as if the server had been down, and commands meet overdue timers. */
    async jump(hours) {
        this.now = hoursAfter(this.now, hours);
        if (!this.faulty || this.random.chance(0.5)) await this.deliverLateNews();
        const swept = !this.faulty || this.random.chance(0.8);
        if (swept) for (const job of ['tracking', 'timers', 'gateway']) await JOBS[job].run(this.ctx);
        assert.deepEqual(this.jobErrors, [], 'a job failed');
        await this.check(this.open);
        const overdue = this.open.filter(({ order }) => order.escrow === 'held' && order.escrow_deadline <= this.now);
        assert(!swept || !overdue.length, 'money is in escrow past its deadline');
    }

    /** Delayed requests reach the gateway, and buyers answer its page. */
    async deliverLateNews() {
        const { gateway, records } = this.ctx;
        await gateway.deliverLate();
        const waiting = await records
            .selectFrom('sandbox_payments')
            .selectAll()
            .where('status', '=', 'pending')
            .execute();
        for (const { key, order_id } of waiting)
            await gateway.finishAction(key, this.deals.get(order_id).luck.chance(0.7));
    }

    async check(deals) {
        this.steps++;
        const orders = await readOrders(
            this.ctx,
            deals.map(({ order }) => order.id)
        );
        for (const order of orders) this.deals.get(order.id).order = order;
        deals.forEach(checkDeal);
        this.open = this.open.filter(({ order }) => order.status in LIKELY_MOVES);
    }

    /** Faults stop, every deadline passes, and the operator sends what waits for them. */
    async windDown() {
        const { ctx } = this;
        this.faulty = false;
        await savePayoutDetails(ctx, this.sellers[1].user.id, BANK_ACCOUNT);
        for (const hours of [0.01, 2, 31 * 24, 2]) await this.jump(hours);
        const waiting = ctx.db
            .selectFrom('gateway_instructions')
            .select('order_id')
            .distinct()
            .where('status', '=', 'needs_operator');
        for (const { order_id } of await waiting.execute()) await retryTransfers(ctx, order_id);
        await this.check([...this.deals.values()]);
    }
}
