import { sql } from 'kysely';
import { fromJson, jsonRow } from '../../src/config/json-row';
import { startTestServer } from '../support/test-server';

let server;
beforeAll(async () => {
    server = await startTestServer();
    await server.market.order('completed');
});
afterAll(() => server.stop());

test.each(['orders', 'users'])('a row of %s is the same whether or not it came as JSON', async (table) => {
    const rows = server.ctx.db.selectFrom(table).orderBy('id');
    const plain = await rows.selectAll().execute();
    expect(plain.length).toBeGreaterThan(0);
    expect((await rows.select(jsonRow(table)).execute()).map(({ row }) => fromJson(row))).toEqual(plain);
});

test('in the tables that are read as JSON, exactly the times are taken for times', async () => {
    const tables = ['orders', 'users', 'shipment_checks', 'disputes', 'statements', 'ratings'];
    const { rows } = await sql`
        select column_name as name, udt_name = 'timestamptz' as is_time from information_schema.columns
        where table_name = any(${tables})`.execute(server.ctx.db);
    const isRespelled = (name) => fromJson({ [name]: '2020-01-01T00:00:00+00:00' })[name].endsWith('.000Z');
    expect(rows.filter(({ name }) => isRespelled(name))).toEqual(rows.filter(({ is_time }) => is_time));
});
