import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { isRefusal } from '../../core/errors';
import type { Loadable } from '../../core/loadable';
import type { DetailQuery } from '../cache/refresher';

interface DetailOptions<Data> extends DetailQuery<Data> {
  /** What a cached list knows of it. That opens the screen at once, and offline too. */
  findListed?: () => Data | undefined;
}

/** Loads one thing while its screen is in view. Out of view, it shows what the cache holds. */
export function useDetail<Data>({
  queryKey,
  fetch,
  findListed,
}: DetailOptions<Data>): Loadable<Data> {
  const { data, error, isPaused, refetch } = useQuery({
    queryKey,
    queryFn: fetch,
    enabled: useIsFocused(),
  });

  return {
    data: data ?? (isRefusal(error) ? undefined : findListed?.()),
    error,
    isPaused,
    refetch,
  };
}
