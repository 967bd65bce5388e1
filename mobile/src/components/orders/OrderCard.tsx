import { ORDER_STATUS_LABELS, type OrderSummary } from '@vintage-parts/contract';
import { SIZE } from '../../constants/theme';
import { formatDate } from '../../utils/dates';
import { orderTask } from '../../utils/orderGuidance';
import { ownAmount } from '../../utils/orderMoney';
import { joined } from '../../utils/text';
import { Card, Divider, Icon, Inline, StatusChip, Text } from '../kit';
import { PartSummary } from './PartSummary';
import { STATUS_LOOKS } from './statusLooks';

export function OrderCard({ order, onPress }: { order: OrderSummary; onPress(): void }) {
    const status = ORDER_STATUS_LABELS[order.status];
    const detail = joined([ownAmount(order), order.qty > 1 && `${order.qty} parts`, formatDate(order.created_at)]);
    const task = orderTask(order);
    return (
        <Card label={joined([order.listing.title, status, detail, task], ', ')} onPress={onPress}>
            <PartSummary listing={order.listing} detail={detail}>
                <StatusChip label={status} {...STATUS_LOOKS[order.status]} />
            </PartSummary>
            {task && (
                <>
                    <Divider />
                    <Inline>
                        <Text variant="label" color="brand" grow>
                            {task}
                        </Text>
                        <Icon name="chevron-forward" color="brand" size={SIZE.iconSmall} />
                    </Inline>
                </>
            )}
        </Card>
    );
}
