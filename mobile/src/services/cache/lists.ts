/** Each function takes the start of a key, and covers every cached list whose key begins so. */
import type { Page } from '@stoopside/contract';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import { withItem, withoutItem } from '../../core/pages';
import { refresh } from './refresh';

type Pages<Item> = InfiniteData<Page<Item>>;

/** Looks in the freshest list first. */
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

export function updatePages<ListPage extends Page<unknown>>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  change: (pages: ListPage[]) => ListPage[],
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    // Changing one row must not make the rest of a stale list pass for fresh.
    const { dataUpdatedAt, isInvalidated } = query.state;
    queryClient.setQueryData<InfiniteData<ListPage>>(
      query.queryKey,
      (list) => list && { ...list, pages: change(list.pages) },
      { updatedAt: dataUpdatedAt },
    );
    if (isInvalidated) query.invalidate();
  }
  // A reply that is already on its way may be older than this change, and would undo it.
  void refresh(queryClient, { queryKey, fetchStatus: 'fetching' });
}

export function updateLists<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  change: (item: Item) => Item,
): void {
  updatePages<Page<Item>>(queryClient, queryKey, (pages) =>
    pages.map((page) => ({ ...page, items: page.items.map(change) })),
  );
}

export function removeFromLists(queryClient: QueryClient, queryKey: QueryKey, id: string): void {
  updatePages<Page<{ id: string }>>(queryClient, queryKey, (pages) => withoutItem(pages, id));
}

/** Adds an item where the list's order has it, or moves it there. */
export function placeInList<Item extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  item: Item,
  compare: (a: Item, b: Item) => number,
): void {
  updatePages<Page<Item>>(queryClient, queryKey, (pages) => withItem(pages, item, compare));
}
