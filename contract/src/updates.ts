import { z } from 'zod';
import type { HangType } from './hangs';
import type { Page } from './paging';
import type { Person } from './people';
import { idSchema } from './values';

export type HangUpdateKind =
  | 'posted'
  | 'asked'
  | 'request_withdrawn'
  | 'approved'
  | 'declined'
  | 'waitlisted'
  | 'waitlist_left'
  | 'seat_freed'
  | 'guest_left'
  | 'removed'
  | 'request_ended'
  | 'request_lapsed'
  | 'changed'
  | 'announced'
  | 'still_coming'
  | 'running_late'
  | 'cancelled'
  | 'chat_opened'
  | 'invited'
  | 'invitation_accepted'
  | 'invitation_declined'
  | 'invitation_withdrawn'
  | 'times_answered'
  | 'time_picked'
  | 'weekly_stopped_empty'
  | 'weekly_stopped_left';

export type CommunityUpdateKind =
  'reported' | 'member_joined' | 'made_admin' | 'removed_from_community';

/** A newer server may send others. Their `text` is always fit to show. */
export type UpdateKind = HangUpdateKind | CommunityUpdateKind;

/** Shown in Updates only, with no notification or e-mail. */
export function isSilentUpdate(kind: UpdateKind): boolean {
  return kind === 'request_lapsed';
}

export interface PlanChange {
  startsAt?: { from: string; to: string };
  placeText?: { from: string | null; to: string | null };
  note?: { from: string | null; to: string | null };
}

/** It is about a hang or about a community, and the other's fields are null. */
export interface Update {
  id: string;
  kind: UpdateKind;
  hangId: string | null;
  hangTitle: string | null;
  hangType: HangType | null;
  communityId: string | null;
  /** The hang's title, or the community's name. */
  title: string;
  actor: Person | null;
  change: PlanChange | null;
  /** What happened, in a sentence, with times in the reader's time zone. */
  text: string;
  /** The link to the screen that it is about. */
  url: string;
  createdAt: string;
  read: boolean;
}

export interface UpdatePage extends Page<Update> {
  /** News of a new hang is not counted. */
  unreadCount: number;
}

/** With `upTo`, updates newer than that one stay unread. */
export const updatesReadSchema = z.object({ upTo: idSchema.optional() });

export interface UpdatePush extends Pick<
  Update,
  'kind' | 'hangId' | 'communityId' | 'title' | 'url' | 'createdAt'
> {
  updateId: string;
  body: string;
  /** The hang's start, written out in the reader's time zone. */
  when: string | null;
}

export interface MessagePush {
  kind: 'message';
  chatId: string;
  title: string;
  body: string;
}

export type PushPayload = UpdatePush | MessagePush;

/** Which e-mails a person wants. New hangs have a switch on each community. */
export interface EmailSettings {
  chats: boolean;
  updates: boolean;
}

export const emailSettingsChangesSchema = z
  .object({ chats: z.boolean(), updates: z.boolean() })
  .partial();
