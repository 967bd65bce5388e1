import { sql } from 'kysely';
import { connectDatabase } from '../../src/config/database';
import { createLogger } from '../../src/config/logger';
import { insertRows, writeTogether } from '../../src/services/kernel';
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

describe('a write that waits for the next statement', () => {
    const addLater = (to, n) => writeTogether({ db: to }, [insertRows('parts', [{ n }])]);

    test('is seen by that statement, and is committed', async () => {
        const seen = await db.transaction().execute(async (tx) => {
            await addLater(tx, 1);
            const rows = await tx.selectFrom('parts').selectAll().execute();
            await addLater(tx, 2);
            return rows;
        });
        expect([seen, await stored()]).toEqual([[{ n: 1 }], [{ n: 1 }, { n: 2 }]]);
    });

    test.each([
        ['the commit', () => undefined],
        ['another statement', (tx) => tx.deleteFrom('parts').where('n', '=', 9).execute()]
    ])('fails the transaction with its own error when it travels with %s', async (_next, goOn) => {
        const work = (n) => async (tx) => [await add(tx, 1), await addLater(tx, n), await goOn(tx)];
        await expect(db.transaction().execute(work(1))).rejects.toMatchObject({ code: '23505' });
        expect(await stored()).toEqual([]);
        await db.transaction().execute(work(2));
        expect(await stored()).toEqual([{ n: 1 }, { n: 2 }]);
    });

    test('is dropped when the work throws, and the work’s error is kept', async () => {
        const work = async (tx) => {
            for (const n of [1, 1]) await addLater(tx, n);
            throw new Error('Refused');
        };
        await expect(db.transaction().execute(work)).rejects.toThrow('Refused');
        expect(await stored()).toEqual([]);
    });

    test('does not wait outside a transaction', async () => {
        await addLater(db, 1);
        expect(await stored()).toEqual([{ n: 1 }]);
    });
});

test('a prepared statement recovers after another process has added a column', async () => {
    await add(db, 1);
    await stored();
    await sql`alter table parts add name text`.execute(db);
    expect(await stored().catch(stored)).toEqual([{ n: 1, name: null }]);
});
