/** Which updates a person may see. The list, the notification and the e-mail all ask here. */
import type { CommunityName, ParticipantState } from '@stoopside/contract';
import type { Context } from '../context';
import type { Hang, Update, User } from '../db/models';
import { selectIds, selectRows } from '../db/sql';
import { hiddenFrom } from './blocks';
import { hangExpired, hangRepeats } from './hangStates';
import { hangVisibleTo, placeVisibleTo, seatedOrInvited, userAdmissibleTo } from './hangVisibility';

/** An update's hang as it is now, and how much of it the update's reader may see. */
export interface UpdateHang extends Pick<
  Hang,
  'id' | 'communityId' | 'title' | 'type' | 'status' | 'chatId'
> {
  startsAt: string;
  isWeekly: boolean;
  isFindingTime: boolean;
  hasExpiredSinceUpdate: boolean;
  readerState: ParticipantState | null;
  isVisible: boolean;
  isPlaceVisible: boolean;
  areAnnouncementsVisible: boolean;
}

export interface UpdateRow
  extends
    Pick<Update, 'id' | 'userId' | 'kind' | 'change' | 'details' | 'read' | 'createdAt'>,
    Pick<User, 'timeZone' | 'notificationsEnabled'> {
  actor: Pick<User, 'id' | 'displayName' | 'photoKey'> | null;
  hang: UpdateHang | null;
  community: CommunityName | null;
}

/** Admins hear of a removed member's return across a block, or blocking them would hide it. */
function actorVisibleTo(update: string, readerId: string): string {
  return `(${update}.actor_id IS NULL
    OR ${update}.details @> '{"isReturn": true}'
    OR NOT ${hiddenFrom(readerId, `${update}.actor_id`)})`;
}

/**
 * `hang` is the update's hang, if it has one, and `reader` its user. The news that someone has lost
 * a community or a private hang stays visible to them.
 */
export function updateVisibleTo(update: string, hang: string, reader: string): string {
  return `(NOT ${update}.replaced AND ${actorVisibleTo(update, `${reader}.id`)} AND CASE
    WHEN ${update}.kind IN ('removed', 'declined', 'invitation_withdrawn')
      THEN ${userAdmissibleTo(reader, hang)}
    WHEN ${update}.hang_id IS NOT NULL THEN ${hangVisibleTo(hang, `${reader}.id`)}
    WHEN ${update}.kind = 'removed_from_community' THEN true
    ELSE EXISTS (
      SELECT FROM memberships
      WHERE community_id = ${update}.community_id AND user_id = ${reader}.id
        AND status = 'active' AND role = 'admin'
    )
  END)`;
}

const VISIBLE_UPDATES = `
  SELECT up.id, up.user_id AS "userId", up.kind, up.change, up.details, up.read,
    up.created_at AS "createdAt",
    reader.time_zone AS "timeZone", reader.notifications_enabled AS "notificationsEnabled",
    (
      SELECT json_build_object('id', id, 'displayName', display_name, 'photoKey', photo_key)
      FROM users WHERE id = up.actor_id
    ) AS actor,
    (
      SELECT json_build_object('id', id, 'name', name) FROM communities WHERE id = up.community_id
    ) AS community,
    CASE WHEN h.id IS NOT NULL THEN json_build_object(
      'id', h.id, 'communityId', h.community_id, 'title', h.title, 'type', h.type,
      'status', h.status, 'startsAt', h.starts_at, 'chatId', h.chat_id,
      'isWeekly', ${hangRepeats('h')},
      'isFindingTime', h.time_options IS NOT NULL,
      'hasExpiredSinceUpdate', ${hangExpired('h', '$now')} AND NOT ${hangExpired('h', 'up.created_at')},
      'readerState', part.state,
      'isVisible', ${hangVisibleTo('h', 'reader.id')} IS TRUE,
      'isPlaceVisible', ${placeVisibleTo('h', 'reader.id', 'part.state')},
      'areAnnouncementsVisible', ${seatedOrInvited('part.state')}
    ) END AS hang
  FROM updates up
  JOIN users reader ON reader.id = up.user_id
  LEFT JOIN hangs h ON h.id = up.hang_id
  LEFT JOIN hang_participants part ON part.hang_id = h.id AND part.user_id = reader.id
  WHERE up.id = ANY($ids) AND ${updateVisibleTo('up', 'h', 'reader')}
  ORDER BY up.serial`;

/** Those of the updates that their readers may see now, oldest first. */
export async function findVisibleUpdates(context: Context, ids: string[]): Promise<UpdateRow[]> {
  if (ids.length === 0) return [];
  return selectRows<UpdateRow>(context.db, VISIBLE_UPDATES, { ids, now: context.clock.now() });
}

const NEW_HANG_AUDIENCE = `
  SELECT member.user_id AS id
  FROM hangs h JOIN memberships member USING (community_id)
  WHERE h.id = $hangId AND member.status = 'active' AND member.notify_new_hangs
    AND ${hangVisibleTo('h', 'member.user_id')}
    AND member.user_id NOT IN (SELECT user_id FROM hang_participants WHERE hang_id = $hangId)`;

/** The members to tell of a new hang. Its host and those invited know of it already. */
export function listNewHangAudience(context: Context, hangId: string): Promise<string[]> {
  return selectIds(context.db, NEW_HANG_AUDIENCE, { hangId });
}
