import { NEARBY_RADIUS_M } from '@stoopside/contract';
import type { BoardQuery, HangListQuery, HangSummary, HostedHangsQuery } from '@stoopside/contract';
import type { Page, PageQuery, Position } from '@stoopside/contract';
import type { Context } from '../../../context';
import { areaAround, communityInArea } from '../../../db/geography';
import { toPage } from '../../../db/paging';
import { requireMember } from '../../../policies/communities';
import {
  amongHangsOf,
  onBoardOf,
  onCommunityListOf,
  onNearbyBoardOf,
} from '../../../policies/hangLists';
import { hangUpcoming } from '../../../policies/hangStates';
import { hangVisibleNearby } from '../../../policies/hangVisibility';
import { hadTogether, requireRelation } from '../../../policies/people';
import { presentHangSummary } from '../../../presenters/hangs';
import { selectVisibleHangs, type HangFilter } from './visibleHangs';

async function listHangs(
  context: Context,
  viewerId: string,
  query: PageQuery,
  filter: HangFilter,
): Promise<Page<HangSummary>> {
  const now = context.clock.now();
  const rows = await selectVisibleHangs(context, viewerId, filter, query);
  return toPage(rows, query, (row) => presentHangSummary(context, row, now));
}

export function listMyBoard(
  context: Context,
  viewerId: string,
  query: BoardQuery,
): Promise<Page<HangSummary>> {
  return listHangs(context, viewerId, query, {
    where: `${onBoardOf('h', '$viewerId')} AND ($type::text IS NULL OR h.type = $type)`,
    bind: { type: query.type ?? null },
  });
}

export function listNearbyBoard(
  context: Context,
  viewerId: string,
  query: BoardQuery & Position,
): Promise<Page<HangSummary>> {
  const area = areaAround(query, NEARBY_RADIUS_M);
  return listHangs(context, viewerId, query, {
    visibility: hangVisibleNearby,
    where: `${onNearbyBoardOf('h', '$viewerId')} AND ${communityInArea('c', area)}
      AND ($type::text IS NULL OR h.type = $type)`,
    bind: { type: query.type ?? null, ...area },
    position: query,
  });
}

export function listMyHangs(
  context: Context,
  viewerId: string,
  query: HangListQuery,
): Promise<Page<HangSummary>> {
  return listHangs(context, viewerId, query, {
    where: amongHangsOf('h', '$viewerId', query.when),
    latestFirst: query.when === 'past',
  });
}

export async function listCommunityHangs(
  context: Context,
  viewerId: string,
  communityId: string,
  query: HangListQuery,
): Promise<Page<HangSummary>> {
  await requireMember(viewerId, communityId);
  return listHangs(context, viewerId, query, {
    where: `h.community_id = $communityId AND ${onCommunityListOf('h', '$viewerId', query.when)}`,
    bind: { communityId },
    latestFirst: query.when === 'past',
  });
}

export async function listHostedHangs(
  context: Context,
  viewerId: string,
  hostId: string,
  query: HostedHangsQuery,
): Promise<Page<HangSummary>> {
  await requireRelation(context, viewerId, hostId);
  return listHangs(context, viewerId, query, {
    where: `h.host_id = $hostId AND ${hangUpcoming('h', '$now')}`,
    bind: { hostId },
    position: query,
  });
}

export async function listHangsTogether(
  context: Context,
  viewerId: string,
  userId: string,
  query: PageQuery,
): Promise<Page<HangSummary>> {
  await requireRelation(context, viewerId, userId);
  return listHangs(context, viewerId, query, {
    where: hadTogether('$viewerId', '$userId', 'h'),
    bind: { userId },
    latestFirst: true,
  });
}
