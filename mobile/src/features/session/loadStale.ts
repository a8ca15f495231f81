/** The steps of catching up. Each fetches only what is missing, marked stale or has failed to load. */
import { SECOND_MS, type Page } from '@stoopside/contract';
import type { QueryClient, QueryFilters } from '@tanstack/react-query';
import { keys, type Services } from '../../services';
import { toInfiniteOptions, type ListQuery } from '../../services/cache/listQuery';
import { lastPosition } from '../location';

const SLOW_REPLY_MS = 2 * SECOND_MS;
/** After a slow reply, the pause is up to this many times as long. */
const PAUSE_FACTOR = 6;

const UNFINISHED_ON_SCREEN: QueryFilters = {
  type: 'active',
  predicate: ({ state }) => state.isInvalidated || state.fetchStatus === 'fetching',
};

/** A request that is under way is waited for, and not made again. */
export function loadScreen(queryClient: QueryClient, only?: QueryFilters): Promise<void> {
  return queryClient.refetchQueries({ ...UNFINISHED_ON_SCREEN, ...only }, { cancelRefetch: false });
}

/** The slower the server answers, the less often it is asked. */
export async function loadScreenOneByOne({ queryClient, device }: Services): Promise<void> {
  const { clock } = device;
  for (const { queryKey } of queryClient.getQueryCache().findAll(UNFINISHED_ON_SCREEN)) {
    const startedAt = clock.now().getTime();
    await loadScreen(queryClient, { queryKey, exact: true });

    const replyMs = clock.now().getTime() - startedAt;
    if (replyMs < SLOW_REPLY_MS) continue;
    const pauseMs = Math.random() * PAUSE_FACTOR * replyMs;
    await new Promise<void>((resolve) => clock.after(pauseMs, resolve));
  }
}

function prefetch(queryClient: QueryClient, list: ListQuery<Page<unknown>>): Promise<void> {
  return queryClient.prefetchInfiniteQuery({ ...toInfiniteOptions(list), staleTime: Infinity });
}

/** Reminders and closed chats follow these two, whatever screen is in view. */
export async function prefetchHangsAndChats({ api, queryClient }: Services): Promise<void> {
  await prefetch(queryClient, {
    queryKey: keys.myHangs('upcoming'),
    fetchPage: (cursor) => api.hangs.mine('upcoming', cursor),
  });
  await prefetch(queryClient, {
    queryKey: keys.chats,
    fetchPage: (cursor) => api.chats.list(cursor),
  });
}

/** So that these tabs can be read offline, though they were never opened. */
export async function prefetchOtherTabs({ api, queryClient }: Services): Promise<void> {
  await prefetch(queryClient, {
    queryKey: keys.myCommunities,
    fetchPage: (cursor) => api.communities.mine(cursor),
  });
  await prefetch(queryClient, {
    queryKey: keys.crew,
    fetchPage: (cursor) => api.people.crew(lastPosition(), cursor),
  });
}
