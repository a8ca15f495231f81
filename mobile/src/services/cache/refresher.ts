import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { refresh } from './refresh';

/** Long enough for a reply and the events of the same change to arrive together. */
const DEBOUNCE_MS = 30;

export interface DetailQuery<Data> {
  queryKey: QueryKey;
  fetch: () => Promise<Data>;
}

/** Turns a burst of live events into one request for each key. */
export interface Refresher {
  /** Fetches what is showing under these keys, and marks the rest stale. */
  refreshSoon: (...queryKeys: QueryKey[]) => void;
  /** Fetches one thing, whether or not its own screen is open. */
  fetchSoon: (query: DetailQuery<unknown>) => void;
}

export function createRefresher(queryClient: QueryClient): Refresher {
  const scheduled = new Set<string>();

  function debounce(taskKey: QueryKey, task: () => Promise<void>): void {
    const hash = hashKey(taskKey);
    if (scheduled.has(hash)) return;
    scheduled.add(hash);
    setTimeout(() => {
      scheduled.delete(hash);
      void task();
    }, DEBOUNCE_MS);
  }

  return {
    refreshSoon(...queryKeys) {
      for (const queryKey of queryKeys) {
        debounce(['refresh', queryKey], () => refresh(queryClient, { queryKey }));
      }
    },
    fetchSoon({ queryKey, fetch }) {
      debounce(['fetch', queryKey], async () => {
        // A request under way may have been answered before the change.
        await queryClient.cancelQueries({ queryKey, exact: true });
        await queryClient.prefetchQuery({ queryKey, queryFn: fetch, staleTime: 0 });
      });
    },
  };
}
