import { foldForSearch } from '@stoopside/contract';
import type {
  Account,
  CommonGround,
  Connection,
  ConnectionsQuery,
  Page,
  Person,
  Profile,
} from '@stoopside/contract';
import type { Context } from '../../context';
import { User } from '../../db/models';
import { pageBy, toPage, type SortedRow } from '../../db/paging';
import { selectRows } from '../../db/sql';
import { participantBarsInvitation } from '../../policies/hangStates';
import { userAdmissibleTo } from '../../policies/hangVisibility';
import {
  CONNECTIONS,
  HANGS_TOGETHER,
  mayMessage,
  personNotFound,
  requireRelation,
  userInCrewOf,
  userVisibleTo,
} from '../../policies/people';
import { presentAccount, presentPerson, type PersonRow } from '../../presenters/people';

interface AcquaintanceRow extends PersonRow, Omit<CommonGround, 'lastTogetherAt'> {
  bio: string | null;
  lastTogetherAt: Date | null;
}

const ACQUAINTANCES = `
  SELECT u.id, u.display_name AS "displayName", u.photo_key AS "photoKey", u.bio,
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
    SELECT user_id, count(*), max(starts_at) AS latest
    FROM (${HANGS_TOGETHER}) hang
    WHERE user_id = ANY($userIds)
    GROUP BY user_id
  ) together ON together.user_id = u.id
  WHERE u.id = ANY($userIds) AND ${userVisibleTo('u', '$viewerId')}`;

export type Acquaintance = Person & CommonGround & { bio: string | null };

/** These people, each with what they have in common with the viewer. */
export async function findAcquaintances(
  context: Context,
  viewerId: string,
  userIds: string[],
): Promise<Acquaintance[]> {
  const now = context.clock.now();
  const rows = await selectRows<AcquaintanceRow>(context.db, ACQUAINTANCES, {
    viewerId,
    userIds,
    now,
  });
  return rows.map((row) => ({
    ...presentPerson(context, row),
    bio: row.bio,
    inCrew: row.inCrew,
    sharedCommunities: row.sharedCommunities,
    hangsTogether: row.hangsTogether,
    lastTogetherAt: row.lastTogetherAt?.toISOString() ?? null,
  }));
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

export async function getAccount(context: Context, userId: string): Promise<Account> {
  return presentAccount(context, await User.findByPk(userId, { rejectOnEmpty: true }));
}

const CREW_FIRST_THEN_NAME = `(CASE WHEN ${userInCrewOf('u', '$viewerId')} THEN 'a' ELSE 'b' END || u.search_name)`;

/** True if `$viewerId` hosts `$hangId`, and cannot invite the `users` row `u` to it. */
const CANNOT_BE_INVITED = `EXISTS (
  SELECT FROM hangs h
  LEFT JOIN hang_participants p ON p.hang_id = h.id AND p.user_id = u.id
  WHERE h.id = $hangId AND h.host_id = $viewerId
    AND (${participantBarsInvitation('p')} OR NOT ${userAdmissibleTo('u', 'h')})
)`;

/** True if the `users` row `u` has a seat in `$guestsOf`, and `$viewerId` hosts that hang. */
const IS_MY_GUEST = `EXISTS (
  SELECT FROM hangs h JOIN hang_participants p ON p.hang_id = h.id
  WHERE h.id = $guestsOf AND h.host_id = $viewerId
    AND p.user_id = u.id AND p.state = 'joined' AND ${userAdmissibleTo('u', 'h')}
)`;

export async function listConnections(
  context: Context,
  viewerId: string,
  query: ConnectionsQuery,
): Promise<Page<Connection>> {
  const paging = pageBy({ by: CREW_FIRST_THEN_NAME, id: 'u.id', type: 'text' }, query);
  const rows = await selectRows<PersonRow & SortedRow & { inCrew: boolean }>(
    context.db,
    `SELECT u.id, u.display_name AS "displayName", u.photo_key AS "photoKey", ${userInCrewOf('u', '$viewerId')} AS "inCrew", ${paging.column}
     FROM users u
     WHERE u.id IN (${CONNECTIONS}) AND ${userVisibleTo('u', '$viewerId')}
       AND strpos(u.search_name, $search) > 0 AND NOT ${CANNOT_BE_INVITED}
       AND ($guestsOf::uuid IS NULL OR ${IS_MY_GUEST})
     ${paging.tail}`,
    {
      viewerId,
      hangId: query.hangId ?? null,
      guestsOf: query.guestsOf ?? null,
      search: foldForSearch(query.search ?? ''),
      ...paging.bind,
    },
  );
  return toPage(rows, query, (row) => ({ ...presentPerson(context, row), inCrew: row.inCrew }));
}
