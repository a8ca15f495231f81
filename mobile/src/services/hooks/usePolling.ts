import { useEffect } from 'react';
import { shouldBeConnected } from '../../core/connectivity';
import { useServices } from '../services';

/** Refetches at each interval while the app is in front. With no interval it does nothing. */
export function usePolling(refetch: () => Promise<unknown>, intervalMs: number | undefined): void {
  const { clock } = useServices();

  useEffect(() => {
    if (intervalMs === undefined) return undefined;

    const poll = (): void => {
      cancelTimer = clock.after(intervalMs, poll);
      if (shouldBeConnected()) void refetch();
    };
    let cancelTimer = clock.after(intervalMs, poll);
    return () => cancelTimer();
  }, [clock, refetch, intervalMs]);
}
