import {
  FILE_EXTENSIONS,
  FILE_TYPES,
  type ChatFile,
  type FileFamily,
  type FilesQuery,
  type Page,
} from '@stoopside/contract';
import type { Context } from '../../context';
import { pageBy, toPage, type Sort, type SortedRow } from '../../db/paging';
import { searchPattern } from '../../db/search';
import { selectRows } from '../../db/sql';
import {
  chatReaders,
  chatUnavailableTo,
  messageVisibleTo,
  otherPersonId,
} from '../../policies/chats';
import { presentChatFile, type ChatFileRow } from '../../presenters/chats';

const NEWEST_FIRST: Sort = {
  by: 'message.created_at',
  id: 'message.id',
  type: 'timestamptz',
  descending: true,
};

function extensionPatterns(family: FileFamily): string[] {
  const extensions = FILE_EXTENSIONS.filter((extension) => FILE_TYPES[extension].family === family);
  return extensions.map((extension) => `%.${extension}`);
}

/** Reads at most a page from each of the viewer's chats, and keeps the newest of those. */
export async function listMyFiles(
  context: Context,
  viewerId: string,
  query: FilesQuery,
): Promise<Page<ChatFile>> {
  const paging = pageBy(NEWEST_FIRST, query);
  const rows = await selectRows<ChatFileRow & SortedRow>(
    context.db,
    `SELECT message.id, message.chat_id AS "chatId", message.seq, message.client_id AS "clientId",
      message.text, message.created_at AS "createdAt", message.deleted_at AS "deletedAt",
      ${paging.column},
      (
        SELECT json_build_object('key', key, 'name', name, 'mime', mime, 'sizeBytes', size_bytes)
        FROM stored_files WHERE key = message.file_key
      ) AS file,
      (
        SELECT json_build_object('id', id, 'displayName', display_name, 'photoKey', photo_key)
        FROM users WHERE id = message.sender_id
      ) AS sender,
      coalesce(
        (SELECT title FROM hangs WHERE id = chat.hang_id),
        (SELECT name FROM communities WHERE id = chat.community_id),
        (SELECT display_name FROM users WHERE id = ${otherPersonId('chat', '$viewerId')}),
        ''
      ) AS "chatTitle",
      (SELECT starts_at FROM hangs WHERE id = chat.hang_id) AS "hangStartsAt"
    FROM ${chatReaders('reader')}
    JOIN chats chat ON chat.id = reader.chat_id
    CROSS JOIN LATERAL (
      SELECT message.id FROM messages message
      WHERE message.chat_id = chat.id AND message.file_search_name LIKE $search
        AND ($extensions::text[] IS NULL OR message.file_search_name LIKE ANY($extensions))
        AND ${messageVisibleTo('message', '$viewerId', 'reader.reads_after_seq')}
      ${paging.tail}
    ) found
    JOIN messages message ON message.id = found.id
    WHERE reader.user_id = $viewerId AND NOT ${chatUnavailableTo('chat', '$viewerId')}
    ${paging.order} LIMIT $rowLimit`,
    {
      viewerId,
      search: searchPattern(query.search),
      extensions: query.family ? extensionPatterns(query.family) : null,
      ...paging.bind,
    },
  );
  return toPage(rows, query, (row) => presentChatFile(context, row));
}
