/** The ways in which a person leaves other people's maps. */
import type { Context } from '../../context';
import { Presence } from '../../db/models';
import { selectIds } from '../../db/sql';
import { afterCommit } from '../../db/transaction';
import { listCompanionIds } from '../../policies/presence';

const NOTE_CONNECTED = `
  UPDATE presences SET last_connected_at = $now
  WHERE user_id IN (SELECT user_id FROM sessions WHERE id = ANY($sessionIds))`;

/** A process that is killed ends nobody's presence. It only stops saying that they are connected. */
const DELETE_LAPSED = `
  DELETE FROM presences
  WHERE visible_until <= $now OR last_connected_at + interval '1 minute' <= $now
  RETURNING user_id AS id`;

function takeOffMaps(context: Context, userId: string, watcherIds: string[]): void {
  context.live.emit(watcherIds, 'presence:update', { userId, presence: null });
}

async function announceEnd(context: Context, userId: string): Promise<void> {
  takeOffMaps(context, userId, [userId, ...(await listCompanionIds(context, userId))]);
}

export async function endPresence(context: Context, userId: string): Promise<void> {
  const ended = await Presence.destroy({ where: { userId } });
  if (ended > 0) await announceEnd(context, userId);
}

/** For the transaction that deletes an account, while the person still has their communities. */
export async function erasePresence(context: Context, userId: string): Promise<void> {
  const ended = await Presence.destroy({ where: { userId } });
  if (ended === 0) return;

  const watcherIds = await listCompanionIds(context, userId);
  afterCommit('announce an erased presence', () => takeOffMaps(context, userId, watcherIds));
}

export async function endLapsedPresences(context: Context): Promise<void> {
  const now = context.clock.now();
  await context.db.query(NOTE_CONNECTED, {
    bind: { now, sessionIds: context.live.sessionsHere() },
  });
  for (const userId of await selectIds(context.db, DELETE_LAPSED, { now })) {
    await announceEnd(context, userId);
  }
}

/**
 * Call this before a change that may part a person from others: a block, or the end of a
 * membership. After the commit, it takes those who were parted off each other's maps.
 */
export async function announceLostCompanions(context: Context, userId: string): Promise<void> {
  const before = await listCompanionIds(context, userId);
  afterCommit('announce lost companions', async () => {
    const kept = new Set(await listCompanionIds(context, userId));
    const lostIds = before.filter((id) => !kept.has(id));
    for (const shown of await Presence.findAll({ where: { userId: [userId, ...lostIds] } })) {
      takeOffMaps(context, shown.userId, shown.userId === userId ? lostIds : [userId]);
    }
  });
}
