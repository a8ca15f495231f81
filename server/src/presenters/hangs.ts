import { linkPath } from '@stoopside/contract';
import type { Arrival, Guest, HangStatus, HangSummary, HangType } from '@stoopside/contract';
import type { Confirmation, LeftReason, ParticipantState, TimeOption } from '@stoopside/contract';
import type { Context } from '../context';
import { allowedActions, type HangFacts } from '../policies/hangActions';
import { PENDING_STATES, saidTheyCannotCome, statusAt, timesOnOffer } from '../policies/hangStates';
import { presentPerson, type PersonRow } from './people';

interface CardPerson extends PersonRow {
  isDeleted: boolean;
  arrival: Arrival | null;
  availableTimes: string[] | null;
}

interface ViewerPart {
  state: ParticipantState;
  leftReason: LeftReason | null;
  confirmation: Confirmation | null;
  /** They were invited, and the host has not taken it back. */
  wasInvited: boolean;
}

/** A hang as one viewer's query finds it. Its times are text, with an offset. */
export interface HangRow {
  id: string;
  communityId: string;
  communityName: string;
  hostId: string;
  type: HangType;
  title: string;
  note: string | null;
  startsAt: string;
  timeOptions: string[] | null;
  placeText: string | null;
  cap: number | null;
  showNearby: boolean;
  inviteOnly: boolean;
  weekly: boolean;
  status: HangStatus;
  chatId: string | null;
  createdAt: string;
  distanceM: number | null;
  isHost: boolean;
  isMember: boolean;
  seesPlace: boolean;
  me: ViewerPart | null;
  waitlistPlace: number | null;
  joinedCount: number;
  crewCount: number;
  requestCount: number;
  /** The host, and then the first guests or, while finding a time, all who have answered. */
  people: [CardPerson, ...CardPerson[]];
}

/** Applies the clock: once a hang has expired, its requests and invitations have lapsed. */
export function readFacts(row: HangRow, now: Date): HangFacts {
  const startsAt = new Date(row.startsAt);
  const status = statusAt({ status: row.status, startsAt }, now);
  const { me } = row;
  const [host] = row.people;
  const hasLapsed = status === 'expired' && me !== null && PENDING_STATES.includes(me.state);
  const myState = hasLapsed ? 'left' : (me?.state ?? null);
  const mayChangeMind = me !== null && me.wasInvited && saidTheyCannotCome(me.leftReason);
  return {
    status,
    msUntilStart: startsAt.getTime() - now.getTime(),
    joinedCount: row.joinedCount,
    hasChat: row.chatId !== null,
    isPrivate: row.inviteOnly,
    isFindingTime: row.timeOptions !== null,
    isWeekly: row.weekly,
    isHostDeleted: host.isDeleted,
    isHost: row.isHost,
    isMember: row.isMember,
    myState,
    holdsInvitation: myState === 'invited' || mayChangeMind,
    isAskedToConfirm: me?.confirmation === 'asked',
  };
}

export function presentGuest(context: Context, person: PersonRow, arrival: Arrival | null): Guest {
  const { id, displayName, photoUrl } = presentPerson(context, person);
  return { id, displayName, photoUrl, arrival };
}

function presentTimeOptions(context: Context, row: HangRow, now: Date): TimeOption[] | null {
  if (!row.timeOptions) return null;
  const options = row.timeOptions.map((time) => new Date(time));
  return timesOnOffer(options, now).map((option) => ({
    startsAt: option.toISOString(),
    people: row.people
      .filter((person) => person.availableTimes?.map(Date.parse).includes(option.getTime()))
      .map((person) => presentPerson(context, person)),
  }));
}

function roundUpToKm(meters: number | null): number | null {
  return meters === null ? null : Math.max(1, Math.ceil(meters / 1000));
}

export function presentHangSummary(context: Context, row: HangRow, now: Date): HangSummary {
  const facts = readFacts(row, now);
  const { status, myState } = facts;
  const hasSeat = myState === 'joined';
  // With the host's name, the community too can say where someone lives.
  const seesCommunity = row.isMember || row.seesPlace;
  const { me } = row;
  const [host] = row.people;
  const seated = facts.isFindingTime ? [host] : row.people;
  const requestCount = status === 'expired' ? 0 : row.requestCount;

  return {
    id: row.id,
    url: context.config.publicUrl + linkPath({ screen: 'hang', id: row.id }),
    communityId: seesCommunity ? row.communityId : null,
    community: seesCommunity ? { id: row.communityId, name: row.communityName } : null,
    placeText: row.seesPlace ? row.placeText : null,
    placeHidden: !row.seesPlace && row.placeText !== null,
    distanceKm: seesCommunity ? null : roundUpToKm(row.distanceM),
    hostId: row.hostId,
    host: presentPerson(context, host),
    type: row.type,
    title: row.title,
    note: row.note,
    startsAt: new Date(row.startsAt).toISOString(),
    timeOptions: presentTimeOptions(context, row, now),
    cap: row.cap,
    showNearby: row.showNearby,
    inviteOnly: row.inviteOnly,
    weekly: row.weekly,
    status,
    chatId: hasSeat ? row.chatId : null,
    createdAt: new Date(row.createdAt).toISOString(),
    joinedCount: row.joinedCount,
    crewCount: row.crewCount,
    participants: seated.map((guest) =>
      presentGuest(context, guest, hasSeat ? guest.arrival : null),
    ),
    requestCount: row.isHost ? requestCount : null,
    myState,
    myLeftReason: me && (myState === me.state ? me.leftReason : 'expired'),
    myWaitlistPlace: myState === 'waitlisted' ? row.waitlistPlace : null,
    can: allowedActions(facts),
  };
}
