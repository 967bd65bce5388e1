import { useNavigation } from '@react-navigation/native';
import type { Order } from '@vintage-parts/contract';
import { useEffect } from 'react';
import { Button, EmptyState, ErrorNotice, LoadedScreen, Screen, Spinner } from '../../components/kit';
import { PaymentForm } from '../../components/orders/PaymentForm';
import { useLatest } from '../../hooks/useLatest';
import { usePayment, type Payment } from '../../hooks/usePayment';
import type { ScreenProps } from '../../navigation/types';
import type { ApiError } from '../../services/ApiError';
import { openPayment } from '../../services/openPayment';
import { orders } from '../../services/orders';
import { openOutside } from '../../services/outside';
import { orderSentence } from '../../utils/orderGuidance';

export function PaymentScreen({ navigation, route }: ScreenProps<'Payment'>) {
    const { orderId } = route.params;
    const payment = usePayment(orderId, openOutside);

    // The checkout is over, so Back leads from the order to the tabs.
    const paid = payment.stage?.name === 'paid';
    useEffect(() => {
        if (!paid) return;
        navigation.popToTop();
        navigation.navigate('OrderDetail', { orderId });
    }, [paid, navigation, orderId]);

    const idle = useLatest(payment.stage?.name === 'choosing' && !payment.pay.busy);
    useEffect(
        () =>
            navigation.addListener('beforeRemove', () => {
                if (!idle.current) return;
                openPayment.forget(orderId);
                // The checkout makes a new order, and this one would otherwise wait in the list until it expires.
                const toCheckout = navigation.getState().routes.some(({ name }) => name === 'Checkout');
                if (toCheckout) orders.cancel(orderId).catch(() => undefined);
            }),
        [navigation, orderId, idle]
    );

    return (
        <LoadedScreen resource={payment.resource}>{(order) => <Stage order={order} payment={payment} />}</LoadedScreen>
    );
}

function Stage({ order, payment }: { order: Order; payment: Payment }) {
    const { stage, pay, cancel } = payment;
    if (stage?.name === 'closed') return <Closed order={order} refusal={stage.refusal} />;
    if (stage?.name === 'at the bank') {
        const footer = (
            <>
                <ErrorNotice error={cancel.error} onRetry={cancel.run} />
                <Button
                    label="Open the payment page"
                    icon="open-outline"
                    needsServer
                    onPress={() => openOutside(stage.url)}
                />
                <Button label="Cancel the order" variant="plain" needsServer busy={cancel.busy} onPress={cancel.run} />
            </>
        );
        return (
            <Screen footer={footer}>
                <EmptyState
                    icon="business-outline"
                    tone="info"
                    title="Finish on the payment page"
                    message="Approve the payment there, then come back. This screen moves on by itself."
                >
                    <Spinner label="Waiting for your approval" />
                </EmptyState>
            </Screen>
        );
    }
    if (stage?.name === 'confirming' && !pay.busy) {
        return (
            <Screen>
                <EmptyState
                    icon="hourglass-outline"
                    tone="info"
                    title="Still confirming your payment"
                    message="There is no need to pay again. You can leave this screen, and we will tell you when it has gone through."
                >
                    <Spinner label="Confirming" />
                </EmptyState>
            </Screen>
        );
    }
    return (
        <PaymentForm
            order={order}
            setback={stage?.name === 'choosing' ? stage.setback : undefined}
            busy={pay.busy || stage?.name === 'paid'}
            onPay={(token) => pay.run(order, token)}
        />
    );
}

const REFUSALS: Partial<Record<ApiError['code'], { title: string; message: string }>> = {
    sold_out: { title: 'Just sold out', message: 'Another buyer paid first. You have not been charged.' },
    not_available: { title: 'No longer on sale', message: 'This part was taken off sale. You have not been charged.' },
    price_changed: {
        title: 'The price has changed',
        message: 'You have not been charged. Start again to see the new total.'
    }
};

function Closed({ order, refusal }: { order: Order; refusal?: ApiError }) {
    const navigation = useNavigation<ScreenProps<'Payment'>['navigation']>();
    const words = (refusal && REFUSALS[refusal.code]) ?? {
        title: 'This order is cancelled',
        message: orderSentence(order)
    };
    const action =
        refusal && refusal.code !== 'price_changed'
            ? { label: 'Back to search', onPress: () => navigation.popTo('Tabs', { screen: 'Search' }) }
            : { label: 'Start again', onPress: () => navigation.popTo('Checkout', { listingId: order.listing_id }) };
    return (
        <Screen footer={<Button {...action} />}>
            <EmptyState icon="pricetag-outline" tone="warning" {...words} />
        </Screen>
    );
}
