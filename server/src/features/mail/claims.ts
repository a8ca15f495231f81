/** Taking one e-mail's items from the queue, and giving them back. No two processes get the same. */
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@stoopside/contract';
import { Op } from 'sequelize';
import type { Context } from '../../context';
import { lockByName } from '../../db/locks';
import { MailItem } from '../../db/models';
import { selectRow } from '../../db/sql';
import { inTransaction } from '../../db/transaction';
import { shiftTime } from '../../services/clock';

/** A claim that is not renewed lapses after this long, as when its process has died. */
export const CLAIM_MS = 20 * SECOND_MS;
const GAP_BETWEEN_EMAILS_MS = 2 * MINUTE_MS;
const FIRST_RETRY_MS = 10 * SECOND_MS;
const LONGEST_RETRY_MS = HOUR_MS;

const NEXT_ITEM = `
  SELECT item.id, item.user_id AS "userId"
  FROM mail_items item
  WHERE item.due_at <= $now AND (item.claimed_until > $now) IS NOT TRUE
    AND NOT EXISTS (SELECT FROM mail_items WHERE user_id = item.user_id AND claimed_until > $now)
    AND NOT EXISTS (SELECT FROM emails WHERE user_id = item.user_id AND sent_at > $gapStart)
  ORDER BY item.is_new_hang, item.due_at
  LIMIT 1`;

export function idsOf(items: MailItem[]): string[] {
  return items.map((item) => item.id);
}

/** An update that is due takes every earlier one with it, so that older news never arrives last. */
async function findItemsFor(userId: string, now: Date): Promise<MailItem[]> {
  function isDue({ dueAt }: MailItem): boolean {
    return dueAt === null || dueAt <= now;
  }

  const items = await MailItem.findAll({ where: { userId }, order: ['id'] });
  const lastDue = items.findLastIndex(isDue);
  return items.filter((item, index) => (item.updateId ? index <= lastDue : isDue(item)));
}

/** The items of the next e-mail to send: one person's, or one report. Empty if nothing is due. */
export function claimNextItems(context: Context): Promise<MailItem[]> {
  return inTransaction(context, async () => {
    // A claim covers all of a person's items, so a lock on one row would not keep others out.
    await lockByName(context.db, 'mail queue');
    const now = context.clock.now();
    const next = await selectRow<Pick<MailItem, 'id' | 'userId'>>(context.db, NEXT_ITEM, {
      now,
      gapStart: shiftTime(now, -GAP_BETWEEN_EMAILS_MS),
    });
    if (!next) return [];

    const items = next.userId
      ? await findItemsFor(next.userId, now)
      : await MailItem.findAll({ where: { id: next.id } });
    const claimedUntil = shiftTime(now, CLAIM_MS);
    await MailItem.update({ claimedUntil }, { where: { id: idsOf(items) } });
    return items;
  });
}

export async function renewClaim(context: Context, items: MailItem[]): Promise<void> {
  await MailItem.update(
    { claimedUntil: shiftTime(context.clock.now(), CLAIM_MS) },
    { where: { id: idsOf(items), claimedUntil: { [Op.ne]: null } } },
  );
}

export async function removeItems(items: MailItem[]): Promise<void> {
  await MailItem.destroy({ where: { id: idsOf(items) } });
}

export async function holdForNextEmail(items: MailItem[]): Promise<void> {
  await MailItem.update({ dueAt: null, claimedUntil: null }, { where: { id: idsOf(items) } });
}

/** Each wait is twice the one before. An item that has failed for a day is dropped. */
export async function retryLater(context: Context, item: MailItem): Promise<void> {
  if (item.dueAt === null) return holdForNextEmail([item]);

  const now = context.clock.now();
  const failingSince = item.failingSince ?? now;
  const failingMs = now.getTime() - failingSince.getTime();
  if (failingMs >= DAY_MS) {
    context.log.error({ reportId: item.reportId }, 'gave up on an e-mail after a day');
    return removeItems([item]);
  }

  const dueAt = shiftTime(now, Math.min(failingMs + FIRST_RETRY_MS, LONGEST_RETRY_MS));
  await MailItem.update({ dueAt, failingSince, claimedUntil: null }, { where: { id: item.id } });
}
