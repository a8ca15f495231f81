import { coarsen, MAP_VISIBILITY_MS, MINUTE_MS } from '@stoopside/contract';
import type { Position, VisiblePerson } from '@stoopside/contract';
import { Op } from 'sequelize';
import type { Context } from '../../context';
import { Presence, Session } from '../../db/models';
import { afterCommit, inTransaction } from '../../db/transaction';
import { lockAccount } from '../../policies/accounts';
import { listIdsInSightOf, listMapViewerIds } from '../../policies/presence';
import { presentVisiblePerson } from '../../presenters/presence';
import { shiftTime } from '../../services/clock';

export async function showOnMap(
  context: Context,
  userId: string,
  position: Position,
): Promise<VisiblePerson> {
  const lastConnectedAt = (await context.live.isConnected(userId)) ? context.clock.now() : null;

  return inTransaction(context, async () => {
    // A block takes the same lock, so the list of viewers below cannot miss one.
    const user = await lockAccount(userId);
    const visibleUntil = shiftTime(context.clock.now(), MAP_VISIBILITY_MS);
    const [row] = await Presence.upsert({
      userId,
      ...coarsen(position),
      visibleUntil,
      lastConnectedAt,
    });

    const presence = presentVisiblePerson(context, user, row);
    const viewerIds = await listMapViewerIds(context, userId);
    afterCommit('announce a presence', () =>
      context.live.emit([userId, ...viewerIds], 'presence:update', { userId, presence }),
    );
    return presence;
  });
}

function removePin(context: Context, userId: string, viewerIds: string[]): void {
  context.live.emit(viewerIds, 'presence:update', { userId, presence: null });
}

async function announceEnd(context: Context, userId: string): Promise<void> {
  removePin(context, userId, [userId, ...(await listMapViewerIds(context, userId))]);
}

export async function endPresence(context: Context, userId: string): Promise<void> {
  const ended = await Presence.destroy({ where: { userId } });
  if (ended > 0) await announceEnd(context, userId);
}

/** For use in a transaction, before the person loses their communities. */
export async function erasePresence(context: Context, userId: string): Promise<void> {
  const ended = await Presence.destroy({ where: { userId } });
  if (ended === 0) return;

  const viewerIds = await listMapViewerIds(context, userId);
  afterCommit('announce an erased presence', () => removePin(context, userId, viewerIds));
}

async function markConnectedPeople(context: Context): Promise<void> {
  const sessions = await Session.findAll({
    attributes: ['userId'],
    where: { id: context.live.sessionsHere() },
    raw: true,
  });
  const userIds = sessions.map((session) => session.userId);
  await Presence.update({ lastConnectedAt: context.clock.now() }, { where: { userId: userIds } });
}

/** A killed process cannot end its users' presences, so they lapse a minute after it last marked them. */
export async function endLapsedPresences(context: Context): Promise<void> {
  await markConnectedPeople(context);

  const now = context.clock.now();
  const lapsed = {
    [Op.or]: {
      visibleUntil: { [Op.lte]: now },
      lastConnectedAt: { [Op.lte]: shiftTime(now, -MINUTE_MS) },
    },
  };
  for (const { userId } of await Presence.findAll({ where: lapsed })) {
    const ended = await Presence.destroy({ where: { userId, ...lapsed } });
    if (ended > 0) await announceEnd(context, userId);
  }
}

/**
 * Call it before a block or the end of a membership. After the commit, people who may no longer see
 * each other lose each other's pins.
 */
export async function removeLostPinsAfterCommit(context: Context, userId: string): Promise<void> {
  const earlierIds = await listIdsInSightOf(context, userId);
  if (earlierIds.length === 0) return;

  afterCommit('remove lost pins', async () => {
    const viewerIds = new Set(await listMapViewerIds(context, userId));
    const lostIds = earlierIds.filter((id) => !viewerIds.has(id));
    for (const shown of await Presence.findAll({ where: { userId: [userId, ...lostIds] } })) {
      removePin(context, shown.userId, shown.userId === userId ? lostIds : [userId]);
    }
  });
}
