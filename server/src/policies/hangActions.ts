/** What a person may do to a hang. Commands are refused by it, and `can` is read from it. */
import { ARRIVAL_WINDOW_MS, GROUP_CHAT_MIN_PEOPLE } from '@stoopside/contract';
import type { ErrorBody, HangAction, HangStatus, ParticipantState } from '@stoopside/contract';
import { Refusal } from '../refusal';
import { INVOLVED_STATES, WELCOME_STATES } from './hangStates';

/** What the rules need to know about a hang and one person, at one moment. */
export interface HangFacts {
  status: HangStatus;
  msUntilStart: number;
  joinedCount: number;
  hasChat: boolean;
  isPrivate: boolean;
  isFindingTime: boolean;
  isWeekly: boolean;
  isHostDeleted: boolean;
  isHost: boolean;
  isMember: boolean;
  myState: ParticipantState | null;
  /** They are invited, or were and turned it down themselves, so they can change their mind. */
  holdsInvitation: boolean;
  isAskedToConfirm: boolean;
}

interface Requirement {
  isMet: (facts: HangFacts) => boolean;
  refusal: ErrorBody;
}

function forbiddenUnless(isMet: Requirement['isMet'], message: string): Requirement {
  return { isMet, refusal: { code: 'not_allowed', message } };
}

function wrongStateUnless(isMet: Requirement['isMet'], message: string): Requirement {
  return { isMet, refusal: { code: 'wrong_state', message } };
}

// The person
const HOST = forbiddenUnless(({ isHost }) => isHost, 'Only the host can do that');
const NOT_HOST = wrongStateUnless(
  ({ isHost }) => !isHost,
  'The host cannot leave a hang, only cancel it',
);
const MEMBER = forbiddenUnless(
  ({ isMember }) => isMember,
  'This is only for members of the community',
);
const SEATED = forbiddenUnless(
  ({ myState }) => myState === 'joined',
  'Only people with a seat can do that',
);
const WELCOME_GUEST = forbiddenUnless(
  ({ isHost, myState }) => !isHost && myState !== null && WELCOME_STATES.includes(myState),
  'Only guests can do that',
);
const NOT_DECLINED = forbiddenUnless(
  ({ myState }) => myState !== 'declined',
  "The host couldn't fit you in this time",
);
const INVITED = wrongStateUnless(
  ({ holdsInvitation }) => holdsInvitation,
  'You have no open invitation to this hang',
);
const NOT_INVITED = wrongStateUnless(
  ({ myState }) => myState !== 'invited',
  'You are invited already. Accept to join',
);
const INVOLVED = wrongStateUnless(
  ({ myState }) => myState !== null && INVOLVED_STATES.includes(myState),
  'You are not part of this hang',
);
const NOT_INVOLVED = wrongStateUnless(
  (facts) => !INVOLVED.isMet(facts),
  'You are part of this hang already',
);
const WAITING = wrongStateUnless(
  ({ myState }) => myState === 'requested' || myState === 'waitlisted',
  'You have no open request for this hang',
);
const ASKED_TO_CONFIRM = wrongStateUnless(
  ({ isAskedToConfirm }) => isAskedToConfirm,
  'There is nothing to confirm yet',
);

// The hang
const NOT_CANCELLED = wrongStateUnless(
  ({ status }) => status !== 'cancelled',
  'This hang was cancelled',
);
const NOT_EXPIRED = wrongStateUnless(({ status }) => status !== 'expired', 'This hang has expired');
const CLOSED = wrongStateUnless(({ status }) => status === 'closed', 'This hang is not closed');
const NOT_CLOSED = wrongStateUnless(({ status }) => status !== 'closed', 'This hang is closed');
const FULL = wrongStateUnless(
  ({ status }) => status === 'full',
  'A seat is free now, so you can approve them',
);
const NOT_FULL = wrongStateUnless(({ status }) => status !== 'full', 'This hang is full');
const PRIVATE = wrongStateUnless(({ isPrivate }) => isPrivate, 'This hang is open already');
const NOT_PRIVATE = wrongStateUnless(
  ({ isPrivate }) => !isPrivate,
  'This hang is by invitation only',
);
const FINDING_TIME = wrongStateUnless(
  ({ isFindingTime }) => isFindingTime,
  'The time of this hang is set already',
);
const TIME_SET = wrongStateUnless(
  ({ isFindingTime }) => !isFindingTime,
  'The host has to pick a time first',
);
const WEEKLY = wrongStateUnless(({ isWeekly }) => isWeekly, 'This hang does not repeat');
const NOT_WEEKLY = wrongStateUnless(({ isWeekly }) => !isWeekly, 'This hang repeats already');
const NO_CHAT = wrongStateUnless(({ hasChat }) => !hasChat, 'The group chat is open already');
const ENOUGH_FOR_CHAT = wrongStateUnless(
  ({ joinedCount }) => joinedCount >= GROUP_CHAT_MIN_PEOPLE,
  `A group chat needs at least ${GROUP_CHAT_MIN_PEOPLE} people`,
);
const STARTS_SOON = wrongStateUnless(
  ({ msUntilStart }) => msUntilStart <= ARRIVAL_WINDOW_MS,
  'You can say this from an hour before the start',
);
const STARTED_OR_CANCELLED = wrongStateUnless(
  ({ msUntilStart, status }) => msUntilStart <= 0 || status === 'cancelled',
  'This hang is still to come',
);
const HOST_NOT_DELETED = wrongStateUnless(
  ({ isHostDeleted }) => !isHostDeleted,
  'The host has deleted their account',
);

