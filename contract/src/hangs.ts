import { z } from 'zod';
import { latSchema, lngSchema, positionQuerySchema } from './geo';
import { HANG_CAP, MAX_INVITEES_AT_ONCE, TEXT_LIMITS } from './limits';
import { pageQuerySchema } from './paging';
import type { CommonGround, CommunityName, Person } from './people';
import { optionalText, requiredText } from './text';
import { idSchema, timeSchema, wholeNumber } from './values';

export const HANG_TYPES = ['coffee', 'drinks', 'walk', 'game', 'other'] as const;
export type HangType = (typeof HANG_TYPES)[number];

export const ARRIVALS = ['on_my_way', 'late', 'here'] as const;
export type Arrival = (typeof ARRIVALS)[number];

export const HOST_DECISIONS = ['approve', 'decline', 'waitlist', 'remove'] as const;
export type HostDecision = (typeof HOST_DECISIONS)[number];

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
  | 'invite'
  | 'openChat'
  | 'edit'
  | 'close'
  | 'reopen'
  | 'cancel'
  | 'hostAgain';

export interface Guest extends Person {
  /** Null unless the viewer has a seat too. */
  arrival: Arrival | null;
}

/** Someone who wants a seat, as the host sees them. */
export interface Asker extends Person, CommonGround {
  note: string | null;
}

/** A hang in a list. What the viewer may not know is null. */
export interface HangSummary {
  id: string;
  communityId: string | null;
  community: CommunityName | null;
  hostId: string;
  host: Person;
  type: HangType;
  title: string;
  note: string | null;
  startsAt: string;
  placeText: string | null;
  cap: number | null;
  showNearby: boolean;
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
  myWaitlistPlace: number | null;
  can: Record<HangAction, boolean>;
}

export interface Hang extends HangSummary {
  requests: Asker[] | null;
  waitlist: Asker[] | null;
  invited: Person[] | null;
  declined: Person[] | null;
  myNote: string | null;
  fileCount: number | null;
  /** Someone the viewer blocked has a seat, as the viewer does. */
  hasAvoidedGuest: boolean;
}

const hangFields = z.object({
  type: z.enum(HANG_TYPES, 'Choose a type of hang'),
  title: requiredText(TEXT_LIMITS.hangTitle),
  note: optionalText(TEXT_LIMITS.hangNote),
  startsAt: timeSchema,
  placeText: optionalText(TEXT_LIMITS.placeText),
  cap: wholeNumber(HANG_CAP).nullish(),
  showNearby: z.boolean(),
});

export const newHangSchema = hangFields.extend({
  communityId: idSchema,
  showNearby: z.boolean().default(true),
});
export type NewHang = z.output<typeof newHangSchema>;

export const hangChangesSchema = hangFields.partial();
export type HangChanges = z.output<typeof hangChangesSchema>;

export const askSchema = z.object({
  note: optionalText(TEXT_LIMITS.requestNote),
  lat: latSchema.optional(),
  lng: lngSchema.optional(),
});
export type AskInput = z.output<typeof askSchema>;

export const invitationsSchema = z.object({
  userIds: z
    .array(idSchema)
    .min(1, 'Choose someone to invite')
    .max(MAX_INVITEES_AT_ONCE, `Invite at most ${MAX_INVITEES_AT_ONCE} people at once`),
});

export const arrivalSchema = z.object({ arrival: z.enum(ARRIVALS).nullable() });

export const boardQuerySchema = pageQuerySchema.extend({ type: hangFields.shape.type.optional() });
export type BoardQuery = z.output<typeof boardQuerySchema>;

export const nearbyBoardQuerySchema = boardQuerySchema.extend(positionQuerySchema.shape);

export const hangListQuerySchema = pageQuerySchema.extend({
  when: z.enum(['upcoming', 'past']).default('upcoming'),
});
export type HangListQuery = z.output<typeof hangListQuerySchema>;
export type HangPeriod = HangListQuery['when'];
