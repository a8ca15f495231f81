import type { Profile } from '@stoopside/contract';
import type { Loadable } from '../../../core/loadable';
import { keys, useDetail, useServices } from '../../../services';

export function usePerson(userId: string): Loadable<Profile> {
  const { api } = useServices();
  return useDetail({ queryKey: keys.profile(userId), fetch: () => api.people.profile(userId) });
}