const UPCOMING = [NOT_CANCELLED, NOT_EXPIRED];
const TAKING_GUESTS = [...UPCOMING, NOT_CLOSED];

/** The first requirement that is not met gives the refusal. */
const REQUIREMENTS: Record<HangAction, Requirement[]> = {
  ask: [...TAKING_GUESTS, NOT_PRIVATE, NOT_DECLINED, NOT_INVITED, NOT_INVOLVED],
  editNote: [...UPCOMING, WAITING],
  accept: [...TAKING_GUESTS, INVITED, TIME_SET],
  leave: [...UPCOMING, NOT_HOST, INVOLVED],
  setAvailability: [...UPCOMING, FINDING_TIME, INVITED],
  setArrival: [SEATED, ...UPCOMING, TIME_SET, STARTS_SOON],
  confirm: [SEATED, ...UPCOMING, ASKED_TO_CONFIRM],
  messageHost: [WELCOME_GUEST, HOST_NOT_DELETED],
  approve: [HOST, ...TAKING_GUESTS, NOT_FULL],
  waitlist: [HOST, ...TAKING_GUESTS, FULL],
  decline: [HOST, ...TAKING_GUESTS],
  remove: [HOST, ...UPCOMING],
  invite: [HOST, ...TAKING_GUESTS],
  pickTime: [HOST, ...UPCOMING, FINDING_TIME],
  announce: [HOST, ...UPCOMING],
  openChat: [HOST, NOT_CANCELLED, NO_CHAT, ENOUGH_FOR_CHAT],
  edit: [HOST, ...UPCOMING],
  openToCommunity: [HOST, ...TAKING_GUESTS, PRIVATE, TIME_SET, MEMBER],
  startWeekly: [HOST, NOT_WEEKLY, TIME_SET, MEMBER],
  stopWeekly: [HOST, WEEKLY],
  close: [HOST, ...TAKING_GUESTS, TIME_SET],
  reopen: [HOST, ...UPCOMING, CLOSED],
  cancel: [HOST, ...UPCOMING],
  hostAgain: [HOST, NOT_WEEKLY, STARTED_OR_CANCELLED],
};

const ACTIONS = Object.keys(REQUIREMENTS) as HangAction[];
const NOTHING_ALLOWED = Object.fromEntries(ACTIONS.map((action) => [action, false])) as Record<
  HangAction,
  boolean
>;

export function may(action: HangAction, facts: HangFacts): boolean {
  return REQUIREMENTS[action].every(({ isMet }) => isMet(facts));
}

function assertMet(requirements: Requirement[], facts: HangFacts): void {
  const unmet = requirements.find(({ isMet }) => !isMet(facts));
  if (unmet) throw Refusal.from(unmet.refusal);
}

export function assertMay(action: HangAction, facts: HangFacts): void {
  assertMet(REQUIREMENTS[action], facts);
}

export function assertMayMoveStart(facts: HangFacts): void {
  assertMet([...REQUIREMENTS.edit, TIME_SET], facts);
}

/** Guests keep a past hang's documents, so the host can take one back at any time. */
export function assertMayRemoveDocument(facts: HangFacts): void {
  assertMet([HOST], facts);
}

export function allowedActions(facts: HangFacts): Record<HangAction, boolean> {
  // On a board of 50, copying this is quicker than adding each key to an empty object.
  const can = { ...NOTHING_ALLOWED };
  for (const action of ACTIONS) can[action] = may(action, facts);
  return can;
}
