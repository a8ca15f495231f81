import { coarsen, MAP_VISIBILITY_MS, type Position, type VisiblePerson } from '@stoopside/contract';
import type { Context } from '../../context';
import { Presence, User } from '../../db/models';
import { selectIds } from '../../db/sql';
import { afterCommit } from '../../db/transaction';
import { shiftTime } from '../../services/clock';
import { MAP_COMPANIONS } from './policy';
import { presentVisiblePerson } from './presenter';

const DELETE_LAPSED = `DELETE FROM presences WHERE visible_until <= $now RETURNING user_id AS id`;

async function announcePresence(
  context: Context,
  userId: string,
  presence: VisiblePerson | null,
): Promise<void> {
  const companionIds = await selectIds(context.db, MAP_COMPANIONS, { userId });
  context.live.emit([userId, ...companionIds], 'presence:update', { userId, presence });
}

export async function showOnMap(
  context: Context,
  userId: string,
  position: Position,
): Promise<VisiblePerson> {
  const visibleUntil = shiftTime(context.clock.now(), MAP_VISIBILITY_MS);
  const [presence] = await Presence.upsert({ userId, ...coarsen(position), visibleUntil });

  const user = await User.findByPk(userId, { rejectOnEmpty: true });
  const visible = presentVisiblePerson(context, user, presence);
  await announcePresence(context, userId, visible);
  return visible;
}

export async function endPresence(context: Context, userId: string): Promise<void> {
  const ended = await Presence.destroy({ where: { userId } });
  if (ended > 0) await announcePresence(context, userId, null);
}

export async function endLapsedPresences(context: Context): Promise<void> {
  for (const userId of await selectIds(context.db, DELETE_LAPSED, { now: context.clock.now() })) {
    await announcePresence(context, userId, null);
  }
}

/** Takes each of two people off the other's map, once the block between them is committed. */
export async function hidePresenceBetween(context: Context, pair: [string, string]): Promise<void> {
  for (const { userId } of await Presence.findAll({ where: { userId: pair } })) {
    const companionIds = await selectIds(context.db, MAP_COMPANIONS, { userId });
    const watcherIds = pair.filter((id) => companionIds.includes(id));
    afterCommit('hide a presence', () =>
      context.live.emit(watcherIds, 'presence:update', { userId, presence: null }),
    );
  }
}
