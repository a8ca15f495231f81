import type { Page, PageQuery, Update, UpdatePage } from '@stoopside/contract';
import type { Context } from '../../context';
import { pageBy, toPage, type SortedRow } from '../../db/paging';
import { selectRow, selectRows } from '../../db/sql';
import { findVisibleUpdates, updateVisibleTo } from '../../policies/updates';
import { presentUpdate } from '../../presenters/updates';

/** The bell counts what needs the reader, which a new hang does not. */
async function countUnread(context: Context, userId: string): Promise<number> {
  const row = await selectRow<{ count: number }>(
    context.db,
    `SELECT count(*)::int
     FROM updates up
     JOIN users reader ON reader.id = up.user_id
     LEFT JOIN hangs h ON h.id = up.hang_id
     WHERE up.user_id = $userId AND NOT up.read AND up.kind <> 'posted'
       AND ${updateVisibleTo('up', 'h', 'reader')}`,
    { userId },
  );
  return row?.count ?? 0;
}

async function readPage(context: Context, userId: string, query: PageQuery): Promise<Page<Update>> {
  const paging = pageBy({ by: 'up.serial', id: 'up.id', type: 'bigint', descending: true }, query);
  const sorted = await selectRows<SortedRow>(
    context.db,
    `SELECT up.id, ${paging.column}
     FROM updates up
     JOIN users reader ON reader.id = up.user_id
     LEFT JOIN hangs h ON h.id = up.hang_id
     WHERE up.user_id = $userId AND ${updateVisibleTo('up', 'h', 'reader')} ${paging.tail}`,
    { userId, ...paging.bind },
  );
  const { items: ids, nextCursor } = toPage(sorted, query, ({ id }) => id);
  const rows = await findVisibleUpdates(context, ids);
  return { items: rows.reverse().map((row) => presentUpdate(context, row)), nextCursor };
}

export async function listUpdates(
  context: Context,
  userId: string,
  query: PageQuery,
): Promise<UpdatePage> {
  const page = await readPage(context, userId, query);
  return { ...page, unreadCount: await countUnread(context, userId) };
}
