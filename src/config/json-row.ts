import { toTimestamp } from '@vintage-parts/contract';
import { sql } from 'kysely';
import type { Row, Tables } from './tables';

/** Selects a wide row as one value, since the driver spends longer on dozens of columns than PostgreSQL on the query. */
export const jsonRow = <Table extends keyof Tables>(table: Table) =>
    sql<Row<Table>>`to_json(${sql.table(table)})`.as('row');

const holdsTime = (column: string) => column.endsWith('_at') || column.endsWith('_deadline');

/** Makes a row that came as JSON the same as any other, whose times are in our spelling and not PostgreSQL's. */
export function fromJson<Fields extends object>(row: Fields): Fields {
    const fields = row as Record<string, string | null>;
    for (const column in fields) {
        if (holdsTime(column)) fields[column] &&= toTimestamp(fields[column]);
    }
    return row;
}
