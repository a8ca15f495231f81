import type { Connection, Hang } from '@stoopside/contract';
import type { Loadable } from '../../../core/loadable';
import { keys, usePagedList, useServices } from '../../../services';

/** Those of an earlier hang's guests who can be invited to another in its community. */
export function useEarlierGuests(earlier: Hang, communityId?: string): Loadable<Connection[]> {
  const { api } = useServices();
  const filter = { guestsOf: earlier.id, communityId };
  return usePagedList({
    queryKey: keys.connections(filter),
    fetchPage: (cursor) => api.people.connections(filter, cursor),
    // The form copies this list once, so it must not start from a cached one.
    isTransient: true,
  });
}
