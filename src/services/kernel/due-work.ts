import { hoursAfter, type Timestamp } from '@vintage-parts/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Row } from '../../config/tables';
import type { Context } from './context';

export const secondsAfter = (time: Timestamp, seconds: number): Timestamp => hoursAfter(time, seconds / 3600);

/** When to try again: after 2 seconds, then twice as long each time, up to `maxSeconds`. */
export const retryTime = (now: Timestamp, attempts: number, maxSeconds: number): Timestamp =>
    secondsAfter(now, Math.min(2 ** attempts, maxSeconds));

type WorkTable = 'magic_links' | 'notifications' | 'orders' | 'gateway_instructions';

export interface DueRows<Table extends WorkTable> {
    table: Table;
    dueColumn: keyof Row<Table> & string;
    /** How far a claim moves the due time on: the longest that the work may take, and the wait after a failure. */
    leaseSeconds: number;
    /** More assignments to make with the claim. */
    onClaim?: RawBuilder<unknown>;
}

const AT_ONCE = 8;

/** Takes up to `most` due rows and moves their due time on, so that no other process takes them. */
export async function claimDueRows<Table extends WorkTable>(
    ctx: Context,
    rows: DueRows<Table>,
    most = AT_ONCE
): Promise<Row<Table>[]> {
    if (ctx.stopping.aborted) return [];
    const [table, due, now] = [sql.table(rows.table), sql.ref(rows.dueColumn), ctx.clock.now()];
    const claimed = await sql<Row<Table>>`
        update ${table} set ${due} = ${secondsAfter(now, rows.leaseSeconds)} ${rows.onClaim ? sql`, ${rows.onClaim}` : sql``}
        where id = any(array(
            select id from ${table} where ${due} <= ${now} order by ${due} limit ${sql.lit(most)} for no key update skip locked
        ))
        returning *`.execute(ctx.db);
    return claimed.rows;
}

/** Works through the rows that are due. One whose work fails or hangs is tried again later, and holds up no other. */
export async function workDueRows<Table extends WorkTable>(
    ctx: Context,
    rows: DueRows<Table>,
    work: (row: Row<Table>) => Promise<unknown>
): Promise<void> {
    const next = async () => (await claimDueRows(ctx, rows, 1))[0];
    const worker = async (first?: Row<Table>) => {
        for (let row = first ?? (await next()); row; row = await next()) {
            const { id } = row as { id: string };
            await work(row).catch((err) => ctx.log.error({ err, table: rows.table, id }, 'Due work failed'));
        }
    };
    const first = await next();
    if (first) await Promise.all([worker(first), ...Array.from({ length: AT_ONCE - 1 }, () => worker())]);
}
