import { LISTING_STEPS, type Amounts } from '@vintage-parts/contract';
import { sql } from 'kysely';
import type { Database } from '../../config/database';
import { fixedQuery } from '../../config/fixed-query';
import type { Row } from '../../config/tables';
import { Refusal, type Tx, type Write } from '../kernel';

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

const reserve = fixedQuery((db: Database, purchase: Purchase) =>
    db
        .updateTable('listings')
        .where('id', '=', purchase.listing_id)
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

export const freeReservation =
    ({ listing_id, qty }: Purchase): Write =>
    (bind) =>
        `update listings set reserved = reserved - ${bind(qty)} where id = ${bind(listing_id)}`;

export const sellReservedStock =
    ({ listing_id, qty }: Purchase): Write =>
    (bind) => {
        const [units, { from, to }] = [bind(qty), LISTING_STEPS.sell_out];
        return `update listings set quantity = quantity - ${units}, reserved = reserved - ${units},
            status = case when quantity = ${units} and status = any(${bind(from)}) then ${bind(to)} else status end
            where id = ${bind(listing_id)}`;
    };

export const returnStock =
    ({ listing_id, qty }: Purchase): Write =>
    (bind) => {
        const { from, to } = LISTING_STEPS.return_stock;
        return `update listings set quantity = quantity + ${bind(qty)},
            status = case when status = any(${bind(from)}) then ${bind(to)} else status end
            where id = ${bind(listing_id)}`;
    };
