import { useEffect, useState } from 'react';
import { catalogue } from '../services/catalogue';
import { catalogueCache } from '../services/catalogueCache';
import { useResource } from './useResource';

/** A listing. Until the server answers, and offline, it is the last copy seen or else its search card. */
export function useListing(id: string) {
    const resource = useResource(`listing ${id}`, () => catalogue.listing(id));
    const [cached] = useState(() => catalogueCache.listing(id));
    const { data, error } = resource;
    const gone = error?.code === 'not_found';

    useEffect(() => {
        if (gone || (data && data.status !== 'active')) catalogueCache.forgetListing(id);
        else if (data) catalogueCache.keepListing(data);
    }, [id, data, gone]);

    return { resource, gone, listing: data ?? (cached?.id === id ? cached : undefined) };
}
