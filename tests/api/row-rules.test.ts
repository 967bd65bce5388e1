import { sql } from 'kysely';
import { escrowDesk } from '../support/escrow-desk';

const desk = escrowDesk();

const UNSOUND = {
    order: `seller_id = buyer_id
        qty = 100, total_cents = 1002500
        item_cents = 0, total_cents = 2500
        shipping_cents = -1, total_cents = 10499
        fee_cents = -1, total_cents = 11999
        total_cents = 12501
        status = 'lost'
        escrow = 'lost'
        reserving = true
        escrow_deadline = escrow_deadline + interval '1 second'
        status = 'completed'`,
    listing: `title = repeat('x', 121)
        title = 'Cam'
        year_from = 1884
        year_to = year_from - 1
        condition = 'mint'
        price_cents = 99
        price_cents = null
        quantity = -1, status = 'draft'
        reserved = quantity + 1
        height_mm = 0
        status = 'lost'
        approved_content = null
        quantity = 0`
};

describe.each(Object.entries(UNSOUND))('the database itself refuses an unsound %s', (kind, changes) => {
    let id;
    beforeAll(async () => {
        ({ id } = (await desk.market.order(kind === 'order' ? 'paid_in_escrow' : 'pending_payment'))[kind]);
    });

    test.each(changes.split(/\n */))('%s', (change) =>
        expect(
            sql`update ${sql.table(`${kind}s`)} set ${sql.raw(change)} where id = ${id}`.execute(desk.server.ctx.db)
        ).rejects.toMatchObject({ constraint: `${kind}_is_sound` })
    );
});
