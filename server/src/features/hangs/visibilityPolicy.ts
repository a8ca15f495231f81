/** Who sees a hang, and who learns where it is: SQL conditions on the `hangs` row `h`. */
import { NEARBY_RADIUS_M } from '@stoopside/contract';
import type { Context } from '../../context';
import type { Hang } from '../../db/models';
import { selectIds } from '../../db/sql';
import { hiddenFrom } from '../blocks/policy';

/** In this form PostgreSQL reads the viewer's memberships once for a list, not once for each hang. */
function hasMembership(viewerId: string, status: 'active' | 'removed'): string {
  return `(h.community_id IN (
    SELECT community_id FROM memberships WHERE user_id = ${viewerId} AND status = '${status}'
  ))`;
}

export function hangIsInCommunityOf(viewerId: string): string {
  return hasMembership(viewerId, 'active');
}

function stateOf(viewerId: string): string {
  return `(SELECT state FROM hang_participants WHERE hang_id = h.id AND user_id = ${viewerId})`;
}

/** `distanceM` is the viewer's distance from the hang's community, where they gave a position. */
export function hangVisibleTo(viewerId: string, distanceM = 'NULL'): string {
  return `(NOT ${hiddenFrom(viewerId, 'h.host_id')} AND NOT ${hasMembership(viewerId, 'removed')} AND (
    ${hangIsInCommunityOf(viewerId)}
    OR (h.show_nearby AND ${distanceM} <= ${NEARBY_RADIUS_M})
    OR ${stateOf(viewerId)} IS NOT NULL
  ))`;
}

/** True if the `users` row `u` may have a part in the hang: not deleted, blocked or removed. */
export const USER_IS_ADMISSIBLE = `(u.deleted_at IS NULL
  AND NOT ${hiddenFrom('h.host_id', 'u.id')}
  AND NOT ${hasMembership('u.id', 'removed')})`;

export function listAdmissible(context: Context, hang: Hang, userIds: string[]): Promise<string[]> {
  return selectIds(
    context.db,
    `SELECT u.id FROM users u, hangs h
     WHERE u.id = ANY($userIds) AND h.id = $hangId AND ${USER_IS_ADMISSIBLE}`,
    { hangId: hang.id, userIds },
  );
}

/** The place text and the community, with the host's name, say where someone lives. */
export function placeVisibleTo(viewerId: string): string {
  return `(${hangIsInCommunityOf(viewerId)} OR ${stateOf(viewerId)} IN ('joined', 'invited')) IS TRUE`;
}
