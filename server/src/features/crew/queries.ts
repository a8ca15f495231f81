import type {
  CrewMember,
  CrewQuery,
  CrewSuggestion,
  HangMention,
  Page,
  SuggestionsQuery,
} from '@stoopside/contract';
import type { Context } from '../../context';
import { distanceTo, positionBindings } from '../../db/geography';
import { pageBy, toPage, type SortedRow } from '../../db/paging';
import { selectRows } from '../../db/sql';
import { expiryCutoff } from '../../policies/hangStates';
import { hangVisibleTo } from '../../policies/hangVisibility';
import { HANGS_TOGETHER, userInCrewOf, userVisibleTo } from '../../policies/people';
import { presentPerson, type PersonRow } from '../../presenters/people';

const HANG_MENTION = `json_build_object('id', h.id, 'type', h.type, 'title', h.title, 'startsAt', h.starts_at)`;

const NEXT_HOSTED_HANG = `
  SELECT ${HANG_MENTION}
  FROM hangs h JOIN communities c ON c.id = h.community_id
  WHERE h.host_id = u.id AND h.status IN ('open', 'full') AND h.starts_at > $cutoff
    AND ${hangVisibleTo('h', '$viewerId', distanceTo('c'))}
  ORDER BY h.starts_at LIMIT 1`;

interface CrewRow extends PersonRow, SortedRow {
  hangsTogether: number;
  lastTogetherAt: Date | null;
  hosting: HangMention | null;
}

function presentMention({ id, type, title, startsAt }: HangMention): HangMention {
  return { id, type, title, startsAt: new Date(startsAt).toISOString() };
}

export async function listCrew(
  context: Context,
  viewerId: string,
  query: CrewQuery,
): Promise<Page<CrewMember>> {
  const now = context.clock.now();
  const paging = pageBy({ by: 'u.search_name', id: 'u.id', type: 'text' }, query);
  const rows = await selectRows<CrewRow>(
    context.db,
    `WITH together AS MATERIALIZED (
       SELECT user_id, count(*), max(starts_at) AS latest FROM (${HANGS_TOGETHER}) hang GROUP BY user_id
     )
     SELECT u.id, u.display_name AS "displayName", u.photo_key AS "photoKey", ${paging.column},
       coalesce(together.count, 0)::int AS "hangsTogether",
       together.latest AS "lastTogetherAt",
       (${NEXT_HOSTED_HANG}) AS hosting
     FROM users u
     LEFT JOIN together ON together.user_id = u.id
     WHERE ${userInCrewOf('u', '$viewerId')} AND ${userVisibleTo('u', '$viewerId')} ${paging.tail}`,
    { viewerId, now, cutoff: expiryCutoff(now), ...positionBindings(query), ...paging.bind },
  );

  return toPage(rows, query, (row) => ({
    ...presentPerson(context, row),
    hangsTogether: row.hangsTogether,
    lastTogetherAt: row.lastTogetherAt?.toISOString() ?? null,
    hosting: row.hosting && presentMention(row.hosting),
  }));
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
  const rows = await selectRows<PersonRow & SortedRow & { metAt: HangMention }>(
    context.db,
    `SELECT u.id, u.display_name AS "displayName", u.photo_key AS "photoKey", met.hang AS "metAt", ${paging.column}
     FROM (
       SELECT DISTINCT ON (together.user_id) together.user_id, h.starts_at, ${HANG_MENTION} AS hang
       FROM (${HANGS_TOGETHER}) together JOIN hangs h ON h.id = together.hang_id
       WHERE ($hangId::uuid IS NULL OR h.id = $hangId) AND ${hangVisibleTo('h', '$viewerId')}
       ORDER BY together.user_id, h.starts_at DESC
     ) met
     JOIN users u ON u.id = met.user_id
     WHERE ${userVisibleTo('u', '$viewerId')} AND NOT ${userInCrewOf('u', '$viewerId')}
       AND u.id NOT IN (SELECT member_id FROM crew_dismissals WHERE owner_id = $viewerId)
     ${paging.tail}`,
    { viewerId, now: context.clock.now(), hangId: query.hangId ?? null, ...paging.bind },
  );
  return toPage(rows, query, (row) => ({
    ...presentPerson(context, row),
    metAt: presentMention(row.metAt),
  }));
}
