import { hashKey, type QueryClient, type QueryFilters, type QueryKey } from '@tanstack/react-query';
import { isKeptOffline } from './persistence';

/** Long enough for a reply and the events of the same change to arrive together. */
const GATHER_MS = 30;

/**
 * Loads queries again after a change. A request that is already under way may have been answered
 * before the change, so it is waited for and then made again.
 */
async function refresh(queryClient: QueryClient, filters: QueryFilters = {}): Promise<void> {
  const underWay = queryClient.getQueryCache().findAll({ ...filters, fetchStatus: 'fetching' });
  await queryClient.invalidateQueries(filters, { cancelRefetch: false });
  await queryClient.invalidateQueries(
    { predicate: (query) => underWay.includes(query) },
    { cancelRefetch: false },
  );
}

export type RefreshSoon = (...queryKeys: QueryKey[]) => void;

/** Gathers a burst of live events into one refresh for each key. */
export function createRefreshSoon(queryClient: QueryClient): RefreshSoon {
  const due = new Set<string>();

  return (...queryKeys) => {
    for (const queryKey of queryKeys) {
      const hash = hashKey(queryKey);
      if (due.has(hash)) continue;
      due.add(hash);
      setTimeout(() => {
        due.delete(hash);
        void refresh(queryClient, { queryKey });
      }, GATHER_MS);
    }
  };
}

/** For when events may have been missed. What is kept for offline reading stays until replaced. */
export function refreshEverything(queryClient: QueryClient): Promise<void> {
  queryClient.removeQueries({
    predicate: (query) => query.getObserversCount() === 0 && !isKeptOffline(query.queryKey),
  });
  return refresh(queryClient);
}

/** After a block or a removal, nothing that is out of sight may stay in the cache either. */
export function refreshAfterAccessChange(queryClient: QueryClient): Promise<void> {
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  return refresh(queryClient);
}

/** A reply that is already on its way may be older than a change made in the cache, and undo it. */
export function refreshIfUnderWay(queryClient: QueryClient, queryKey: QueryKey): void {
  void refresh(queryClient, { queryKey, fetchStatus: 'fetching' });
}
