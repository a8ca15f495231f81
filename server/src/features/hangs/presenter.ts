import type { HangSummary, ParticipantState } from '@stoopside/contract';
import type { Context } from '../../context';
import { presentPerson } from '../people/presenter';
import { allowedActions } from './actionPolicy';
import { peopleIn, standingIn, type HangView, type ParticipantRow } from './view';

export function shownPeopleIn(view: HangView, state: ParticipantState): ParticipantRow[] {
  return peopleIn(view, state).filter((person) => !person.hidden);
}

function distanceKm({ seesPlace, distanceM }: HangView): number | null {
  if (seesPlace || distanceM === null) return null;
  return Math.max(1, Math.ceil(distanceM / 1000));
}

function waitlistPlace(view: HangView, viewerId: string): number | null {
  const index = peopleIn(view, 'waitlisted').findIndex((person) => person.id === viewerId);
  return index === -1 ? null : index + 1;
}

export function presentHangSummary(
  context: Context,
  view: HangView,
  viewerId: string,
  now: Date,
): HangSummary {
  const standing = standingIn(view, viewerId, now);
  const hasSeat = standing.myState === 'joined';
  const guests = shownPeopleIn(view, 'joined');
  const host = guests.find((guest) => guest.id === view.hostId);
  if (!host) throw new Error('A host always has a seat');

  return {
    id: view.id,
    communityId: view.seesPlace ? view.communityId : null,
    community: view.seesPlace ? { id: view.communityId, name: view.communityName } : null,
    placeText: view.seesPlace ? view.placeText : null,
    distanceKm: distanceKm(view),
    hostId: view.hostId,
    host: presentPerson(context, host),
    type: view.type,
    title: view.title,
    note: view.note,
    startsAt: view.startsAt.toISOString(),
    cap: view.cap,
    showNearby: view.showNearby,
    status: view.status,
    chatId: hasSeat ? view.chatId : null,
    createdAt: view.createdAt.toISOString(),
    joinedCount: standing.joinedCount,
    crewCount: guests.filter((guest) => guest.inCrew).length,
    participants: guests.map((guest) => ({
      ...presentPerson(context, guest),
      arrival: hasSeat ? guest.arrival : null,
    })),
    requestCount: standing.isHost ? shownPeopleIn(view, 'requested').length : null,
    myState: standing.myState,
    myWaitlistPlace: waitlistPlace(view, viewerId),
    can: allowedActions(standing),
  };
}
