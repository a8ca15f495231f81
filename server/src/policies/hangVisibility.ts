/** Who sees a hang, and who learns where it is, as SQL conditions. */
import { NEARBY_RADIUS_M } from '@stoopside/contract';
import type { Context } from '../context';
import type { Hang } from '../db/models';
import { selectIds } from '../db/sql';
import { Refusal } from '../refusal';
import { hiddenFrom } from './blocks';

export function hangNotFound(): Refusal {
  return new Refusal('not_found', 'This hang is not available');
}

/** PostgreSQL reads the array once for a list. With IN, the board's statement takes a sixth longer. */
function withMembership(communityId: string, userId: string, status: 'active' | 'removed'): string {
  return `(${communityId} = ANY(ARRAY(
    SELECT community_id FROM memberships WHERE user_id = ${userId} AND status = '${status}'
  )))`;
}

export function hangInCommunityOf(hang: string, viewerId: string): string {
  return withMembership(`${hang}.community_id`, viewerId, 'active');
}

function neitherBlockedNorRemoved(userId: string, communityId: string, hostId: string): string {
  return `NOT ${hiddenFrom(userId, hostId)} AND NOT ${withMembership(communityId, userId, 'removed')}`;
}

function shownNearby(hang: string, distanceM: string): string {
  return `(${hang}.show_nearby AND ${distanceM} <= ${NEARBY_RADIUS_M})`;
}

/** `distanceM` is the viewer's distance from the hang's community, where they gave a position. */
export function hangVisibleTo(hang: string, viewerId: string, distanceM = 'NULL'): string {
  return `(${neitherBlockedNorRemoved(viewerId, `${hang}.community_id`, `${hang}.host_id`)} AND (
    ${shownNearby(hang, distanceM)}
    OR (NOT ${hang}.invite_only AND ${hangInCommunityOf(hang, viewerId)})
    OR (
      SELECT NOT (${hang}.invite_only AND excluded)
      FROM hang_participants WHERE hang_id = ${hang}.id AND user_id = ${viewerId}
    )
  ))`;
}

/** Those of the visible hangs that the viewer sees by being near them. */
export function hangVisibleNearby(hang: string, viewerId: string, distanceM: string): string {
  return `(${neitherBlockedNorRemoved(viewerId, `${hang}.community_id`, `${hang}.host_id`)}
    AND ${shownNearby(hang, distanceM)})`;
}

/** What a hang's announcements and documents need, beyond seeing the hang. */
export function seatedOrInvited(viewerState: string): string {
  return `(${viewerState} IN ('joined', 'invited') IS TRUE)`;
}

/** The place can say where the host lives, so in a home even members do not get it by default. */
export function placeVisibleTo(hang: string, viewerId: string, viewerState: string): string {
  return `((NOT ${hang}.in_home AND ${hangInCommunityOf(hang, viewerId)})
    OR ${seatedOrInvited(viewerState)})`;
}

/** The user may have a part in the host's hangs there: not deleted, suspended, blocked or removed. */
export function userAdmissibleIn(user: string, communityId: string, hostId: string): string {
  // Asked from the host's side, so that a list of users reads the blocks once.
  return `(${user}.deleted_at IS NULL AND ${user}.suspended_at IS NULL
    AND NOT ${hiddenFrom(hostId, `${user}.id`)}
    AND NOT ${withMembership(communityId, `${user}.id`, 'removed')})`;
}

export function userAdmissibleTo(user: string, hang: string): string {
  return userAdmissibleIn(user, `${hang}.community_id`, `${hang}.host_id`);
}

export function listAdmissible(context: Context, hang: Hang, userIds: string[]): Promise<string[]> {
  return selectIds(
    context.db,
    `SELECT u.id FROM users u, hangs h
     WHERE u.id = ANY($userIds) AND h.id = $hangId AND ${userAdmissibleTo('u', 'h')}`,
    { hangId: hang.id, userIds },
  );
}
