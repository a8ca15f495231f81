/** The states of a hang's people, and when a hang expires. */
import { HANG_LIFETIME_MS } from '@stoopside/contract';
import type { HangStatus, LeftReason, ParticipantState } from '@stoopside/contract';
import { Op, type WhereOptions } from 'sequelize';
import type { Hang } from '../db/models';
import { shiftTime } from '../services/clock';

/** The states of someone who wants a seat and has none. */
export const WAITING_STATES: ParticipantState[] = ['requested', 'waitlisted'];
/** The states of someone who may yet get a seat. */
export const PENDING_STATES: ParticipantState[] = [...WAITING_STATES, 'invited'];
/** The states of someone who is part of a hang, with a seat or hoping for one. */
export const INVOLVED_STATES: ParticipantState[] = [...PENDING_STATES, 'joined'];
/** The states of someone to whom the host has said yes. */
export const WELCOME_STATES: ParticipantState[] = ['joined', 'invited', 'waitlisted'];
/** The statuses of a hang that is neither cancelled nor expired. */
export const LIVE_STATUSES: HangStatus[] = ['open', 'full', 'closed'];

/** They were welcome, and it was they who said that they can't make it. */
export function saidTheyCannotCome(reason: LeftReason | null): boolean {
  return reason === 'said_no' || reason === 'gave_up_seat' || reason === 'left_waitlist';
}

export function participantInvolved(participant: string): string {
  return `${participant}.state IN ('${INVOLVED_STATES.join("', '")}')`;
}

/** A hang that started at or before this time has expired. */
function expiryCutoff(now: Date): Date {
  return shiftTime(now, -HANG_LIFETIME_MS);
}

/** Expiry follows the clock, whether or not a job has written it down. */
export function statusAt(hang: Pick<Hang, 'status' | 'startsAt'>, now: Date): HangStatus {
  const hasLapsed = hang.startsAt.getTime() <= expiryCutoff(now).getTime();
  return hasLapsed && hang.status !== 'cancelled' ? 'expired' : hang.status;
}

export function takesGuestsAt(hang: Hang, now: Date): boolean {
  const status = statusAt(hang, now);
  return status === 'open' || status === 'full';
}

/** Neither cancelled nor expired, for a model's `where`. */
export function upcomingAt(now: Date): WhereOptions<Hang> {
  return { status: LIVE_STATUSES, startsAt: { [Op.gt]: expiryCutoff(now) } };
}

/** Its hour is over, whether or not it was cancelled before. */
export function hangExpired(hang: string, now: string): string {
  return `(${hang}.starts_at <= ${now}::timestamptz - interval '${HANG_LIFETIME_MS} ms')`;
}

/** Neither cancelled nor expired, for SQL. */
export function hangUpcoming(hang: string, now: string): string {
  return `(${hang}.status IN ('${LIVE_STATUSES.join("', '")}') AND NOT ${hangExpired(hang, now)})`;
}

export function hangRepeats(hang: string): string {
  return `((SELECT active FROM hang_series WHERE id = ${hang}.series_id) IS TRUE)`;
}

/** While finding a time, an option drops out as it passes. */
export function timesOnOffer(options: Date[], now: Date): Date[] {
  return options.filter((option) => option > now);
}
