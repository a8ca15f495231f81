import type { Page } from '@stoopside/contract';
import { keys, type Services } from '../../services';
import { toInfiniteOptions, type ListQuery } from '../../services/cache/listQuery';
import { lastPosition } from '../location';

/**
 * Loads the lists that are needed whatever screen is in view: reminders come from the first, and
 * the others can be read offline though their tabs were never opened.
 */
export async function prefetchOfflineLists({ api, queryClient }: Services): Promise<void> {
  const lists: ListQuery<Page<unknown>>[] = [
    {
      queryKey: keys.myHangs('upcoming'),
      fetchPage: (cursor) => api.hangs.mine('upcoming', cursor),
    },
    { queryKey: keys.chats, fetchPage: (cursor) => api.chats.list(cursor) },
    { queryKey: keys.myCommunities, fetchPage: (cursor) => api.communities.mine(cursor) },
    { queryKey: keys.crew, fetchPage: (cursor) => api.people.crew(lastPosition(), cursor) },
  ];
  await Promise.all(
    // With this `staleTime`, only a list that is missing or has been marked stale is fetched.
    lists.map((list) =>
      queryClient.prefetchInfiniteQuery({ ...toInfiniteOptions(list), staleTime: Infinity }),
    ),
  );
}
