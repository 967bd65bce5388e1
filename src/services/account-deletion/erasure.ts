import { sql } from 'kysely';
import { endSessions, type Account } from '../accounts';
import type { Tx } from '../kernel';
import { forgetSavedSearches } from '../search';

const REMOVED = 'Removed when an account was deleted.';

export const ordersOf = ({ db }: Tx, userId: string) =>
    db
        .selectFrom('orders')
        .select('id')
        .where(({ or }) => or({ buyer_id: userId, seller_id: userId }));

async function eraseListings(tx: Tx, userId: string): Promise<void> {
    const listings = await tx.db
        .selectFrom('listings')
        .select('id')
        .where('seller_id', '=', userId)
        .forUpdate()
        .execute();
    const ids = listings.map(({ id }) => id);
    await tx.db
        .deleteFrom('notifications')
        .where(sql<boolean>`listing_id = any(${ids})`)
        .execute();
    await tx.db.deleteFrom('listings').where('seller_id', '=', userId).execute();
}

/** Free text on an order can name either side, so all of it goes. Amounts, states and the ledger stay. */
async function anonymiseOrders(tx: Tx, userId: string): Promise<void> {
    const { db } = tx;
    const orders = ordersOf(tx, userId);
    await db.updateTable('orders').set({ address: null, address_id: null }).where('buyer_id', '=', userId).execute();
    await db
        .updateTable('orders')
        .set({ listing: sql`listing || '{"description": ""}'` })
        .where('seller_id', '=', userId)
        .execute();
    await db
        .updateTable('statements')
        .set({ details: REMOVED, photo_paths: [] })
        .where('order_id', 'in', orders)
        .execute();
    await db
        .updateTable('shipment_checks')
        .set({ photo_paths: [], reason: null })
        .where('order_id', 'in', orders)
        .execute();
    await db.updateTable('disputes').set({ resolution_note: REMOVED }).where('order_id', 'in', orders).execute();
    await db.updateTable('ratings').set({ comment: null }).where('order_id', 'in', orders).execute();
    await db
        .updateTable('tracking_events')
        .set({ description: '', location: null })
        .where('order_id', 'in', orders)
        .execute();
    await db
        .updateTable('notifications')
        .set({ body: 'Open the order for details.' })
        .where(
            'user_id',
            'in',
            ordersOf(tx, userId)
                .clearSelect()
                .select(sql<string>`unnest(array[buyer_id, seller_id])`.as('id'))
        )
        .where('order_id', 'in', orders)
        .execute();

    const subjects = db
        .selectFrom('shipment_checks')
        .select('id')
        .where('order_id', 'in', orders)
        .unionAll(db.selectFrom('disputes').select('id').where('order_id', 'in', orders));
    await db.updateTable('decisions').set({ reason: REMOVED }).where('subject_id', 'in', subjects).execute();
}

/** The photos of checks and statements on the person's orders, whoever took them. A label shows both parties. */
async function orderPhotos(tx: Tx, userId: string): Promise<string[]> {
    const photosIn = (table: 'shipment_checks' | 'statements') =>
        tx.db
            .selectFrom(table)
            .select(sql<string>`unnest(photo_paths)`.as('path'))
            .where('order_id', 'in', ordersOf(tx, userId));
    return (await photosIn('shipment_checks').union(photosIn('statements')).execute()).map(({ path }) => path);
}

/** Keeps only the files that an order still shows: a sold part's photos, and any used on other people's orders. */
async function discardFiles(tx: Tx, userId: string, photos: string[]): Promise<void> {
    await sql`
        with doomed as (select path, owner_id from uploads where owner_id = ${userId} or path = any(${photos})),
        related as (
            select id, listing from orders
            where seller_id in (select owner_id from doomed) or buyer_id in (select owner_id from doomed)
        )
        update uploads set discard_at = ${tx.now} where path in (
            select path from doomed
            except select jsonb_array_elements_text(listing -> 'photo_paths') from related
            except select unnest(photo_paths) from shipment_checks where order_id in (select id from related)
            except select unnest(photo_paths) from statements where order_id in (select id from related)
        )`.execute(tx.db);
}

/** Removes all that identifies a person. Their row stays, blank, so that past orders still refer to someone. */
export async function erasePerson(tx: Tx, { id, email }: Account): Promise<void> {
    const { db } = tx;
    const photos = await orderPhotos(tx, id);
    await anonymiseOrders(tx, id);
    await eraseListings(tx, id);
    await discardFiles(tx, id, photos);
    await forgetSavedSearches(tx, id);
    await endSessions(tx, id);
    for (const table of ['addresses', 'notifications', 'seller_applications'] as const) {
        await db.deleteFrom(table).where('user_id', '=', id).execute();
    }
    await db.deleteFrom('quotes').where('buyer_id', '=', id).execute();
    await db.deleteFrom('magic_links').where('email', '=', email).execute();
    await db
        .updateTable('decisions')
        .set({ subject_title: 'Deleted account', reason: REMOVED })
        .where('seller_id', '=', id)
        .execute();
    await db
        .updateTable('users')
        .set({
            email: null,
            password_hash: null,
            display_name: 'Deleted account',
            country: null,
            seller_status: 'none',
            is_reviewer: false,
            business_name: null,
            seller_country: null,
            payout_ref: null,
            payout_last4: null,
            deleted_at: tx.now
        })
        .where('id', '=', id)
        .execute();
}
