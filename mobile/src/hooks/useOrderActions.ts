import { formatMoney, type Order } from '@vintage-parts/contract';
import { useConfirm, type Question } from '../contexts/feedback';
import { toApiError } from '../services/ApiError';
import { orders } from '../services/orders';
import { sellerShare } from '../utils/orderMoney';
import { useCommand } from './useCommand';
import type { Resource } from './useResource';

function releaseQuestion(order: Order): Question {
    const undelivered = order.status === 'shipped' ? 'The forwarder has not reported it delivered. ' : '';
    return {
        title: 'Release the money?',
        message: `${undelivered}Confirm only if you have the part and it is as described. ${order.seller_name} is paid ${formatMoney(sellerShare(order), order.currency)}, and you can no longer open a dispute.`,
        confirmLabel: 'Release the money',
        cancelLabel: 'Not yet'
    };
}

const cancelQuestion = (order: Order): Question => ({
    title: 'Cancel this order?',
    message: order.paid_at
        ? `${order.buyer_name} gets ${formatMoney(order.total_cents, order.currency)} back, and the part returns to your stock. This cannot be undone.`
        : 'If a payment for it still goes through, it is refunded.',
    confirmLabel: 'Cancel the order',
    cancelLabel: 'Keep the order',
    destructive: true
});

/** The steps that are taken on the order's own screen. */
export function useOrderActions(order: Order, resource: Resource<Order>) {
    const confirm = useConfirm();

    async function take(send: (id: string) => Promise<Order>, question?: Question) {
        if (question && !(await confirm(question))) return;
        try {
            resource.set(await send(order.id));
        } catch (error) {
            if (toApiError(error).code === 'wrong_state') await resource.reload();
            throw error;
        }
    }

    const notReceived = { reason: 'not_received', details: 'The parcel has not arrived.' } as const;
    return {
        release: useCommand(() => take(orders.confirmReceipt, releaseQuestion(order))),
        cancel: useCommand(() => take(orders.cancel, cancelQuestion(order))),
        reportMissing: useCommand(() => take((id) => orders.openDispute(id, { ...notReceived, photo_paths: [] })))
    };
}

export type OrderActions = ReturnType<typeof useOrderActions>;
