import { useNavigation } from '@react-navigation/native';
import type { Order, OrderStep } from '@vintage-parts/contract';
import type { OrderActions } from '../../hooks/useOrderActions';
import { Button, ErrorNotice, type ButtonProps } from '../kit';

/** The steps that have a place in the bar. The first one on offer gets the filled button. */
const BAR_STEPS = [
    'pay',
    'submit_check',
    'book_pickup',
    'enter_tracking',
    'confirm_receipt',
    'open_dispute',
    'add_statement',
    'rate'
] as const satisfies OrderStep[];

const barSteps = ({ actions }: Order) => BAR_STEPS.filter((step) => actions.includes(step));

export const hasMainStep = (order: Order) => barSteps(order).length > 0;

interface Props {
    order: Order;
    release: OrderActions['release'];
    onRate(): void;
}

export function OrderButtons({ order, release, onRate }: Props) {
    const navigation = useNavigation();
    const open =
        (screen: 'Payment' | 'ShipmentCheck' | 'BookPickup' | 'EnterTracking' | 'OpenDispute' | 'AddStatement') => () =>
            navigation.navigate(screen, { orderId: order.id });

    const buttons: Record<(typeof BAR_STEPS)[number], ButtonProps> = {
        pay: { label: 'Go to payment', onPress: open('Payment') },
        submit_check: {
            label: order.check ? 'Resubmit the check' : 'Start pre-shipment check',
            icon: 'camera',
            onPress: open('ShipmentCheck')
        },
        book_pickup: { label: 'Book pickup', onPress: open('BookPickup') },
        enter_tracking: { label: 'Enter tracking', onPress: open('EnterTracking') },
        confirm_receipt: { label: 'Confirm received', needsServer: true, busy: release.busy, onPress: release.run },
        open_dispute: { label: 'Open dispute', onPress: open('OpenDispute') },
        add_statement: { label: 'Add a statement', onPress: open('AddStatement') },
        rate: { label: 'Rate the seller', icon: 'star', onPress: onRate }
    };

    // A release whose reply was lost shows as done once the order has been read again.
    const failure = order.status === 'completed' ? undefined : release.error;
    return (
        <>
            <ErrorNotice error={failure} onRetry={release.run} />
            {barSteps(order).map((step, index) => (
                <Button key={step} variant={index ? 'plain' : 'primary'} compact={index > 0} {...buttons[step]} />
            ))}
        </>
    );
}
