/** Who can be seen, who is connected to whom, and what counts as a hang together. */
import type { Context } from '../context';
import type { User } from '../db/models';
import { selectRows } from '../db/sql';
import { Refusal } from '../refusal';
import { hiddenFrom } from './blocks';

export function userVisibleTo(user: string, viewerId: string): string {
  return `(${user}.deleted_at IS NULL AND NOT ${hiddenFrom(viewerId, `${user}.id`)})`;
}

export function userInCrewOf(user: string, ownerId: string): string {
  return `${user}.id IN (SELECT member_id FROM crew_links WHERE owner_id = ${ownerId})`;
}

const SHARED_SEATS = `
  SELECT theirs.user_id, theirs.hang_id
  FROM hang_participants mine
  JOIN hang_participants theirs USING (hang_id)
  WHERE mine.user_id = $viewerId AND mine.state = 'joined'
    AND theirs.user_id <> $viewerId AND theirs.state = 'joined'`;

/** A row for each person and each hang that they have had together with `$viewerId`. */
export const HANGS_TOGETHER = `
  SELECT seat.user_id, seat.hang_id, hangs.starts_at
  FROM (${SHARED_SEATS}) seat
  JOIN hangs ON hangs.id = seat.hang_id
  WHERE hangs.starts_at <= $now AND hangs.status <> 'cancelled'`;

/** The `user_id` of everyone to whom `$viewerId` is connected, with repeats. */
export const CONNECTIONS = `
  SELECT theirs.user_id
  FROM memberships mine
  JOIN memberships theirs USING (community_id)
  WHERE mine.user_id = $viewerId AND mine.status <> 'removed'
    AND theirs.user_id <> $viewerId AND theirs.status <> 'removed'
  UNION ALL
  SELECT user_id FROM (${SHARED_SEATS}) seat
  UNION ALL
  SELECT written.sender_id
  FROM chats, LATERAL (
    SELECT sender_id FROM messages
    WHERE chat_id = chats.id AND sender_id <> $viewerId
    ORDER BY seq LIMIT 1
  ) written
  WHERE chats.member_ids[1] = $viewerId OR chats.member_ids[2] = $viewerId`;

const ASKERS = `
  SELECT asker.user_id
  FROM hangs JOIN hang_participants asker ON asker.hang_id = hangs.id
  WHERE hangs.host_id = $viewerId AND asker.asked_at IS NOT NULL`;

const RELATIONS = `
  SELECT u.id, u.display_name AS "displayName", u.photo_key AS "photoKey",
    u.id IN (SELECT user_id FROM (${CONNECTIONS}) c WHERE user_id = ANY($userIds)) AS "isConnected",
    u.id IN (SELECT user_id FROM (${ASKERS}) a WHERE user_id = ANY($userIds)) AS "hasAsked"
  FROM users u
  WHERE u.id = ANY($userIds) AND ${userVisibleTo('u', '$viewerId')}`;

/** How the viewer stands toward another person. */
export interface Relation extends Pick<User, 'id' | 'displayName' | 'photoKey'> {
  isConnected: boolean;
  /** They have asked to join one of the viewer's hangs. */
  hasAsked: boolean;
}

/** Leaves out anyone who is hidden from the viewer, deleted or unknown. */
export function findRelations(
  context: Context,
  viewerId: string,
  userIds: string[],
): Promise<Relation[]> {
  return selectRows<Relation>(context.db, RELATIONS, { viewerId, userIds });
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
  return relation.isConnected || relation.hasAsked;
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
