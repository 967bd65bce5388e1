import { accountStore } from './accountStore';

/** Where the device keeps an unfinished pre-shipment check. The photos are apart, so typing does not rewrite them. */
export const checkDraftNames = (orderId: string) => ({
    answers: `check answers ${orderId}`,
    photos: `check photos ${orderId}`
});

export function discardCheckDraft(orderId: string) {
    for (const name of Object.values(checkDraftNames(orderId))) {
        if (accountStore.get(name)) void accountStore.set(name, undefined);
    }
}
