import { DISPUTE_REASON_LABELS, type Dispute, type Order } from '@vintage-parts/contract';
import { Notice, Section } from '../kit';
import { Statements } from './Statements';

export function DisputeSection({ order, dispute }: { order: Order; dispute: Dispute }) {
    const { reason, status, resolution_note, escalated } = dispute;
    return (
        <Section title={`Dispute: ${DISPUTE_REASON_LABELS[reason].toLowerCase()}`}>
            {status === 'open' && escalated && (
                <Notice icon="trending-up" message="This dispute has moved to the front of the reviewers’ queue." />
            )}
            {resolution_note && <Notice icon="chatbubble" title="The reviewer’s reason" message={resolution_note} />}
            <Statements order={order} />
        </Section>
    );
}
