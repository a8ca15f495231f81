import { NEARBY_RADIUS_M } from '@stoopside/contract';
import type {
  BoardQuery,
  HangListQuery,
  HangSummary,
  Page,
  PageQuery,
  Position,
} from '@stoopside/contract';
import type { Context } from '../../../context';
import { areaAround, communityInArea, distanceTo } from '../../../db/geography';
import { pageBy, toPage, type SortedRow } from '../../../db/paging';
import { selectWideRows, type Bindings } from '../../../db/sql';
import { requireMember } from '../../../policies/communities';
import { expiryCutoff, participantInvolved } from '../../../policies/hangStates';
import { hangInCommunityOf } from '../../../policies/hangVisibility';
import { presentHangSummary } from '../../../presenters/hangs';
import { viewAt, type HangView } from '../../../presenters/hangView';
import { FROM_VISIBLE_HANGS, HANG_VIEW_COLUMNS } from './view';

const IS_UPCOMING = `(h.starts_at > $cutoff AND h.status NOT IN ('cancelled', 'expired'))`;
const IS_ON_BOARD = `h.status = 'open' AND h.starts_at > $cutoff AND ($type::text IS NULL OR h.type = $type)`;
const IS_IN_MY_COMMUNITY = hangInCommunityOf('h', '$viewerId');

interface Selection {
  where: string;
  bind?: Bindings;
  latestFirst?: boolean;
}

async function listHangs(
  context: Context,
  viewerId: string,
  query: PageQuery,
  selection: Selection,
): Promise<Page<HangSummary>> {
  const now = context.clock.now();
  const paging = pageBy(
    { by: 'h.starts_at', id: 'h.id', type: 'timestamptz', descending: selection.latestFirst },
    query,
  );
  const rows = await selectWideRows<HangView & SortedRow>(
    context.db,
    // The page is picked first, so that no column is worked out for a hang that is not on it.
    `SELECT ${HANG_VIEW_COLUMNS}, ${paging.column}
     FROM (SELECT h.* ${FROM_VISIBLE_HANGS} AND ${selection.where} ${paging.tail}) h
     JOIN communities c ON c.id = h.community_id
     ${paging.order}`,
    {
      viewerId,
      lat: null,
      lng: null,
      cutoff: expiryCutoff(now),
      ...selection.bind,
      ...paging.bind,
    },
  );
  return toPage(rows, query, (row) => presentHangSummary(context, viewAt(row, now), viewerId, now));
}

export function listMyBoard(
  context: Context,
  viewerId: string,
  query: BoardQuery,
): Promise<Page<HangSummary>> {
  return listHangs(context, viewerId, query, {
    where: `${IS_ON_BOARD} AND ${IS_IN_MY_COMMUNITY}`,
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
    where: `${IS_ON_BOARD} AND h.show_nearby AND NOT ${IS_IN_MY_COMMUNITY}
      AND ${communityInArea('c', area)} AND ${distanceTo('c')} <= ${NEARBY_RADIUS_M}`,
    bind: { type: query.type ?? null, lat: query.lat, lng: query.lng, ...area },
  });
}

/** Upcoming hangs include those asked for, waited for and invited to; past ones need a seat. */
export function listMyHangs(
  context: Context,
  viewerId: string,
  query: HangListQuery,
): Promise<Page<HangSummary>> {
  const isPast = query.when === 'past';
  const myPart = isPast ? `p.state = 'joined'` : participantInvolved('p');
  return listHangs(context, viewerId, query, {
    where: `${isPast ? 'NOT' : ''} ${IS_UPCOMING}
      AND h.id IN (SELECT p.hang_id FROM hang_participants p WHERE p.user_id = $viewerId AND ${myPart})`,
    latestFirst: isPast,
  });
}

export async function listCommunityHangs(
  context: Context,
  viewerId: string,
  communityId: string,
  query: HangListQuery,
): Promise<Page<HangSummary>> {
  await requireMember(viewerId, communityId);
  const isPast = query.when === 'past';
  return listHangs(context, viewerId, query, {
    where: `${isPast ? 'NOT' : ''} ${IS_UPCOMING} AND h.community_id = $communityId`,
    bind: { communityId },
    latestFirst: isPast,
  });
}
