import { UNSHIPPED_STATUSES, type Order } from '@vintage-parts/contract';
import { openOutside } from '../../services/outside';
import { formatDay } from '../../utils/dates';
import { counted, formatAddress, joined } from '../../utils/text';
import { Button, Card, Row, Section } from '../kit';

export function LabelButton({ order: { label_url, status, collected_at } }: { order: Order }) {
    const atHome =
        UNSHIPPED_STATUSES.some((unshipped) => unshipped === status) || (status === 'shipped' && !collected_at);
    if (!label_url || !atHome) return null;
    return (
        <Button
            label="Print address label"
            icon="print-outline"
            variant="secondary"
            compact
            needsServer
            onPress={() => openOutside(label_url)}
        />
    );
}

export function DeliverySection({ order }: { order: Order }) {
    const { address, carrier, transit_days, pickup_date } = order;
    return (
        <Section title="Delivery">
            <Card gap="md">
                {address && (
                    <Row
                        icon="location-outline"
                        title={address.name}
                        detail={joined([formatAddress(address), address.phone], '\n')}
                    />
                )}
                <Row
                    icon="cube-outline"
                    title={carrier}
                    detail={joined(
                        [
                            pickup_date && `Pickup on ${formatDay(pickup_date)}`,
                            `About ${counted(transit_days, 'day')} in transit`
                        ],
                        '\n'
                    )}
                />
                <LabelButton order={order} />
            </Card>
        </Section>
    );
}
