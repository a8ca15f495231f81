import { WORST_PLACE_ACCURACY_M } from '@stoopside/contract';
import type { Community, NewCommunity, Position, Role } from '@stoopside/contract';
import { useMutation, type QueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { Action } from '../../../core/loadable';
import { useOpenTab } from '../../../core/routes';
import {
  keys,
  refreshAfterAccessChange,
  updateLists,
  useClientId,
  useServices,
} from '../../../services';
import { LocationFailure, readExactPosition } from '../../../services/device/location';
import { changedFields } from '../../../utils/changedFields';
import { askForLocation } from '../../location';

/** Joining or editing a community touches the board, the chats and the map as well. */
export function showCommunityChange(queryClient: QueryClient, community: Community): void {
  queryClient.setQueryData(keys.community(community.id), community);
  void queryClient.invalidateQueries();
}

export function useCreateCommunity(): Action<NewCommunity, Community> {
  const { api, queryClient } = useServices();
  const { submit } = useClientId();
  return useMutation({
    mutationFn: (values) =>
      submit(values, (clientId) => api.communities.create({ ...values, clientId })),
    onSuccess: (community) => showCommunityChange(queryClient, community),
  });
}

export function useEditCommunity(community: Community): Action<NewCommunity, Community> {
  const { api, queryClient } = useServices();
  const [opened] = useState(community);
  return useMutation({
    mutationFn: (values) => api.communities.edit(opened.id, changedFields(opened, values)),
    onSuccess: (edited) => showCommunityChange(queryClient, edited),
  });
}

export function useSetNotifyNewHangs(id: string): Action<boolean, Community> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (isOn) => api.communities.setNotifyNewHangs(id, isOn),
    onSuccess(community) {
      queryClient.setQueryData(keys.community(id), community);
      updateLists<Community>(queryClient, keys.myCommunities, (listed) =>
        listed.id === id ? { ...listed, ...community } : listed,
      );
    },
  });
}

/** Its result is null without permission. The form shows a failure beside the map. */
export function useFindOwnSpot(): Action<void, Position | null> {
  return useMutation({
    async mutationFn() {
      if (!(await askForLocation())) return null;
      const { accuracyM, ...position } = await readExactPosition();
      // A poor reading could put the pin too far away for anyone to join at the place.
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
