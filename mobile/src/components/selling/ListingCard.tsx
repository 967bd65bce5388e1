import { APPROVED_STATUSES, formatMoney, LISTING_STATUS_LABELS, type Listing } from '@vintage-parts/contract';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useUnsavedListing } from '../../hooks/useUnsavedListing';
import { joined, unbroken } from '../../utils/text';
import { Card, Column, IconButton, Inline, Photo, StatusChip, Text, Touch } from '../kit';
import { ListingStatusChip } from './ListingStatusChip';

export const titleOf = (listing: Listing) => listing.title || 'Untitled draft';

export function ListingCard({ listing, onOpen, onMore }: { listing: Listing; onOpen(): void; onMore(): void }) {
    const { status, price_cents, currency, quantity, reject_reason } = listing;
    const [unsaved] = useUnsavedListing(listing.id);
    const title = titleOf(listing);
    const price = price_cents && currency ? formatMoney(price_cents, currency) : 'No price yet';
    const summary = joined([
        price,
        APPROVED_STATUSES.includes(status) && Boolean(quantity) && unbroken(`${quantity} in stock`)
    ]);
    const reason = status === 'rejected' && reject_reason;
    return (
        <Card gap="none" style={styles.card}>
            <Touch
                label={joined(
                    [title, LISTING_STATUS_LABELS[status], summary, unsaved && 'unsaved changes', reason],
                    ', '
                )}
                onPress={onOpen}
                style={styles.body}
            >
                <Photo url={listing.photos[0]?.thumbnail_url} />
                <Column gap="xs" grow>
                    <Text variant="strong" numberOfLines={2}>
                        {title}
                    </Text>
                    <Text variant="small" color="muted">
                        {summary}
                    </Text>
                    <Inline wrap gap="xs">
                        <ListingStatusChip status={status} />
                        {unsaved && <StatusChip label="Unsaved changes" tone="warning" />}
                    </Inline>
                    {reason ? (
                        <Text variant="small" color="danger" numberOfLines={2}>
                            {reason}
                        </Text>
                    ) : null}
                </Column>
            </Touch>
            <IconButton label={`Actions for ${title}`} icon="ellipsis-vertical" color="muted" onPress={onMore} />
        </Card>
    );
}

const INSET = SPACE.sm + SPACE.xs;

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', padding: 0 },
    body: { flex: 1, flexDirection: 'row', gap: INSET, padding: INSET, paddingRight: 0 }
});
