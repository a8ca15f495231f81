import type { Chat, Page, PageQuery } from '@stoopside/contract';
import type { Context } from '../../../context';
import { pageBy, toPage, type SortedRow } from '../../../db/paging';
import { selectIds, selectRow, selectRows } from '../../../db/sql';
import {
  chatUnavailableTo,
  CHAT_PEOPLE,
  chatNotFound,
  messageVisibleTo,
  otherPersonId,
} from '../../../policies/chats';
import { presentChat, type ChatRow } from '../../../presenters/chats';
import { MESSAGE_COLUMNS } from './messages';

/** Counting stops here, so that a long-ignored chat costs no more than a busy one. */
const MAX_UNREAD_COUNT = 1000;

/** How many messages in the `chats` row `chat` are new to `$viewerId`. */
export const UNREAD_COUNT = `(
  SELECT count(*)::int FROM (
    SELECT FROM messages m
    WHERE m.chat_id = chat.id AND m.sender_id <> $viewerId AND ${messageVisibleTo('m', '$viewerId')}
      AND m.seq > coalesce((SELECT seq FROM chat_reads WHERE chat_id = chat.id AND user_id = $viewerId), 0)
    ORDER BY m.seq LIMIT ${MAX_UNREAD_COUNT}
  ) unread
)`;

const CHAT_COLUMNS = `
  chat.id, chat.kind, chat.revision, chat.created_at AS "createdAt",
  ${chatUnavailableTo('chat', '$viewerId')} AS unavailable,
  ${UNREAD_COUNT} AS "unreadCount",
  (SELECT json_build_object('id', id, 'displayName', display_name, 'photoKey', photo_key) FROM users WHERE id = ${otherPersonId('chat', '$viewerId')}) AS person,
  (SELECT to_json(message) FROM (SELECT ${MESSAGE_COLUMNS} FROM messages m WHERE m.id = latest.id) message) AS "lastMessage",
  (
    SELECT json_build_object('id', id, 'name', name, 'placeType', place_type)
    FROM communities WHERE id = chat.community_id AND chat.kind = 'community'
  ) AS community,
  (
    SELECT json_build_object(
      'id', id, 'title', title, 'type', type, 'status', status, 'startsAt', starts_at,
      'joinedCount', (SELECT count(*) FROM hang_participants WHERE hang_id = hangs.id AND state = 'joined')
    )
    FROM hangs WHERE id = chat.hang_id
  ) AS hang`;

const FROM_MY_CHATS = `
  FROM ${CHAT_PEOPLE}
  JOIN chats chat ON chat.id = chat_people.chat_id
  LEFT JOIN LATERAL (
    SELECT m.id, m.created_at FROM messages m
    WHERE m.chat_id = chat.id AND ${messageVisibleTo('m', '$viewerId')} AND NOT ${chatUnavailableTo('chat', '$viewerId')}
    ORDER BY m.seq DESC LIMIT 1
  ) latest ON true
  WHERE chat_people.user_id = $viewerId`;

/** An empty direct chat is listed only for the person who opened it. */
const IS_LISTED = `(
  chat.kind <> 'direct' OR chat.last_seq > 0
  OR EXISTS (SELECT FROM chat_reads WHERE chat_id = chat.id AND user_id = $viewerId)
)`;

export async function listChats(
  context: Context,
  viewerId: string,
  query: PageQuery,
): Promise<Page<Chat>> {
  const latestActivity = 'coalesce(latest.created_at, chat.created_at)';
  const paging = pageBy(
    { by: latestActivity, id: 'chat.id', type: 'timestamptz', descending: true },
    query,
  );
  const rows = await selectRows<ChatRow & SortedRow>(
    context.db,
    `SELECT ${CHAT_COLUMNS}, ${paging.column} ${FROM_MY_CHATS} AND ${IS_LISTED} ${paging.tail}`,
    { viewerId, ...paging.bind },
  );
  return toPage(rows, query, (row) => presentChat(context, row));
}

export async function getChat(context: Context, viewerId: string, chatId: string): Promise<Chat> {
  const row = await selectRow<ChatRow>(
    context.db,
    `SELECT ${CHAT_COLUMNS} ${FROM_MY_CHATS} AND chat_people.chat_id = $chatId`,
    { viewerId, chatId },
  );
  if (!row) throw chatNotFound();
  return presentChat(context, row);
}

function chatsTouchedBy(userId: string): string {
  return `SELECT chat_id AS id FROM ${CHAT_PEOPLE} WHERE user_id = ${userId}
    UNION SELECT chat_id FROM messages WHERE sender_id = ${userId}`;
}

/** The chats that a person is in, or has written in. */
export function listChatsTouchedBy(context: Context, userId: string): Promise<string[]> {
  return selectIds(context.db, chatsTouchedBy('$userId'), { userId });
}

export function listChatsTouchedByBoth(
  context: Context,
  [firstId, secondId]: [string, string],
): Promise<string[]> {
  const sql = `(${chatsTouchedBy('$firstId')}) INTERSECT (${chatsTouchedBy('$secondId')})`;
  return selectIds(context.db, sql, { firstId, secondId });
}
