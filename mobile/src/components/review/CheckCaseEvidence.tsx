import { shipBy, type CheckCase } from '@vintage-parts/contract';
import { formatDateTime } from '../../utils/dates';
import { formatTimeLeft } from '../../utils/timeLeft';
import { Card, Icon, Inline, Notice, Section, Text } from '../kit';
import { CheckEvidence } from '../orders/CheckEvidence';
import { ListingAsSold } from '../orders/ListingAsSold';
import { OrderHeadline } from './OrderHeadline';
import { SideBySide } from './SideBySide';

export function CheckCaseEvidence({ item: { id, open, order, guide, shipping_warning } }: { item: CheckCase }) {
    const { check } = order;
    const deadline = open && shipBy(order);
    return (
        <>
            <OrderHeadline order={order} />
            {deadline && (
                <Notice
                    icon="time"
                    title={`${formatTimeLeft(deadline, order.server_time)} left to ship`}
                    message={`Unless it ships by ${formatDateTime(deadline)}, the order is cancelled and refunded.`}
                />
            )}
            {shipping_warning && (
                <Notice tone="warning" title="Shipping" message={`${shipping_warning} The buyer never pays more.`} />
            )}
            <SideBySide
                first={
                    check && (
                        <Section title={check.id === id ? 'As packed' : 'As packed in a later check'}>
                            <CheckEvidence check={check} />
                        </Section>
                    )
                }
                second={
                    <Section title="As sold">
                        <ListingAsSold listing={order.listing} />
                    </Section>
                }
            />
            <Section title="The seller confirms">
                <Card>
                    {guide.checklist.map(({ key, label }) => (
                        <Inline key={key} align="flex-start">
                            <Icon name="checkmark" color="success" />
                            <Text variant="small" grow>
                                {label}
                            </Text>
                        </Inline>
                    ))}
                </Card>
            </Section>
        </>
    );
}
