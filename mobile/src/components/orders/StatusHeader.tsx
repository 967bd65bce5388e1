import { ORDER_STATUS_LABELS, type Order } from '@vintage-parts/contract';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { makeStyles, useColors } from '../../hooks/useTheme';
import { orderSentence } from '../../utils/orderGuidance';
import { formatPurchase } from '../../utils/text';
import { Card, Column, Icon, Inline, Photo, Text } from '../kit';
import { STATUS_LOOKS } from './statusLooks';

/** Where the order stands, and who must do what by when. */
export function StatusHeader({ order }: { order: Order }) {
    const { tone, icon } = STATUS_LOOKS[order.status];
    const styles = useStyles();
    const colors = useColors();
    return (
        <Card tone={tone} gap="md" style={styles.card}>
            <Column gap="sm" aria-live="polite">
                <Inline>
                    <View style={[styles.disc, { backgroundColor: colors[tone] }]}>
                        <Icon name={icon} color="surface" />
                    </View>
                    <Text role="heading" aria-level={2} variant="title" color={tone} grow>
                        {ORDER_STATUS_LABELS[order.status]}
                    </Text>
                </Inline>
                <Text>{orderSentence(order)}</Text>
            </Column>
            <Inline style={styles.part}>
                <Photo url={order.listing.photos[0]?.thumbnail_url} size={SPACE.xl + SPACE.md} />
                <Column gap="none" grow>
                    <Text variant="label" numberOfLines={2}>
                        {formatPurchase(order)}
                    </Text>
                    <Text variant="small" color="muted" numberOfLines={1}>
                        {order.role === 'seller' ? `Sold to ${order.buyer_name}` : `Sold by ${order.seller_name}`}
                    </Text>
                </Column>
            </Inline>
        </Card>
    );
}

const useStyles = makeStyles((colors) => ({
    card: { borderRadius: RADIUS.sheet },
    disc: {
        width: SIZE.iconLarge,
        height: SIZE.iconLarge,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill
    },
    part: { padding: SPACE.sm, borderRadius: RADIUS.card, backgroundColor: colors.surface }
}));
