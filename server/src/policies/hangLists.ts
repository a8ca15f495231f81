/** Which of the hangs that a viewer may see belong on each list: SQL conditions that bind `$now`. */
import type { HangPeriod } from '@stoopside/contract';
import { hangExpired, hangUpcoming, participantInvolved } from './hangStates';
import { hangInCommunityOf } from './hangVisibility';

function hangInPeriod(hang: string, period: HangPeriod): string {
  return `${period === 'past' ? 'NOT' : ''} ${hangUpcoming(hang, '$now')}`;
}

function hangOpen(hang: string): string {
  return `${hang}.status = 'open' AND NOT ${hangExpired(hang, '$now')}`;
}

export function onBoardOf(hang: string, viewerId: string): string {
  return `(${hangOpen(hang)} AND ${hangInCommunityOf(hang, viewerId)})`;
}

/** Of the hangs that are visible nearby. */
export function onNearbyBoardOf(hang: string, viewerId: string): string {
  return `(${hangOpen(hang)} AND NOT ${hangInCommunityOf(hang, viewerId)})`;
}

/** An invitation that was never answered does not make a past hang one's own. */
export function amongHangsOf(hang: string, viewerId: string, period: HangPeriod): string {
  return `(${hangInPeriod(hang, period)} AND ${hang}.id IN (
    SELECT part.hang_id FROM hang_participants part
    WHERE part.user_id = ${viewerId} AND ${participantInvolved('part')}
      ${period === 'past' ? `AND part.state <> 'invited'` : ''}
  ))`;
}

/** A home's past hangs are listed only to those who had a part in them. */
export function onCommunityListOf(hang: string, viewerId: string, period: HangPeriod): string {
  const listed = `${hangInPeriod(hang, period)} AND ${hangInCommunityOf(hang, viewerId)}`;
  if (period === 'upcoming') return `(${listed})`;
  return `(${listed} AND (NOT ${hang}.in_home
    OR ${hang}.id IN (SELECT hang_id FROM hang_participants WHERE user_id = ${viewerId})))`;
}
