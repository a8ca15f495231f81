import { useIsFocused } from '@react-navigation/native';
import type { Page } from '@stoopside/contract';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import type { PagedList } from '../../core/loadable';
import { itemsOf } from '../../core/pages';
import { toInfiniteOptions, type ListQuery } from '../cache/listQuery';
import { usePolling } from './usePolling';

interface PagedListOptions<ListPage> extends ListQuery<ListPage> {
  enabled?: boolean;
  /** Loads up to this many pages without waiting for a scroll. */
  eagerPages?: number;
  /** For a key that changes as the user types or pans: the last list stays until the next has come. */
  isTransient?: boolean;
  /** For a list that no live event covers. */
  pollEveryMs?: number;
}

/** Loads a list while its screen is in view. Out of view, it shows what the cache holds. */
export function usePagedList<ListPage extends Page<{ id: string }>>({
  enabled = true,
  eagerPages = 1,
  isTransient = false,
  pollEveryMs,
  ...list
}: PagedListOptions<ListPage>): PagedList<ListPage['items'][number]> & { firstPage?: ListPage } {
  const isShown = useIsFocused() && enabled;
  const query = useInfiniteQuery({
    ...toInfiniteOptions(list),
    enabled: isShown,
    ...(isTransient && { placeholderData: keepPreviousData, gcTime: 0 }),
  });
  const { data, error, isPaused, isFetching, hasNextPage, refetch, fetchNextPage } = query;
  usePolling(refetch, isShown ? pollEveryMs : undefined);

  const canLoadMore = isShown && hasNextPage && !isFetching;
  const pageCount = data?.pages.length ?? 0;
  useEffect(() => {
    if (canLoadMore && !error && !isPaused && pageCount < eagerPages) {
      void fetchNextPage({ cancelRefetch: false });
    }
  }, [canLoadMore, error, isPaused, pageCount, eagerPages, fetchNextPage]);

  return {
    data: useMemo(() => data && itemsOf(data.pages), [data]),
    firstPage: data?.pages[0],
    error,
    isPaused,
    refetch,
    hasMore: hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore() {
      if (canLoadMore) void fetchNextPage();
    },
  };
}
