import type { Order, Statement } from '@vintage-parts/contract';
import { formatDateTime } from '../../utils/dates';
import { Card, Column, Gallery, Text } from '../kit';

function nameOf(author: Statement['author'], order: Order) {
    if (author === 'system') return 'Vintage Parts, for the buyer';
    return author === order.role ? 'You' : `${order[`${author}_name`]}, the ${author}`;
}

/** What each side has said in the order's dispute, oldest first. */
export function Statements({ order }: { order: Order }) {
    return (
        <Column gap="sm">
            {order.dispute?.statements.map(({ id, author, details, photos, created_at }) => (
                <Card key={id}>
                    <Column gap="none">
                        <Text variant="label" color={author === 'seller' ? 'info' : 'brand'}>
                            {nameOf(author, order)}
                        </Text>
                        <Text variant="small" color="muted">
                            {formatDateTime(created_at)}
                        </Text>
                    </Column>
                    <Text selectable>{details}</Text>
                    {photos.length > 0 && <Gallery files={photos} />}
                </Card>
            ))}
        </Column>
    );
}
