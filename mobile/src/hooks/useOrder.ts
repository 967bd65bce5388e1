import { useEffect } from 'react';
import { openPayment } from '../services/openPayment';
import { orders } from '../services/orders';
import { useResource } from './useResource';

/** How often a screen looks for what the other side, a reviewer or a timer has done. */
export const ORDER_POLL_MS = 10_000;

export function useOrder(id: string, pollMs?: number) {
    const resource = useResource(`order ${id}`, () => orders.get(id), { pollMs });
    const { data, error } = resource;
    const nothingToPay = data ? data.status !== 'pending_payment' : error?.code === 'not_found';
    useEffect(() => {
        if (nothingToPay) openPayment.forget(id);
    }, [id, nothingToPay]);
    return resource;
}
