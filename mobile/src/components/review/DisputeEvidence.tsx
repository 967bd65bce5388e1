import { DISPUTE_REASON_LABELS, type DisputeCase } from '@vintage-parts/contract';
import { formatDateTime } from '../../utils/dates';
import { joined } from '../../utils/text';
import { formatTimeLeft } from '../../utils/timeLeft';
import { Card, Notice, Section, Text } from '../kit';
import { AmountsBreakdown } from '../orders/AmountsBreakdown';
import { CheckEvidence } from '../orders/CheckEvidence';
import { ListingAsSold } from '../orders/ListingAsSold';
import { Statements } from '../orders/Statements';
import { TrackingEvents } from '../orders/TrackingEvents';
import { overdueWarning } from './consequences';
import { OrderHeadline } from './OrderHeadline';
import { SideBySide } from './SideBySide';

function Standing({ item }: { item: DisputeCase }) {
    const { dispute, escrow_deadline: deadline, server_time } = item.order;
    if (!dispute || !deadline) return null;
    if (!item.open) {
        const side = dispute.status === 'resolved_buyer' ? 'buyer' : 'seller';
        return <Notice tone="neutral" title={`Decided for the ${side}`} message={dispute.resolution_note ?? ''} />;
    }
    if (dispute.overdue) return <Notice tone="danger" title="Overdue" message={overdueWarning(item)} />;
    return (
        <Notice
            icon="time"
            tone={dispute.escalated ? 'warning' : 'info'}
            title={joined(
                [dispute.escalated && 'Escalated', `${formatTimeLeft(deadline, server_time)} left to decide`],
                ': '
            )}
            message={`If it is undecided on ${formatDateTime(deadline)}, the money goes back to the buyer.`}
        />
    );
}

export function DisputeEvidence({ item }: { item: DisputeCase }) {
    const { order, tracking } = item;
    const { dispute, check } = order;
    return (
        <>
            <Standing item={item} />
            <OrderHeadline order={order} />
            {dispute && (
                <Section title={`Claim: ${DISPUTE_REASON_LABELS[dispute.reason].toLowerCase()}`}>
                    <Statements order={order} />
                    {!dispute.statements.some(({ author }) => author === 'seller') && (
                        <Text color="muted">The seller has made no statement.</Text>
                    )}
                </Section>
            )}
            <SideBySide
                first={
                    <Section title="As sold">
                        <ListingAsSold listing={order.listing} />
                    </Section>
                }
                second={
                    check && (
                        <Section title="As packed">
                            <CheckEvidence check={check} />
                        </Section>
                    )
                }
            />
            <SideBySide
                first={
                    <Section title="Tracking">
                        <Card>
                            <Text variant="label" selectable>
                                {joined([order.carrier, order.tracking_number])}
                            </Text>
                            <TrackingEvents events={tracking} />
                        </Card>
                    </Section>
                }
                second={
                    <Section title="What the buyer paid">
                        <Card>
                            <AmountsBreakdown amounts={order} />
                        </Card>
                    </Section>
                }
            />
        </>
    );
}
