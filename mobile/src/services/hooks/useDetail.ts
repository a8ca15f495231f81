import { useQuery, type QueryKey } from '@tanstack/react-query';
import { isRefusal } from '../../core/errors';
import type { Loadable } from '../../core/loadable';
import { useStandingError } from './useStandingError';

interface DetailOptions<Data> {
  queryKey: QueryKey;
  fetch: () => Promise<Data>;
  /** What a cached list knows of it. That opens the screen at once, and offline too. */
  findListed?: () => Data | undefined;
}

export function useDetail<Data>({
  queryKey,
  fetch,
  findListed,
}: DetailOptions<Data>): Loadable<Data> {
  const query = useQuery({ queryKey, queryFn: fetch });
  const error = useStandingError(query);
  const { data, isPaused, refetch } = query;
  return {
    data: data ?? (isRefusal(error) ? undefined : findListed?.()),
    error,
    isPaused,
    refetch,
  };
}
