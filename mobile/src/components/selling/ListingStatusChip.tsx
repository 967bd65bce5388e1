import { LISTING_STATUS_LABELS, type ListingStatus } from '@vintage-parts/contract';
import type { Tone } from '../../constants/theme';
import { StatusChip } from '../kit';

export const LISTING_TONES: Record<ListingStatus, Tone> = {
    draft: 'neutral',
    in_review: 'info',
    active: 'success',
    paused: 'warning',
    rejected: 'danger',
    sold_out: 'brand'
};

export function ListingStatusChip({ status }: { status: ListingStatus }) {
    return <StatusChip label={LISTING_STATUS_LABELS[status]} tone={LISTING_TONES[status]} />;
}
