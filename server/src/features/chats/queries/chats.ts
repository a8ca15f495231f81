import type { Chat, ChatPage, PageQuery } from '@stoopside/contract';
import type { Context } from '../../../context';
import { pageBy, toPage, type Sort, type SortedRow } from '../../../db/paging';
import { selectRows } from '../../../db/sql';
import {
  chatNotFound,
  chatReaders,
  chatUnavailableTo,
  messageInHistoryOf,
  otherPersonId,
  unreadCountOf,
} from '../../../policies/chats';
import { findRelations, mayMessage } from '../../../policies/people';
import { presentChat, type ChatRow } from '../../../presenters/chats';
import { countUnreadElsewhere } from './unread';

const LATEST_FIRST: Sort = {
  by: 'coalesce(latest.created_at, chat.created_at)',
  id: 'chat.id',
  type: 'timestamptz',
  descending: true,
};

/**
 * The unread count and the last message come from one statement, since a phone counts on from them.
 * Without a `chatId`, it lists an empty direct chat only for the person who opened it.
 */
function selectChats(
  context: Context,
  viewerId: string,
  query: PageQuery,
  chatId: string | null,
): Promise<(ChatRow & SortedRow)[]> {
  const paging = pageBy(LATEST_FIRST, query);
  return selectRows(
    context.db,
    `SELECT chat.id, chat.kind, chat.revision, chat.created_at AS "createdAt", ${paging.column},
      reader.reads_after_seq AS "readsAfterSeq", reader.moderates, mark.muted IS TRUE AS muted,
      ${chatUnavailableTo('chat', '$viewerId')} AS unavailable,
      ${unreadCountOf('reader', '$viewerId')} AS "unreadCount",
      (
        SELECT json_build_object('id', id, 'displayName', display_name, 'photoKey', photo_key)
        FROM users WHERE id = ${otherPersonId('chat', '$viewerId')}
      ) AS person,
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
      ) AS hang,
      (
        SELECT json_build_object(
          'id', latest.id, 'chatId', chat.id, 'seq', latest.seq, 'clientId', latest.client_id,
          'text', latest.text, 'createdAt', latest.created_at, 'deletedAt', latest.deleted_at,
          'sender', json_build_object('id', id, 'displayName', display_name, 'photoKey', photo_key),
          'file', (
            SELECT json_build_object('key', key, 'name', name, 'mime', mime, 'sizeBytes', size_bytes)
            FROM stored_files WHERE key = latest.file_key
          )
        )
        FROM users WHERE id = latest.sender_id
      ) AS "lastMessage"
    FROM ${chatReaders('reader')}
    JOIN chats chat ON chat.id = reader.chat_id
    LEFT JOIN chat_reads mark ON mark.chat_id = chat.id AND mark.user_id = $viewerId
    LEFT JOIN LATERAL (
      SELECT * FROM messages message
      WHERE message.chat_id = chat.id AND NOT ${chatUnavailableTo('chat', '$viewerId')}
        AND ${messageInHistoryOf('message', '$viewerId', 'reader.reads_after_seq')}
      ORDER BY message.seq DESC LIMIT 1
    ) latest ON true
    WHERE reader.user_id = $viewerId AND CASE
      WHEN $chatId::uuid IS NOT NULL THEN reader.chat_id = $chatId
      ELSE chat.kind <> 'direct' OR chat.last_seq > 0 OR mark.user_id IS NOT NULL
    END
    ${paging.tail}`,
    { viewerId, chatId, ...paging.bind },
  );
}

async function findReachableIds(
  context: Context,
  viewerId: string,
  rows: ChatRow[],
): Promise<string[]> {
  const personIds = rows.flatMap(({ person }) => person?.id ?? []);
  const relations = await findRelations(context, viewerId, personIds);
  return relations.filter(mayMessage).map(({ id }) => id);
}

export async function listChats(
  context: Context,
  viewerId: string,
  query: PageQuery,
): Promise<ChatPage> {
  const rows = await selectChats(context, viewerId, query, null);
  const chatIds = rows.map(({ id }) => id);
  const [reachableIds, unreadElsewhere] = await Promise.all([
    findReachableIds(context, viewerId, rows),
    countUnreadElsewhere(context, viewerId, chatIds),
  ]);
  return {
    ...toPage(rows, query, (row) => presentChat(context, row, reachableIds)),
    unreadCount: rows.reduce((total, row) => total + row.unreadCount, unreadElsewhere),
  };
}

export async function getChat(context: Context, viewerId: string, chatId: string): Promise<Chat> {
  const [row] = await selectChats(context, viewerId, { limit: 1 }, chatId);
  if (!row) throw chatNotFound();
  const reachableIds = row.person ? await findReachableIds(context, viewerId, [row]) : [];
  return presentChat(context, row, reachableIds);
}
