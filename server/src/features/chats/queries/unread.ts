import type { Context } from '../../../context';
import { selectRow, selectRows } from '../../../db/sql';
import { chatReaders, unreadCountOf } from '../../../policies/chats';

/** The number of unread messages in each of these chats, by chat id. */
export async function countUnread(
  context: Context,
  viewerId: string,
  chatIds: string[],
): Promise<Map<string, number>> {
  const rows = await selectRows<{ chatId: string; count: number }>(
    context.db,
    `SELECT reader.chat_id AS "chatId", ${unreadCountOf('reader', '$viewerId')} AS count
     FROM ${chatReaders('reader')}
     WHERE reader.user_id = $viewerId AND reader.chat_id = ANY($chatIds)`,
    { viewerId, chatIds },
  );
  return new Map(rows.map(({ chatId, count }) => [chatId, count]));
}

/** The total over all the viewer's chats but these. */
export async function countUnreadElsewhere(
  context: Context,
  viewerId: string,
  chatIds: string[],
): Promise<number> {
  const row = await selectRow<{ total: number | null }>(
    context.db,
    `SELECT sum(${unreadCountOf('reader', '$viewerId')})::int AS total
     FROM ${chatReaders('reader')}
     WHERE reader.user_id = $viewerId AND reader.chat_id <> ALL($chatIds)`,
    { viewerId, chatIds },
  );
  return row?.total ?? 0;
}
