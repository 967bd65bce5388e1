import { useNavigation } from '@react-navigation/native';
import type { Order, Timestamp } from '@vintage-parts/contract';
import type { OrderActions } from '../../hooks/useOrderActions';
import { isParcelLate } from '../../utils/orderGuidance';
import { ownAmount } from '../../utils/orderMoney';
import { formatTimeLeft } from '../../utils/timeLeft';
import { Card, ErrorNotice, Notice, Row } from '../kit';

export function RejectionNotice({ order: { status, check } }: { order: Order }) {
    if (status !== 'check_rejected' || !check?.reason) return null;
    return <Notice tone="warning" icon="chatbubble" title="The reviewer’s reason" message={check.reason} />;
}

interface Props {
    order: Order;
    now: Timestamp;
    reportMissing: OrderActions['reportMissing'];
}

/** Whatever needs attention before the order's records. */
export function OrderNotices({ order, now, reportMissing }: Props) {
    const navigation = useNavigation();
    const owed = order.transfers.some(({ kind, state }) => kind === 'payout' && state !== 'sent');
    return (
        <>
            <RejectionNotice order={order} />
            {order.escrow_deadline && isParcelLate(order, now) && (
                <Notice
                    tone="warning"
                    title="Still no parcel?"
                    message={`The seller is paid in ${formatTimeLeft(order.escrow_deadline, now)}, even if it has not arrived. A dispute freezes the money until a reviewer decides.`}
                    action={{
                        label: 'Dispute as not received',
                        needsServer: true,
                        busy: reportMissing.busy,
                        onPress: reportMissing.run
                    }}
                />
            )}
            {order.status !== 'disputed' && <ErrorNotice error={reportMissing.error} onRetry={reportMissing.run} />}
            {order.needs_payout_details && (owed || order.escrow === 'held') && (
                <Card tone={owed ? 'warning' : undefined}>
                    <Row
                        icon="wallet-outline"
                        title="Add payout details"
                        detail={
                            owed
                                ? `You are owed ${ownAmount(order)}. Tell us where to send it.`
                                : `Tell us where to send your ${ownAmount(order)} when it is released.`
                        }
                        onPress={() => navigation.navigate('Payout')}
                    />
                </Card>
            )}
        </>
    );
}
