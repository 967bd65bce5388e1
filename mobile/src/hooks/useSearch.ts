import { LIMITS, tooLong, type SearchCard, type SearchFilters } from '@vintage-parts/contract';
import { useEffect, useMemo } from 'react';
import { useToast } from '../contexts/feedback';
import { catalogue, savedSearches } from '../services/catalogue';
import { catalogueCache } from '../services/catalogueCache';
import { prepareOfflineSearch } from '../services/offlineSearch';
import { searchKey, tidyFilters } from '../utils/filters';
import { useCommand } from './useCommand';
import { useDebounced } from './useDebounced';
import { useMarketplace } from './useMarketplace';
import { useOnline } from './useOnline';
import { usePagedList, type PagedList } from './usePagedList';
import { useResource } from './useResource';
import { useStored } from './useStored';

const NO_FILTERS: SearchFilters = {};

/** The current search, kept across restarts. */
export function useFilters() {
    const [filters = NO_FILTERS, setFilters] = useStored<SearchFilters>('filters');
    return [filters, setFilters] as const;
}

/** Results as the user types: from the server, or from the parts last seen while it cannot be reached. */
export function useSearchResults(typed: SearchFilters) {
    const online = useOnline();
    const { rates } = useMarketplace();
    const filters = useDebounced(typed);
    const key = searchKey(filters);
    const queryFault = tooLong(filters.q?.trim(), LIMITS.queryLength);

    const live = usePagedList(queryFault ? null : key, (cursor) => catalogue.search(tidyFilters(filters), cursor), {
        keepPrevious: true
    });
    const current = live.loading || queryFault ? undefined : live.items;
    useEffect(() => current && catalogueCache.keepResults(key, current), [key, current]);

    const fallsBack = !online || Boolean(live.error?.retryable && !current);
    const searchOffline = useMemo(
        () => (fallsBack ? prepareOfflineSearch(catalogueCache.cards(), rates) : undefined),
        [fallsBack, rates]
    );
    const { items, correctedQuery } = useMemo(() => {
        const shown = fallsBack ? current : live.items;
        if (shown) return { items: shown, correctedQuery: live.firstPage?.corrected_query };
        const kept = catalogueCache.resultsFor(key);
        if (kept || !searchOffline) return { items: kept };
        return queryFault ? { items: [] } : searchOffline(tidyFilters(filters));
    }, [fallsBack, current, live.items, live.firstPage, key, searchOffline, queryFault, filters]);

    // With nothing to fall back on, a failure is shown as one, never as "no parts match".
    const failed = online && live.error && !items?.length;
    const list: PagedList<SearchCard> = {
        ...live,
        items: failed ? undefined : items,
        hasMore: live.hasMore && !fallsBack
    };
    return {
        list,
        key,
        queryFault,
        searching: online && live.loading,
        correctedQuery
    };
}

/** Saves a search, and knows whether it already is. */
export function useSaveSearch(filters: SearchFilters) {
    const toast = useToast();
    const saved = useResource('saved searches', async () => (await savedSearches.list()).items);
    const command = useCommand(async () => {
        const added = await savedSearches.add(tidyFilters(filters));
        saved.set([added, ...(saved.data ?? [])]);
        toast('Search saved. We will tell you about new matches.');
    });
    const key = searchKey(filters);
    const { clearError } = command;
    useEffect(clearError, [key, clearError]);
    return { ...command, isSaved: saved.data?.some((search) => searchKey(search.filters) === key) ?? false };
}
