import { StackActions, useNavigation } from '@react-navigation/native';
import { ORDER_STATUS_LABELS, stepRefusal, type Order, type OrderStep } from '@vintage-parts/contract';
import type { ComponentType } from 'react';
import { useToast } from '../../contexts/feedback';
import { ORDER_POLL_MS, useOrder } from '../../hooks/useOrder';

import { EmptyState, LoadedScreen, Screen } from '../kit';
import { STATUS_LOOKS } from './statusLooks';

export interface TaskProps {
    order: Order;
    /** Takes the server's reply to the step, and returns to the order. */
    onDone(order: Order): void;
}

interface Props {
    orderId: string;
    step: OrderStep;
    form: ComponentType<TaskProps>;
}

/** A screen for one step of an order. It shows the form only while the order offers that step to this user. */
export function OrderTask({ orderId, step, form: Form }: Props) {
    const navigation = useNavigation();
    const toast = useToast();
    // Polling also renews the order's signed links while a long form is open.
    const resource = useOrder(orderId, 6 * ORDER_POLL_MS);
    const showOrder = () => navigation.dispatch(StackActions.popTo('OrderDetail', { orderId }));

    function onDone({ timeline }: Order) {
        const entry = timeline.filter((entry) => entry.step === step).at(-1);
        if (entry) toast(entry.label);
        showOrder();
    }

    return (
        <LoadedScreen resource={resource}>
            {(order) =>
                order.actions.includes(step) ? (
                    <Form key={order.id} order={order} onDone={onDone} />
                ) : (
                    <Screen>
                        <EmptyState
                            {...STATUS_LOOKS[order.status]}
                            title={ORDER_STATUS_LABELS[order.status]}
                            message={stepRefusal(order, step) ?? 'This step is not yours to take.'}
                            action={{ label: 'View the order', onPress: showOrder }}
                        />
                    </Screen>
                )
            }
        </LoadedScreen>
    );
}
