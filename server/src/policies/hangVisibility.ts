/** Who sees a hang, and who learns where it is, as SQL conditions. */
import { NEARBY_RADIUS_M } from '@stoopside/contract';
import type { Context } from '../context';
import type { Hang } from '../db/models';
import { selectIds } from '../db/sql';
import { hiddenFrom } from './blocks';

/** In this form PostgreSQL reads the viewer's memberships once for a list, not once for each hang. */
function withMembership(hang: string, viewerId: string, status: 'active' | 'removed'): string {
  return `(${hang}.community_id IN (
    SELECT community_id FROM memberships WHERE user_id = ${viewerId} AND status = '${status}'
  ))`;
}

export function hangInCommunityOf(hang: string, viewerId: string): string {
  return withMembership(hang, viewerId, 'active');
}

function participantState(hang: string, viewerId: string): string {
  return `(SELECT state FROM hang_participants WHERE hang_id = ${hang}.id AND user_id = ${viewerId})`;
}

/** `distanceM` is the viewer's distance from the hang's community, where they gave a position. */
export function hangVisibleTo(hang: string, viewerId: string, distanceM = 'NULL'): string {
  return `(NOT ${hiddenFrom(viewerId, `${hang}.host_id`)}
    AND NOT ${withMembership(hang, viewerId, 'removed')}
    AND (
      ${hangInCommunityOf(hang, viewerId)}
      OR (${hang}.show_nearby AND ${distanceM} <= ${NEARBY_RADIUS_M})
      OR ${participantState(hang, viewerId)} IS NOT NULL
    ))`;
}

/** The user may have a part in the hang: they are not deleted, blocked or removed. */
export function userAdmissibleTo(user: string, hang: string): string {
  return `(${user}.deleted_at IS NULL
    AND NOT ${hiddenFrom(`${hang}.host_id`, `${user}.id`)}
    AND NOT ${withMembership(hang, `${user}.id`, 'removed')})`;
}

export function listAdmissible(context: Context, hang: Hang, userIds: string[]): Promise<string[]> {
  return selectIds(
    context.db,
    `SELECT u.id FROM users u, hangs h
     WHERE u.id = ANY($userIds) AND h.id = $hangId AND ${userAdmissibleTo('u', 'h')}`,
    { hangId: hang.id, userIds },
  );
}

/** The place text and the community, with the host's name, say where someone lives. */
export function placeVisibleTo(hang: string, viewerId: string): string {
  return `(${hangInCommunityOf(hang, viewerId)}
    OR ${participantState(hang, viewerId)} IN ('joined', 'invited')) IS TRUE`;
}
