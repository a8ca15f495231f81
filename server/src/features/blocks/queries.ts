import type { Page, PageQuery, Person } from '@stoopside/contract';
import type { Context } from '../../context';
import { pageBy, toPage, type SortedRow } from '../../db/paging';
import { selectRows } from '../../db/sql';
import { unavailablePerson } from '../../presenters/people';

/** Each person is shown by the name they had when blocked, and with no photo. */
export async function listBlocked(
  context: Context,
  blockerId: string,
  query: PageQuery,
): Promise<Page<Person>> {
  const paging = pageBy(
    { by: 'b.created_at', id: 'u.id', type: 'timestamptz', descending: true },
    query,
  );
  const rows = await selectRows<SortedRow & { name: string | null }>(
    context.db,
    `SELECT u.id, b.blocked_name AS name, ${paging.column}
     FROM blocks b JOIN users u ON u.id = b.blocked_id
     WHERE b.blocker_id = $blockerId AND u.deleted_at IS NULL ${paging.tail}`,
    { blockerId, ...paging.bind },
  );
  return toPage(rows, query, ({ id, name }) =>
    name ? { id, displayName: name, photoUrl: null } : unavailablePerson(id),
  );
}
