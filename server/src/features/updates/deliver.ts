/** How an update reaches its readers: in their list, as a notification, and failing that by e-mail. */
import { isSilentUpdate, type PushPayload } from '@stoopside/contract';
import type { CreationAttributes } from 'sequelize';
import type { Context } from '../../context';
import type { Update } from '../../db/models';
import { selectIds } from '../../db/sql';
import { afterCommit } from '../../db/transaction';
import { listOutdatedIds } from '../../policies/mail';
import { findVisibleUpdates } from '../../policies/updates';
import { presentUpdatePush } from '../../presenters/updates';
import { cancelUpdateMail, mailUpdatesNow, queueUpdateMail } from '../mail/queue';

type UpdateContent = Omit<CreationAttributes<Update>, 'userId' | 'createdAt'>;

function isMailed({ kind, details }: UpdateContent): boolean {
  return kind === 'member_joined' ? details?.isReturn === true : !isSilentUpdate(kind);
}

/** In SQL, because building a model for each of 1,000 members holds up other replies. */
function insertUpdates(
  context: Context,
  userIds: string[],
  {
    kind,
    hangId = null,
    communityId = null,
    actorId = null,
    change = null,
    details = {},
  }: UpdateContent,
): Promise<string[]> {
  return selectIds(
    context.db,
    `INSERT INTO updates (id, user_id, kind, hang_id, community_id, actor_id, change, details, created_at)
     SELECT gen_random_uuid(), user_id, $kind, $hangId, $communityId, $actorId, $change, $details, $now
     FROM unnest($userIds::uuid[]) user_id
     RETURNING id`,
    { userIds, kind, hangId, communityId, actorId, change, details, now: context.clock.now() },
  );
}

async function pushUpdates(context: Context, ids: string[]): Promise<void> {
  const { background, live, push } = context;
  const rows = (await findVisibleUpdates(context, ids)).filter((row) => row.notificationsEnabled);
  for (const row of rows) {
    background.run('push an update', () => push.send(row.userId, presentUpdatePush(context, row)));
  }

  const areConnected = await Promise.all(rows.map(({ userId }) => live.isConnected(userId)));
  const unreachedIds = rows.filter((_row, index) => !areConnected[index]).map(({ id }) => id);
  await mailUpdatesNow(context, unreachedIds);
}

/** Stores each person's update and its e-mail in the current transaction, and sends afterwards. */
export async function deliverUpdate(
  context: Context,
  to: string[],
  content: UpdateContent,
): Promise<void> {
  const userIds = to.filter((userId) => userId !== content.actorId);
  if (userIds.length === 0) return;

  const ids = await insertUpdates(context, userIds, content);
  if (isMailed(content)) await queueUpdateMail(context, ids);

  afterCommit('announce updates', () => {
    if (content.kind !== 'posted') context.live.emit(userIds, 'updates:changed');
    else context.live.emit(userIds, 'updates:changed', { unreadCountChanged: false });
  });
  if (!isSilentUpdate(content.kind)) {
    afterCommit('push updates', () => pushUpdates(context, ids));
  }
}

/** A phone has received this notification. A message is still e-mailed if it stays unread. */
export function confirmNotification(context: Context, payload: PushPayload): void {
  if (payload.kind === 'message') return;
  context.background.run('cancel an e-mail', async () => {
    await cancelUpdateMail([payload.updateId, ...(await listOutdatedIds(payload))]);
  });
}
