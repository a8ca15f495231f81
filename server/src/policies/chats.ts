/** Who may read a chat and its messages. Lists, pages, sockets, files and e-mail all ask here. */
import type { ChatKind, Message } from '@stoopside/contract';
import type { Context } from '../context';
import { selectIds, selectRow } from '../db/sql';
import { Refusal } from '../refusal';
import { hiddenFrom } from './blocks';
import { assertMayMessage, messagingUnavailable } from './people';

/** Counting stops here, so that a long-ignored chat costs no more than a busy one. */
const MAX_UNREAD_COUNT = 1000;

const PEOPLE_BY_KIND: Record<ChatKind, string> = {
  community: `
    SELECT chats.id, member.user_id, member.reads_after_seq, member.role = 'admin'
    FROM chats JOIN memberships member USING (community_id)
    WHERE chats.kind = 'community' AND member.status = 'active'`,
  hang: `
    SELECT hangs.chat_id, guest.user_id, 0, guest.user_id = hangs.host_id
    FROM hangs JOIN hang_participants guest ON guest.hang_id = hangs.id
    WHERE hangs.chat_id IS NOT NULL AND guest.state = 'joined'
      AND NOT ${hiddenFrom('guest.user_id', 'hangs.host_id')}
      AND NOT EXISTS (
        SELECT FROM memberships
        WHERE community_id = hangs.community_id AND user_id = guest.user_id AND status = 'removed'
      )`,
  direct: `
    SELECT id, member_ids[1], 0, false FROM chats WHERE kind = 'direct'
    UNION ALL
    SELECT id, member_ids[2], 0, false FROM chats WHERE kind = 'direct'`,
};

/**
 * A table, under this alias, with a row for each person in each chat. Narrow it by a parameter,
 * since PostgreSQL cannot carry a join's condition into a UNION. Giving the kind saves planning time.
 */
export function chatReaders(reader: string, kind?: ChatKind): string {
  const people = kind ? PEOPLE_BY_KIND[kind] : Object.values(PEOPLE_BY_KIND).join(' UNION ALL ');
  return `(${people}) ${reader} (chat_id, user_id, reads_after_seq, moderates)`;
}

/** Null unless it is a direct chat. */
export function otherPersonId(chat: string, viewerId: string): string {
  return `(array_remove(${chat}.member_ids, ${viewerId}::uuid))[1]`;
}

/** True of a direct chat with someone hidden from the viewer. */
export function chatUnavailableTo(chat: string, viewerId: string): string {
  return `(${hiddenFrom(viewerId, otherPersonId(chat, viewerId))} IS TRUE)`;
}

function messageHiddenFrom(message: string, viewerId: string): string {
  return `(${message}.hidden OR ${hiddenFrom(viewerId, `${message}.sender_id`)})`;
}

/** True of a message that the chat's pages give to one of its readers. */
export function messageInHistoryOf(
  message: string,
  viewerId: string,
  readsAfterSeq: string,
): string {
  return `(${message}.seq > ${readsAfterSeq} AND NOT ${messageHiddenFrom(message, viewerId)})`;
}

/** True of a message in the reader's history, and of a pinned one from before they joined. */
export function messageVisibleTo(message: string, viewerId: string, readsAfterSeq: string): string {
  return `((${message}.seq > ${readsAfterSeq} OR ${message}.pinned_at IS NOT NULL)
    AND NOT ${messageHiddenFrom(message, viewerId)})`;
}

/** `reader` is the viewer's row of `chatReaders`. */
export function messageUnreadBy(message: string, viewerId: string, reader: string): string {
  return `(${message}.chat_id = ${reader}.chat_id
    AND ${message}.sender_id <> ${viewerId} AND ${message}.deleted_at IS NULL
    AND ${messageInHistoryOf(message, viewerId, `${reader}.reads_after_seq`)}
    AND ${message}.seq > coalesce(
      (SELECT seq FROM chat_reads WHERE chat_id = ${reader}.chat_id AND user_id = ${viewerId}), 0
    ))`;
}

export function unreadCountOf(reader: string, viewerId: string): string {
  return `(SELECT count(*)::int FROM (
    SELECT FROM messages message WHERE ${messageUnreadBy('message', viewerId, reader)}
    ORDER BY message.seq LIMIT ${MAX_UNREAD_COUNT}
  ) unread)`;
}

/** True of the rows of `chatReaders` to whom a new message is delivered. */
export function readerReceives(reader: string, senderId: string, seq: string): string {
  return `(${reader}.reads_after_seq < ${seq} AND NOT ${hiddenFrom(senderId, `${reader}.user_id`)})`;
}

/** A chat, and what one of its readers may do in it. */
export interface ChatAccess {
  id: string;
  kind: ChatKind;
  hangId: string | null;
  otherPersonId: string | null;
  lastSeq: number;
  revision: number;
  unavailable: boolean;
  readsAfterSeq: number;
  /** True for an admin in a community's chat, and for the host in a hang's. */
  moderates: boolean;
}

const CHAT_ACCESS = `
  SELECT chat.id, chat.kind, chat.hang_id AS "hangId", chat.last_seq AS "lastSeq", chat.revision,
    reader.reads_after_seq AS "readsAfterSeq", reader.moderates,
    ${otherPersonId('chat', '$viewerId')} AS "otherPersonId",
    ${chatUnavailableTo('chat', '$viewerId')} AS unavailable
  FROM chats chat, ${chatReaders('reader')}
  WHERE chat.id = $chatId AND reader.chat_id = $chatId AND reader.user_id = $viewerId`;

export function chatNotFound(): Refusal {
  return new Refusal('not_found', 'You do not have access to this chat');
}

export async function requireReadableChat(
  context: Context,
  viewerId: string,
  chatId: string,
): Promise<ChatAccess> {
  const chat = await selectRow<ChatAccess>(context.db, CHAT_ACCESS, { viewerId, chatId });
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

export function mayPin(chat: Pick<ChatAccess, 'kind' | 'moderates' | 'unavailable'>): boolean {
  return chat.kind === 'direct' ? !chat.unavailable : chat.moderates;
}

export function listRecipientIds(
  context: Context,
  { chatId, sender, seq }: Message,
): Promise<string[]> {
  return selectIds(
    context.db,
    `SELECT user_id AS id FROM ${chatReaders('reader')}
     WHERE chat_id = $chatId AND ${readerReceives('reader', '$senderId', '$seq')}`,
    { chatId, senderId: sender.id, seq },
  );
}
