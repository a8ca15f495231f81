import type { PageQuery, UpdatePage } from '@stoopside/contract';
import type { Context } from '../../context';
import { pageBy, toPage, type SortedRow } from '../../db/paging';
import { selectCount, selectRows } from '../../db/sql';
import { hiddenFrom } from '../../policies/blocks';
import { hangVisibleTo, placeVisibleTo } from '../../policies/hangVisibility';
import { presentUpdate, type UpdateRow } from '../../presenters/updates';

/** `readerId` is the reader's id in SQL: one parameter for a list, a column for a batch of pushes. */
function updateColumns(readerId: string): string {
  return `up.id, up.user_id AS "userId", up.kind, up.change, up.read, up.created_at AS "createdAt",
    h.id AS "hangId", h.title AS "hangTitle", h.type AS "hangType", h.starts_at AS "startsAt",
    reader.time_zone AS "timeZone",
    ${placeVisibleTo('h', readerId)} AS "seesPlace",
    (SELECT json_build_object('id', id, 'displayName', display_name, 'photoKey', photo_key) FROM users WHERE id = up.actor_id) AS actor`;
}

function fromVisibleUpdates(readerId: string): string {
  return `FROM updates up
    JOIN hangs h ON h.id = up.hang_id
    JOIN users reader ON reader.id = up.user_id
    WHERE up.user_id = ${readerId} AND ${hangVisibleTo('h', readerId)}
      AND (up.actor_id IS NULL OR NOT ${hiddenFrom(readerId, 'up.actor_id')})`;
}

export async function listUpdates(
  context: Context,
  userId: string,
  query: PageQuery,
): Promise<UpdatePage> {
  const paging = pageBy({ by: 'up.serial', id: 'up.id', type: 'bigint', descending: true }, query);
  const mine = fromVisibleUpdates('$userId');
  const rows = await selectRows<UpdateRow & SortedRow>(
    context.db,
    `SELECT ${updateColumns('$userId')}, ${paging.column} ${mine} ${paging.tail}`,
    { userId, ...paging.bind },
  );
  const unreadCount = await selectCount(context.db, `${mine} AND NOT up.read`, { userId });
  return { ...toPage(rows, query, (row) => presentUpdate(context, row)), unreadCount };
}

export function findUpdatesToPush(context: Context, ids: string[]): Promise<UpdateRow[]> {
  return selectRows<UpdateRow>(
    context.db,
    `SELECT ${updateColumns('reader.id')} ${fromVisibleUpdates('reader.id')}
       AND up.id = ANY($ids) AND reader.notifications_enabled`,
    { ids },
  );
}
