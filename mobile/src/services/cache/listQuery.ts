import type { Page } from '@stoopside/contract';
import type { QueryKey } from '@tanstack/react-query';

export interface ListQuery<ListPage> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<ListPage>;
}

interface InfiniteOptions<ListPage> {
  queryKey: QueryKey;
  queryFn: (context: { pageParam: string | null }) => Promise<ListPage>;
  initialPageParam: string | null;
  getNextPageParam: (page: ListPage) => string | null;
}

/** A list in the form that react-query takes. */
export function toInfiniteOptions<ListPage extends Page<unknown>>({
  queryKey,
  fetchPage,
}: ListQuery<ListPage>): InfiniteOptions<ListPage> {
  return {
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}
