import type { Order } from '@vintage-parts/contract';
import { useState } from 'react';
import { Button, Card, ErrorNotice, LoadedScreen, Screen, Section } from '../../components/kit';
import { DeliverySection } from '../../components/orders/DeliverySection';
import { DisputeSection } from '../../components/orders/DisputeSection';
import { MoneyCard } from '../../components/orders/MoneyCard';
import { hasMainStep, OrderButtons } from '../../components/orders/OrderButtons';
import { OrderNotices } from '../../components/orders/OrderNotices';
import { OrderRecords } from '../../components/orders/OrderRecords';
import { OrderTimeline } from '../../components/orders/OrderTimeline';
import { RatingSheet } from '../../components/orders/RatingSheet';
import { StatusHeader } from '../../components/orders/StatusHeader';
import { TrackingSection } from '../../components/orders/TrackingSection';
import { ORDER_POLL_MS, useOrder } from '../../hooks/useOrder';
import { useOrderActions } from '../../hooks/useOrderActions';
import { useResource, type Resource } from '../../hooks/useResource';
import { useServerNow } from '../../hooks/useServerNow';
import type { ScreenProps } from '../../navigation/types';
import { shipping } from '../../services/orders';

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>) {
    const resource = useOrder(route.params.orderId);
    return (
        <LoadedScreen resource={resource}>
            {(order) => <OrderView key={order.id} order={order} resource={resource} />}
        </LoadedScreen>
    );
}

function OrderView({ order, resource }: { order: Order; resource: Resource<Order> }) {
    const now = useServerNow(order.server_time);
    const actions = useOrderActions(order, resource);
    const [rating, setRating] = useState(false);
    const tracking = useResource(
        order.tracking_number && `tracking ${order.id}`,
        async () => (await shipping.tracking(order.id)).items,
        {
            pollMs: order.escrow === 'held' ? ORDER_POLL_MS : undefined
        }
    );
    const refresh = async () => void (await Promise.all([resource.refresh(), tracking.reload()]));
    const { cancel } = actions;

    return (
        <Screen
            resource={{ ...resource, refresh }}
            footer={
                hasMainStep(order) && (
                    <OrderButtons order={order} release={actions.release} onRate={() => setRating(true)} />
                )
            }
        >
            <StatusHeader order={order} />
            <OrderNotices order={order} now={now} reportMissing={actions.reportMissing} />
            <MoneyCard order={order} now={now} />
            {order.dispute && <DisputeSection order={order} dispute={order.dispute} />}
            <Section title="Timeline">
                <Card>
                    <OrderTimeline order={order} />
                </Card>
            </Section>
            {order.tracking_number && (
                <TrackingSection number={order.tracking_number} carrier={order.carrier} events={tracking} />
            )}
            <DeliverySection order={order} />
            <OrderRecords order={order} />
            {order.status !== 'cancelled' && <ErrorNotice error={cancel.error} onRetry={cancel.run} />}
            {order.actions.some((step) => step === 'cancel' || step === 'abandon') && (
                <Button label="Cancel order" variant="danger" needsServer busy={cancel.busy} onPress={cancel.run} />
            )}
            {order.actions.includes('rate') && (
                <RatingSheet order={order} open={rating} onRated={resource.reload} onClose={() => setRating(false)} />
            )}
        </Screen>
    );
}
