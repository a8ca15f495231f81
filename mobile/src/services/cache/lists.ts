import type { Page } from '@stoopside/contract';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import { refreshIfUnderWay } from './refresh';

type Pages<Item> = InfiniteData<Page<Item>>;

/** Looks through every cached list whose key begins with `queryKey`, the freshest first. */
export function findInLists<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  matches: (item: Item) => boolean,
): Item | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as Pages<Item> | undefined)?.pages ?? [])
    .flatMap((page) => page.items)
    .find(matches);
}

export function updateLists<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  change: (item: Item) => Item,
): void {
  queryClient.setQueriesData<Pages<Item>>(
    { queryKey },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({ ...page, items: page.items.map(change) })),
      },
  );
  refreshIfUnderWay(queryClient, queryKey);
}
