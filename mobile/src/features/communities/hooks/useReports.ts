import type { AdminReport } from '@stoopside/contract';
import type { Action, PagedList } from '../../../core/loadable';
import { keys, usePagedList, useServices } from '../../../services';
import { useAdminAction } from './useCommunityActions';

export function useReports(communityId: string): PagedList<AdminReport> {
  const { api } = useServices();
  return usePagedList({
    queryKey: keys.reports(communityId),
    fetchPage: (cursor) => api.safety.reportsIn(communityId, cursor),
  });
}

export function useResolveReport(
  communityId: string,
  reportId: string,
  { hideMessage }: { hideMessage: boolean },
): Action {
  const { api } = useServices();
  return useAdminAction(communityId, () => api.safety.resolve(reportId, hideMessage));
}
