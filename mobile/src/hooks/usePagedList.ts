import type { Page } from '@vintage-parts/contract';
import { useMemo, useState } from 'react';
import { toApiError, type ApiError } from '../services/ApiError';
import { useLatest } from './useLatest';
import { useResource, type Resource, type ResourceOptions } from './useResource';

export interface PagedList<Item> extends Omit<Resource<unknown>, 'data' | 'set'> {
    /** Undefined until the first page has loaded. */
    items: Item[] | undefined;
    hasMore: boolean;
    moreError: ApiError | undefined;
    loadMore(): void;
}

/** `useResource` for a list with a cursor. A reload fetches as many pages as are showing, so the place is kept. */
export function usePagedList<Reply extends Page<unknown>>(
    key: string | null,
    loadPage: (cursor?: string) => Promise<Reply>,
    options?: ResourceOptions
): PagedList<Reply['items'][number]> & { firstPage: Reply | undefined } {
    const resource: Resource<Reply[]> = useResource(
        key,
        async () => {
            const wanted = resource.loading ? 1 : (resource.data?.length ?? 1);
            const pages = [await loadPage()];
            for (let next = pages[0]?.next_cursor; next && pages.length < wanted; next = pages.at(-1)?.next_cursor) {
                pages.push(await loadPage(next));
            }
            return pages;
        },
        options
    );
    const { data: pages, set, ...status } = resource;
    const cursor = status.loading ? null : (pages?.at(-1)?.next_cursor ?? null);
    const place = `${key} ${cursor}`;
    const latest = useLatest({ place, pages });
    const [more, setMore] = useState<{ place: string; error?: ApiError }>();
    const attempt = more?.place === place ? more : undefined;

    function loadMore() {
        if (!cursor || (attempt && !attempt.error)) return;
        setMore({ place });
        loadPage(cursor).then(
            (page) => {
                if (latest.current.place === place) set([...(latest.current.pages ?? []), page]);
                setMore(undefined);
            },
            (error: unknown) => setMore({ place, error: toApiError(error) })
        );
    }

    const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);
    return { ...status, items, firstPage: pages?.[0], hasMore: cursor !== null, moreError: attempt?.error, loadMore };
}
