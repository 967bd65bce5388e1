import { formatMoney, HOUR_MS, nextTimer, ORDER_HOURS, type Order, type Timestamp } from '@vintage-parts/contract';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { formatDateTime } from '../../utils/dates';
import { describeTransfer } from '../../utils/orderMoney';
import { formatTimeLeft } from '../../utils/timeLeft';
import { Card, Column, Inline, Row, Text } from '../kit';

const DAYS = Array.from({ length: ORDER_HOURS.inEscrow / 24 }, (_, day) => day);

/** Where the money is: in escrow with the countdown, or on its way to one side. */
export function MoneyCard({ order, now }: { order: Order; now: Timestamp }) {
    if (order.escrow === 'held' && order.escrow_deadline)
        return <Countdown order={order} deadline={order.escrow_deadline} now={now} />;
    // Whether a payout has left yet is the seller's own affair.
    const transfers = order.transfers.filter(({ kind }) => kind === 'refund' || order.role !== 'buyer');
    if (!transfers.length) return null;
    return (
        <Card>
            {transfers.map((transfer) => {
                const sent = transfer.state === 'sent';
                return (
                    <Row
                        key={transfer.kind}
                        icon={sent ? 'checkmark-circle' : 'time'}
                        color={sent ? 'success' : 'warning'}
                        {...describeTransfer(transfer, order)}
                    />
                );
            })}
        </Card>
    );
}

function Countdown({ order, deadline, now }: { order: Order; deadline: Timestamp; now: Timestamp }) {
    const styles = useStyles();
    // Once the part is delivered, the money leaves when the time to inspect it ends.
    const end = (order.status === 'delivered' && nextTimer(order)?.at) || deadline;
    const daysLeft = (Date.parse(end) - Date.parse(now)) / (24 * HOUR_MS);
    const total = formatMoney(order.total_cents, order.currency);
    const held = order.status === 'disputed' ? 'frozen in escrow' : 'held in escrow';
    return (
        <Card>
            <Column gap="none">
                <Text variant="label" color="muted">{`${total} ${held}`}</Text>
                <Text role="timer" variant="title">{`${formatTimeLeft(end, now)} left`}</Text>
            </Column>
            <Inline aria-hidden gap="xs">
                {DAYS.map((day) => (
                    <View key={day} style={[styles.day, day < daysLeft && styles.dayLeft]} />
                ))}
            </Inline>
            <Text variant="small" color="muted">
                {end === deadline
                    ? `Held until ${formatDateTime(deadline)} at the latest.`
                    : `Released ${ORDER_HOURS.toInspect} hours after delivery. A dispute can hold it until ${formatDateTime(deadline)}.`}
            </Text>
        </Card>
    );
}

const useStyles = makeStyles((colors) => ({
    day: { flex: 1, height: SPACE.sm, borderRadius: RADIUS.pill, backgroundColor: colors.sunken },
    dayLeft: { backgroundColor: colors.brass }
}));
