import { metersBetween } from '@stoopside/contract';
import type {
  Area,
  Community,
  MyCommunity,
  NearbyCommunity,
  Page,
  PageQuery,
  Position,
} from '@stoopside/contract';
import type { Context } from '../../../context';
import { areaAround, communityInArea, distanceTo } from '../../../db/geography';
import { Chat } from '../../../db/models';
import { pageBy, toPage, type SortedRow } from '../../../db/paging';
import { selectRows } from '../../../db/sql';
import { communityNotFound } from '../../../policies/communities';
import { reportReadableBy } from '../../../policies/reports';
import { presentCommunity, type CommunityRow } from '../../../presenters/communities';
import { countUnread } from '../../chats/queries/unread';

const NEAREST_LIST_RADIUS_M = 50_000;

const COMMUNITIES = `
  SELECT c.id, c.name, c.place_type AS "placeType", c.lat, c.lng, c.radius_m AS "radiusM",
    c.join_policy AS "joinPolicy", c.created_at AS "createdAt", chat.id AS "chatId",
    mine.role AS "myRole", mine.status AS "myStatus",
    mine.notify_new_hangs AS "notifyNewHangs", mine.show_nearby AS "myShowNearby",
    (
      SELECT count(*)::int FROM memberships WHERE community_id = c.id AND status = 'active'
    ) AS "memberCount",
    (
      SELECT count(*)::int FROM reports r
      WHERE r.community_id = c.id AND r.status = 'open' AND ${reportReadableBy('r', '$viewerId')}
    ) AS "openReportCount"
  FROM communities c
  LEFT JOIN memberships mine ON mine.community_id = c.id AND mine.user_id = $viewerId
  LEFT JOIN chats chat ON chat.community_id = mine.community_id AND chat.kind = 'community'
  WHERE c.id = ANY($ids) AND c.deleted_at IS NULL
  ORDER BY array_position($ids, c.id)`;

async function findCommunities(
  context: Context,
  viewerId: string,
  ids: string[],
): Promise<Community[]> {
  const rows = await selectRows<CommunityRow>(context.db, COMMUNITIES, { viewerId, ids });
  return rows.map(presentCommunity);
}

export async function getCommunity(
  context: Context,
  viewerId: string,
  id: string,
): Promise<Community> {
  const [community] = await findCommunities(context, viewerId, [id]);
  if (!community) throw communityNotFound();
  return community;
}

export function getCommunityChat(communityId: string): Promise<Chat> {
  return Chat.findOne({ where: { kind: 'community', communityId }, rejectOnEmpty: true });
}

export async function listMyCommunities(
  context: Context,
  viewerId: string,
  query: PageQuery,
): Promise<Page<MyCommunity>> {
  const paging = pageBy({ by: 'lower(c.name)', id: 'c.id', type: 'text' }, query);
  const rows = await selectRows<SortedRow & { chatId: string }>(
    context.db,
    `SELECT c.id, chat.id AS "chatId", ${paging.column}
     FROM memberships mine
     JOIN communities c ON c.id = mine.community_id
     JOIN chats chat ON chat.community_id = c.id AND chat.kind = 'community'
     WHERE mine.user_id = $viewerId AND mine.status = 'active' ${paging.tail}`,
    { viewerId, ...paging.bind },
  );
  const { items: ids, nextCursor } = toPage(rows, query, (row) => row.id);

  const chatIds = rows.map((row) => row.chatId);
  const [communities, unreadCounts] = await Promise.all([
    findCommunities(context, viewerId, ids),
    countUnread(context, viewerId, chatIds),
  ]);
  const items = communities.map((community) => ({
    ...community,
    unreadCount: unreadCounts.get(community.chatId ?? '') ?? 0,
  }));
  return { items, nextCursor };
}

/** Sorted by id, which is random, so that the first page of a crowded area is an even sample. */
export async function listCommunitiesIn(
  context: Context,
  viewerId: string,
  query: PageQuery & Area,
): Promise<Page<Community>> {
  const { north, south, east, west } = query;
  const paging = pageBy({ by: 'c.id', id: 'c.id', type: 'uuid' }, query);
  const rows = await selectRows<SortedRow>(
    context.db,
    `SELECT c.id, ${paging.column} FROM communities c
     WHERE c.deleted_at IS NULL AND ${communityInArea('c', query)} ${paging.tail}`,
    { north, south, east, west, ...paging.bind },
  );
  const { items: ids, nextCursor } = toPage(rows, query, (row) => row.id);
  return { items: await findCommunities(context, viewerId, ids), nextCursor };
}

export async function listNearestCommunities(
  context: Context,
  viewerId: string,
  query: PageQuery & Position,
): Promise<Page<NearbyCommunity>> {
  const area = areaAround(query, NEAREST_LIST_RADIUS_M);
  const paging = pageBy({ by: distanceTo('c'), id: 'c.id', type: 'float8' }, query);
  const rows = await selectRows<SortedRow>(
    context.db,
    `SELECT c.id, ${paging.column} FROM communities c
     WHERE c.deleted_at IS NULL AND ${communityInArea('c', area)}
       AND ${distanceTo('c')} <= ${NEAREST_LIST_RADIUS_M} ${paging.tail}`,
    { lat: query.lat, lng: query.lng, ...area, ...paging.bind },
  );
  const { items: ids, nextCursor } = toPage(rows, query, (row) => row.id);

  const communities = await findCommunities(context, viewerId, ids);
  const items = communities.map((community) => ({
    ...community,
    distanceM: Math.round(metersBetween(query, community)),
  }));
  return { items, nextCursor };
}
