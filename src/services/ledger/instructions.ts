import { sql } from 'kysely';
import type { Row } from '../../config/tables';
import { PROVIDER_TIMEOUT_MS, withinDeadline } from '../../providers/deadline';
import type { GatewayOutcome } from '../../providers/gateway';
import {
    insertRows,
    retryTime,
    secondsAfter,
    tryUpdate,
    updateRow,
    workDueRows,
    type Context,
    type Reader,
    type Tx,
    type Write
} from '../kernel';
import { MOVEMENTS, type PricedOrder } from './entries';

export type Instruction = Omit<Row<'gateway_instructions'>, 'seq'>;

/** `absent`: the gateway has never had this key, and it was not sent. `unknown`: there was no answer. */
export type Answer = GatewayOutcome | { status: 'absent' | 'unknown' };

// Room for one look-up and one send.
const LEASE_SECONDS = (2 * PROVIDER_TIMEOUT_MS) / 1000 + 2;

/** The columns that give one process its turn at an instruction. */
export const lease = (tx: Tx) => ({ leased: true, due_at: secondsAfter(tx.now, LEASE_SECONDS) });

export const isLeased = (instruction: Instruction, now: string): boolean =>
    instruction.leased && (instruction.due_at ?? now) > now;

/** What the gateway will be asked to do. It must be saved before the gateway is asked. */
export const newInstruction = (
    tx: Tx,
    order: PricedOrder,
    kind: Instruction['kind'],
    fields: Partial<Instruction> = {}
): Instruction => ({
    id: crypto.randomUUID(),
    order_id: order.id,
    kind,
    user_id: kind === 'payout' ? order.seller_id : order.buyer_id,
    amount_cents: MOVEMENTS[kind].amount(order),
    currency: order.currency,
    target: null,
    status: 'pending',
    attempts: 0,
    leased: false,
    due_at: tx.now,
    action_url: null,
    reference: null,
    failure: null,
    created_at: tx.now,
    ...fields
});

export const saveInstruction = (instruction: Instruction): Write => insertRows('gateway_instructions', [instruction]);

export const workDueInstructions = (ctx: Context, work: (instruction: Instruction) => Promise<unknown>) =>
    workDueRows(
        ctx,
        {
            table: 'gateway_instructions',
            dueColumn: 'due_at',
            leaseSeconds: LEASE_SECONDS,
            onClaim: sql`leased = true, attempts = attempts + 1`
        },
        work
    );

function send({ gateway, settings }: Context, instruction: Instruction): Promise<GatewayOutcome> {
    const { id: key, order_id: orderId, amount_cents: amountCents, currency } = instruction;
    const [request, target] = [{ key, orderId, amountCents, currency }, instruction.target ?? ''];
    switch (instruction.kind) {
        case 'charge':
            return gateway.charge({ ...request, token: target, returnUrl: `${settings.publicUrl}/orders/${orderId}` });
        case 'refund':
            return gateway.refund({ ...request, chargeReference: target });
        case 'payout':
            return gateway.payout({ ...request, accountReference: target });
    }
}

/** Sends an instruction whose lease the caller holds. One that may have been sent before is looked up first. */
export async function askGateway(
    ctx: Context,
    instruction: Instruction,
    mayResend: () => Promise<boolean> = async () => true
): Promise<Answer> {
    try {
        if (instruction.attempts > 1) {
            const known = await withinDeadline(ctx.gateway.lookUp(instruction.id));
            if (known) return known;
            if (!(await mayResend())) return { status: 'absent' };
        }
        return await withinDeadline(send(ctx, instruction));
    } catch (err) {
        ctx.log.warn({ err, order_id: instruction.order_id, kind: instruction.kind }, 'The gateway did not answer');
        return { status: 'unknown' };
    }
}

const SETTLED = { due_at: null, action_url: null, target: null, leased: false };
const success = (reference: string) => ({ ...SETTLED, status: 'succeeded', reference }) as const;

/** For an instruction known to be unsettled. The database refuses it if the order has another live one of its kind. */
export const markSucceeded = ({ id }: Instruction, reference: string): Write =>
    updateRow('gateway_instructions', { id }, success(reference));

/** Saves the answer and ends the lease. False if another process has settled the instruction already. */
export async function recordAnswer(
    tx: Tx,
    instruction: Instruction,
    answer: Answer,
    maxWaitSeconds: number
): Promise<boolean> {
    // A declined charge is the buyer's to try again. A refund or payout that fails needs a person.
    const failed = instruction.kind === 'charge' ? 'failed' : 'needs_operator';
    const changes =
        answer.status === 'succeeded'
            ? success(answer.reference)
            : answer.status === 'failed'
              ? ({ ...SETTLED, status: failed, failure: answer.reason } as const)
              : {
                    due_at: retryTime(tx.now, instruction.attempts, maxWaitSeconds),
                    action_url: answer.status === 'pending' ? (answer.actionUrl ?? null) : undefined
                };
    const unsettled = { id: instruction.id, status: 'pending' } as const;
    return tryUpdate(tx, updateRow('gateway_instructions', unsettled, { ...changes, leased: false }));
}

export const latestCharge = ({ db }: Reader, orderId: string): Promise<Instruction | undefined> =>
    db
        .selectFrom('gateway_instructions')
        .selectAll()
        .where('order_id', '=', orderId)
        .where('kind', '=', 'charge')
        .orderBy('seq', 'desc')
        .limit(1)
        .executeTakeFirst();
