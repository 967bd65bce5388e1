import type { PostgresPool, PostgresPoolClient } from 'kysely';
import { Pool, Query, type PoolClient, type PoolConfig } from 'pg';

// Each one takes memory in every connection. Long ones are bulk writes, whose text seldom recurs.
const MOST_PREPARED = 1000;
const LONGEST_PREPARED = 4000;
const RESULT_TYPE_CHANGED = '0A000';

/** Gives each statement a name, so that a connection parses it once and PostgreSQL may keep its plan. */
class StatementNames {
    private readonly names = new Map<string, string>();
    private given = 0;

    of(text: string): string | undefined {
        const known = this.names.get(text);
        if (known || this.names.size >= MOST_PREPARED || text.length > LONGEST_PREPARED) return known;
        const name = `s${this.given++}`;
        this.names.set(text, name);
        return name;
    }

    forget(): void {
        this.names.clear();
    }
}

function send(client: PoolClient, names: StatementNames, text: string, values: unknown[]): Promise<unknown> {
    return new Promise((resolve, reject) => {
        const query = new Query(text, values, (error, result) => {
            // A newer process has migrated a table, so every statement is prepared afresh.
            if (error && 'code' in error && error.code === RESULT_TYPE_CHANGED) names.forget();
            return error ? reject(error) : resolve(result);
        });
        client.query(Object.assign(query, { name: values.length ? names.of(text) : undefined }));
    });
}

/** Starts a statement of a transaction whose reply nobody reads. If it fails, the statement after it does. */
export const NO_REPLY = '/* no reply */';

/** Holds back `begin` and the statements that need no reply, and sends them in one packet with the next that does. */
function lease(client: PoolClient, names: StatementNames): PostgresPoolClient {
    const waiting: [text: string, values: unknown[]][] = [];
    let inTransaction = false;
    async function query(text: string, values: unknown[]) {
        if (text === 'begin') inTransaction = true;
        if (text === 'commit' || text === 'rollback') inTransaction = false;
        // What was never sent needs no undoing, and its failure would hide the reason for the rollback.
        if (text === 'rollback') waiting.length = 0;
        waiting.push([text, values]);
        if (inTransaction && (text === 'begin' || text.startsWith(NO_REPLY))) return { rows: [] };
        client.connection.stream.cork();
        const replies = Promise.all(waiting.splice(0).map((statement) => send(client, names, ...statement)));
        client.connection.stream.uncork();
        return (await replies).at(-1);
    }
    return { query, release: client.release } as unknown as PostgresPoolClient;
}

/** A pool for Kysely that spends less on each statement than a plain one. */
export function thriftyPool(config: PoolConfig, onLost: (error: Error) => void): PostgresPool {
    const [pool, names] = [new Pool({ ...config, pipeline: true }), new StatementNames()];
    // Unheard, a dropped connection would end the process. The pool opens a new one for the next query.
    pool.on('error', () => undefined);
    pool.on('connect', (client) => client.on('error', onLost));
    return { connect: async () => lease(await pool.connect(), names), end: () => pool.end() };
}
