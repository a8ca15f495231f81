import type { HangSummary, Profile } from '@stoopside/contract';
import type { Loadable, PagedList } from '../../../core/loadable';
import { keys, useDetail, usePagedList, useServices } from '../../../services';
import { lastPosition } from '../../location';

export function usePerson(userId: string): Loadable<Profile> {
  const { api } = useServices();
  return useDetail({ queryKey: keys.profile(userId), fetch: () => api.people.profile(userId) });
}

export function useHangsHostedBy(userId: string): PagedList<HangSummary> {
  const { api } = useServices();
  return usePagedList({
    queryKey: keys.hangsHostedBy(userId),
    fetchPage: (cursor) => api.people.hangsHostedBy(userId, lastPosition(), cursor),
  });
}

export function useHangsTogether(userId: string): PagedList<HangSummary> {
  const { api } = useServices();
  return usePagedList({
    queryKey: keys.hangsTogether(userId),
    fetchPage: (cursor) => api.people.hangsTogether(userId, cursor),
  });
}
