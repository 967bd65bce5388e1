import {
    approximateMoney,
    CATEGORY_LABELS,
    CONDITION_LABELS,
    formatMoney,
    formatParcel,
    LISTING_STATUS_LABELS,
    listingAllows,
    ORDER_HOURS,
    type ListingDetail,
    type SearchCard
} from '@vintage-parts/contract';
import {
    Button,
    Card,
    Column,
    EmptyState,
    Fact,
    Inline,
    Notice,
    Pending,
    Screen,
    Section,
    Skeleton,
    StatusChip,
    Text
} from '../../components/kit';
import { BuyBar } from '../../components/listing/BuyBar';
import { CostCard } from '../../components/listing/CostCard';
import { PhotoCarousel } from '../../components/listing/PhotoCarousel';
import { SellerCard } from '../../components/listing/SellerCard';
import { useUser } from '../../contexts/SessionContext';
import { useListing } from '../../hooks/useListing';
import { useMarketplace } from '../../hooks/useMarketplace';
import type { ScreenProps } from '../../navigation/types';
import { formatYears, joined } from '../../utils/text';

export function ListingDetailScreen({ navigation, route }: ScreenProps<'ListingDetail'>) {
    const { listingId } = route.params;
    const user = useUser();
    const { resource, listing, gone } = useListing(listingId);

    if (gone || !listing) {
        const search = { label: 'Back to search', onPress: () => navigation.popTo('Tabs', { screen: 'Search' }) };
        return (
            <Screen>
                {gone ? (
                    <EmptyState icon="pricetag-outline" title="This part is no longer listed" action={search} />
                ) : (
                    <Pending resource={resource} />
                )}
            </Screen>
        );
    }

    const detail = 'seller' in listing ? listing : undefined;
    const photos =
        'seller' in listing ? listing.photos : [{ url: listing.photo_url, thumbnail_url: listing.photo_url }];
    const own = detail?.seller_id === user.id;
    return (
        <Screen resource={resource} footer={<BuyBar listing={listing} />}>
            {photos.length > 0 && <PhotoCarousel photos={photos} />}
            <Headline listing={listing} />
            {own && (
                <Button
                    label="Edit listing"
                    icon="create-outline"
                    variant="secondary"
                    onPress={() => navigation.navigate('ListingEditor', { listingId })}
                />
            )}
            <Section title="Fits">
                <Card>
                    {[listing, ...listing.also_fits].map(({ make, model, year_from, year_to }, index) => (
                        <Inline key={index} accessible gap="md" align="baseline">
                            <Text variant="strong" grow>
                                {joined([make, model], ' ')}
                            </Text>
                            <Text color="muted">{formatYears(year_from, year_to)}</Text>
                        </Inline>
                    ))}
                </Card>
            </Section>
            <Particulars listing={listing} detail={detail} />
            {detail ? (
                <>
                    <Section title="Cost">
                        <CostCard listing={detail} />
                        <Notice
                            tone="success"
                            icon="shield-checkmark"
                            title="Protected by escrow"
                            message={`The part and its packing are checked before shipping. Your money is held until it arrives, for at most ${ORDER_HOURS.inEscrow / 24} days.`}
                        />
                    </Section>
                    <Section title="Seller">
                        <SellerCard seller={detail.seller} />
                    </Section>
                </>
            ) : resource.error ? (
                <Notice message="The description, shipping and seller will show once the server can be reached." />
            ) : (
                <Skeleton cards={2} />
            )}
            {user.is_reviewer && detail && !own && listingAllows(detail.status, 'reject') && (
                <Button
                    label="Take down this listing"
                    variant="danger"
                    needsServer
                    onPress={() => navigation.navigate('TakeDown', { listingId })}
                />
            )}
        </Screen>
    );
}

function Headline({ listing }: { listing: ListingDetail | SearchCard }) {
    const { rates, ownCurrency } = useMarketplace();
    const { price_cents, currency, condition } = listing;
    return (
        <Column gap="sm">
            <Text role="heading" aria-level={2} variant="title" selectable>
                {listing.title}
            </Text>
            {price_cents !== null && currency !== null && (
                <Inline wrap align="baseline">
                    <Text variant="display" color="brand">
                        {formatMoney(price_cents, currency)}
                    </Text>
                    <Text color="muted">{approximateMoney(price_cents, currency, ownCurrency, rates)}</Text>
                </Inline>
            )}
            <Inline wrap>
                {condition && (
                    <StatusChip
                        label={CONDITION_LABELS[condition]}
                        tone={condition === 'new_old_stock' ? 'success' : 'info'}
                    />
                )}
                {'status' in listing &&
                    (listing.status === 'active' ? (
                        <StatusChip label={`${listing.quantity} available`} />
                    ) : (
                        <StatusChip label={LISTING_STATUS_LABELS[listing.status]} tone="warning" />
                    ))}
            </Inline>
        </Column>
    );
}

function Particulars({ listing, detail }: { listing: ListingDetail | SearchCard; detail?: ListingDetail }) {
    const { weight_g, length_mm, width_mm, height_mm, description } = detail ?? {};
    const parcel =
        weight_g && length_mm && width_mm && height_mm
            ? formatParcel({ weight_g, length_mm, width_mm, height_mm })
            : null;
    return (
        <Section title="About this part">
            <Card gap="md">
                {description ? <Text selectable>{description}</Text> : null}
                <Column gap="sm">
                    {listing.part_number ? <Fact label="Part number" value={listing.part_number} /> : null}
                    {listing.category && <Fact label="Category" value={CATEGORY_LABELS[listing.category]} />}
                    {parcel && <Fact label="Packed" value={parcel} />}
                </Column>
            </Card>
        </Section>
    );
}
