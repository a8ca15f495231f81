/** Who may read a chat and its messages. Lists, pages, sockets and files all ask here. */
import type { ChatKind } from '@stoopside/contract';
import type { Context } from '../context';
import { selectIds, selectRow } from '../db/sql';
import { Refusal } from '../refusal';
import { hiddenFrom } from './blocks';
import { assertMayMessage, messagingUnavailable } from './people';

/**
 * A `chat_id` and a `user_id` for each person in each chat. Narrow it by a parameter: PostgreSQL
 * cannot carry a join's condition into the branches.
 */
export const CHAT_PEOPLE = `(
  SELECT chats.id AS chat_id, member.user_id
  FROM chats JOIN memberships member USING (community_id)
  WHERE chats.kind = 'community' AND member.status = 'active'
  UNION ALL
  SELECT chats.id, guest.user_id
  FROM chats JOIN hang_participants guest USING (hang_id)
  WHERE guest.state = 'joined' AND NOT EXISTS (
    SELECT FROM memberships
    WHERE community_id = chats.community_id AND user_id = guest.user_id AND status = 'removed'
  )
  UNION ALL
  SELECT id, member_ids[1] FROM chats WHERE kind = 'direct'
  UNION ALL
  SELECT id, member_ids[2] FROM chats WHERE kind = 'direct'
) chat_people`;

/** Null unless it is a direct chat. */
export function otherPersonId(chat: string, viewerId: string): string {
  return `(array_remove(${chat}.member_ids, ${viewerId}::uuid))[1]`;
}

/** True of a direct chat with someone hidden from the viewer. */
export function chatUnavailableTo(chat: string, viewerId: string): string {
  return `${hiddenFrom(viewerId, otherPersonId(chat, viewerId))} IS TRUE`;
}

/** For a viewer who is in the message's chat. */
export function messageVisibleTo(message: string, viewerId: string): string {
  return `(NOT ${message}.hidden AND NOT ${hiddenFrom(viewerId, `${message}.sender_id`)})`;
}

const FROM_READERS = `
  FROM ${CHAT_PEOPLE} WHERE chat_id = $chatId AND NOT ${hiddenFrom('$senderId', 'user_id')}`;

/** The ids of everyone who may now read what `$senderId` wrote in `$chatId`, as a JSON array. */
export const READER_IDS = `(SELECT coalesce(json_agg(user_id), '[]') ${FROM_READERS})`;

export interface ChatAccess {
  id: string;
  kind: ChatKind;
  communityId: string | null;
  hangId: string | null;
  otherPersonId: string | null;
  lastSeq: number;
  revision: number;
  unavailable: boolean;
}

const CHAT_ACCESS = `
  SELECT chat.id, chat.kind, chat.community_id AS "communityId", chat.hang_id AS "hangId",
    chat.last_seq AS "lastSeq", chat.revision,
    ${otherPersonId('chat', '$viewerId')} AS "otherPersonId",
    ${chatUnavailableTo('chat', '$viewerId')} AS unavailable
  FROM chats chat
  WHERE chat.id = $chatId
    AND EXISTS (SELECT FROM ${CHAT_PEOPLE} WHERE chat_id = $chatId AND user_id = $viewerId)`;

export function chatNotFound(): Refusal {
  return new Refusal('not_found', 'You do not have access to this chat');
}

export function findChatAccess(
  context: Context,
  viewerId: string,
  chatId: string,
): Promise<ChatAccess | undefined> {
  return selectRow<ChatAccess>(context.db, CHAT_ACCESS, { viewerId, chatId });
}

export async function requireReadableChat(
  context: Context,
  viewerId: string,
  chatId: string,
): Promise<ChatAccess> {
  const chat = await findChatAccess(context, viewerId, chatId);
  if (!chat) throw chatNotFound();
  if (chat.unavailable) throw messagingUnavailable();
  return chat;
}

export async function requireWritableChat(
  context: Context,
  senderId: string,
  chatId: string,
): Promise<ChatAccess> {
  const chat = await requireReadableChat(context, senderId, chatId);
  if (chat.otherPersonId) await assertMayMessage(context, senderId, chat.otherPersonId);
  return chat;
}

export function listChatIdsOf(context: Context, userId: string): Promise<string[]> {
  return selectIds(context.db, `SELECT chat_id AS id FROM ${CHAT_PEOPLE} WHERE user_id = $userId`, {
    userId,
  });
}

export function listReaderIds(
  context: Context,
  chatId: string,
  senderId: string,
): Promise<string[]> {
  return selectIds(context.db, `SELECT user_id AS id ${FROM_READERS}`, { chatId, senderId });
}
