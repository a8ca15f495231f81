import type { Context } from '../../../context';
import { selectRows } from '../../../db/sql';
import { chatReaders, messageUnreadBy } from '../../../policies/chats';

/** Counting stops here, so that a long-ignored chat costs no more than a busy one. */
const MAX_UNREAD_COUNT = 1000;

const UNREAD_COUNTS = `
  SELECT reader.chat_id AS "chatId", (
    SELECT count(*)::int FROM (
      SELECT FROM messages message
      WHERE ${messageUnreadBy('message', '$viewerId', 'reader')}
      ORDER BY message.seq LIMIT ${MAX_UNREAD_COUNT}
    ) unread
  )
  FROM ${chatReaders('reader')}
  WHERE reader.user_id = $viewerId AND ($chatIds::uuid[] IS NULL OR reader.chat_id = ANY($chatIds))`;

/** The number of unread messages by chat id: in these chats, or else in all the viewer's. */
export async function countUnread(
  context: Context,
  viewerId: string,
  chatIds: string[] | null = null,
): Promise<Map<string, number>> {
  const rows = await selectRows<{ chatId: string; count: number }>(context.db, UNREAD_COUNTS, {
    viewerId,
    chatIds,
  });
  return new Map(rows.map(({ chatId, count }) => [chatId, count]));
}
