import type { Order } from '@vintage-parts/contract';
import { useState } from 'react';
import { toApiError, type ApiError } from '../services/ApiError';
import { openPayment } from '../services/openPayment';
import { checkout, orders } from '../services/orders';
import { useCommand } from './useCommand';
import { ORDER_POLL_MS, useOrder } from './useOrder';

const CONFIRMING_POLL_MS = 1500;

/** Paying this order again cannot succeed after these. */
const FINAL_REFUSALS: readonly ApiError['code'][] = ['sold_out', 'not_available', 'price_changed'];

export type PaymentStage =
    | { name: 'choosing'; setback?: { title: string; message: string } }
    | { name: 'confirming' }
    | { name: 'at the bank'; url: string }
    | { name: 'paid' }
    | { name: 'closed'; refusal?: ApiError };

/** A request to pay that failed, and the order as it was known then. */
interface Failure {
    error: ApiError;
    before: Order;
}

function setbackOf({ payment }: Order, failure?: Failure) {
    const declined = payment?.state === 'declined';
    const { error, before } = failure ?? {};
    if (error?.code === 'being_paid_for') {
        const message = 'Another buyer is paying for the last one. You have not been charged. Try again in a moment.';
        return { title: 'Someone is still paying', message };
    }
    // After a lost request, a decline that was there before it says nothing of this attempt.
    if (error?.retryable && (!declined || before?.payment?.state === 'declined')) {
        return { title: 'The payment did not go through', message: 'Try again. An order is never charged twice.' };
    }
    const message =
        error && !error.retryable
            ? error.message
            : declined && (payment.decline_reason ?? 'You have not been charged.');
    return message ? { title: declined ? 'Payment declined' : 'The payment was refused', message } : undefined;
}

function stageOf(order: Order, failure?: Failure): PaymentStage {
    if (order.paid_at) return { name: 'paid' };
    if (failure && FINAL_REFUSALS.includes(failure.error.code)) return { name: 'closed', refusal: failure.error };
    if (order.status !== 'pending_payment') return { name: 'closed' };
    if (order.action_url) return { name: 'at the bank', url: order.action_url };
    // With no reply, the charge may have been made. Only a newer read of the order can say.
    const unanswered = failure?.error.retryable && failure.before === order;
    if (unanswered || order.payment?.state === 'confirming') return { name: 'confirming' };
    return { name: 'choosing', setback: setbackOf(order, failure) };
}

/** Pays for an order, and follows an outcome that is not known yet until it is. */
export function usePayment(orderId: string, openBankPage: (url: string) => void) {
    const [failure, setFailure] = useState<Failure>();
    const [waiting, setWaiting] = useState(false);
    const resource = useOrder(orderId, waiting ? CONFIRMING_POLL_MS : ORDER_POLL_MS);
    const stage = resource.data && stageOf(resource.data, failure);
    const unresolved = stage?.name === 'confirming' || stage?.name === 'at the bank';
    if (unresolved !== waiting) setWaiting(unresolved);

    const pay = useCommand(async (before: Order, token: string) => {
        setFailure(undefined);
        await openPayment.remember(before);
        try {
            const order = await checkout.pay(orderId, token);
            resource.set(order);
            if (order.action_url) openBankPage(order.action_url);
        } catch (thrown) {
            const error = toApiError(thrown);
            if (error.retryable) resource.set(before);
            else if (!FINAL_REFUSALS.includes(error.code)) await resource.reload();
            setFailure({ error, before });
            // If this fails too, the order expires by itself.
            if (FINAL_REFUSALS.includes(error.code))
                await orders.cancel(orderId).then(resource.set, () => openPayment.forget(orderId));
        }
    });

    const cancel = useCommand(async () => resource.set(await orders.cancel(orderId)));

    return { resource, stage, pay, cancel };
}

export type Payment = ReturnType<typeof usePayment>;
