import { HANG_LIFETIME_MS, type HangStatus, type ParticipantState } from '@stoopside/contract';
import { Op, type WhereOptions } from 'sequelize';
import type { Hang } from '../db/models';
import { shiftTime } from '../services/clock';

/** The states of someone who may yet get a seat. */
export const PENDING_STATES: ParticipantState[] = ['requested', 'waitlisted', 'invited'];
/** The states of someone who is part of a hang, with a seat or hoping for one. */
export const INVOLVED_STATES: ParticipantState[] = [...PENDING_STATES, 'joined'];
/** The statuses of a hang that is neither cancelled nor expired. */
export const LIVE_STATUSES: HangStatus[] = ['open', 'full', 'closed'];

export function participantInvolved(participant: string): string {
  return `${participant}.state IN ('${INVOLVED_STATES.join("', '")}')`;
}

export function participantBarsInvitation(participant: string): string {
  return `(${participantInvolved(participant)} OR ${participant}.invited_at IS NOT NULL)`;
}

/** A hang that started at or before this time has expired. */
export function expiryCutoff(now: Date): Date {
  return shiftTime(now, -HANG_LIFETIME_MS);
}

/** Expiry follows the clock, whether or not a job has written it down. */
export function statusAt(hang: Pick<Hang, 'status' | 'startsAt'>, now: Date): HangStatus {
  const hasLapsed = hang.startsAt.getTime() <= expiryCutoff(now).getTime();
  return hasLapsed && hang.status !== 'cancelled' ? 'expired' : hang.status;
}

export function upcomingAt(now: Date): WhereOptions<Hang> {
  return { status: LIVE_STATUSES, startsAt: { [Op.gt]: expiryCutoff(now) } };
}
