/** What a person may do to a hang. Commands are refused by it, and `can` is read from it. */
import { ARRIVAL_WINDOW_MS, GROUP_CHAT_MIN_PEOPLE } from '@stoopside/contract';
import type { ErrorBody, HangAction, HangStatus, ParticipantState } from '@stoopside/contract';
import { Refusal } from '../refusal';
import { INVOLVED_STATES } from './hangStates';

/** A hang, and one person's part in it, at one moment. */
export interface Standing {
  status: HangStatus;
  msUntilStart: number;
  joinedCount: number;
  hasChat: boolean;
  isHost: boolean;
  myState: ParticipantState | null;
}

/** Why not, or null if nothing stands in the way. */
type Objection = ErrorBody | null;
type Check = (standing: Standing) => Objection;

function forbidden(message: string): ErrorBody {
  return { code: 'not_allowed', message };
}

function wrongState(message: string): ErrorBody {
  return { code: 'wrong_state', message };
}

function isHost(standing: Standing): Objection {
  return standing.isHost ? null : forbidden('Only the host can do that');
}

function isNotOver({ status }: Standing): Objection {
  if (status === 'cancelled') return wrongState('This hang was cancelled');
  return status === 'expired' ? wrongState('This hang has expired') : null;
}

function isNotClosed({ status }: Standing): Objection {
  return status === 'closed' ? wrongState('This hang is closed') : null;
}

function isClosed({ status }: Standing): Objection {
  return status === 'closed' ? null : wrongState('This hang is not closed');
}

function hasFreeSeat({ status }: Standing): Objection {
  return status === 'full' ? wrongState('This hang is full') : null;
}

function isFull({ status }: Standing): Objection {
  return status === 'full' ? null : wrongState('A seat is free now, so you can approve them');
}

function mayAsk({ myState }: Standing): Objection {
  if (myState === 'declined') return forbidden("The host couldn't fit you in this time");
  if (myState === 'invited') return wrongState('You are invited already. Accept to join');
  if (myState === null || myState === 'left') return null;
  return wrongState('You are part of this hang already');
}

function hasAsked({ myState }: Standing): Objection {
  const isWaiting = myState === 'requested' || myState === 'waitlisted';
  return isWaiting ? null : wrongState('You have no open request for this hang');
}

function isInvited({ myState }: Standing): Objection {
  return myState === 'invited' ? null : wrongState('You have no open invitation to this hang');
}

function mayLeave({ isHost, myState }: Standing): Objection {
  if (isHost) return wrongState('The host cannot leave a hang, only cancel it');
  const isInvolved = myState !== null && INVOLVED_STATES.includes(myState);
  return isInvolved ? null : wrongState('You are not part of this hang');
}

function hasSeat({ myState }: Standing): Objection {
  return myState === 'joined' ? null : forbidden('Only people with a seat can do that');
}

function startsSoon({ msUntilStart }: Standing): Objection {
  if (msUntilStart <= ARRIVAL_WINDOW_MS) return null;
  return wrongState('You can say this from an hour before the start');
}

function isReadyForChat({ hasChat, joinedCount }: Standing): Objection {
  if (hasChat) return wrongState('The group chat is open already');
  if (joinedCount >= GROUP_CHAT_MIN_PEOPLE) return null;
  return wrongState(`A group chat needs at least ${GROUP_CHAT_MIN_PEOPLE} people`);
}

const CHECKS: Record<HangAction, Check[]> = {
  ask: [isNotOver, isNotClosed, mayAsk],
  editNote: [isNotOver, hasAsked],
  accept: [isNotOver, isNotClosed, isInvited],
  leave: [isNotOver, mayLeave],
  setArrival: [hasSeat, isNotOver, startsSoon],
  approve: [isHost, isNotOver, isNotClosed, hasFreeSeat],
  waitlist: [isHost, isNotOver, isNotClosed, isFull],
  decline: [isHost, isNotOver, isNotClosed],
  remove: [isHost, isNotOver],
  invite: [isHost, isNotOver, isNotClosed],
  openChat: [isHost, isNotOver, isReadyForChat],
  edit: [isHost, isNotOver],
  close: [isHost, isNotOver, isNotClosed],
  reopen: [isHost, isNotOver, isClosed],
  cancel: [isHost, isNotOver],
  hostAgain: [isHost],
};

const ACTIONS = Object.keys(CHECKS) as HangAction[];

function objectionTo(action: HangAction, standing: Standing): Objection {
  for (const check of CHECKS[action]) {
    const objection = check(standing);
    if (objection) return objection;
  }
  return null;
}

export function may(action: HangAction, standing: Standing): boolean {
  return objectionTo(action, standing) === null;
}

export function assertMay(action: HangAction, standing: Standing): void {
  const objection = objectionTo(action, standing);
  if (objection) throw Refusal.from(objection);
}

export function allowedActions(standing: Standing): Record<HangAction, boolean> {
  const can = {} as Record<HangAction, boolean>;
  for (const action of ACTIONS) can[action] = may(action, standing);
  return can;
}
