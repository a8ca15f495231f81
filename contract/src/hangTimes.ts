import { DAY_MS, HOUR_MS, MINUTE_MS } from './limits';

export const MAX_DAYS_AHEAD = 14;
/** "Now" passes while the host is typing. */
const START_GRACE_MS = 5 * MINUTE_MS;
/** A hang expires this long after its start. */
export const HANG_LIFETIME_MS = HOUR_MS;
/** "On my way" and its like can be shown from this long before the start. */
export const ARRIVAL_WINDOW_MS = HOUR_MS;

export function latestStart(now: Date): Date {
  return new Date(now.getTime() + MAX_DAYS_AHEAD * DAY_MS);
}

/** Why a hang cannot start at this time, or null if it can. */
export function startTimeProblem(startsAt: Date, now: Date): string | null {
  if (startsAt.getTime() < now.getTime() - START_GRACE_MS) return 'That time has already passed';
  if (startsAt > latestStart(now)) return `Pick a time within the next ${MAX_DAYS_AHEAD} days`;
  return null;
}
