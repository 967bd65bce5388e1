import {
    orderActions,
    WAITING_FOR,
    type OrderParty,
    type OrderSummary,
    type Page,
    type PageQuery,
    type UpcomingReminder
} from '@vintage-parts/contract';
import { z } from 'zod';
import { mapPage, pageOf, pageSize, readCursor, type Reader } from '../kernel';
import { storedFiles } from '../uploads';
import { reminderNotice } from './notices';
import { unsentReminders, type OrderRow } from './store';

export function toSummary(ctx: Reader, order: OrderRow, role: OrderSummary['role']): OrderSummary {
    const { seq, quote_id, address, ships_from, reserving, reminded_at, timer_at, poll_at, listing, ...shown } = order;
    return {
        ...shown,
        role,
        listing: { ...listing, photos: storedFiles(ctx, listing.photo_paths) },
        actions: role === 'reviewer' ? [] : orderActions(order, role),
        needs_action: role !== 'reviewer' && WAITING_FOR[role].includes(order.status),
        server_time: ctx.clock.now()
    };
}

function ordersOf({ db }: Reader, userId: string, role: OrderParty) {
    const orders = db.selectFrom('orders').selectAll().where(`${role}_id`, '=', userId);
    if (role === 'seller') return orders.where('paid_at', 'is not', null);
    // A checkout that was given up before any money moved is not worth a row.
    return orders.where((eb) => eb('status', '<>', 'cancelled').or('escrow', '<>', 'unpaid'));
}

/** The orders that are waiting for this user come first, and then the rest, each newest first. */
export async function listOrders(
    ctx: Reader,
    userId: string,
    role: OrderParty,
    page: PageQuery
): Promise<Page<OrderSummary>> {
    const [inWaiting, before] = readCursor(page, z.tuple([z.boolean(), z.int()])) ?? [true, Number.MAX_SAFE_INTEGER];
    const wanted = pageSize(page) + 1;
    const read = (waiting: boolean, limit: number) =>
        ordersOf(ctx, userId, role)
            .where('status', waiting ? 'in' : 'not in', WAITING_FOR[role])
            .$if(waiting === inWaiting, (query) => query.where('seq', '<', before))
            .orderBy('seq', 'desc')
            .limit(limit)
            .execute();
    const rows = inWaiting ? await read(true, wanted) : [];
    if (rows.length < wanted) rows.push(...(await read(false, wanted - rows.length)));
    return mapPage(
        pageOf(rows, page, (order) => [WAITING_FOR[role].includes(order.status), order.seq]),
        (order) => toSummary(ctx, order, role)
    );
}

// An iPhone keeps at most 64 scheduled notifications.
const REMINDED_ORDERS = 15;

export async function upcomingReminders(ctx: Reader, userId: string): Promise<UpcomingReminder[]> {
    const oldest = (role: OrderParty, statuses: readonly OrderRow['status'][]) =>
        ordersOf(ctx, userId, role).where('status', 'in', statuses).orderBy('seq').limit(REMINDED_ORDERS).execute();
    const orders = await Promise.all([oldest('buyer', ['shipped']), oldest('seller', WAITING_FOR.seller)]);
    return orders.flat().flatMap((order) =>
        unsentReminders(order).map(({ party, at }) => {
            const { title, body } = reminderNotice(order, party);
            return { order_id: order.id, title, body, at };
        })
    );
}
