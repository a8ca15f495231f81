import type { PlanChange, UpdateKind } from '@stoopside/contract';
import { Op } from 'sequelize';
import type { Context } from '../../context';
import { Update, type Hang } from '../../db/models';
import { afterCommit } from '../../db/transaction';
import { presentUpdatePush } from '../../presenters/updates';
import { Refusal } from '../../refusal';
import { findUpdatesToPush } from './queries';

interface News {
  kind: UpdateKind;
  to: string[];
  /** Named in the update, and never sent it. */
  actorId?: string;
  change?: PlanChange;
}

/** Adds an entry to each person's Updates in the current transaction, and pushes it afterwards. */
export async function recordUpdates(
  context: Context,
  hang: Hang,
  { kind, to, actorId, change }: News,
): Promise<void> {
  const userIds = to.filter((userId) => userId !== actorId);
  if (userIds.length === 0) return;

  const entry = {
    hangId: hang.id,
    kind,
    actorId,
    change,
    read: false,
    createdAt: context.clock.now(),
  };
  const updates = await Update.bulkCreate(userIds.map((userId) => ({ ...entry, userId })));

  afterCommit('push updates', async () => {
    context.live.emit(userIds, 'updates:changed');
    for (const row of await findUpdatesToPush(
      context,
      updates.map((update) => update.id),
    )) {
      context.background.run('push an update', () =>
        context.push.send(row.userId, presentUpdatePush(context, row)),
      );
    }
  });
}

export async function markUpdatesRead(userId: string, upToId: string | undefined): Promise<void> {
  const unread = { userId, read: false };
  if (!upToId) {
    await Update.update({ read: true }, { where: unread });
    return;
  }

  const last = await Update.findOne({ where: { id: upToId, userId } });
  if (!last) throw new Refusal('not_found', 'This update is not available');
  await Update.update({ read: true }, { where: { ...unread, serial: { [Op.lte]: last.serial } } });
}
