import { CompiledQuery, type Insertable, type Updateable } from 'kysely';
import type { Row, Tables } from '../../config/tables';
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

/**
 * Sends writes as one statement, which saves a round trip for each, so none of them sees what another wrote. With
 * `returning`, gives the rows that the last one wrote.
 */
export async function writeTogether<Result>({ db }: Tx, writes: Write[], returning?: '*' | 'id'): Promise<Result[]> {
    if (!writes.length) return [];
    const values: unknown[] = [];
    const texts = writes.map((write) => write((value) => `$${values.push(value)}`));
    const earlier = texts.slice(0, -1).map((text, n) => `write_${n} as (${text})`);
    const clauses = [earlier.length ? `with ${earlier}` : '', texts.at(-1), returning ? `returning ${returning}` : ''];
    return (await db.executeQuery<Result>(CompiledQuery.raw(clauses.join(' '), values))).rows;
}
