import { listingAllows } from '@vintage-parts/contract';
import { Button, Card, Column, ErrorNotice, Inline, LoadedScreen, Photo, Screen, Text } from '../../components/kit';
import { TAKE_DOWN } from '../../components/review/consequences';
import { ReasonField, useReasonForm } from '../../components/review/ReasonField';
import { SellerRecord } from '../../components/review/SellerRecord';
import { ListingStatusChip } from '../../components/selling/ListingStatusChip';
import { LISTING_REASONS } from '../../constants/verdicts';
import { useToast } from '../../contexts/feedback';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useResource } from '../../hooks/useResource';
import type { ScreenProps } from '../../navigation/types';
import { review } from '../../services/review';

export function TakeDownScreen({ navigation, route }: ScreenProps<'TakeDown'>) {
    const { listingId: id } = route.params;
    const toast = useToast();
    const resource = useResource(`case listings ${id}`, () => review.read({ queue: 'listings', id }));
    const form = useReasonForm(async (reason) => {
        await review.takeDown(id, reason);
        toast('Listing taken down');
        allowLeaving();
        if (navigation.isFocused()) navigation.goBack();
    });
    const allowLeaving = useLeaveGuard(form.dirty);

    return (
        <LoadedScreen resource={resource}>
            {(item) => {
                if (item.queue !== 'listings') return null;
                const { title, status, photos } = item.listing;
                const footer = (
                    <>
                        {!form.errors.reason && <ErrorNotice error={form.error} onRetry={form.submit} />}
                        <Button
                            label="Take down"
                            needsServer
                            busy={form.busy}
                            disabled={!listingAllows(status, 'reject') && 'This listing is already off sale.'}
                            onPress={form.submit}
                        />
                    </>
                );
                return (
                    <Screen resource={resource} footer={footer}>
                        <Card>
                            <Inline gap="md">
                                <Photo url={photos[0]?.thumbnail_url} />
                                <Column gap="xs" grow>
                                    <Text variant="strong">{title}</Text>
                                    <ListingStatusChip status={status} />
                                </Column>
                            </Inline>
                        </Card>
                        <Text color="muted">{TAKE_DOWN}</Text>
                        <ReasonField common={LISTING_REASONS} hint="The seller reads this." {...form.field('reason')} />
                        <SellerRecord seller={item.seller} onRevoked={resource.reload} />
                    </Screen>
                );
            }}
        </LoadedScreen>
    );
}
