import type { Message, MessagePage, MessagesQuery } from '@stoopside/contract';
import type { Context } from '../../../context';
import { selectCount, selectRow, selectRows } from '../../../db/sql';
import { messageVisibleTo, requireReadableChat } from '../../../policies/chats';
import { presentMessage, type MessageRow } from '../../../presenters/chats';

/** Selects a MessageRow from the `messages` row `m`. */
export const MESSAGE_COLUMNS = `
  m.id, m.chat_id AS "chatId", m.seq, m.client_id AS "clientId", m.text, m.created_at AS "createdAt",
  (SELECT json_build_object('id', id, 'displayName', display_name, 'photoKey', photo_key) FROM users WHERE id = m.sender_id) AS sender,
  (
    SELECT json_build_object('key', key, 'name', name, 'mime', mime, 'sizeBytes', size_bytes)
    FROM stored_files WHERE key = m.file_key
  ) AS attachment`;

const FROM_VISIBLE_MESSAGES = `FROM messages m WHERE m.chat_id = $chatId AND ${messageVisibleTo('m', '$viewerId')}`;
const WITH_FILES = 'AND m.file_key IS NOT NULL';
const ONWARD = 'AND m.seq > $seq ORDER BY m.seq';
const BACKWARD = 'AND m.seq < $seq ORDER BY m.seq DESC';

interface Stretch {
  chatId: string;
  selection: string;
  /** Where to start, itself left out. Without it, the end of the chat. */
  seq: number | undefined;
  limit: number;
}

async function readStretch(
  context: Context,
  viewerId: string,
  { chatId, selection, seq, limit }: Stretch,
): Promise<MessagePage> {
  const { lastSeq, revision } = await requireReadableChat(context, viewerId, chatId);
  const rows = await selectRows<MessageRow>(
    context.db,
    `SELECT ${MESSAGE_COLUMNS} ${FROM_VISIBLE_MESSAGES} ${selection} LIMIT $rowLimit`,
    { viewerId, chatId, seq: seq ?? lastSeq + 1, rowLimit: limit + 1 },
  );

  const items = rows.slice(0, limit).map((row) => presentMessage(context, row));
  const nextCursor = rows.length > limit ? String(items.at(-1)?.seq) : null;
  return { items, nextCursor, revision };
}

/** Oldest first, whichever way the reader is paging. */
export async function listMessages(
  context: Context,
  viewerId: string,
  chatId: string,
  query: MessagesQuery,
): Promise<MessagePage> {
  const { since, before, cursor, limit } = query;
  if (since !== undefined) {
    return readStretch(context, viewerId, {
      chatId,
      selection: ONWARD,
      seq: cursor ?? since,
      limit,
    });
  }
  const page = await readStretch(context, viewerId, {
    chatId,
    selection: BACKWARD,
    seq: cursor ?? before,
    limit,
  });
  return { ...page, items: page.items.reverse() };
}

export function listFiles(
  context: Context,
  viewerId: string,
  chatId: string,
  { cursor, limit }: MessagesQuery,
): Promise<MessagePage> {
  return readStretch(context, viewerId, {
    chatId,
    selection: `${WITH_FILES} ${BACKWARD}`,
    seq: cursor,
    limit,
  });
}

export function countFiles(context: Context, viewerId: string, chatId: string): Promise<number> {
  return selectCount(context.db, `${FROM_VISIBLE_MESSAGES} ${WITH_FILES}`, { viewerId, chatId });
}

export async function findOwnMessage(
  context: Context,
  senderId: string,
  clientId: string,
): Promise<Message | undefined> {
  const row = await selectRow<MessageRow>(
    context.db,
    `SELECT ${MESSAGE_COLUMNS} FROM messages m WHERE m.sender_id = $senderId AND m.client_id = $clientId`,
    { senderId, clientId },
  );
  return row && presentMessage(context, row);
}
