import { DAY_MS, type Community, type Invite, type InviteForm } from '@stoopside/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { Action, Loadable, PagedList } from '../../../core/loadable';
import { t } from '../../../i18n';
import { keys, useClientId, usePagedList, useServices } from '../../../services';
import { playSuccessHaptic } from '../../../services/device/haptics';
import { showCommunityChange, useAdminAction } from './useCommunityActions';

export function useInvites(communityId: string): PagedList<Invite> {
  const { api } = useServices();
  return usePagedList({
    queryKey: keys.invites(communityId),
    fetchPage: (cursor) => api.communities.invites(communityId, cursor),
  });
}

export function useCreateInvite(communityId: string): Action<InviteForm, Invite> {
  const { api, clock } = useServices();
  const { submit } = useClientId();
  return useAdminAction(communityId, (values) => {
    const { days, maxUses } = values;
    const expiresAt = days ? new Date(clock.now().getTime() + days * DAY_MS).toISOString() : null;
    return submit(values, (clientId) =>
      api.communities.createInvite(communityId, { expiresAt, maxUses, clientId }),
    );
  });
}

export function useInviteNeighbours({ id, name }: Community): Action {
  const { api, device } = useServices();
  return useMutation({
    async mutationFn() {
      const { url } = await api.communities.inviteToShare(id);
      await device.shareText(t('invites.shareText', { communityName: name, url }));
    },
  });
}

export function useOpenPoster(communityId: string): Action {
  const { api, device } = useServices();
  return useMutation({
    async mutationFn() {
      const { url } = await api.communities.inviteForPoster(communityId);
      await device.openUrl(`${url}/poster`);
    },
  });
}

export function useRevokeInvite({ id, communityId }: Invite): Action {
  const { api } = useServices();
  return useAdminAction(communityId, () => api.communities.revokeInvite(id));
}

export function useInvitePreview(code: string): Loadable<Community> {
  const { api } = useServices();
  return useQuery({
    queryKey: keys.invitePreview(code),
    queryFn: () => api.communities.previewInvite(code),
    gcTime: 0,
  });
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
