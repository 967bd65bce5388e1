import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Row } from '../../config/tables';
import { withinDeadline } from '../../providers/deadline';
import { secondsAfter, type Context, type Reader } from '../kernel';
import { MOVEMENTS, type LedgerAccount, type Movement } from './entries';
import type { Instruction } from './instructions';

type Step = Pick<Instruction, 'id' | 'kind' | 'status' | 'amount_cents'>;

interface BookedOrder extends Row<'orders'> {
    entries: Pick<Row<'ledger_entries'>, 'kind' | 'amount_cents' | 'currency'>[];
    instructions: Step[];
}

/** The entries that an order's state calls for, worked out apart from the code that posts them. */
function expectedEntries(order: BookedOrder): Movement[] {
    const sent = (kind: 'refund' | 'payout') =>
        order.instructions.some((step) => step.kind === kind && step.status === 'succeeded');
    const returned = order.escrow === 'returned';
    const called: Record<Movement, boolean> = {
        charge: order.escrow !== 'unpaid',
        release: order.escrow === 'released',
        seller_share: order.escrow === 'released',
        forwarder_share: order.escrow === 'released',
        fee: order.escrow === 'released',
        return: returned,
        shipping_expense: returned && order.tracking_number !== null,
        compensation: returned && order.status === 'completed',
        refund: sent('refund'),
        payout: sent('payout')
    };
    return (Object.keys(called) as Movement[]).filter((kind) => called[kind] && MOVEMENTS[kind].amount(order) > 0);
}

function ledgerFaults(order: BookedOrder, now: string): string[] {
    const expected = expectedEntries(order).map((kind) => `${kind} ${MOVEMENTS[kind].amount(order)} ${order.currency}`);
    const posted = order.entries.map(({ kind, amount_cents, currency }) => `${kind} ${amount_cents} ${currency}`);
    const has = (kind: Step['kind'], ...statuses: Step['status'][]) =>
        order.instructions.some((step) => step.kind === kind && statuses.includes(step.status));
    const live = ['pending', 'needs_payout_details', 'needs_operator', 'succeeded'] as const;
    const overdue = order.escrow === 'held' && secondsAfter(order.escrow_deadline ?? now, 300) < now;
    return [
        ...expected.filter((entry) => !posted.includes(entry)).map((entry) => `the ledger lacks "${entry}"`),
        ...posted.filter((entry) => !expected.includes(entry)).map((entry) => `the ledger should not have "${entry}"`),
        has('charge', 'succeeded') !== (order.escrow !== 'unpaid') && 'its charge does not agree with its state',
        has('refund', ...live) !== (order.escrow === 'returned') && 'its refund does not agree with its state',
        has('payout', ...live) !== (order.status === 'completed') && 'its payout does not agree with its state',
        overdue && 'its money is still held after the deadline'
    ].filter((fault) => fault !== false);
}

async function gatewayFault({ gateway }: Context, order: BookedOrder, step: Step): Promise<string | false> {
    if (step.status === 'pending' || step.status === 'needs_payout_details') return false;
    const theirs = await withinDeadline(gateway.lookUp(step.id));
    const moved = theirs?.status === 'succeeded' ? `${theirs.amountCents} ${theirs.currency}` : 'nothing';
    const ours = step.status === 'succeeded' ? `${step.amount_cents} ${order.currency}` : 'nothing';
    return moved !== ours && `for its ${step.kind} the gateway moved ${moved}, and we recorded ${ours}`;
}

const readBookedOrders = ({ db }: Reader, afterSeq: number): Promise<BookedOrder[]> =>
    db
        .selectFrom('orders')
        .selectAll()
        .select(({ selectFrom }) => [
            jsonArrayFrom(
                selectFrom('ledger_entries')
                    .select(['kind', 'amount_cents', 'currency'])
                    .whereRef('order_id', '=', 'orders.id')
            ).as('entries'),
            jsonArrayFrom(
                selectFrom('gateway_instructions')
                    .select(['id', 'kind', 'gateway_instructions.status', 'amount_cents'])
                    .whereRef('order_id', '=', 'orders.id')
            ).as('instructions')
        ])
        .where('seq', '>', afterSeq)
        .orderBy('seq')
        .limit(10)
        .execute();

/** Checks every order against the ledger and the gateway, and returns a sentence for each mismatch. */
export async function findMismatches(ctx: Context): Promise<string[]> {
    const mismatches: string[] = [];
    const check = async (order: BookedOrder) => {
        const atGateway = await Promise.all(order.instructions.map((step) => gatewayFault(ctx, order, step)));
        const faults = [...ledgerFaults(order, ctx.clock.now()), ...atGateway.filter(Boolean)];
        mismatches.push(...faults.map((fault) => `Order ${order.id}: ${fault}.`));
    };
    for (
        let orders = await readBookedOrders(ctx, 0);
        orders.length;
        orders = await readBookedOrders(ctx, orders.at(-1)?.seq ?? 0)
    ) {
        await Promise.all(orders.map(check));
    }
    return mismatches;
}

export async function readBalances({ db }: Reader) {
    const { rows } = await sql<{ currency: string; account: LedgerAccount; amount_cents: number }>`
        select currency, account, sum(change)::bigint as amount_cents
        from ledger_entries, lateral (values (to_account, amount_cents), (from_account, -amount_cents)) sides (account, change)
        group by currency, account order by currency`.execute(db);
    return rows;
}
