import { SORT_LABELS } from '@vintage-parts/contract';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import {
    Button,
    ErrorNotice,
    Inline,
    List,
    Notice,
    Screen,
    Text,
    type ButtonProps,
    type EmptyStateProps
} from '../../components/kit';
import { FilterChips } from '../../components/search/FilterChips';
import { FilterSheet } from '../../components/search/FilterSheet';
import { ResultCard } from '../../components/search/ResultCard';
import { SearchHeader } from '../../components/search/SearchHeader';
import { SIZE } from '../../constants/theme';
import { useMarketplace } from '../../hooks/useMarketplace';
import { useOnline } from '../../hooks/useOnline';
import { useFilters, useSaveSearch, useSearchResults } from '../../hooks/useSearch';
import type { TabProps } from '../../navigation/types';
import { describeFilters, tidyFilters } from '../../utils/filters';

export function SearchScreen({ navigation }: TabProps<'Search'>) {
    const online = useOnline();
    const { rates, ownCurrency } = useMarketplace();
    const [filters, setFilters] = useFilters();
    const { list, key, queryFault, searching, correctedQuery } = useSearchResults(filters);
    const saving = useSaveSearch(filters);
    const [sheetOpen, setSheetOpen] = useState(false);
    const open = useCallback((listingId: string) => navigation.navigate('ListingDetail', { listingId }), [navigation]);

    const narrowed = Object.keys(tidyFilters(filters)).some((name) => name !== 'sort');
    const save: ButtonProps = saving.isSaved
        ? {
              label: 'Search saved',
              icon: 'bookmark',
              onPress: () => navigation.navigate('Notifications', { view: 'searches' })
          }
        : {
              label: 'Save this search',
              icon: 'bookmark-outline',
              needsServer: true,
              busy: saving.busy,
              onPress: saving.run
          };
    const clear = describeFilters(filters).length > 0 && (
        <Button label="Clear the filters" variant="plain" onPress={() => setFilters({ q: filters.q })} />
    );
    const empty: EmptyStateProps = online
        ? {
              icon: 'search',
              title: 'No parts match yet; save this search to be notified',
              action: save,
              children: clear
          }
        : {
              icon: 'cloud-offline-outline',
              tone: 'warning',
              title: 'No match on this device',
              message: 'Offline, only the parts you have already seen can be searched.',
              children: clear
          };

    const summary = correctedQuery
        ? `Showing results for “${correctedQuery}”`
        : online
          ? SORT_LABELS[filters.sort ?? 'newest']
          : 'Parts you saw earlier. Prices and stock may have changed.';
    const header = (
        <>
            {queryFault && <Notice tone="danger" title="That search is too long" message={queryFault} />}
            {Boolean(list.items?.length) && (narrowed || !online) && (
                <Inline style={{ minHeight: SIZE.touch }}>
                    <Text
                        aria-live="polite"
                        variant={correctedQuery ? 'label' : 'small'}
                        color={correctedQuery ? 'text' : 'muted'}
                        grow
                    >
                        {summary}
                    </Text>
                    {online && <Button {...save} variant="plain" compact />}
                </Inline>
            )}
            <ErrorNotice error={saving.error} onRetry={saving.run} />
        </>
    );

    return (
        <>
            <SearchHeader
                query={filters.q ?? ''}
                onChange={(q) => setFilters({ ...filters, q })}
                searching={searching}
            />
            <Screen scroll={false}>
                <FilterChips
                    filters={filters}
                    onChange={setFilters}
                    onOpenSheet={() => {
                        Keyboard.dismiss();
                        setSheetOpen(true);
                    }}
                />
                <List
                    list={list}
                    subject={key}
                    header={header}
                    empty={empty}
                    renderItem={(card) => <ResultCard {...{ card, rates, ownCurrency }} onOpen={open} />}
                />
            </Screen>
            {sheetOpen && (
                <FilterSheet
                    filters={filters}
                    onDone={(chosen) => {
                        setSheetOpen(false);
                        setFilters(chosen);
                    }}
                />
            )}
        </>
    );
}
