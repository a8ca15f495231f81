/** A hang as one viewer's query finds it: the row that lists, the detail and commands all start from. */
import type { Arrival, ParticipantState } from '@stoopside/contract';
import type { InferAttributes } from 'sequelize';
import type { Hang } from '../db/models';
import type { Standing } from '../policies/hangActions';
import { PENDING_STATES, statusAt } from '../policies/hangStates';
import { type PersonRow } from './people';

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
