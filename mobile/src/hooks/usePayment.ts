import type { Order } from '@vintage-parts/contract';
import { useState } from 'react';
import { toApiError, type ApiError } from '../services/ApiError';
import { openPayment } from '../services/openPayment';
import { checkout, orders } from '../services/orders';
import { useCommand } from './useCommand';
import { useOrder } from './useOrder';

/** Paying this order again cannot succeed after these. */
const FINAL_REFUSALS: readonly ApiError['code'][] = ['sold_out', 'not_available', 'price_changed'];

/** Why the last attempt failed, when another may succeed. */
export interface Setback {
    title: string;
    message: string;
}

type PaymentStage =
    | { name: 'choosing'; setback?: Setback }
    | { name: 'confirming' }
    | { name: 'at the bank'; url: string }
    | { name: 'paid' }
    | { name: 'closed'; refusal?: ApiError };

/** A request to pay that failed, and the order as it was known then. */
interface Failure {
    error: ApiError;
    before: Order;
}

const DECLINED = 'Payment declined';

function setbackOf({ payment }: Order, failure?: Failure): Setback | undefined {
    const decline =
        payment?.state === 'declined'
            ? { title: DECLINED, message: payment.decline_reason ?? 'You have not been charged.' }
            : undefined;
    if (!failure) return decline;
    const { error, before } = failure;
    if (error.code === 'being_paid_for') {
        const message = 'Another buyer is paying for the last one. You have not been charged. Try again in a moment.';
        return { title: 'Someone is still paying', message };
    }
    if (!error.retryable)
        return { title: error.code === 'payment_declined' ? DECLINED : 'Not paid', message: error.message };
    // A decline that was there before the lost request says nothing of it.
    if (decline && before.payment?.state !== 'declined') return decline;
    return { title: 'The payment did not go through', message: 'Try again. An order is never charged twice.' };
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
    const resource = useOrder(orderId);
    const [failure, setFailure] = useState<Failure>();

    async function recover(error: ApiError, before: Order) {
        if (FINAL_REFUSALS.includes(error.code)) {
            setFailure({ error, before });
            // If this fails too, the order expires by itself.
            await orders.cancel(orderId).then(resource.set, () => openPayment.forget(orderId));
        } else {
            // Whatever was read while the request was under way is out of date.
            resource.set(before);
            setFailure({ error, before });
            void resource.reload();
        }
    }

    const pay = useCommand(async (before: Order, token: string) => {
        setFailure(undefined);
        await openPayment.remember(before);
        try {
            const order = await checkout.pay(orderId, token);
            resource.set(order);
            if (order.action_url) openBankPage(order.action_url);
        } catch (error) {
            await recover(toApiError(error), before);
        }
    });

    const cancel = useCommand(async () => resource.set(await orders.cancel(orderId)));

    return { resource, stage: resource.data && stageOf(resource.data, failure), pay, cancel };
}

export type Payment = ReturnType<typeof usePayment>;
