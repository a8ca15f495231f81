import type {
  Area,
  Community,
  Member,
  MembersQuery,
  MyCommunity,
  NearbyCommunity,
  Page,
  PageQuery,
  Position,
  Role,
} from '@stoopside/contract';
import type { Context } from '../../context';
import { areaAround, communityInArea, distanceTo } from '../../db/geography';
import { Chat } from '../../db/models';
import { pageBy, toPage, type SortedRow } from '../../db/paging';
import { selectRow, selectRows } from '../../db/sql';
import { assertAdmin, communityNotFound, requireMember } from '../../policies/communities';
import { userVisibleTo } from '../../policies/people';
import { presentCommunity, type CommunityRow } from '../../presenters/communities';
import { presentPerson, type PersonRow } from '../../presenters/people';
import { UNREAD_COUNT } from '../chats/queries/chats';

const NEAREST_LIST_RADIUS_M = 50_000;

const COMMUNITY_COLUMNS = `
  c.id, c.name, c.place_type AS "placeType", c.lat, c.lng, c.radius_m AS "radiusM",
  c.join_policy AS "joinPolicy", c.created_at AS "createdAt",
  mine.role AS "myRole", mine.status AS "myStatus", chat.id AS "chatId",
  mine.notify_new_hangs AS "notifyNewHangs", mine.show_nearby AS "myShowNearby",
  (
    SELECT count(*)::int FROM reports
    WHERE community_id = c.id AND status = 'open' AND target_user_id <> $viewerId
  ) AS "openReportCount",
  (SELECT count(*)::int FROM memberships WHERE community_id = c.id AND status = 'active') AS "memberCount"`;

const FROM_COMMUNITIES = `
  FROM communities c
  LEFT JOIN memberships mine ON mine.community_id = c.id AND mine.user_id = $viewerId
  LEFT JOIN chats chat ON chat.community_id = mine.community_id AND chat.kind = 'community'
  WHERE c.deleted_at IS NULL`;

type ListedRow = CommunityRow & SortedRow;

export function getCommunityChat(communityId: string): Promise<Chat> {
  return Chat.findOne({ where: { kind: 'community', communityId }, rejectOnEmpty: true });
}

export async function getCommunity(
  context: Context,
  viewerId: string,
  id: string,
): Promise<Community> {
  const sql = `SELECT ${COMMUNITY_COLUMNS} ${FROM_COMMUNITIES} AND c.id = $id`;
  const row = await selectRow<CommunityRow>(context.db, sql, { viewerId, id });
  if (!row) throw communityNotFound();
  return presentCommunity(row);
}

export async function listMyCommunities(
  context: Context,
  viewerId: string,
  query: PageQuery,
): Promise<Page<MyCommunity>> {
  const paging = pageBy({ by: 'lower(c.name)', id: 'c.id', type: 'text' }, query);
  const rows = await selectRows<ListedRow & { unreadCount: number }>(
    context.db,
    `SELECT ${COMMUNITY_COLUMNS}, ${UNREAD_COUNT} AS "unreadCount", ${paging.column}
     ${FROM_COMMUNITIES} AND mine.status = 'active' ${paging.tail}`,
    { viewerId, ...paging.bind },
  );
  return toPage(rows, query, (row) => ({ ...presentCommunity(row), unreadCount: row.unreadCount }));
}

/** Ids are random, so in their order each page is an even sample of a crowded area. */
export async function listCommunitiesIn(
  context: Context,
  viewerId: string,
  query: PageQuery & Area,
): Promise<Page<Community>> {
  const { north, south, east, west } = query;
  const paging = pageBy({ by: 'c.id', id: 'c.id', type: 'uuid' }, query);
  const rows = await selectRows<ListedRow>(
    context.db,
    `SELECT ${COMMUNITY_COLUMNS}, ${paging.column} ${FROM_COMMUNITIES} AND ${communityInArea('c', query)} ${paging.tail}`,
    { viewerId, north, south, east, west, ...paging.bind },
  );
  return toPage(rows, query, presentCommunity);
}

export async function listNearestCommunities(
  context: Context,
  viewerId: string,
  query: PageQuery & Position,
): Promise<Page<NearbyCommunity>> {
  const area = areaAround(query, NEAREST_LIST_RADIUS_M);
  const paging = pageBy({ by: distanceTo('c'), id: 'c.id', type: 'float8' }, query);
  const rows = await selectRows<ListedRow & { sortValue: number }>(
    context.db,
    `SELECT ${COMMUNITY_COLUMNS}, ${paging.column} ${FROM_COMMUNITIES}
       AND ${communityInArea('c', area)} AND ${distanceTo('c')} <= ${NEAREST_LIST_RADIUS_M} ${paging.tail}`,
    { viewerId, lat: query.lat, lng: query.lng, ...area, ...paging.bind },
  );
  return toPage(rows, query, (row) => ({
    ...presentCommunity(row),
    distanceM: Math.round(row.sortValue),
  }));
}

/** An admin's tools ignore blocks, or blocking the admin would hide a member from moderation. */
export async function listMembers(
  context: Context,
  viewerId: string,
  communityId: string,
  query: MembersQuery,
): Promise<Page<Member>> {
  if (query.moderation) await assertAdmin(viewerId, communityId);
  else await requireMember(viewerId, communityId);

  const paging = pageBy({ by: 'u.search_name', id: 'u.id', type: 'text' }, query);
  const rows = await selectRows<PersonRow & SortedRow & { role: Role }>(
    context.db,
    `SELECT u.id, u.display_name AS "displayName", u.photo_key AS "photoKey", member.role, ${paging.column}
     FROM memberships member JOIN users u ON u.id = member.user_id
     WHERE member.community_id = $communityId AND member.status = 'active'
       AND ($moderation OR ${userVisibleTo('u', '$viewerId')}) ${paging.tail}`,
    { viewerId, communityId, moderation: query.moderation, ...paging.bind },
  );
  return toPage(rows, query, (row) => ({ ...presentPerson(context, row), role: row.role }));
}
