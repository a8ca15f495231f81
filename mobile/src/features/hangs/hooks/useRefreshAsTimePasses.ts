import { ARRIVAL_WINDOW_MS, HANG_LIFETIME_MS, type Hang } from '@stoopside/contract';
import { useEffect } from 'react';
import { keys, useServices } from '../../../services';
import { isOver } from '../wording';

function isBehindTheClock(hang: Hang, now: Date): boolean {
  if (isOver(hang)) return false;
  const msUntilStart = Date.parse(hang.startsAt) - now.getTime();
  if (msUntilStart <= -HANG_LIFETIME_MS) return true;
  return hang.myState === 'joined' && !hang.can.setArrival && msUntilStart <= ARRIVAL_WINDOW_MS;
}

/**
 * No event says that the hour before a hang has begun, and an outsider hears none at its end. The
 * server decides both, so it is asked each minute until it agrees with the phone's clock.
 */
export function useRefreshAsTimePasses(hang: Hang | undefined, now: Date): void {
  const { refreshSoon } = useServices();
  const outdatedId = hang && isBehindTheClock(hang, now) ? hang.id : undefined;

  useEffect(() => {
    if (outdatedId) refreshSoon(keys.hang(outdatedId));
  }, [refreshSoon, outdatedId, now]);
}
