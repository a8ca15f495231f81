/** One e-mail to one person, written from what their queued items still mean at this moment. */
import { randomBytes } from 'node:crypto';
import { DAY_MS } from '@stoopside/contract';
import { Op } from 'sequelize';
import type { Context } from '../../context';
import { Email, EmailedChat, User, type MailItem } from '../../db/models';
import { inTransaction } from '../../db/transaction';
import { findMailableNews, type News } from '../../policies/mail';
import { writeNewsMail } from '../../presenters/mailToUser';
import { shiftTime } from '../../services/clock';
import { sha256 } from '../../services/secrets';
import { holdForNextEmail, removeItems } from './claims';

const MAX_DAILY_NEW_HANG_EMAILS = 2;

type Kinds = Pick<Email, 'hasUpdates' | 'hasChats' | 'newHangCommunityIds'>;

function kindsIn({ updates, chats, newHangs }: News): Kinds {
  return {
    hasUpdates: updates.length > 0,
    hasChats: chats.length > 0,
    newHangCommunityIds: [...new Set(newHangs.map(({ community }) => community.id))],
  };
}

async function isWorthAnEmail(context: Context, userId: string, news: News): Promise<boolean> {
  if (news.updates.length > 0 || news.chats.length > 0) return true;
  if (news.newHangs.every(({ isRidingAlong }) => isRidingAlong)) return false;

  const sentAt = { [Op.gt]: shiftTime(context.clock.now(), -DAY_MS) };
  const where = { userId, sentAt, hasUpdates: false, hasChats: false };
  return (await Email.count({ where })) < MAX_DAILY_NEW_HANG_EMAILS;
}

async function keepOnlyNewHangs(items: MailItem[], { newHangs }: News): Promise<void> {
  const kept = items.filter((item) => newHangs.some(({ update }) => update.id === item.updateId));
  await removeItems(items.filter((item) => !kept.includes(item)));
  await holdForNextEmail(kept);
}

export async function mailUser(context: Context, userId: string, items: MailItem[]): Promise<void> {
  const user = await User.findByPk(userId);
  if (!user?.email || !user.notificationsEnabled || user.suspendedAt) return removeItems(items);

  const news = await findMailableNews(context, userId, items);
  if (!(await isWorthAnEmail(context, userId, news))) return keepOnlyNewHangs(items, news);

  // A send that seems to fail may still arrive, so its unsubscribe link is stored first, and kept.
  const token = randomBytes(24).toString('hex');
  const email = await Email.create({
    tokenHash: sha256(token),
    userId,
    ...kindsIn(news),
    createdAt: context.clock.now(),
  });
  const reader = { email: user.email, timeZone: user.timeZone };
  await context.mailer.send(writeNewsMail(context, reader, news, token));

  await inTransaction(context, async () => {
    await Email.update({ sentAt: context.clock.now() }, { where: { tokenHash: email.tokenHash } });
    for (const { chatId, seq } of news.chats) await EmailedChat.upsert({ userId, chatId, seq });
    await removeItems(items);
  });
}
