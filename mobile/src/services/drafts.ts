import { accountStore } from './accountStore';

const PREFIXES = { listing: 'unsaved listing ', answers: 'check answers ', photos: 'check photos ' };

/** Where the device keeps a listing's unsaved edits. Without an id, those of a new listing. */
export const listingDraftName = (listingId = 'new') => PREFIXES.listing + listingId;

export const discardListingDraft = (listingId?: string) =>
    void accountStore.set(listingDraftName(listingId), undefined);

/** Where it keeps an unfinished pre-shipment check. The photos are apart, so typing does not rewrite them. */
export const checkDraftNames = (orderId: string) => ({
    answers: PREFIXES.answers + orderId,
    photos: PREFIXES.photos + orderId
});

export function discardCheckDraft(orderId: string) {
    for (const name of Object.values(checkDraftNames(orderId))) {
        if (accountStore.get(name)) void accountStore.set(name, undefined);
    }
}

/** Whether the device holds work that the server does not have. */
export const hasDrafts = () =>
    accountStore.names().some((name) => Object.values(PREFIXES).some((prefix) => name.startsWith(prefix)));
