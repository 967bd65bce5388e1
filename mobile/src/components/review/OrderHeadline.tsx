import { countryName, type Order } from '@vintage-parts/contract';
import { formatPurchase, joined } from '../../utils/text';
import { Column, Text } from '../kit';

export function OrderHeadline({ order }: { order: Order }) {
    const { seller_name, buyer_name, address } = order;
    const buyer = joined([buyer_name, address && `(${countryName(address.country)})`], ' ');
    return (
        <Column gap="xs">
            <Text role="heading" aria-level={2} variant="title" selectable>
                {formatPurchase(order)}
            </Text>
            <Text color="muted">{`Sold by ${seller_name} to ${buyer}`}</Text>
        </Column>
    );
}
