import type { Profile } from '@stoopside/contract';
import { useQuery } from '@tanstack/react-query';
import type { Loadable } from '../../../core/loadable';
import { keys, useServices } from '../../../services';

export function usePerson(userId: string): Loadable<Profile> {
  const { api } = useServices();
  return useQuery({ queryKey: keys.profile(userId), queryFn: () => api.people.profile(userId) });
}
