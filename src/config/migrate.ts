import type { ServerMode } from '@vintage-parts/contract';
import { Migrator, sql, type Kysely, type Migration } from 'kysely';
import { randomBytes } from 'node:crypto';
import type { Database } from './database';
import { MARKETPLACE_SCHEMA } from './migrations/001-marketplace';
import * as search from './migrations/002-search';
import { PRICE_CLASS_INDEXES } from './migrations/003-price-classes';
import { LEAVING_SALE } from './migrations/004-leaving-sale';
import { ROW_RULES } from './migrations/005-row-rules';
import { SetupError } from './setup-error';

/** A migration made of SQL statements, which blank lines separate. */
export const sqlMigration = (script: string): Migration => ({
    async up(db: Kysely<unknown>) {
        for (const statement of script.split('\n\n')) await sql.raw(statement).execute(db);
    }
});

export const MIGRATIONS = {
    '001-marketplace': sqlMigration(MARKETPLACE_SCHEMA),
    '002-search': search,
    '003-price-classes': sqlMigration(PRICE_CLASS_INDEXES),
    '004-leaving-sale': sqlMigration(LEAVING_SALE),
    '005-row-rules': sqlMigration(ROW_RULES)
};

/** Kysely takes an advisory lock for this, so several processes can start at once. */
export async function runMigrations(db: Database, table: string, migrations: Record<string, Migration>) {
    const provider = { getMigrations: async () => migrations };
    const names = { migrationTableName: table, migrationLockTableName: `${table}_lock` };
    const { error } = await new Migrator({ db, provider, ...names }).migrateToLatest();
    if (error) throw error;
}

/** Brings the schema up to date, claims a new database for this mode, and returns its key for signing URLs. */
export async function prepareDatabase(db: Database, mode: ServerMode): Promise<string> {
    await runMigrations(db, 'migrations', MIGRATIONS);
    await db
        .insertInto('installation')
        .values({ mode, signing_key: randomBytes(32).toString('base64url') })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    const installation = await db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
    if (installation.mode !== mode) {
        throw new SetupError(`This is a ${installation.mode} database, so it cannot be used in ${mode} mode.`);
    }
    return installation.signing_key;
}
