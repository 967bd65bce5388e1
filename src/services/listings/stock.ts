import { LISTING_STEPS, type Amounts, type ListingStep } from '@vintage-parts/contract';
import { sql } from 'kysely';
import type { Database } from '../../config/database';
import { fixedQuery } from '../../config/fixed-query';
import type { Row } from '../../config/tables';
import { Refusal, type Tx } from '../kernel';
import { unindexListings } from '../search';

type Purchase = Pick<Amounts, 'qty' | 'item_cents' | 'currency'> & { listing_id: string };
type Offer = Pick<Row<'listings'>, 'status' | 'quantity' | 'price_cents' | 'currency'>;

/** Refuses a purchase that the listing, as it is now, cannot honour. */
export function assertOnSale(listing: Offer | undefined, purchase: Omit<Purchase, 'listing_id'>): void {
    if (listing && Number(listing.quantity) < purchase.qty) throw new Refusal('sold_out', 'Just sold out');
    if (listing?.status !== 'active') throw new Refusal('not_available', 'This part is no longer on sale.');
    if (listing.price_cents !== purchase.item_cents || listing.currency !== purchase.currency) {
        throw new Refusal('price_changed', 'The seller has changed the price. Start the checkout again to see it.');
    }
}

const listingOf = (db: Database, { listing_id }: Purchase) => db.updateTable('listings').where('id', '=', listing_id);

const reserve = fixedQuery((db: Database, purchase: Purchase) =>
    listingOf(db, purchase)
        .set((eb) => ({ reserved: eb('reserved', '+', purchase.qty) }))
        .where(sql<boolean>`quantity - reserved >= ${purchase.qty}`)
        .returning(['status', 'quantity', 'price_cents', 'currency'])
);

/** Sets units aside while a buyer pays. False if other buyers are paying for the ones that are left. */
export async function reserveStock(tx: Tx, purchase: Purchase): Promise<boolean> {
    const [reserved] = await reserve(tx.db, purchase);
    // A refusal rolls the reservation back with the transaction.
    assertOnSale(
        reserved ??
            (await tx.db.selectFrom('listings').selectAll().where('id', '=', purchase.listing_id).executeTakeFirst()),
        purchase
    );
    return reserved !== undefined;
}

export async function freeReservation(tx: Tx, purchase: Purchase): Promise<void> {
    await listingOf(tx.db, purchase)
        .set((eb) => ({ reserved: eb('reserved', '-', purchase.qty) }))
        .execute();
}

/** The status after this step, for a listing that allows it and meets the condition. */
const statusIf = (step: ListingStep, condition = sql`true`) =>
    sql<
        Offer['status']
    >`case when ${condition} and status = any(${LISTING_STEPS[step].from}) then ${LISTING_STEPS[step].to} else status end`;

const sell = fixedQuery((db: Database, purchase: Purchase) =>
    listingOf(db, purchase)
        .set((eb) => ({
            quantity: eb('quantity', '-', purchase.qty),
            reserved: eb('reserved', '-', purchase.qty),
            status: statusIf('sell_out', sql`quantity = ${purchase.qty}`)
        }))
        .returning('quantity')
);

export async function sellReservedStock(tx: Tx, purchase: Purchase): Promise<void> {
    const [left] = await sell(tx.db, purchase);
    if (!left) throw new Error('A listing with reserved stock has gone.');
    if (!left.quantity) await unindexListings(tx, [purchase.listing_id]);
}

export async function returnStock(tx: Tx, purchase: Purchase): Promise<void> {
    await listingOf(tx.db, purchase)
        .set((eb) => ({ quantity: eb('quantity', '+', purchase.qty), status: statusIf('return_stock') }))
        .execute();
}
