import type { PageQuery, Position } from '@stoopside/contract';
import type { Context } from '../../../context';
import { distanceTo, positionBindings } from '../../../db/geography';
import { pageBy, type SortedRow } from '../../../db/paging';
import { selectWideRows, type Bindings } from '../../../db/sql';
import { hiddenFrom } from '../../../policies/blocks';
import { hangRepeats } from '../../../policies/hangStates';
import {
  hangInCommunityOf,
  hangNotFound,
  type hangVisibleNearby,
  hangVisibleTo,
  placeVisibleTo,
} from '../../../policies/hangVisibility';
import type { HangRow } from '../../../presenters/hangs';

const PEOPLE_ON_A_CARD = 3;

export interface HangFilter {
  /** An SQL condition on the hang `h` and its community `c`. */
  where: string;
  bind?: Bindings;
  /** A narrower rule in place of `hangVisibleTo`, where that spares PostgreSQL the other cases. */
  visibility?: typeof hangVisibleNearby;
  /** Where the viewer is, which lets them see hangs nearby. */
  position?: Partial<Position>;
  latestFirst?: boolean;
}

/** The one statement behind every list of hangs, the detail and each command. */
export function selectVisibleHangs(
  context: Context,
  viewerId: string,
  filter: HangFilter,
  page: PageQuery,
): Promise<(HangRow & SortedRow)[]> {
  const { visibility = hangVisibleTo } = filter;
  const paging = pageBy(
    { by: 'h.starts_at', id: 'h.id', type: 'timestamptz', descending: filter.latestFirst },
    page,
  );
  return selectWideRows(
    context.db,
    // The page is picked first, so that no column is worked out for a hang that is not on it.
    `WITH page AS (
       SELECT h.*, c.name AS community_name, ${distanceTo('c')} AS distance_m
       FROM hangs h JOIN communities c ON c.id = h.community_id
       WHERE ${visibility('h', '$viewerId', distanceTo('c'))} AND ${filter.where} ${paging.tail}
     )
     SELECT h.id, h.community_id AS "communityId", h.community_name AS "communityName",
       h.host_id AS "hostId", h.type, h.title, h.note, h.starts_at AS "startsAt",
       h.time_options AS "timeOptions", h.place_text AS "placeText", h.cap,
       h.show_nearby AS "showNearby", h.invite_only AS "inviteOnly", h.status,
       h.chat_id AS "chatId", h.created_at AS "createdAt", h.distance_m AS "distanceM",
       ${hangRepeats('h')} AS weekly,
       h.host_id = $viewerId AS "isHost",
       ${hangInCommunityOf('h', '$viewerId')} AS "isMember",
       ${placeVisibleTo('h', '$viewerId', 'participants.my_state')} AS "seesPlace",
       participants.me, array_position(participants.waitlist, $viewerId) AS "waitlistPlace",
       participants.joined AS "joinedCount", participants.in_crew AS "crewCount",
       participants.requested AS "requestCount",
       CASE WHEN h.time_options IS NULL
         THEN participants.shown[:${PEOPLE_ON_A_CARD}] ELSE participants.shown
       END AS people,
       ${paging.column}
     FROM page h, LATERAL (
       SELECT count(*) FILTER (WHERE state = 'joined') AS joined,
         count(*) FILTER (WHERE state = 'joined' AND user_id IN (
           SELECT member_id FROM crew_links WHERE owner_id = $viewerId
         )) AS in_crew,
         count(*) FILTER (WHERE state = 'requested') AS requested,
         array_agg(user_id) FILTER (WHERE state = 'waitlisted') AS waitlist,
         min(state) FILTER (WHERE user_id = $viewerId) AS my_state,
         json_agg(json_build_object(
           'state', state, 'leftReason', left_reason, 'confirmation', confirmation,
           'wasInvited', invited_at IS NOT NULL AND NOT excluded
         )) FILTER (WHERE user_id = $viewerId) -> 0 AS me,
         array_agg((
           SELECT person FROM (
             SELECT id, display_name AS "displayName", photo_key AS "photoKey",
               deleted_at IS NOT NULL AS "isDeleted",
               p.arrival, p.available_times AS "availableTimes"
             FROM users WHERE id = p.user_id
           ) person
         )) FILTER (
           WHERE (state = 'joined' OR available_times IS NOT NULL)
             AND NOT ${hiddenFrom('$viewerId', 'p.user_id')}
         ) AS shown
       FROM (SELECT * FROM hang_participants WHERE hang_id = h.id ORDER BY turn) p
     ) participants
     ${paging.order}`,
    {
      viewerId,
      now: context.clock.now(),
      ...positionBindings(filter.position),
      ...filter.bind,
      ...paging.bind,
    },
  );
}

/** Who asks for which hang. An outsider needs a position near it. */
export interface HangLookup {
  userId: string;
  hangId: string;
  position?: Partial<Position>;
}

export async function requireVisibleHang(
  context: Context,
  { userId, hangId, position }: HangLookup,
): Promise<HangRow> {
  const filter = { where: 'h.id = $hangId', bind: { hangId }, position };
  const [row] = await selectVisibleHangs(context, userId, filter, { limit: 1 });
  if (!row) throw hangNotFound();
  return row;
}
