import type { Community, Invite, NewInvite } from '@stoopside/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { Action, Loadable, PagedList } from '../../../core/loadable';
import { keys, usePagedList, useServices, useStandingError } from '../../../services';
import { playSuccessHaptic } from '../../../services/device/haptics';
import { showCommunityChange, useAdminAction } from './useCommunityActions';

export function useInvites(communityId: string): PagedList<Invite> {
  const { api } = useServices();
  return usePagedList({
    queryKey: keys.invites(communityId),
    fetchPage: (cursor) => api.communities.invites(communityId, cursor),
  });
}

export function useCreateInvite(communityId: string): Action<NewInvite, Invite> {
  const { api } = useServices();
  return useAdminAction(communityId, (invite) => api.communities.createInvite(communityId, invite));
}

export function useRevokeInvite({ id, communityId }: Invite): Action {
  const { api } = useServices();
  return useAdminAction(communityId, () => api.communities.revokeInvite(id));
}

export function useInvitePreview(code: string): Loadable<Community> {
  const { api } = useServices();
  const preview = useQuery({
    queryKey: keys.invitePreview(code),
    queryFn: () => api.communities.previewInvite(code),
    gcTime: 0,
  });
  return { ...preview, error: useStandingError(preview) };
}

export function useRedeemInvite(code: string): Action<void, Community> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: () => api.communities.redeemInvite(code),
    onSuccess(community) {
      playSuccessHaptic();
      showCommunityChange(queryClient, community);
    },
  });
}
