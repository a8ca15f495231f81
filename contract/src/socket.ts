import type { Message, NewMessage } from './chats';
import type { ErrorBody } from './errors';
import type { VisiblePerson } from './presence';
import type { PushPayload } from './updates';

export type Ack<Result> = ({ ok: true } & Result) | { ok: false; error: ErrorBody };

export interface EventsToServer {
  'chat:join': (
    payload: { chatId: string },
    ack: (reply: Ack<{ lastSeq: number }>) => void,
  ) => void;
  'message:send': (payload: NewMessage, ack: (reply: Ack<{ message: Message }>) => void) => void;
}

export interface EventsToPhone {
  'message:new': (message: Message) => void;
  'presence:update': (payload: { userId: string; presence: VisiblePerson | null }) => void;
  'hang:changed': (payload: { hangId: string }) => void;
  'chat:changed': (payload: {
    chatId: string;
    /** Set if all that changed is this message, which was deleted or hidden. */
    seq?: number;
    /** Set if all that changed is someone's name or photo. */
    profileChanged?: true;
  }) => void;
  /** The user has read a chat, perhaps on another phone. `unreadCount` is what is left in it. */
  'chat:read': (payload: { chatId: string; seq: number; unreadCount: number }) => void;
  'pins:changed': (payload: { chatId: string }) => void;
  'updates:changed': (payload?: { unreadCountChanged: false }) => void;
  'community:changed': (payload: { communityId: string }) => void;
  /** Who or what this user may see has changed, so anything cached may be out of date. */
  'access:changed': () => void;
  /** The server was cut off from its other processes for a while: catch up as after a reconnect. */
  'events:missed': () => void;
  notification: (payload: PushPayload, confirm?: () => void) => void;
}
