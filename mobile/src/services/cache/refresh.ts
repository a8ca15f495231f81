/**
 * A query is active only while its screen is in view. So a refresh fetches what is showing, and
 * marks the rest stale, to be fetched when it is next shown.
 */
import {
  partialMatchKey,
  type InvalidateQueryFilters,
  type QueryClient,
} from '@tanstack/react-query';
import { ignoreFailure } from '../../utils/promises';
import { keys } from './keys';
import { isKeptOffline } from './persistence';

/** A request under way may have been answered before the change, so it is made again afterwards. */
export async function refresh(
  queryClient: QueryClient,
  filters: InvalidateQueryFilters,
): Promise<void> {
  const underWay = queryClient.getQueryCache().findAll({ ...filters, fetchStatus: 'fetching' });
  await Promise.allSettled([
    queryClient.invalidateQueries(filters, { cancelRefetch: false }),
    ...underWay.flatMap((query) => query.promise ?? []),
  ]);
  await queryClient.invalidateQueries(
    { predicate: (query) => underWay.includes(query) },
    { cancelRefetch: false },
  );
}

export function refreshEverything(queryClient: QueryClient): Promise<void> {
  return refresh(queryClient, {});
}

/** For when events may have been missed. What is kept for offline reading stays until replaced. */
export function markEverythingStale(queryClient: QueryClient): void {
  queryClient.removeQueries({
    predicate: (query) => query.getObserversCount() === 0 && !isKeptOffline(query.queryKey),
  });
  void refresh(queryClient, { refetchType: 'none' });
}

/**
 * After a block or a removal, marking data stale is not enough: it could still be read offline. So
 * it is dropped, or fetched again if a screen out of view holds it.
 */
export function refreshAfterAccessChange(queryClient: QueryClient): Promise<void> {
  const cache = queryClient.getQueryCache();
  const refreshing = refreshEverything(queryClient);
  for (const query of cache.findAll({ type: 'inactive' })) {
    // These follow the list of chats, which says which of them changed.
    if (partialMatchKey(query.queryKey, keys.histories)) continue;

    if (query.getObserversCount() === 0) cache.remove(query);
    else if (query.state.data !== undefined) ignoreFailure(query.fetch());
  }
  return refreshing;
}
