import type { Hang, HangSummary } from '@stoopside/contract';
import type { Loadable } from '../../../core/loadable';
import { findInLists, keys, useDetail, useServices } from '../../../services';
import { positionForVisit } from '../nearby';

const UNKNOWN_DETAILS: Omit<Hang, keyof HangSummary> = {
  requests: null,
  waitlist: null,
  invited: null,
  declined: null,
  myNote: null,
  fileCount: null,
  hasAvoidedGuest: false,
};

export function useHang(hangId: string): Loadable<Hang> {
  const { api, queryClient } = useServices();
  return useDetail({
    queryKey: keys.hang(hangId),
    fetch: async () => api.hangs.get(hangId, await positionForVisit(queryClient, hangId)),
    findListed() {
      const card = findInLists<HangSummary>(
        queryClient,
        keys.hangLists,
        (hang) => hang.id === hangId,
      );
      return card && { ...UNKNOWN_DETAILS, ...card };
    },
  });
}
