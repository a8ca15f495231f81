import type { Attachment } from './files';
import type { CommonGround, CommunityName, Person } from './people';

export const HANG_TYPES = ['coffee', 'drinks', 'walk', 'game', 'other'] as const;
export type HangType = (typeof HANG_TYPES)[number];

export const ARRIVALS = ['on_my_way', 'late', 'here'] as const;
export type Arrival = (typeof ARRIVALS)[number];

export const HANG_PERIODS = ['upcoming', 'past'] as const;
export type HangPeriod = (typeof HANG_PERIODS)[number];

export type HostDecision = 'approve' | 'decline' | 'waitlist' | 'remove';

export type HangStatus = 'open' | 'full' | 'closed' | 'cancelled' | 'expired';

export type ParticipantState =
  'requested' | 'waitlisted' | 'invited' | 'joined' | 'declined' | 'left';

/** How someone came to be in the `left` state. */
export type LeftReason =
  | 'said_no'
  | 'gave_up_seat'
  | 'left_waitlist'
  | 'withdrew_request'
  | 'uninvited'
  | 'closed'
  | 'cancelled'
  | 'expired';

/** How far a guest is with "Still coming?". */
export type Confirmation = 'asked' | 'confirmed';

export type HangAction =
  | HostDecision
  | 'ask'
  | 'editNote'
  | 'accept'
  | 'leave'
  | 'setArrival'
  | 'confirm'
  | 'messageHost'
  | 'setAvailability'
  | 'pickTime'
  | 'invite'
  | 'announce'
  | 'openChat'
  | 'edit'
  | 'openToCommunity'
  | 'startWeekly'
  | 'stopWeekly'
  | 'close'
  | 'reopen'
  | 'cancel'
  | 'hostAgain';

export interface Guest extends Person {
  /** Null unless the viewer has a seat too. */
  arrival: Arrival | null;
}

/** Someone with a seat, on Hang detail. Both fields are null for all but the host. */
export interface GuestDetail extends Guest {
  /** What they wrote when they asked to join. */
  note: string | null;
  confirmation: Confirmation | null;
}

/** Someone who wants a seat, as the host sees them. */
export interface Asker extends Person, CommonGround {
  note: string | null;
}

export interface Invitee extends Person {
  /** While finding a time: they have said which times they can make, which may be none. */
  hasAnswered: boolean;
}

export interface TimeOption {
  startsAt: string;
  /** The invited people who can make it, in the order they answered. */
  people: Person[];
}

/** What the host wrote in "Tell guests". */
export interface Announcement {
  id: string;
  clientId: string | null;
  text: string;
  createdAt: string;
}

/** A hang in a list. What the viewer may not know is null. */
export interface HangSummary {
  id: string;
  url: string;
  communityId: string | null;
  community: CommunityName | null;
  hostId: string;
  host: Person;
  type: HangType;
  title: string;
  note: string | null;
  /** While finding a time, the latest of the options. */
  startsAt: string;
  /** The times still to come, soonest first, while finding a time. Otherwise null. */
  timeOptions: TimeOption[] | null;
  placeText: string | null;
  /** It has a place, which the viewer learns with a seat or an invitation. */
  placeHidden: boolean;
  cap: number | null;
  showNearby: boolean;
  inviteOnly: boolean;
  /** It is one week of a hang that still repeats. */
  weekly: boolean;
  status: HangStatus;
  chatId: string | null;
  createdAt: string;
  /** Rounded up; given to outsiders who sent a position. */
  distanceKm: number | null;
  joinedCount: number;
  /** How many people with a seat are in the viewer's Crew. */
  crewCount: number;
  participants: Guest[];
  requestCount: number | null;
  myState: ParticipantState | null;
  /** Set when `myState` is `left`, unless a block or a removal from the community did it. */
  myLeftReason: LeftReason | null;
  myWaitlistPlace: number | null;
  can: Record<HangAction, boolean>;
}

export interface Hang extends HangSummary {
  participants: GuestDetail[];
  myNote: string | null;
  myConfirmation: Confirmation | null;
  /** The options that the viewer ticked. Null until they answer, and once a time is picked. */
  myTimes: string[] | null;
  /** For those who were told of the cancellation. */
  cancelReason: string | null;
  /** Oldest first. Like `documents`, they need a seat or an invitation. */
  announcements: Announcement[] | null;
  documents: Attachment[] | null;
  /** The chat of the latest earlier week that the viewer may read. */
  earlierChat: { chatId: string; startsAt: string } | null;
  /** The upcoming hang that follows this one, through Host again or as its next week. */
  nextHangId: string | null;
  /** Where the viewer's `/board/mine`, `/me/hangs` and `/communities/:id/hangs` hold it now. */
  listedOn: { board: boolean; mine: HangPeriod | null; community: HangPeriod | null };
  fileCount: number | null;
  /** Someone the viewer blocked has a seat, as the viewer does. */
  hasAvoidedGuest: boolean;

  // The rest is null for all but the host.
  requests: Asker[] | null;
  waitlist: Asker[] | null;
  invited: Invitee[] | null;
  /** Those who said no to an invitation, or gave up a seat. */
  cannotCome: Person[] | null;
  /** Those whom the host declined or removed. */
  declined: Person[] | null;
  /** The option that most can make, the soonest among equals. Null until someone ticks one. */
  bestTime: string | null;
  /** False if the daily limit held the news back. Null for a private hang or a later week. */
  communityTold: boolean | null;
}
