import { sql } from 'kysely';
import { fixedQuery } from '../../src/config/fixed-query';
import { emptyDatabase } from '../support/database';

test('a query that is built once takes each call’s own values', async () => {
    const db = await emptyDatabase();
    const build = jest.fn((on, { name, qty }) =>
        on.selectNoFrom([sql`${name}::text`.as('name'), sql`${qty}::int * ${qty}::int + ${1}::int`.as('sum')])
    );
    const run = fixedQuery(build);
    const replies = [await run(db, { name: "it's", qty: 2 }), await run(db, { name: null, qty: 3 })];
    await db.destroy();
    expect(replies).toEqual([[{ name: "it's", sum: 5 }], [{ name: null, sum: 10 }]]);
    expect(build).toHaveBeenCalledTimes(1);
});
