import { HOUR_MS, type HangSummary } from '@stoopside/contract';

/** A hang expires an hour after its start, but its people are often together for longer. */
const LIKELY_LENGTH_MS = 3 * HOUR_MS;

export function isOver({ status }: HangSummary): boolean {
  return status === 'cancelled' || status === 'expired';
}

export function isFindingTime({ timeOptions }: HangSummary): boolean {
  return timeOptions !== null;
}

/** After its last time has passed, a hang has none for the hour until it expires. */
export function hasTimesOnOffer(hang: HangSummary): boolean {
  return !isOver(hang) && Boolean(hang.timeOptions?.length);
}

/** The viewer has a seat in a hang that has a time and is still to happen. */
export function isGoing(hang: HangSummary): boolean {
  return hang.myState === 'joined' && !isOver(hang) && !isFindingTime(hang);
}

export function mayStillBeRunning(hang: HangSummary, now: Date): boolean {
  return !isFindingTime(hang) && now.getTime() < Date.parse(hang.startsAt) + LIKELY_LENGTH_MS;
}
