import { editEffect, LISTING_FIELDS, type ListingField, type ListingStatus } from '@vintage-parts/contract';
import { nameFields } from './listingForm';

export const NO_FORWARDER =
    'No forwarder can carry a parcel of this weight and size from your country, so buyers will not be able to check out.';

const UNTIL_APPROVED: Partial<Record<ListingStatus, string>> = {
    active: 'It leaves search until a reviewer approves it.',
    paused: 'Once a reviewer approves it, it goes back on sale and is no longer paused.',
    sold_out: 'Once a reviewer approves it, it goes back on sale if it has stock.'
};

/** Says why saving sends an approved listing back to review, if it does. */
export function reviewWarning(status: ListingStatus, changed: readonly ListingField[]): string | null {
    if (editEffect(status, changed) !== 'new_review') return null;
    const causes = changed.filter((field) => LISTING_FIELDS[field].effect === 'new_review');
    return `Your change (${nameFields(causes)}) sends this listing back to review. ${UNTIL_APPROVED[status]}`;
}
