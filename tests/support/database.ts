import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { connectDatabase } from '../../src/config/database';
import { openPglite } from '../../src/sandbox/embedded-database';

const log = pino({ level: 'silent' });

/** Makes a database on the PostgreSQL server that TEST_DATABASE_URL names, and returns its URL. */
export async function emptyDatabaseUrl(server = process.env.TEST_DATABASE_URL as string) {
    const name = `test_${randomUUID().slice(0, 8)}`;
    const admin = connectDatabase(server, log);
    await sql`create database ${sql.id(name)}`.execute(admin);
    await admin.destroy();
    return Object.assign(new URL(server), { pathname: name }).href;
}

/** On that server if there is one, and otherwise in memory. */
export const emptyDatabase = async () =>
    process.env.TEST_DATABASE_URL ? connectDatabase(await emptyDatabaseUrl(), log) : openPglite({});
