import type {
  Area,
  Community,
  MyPresence,
  NearbyCommunity,
  VisiblePerson,
} from '@stoopside/contract';
import type { Loadable, PagedList } from '../../../core/loadable';
import { keys, useDetail, usePagedList, useServices } from '../../../services';
import { WHOLE_WORLD } from '../../../services/device/map/geometry';
import { refreshPosition } from '../../location';

/** A crowded area shows a sample of its pins until the user zooms in. */
const MAX_PAGES = 3;

/** Loads nothing until the map has said what area it shows. */
export function usePins(area: Area | null): PagedList<Community> {
  const { api } = useServices();
  return usePagedList({
    queryKey: keys.communitiesInArea(area),
    fetchPage: (cursor) => api.communities.inArea(area ?? WHOLE_WORLD, cursor),
    enabled: area !== null,
    eagerPages: MAX_PAGES,
    isTransient: true,
  });
}

export function usePeopleOnMap(): PagedList<VisiblePerson> {
  const { api } = useServices();
  return usePagedList({
    queryKey: keys.peopleOnMap,
    fetchPage: (cursor) => api.presence.others(cursor),
    eagerPages: MAX_PAGES,
  });
}

export function useMyPresence(): Loadable<MyPresence> {
  const { api } = useServices();
  return useDetail({ queryKey: keys.myPresence, fetch: () => api.presence.mine() });
}

export function useNearestCommunities(): PagedList<NearbyCommunity> {
  const { api } = useServices();
  return usePagedList({
    queryKey: keys.nearestCommunities,
    fetchPage: async (cursor) => api.communities.nearest(await refreshPosition(), cursor),
  });
}
