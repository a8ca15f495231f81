import type { Connection, ConnectionsQuery, Page, Profile } from '@stoopside/contract';
import type { Context } from '../../context';
import { pageBy, toPage, type SortedRow } from '../../db/paging';
import { searchPattern } from '../../db/search';
import { selectRows } from '../../db/sql';
import {
  participantToInviteAgain,
  userInvitableIn,
  userInvitableTo,
} from '../../policies/hangInvitations';
import { userAdmissibleTo } from '../../policies/hangVisibility';
import {
  hadTogether,
  mayMessage,
  personNotFound,
  requireRelation,
  userConnectedTo,
  userInCrewOf,
  userVisibleTo,
} from '../../policies/people';
import {
  presentAcquaintance,
  presentConnection,
  type Acquaintance,
  type AcquaintanceRow,
  type ConnectionRow,
} from '../../presenters/crew';

/** These people, each with what they have in common with the viewer. */
export async function findAcquaintances(
  context: Context,
  viewerId: string,
  userIds: string[],
): Promise<Acquaintance[]> {
  const rows = await selectRows<AcquaintanceRow>(
    context.db,
    `SELECT u.id, u.display_name AS "displayName", u.photo_key AS "photoKey", u.bio,
       ${userInCrewOf('u', '$viewerId')} AS "inCrew",
       coalesce(together.count, 0)::int AS "hangsTogether",
       together.latest AS "lastTogetherAt",
       (
         SELECT coalesce(json_agg(json_build_object('id', c.id, 'name', c.name) ORDER BY c.name), '[]')
         FROM memberships mine
         JOIN memberships theirs USING (community_id)
         JOIN communities c ON c.id = community_id
         WHERE mine.user_id = $viewerId AND mine.status = 'active'
           AND theirs.user_id = u.id AND theirs.status = 'active'
       ) AS "sharedCommunities"
     FROM users u
     LEFT JOIN (
       SELECT p.user_id, count(*), max(h.starts_at) AS latest
       FROM hang_participants p JOIN hangs h ON h.id = p.hang_id
       WHERE p.user_id = ANY($userIds) AND ${hadTogether('$viewerId', 'p.user_id', 'h')}
       GROUP BY p.user_id
     ) together ON together.user_id = u.id
     WHERE u.id = ANY($userIds) AND ${userVisibleTo('u', '$viewerId')}`,
    { viewerId, userIds, now: context.clock.now() },
  );
  return rows.map((row) => presentAcquaintance(context, row));
}

export async function getProfile(
  context: Context,
  viewerId: string,
  userId: string,
): Promise<Profile> {
  const relation = await requireRelation(context, viewerId, userId);
  const [person] = await findAcquaintances(context, viewerId, [userId]);
  if (!person) throw personNotFound();

  const isOther = userId !== viewerId;
  const can = {
    message: mayMessage(relation),
    addToCrew: relation.isConnected,
    report: isOther,
    block: isOther,
  };
  return { ...person, can };
}

/** The filters reveal nothing about a hang or a community that is not the viewer's own. */
export async function listConnections(
  context: Context,
  viewerId: string,
  query: ConnectionsQuery,
): Promise<Page<Connection>> {
  const inCrew = userInCrewOf('u', '$viewerId');
  const crewFirstThenName = `(CASE WHEN ${inCrew} THEN 'a' ELSE 'b' END || u.search_name)`;
  const paging = pageBy({ by: crewFirstThenName, id: 'u.id', type: 'text' }, query);
  const rows = await selectRows<ConnectionRow & SortedRow>(
    context.db,
    `SELECT u.id, u.display_name AS "displayName", u.photo_key AS "photoKey",
       ${inCrew} AS "inCrew", ${paging.column}
     FROM users u
     LEFT JOIN hangs h ON h.id = $hangId AND h.host_id = $viewerId
     WHERE ${userConnectedTo('u', '$viewerId')} AND ${userVisibleTo('u', '$viewerId')}
       AND u.search_name LIKE $search
       AND (h.id IS NULL OR ${userInvitableTo('u', 'h')})
       AND ($communityId::uuid IS NULL OR EXISTS (
         SELECT FROM memberships own
         WHERE own.community_id = $communityId AND own.user_id = $viewerId AND own.status = 'active'
           AND ${userInvitableIn('u', '$communityId', '$viewerId')}
       ))
       AND ($guestsOf::uuid IS NULL OR EXISTS (
         SELECT FROM hangs earlier JOIN hang_participants seat ON seat.hang_id = earlier.id
         WHERE earlier.id = $guestsOf AND earlier.host_id = $viewerId
           AND seat.user_id = u.id AND ${participantToInviteAgain('seat', 'earlier')} AND ${userAdmissibleTo('u', 'earlier')}
       ))
     ${paging.tail}`,
    {
      viewerId,
      now: context.clock.now(),
      communityId: query.communityId ?? null,
      hangId: query.hangId ?? null,
      guestsOf: query.guestsOf ?? null,
      search: searchPattern(query.search),
      ...paging.bind,
    },
  );
  return toPage(rows, query, (row) => presentConnection(context, row));
}
