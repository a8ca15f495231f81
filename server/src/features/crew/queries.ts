import type {
  CrewMember,
  CrewQuery,
  CrewSuggestion,
  Page,
  SuggestionsQuery,
} from '@stoopside/contract';
import type { Context } from '../../context';
import { distanceTo, positionBindings } from '../../db/geography';
import { pageBy, toPage, type SortedRow } from '../../db/paging';
import { selectRows } from '../../db/sql';
import { hangUpcoming } from '../../policies/hangStates';
import { hangVisibleTo } from '../../policies/hangVisibility';
import { hadTogether, userInCrewOf, userVisibleTo } from '../../policies/people';
import {
  presentCrewMember,
  presentSuggestion,
  type CrewRow,
  type SuggestionRow,
} from '../../presenters/crew';

export async function listCrew(
  context: Context,
  viewerId: string,
  query: CrewQuery,
): Promise<Page<CrewMember>> {
  const paging = pageBy({ by: 'u.search_name', id: 'u.id', type: 'text' }, query);
  const rows = await selectRows<CrewRow & SortedRow>(
    context.db,
    `WITH together AS MATERIALIZED (
       SELECT p.user_id, count(*), max(h.starts_at) AS latest
       FROM hang_participants p JOIN hangs h ON h.id = p.hang_id
       WHERE ${hadTogether('$viewerId', 'p.user_id', 'h')}
       GROUP BY p.user_id
     )
     SELECT u.id, u.display_name AS "displayName", u.photo_key AS "photoKey", ${paging.column},
       coalesce(together.count, 0)::int AS "hangsTogether",
       together.latest AS "lastTogetherAt",
       (
         SELECT json_build_object('id', h.id, 'type', h.type, 'title', h.title, 'startsAt', h.starts_at)
         FROM hangs h JOIN communities c ON c.id = h.community_id
         WHERE h.host_id = u.id AND ${hangUpcoming('h', '$now')}
           AND h.status <> 'closed' AND h.time_options IS NULL
           AND ${hangVisibleTo('h', '$viewerId', distanceTo('c'))}
         ORDER BY h.starts_at LIMIT 1
       ) AS hosting
     FROM users u
     LEFT JOIN together ON together.user_id = u.id
     WHERE ${userInCrewOf('u', '$viewerId')} AND ${userVisibleTo('u', '$viewerId')}
     ${paging.tail}`,
    { viewerId, now: context.clock.now(), ...positionBindings(query), ...paging.bind },
  );
  return toPage(rows, query, (row) => presentCrewMember(context, row));
}

/** "People you met", each with the latest hang at which you met. */
export async function listSuggestions(
  context: Context,
  viewerId: string,
  query: SuggestionsQuery,
): Promise<Page<CrewSuggestion>> {
  const paging = pageBy(
    { by: 'met.starts_at', id: 'u.id', type: 'timestamptz', descending: true },
    query,
  );
  const rows = await selectRows<SuggestionRow & SortedRow>(
    context.db,
    `WITH met AS (
       SELECT DISTINCT ON (p.user_id) p.user_id, h.id, h.type, h.title, h.starts_at
       FROM hang_participants p JOIN hangs h ON h.id = p.hang_id
       WHERE ($hangId::uuid IS NULL OR h.id = $hangId) AND ${hadTogether('$viewerId', 'p.user_id', 'h')}
       ORDER BY p.user_id, h.starts_at DESC
     )
     SELECT u.id, u.display_name AS "displayName", u.photo_key AS "photoKey", ${paging.column},
       json_build_object('id', met.id, 'type', met.type, 'title', met.title, 'startsAt', met.starts_at) AS "metAt"
     FROM met JOIN users u ON u.id = met.user_id
     WHERE ${userVisibleTo('u', '$viewerId')} AND NOT ${userInCrewOf('u', '$viewerId')}
       AND u.id NOT IN (SELECT member_id FROM crew_dismissals WHERE owner_id = $viewerId)
     ${paging.tail}`,
    { viewerId, now: context.clock.now(), hangId: query.hangId ?? null, ...paging.bind },
  );
  return toPage(rows, query, (row) => presentSuggestion(context, row));
}
