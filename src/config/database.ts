import { toTimestamp } from '@vintage-parts/contract';
import { Kysely, PostgresDialect } from 'kysely';
import { TypeOverrides, types } from 'pg';
import type { Logger } from 'pino';
import type { Tables } from './tables';
import { thriftyPool } from './thrifty-pool';

export type Database = Kysely<Tables>;

/** Both drivers read columns through these, so that rows are the same on either. */
export const COLUMN_PARSERS: Record<number, (text: string) => unknown> = {
    [types.builtins.INT8]: Number,
    [types.builtins.TIMESTAMPTZ]: toTimestamp,
    [types.builtins.DATE]: String
};

export function connectDatabase(url: string, log: Logger, poolSize = 10): Database {
    const parsers = new TypeOverrides();
    for (const [type, parse] of Object.entries(COLUMN_PARSERS)) parsers.setTypeParser(Number(type), parse);
    const config = {
        connectionString: url,
        max: poolSize,
        types: parsers,
        connectionTimeoutMillis: 10_000,
        // Otherwise a query to a host that vanished would wait for good.
        keepAlive: true,
        keepAliveInitialDelayMillis: 30_000,
        // A new connection is slow until it has its plans and caches.
        idleTimeoutMillis: 240_000,
        // Compiling a query takes longer than running any of ours.
        options: '-c jit=off -c TimeZone=UTC'
    };
    const pool = thriftyPool(config, ({ message }) => log.warn(`Database connection lost: ${message}`));
    return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}
