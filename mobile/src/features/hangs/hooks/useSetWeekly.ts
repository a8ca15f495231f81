import type { Hang } from '@stoopside/contract';
import type { Action } from '../../../core/loadable';
import { useServices } from '../../../services';
import { useMyCommunities } from '../../communities';
import { defaultAudience, nearbyQuestion } from '../audience';
import { useHangAction } from './useHangAction';

/** The "Every week" switch. It posts new hangs, which in a home need the host's own yes to Nearby. */
export function useSetWeekly(hang: Hang): Action<boolean, Hang> {
  const { dialogs } = useServices().device;
  const community = useMyCommunities().data?.find(({ id }) => id === hang.communityId);

  return useHangAction(async (hangs, isWeekly) => {
    if (!isWeekly) return hangs.stopWeekly(hang.id);
    const mustAsk = hang.showNearby && defaultAudience(community) !== 'nearby';
    const showNearby = mustAsk ? await dialogs.confirm(nearbyQuestion()) : undefined;
    return hangs.startWeekly(hang.id, { showNearby });
  });
}
