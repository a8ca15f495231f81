import { z } from 'zod';
import type { HangType } from './hangs';
import type { Page } from './paging';
import type { Person } from './people';
import { idSchema } from './values';

export type UpdateKind =
  | 'asked'
  | 'approved'
  | 'declined'
  | 'waitlisted'
  | 'seat_freed'
  | 'guest_left'
  | 'removed'
  | 'request_ended'
  | 'changed'
  | 'cancelled'
  | 'chat_opened'
  | 'invited'
  | 'invitation_accepted'
  | 'invitation_declined'
  | 'invitation_withdrawn';

export interface PlanChange {
  startsAt?: { from: string; to: string };
  placeText?: { from: string | null; to: string | null };
}

export interface Update {
  id: string;
  kind: UpdateKind;
  hangId: string;
  hangTitle: string;
  hangType: HangType;
  actor: Person | null;
  change: PlanChange | null;
  /** What happened, in a sentence, with times in the reader's time zone. */
  text: string;
  createdAt: string;
  read: boolean;
}

export interface UpdatePage extends Page<Update> {
  unreadCount: number;
}

/** With `upTo`, updates newer than that one stay unread. */
export const updatesReadSchema = z.object({ upTo: idSchema.optional() });

export interface UpdatePush {
  kind: UpdateKind;
  hangId: string;
  title: string;
  body: string;
  /** The hang's start, written out in the reader's time zone. */
  when: string;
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
