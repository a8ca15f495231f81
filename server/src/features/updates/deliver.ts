/** How an update reaches its readers: in their list, as a notification, and failing that by e-mail. */
import { isSilentUpdate, type PushPayload } from '@stoopside/contract';
import type { CreationAttributes } from 'sequelize';
import type { Context } from '../../context';
import { Update } from '../../db/models';
import { afterCommit } from '../../db/transaction';
import { findVisibleUpdates } from '../../policies/updates';
import { presentUpdatePush } from '../../presenters/updates';
import { cancelUpdateMail, mailUpdatesNow, queueUpdateMail } from '../mail/queue';

type UpdateContent = Omit<CreationAttributes<Update>, 'userId' | 'createdAt'>;

function isMailed({ kind, details }: UpdateContent): boolean {
  return kind === 'member_joined' ? details?.isReturn === true : !isSilentUpdate(kind);
}

async function pushUpdates(context: Context, updates: Update[]): Promise<void> {
  const ids = updates.map((update) => update.id);
  const unpushedIds = new Set(ids);
  const rows = await findVisibleUpdates(context, ids);

  await Promise.all(
    rows
      .filter((row) => row.notificationsEnabled)
      .map(async (row) => {
        const wasSent = await context.push.send(row.userId, presentUpdatePush(context, row));
        if (wasSent) unpushedIds.delete(row.id);
      }),
  );
  await mailUpdatesNow(context, [...unpushedIds]);
}

/** Stores each person's update and its e-mail in the current transaction, and sends afterwards. */
export async function deliverUpdate(
  context: Context,
  to: string[],
  content: UpdateContent,
): Promise<void> {
  const userIds = to.filter((userId) => userId !== content.actorId);
  if (userIds.length === 0) return;

  const createdAt = context.clock.now();
  const updates = await Update.bulkCreate(
    userIds.map((userId) => ({ ...content, userId, createdAt })),
    { returning: false },
  );
  if (isMailed(content)) await queueUpdateMail(context, updates);

  afterCommit('announce updates', () => {
    if (content.kind !== 'posted') context.live.emit(userIds, 'updates:changed');
    else context.live.emit(userIds, 'updates:changed', { unreadCountChanged: false });
  });
  if (!isSilentUpdate(content.kind)) {
    afterCommit('push updates', () => pushUpdates(context, updates));
  }
}

/** A phone has received this notification. A message is still e-mailed if it stays unread. */
export function confirmNotification(context: Context, payload: PushPayload): void {
  if (payload.kind === 'message') return;
  context.background.run('cancel an e-mail', () => cancelUpdateMail(payload.updateId));
}
