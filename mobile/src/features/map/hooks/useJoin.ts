import type { Community, JoinInput } from '@stoopside/contract';
import { useMutation } from '@tanstack/react-query';
import type { Action } from '../../../core/loadable';
import { useServices } from '../../../services';
import { playSuccessHaptic } from '../../../services/device/haptics';
import { readExactPosition } from '../../../services/device/location';
import { showCommunityChange } from '../../communities';
import { askForLocation } from '../../location';

/** Null if the user does not let the app use their location. */
async function prepareJoin(via: JoinInput['via']): Promise<JoinInput | null> {
  if (via === 'map') return { via };
  return (await askForLocation()) ? { via, ...(await readExactPosition()) } : null;
}

/** Its result says whether the user joined. */
export function useJoin({ id }: Community): Action<JoinInput['via'], boolean> {
  const { api, queryClient } = useServices();
  return useMutation({
    async mutationFn(via) {
      const input = await prepareJoin(via);
      if (!input) return false;
      showCommunityChange(queryClient, await api.communities.join(id, input));
      playSuccessHaptic();
      return true;
    },
    // The sheet shows the reason, with Retry.
    onError: undefined,
  });
}
