import { sql } from 'kysely';
import { insertRows, tryUpdate, updateRow, writeTogether } from '../../src/services/kernel';
import { emptyDatabase } from '../support/database';

let db;
beforeAll(async () => (db = await emptyDatabase()));
beforeEach(async () => {
    await sql`drop table if exists parts`.execute(db);
    await sql`create table parts (id text primary key, "order" text default 'none', qty integer default 1)`.execute(db);
});
afterAll(() => db.destroy());

const write = (writes) => writeTogether({ db }, writes);
const stored = () => db.selectFrom('parts').selectAll().orderBy('id').execute();

test('rows may give different columns, and an undefined one takes its default where null does not', async () => {
    const rows = [
        { id: 'a', order: "it's $1" },
        { id: 'b', order: undefined, qty: null }
    ];
    await write([insertRows('parts', rows)]);
    expect(await stored()).toEqual([
        { id: 'a', order: "it's $1", qty: 1 },
        { id: 'b', order: 'none', qty: null }
    ]);
});

test('an update changes only the row that matches, and only the fields that are given', async () => {
    await write([insertRows('parts', [{ id: 'a' }, { id: 'b' }])]);
    const update = (match) => tryUpdate({ db }, updateRow('parts', match, { order: undefined, qty: 5 }));
    expect(await update({ id: 'a', qty: 2 })).toBe(false);
    expect(await update({ id: 'a', qty: undefined })).toBe(false);
    expect(await update({ id: 'a', qty: 1 })).toBe(true);
    expect(await stored()).toEqual([
        { id: 'a', order: 'none', qty: 5 },
        { id: 'b', order: 'none', qty: 1 }
    ]);
});

test('writes sent together succeed or fail as one', async () => {
    const add = (id, qty) => insertRows('parts', [{ id, qty }]);
    await write([add('a', 2), add('b', 3)]);
    await expect(write([add('c', 4), add('a', 5)])).rejects.toMatchObject({ code: '23505' });
    expect((await stored()).map(({ qty }) => qty)).toEqual([2, 3]);
});
