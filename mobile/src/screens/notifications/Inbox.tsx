import type { Notification, NotificationKind } from '@vintage-parts/contract';
import { useEffect, useState } from 'react';
import { Card, Column, Icon, Inline, List, StatusChip, Text, type IconName } from '../../components/kit';
import { useOpenMessage } from '../../hooks/useNotifier';
import { usePagedList } from '../../hooks/usePagedList';
import { useStored } from '../../hooks/useStored';
import { inbox } from '../../services/inbox';
import { formatDateTime } from '../../utils/dates';
import { joined } from '../../utils/text';

const ICONS: Record<NotificationKind, IconName> = {
    new_match: 'search',
    order_update: 'cube-outline',
    escrow_deadline: 'time-outline',
    listing_update: 'pricetag-outline',
    seller_update: 'storefront-outline',
    review_needed: 'shield-checkmark-outline'
};

/** News of a part gives its title on a line of its own, which is set back so that the news stands out. */
function Body({ notification: { kind, body } }: { notification: Notification }) {
    const [part, ...news] = body.split('\n');
    if (!news.length || kind === 'seller_update') return <Text variant="small">{body}</Text>;
    return (
        <>
            <Text variant="small" color="muted" numberOfLines={2}>
                {part}
            </Text>
            <Text variant="small">{news.join('\n')}</Text>
        </>
    );
}

export function Inbox() {
    const open = useOpenMessage();
    const [unread = 0, setUnread] = useStored<number>('unread');
    const list = usePagedList('notifications', inbox.list);
    const { reload } = list;
    useEffect(() => {
        if (unread > 0) void reload();
    }, [unread, reload]);

    // Seeing the list reads it. The rows stay marked for as long as it is open, though it reloads.
    const [fresh, setFresh] = useState<string[]>([]);
    const arrived = list.items?.filter(({ id, read }) => !read && !fresh.includes(id)) ?? [];
    if (arrived.length) setFresh([...fresh, ...arrived.map(({ id }) => id)]);
    const newest = list.items?.[0];
    const unreadFrom = newest && !newest.read ? newest.id : undefined;
    useEffect(() => {
        if (unreadFrom)
            inbox.markReadFrom(unreadFrom).then(
                () => setUnread(0),
                () => undefined
            );
    }, [unreadFrom, setUnread]);

    return (
        <List
            list={list}
            empty={{
                icon: 'notifications-outline',
                title: 'No notifications yet',
                message: 'New matches for your saved searches, order updates and escrow deadlines arrive here.'
            }}
            renderItem={(item) => (
                <Card
                    label={joined([fresh.includes(item.id) && 'New', item.title, item.body], '. ')}
                    onPress={() => open(item)}
                >
                    <Inline gap="md" align="flex-start">
                        <Icon name={ICONS[item.kind]} color={item.kind === 'escrow_deadline' ? 'warning' : 'brand'} />
                        <Column gap="xs" grow>
                            <Text variant="strong">{item.title}</Text>
                            <Body notification={item} />
                            <Inline spread>
                                <Text variant="caption" color="muted">
                                    {formatDateTime(item.created_at)}
                                </Text>
                                {fresh.includes(item.id) && <StatusChip label="New" tone="brand" />}
                            </Inline>
                        </Column>
                    </Inline>
                </Card>
            )}
        />
    );
}
