import { coarsen, metersBetween } from '@stoopside/contract';
import type { Community, MyCommunity, Position } from '@stoopside/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { Loadable, PagedList } from '../../../core/loadable';
import {
  findInLists,
  keys,
  useDetail,
  usePagedList,
  useServices,
  type Services,
} from '../../../services';

export const SAME_PLACE_M = 200;

export function listenForCommunityChanges({ live, refreshSoon }: Services): () => void {
  return live.on('community:changed', ({ communityId }) => {
    refreshSoon(keys.community(communityId), keys.myCommunities, keys.peopleOnMap);
  });
}

export function useMyCommunities({ enabled = true } = {}): PagedList<MyCommunity> {
  const { api } = useServices();
  return usePagedList({
    queryKey: keys.myCommunities,
    fetchPage: (cursor) => api.communities.mine(cursor),
    eagerPages: Infinity,
    enabled,
  });
}

/**
 * Null if the user has no community. For screens that do not list them: it stops fetching once one
 * is known, so that a neighbour's join costs those screens no request.
 */
export function useFirstCommunity(): MyCommunity | null | undefined {
  const { queryClient } = useServices();
  const isKnown = findInLists(queryClient, keys.myCommunities, () => true) !== undefined;
  const { data } = useMyCommunities({ enabled: !isKnown });
  return data && (data[0] ?? null);
}

export function useCommunity(id: string): Loadable<Community> {
  const { api, queryClient } = useServices();
  return useDetail({
    queryKey: keys.community(id),
    fetch: () => api.communities.get(id),
    findListed: () =>
      findInLists<Community>(queryClient, keys.myCommunities, (community) => community.id === id),
  });
}

/** Communities so close to a spot that they are probably for the same place. */
export function useCommunitiesAt(spot: Position | null): Community[] {
  const { api } = useServices();
  const rounded = spot && coarsen(spot);
  const { data } = useQuery({
    queryKey: keys.communitiesAround(rounded),
    queryFn: rounded ? () => api.communities.nearest(rounded) : skipToken,
    gcTime: 0,
  });
  return spot && data
    ? data.items.filter((community) => metersBetween(spot, community) <= SAME_PLACE_M)
    : [];
}
