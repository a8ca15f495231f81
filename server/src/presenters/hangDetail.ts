/** The parts that Hang detail adds to a hang's summary. */
import type { Announcement, Asker, CommonGround, GuestDetail, Hang } from '@stoopside/contract';
import type { HangSummary, ParticipantState, Person, TimeOption } from '@stoopside/contract';
import type { Context } from '../context';
import type { HangAnnouncement, HangParticipant } from '../db/models';
import { PENDING_STATES, saidTheyCannotCome } from '../policies/hangStates';
import { presentGuest } from './hangs';
import { presentPerson } from './people';

export type HostLists = Pick<Hang, 'requests' | 'waitlist' | 'invited' | 'cannotCome' | 'declined'>;

export type HangPeople = HostLists &
  Pick<Hang, 'participants' | 'myNote' | 'myConfirmation' | 'myTimes' | 'hasAvoidedGuest'>;

export const NO_HOST_LISTS: HostLists = {
  requests: null,
  waitlist: null,
  invited: null,
  cannotCome: null,
  declined: null,
};

/** For a viewer who has no part in the hang. */
export function presentPeopleOnCard({ participants }: HangSummary): HangPeople {
  return {
    ...NO_HOST_LISTS,
    participants: participants.map((guest) => ({ ...guest, note: null, confirmation: null })),
    myNote: null,
    myConfirmation: null,
    myTimes: null,
    hasAvoidedGuest: false,
  };
}

export function presentHostLists(
  context: Context,
  { status }: HangSummary,
  participants: HangParticipant[],
  acquaintances: (Person & CommonGround)[],
): HostLists {
  const acquaintancesById = new Map(acquaintances.map((person) => [person.id, person]));

  function inState(state: ParticipantState): HangParticipant[] {
    if (status === 'expired' && PENDING_STATES.includes(state)) return [];
    return participants.filter((participant) => participant.state === state);
  }

  function askersIn(state: ParticipantState): Asker[] {
    return inState(state).flatMap(({ userId, note }) => {
      const person = acquaintancesById.get(userId);
      return person ? [{ ...person, note }] : [];
    });
  }

  return {
    requests: askersIn('requested'),
    waitlist: askersIn('waitlisted'),
    invited: inState('invited').map(({ user, availableTimes }) => ({
      ...presentPerson(context, user),
      hasAnswered: availableTimes !== null,
    })),
    cannotCome: inState('left')
      .filter(({ leftReason }) => saidTheyCannotCome(leftReason))
      .map(({ user }) => presentPerson(context, user)),
    declined: inState('declined').map(({ user }) => presentPerson(context, user)),
  };
}

export function presentGuestDetails(
  context: Context,
  { myState }: HangSummary,
  participants: HangParticipant[],
  isHost: boolean,
): GuestDetail[] {
  return participants
    .filter(({ state }) => state === 'joined')
    .map(({ user, arrival, note, confirmation }) => ({
      ...presentGuest(context, user, myState === 'joined' ? arrival : null),
      note: isHost ? note : null,
      confirmation: isHost ? confirmation : null,
    }));
}

/** The options still on offer that this participant ticked. */
export function presentTickedTimes(
  { timeOptions }: HangSummary,
  participant?: HangParticipant,
): string[] | null {
  if (!timeOptions || !participant?.availableTimes) return null;
  return timeOptions
    .filter(({ people }) => people.some(({ id }) => id === participant.userId))
    .map(({ startsAt }) => startsAt);
}

export function findBestTime({ timeOptions }: HangSummary): string | null {
  let best: TimeOption | undefined;
  for (const option of timeOptions ?? []) {
    if (option.people.length > (best?.people.length ?? 0)) best = option;
  }
  return best?.startsAt ?? null;
}

export function presentAnnouncement({
  id,
  clientId,
  text,
  createdAt,
}: HangAnnouncement): Announcement {
  return { id, clientId, text, createdAt: createdAt.toISOString() };
}
