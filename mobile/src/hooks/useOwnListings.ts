import type { Listing, ListingStatus } from '@vintage-parts/contract';
import { useEffect, useMemo, useState } from 'react';
import { listingChanges, ownListings } from '../services/selling';
import { usePagedList } from './usePagedList';

/** The seller's listings. A change made on this device shows at once, however many pages a reload would take. */
export function useOwnListings(status: ListingStatus | undefined) {
    const list = usePagedList(`own listings ${status}`, (cursor) => ownListings.list(status, cursor));
    const [changes, setChanges] = useState<Record<string, Listing | null>>({});
    useEffect(
        () => listingChanges.subscribe(({ id, listing }) => setChanges((all) => ({ ...all, [id]: listing }))),
        []
    );

    const items = useMemo(
        () =>
            list.items?.flatMap((loaded) => {
                const changed = changes[loaded.id];
                if (changed === null) return [];
                const latest = changed && changed.updated_at > loaded.updated_at ? changed : loaded;
                return status && latest.status !== status ? [] : [latest];
            }),
        [list.items, changes, status]
    );
    return { ...list, items };
}
