import { formatParcel, LISTING_FIELDS, type ListingCase, type ListingFlag, type Parcel } from '@vintage-parts/contract';
import { SIZE, SPACE } from '../../constants/theme';
import { useIsWide } from '../../hooks/useTheme';
import { describeField } from '../../utils/listingWords';
import { formatFitment } from '../../utils/text';
import { Card, Column, Divider, Fact, Gallery, Inline, Notice, Text } from '../kit';
import { ListingStatusChip } from '../selling/ListingStatusChip';
import { ListingChanges } from './ListingChanges';

export const FLAG_LABELS: Record<ListingFlag['kind'], string> = {
    reused_photo: 'Reused photo',
    contact_details: 'Contact details'
};

const FACTS = ['part_number', 'category', 'condition', 'quantity'] as const;

export function ListingEvidence({ item: { listing, flags, second_look, approved, open } }: { item: ListingCase }) {
    const photoWidth = useIsWide() ? 2 * SIZE.tile : SIZE.tile + SPACE.xl;
    return (
        <>
            <Column gap="xs">
                <Text role="heading" aria-level={2} variant="title" selectable>
                    {listing.title}
                </Text>
                <Inline wrap spread>
                    <Text variant="heading" color="brand">
                        {describeField(listing, 'price_cents')}
                    </Text>
                    <ListingStatusChip status={listing.status} />
                </Inline>
            </Column>
            {listing.reject_reason && <Notice tone="danger" title="Rejected" message={listing.reject_reason} />}
            {flags.map(({ kind, detail }) => (
                <Notice key={kind} tone="warning" icon="flag" title={FLAG_LABELS[kind]} message={detail} />
            ))}
            {second_look && (
                <Notice
                    title="Second look"
                    message="Its text was edited after approval, and buyers already see the new text. Rejecting takes it down."
                />
            )}
            {approved && open && <ListingChanges listing={listing} approved={approved} />}
            <Gallery whole files={listing.photos} size={photoWidth} />
            <Card>
                <Fact label="Fits" value={[listing, ...listing.also_fits].map(formatFitment).join('\n')} />
                {FACTS.map((field) => (
                    <Fact key={field} label={LISTING_FIELDS[field].label} value={describeField(listing, field)} />
                ))}
                {/* Only a draft can lack its measures, and no draft reaches a reviewer. */}
                <Fact label="Packed" value={formatParcel(listing as Parcel)} />
                <Divider />
                <Text selectable color={listing.description ? 'text' : 'muted'}>
                    {listing.description || 'No description.'}
                </Text>
            </Card>
        </>
    );
}
