import type { Page } from '@stoopside/contract';
import { keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import type { PagedList } from '../../core/loadable';
import { withoutRepeats } from '../../utils/lists';
import { useStandingError } from './useStandingError';

interface PagedListOptions<ListPage> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<ListPage>;
  enabled?: boolean;
  /** Loads up to this many pages without waiting for a scroll. */
  eagerPages?: number;
  /** For a key that changes as the user types or pans: the last list stays until the next has come. */
  isTransient?: boolean;
}

export function usePagedList<ListPage extends Page<{ id: string }>>({
  queryKey,
  fetchPage,
  enabled = true,
  eagerPages = 1,
  isTransient = false,
}: PagedListOptions<ListPage>): PagedList<ListPage['items'][number]> & { firstPage?: ListPage } {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled,
    ...(isTransient && { placeholderData: keepPreviousData, gcTime: 0 }),
  });
  const error = useStandingError(query);
  const { data, isPaused, isFetching, hasNextPage, refetch, fetchNextPage } = query;

  const canLoadMore = hasNextPage && !isFetching;
  const pageCount = data?.pages.length ?? 0;
  useEffect(() => {
    if (canLoadMore && !error && !isPaused && pageCount < eagerPages) {
      void fetchNextPage({ cancelRefetch: false });
    }
  }, [canLoadMore, error, isPaused, pageCount, eagerPages, fetchNextPage]);

  return {
    // A row whose sort value changed between two pages can be in both.
    data: useMemo(() => data && withoutRepeats(data.pages.flatMap((page) => page.items)), [data]),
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
