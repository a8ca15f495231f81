import { MINUTE_MS } from '@stoopside/contract';
import { notifyManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { isRefusal } from '../../core/errors';
import { showFailure } from '../../core/toasts';
import type { LiveConnection } from '../liveConnection';

// By default screens hear of a change a timer later, which lets a double tap beat the busy state.
notifyManager.setScheduler(queueMicrotask);

export function createQueryClient(live: LiveConnection): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      // What the server now refuses to show must not stay on screen from the cache.
      onError(error, query) {
        if (isRefusal(error)) query.setState({ data: undefined });
      },
    }),
    defaultOptions: {
      queries: {
        // Live events keep open screens fresh in between.
        staleTime: 5 * MINUTE_MS,
        // Connecting loads everything on screen again, so a load just before it would be wasted.
        refetchOnMount: () => (live.expectsToConnect() ? false : 'always'),
        refetchOnWindowFocus: false,
        refetchOnReconnect: false,
        gcTime: Infinity,
        retry: (failures, error) => failures < 1 && !isRefusal(error),
      },
      // By default a write made offline would wait, and be replayed later.
      mutations: { networkMode: 'always', gcTime: 0, onError: showFailure },
    },
  });
}
