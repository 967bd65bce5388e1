import { sql } from 'kysely';
import assert from 'node:assert/strict';
import { findMismatches, readBalances } from '../../src/services/ledger';

/** The orders with their ledger entries, the gateway's record of them and their listing's stock. */
export async function readOrders({ db }, ids) {
    const { rows } = await sql`
        select o.id, o.status, o.escrow, o.qty, o.reserving, o.paid_at, o.escrow_deadline, o.carrier, o.currency,
            o.item_cents, o.total_cents, l.quantity, l.reserved,
            (select coalesce(json_agg(e), '[]') from ledger_entries e where order_id = o.id) as entries,
            (select coalesce(json_agg(p), '[]') from sandbox_payments p
                where order_id = o.id::text and status = 'succeeded') as moved
        from orders o join listings l on l.id = o.listing_id where o.id = any(${ids}::uuid[])`.execute(db);
    return rows;
}

const sum = (items, amount) => items.reduce((total, item) => total + amount(item), 0);

function checkLedger({ entries, escrow, total_cents }) {
    const balance = (account) =>
        sum(
            entries,
            (entry) => entry.amount_cents * (+(entry.to_account === account) - +(entry.from_account === account))
        );
    assert.equal(balance('escrow'), escrow === 'held' ? total_cents : 0, 'escrow holds the wrong amount');
    assert.equal(balance('proceeds'), 0, 'the shares do not add up to the total');
    for (const account of ['owed_to_buyer', 'owed_to_seller']) assert(balance(account) >= 0, `${account} is overpaid`);
    for (const side of ['to_account', 'from_account']) {
        assert(entries.filter((entry) => entry[side] === 'escrow').length <= 1, 'money entered or left escrow twice');
    }
}

function checkGateway({ moved, status, escrow, total_cents, item_cents, qty }) {
    const most = {
        charge: total_cents,
        refund: escrow === 'returned' ? total_cents : 0,
        payout: status === 'completed' ? item_cents * qty : 0
    };
    for (const [kind, limit] of Object.entries(most)) {
        const amount = sum(moved, (payment) => (payment.kind === kind ? payment.amount_cents : 0));
        assert(amount === 0 || amount === limit, `the gateway moved ${amount} by ${kind}, where ${limit} is due`);
    }
}

/** What holds after every step, whatever the gateway does. */
export function checkDeal({ order, part }) {
    checkLedger(order);
    checkGateway(order);
    const orders = part.deals.map((deal) => deal.order);
    const sold = sum(orders, ({ paid_at, status, qty }) => (paid_at && status !== 'cancelled' ? qty : 0));
    assert.equal(order.quantity + sold, part.listing.quantity, 'stock was lost or invented');
    assert.equal(
        order.reserved,
        sum(orders, ({ reserving, qty }) => (reserving ? qty : 0)),
        'a reservation is wrong'
    );
}

/** What holds once faults have stopped and every deadline has passed. */
export async function checkBooks(ctx) {
    assert.deepEqual(await findMismatches(ctx), []);
    const settled = ['escrow', 'proceeds', 'owed_to_buyer', 'owed_to_seller'];
    const left = (await readBalances(ctx)).filter(
        ({ account, amount_cents }) => settled.includes(account) && amount_cents
    );
    assert.deepEqual(left, [], 'money is still held or owed');
    const ours = sql`select order_id::text, kind, amount_cents, currency::text from ledger_entries
        where 'gateway' in (from_account, to_account)`;
    const theirs = sql`select order_id, kind, amount_cents, currency from sandbox_payments where status = 'succeeded'`;
    const { rows } = await sql`(${ours} except all ${theirs}) union all (${theirs} except all ${ours})`.execute(ctx.db);
    assert.deepEqual(rows, [], 'the gateway’s record differs from the ledger');
}
