/** A hang as one viewer's query finds it: the row that lists, the detail and commands all start from. */
import type { Arrival, ParticipantState } from '@stoopside/contract';
import type { InferAttributes } from 'sequelize';
import type { Hang } from '../../db/models';
import { isoTime } from '../../db/sql';
import { hiddenFrom } from '../blocks/policy';
import { DISTANCE_M } from '../communities/geography';
import { USER_IS_IN_CREW } from '../people/policy';
import { personColumns, type PersonRow } from '../people/presenter';
import type { Standing } from './actionPolicy';
import { PENDING_STATES, statusAt } from './states';
import { hangVisibleTo, placeVisibleTo } from './visibilityPolicy';

export interface ParticipantRow extends PersonRow {
  state: ParticipantState;
  arrival: Arrival | null;
  note: string | null;
  inCrew: boolean;
  /** Counted, but never shown to this viewer. */
  hidden: boolean;
}

export interface HangView extends Omit<InferAttributes<Hang>, 'startsAt' | 'createdAt'> {
  startsAt: string;
  createdAt: string;
  communityName: string;
  seesPlace: boolean;
  distanceM: number | null;
  /** In the order of their turns. */
  people: ParticipantRow[];
}

const PEOPLE = `
  SELECT ${personColumns('u')}, p.state, p.arrival, p.note,
    ${USER_IS_IN_CREW} AS "inCrew",
    ${hiddenFrom('$viewerId', 'u.id')} AS hidden
  FROM hang_participants p JOIN users u ON u.id = p.user_id
  WHERE p.hang_id = h.id
    AND (p.state IN ('joined', 'waitlisted') OR $viewerId IN (p.user_id, h.host_id))
  ORDER BY p.turn`;

export const HANG_VIEW_COLUMNS = `
  h.id, h.community_id AS "communityId", h.host_id AS "hostId", h.type, h.title, h.note,
  h.place_text AS "placeText", h.cap, h.show_nearby AS "showNearby", h.status, h.chat_id AS "chatId",
  ${isoTime('h.starts_at')} AS "startsAt",
  ${isoTime('h.created_at')} AS "createdAt",
  c.name AS "communityName",
  ${placeVisibleTo('$viewerId')} AS "seesPlace",
  ${DISTANCE_M} AS "distanceM",
  (SELECT json_agg(person) FROM (${PEOPLE}) person) AS people`;

/** Takes `$viewerId`, and their `$lat` and `$lng`, which may be null. More conditions can follow. */
export const FROM_VISIBLE_HANGS = `
  FROM hangs h JOIN communities c ON c.id = h.community_id
  WHERE ${hangVisibleTo('$viewerId', DISTANCE_M)}`;

export function peopleIn(view: HangView, state: ParticipantState): ParticipantRow[] {
  return view.people.filter((person) => person.state === state);
}

/** Applies the clock: an hour after its start a hang is expired, and its requests have lapsed. */
export function viewAt(view: HangView, now: Date): HangView {
  const status = statusAt({ status: view.status, startsAt: new Date(view.startsAt) }, now);
  if (status !== 'expired') return view;

  const people = view.people.map((person): ParticipantRow =>
    PENDING_STATES.includes(person.state) ? { ...person, state: 'left' } : person,
  );
  return { ...view, status: 'expired', people };
}

export function standingIn(view: HangView, viewerId: string, now: Date): Standing {
  return {
    status: view.status,
    msUntilStart: Date.parse(view.startsAt) - now.getTime(),
    joinedCount: peopleIn(view, 'joined').length,
    hasChat: view.chatId !== null,
    isHost: view.hostId === viewerId,
    myState: view.people.find((person) => person.id === viewerId)?.state ?? null,
  };
}
