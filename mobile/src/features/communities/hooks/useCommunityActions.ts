import { WORST_PLACE_ACCURACY_M } from '@stoopside/contract';
import type { Community, NewCommunity, Position, Role } from '@stoopside/contract';
import { useMutation, type QueryClient } from '@tanstack/react-query';
import type { Action } from '../../../core/loadable';
import { useOpenTab } from '../../../core/routes';
import { keys, refreshAfterAccessChange, useServices } from '../../../services';
import { LocationFailure, readExactPosition } from '../../../services/device/location';
import { askForLocation } from '../../location';

/** Joining or editing a community touches the board, the chats and the map as well. */
export function showCommunityChange(queryClient: QueryClient, community: Community): void {
  queryClient.setQueryData(keys.community(community.id), community);
  void queryClient.invalidateQueries();
}

/** Creates a community or, given its id, edits it. */
export function useSaveCommunity(id?: string): Action<NewCommunity, Community> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (values) =>
      id ? api.communities.edit(id, values) : api.communities.create(values),
    onSuccess: (community) => showCommunityChange(queryClient, community),
  });
}

/** Its result is null without permission. The form shows a failure beside the map. */
export function useFindOwnSpot(): Action<void, Position | null> {
  return useMutation({
    async mutationFn() {
      if (!(await askForLocation())) return null;
      const { accuracyM, ...position } = await readExactPosition();
      // Nobody could join at the place if its pin stood streets away.
      if ((accuracyM ?? Infinity) > WORST_PLACE_ACCURACY_M) throw new LocationFailure('no_fix');
      return position;
    },
    onError: undefined,
  });
}

export function useQuitCommunity(id: string, how: 'leave' | 'delete'): Action {
  const { api, queryClient } = useServices();
  const openTab = useOpenTab();
  return useMutation({
    mutationFn: () => api.communities[how](id),
    onSuccess() {
      openTab('Communities');
      void refreshAfterAccessChange(queryClient);
    },
  });
}

/** An admin's write, after which the community's members, links and reports are loaded again. */
export function useAdminAction<Input = void, Result = unknown>(
  communityId: string,
  act: (input: Input) => Promise<Result>,
): Action<Input, Result> {
  const { queryClient } = useServices();
  return useMutation({
    mutationFn: act,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: keys.community(communityId) }),
  });
}

export function useSetRole(communityId: string, userId: string): Action<Role, unknown> {
  const { api } = useServices();
  return useAdminAction<Role>(communityId, (role) =>
    api.communities.setRole(communityId, userId, role),
  );
}

export function useRemoveMember(communityId: string, userId: string): Action {
  const { api } = useServices();
  return useAdminAction(communityId, () => api.communities.removeMember(communityId, userId));
}
