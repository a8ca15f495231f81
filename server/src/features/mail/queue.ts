/** Adding to the mail queue. Each `queue…` function runs in the transaction that caused the mail. */
import { MINUTE_MS, SECOND_MS } from '@stoopside/contract';
import type { Context } from '../../context';
import { MailItem } from '../../db/models';
import { afterCommit } from '../../db/transaction';
import { shiftTime } from '../../services/clock';
import { sendDueMail } from './send';

/** How long a phone has to confirm a notification. */
const CONFIRMATION_TIMEOUT_MS = 10 * SECOND_MS;
const UNREAD_MESSAGE_DELAY_MS = 2 * MINUTE_MS;

export async function queueUpdateMail(context: Context, updateIds: string[]): Promise<void> {
  const dueAt = shiftTime(context.clock.now(), CONFIRMATION_TIMEOUT_MS);
  await context.db.query(
    `INSERT INTO mail_items (user_id, update_id, is_new_hang, due_at, created_at)
     SELECT user_id, id, kind = 'posted', $dueAt, created_at FROM updates WHERE id = ANY($updateIds)`,
    { bind: { updateIds, dueAt } },
  );
}

/** For updates whose readers have no app open to confirm them. */
export async function mailUpdatesNow(context: Context, updateIds: string[]): Promise<void> {
  if (updateIds.length === 0) return;
  const where = { updateId: updateIds };
  const [count] = await MailItem.update({ dueAt: context.clock.now() }, { where });
  if (count > 0) await sendDueMail(context);
}

export async function cancelUpdateMail(updateIds: string[]): Promise<void> {
  await MailItem.destroy({ where: { updateId: updateIds } });
}

export async function queueMessageMail(
  context: Context,
  messageId: string,
  readerIds: string[],
): Promise<void> {
  const createdAt = context.clock.now();
  const dueAt = shiftTime(createdAt, UNREAD_MESSAGE_DELAY_MS);
  await MailItem.bulkCreate(readerIds.map((userId) => ({ userId, messageId, dueAt, createdAt })));
}

export async function queueReportMail(context: Context, reportIds: string[]): Promise<void> {
  if (reportIds.length === 0) return;
  const now = context.clock.now();
  await MailItem.bulkCreate(reportIds.map((id) => ({ reportId: id, dueAt: now, createdAt: now })));
  afterCommit('send mail', () => sendDueMail(context));
}
