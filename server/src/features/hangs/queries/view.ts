import { distanceTo } from '../../../db/geography';
import { isoTime } from '../../../db/sql';
import { hiddenFrom } from '../../../policies/blocks';
import { hangVisibleTo, placeVisibleTo } from '../../../policies/hangVisibility';
import { userInCrewOf } from '../../../policies/people';

const PEOPLE = `
  SELECT u.id, u.display_name AS "displayName", u.photo_key AS "photoKey", p.state, p.arrival, p.note,
    ${userInCrewOf('u', '$viewerId')} AS "inCrew",
    ${hiddenFrom('$viewerId', 'u.id')} AS hidden
  FROM hang_participants p JOIN users u ON u.id = p.user_id
  WHERE p.hang_id = h.id
    AND (p.state IN ('joined', 'waitlisted') OR $viewerId IN (p.user_id, h.host_id))
  ORDER BY p.turn`;

export const HANG_VIEW_COLUMNS = `
  h.id, h.community_id AS "communityId", h.host_id AS "hostId", h.type, h.title, h.note,
  h.place_text AS "placeText", h.cap, h.show_nearby AS "showNearby", h.status, h.chat_id AS "chatId",
  ${isoTime('h.starts_at')} AS "startsAt",
  ${isoTime('h.created_at')} AS "createdAt",
  c.name AS "communityName",
  ${placeVisibleTo('h', '$viewerId')} AS "seesPlace",
  ${distanceTo('c')} AS "distanceM",
  (SELECT json_agg(person) FROM (${PEOPLE}) person) AS people`;

/** Takes `$viewerId`, and their `$lat` and `$lng`, which may be null. More conditions can follow. */
export const FROM_VISIBLE_HANGS = `
  FROM hangs h JOIN communities c ON c.id = h.community_id
  WHERE ${hangVisibleTo('h', '$viewerId', distanceTo('c'))}`;
