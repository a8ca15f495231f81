import { z } from 'zod';
import type { PlaceType } from './communities';
import type { Attachment } from './files';
import type { HangStatus, HangType } from './hangs';
import { TEXT_LIMITS } from './limits';
import { pageQuerySchema, type Page } from './paging';
import type { Person } from './people';
import { optionalText } from './text';
import { fromQuery, idSchema, wholeNumber } from './values';

export type ChatKind = 'community' | 'hang' | 'direct';

export interface Message {
  id: string;
  chatId: string;
  /** Counts up from 1 within a chat. Messages hidden from the reader leave gaps. */
  seq: number;
  clientId: string;
  sender: Person;
  text: string | null;
  attachment: Attachment | null;
  /** A deleted message keeps its place, with no text or attachment. */
  deleted: boolean;
  createdAt: string;
}

export interface MessagePage extends Page<Message> {
  /** Goes up when earlier messages are hidden or altered, which outdates a cached copy. */
  revision: number;
}

export interface Chat {
  id: string;
  kind: ChatKind;
  title: string;
  createdAt: string;
  lastMessage: Message | null;
  unreadCount: number;
  revision: number;
  community: { id: string; placeType: PlaceType } | null;
  hang: {
    id: string;
    type: HangType;
    status: HangStatus;
    startsAt: string;
    joinedCount: number;
  } | null;
  /** The other person in a direct chat. Named "Unavailable" while a block hides them. */
  person: Person | null;
  unavailable: boolean;
  muted: boolean;
  /** True in a home's chat that had messages before the viewer joined. */
  earlierMessagesHidden: boolean;
  can: { send: boolean; pin: boolean; deleteAny: boolean };
}

export interface ChatPage extends Page<Chat> {
  /** The total over all the viewer's chats. */
  unreadCount: number;
}

const seqSchema = wholeNumber({ min: 0, max: 2 ** 31 - 1 });

export const chatJoinSchema = z.object({ chatId: idSchema });
export const directChatSchema = z.object({ userId: idSchema });
export const chatReadSchema = z.object({ seq: seqSchema });

export const messagesQuerySchema = pageQuerySchema
  .extend({
    since: fromQuery(seqSchema).optional(),
    before: fromQuery(seqSchema).optional(),
    cursor: fromQuery(seqSchema).optional(),
  })
  .refine(({ since, before }) => since === undefined || before === undefined, {
    path: ['since'],
    error: 'Give since or before, not both',
  });
export type MessagesQuery = z.output<typeof messagesQuerySchema>;

export const messageTextSchema = optionalText(TEXT_LIMITS.message);

export const newMessageSchema = z
  .object({
    chatId: idSchema,
    clientId: idSchema,
    text: messageTextSchema,
    attachment: z.object({ key: idSchema }).nullish(),
  })
  .refine(({ text, attachment }) => Boolean(text ?? attachment), {
    path: ['text'],
    error: 'Write a message or attach a file',
  });
export type NewMessage = z.output<typeof newMessageSchema>;
