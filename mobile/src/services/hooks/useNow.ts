import { MINUTE_MS } from '@stoopside/contract';
import { useEffect, useState } from 'react';
import { useConnectivity } from '../../core/connectivity';
import { stopAll } from '../../utils/stopAll';
import { useClockOffset } from '../serverClock';
import { useServices } from '../services';

/** The server's time, renewed as each minute turns, so that "Today" is right around midnight. */
export function useNow(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const renew = (): void => setNow(clock.now());
    return stopAll([
      clock.after(MINUTE_MS - (now.getTime() % MINUTE_MS), renew),
      useClockOffset.subscribe(renew),
      // Timers stand still in the background.
      useConnectivity.subscribe(renew),
    ]);
  }, [clock, now]);

  return now;
}
