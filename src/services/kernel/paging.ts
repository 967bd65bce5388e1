import type { Page, PageQuery } from '@vintage-parts/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { invalid } from './errors';

export const pageSize = ({ limit }: PageQuery): number => limit ?? 20;

/** The sort key that a cursor holds, or undefined on the first page. */
export function readCursor<Key>({ cursor }: PageQuery, key: z.ZodType<Key>): Key | undefined {
    if (!cursor) return undefined;
    try {
        return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    } catch {
        throw invalid({ cursor: 'This cursor is not from this list. Start again from the first page.' });
    }
}

/** Makes a page from rows that were read with a limit of one more than the page holds. */
export function pageOf<Row>(rows: Row[], page: PageQuery, keyOf: (row: Row) => unknown): Page<Row> {
    const items = rows.slice(0, pageSize(page));
    const last = rows.length > items.length ? items.at(-1) : undefined;
    return { items, next_cursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null };
}

export const mapPage = <Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> => ({
    items: page.items.map(toItem),
    next_cursor: page.next_cursor
});

export const onlyPage = <Item>(items: Item[]): Page<Item> => ({ items, next_cursor: null });

export const withoutSeq = <Row extends { seq: number }>({ seq, ...rest }: Row): Omit<Row, 'seq'> => rest;

/** Pages a query by its `seq` column, which the items then lose. */
export async function newestFirst<Db, From extends keyof Db, Row extends { seq: number }>(
    query: SelectQueryBuilder<Db, From, Row>,
    page: PageQuery
): Promise<Page<Omit<Row, 'seq'>>> {
    const before = readCursor(page, z.int());
    const rest = before === undefined ? query : query.where(sql<boolean>`seq < ${before}`);
    const rows = await rest
        .orderBy(sql`seq`, 'desc')
        .limit(pageSize(page) + 1)
        .execute();
    return mapPage(
        pageOf(rows as Row[], page, (row) => row.seq),
        withoutSeq
    );
}

/** Pages a query by a time column, with ties broken by that table's `seq`. */
export async function earliestFirst<Db, From extends keyof Db, Row extends { seq: number }>(
    query: SelectQueryBuilder<Db, From, Row>,
    [table, time]: [From & string, keyof Row & string],
    page: PageQuery
): Promise<Page<Row>> {
    const after = readCursor(page, z.tuple([z.iso.datetime().regex(/^[12]/), z.int()]));
    const key = sql`${sql.ref(`${table}.${time}`)}, ${sql.ref(`${table}.seq`)}`;
    const rest = after ? query.where(sql<boolean>`(${key}) > (${after[0]}, ${after[1]})`) : query;
    const rows = await rest
        .orderBy(key)
        .limit(pageSize(page) + 1)
        .execute();
    return pageOf(rows as Row[], page, (row) => [row[time], row.seq]);
}
