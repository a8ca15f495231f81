/** Who can be seen, who is connected to whom, and what counts as a hang together. */
import type { Context } from '../context';
import type { User } from '../db/models';
import { selectRows } from '../db/sql';
import { Refusal } from '../refusal';
import { hiddenFrom } from './blocks';
import { hangVisibleTo } from './hangVisibility';

export function userVisibleTo(user: string, viewerId: string): string {
  return `(${user}.deleted_at IS NULL AND NOT ${hiddenFrom(viewerId, `${user}.id`)})`;
}

export function userInCrewOf(user: string, ownerId: string): string {
  return `${user}.id IN (SELECT member_id FROM crew_links WHERE owner_id = ${ownerId})`;
}

/** Both had a seat in a hang that took place, and the viewer may still see it. Binds `$now`. */
export function hadTogether(viewerId: string, userId: string, hang: string): string {
  return `(${hang}.starts_at <= $now AND ${hang}.status <> 'cancelled' AND ${userId} <> ${viewerId}
    AND ${hang}.id IN (SELECT hang_id FROM hang_participants WHERE user_id = ${viewerId} AND state = 'joined')
    AND (${hang}.id, ${userId}) IN (SELECT hang_id, user_id FROM hang_participants WHERE state = 'joined')
    AND ${hangVisibleTo(hang, viewerId)})`;
}

/** The viewer may message this user, invite them, and add them to their Crew. */
export function userConnectedTo(user: string, viewerId: string): string {
  return `(${user}.id <> ${viewerId} AND EXISTS (SELECT FROM (
    -- They share a community.
    SELECT theirs.user_id
    FROM memberships mine JOIN memberships theirs USING (community_id)
    WHERE mine.user_id = ${viewerId} AND mine.status = 'active' AND theirs.status = 'active'
    UNION ALL
    -- They shared one, neither was removed from it, and the user is in the Crew of the viewer.
    SELECT theirs.user_id
    FROM memberships mine JOIN memberships theirs USING (community_id)
    JOIN crew_links ON owner_id = mine.user_id AND member_id = theirs.user_id
    WHERE mine.user_id = ${viewerId} AND mine.status <> 'removed' AND theirs.status <> 'removed'
    UNION ALL
    -- Each has a seat in the same hang, or had it at the start.
    SELECT theirs.user_id
    FROM hang_participants mine JOIN hang_participants theirs USING (hang_id)
    WHERE mine.user_id = ${viewerId}
      AND (mine.state = 'joined' OR mine.left_after_start)
      AND (theirs.state = 'joined' OR theirs.left_after_start)
    UNION ALL
    -- The user has written to the viewer in a direct chat.
    SELECT writer.id
    FROM chats direct, unnest(direct.member_ids) writer (id)
    WHERE (direct.member_ids[1] = ${viewerId} OR direct.member_ids[2] = ${viewerId})
      AND EXISTS (SELECT FROM messages WHERE chat_id = direct.id AND sender_id = writer.id)
  ) connected WHERE connected.user_id = ${user}.id))`;
}

/** What the viewer may do toward another person. */
export interface Relation extends Pick<User, 'id' | 'displayName' | 'photoKey'> {
  isConnected: boolean;
  /** They have asked to join one of the viewer's hangs, or are invited to one or on its waitlist. */
  isWouldBeGuest: boolean;
  /** They have invited the viewer to a hang, or put the viewer on its waitlist. */
  isHost: boolean;
}

/** Leaves out anyone who is hidden from the viewer, deleted or unknown. */
export function findRelations(
  context: Context,
  viewerId: string,
  userIds: string[],
): Promise<Relation[]> {
  return selectRows<Relation>(
    context.db,
    `SELECT u.id, u.display_name AS "displayName", u.photo_key AS "photoKey",
       ${userConnectedTo('u', '$viewerId')} AS "isConnected",
       EXISTS (
         SELECT FROM hangs h JOIN hang_participants p ON p.hang_id = h.id
         WHERE h.host_id = $viewerId AND p.user_id = u.id
           AND (p.asked_at IS NOT NULL OR p.state IN ('invited', 'waitlisted'))
       ) AS "isWouldBeGuest",
       EXISTS (
         SELECT FROM hangs h JOIN hang_participants p ON p.hang_id = h.id
         WHERE h.host_id = u.id AND p.user_id = $viewerId AND p.state IN ('invited', 'waitlisted')
       ) AS "isHost"
     FROM users u
     WHERE u.id = ANY($userIds) AND ${userVisibleTo('u', '$viewerId')}`,
    { viewerId, userIds },
  );
}

export function personNotFound(): Refusal {
  return new Refusal('not_found', 'This person is unavailable');
}

export function messagingUnavailable(): Refusal {
  return new Refusal('not_found', 'Messaging is unavailable');
}

export function notConnected(action: string): Refusal {
  return new Refusal(
    'not_connected',
    `You can ${action} once you share a community or a hang with them`,
  );
}

export async function requireRelation(
  context: Context,
  viewerId: string,
  userId: string,
): Promise<Relation> {
  const [relation] = await findRelations(context, viewerId, [userId]);
  if (!relation) throw personNotFound();
  return relation;
}

export function mayMessage(relation: Relation): boolean {
  return relation.isConnected || relation.isWouldBeGuest || relation.isHost;
}

export async function assertMayMessage(
  context: Context,
  senderId: string,
  userId: string,
): Promise<void> {
  if (senderId === userId) throw new Refusal('not_allowed', 'You cannot message yourself');
  const [relation] = await findRelations(context, senderId, [userId]);
  if (!relation) throw messagingUnavailable();
  if (!mayMessage(relation)) throw notConnected('message someone');
}
