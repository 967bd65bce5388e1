import {
    dayOf,
    hoursAfter,
    ORDER_STEPS,
    shipBy,
    toTimestamp,
    type Dispute,
    type Order,
    type OrderSummary,
    type PaymentAttempt,
    type ShipmentCheck,
    type Transfer
} from '@vintage-parts/contract';
import { sql } from 'kysely';
import type { Database } from '../../config/database';
import { fixedQuery } from '../../config/fixed-query';
import { fromJson } from '../../config/json-row';
import type { Row } from '../../config/tables';
import { withoutSeq, type Reader } from '../kernel';
import type { Instruction } from '../ledger';
import { signUrl, storedFiles } from '../uploads';
import { isOpen } from './lifecycle';
import { CHECK_PHOTOS } from './packing-guide';
import type { OrderRow } from './store';
import { toSummary } from './summary';

interface Related {
    buyer_name: string;
    seller_name: string;
    has_payout_details: boolean;
    history: Row<'order_history'>[];
    instructions: Instruction[];
    checks: Row<'shipment_checks'>[];
    disputes: Row<'disputes'>[];
    statements: Row<'statements'>[];
    ratings: Row<'ratings'>[];
}

/** Everything that hangs off an order, in one round trip. */
const selectRelated = fixedQuery((db: Database, order: OrderRow) => {
    const rowsOf = (table: string) =>
        sql`(select coalesce(json_agg(t order by seq), '[]') from ${sql.table(table)} t where order_id = ${order.id})`;
    const query = sql<Related>`
        select buyer.display_name as buyer_name, coalesce(seller.business_name, seller.display_name) as seller_name,
            seller.payout_ref is not null as has_payout_details,
            ${rowsOf('order_history')} as history, ${rowsOf('gateway_instructions')} as instructions,
            ${rowsOf('shipment_checks')} as checks, ${rowsOf('disputes')} as disputes,
            ${rowsOf('statements')} as statements, ${rowsOf('ratings')} as ratings
        from users buyer, users seller where buyer.id = ${order.buyer_id} and seller.id = ${order.seller_id}`;
    return { compile: () => query.compile(db) };
});

const asRecord = <Item extends { seq: number }>(row: Item) => fromJson(withoutSeq(row));

export function toCheck(ctx: Reader, row: Row<'shipment_checks'>): ShipmentCheck {
    const { due_at, ...check } = asRecord(row);
    const photos = storedFiles(ctx, row.photo_paths).map((file, i) => ({
        ...file,
        label: CHECK_PHOTOS[i]?.label ?? ''
    }));
    return { ...check, photos };
}

function toDispute(ctx: Reader, order: OrderRow, row: Row<'disputes'>, said: Row<'statements'>[]): Dispute {
    const { due_at, ...dispute } = asRecord(row);
    const statements = said
        .map(asRecord)
        .map(({ order_id, ...rest }) => ({ ...rest, photos: storedFiles(ctx, rest.photo_paths) }));
    return {
        ...dispute,
        details: statements[0]?.details ?? '',
        photo_paths: statements[0]?.photo_paths ?? [],
        statements,
        escalated: order.escalated_at !== null,
        overdue: dispute.status === 'open' && order.escrow === 'returned'
    };
}

function toAttempt({ status, action_url, failure }: Instruction): PaymentAttempt {
    if (status === 'pending') return { state: action_url ? 'action_required' : 'confirming', decline_reason: null };
    return { state: status === 'succeeded' ? status : 'declined', decline_reason: failure };
}

/** How the seller is paid is not the buyer's business. */
function toTransfers(instructions: Instruction[], role: OrderSummary['role']): Transfer[] {
    return instructions.flatMap(({ kind, amount_cents, status }) =>
        kind === 'charge' || status === 'failed' || (kind === 'payout' && role === 'buyer')
            ? []
            : [{ kind, amount_cents, state: status === 'succeeded' ? 'sent' : status }]
    );
}

/** The days from today to the end of the time to ship. */
export function pickupDays(order: OrderRow, now: string): string[] {
    const last = shipBy(order);
    const days = [];
    for (let time = now; last && dayOf(time) <= dayOf(last); time = hoursAfter(time, 24)) days.push(dayOf(time));
    return days;
}

/** The whole order, as this party or a reviewer may see it. */
export async function toOrder(ctx: Reader, order: OrderRow, role: OrderSummary['role']): Promise<Order> {
    const [related] = (await selectRelated(ctx.db, order)) as [Related];
    const summary = toSummary(ctx, order, role);
    const charge = role === 'buyer' ? related.instructions.findLast(({ kind }) => kind === 'charge') : undefined;
    const [check, dispute, rating] = [related.checks.at(-1), related.disputes[0], related.ratings[0]];
    const selling = role === 'seller';
    return {
        ...summary,
        address: order.address,
        buyer_name: related.buyer_name,
        seller_name: related.seller_name,
        needs_payout_details: selling && !related.has_payout_details,
        payment: charge ? toAttempt(charge) : null,
        action_url: (order.status === 'pending_payment' && charge?.action_url) || null,
        transfers: toTransfers(related.instructions, role),
        check: check ? toCheck(ctx, check) : null,
        dispute: dispute ? toDispute(ctx, order, dispute, related.statements) : null,
        rating: rating ? asRecord(rating) : null,
        timeline: related.history.map(({ step, status, at }) => ({
            step,
            status,
            label: ORDER_STEPS[step].label,
            at: toTimestamp(at)
        })),
        pickup_days: summary.actions.includes('book_pickup') ? pickupDays(order, summary.server_time) : [],
        label_url: selling && isOpen(order.status) ? signUrl(ctx, `/labels/${order.id}`) : null
    };
}
