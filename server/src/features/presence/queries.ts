import type { Page, PageQuery, VisiblePerson } from '@stoopside/contract';
import type { Context } from '../../context';
import { pageBy, toPage, type SortedRow } from '../../db/paging';
import { selectRows } from '../../db/sql';
import { MAP_COMPANIONS } from '../../policies/presence';
import { type PersonRow } from '../../presenters/people';
import { presentVisiblePerson, type PresenceRow } from '../../presenters/presence';

export async function listVisiblePeople(
  context: Context,
  userId: string,
  query: PageQuery,
): Promise<Page<VisiblePerson>> {
  const paging = pageBy({ by: 'u.id', id: 'u.id', type: 'uuid' }, query);
  const rows = await selectRows<PersonRow & PresenceRow & SortedRow>(
    context.db,
    `SELECT u.id, u.display_name AS "displayName", u.photo_key AS "photoKey", p.lat, p.lng, p.visible_until AS "visibleUntil", ${paging.column}
     FROM presences p JOIN users u ON u.id = p.user_id
     WHERE p.user_id IN (${MAP_COMPANIONS}) AND p.visible_until > $now ${paging.tail}`,
    { userId, now: context.clock.now(), ...paging.bind },
  );
  return toPage(rows, query, (row) => presentVisiblePerson(context, row, row));
}
