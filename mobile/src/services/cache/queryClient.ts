import { MINUTE_MS } from '@stoopside/contract';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { isRefusal } from '../../core/errors';
import { showFailure } from '../../core/toasts';

export function createQueryClient(): QueryClient {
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
        refetchOnMount: 'always',
        gcTime: Infinity,
        retry: (failures, error) => failures < 1 && !isRefusal(error),
      },
      // By default a write made offline would wait, and be replayed later.
      mutations: { networkMode: 'always', gcTime: 0, onError: showFailure },
    },
  });
}
