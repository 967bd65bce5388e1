import { LISTING_STATUS_LABELS, type Listing, type ListingStatus } from '@vintage-parts/contract';
import { Notice } from '../kit';
import { LISTING_TONES } from './ListingStatusChip';

const MEANINGS: Record<ListingStatus, string> = {
    draft: 'Only you can see it. Submit it when it is complete.',
    in_review: 'It goes on sale once a reviewer approves it. You can still edit it.',
    active: 'It is on sale. A change to its price, photos or fitment needs a new review.',
    paused: 'It is hidden from search. Resume it from My listings.',
    rejected: 'Put this right, then submit it again.',
    sold_out: 'Enter a quantity to put it back on sale.'
};

/** Where a listing stands, with the reviewer's reason if it was rejected. */
export function EditorStatus({ listing: { status, reject_reason } }: { listing: Listing }) {
    const message = status === 'rejected' ? `${reject_reason}\n\n${MEANINGS.rejected}` : MEANINGS[status];
    return <Notice tone={LISTING_TONES[status]} title={LISTING_STATUS_LABELS[status]} message={message} />;
}
