import { checkErrors, formatMoney, shipBy, type CheckInput, type Order, type Parcel } from '@vintage-parts/contract';
import type { Account } from '../accounts';
import { actOnOrder } from '../escrow';
import { assertValid, type Context, type Reader, type Tx } from '../kernel';
import { packingGuide, takeStep, type OrderRow } from '../orders';
import { shippingOptions } from '../rates';
import type { Ruling } from '../sellers';
import { attachUploads } from '../uploads';

export const submitCheck = (ctx: Context, seller: Account, id: string, input: CheckInput): Promise<Order> =>
    actOnOrder(ctx, seller, id, 'submit_check', async (tx, order) => {
        const guide = packingGuide(order.listing.category);
        assertValid(checkErrors(input, guide));
        await attachUploads(tx, seller.id, 'check', input.photo_paths);
        const checklist = JSON.stringify(Object.fromEntries(guide.checklist.map(({ key }) => [key, true])));
        await tx.db
            .insertInto('shipment_checks')
            .values({ ...input, checklist, order_id: id, due_at: shipBy(order), created_at: tx.now })
            .execute();
        return {};
    });

export async function decideCheck(tx: Tx, order: OrderRow, checkId: string, { approved, reason, reviewerId }: Ruling) {
    await takeStep(tx, order, approved ? 'approve_check' : 'reject_check', { actorId: reviewerId, reason });
    await tx.db
        .updateTable('shipment_checks')
        .set({ status: approved ? 'approved' : 'rejected', reason, reviewed_by: reviewerId, due_at: null })
        .where('id', '=', checkId)
        .execute();
}

/** Warns the reviewer of a box that would cost more than the buyer was quoted. The buyer never pays more. */
export function shippingWarning(ctx: Reader, order: OrderRow, box: Parcel): string | null {
    const { ships_from: from, address, currency, carrier, shipping_cents } = order;
    if (!address || !(currency in ctx.exchangeRates)) return null;
    const options = shippingOptions(ctx, { from, to: address.country, parcel: box, qty: 1, currency });
    const cost = options.find((option) => option.carrier === carrier)?.shipping_cents;
    if (cost === undefined) return `This box is too large or heavy for ${carrier}.`;
    if (cost <= shipping_cents) return null;
    return `This box would cost ${formatMoney(cost, currency)} to ship, but the buyer paid ${formatMoney(shipping_cents, currency)}.`;
}
