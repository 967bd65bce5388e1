import { sql } from 'kysely';
import { connectDatabase } from '../../src/config/database';
import { createLogger } from '../../src/config/logger';
import { emptyDatabaseUrl } from '../support/database';

let db;
beforeEach(async () => {
    db = connectDatabase(await emptyDatabaseUrl(), createLogger('silent'), 1);
    await sql`create table parts (n integer primary key)`.execute(db);
});
afterEach(() => db.destroy());

const add = (to, n) => to.insertInto('parts').values({ n }).execute();
const stored = () => db.selectFrom('parts').selectAll().where('n', '>', 0).execute();

test('a transaction’s first statement is undone with the rest', async () => {
    const twice = async (tx) => [await add(tx, 1), await add(tx, 1)];
    await expect(db.transaction().execute(twice)).rejects.toMatchObject({ code: '23505' });
    expect(await stored()).toEqual([]);
});

test('a transaction that is empty, or fails at once, leaves its connection fit for the next', async () => {
    await db.transaction().execute(async () => undefined);
    await expect(db.transaction().execute((tx) => add(tx, 'x'))).rejects.toMatchObject({ code: '22P02' });
    await db.transaction().execute((tx) => add(tx, 2));
    expect(await stored()).toEqual([{ n: 2 }]);
});

test('a prepared statement recovers after another process has added a column', async () => {
    await add(db, 1);
    await stored();
    await sql`alter table parts add name text`.execute(db);
    expect(await stored().catch(stored)).toEqual([{ n: 1, name: null }]);
});
