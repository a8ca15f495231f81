import { MINUTE_MS } from '@stoopside/contract';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { isRefusal } from '../../core/errors';
import { showFailure } from '../../core/toasts';
import { keys } from './keys';

/** Live events keep these current. Anything else is loaded each time its screen comes into view. */
const KEPT_CURRENT = [keys.boards, keys.allMyHangs, keys.chats, keys.myCommunities, keys.updates];

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      // What the server now refuses to show must not stay on screen from the cache.
      onError(error, query) {
        if (isRefusal(error)) query.setState({ data: undefined });
      },
    }),
    mutationCache: new MutationCache({
      // Its screen still has the result. Kept here, it would stay in memory until sign-out.
      onSettled(_data, _error, _variables, _onMutateResult, mutation, { client }) {
        client.getMutationCache().remove(mutation);
      },
    }),
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        // The session's catch-up does these three, and spares a server that is struggling.
        retry: false,
        refetchOnWindowFocus: false,
        refetchOnReconnect: false,
      },
      mutations: {
        // By default a write made offline would wait, and be replayed later.
        networkMode: 'always',
        // With any other value, a timer keeps running for a write that outlives its screen.
        gcTime: Infinity,
        onError: showFailure,
      },
    },
  });
  for (const key of KEPT_CURRENT) queryClient.setQueryDefaults(key, { staleTime: 5 * MINUTE_MS });
  return queryClient;
}
