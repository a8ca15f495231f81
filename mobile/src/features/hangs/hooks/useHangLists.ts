import { SECOND_MS, type HangPeriod, type HangSummary, type HangType } from '@stoopside/contract';
import type { PagedList } from '../../../core/loadable';
import { keys, usePagedList, useServices } from '../../../services';
import { refreshPosition, useLocation } from '../../location';

/** For what no live event tells, such as any change to a hang in Nearby. */
export const POLL_EVERY_MS = 45 * SECOND_MS;

export function useMyBoard(type: HangType | undefined): PagedList<HangSummary> {
  const { api } = useServices();
  return usePagedList({
    queryKey: keys.board(type),
    fetchPage: (cursor) => api.hangs.board(type, cursor),
  });
}

/** Null without permission to use location. */
export function useNearbyBoard(type: HangType | undefined): PagedList<HangSummary> | null {
  const { api } = useServices();
  const enabled = useLocation((location) => location.access === 'granted');
  const list = usePagedList({
    // The position is no part of the key, so that it is not stored with the cache.
    queryKey: keys.nearbyBoard(type),
    fetchPage: async (cursor) => api.hangs.nearby(await refreshPosition(), type, cursor),
    enabled,
    pollEveryMs: POLL_EVERY_MS,
  });
  return enabled ? list : null;
}

/** Upcoming hangs are loaded whole, since each may need a reminder. */
export function useMyHangs(when: HangPeriod): PagedList<HangSummary> {
  const { api } = useServices();
  return usePagedList({
    queryKey: keys.myHangs(when),
    fetchPage: (cursor) => api.hangs.mine(when, cursor),
    eagerPages: when === 'upcoming' ? Infinity : 1,
  });
}

export function useCommunityHangs(communityId: string, when: HangPeriod): PagedList<HangSummary> {
  const { api } = useServices();
  return usePagedList({
    queryKey: keys.communityHangs(communityId, when),
    fetchPage: (cursor) => api.hangs.inCommunity(communityId, when, cursor),
  });
}
