import type { Decision } from '@vintage-parts/contract';
import { VERDICTS } from '../../constants/verdicts';
import { formatDateTime } from '../../utils/dates';
import { Column, StatusChip, Text } from '../kit';

const SUBJECTS = { applications: 'Application', listings: 'Listing', checks: 'Check' };

/** "Listing approved", "Decided for the buyer". */
export function outcomeOf({ queue, verdict }: Decision): string {
    if (queue === 'sellers' || verdict === 'revoke') return 'Seller revoked';
    if (verdict === 'take_down') return 'Listing taken down';
    const { done } = VERDICTS[queue][verdict];
    return queue === 'disputes' ? done : `${SUBJECTS[queue]} ${done.toLowerCase()}`;
}

export function DecisionEntry({ decision }: { decision: Decision }) {
    const { queue, verdict, subject_title, reason, reviewer_name, created_at } = decision;
    const tone = queue === 'disputes' ? 'info' : verdict === 'approve' ? 'success' : 'danger';
    return (
        <Column gap="xs">
            <StatusChip label={outcomeOf(decision)} tone={tone} />
            <Text variant="strong" numberOfLines={2}>
                {subject_title}
            </Text>
            {reason ? <Text variant="small">{reason}</Text> : null}
            <Text variant="small" color="muted">{`${reviewer_name} · ${formatDateTime(created_at)}`}</Text>
        </Column>
    );
}
