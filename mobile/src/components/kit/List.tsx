import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import type { PagedList } from '../../hooks/usePagedList';
import { SCROLLER_TAB_INDEX } from './Field';
import { Column } from './Layout';
import { ErrorNotice, StaleNotice } from './Notice';
import { usePullToRefresh } from './Screen';
import { EmptyState, Pending, type EmptyStateProps } from './States';
import { Spinner } from './Text';

interface Props<Item> {
    list: PagedList<Item>;
    /** Rows are recycled, so they must keep no state of their own. */
    renderItem(item: Item): ReactElement;
    empty: EmptyStateProps;
    /** Scrolls away with the rows. */
    header?: ReactNode;
    /** The list returns to its top when this changes. */
    subject?: string;
}

/** A list in all its states: loading, failed, empty, paging and refreshing. Put it in `<Screen scroll={false}>`. */
export function List<Item extends { id: string }>({ list, renderItem, empty, header, subject }: Props<Item>) {
    const ref = useRef<FlashListRef<Item>>(null);
    useScrollToTop(ref);
    useEffect(() => ref.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);
    return (
        <FlashList
            ref={ref}
            data={list.items}
            keyExtractor={(item) => item.id}
            renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
            contentContainerStyle={styles.content}
            refreshControl={usePullToRefresh(list)}
            onEndReached={list.loadMore}
            onEndReachedThreshold={1.5}
            // New rows arrive at the top, and should be seen there.
            maintainVisibleContentPosition={{ disabled: true }}
            tabIndex={SCROLLER_TAB_INDEX}
            keyboardShouldPersistTaps="handled"
            // A browser would close the keyboard on any scroll, ours included.
            keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
            ListHeaderComponent={
                <Column gap="sm" style={styles.header}>
                    {list.items && <StaleNotice resource={list} />}
                    {header}
                </Column>
            }
            ListEmptyComponent={list.items ? <EmptyState {...empty} /> : <Pending resource={list} cards={5} />}
            ListFooterComponent={
                list.hasMore ? (
                    <View style={styles.footer}>
                        {list.moreError ? <ErrorNotice error={list.moreError} onRetry={list.loadMore} /> : <Spinner />}
                    </View>
                ) : null
            }
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
    header: { paddingVertical: SPACE.sm },
    item: { paddingBottom: SPACE.sm },
    footer: { paddingVertical: SPACE.md }
});
