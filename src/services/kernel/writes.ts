import { CompiledQuery, type Insertable, type Updateable } from 'kysely';
import type { Row, Tables } from '../../config/tables';
import { NO_REPLY } from '../../config/thrifty-pool';
import type { Tx } from './context';

/**
 * An insert or update of plain values that has not been sent. Every step of an order makes several, and Kysely takes
 * longer to build one than PostgreSQL to run it. Values go through `bind`; column names must come from our own code.
 */
export type Write = (bind: (value: unknown) => string) => string;

const given = (fields: object) => Object.entries(fields).filter(([, value]) => value !== undefined);

/** A column that a row leaves undefined takes its default. */
export function insertRows<Table extends keyof Tables>(table: Table, rows: Insertable<Tables[Table]>[]): Write {
    const columns = [...new Set(rows.flatMap((row) => given(row).map(([column]) => column)))];
    return (bind) => {
        const cell = (value: unknown) => (value === undefined ? 'default' : bind(value));
        const tuples = rows.map((row: Record<string, unknown>) => `(${columns.map((column) => cell(row[column]))})`);
        return `insert into ${table} (${columns.map((column) => `"${column}"`)}) values ${tuples}`;
    };
}

/** Changes the row with this id, if it also matches the other fields. A change that is undefined is left out. */
export function updateRow<Table extends keyof Tables>(
    table: Table,
    match: Partial<Row<Table>> & { id: string },
    changes: Updateable<Tables[Table]>
): Write {
    return (bind) => {
        const equals = ([column, value]: [string, unknown]) => `"${column}" = ${bind(value)}`;
        return `update ${table} set ${given(changes).map(equals)} where ${Object.entries(match).map(equals).join(' and ')}`;
    };
}

function statementOf(writes: Write[], before: string, after: string): CompiledQuery {
    const values: unknown[] = [];
    const texts = writes.map((write) => write((value) => `$${values.push(value)}`));
    const earlier = texts.slice(0, -1).map((text, n) => `write_${n} as (${text})`);
    return CompiledQuery.raw([before, earlier.length ? `with ${earlier}` : '', texts.at(-1), after].join(' '), values);
}

/**
 * Makes writes as one statement, so none of them sees what another wrote. They travel with the transaction's next
 * statement or its commit, and any failure is thrown there.
 */
export async function writeTogether({ db }: Tx, writes: Write[]): Promise<void> {
    if (writes.length) await db.executeQuery(statementOf(writes, NO_REPLY, ''));
}

/** Makes an update now, and tells whether it found its row. */
export const tryUpdate = async ({ db }: Tx, update: Write): Promise<boolean> =>
    (await db.executeQuery(statementOf([update], '', 'returning id'))).rows.length > 0;
