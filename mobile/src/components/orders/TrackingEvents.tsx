import { TRACKING_LABELS, type TrackingCode, type TrackingEvent } from '@vintage-parts/contract';
import { formatDateTime } from '../../utils/dates';
import { joined } from '../../utils/text';
import { Text } from '../kit';
import { Trail, type TrailStop } from './Trail';

const MARKS: Record<TrackingCode, TrailStop['mark']> = {
    label_created: { icon: 'barcode', tone: 'info' },
    picked_up: { icon: 'cube', tone: 'info' },
    in_transit: { icon: 'airplane', tone: 'info' },
    out_for_delivery: { icon: 'navigate', tone: 'info' },
    delivered: { icon: 'home', tone: 'success' },
    exception: { icon: 'warning', tone: 'warning' }
};

/** Takes the events oldest first, as the server lists them, and shows the latest on top. */
export function TrackingEvents({ events }: { events: TrackingEvent[] }) {
    if (!events.length) return <Text color="muted">The forwarder has reported nothing yet.</Text>;
    const stops = [...events].reverse().map(({ code, description, location, occurred_at }, index) => ({
        title: TRACKING_LABELS[code],
        detail: joined(
            [description !== TRACKING_LABELS[code] && description, joined([formatDateTime(occurred_at), location])],
            '\n'
        ),
        mark: MARKS[code],
        current: index === 0
    }));
    return <Trail label="Tracking events" stops={stops} />;
}
