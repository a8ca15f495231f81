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
  hangVisibleTo,
  placeVisibleTo,
} from '../../../policies/hangVisibility';
import type { HangRow } from '../../../presenters/hangs';

const PEOPLE_ON_A_CARD = 3;

export interface HangFilter {
  /** An SQL condition on the hang `h` and its community `c`. */
  where: string;
  bind?: Bindings;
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
       WHERE ${hangVisibleTo('h', '$viewerId', distanceTo('c'))} AND ${filter.where} ${paging.tail}
     )
     SELECT h.id, h.community_id AS "communityId", h.community_name AS "communityName",
       h.host_id AS "hostId", h.type, h.title, h.note, h.starts_at AS "startsAt",
       h.time_options AS "timeOptions", h.place_text AS "placeText", h.cap,
       h.show_nearby AS "showNearby", h.invite_only AS "inviteOnly", h.status,
       h.chat_id AS "chatId", h.created_at AS "createdAt", h.distance_m AS "distanceM",
       ${hangRepeats('h')} AS weekly,
       h.host_id = $viewerId AS "isHost",
       ${hangInCommunityOf('h', '$viewerId')} AS "isMember",
       ${placeVisibleTo('h', '$viewerId')} AS "seesPlace",
       me.state AS "myState", me.left_reason AS "myLeftReason",
       me.invited_at IS NOT NULL AND NOT me.excluded AS "wasInvited",
       (me.confirmation = 'asked') IS TRUE AS "isAskedToConfirm",
       counts.*,
       (
         SELECT json_agg(person) FROM (
           SELECT u.id, u.display_name AS "displayName", u.photo_key AS "photoKey",
             p.arrival, p.available_times AS "availableTimes"
           FROM hang_participants p JOIN users u ON u.id = p.user_id
           WHERE p.hang_id = h.id AND (p.state = 'joined' OR p.available_times IS NOT NULL)
             AND NOT ${hiddenFrom('$viewerId', 'p.user_id')}
           ORDER BY p.turn
           LIMIT CASE WHEN h.time_options IS NULL THEN ${PEOPLE_ON_A_CARD} END
         ) person
       ) AS people,
       ${paging.column}
     FROM page h
     LEFT JOIN hang_participants me ON me.hang_id = h.id AND me.user_id = $viewerId
     CROSS JOIN LATERAL (
       SELECT count(*) FILTER (WHERE state = 'joined') AS "joinedCount",
         count(*) FILTER (WHERE state = 'joined' AND user_id IN (
           SELECT member_id FROM crew_links WHERE owner_id = $viewerId
         )) AS "crewCount",
         count(*) FILTER (WHERE state = 'requested') AS "requestCount",
         count(*) FILTER (WHERE state = 'waitlisted' AND turn <= me.turn) AS "myWaitlistPlace"
       FROM hang_participants WHERE hang_id = h.id
     ) counts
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
