import { useEffect, useState } from 'react';
import { discardCheckDraft } from '../services/drafts';
import { openPayment } from '../services/openPayment';
import { orders } from '../services/orders';
import { useResource } from './useResource';

/** How often a screen looks for what the other side, a reviewer or a timer has done. */
export const ORDER_POLL_MS = 10_000;
const CHARGE_POLL_MS = 1500;

/** An order, kept up to date, and closely so while a charge for it has no outcome. */
export function useOrder(id: string, pollMs = ORDER_POLL_MS) {
    const [watchingCharge, setWatchingCharge] = useState(false);
    const resource = useResource(`order ${id}`, () => orders.get(id), {
        pollMs: watchingCharge ? CHARGE_POLL_MS : pollMs
    });
    const { data, error } = resource;

    const unpaid = data?.status === 'pending_payment';
    const charging = unpaid && (data.payment?.state === 'confirming' || data.payment?.state === 'action_required');
    if (charging !== watchingCharge) setWatchingCharge(charging);

    // What the device keeps for a step goes once the order is past it.
    const nothingToCheck = data?.actions.includes('submit_check') === false;
    const nothingToPay = data ? !unpaid : error?.code === 'not_found';
    useEffect(() => {
        if (nothingToPay) openPayment.forget(id);
        if (nothingToCheck) discardCheckDraft(id);
    }, [id, nothingToPay, nothingToCheck]);

    return resource;
}
