import type { ManagedMember, Member } from '@stoopside/contract';
import type { PagedList } from '../../../core/loadable';
import { keys, usePagedList, useServices } from '../../../services';

export const MEMBER_LISTS = ['current', 'former'] as const;
export type MemberListName = (typeof MEMBER_LISTS)[number];

export function useMembers(id: string, search: string): PagedList<Member> {
  const { api } = useServices();
  return usePagedList({
    // Only the whole list is kept for offline reading.
    queryKey: search ? keys.members(id, { search }) : keys.members(id),
    fetchPage: (cursor) => api.communities.members(id, search, cursor),
    isTransient: search !== '',
  });
}

/** Includes people whom a block hides from the admin elsewhere. */
export function useManagedMembers(
  id: string,
  list: MemberListName,
  search: string,
): PagedList<ManagedMember> {
  const { api } = useServices();
  return usePagedList({
    queryKey: keys.members(id, { list, search }),
    fetchPage: (cursor) =>
      list === 'current'
        ? api.communities.managedMembers(id, search, cursor)
        : api.communities.formerMembers(id, search, cursor),
    isTransient: search !== '',
  });
}
