import { LISTING_FIELDS, type Listing, type ListingCase, type ListingField } from '@vintage-parts/contract';
import { Fragment, type ReactNode } from 'react';
import { describeField } from '../../utils/listingWords';
import { Card, Column, Divider, Gallery, Inline, Section, Text } from '../kit';

interface Props {
    listing: Listing;
    approved: NonNullable<ListingCase['approved']>;
}

/** Each field that differs from the listing as last approved, before and after. */
export function ListingChanges({ listing, approved }: Props) {
    // Every sale changes the stock, so it is no news to a reviewer.
    const fields = approved.changed.filter((field) => field !== 'quantity');
    const photos = listing.photos.map((photo) => ({
        ...photo,
        label: approved.content.photo_paths.includes(photo.path) ? undefined : 'New photo'
    }));
    const before = (field: ListingField) =>
        field === 'photo_paths' ? (
            <Gallery files={approved.photos} />
        ) : (
            <Text color="muted">{describeField(approved.content, field)}</Text>
        );
    const after = (field: ListingField) =>
        field === 'photo_paths' ? <Gallery files={photos} /> : <Text>{describeField(listing, field)}</Text>;

    return (
        <Section title="Changed since approval">
            <Card>
                {fields.length === 0 && (
                    <Text color="muted">Nothing. It is the same as when it was last approved.</Text>
                )}
                {fields.map((field, index) => (
                    <Fragment key={field}>
                        {index > 0 && <Divider />}
                        <Text variant="strong">{LISTING_FIELDS[field].label}</Text>
                        <Side name="Was">{before(field)}</Side>
                        <Side name="Now">{after(field)}</Side>
                    </Fragment>
                ))}
            </Card>
        </Section>
    );
}

function Side({ name, children }: { name: 'Was' | 'Now'; children: ReactNode }) {
    return (
        <Inline align="flex-start">
            <Text variant="strong" color={name === 'Now' ? 'brand' : 'muted'} style={{ minWidth: 40 }}>
                {name}
            </Text>
            <Column grow>{children}</Column>
        </Inline>
    );
}
