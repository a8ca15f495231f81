import { MINUTE_MS } from '@stoopside/contract';
import { useEffect, useState } from 'react';
import { useConnectivity } from '../../core/connectivity';
import { useServices } from '../services';

/** The time, renewed as each minute turns, so that "Today" is right on both sides of midnight. */
export function useNow(): Date {
  const { clock } = useServices().device;
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const renew = (): void => setNow(clock.now());
    const cancelTimer = clock.after(MINUTE_MS - (now.getTime() % MINUTE_MS), renew);
    // Timers stand still in the background.
    const stopWatching = useConnectivity.subscribe(renew);
    return () => {
      cancelTimer();
      stopWatching();
    };
  }, [clock, now]);

  return now;
}
