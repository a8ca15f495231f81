/** What Create hang and Edit hang hold, and how that maps to and from a hang. */
import {
  HANG_TYPES,
  newHangSchema,
  type Attachment,
  type Hang,
  type HangChanges,
  type HangType,
  type NewHang,
  type Person,
} from '@stoopside/contract';
import { max } from 'date-fns/max';
import { z } from 'zod';
import { t } from '../../i18n';
import { changedFields } from '../../utils/changedFields';
import { audienceOf, AUDIENCES } from './audience';
import { nextWeeklyStart, resolveStart } from './startTimes';

export const hangFormSchema = newHangSchema
  .pick({ type: true, title: true, note: true, placeText: true, cap: true, timeOptions: true })
  .extend({
    communityId: z.string().min(1, t('hangForm.chooseCommunity')),
    /** An ISO time, or a choice that follows the clock. */
    startsAt: z.string(),
    /** Null until the host chooses. */
    audience: z.enum(AUDIENCES).nullable(),
    weekly: z.boolean(),
    invitees: z.array(z.custom<Person>()),
    documents: z.array(z.custom<Attachment>()),
    hostAgainOf: z.string().optional(),
  });

export type HangFormInput = z.input<typeof hangFormSchema>;
export type HangFormValues = z.output<typeof hangFormSchema>;

export function newHangValues(communityId: string, type: HangType): HangFormValues {
  return {
    communityId,
    type,
    title: t(`hangForm.titles.${type}`),
    startsAt: 'inAnHour',
    timeOptions: null,
    placeText: '',
    note: '',
    cap: null,
    audience: null,
    weekly: false,
    invitees: [],
    documents: [],
  };
}

export function valuesOf(hang: Hang): HangFormValues {
  // A newer server may send a type that this app does not know.
  const type = HANG_TYPES.includes(hang.type) ? hang.type : 'other';
  return {
    ...newHangValues(hang.communityId ?? '', type),
    title: hang.title,
    startsAt: hang.startsAt,
    placeText: hang.placeText ?? '',
    note: hang.note ?? '',
    cap: hang.cap,
    audience: audienceOf(hang),
  };
}

export function hostAgainValues(earlier: Hang, guests: Person[], now: Date): HangFormValues {
  return {
    ...valuesOf(earlier),
    startsAt: nextWeeklyStart(new Date(earlier.startsAt), now).toISOString(),
    // Nearby may only have been the default, which in a home is not the host's own yes.
    audience: earlier.showNearby ? null : audienceOf(earlier),
    invitees: guests,
    documents: earlier.documents ?? [],
    hostAgainOf: earlier.id,
  };
}

export function toNewHang(values: HangFormValues, now: Date): NewHang {
  const { communityId, type, title, note, placeText, cap, timeOptions, hostAgainOf } = values;
  const start = timeOptions ? max(timeOptions) : resolveStart(values.startsAt, now);
  return {
    communityId,
    type,
    title,
    note,
    placeText,
    cap,
    timeOptions,
    hostAgainOf,
    startsAt: start.toISOString(),
    showNearby: values.audience === 'nearby',
    inviteOnly: values.audience === 'invited',
    weekly: values.weekly && !timeOptions,
    inviteeIds: values.invitees.map((person) => person.id),
    documentKeys: values.documents.map((document) => document.key),
  };
}

function editableFields(values: HangFormValues, now: Date): HangChanges {
  const { type, title, startsAt, cap } = values;
  return {
    type,
    title,
    cap,
    startsAt: resolveStart(startsAt, now).toISOString(),
    placeText: values.placeText || null,
    note: values.note || null,
    showNearby: values.audience === 'nearby',
  };
}

/** Only what the host changed, so that an edit made elsewhere meanwhile is kept. */
export function toChanges(opened: HangFormValues, edited: HangFormValues, now: Date): HangChanges {
  return changedFields(editableFields(opened, now), editableFields(edited, now));
}
