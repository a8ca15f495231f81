import type { Guest, HangSummary, ParticipantState } from '@stoopside/contract';
import type { Context } from '../context';
import { allowedActions } from '../policies/hangActions';
import { peopleIn, standingIn, type HangView, type ParticipantRow } from './hangView';
import { presentPerson } from './people';

const FACES_ON_A_CARD = 3;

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

export function presentGuests(
  context: Context,
  guests: ParticipantRow[],
  viewerHasSeat: boolean,
): Guest[] {
  return guests.map((guest) => {
    const { id, displayName, photoUrl } = presentPerson(context, guest);
    return { id, displayName, photoUrl, arrival: viewerHasSeat ? guest.arrival : null };
  });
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
    startsAt: view.startsAt,
    cap: view.cap,
    showNearby: view.showNearby,
    status: view.status,
    chatId: hasSeat ? view.chatId : null,
    createdAt: view.createdAt,
    joinedCount: standing.joinedCount,
    crewCount: guests.filter((guest) => guest.inCrew).length,
    participants: presentGuests(context, guests.slice(0, FACES_ON_A_CARD), hasSeat),
    requestCount: standing.isHost ? shownPeopleIn(view, 'requested').length : null,
    myState: standing.myState,
    myWaitlistPlace: waitlistPlace(view, viewerId),
    can: allowedActions(standing),
  };
}
