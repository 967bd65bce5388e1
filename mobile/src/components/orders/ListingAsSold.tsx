import { CONDITION_LABELS, formatParcel, type OrderSummary } from '@vintage-parts/contract';
import { formatFitment } from '../../utils/text';
import { Card, Column, Fact, Gallery, Text } from '../kit';

/** The order's own copy of the listing, which later edits never change. */
export function ListingAsSold({ listing }: Pick<OrderSummary, 'listing'>) {
    return (
        <Card gap="md">
            <Text variant="strong" selectable>
                {listing.title}
            </Text>
            <Gallery files={listing.photos} />
            <Column gap="sm">
                <Fact label="Condition" value={CONDITION_LABELS[listing.condition]} />
                <Fact label="Fits" value={[listing, ...listing.also_fits].map(formatFitment).join('\n')} />
                {listing.part_number ? <Fact label="Part number" value={listing.part_number} /> : null}
                <Fact label="Packed" value={formatParcel(listing)} />
            </Column>
            {listing.description ? <Text selectable>{listing.description}</Text> : null}
        </Card>
    );
}
