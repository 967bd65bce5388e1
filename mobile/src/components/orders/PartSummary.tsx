import type { StoredFile } from '@vintage-parts/contract';
import type { ReactNode } from 'react';
import { Column, Inline, Photo, Text } from '../kit';

interface Props {
    listing: { title: string; photos: StoredFile[] };
    detail: string;
    children?: ReactNode;
}

/** A part's cover photo beside its title. */
export function PartSummary({ listing, detail, children }: Props) {
    return (
        <Inline gap="md">
            <Photo url={listing.photos[0]?.thumbnail_url} />
            <Column gap="xs" grow>
                <Text variant="strong" numberOfLines={3}>
                    {listing.title}
                </Text>
                <Text variant="small" color="muted">
                    {detail}
                </Text>
                {children}
            </Column>
        </Inline>
    );
}
