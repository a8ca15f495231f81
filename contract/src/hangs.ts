import { z } from 'zod';
import type { Attachment } from './files';
import { latSchema, lngSchema, optionalPositionQuerySchema, positionQuerySchema } from './geo';
import {
  HANG_CAP,
  MAX_HANG_DOCUMENTS,
  MAX_INVITEES_AT_ONCE,
  TEXT_LIMITS,
  TIME_OPTIONS,
} from './limits';
import { pageQuerySchema } from './paging';
import type { CommonGround, CommunityName, Person } from './people';
import { optionalLine, optionalText, requiredLine, requiredText } from './text';
import { idSchema, timeSchema, wholeNumber } from './values';

export const HANG_TYPES = ['coffee', 'drinks', 'walk', 'game', 'other'] as const;
export type HangType = (typeof HANG_TYPES)[number];

export const ARRIVALS = ['on_my_way', 'late', 'here'] as const;
export type Arrival = (typeof ARRIVALS)[number];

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
  /** Null unless `myState` is `left`, and where a block or a removal from the community did it. */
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

const hangFields = z.object({
  type: z.enum(HANG_TYPES, 'Choose a type of hang'),
  title: requiredLine(TEXT_LIMITS.hangTitle),
  note: optionalText(TEXT_LIMITS.hangNote),
  startsAt: timeSchema,
  placeText: optionalLine(TEXT_LIMITS.placeText),
  cap: wholeNumber(HANG_CAP).nullish(),
  /** On for a new hang unless given, and always off for a private one. */
  showNearby: z.boolean().optional(),
  inviteOnly: z.boolean().optional(),
});

const inviteeIdsSchema = z
  .array(idSchema)
  .max(MAX_INVITEES_AT_ONCE, `Invite at most ${MAX_INVITEES_AT_ONCE} people at once`);

const TIME_OPTIONS_MESSAGE = 'Offer two or three different times';

const timeOptionsSchema = z
  .array(timeSchema, TIME_OPTIONS_MESSAGE)
  .min(TIME_OPTIONS.min, TIME_OPTIONS_MESSAGE)
  .max(TIME_OPTIONS.max, TIME_OPTIONS_MESSAGE)
  .refine((times) => new Set(times.map(Date.parse)).size === times.length, TIME_OPTIONS_MESSAGE);

export const newHangSchema = hangFields.extend({
  communityId: idSchema,
  clientId: idSchema.optional(),
  weekly: z.boolean().optional(),
  inviteeIds: inviteeIdsSchema.optional(),
  /** Only for a private hang that is not weekly. `startsAt` must be the latest of them. */
  timeOptions: timeOptionsSchema.nullish(),
  /** New uploads, or documents of another hang of yours. */
  documentKeys: z
    .array(idSchema)
    .max(MAX_HANG_DOCUMENTS, `Attach at most ${MAX_HANG_DOCUMENTS} documents`)
    .optional(),
  /** The hang that "Host again" started from. Posting it twice for one time returns the first. */
  hostAgainOf: idSchema.optional(),
});
export type NewHang = z.output<typeof newHangSchema>;

export const hangChangesSchema = hangFields.partial().extend({
  /** On a weekly hang: later weeks keep the usual time and place. */
  thisWeekOnly: z.boolean().optional(),
});
export type HangChanges = z.output<typeof hangChangesSchema>;

export const cancellationSchema = z.object({
  reason: optionalText(TEXT_LIMITS.cancelReason),
  /** Without it, cancelling a weekly hang skips that week. */
  stopRepeating: z.boolean().optional(),
});
export type Cancellation = z.output<typeof cancellationSchema>;

export const newAnnouncementSchema = z.object({
  text: requiredText(TEXT_LIMITS.announcement),
  clientId: idSchema.optional(),
});
export type NewAnnouncement = z.output<typeof newAnnouncementSchema>;

export const askSchema = z.object({
  note: optionalText(TEXT_LIMITS.requestNote),
  lat: latSchema.optional(),
  lng: lngSchema.optional(),
});
export type AskInput = z.output<typeof askSchema>;

export const invitationsSchema = z.object({
  userIds: inviteeIdsSchema.min(1, 'Choose someone to invite'),
});

export const arrivalSchema = z.object({ arrival: z.enum(ARRIVALS).nullable() });

/** An empty list answers that none of the times works. */
export const availabilitySchema = z.object({
  times: z.array(timeSchema).max(TIME_OPTIONS.max, 'Choose among the times on offer'),
});

export const pickedTimeSchema = z.object({ startsAt: timeSchema });

export const boardQuerySchema = pageQuerySchema.extend({ type: hangFields.shape.type.optional() });
export type BoardQuery = z.output<typeof boardQuerySchema>;

export const nearbyBoardQuerySchema = boardQuerySchema.extend(positionQuerySchema.shape);

export const hangListQuerySchema = pageQuerySchema.extend({
  when: z.enum(['upcoming', 'past']).default('upcoming'),
});
export type HangListQuery = z.output<typeof hangListQuerySchema>;
export type HangPeriod = HangListQuery['when'];

export const hostedHangsQuerySchema = pageQuerySchema.extend(optionalPositionQuerySchema.shape);
export type HostedHangsQuery = z.output<typeof hostedHangsQuerySchema>;
