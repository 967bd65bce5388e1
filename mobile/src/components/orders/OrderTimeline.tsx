import { ORDER_STEPS, type Order, type OrderStatus, type TimelineEntry } from '@vintage-parts/contract';
import { formatDateTime } from '../../utils/dates';
import { STATUS_LOOKS } from './statusLooks';
import { Trail, type TrailStop } from './Trail';

const USUAL_WAY = [
    'Payment',
    'Pre-shipment check',
    'Review of the check',
    'Shipping',
    'Delivery',
    'Release to the seller'
];

const STILL_TO_COME: Record<OrderStatus, string[]> = {
    pending_payment: USUAL_WAY,
    paid_in_escrow: USUAL_WAY.slice(1),
    check_rejected: USUAL_WAY.slice(1),
    check_submitted: USUAL_WAY.slice(2),
    check_approved: USUAL_WAY.slice(3),
    shipped: USUAL_WAY.slice(4),
    delivered: USUAL_WAY.slice(5),
    disputed: ['A reviewer’s decision'],
    completed: [],
    refunded: [],
    cancelled: []
};

const markOf = ({ step, status }: TimelineEntry): TrailStop['mark'] =>
    ORDER_STEPS[step].to
        ? STATUS_LOOKS[status]
        : { icon: step === 'rate' ? 'star' : 'ellipsis-horizontal', tone: 'neutral' };

/** What has happened to the order, then what is still to come. */
export function OrderTimeline({ order: { timeline, status, created_at } }: { order: Order }) {
    const reached: TrailStop[] = [
        { title: 'Order placed', detail: formatDateTime(created_at), mark: { icon: 'receipt', tone: 'neutral' } },
        ...timeline.map((entry) => ({ title: entry.label, detail: formatDateTime(entry.at), mark: markOf(entry) }))
    ];
    const stops = [
        ...reached.map((stop) => ({ ...stop, current: stop === reached.at(-1) })),
        ...STILL_TO_COME[status].map((title) => ({ title }))
    ];
    return <Trail label="Timeline" stops={stops} />;
}
