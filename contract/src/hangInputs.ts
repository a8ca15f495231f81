import { z } from 'zod';
import { latSchema, lngSchema, optionalPositionQuerySchema, positionQuerySchema } from './geo';
import { ARRIVALS, HANG_PERIODS, HANG_TYPES } from './hangs';
import {
  HANG_CAP,
  MAX_HANG_DOCUMENTS,
  MAX_INVITEES_AT_ONCE,
  TEXT_LIMITS,
  TIME_OPTIONS,
} from './limits';
import { pageQuerySchema } from './paging';
import { optionalLine, optionalText, requiredLine, requiredText } from './text';
import { idSchema, timeSchema, wholeNumber } from './values';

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

/** A past hang cannot be edited, so the audience of its coming weeks can be given here. */
export const weeklySchema = hangFields.pick({ showNearby: true });
export type WeeklyInput = z.output<typeof weeklySchema>;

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
  when: z.enum(HANG_PERIODS).default('upcoming'),
});
export type HangListQuery = z.output<typeof hangListQuerySchema>;

export const hostedHangsQuerySchema = pageQuerySchema.extend(optionalPositionQuerySchema.shape);
export type HostedHangsQuery = z.output<typeof hostedHangsQuerySchema>;
