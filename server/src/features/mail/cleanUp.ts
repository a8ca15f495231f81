import { DAY_MS } from '@stoopside/contract';
import { Op } from 'sequelize';
import type { Context } from '../../context';
import { destroyInBatches } from '../../db/destroyInBatches';
import { Email, EmailedChat, EmailPreference, MailItem } from '../../db/models';
import { shiftTime } from '../../services/clock';

const MAIL_KEPT_MS = 90 * DAY_MS;

export async function eraseMailOf(userId: string): Promise<void> {
  const where = { userId };
  await MailItem.destroy({ where });
  await Email.destroy({ where });
  await EmailedChat.destroy({ where });
  await EmailPreference.destroy({ where });
}

/** Removes sent mail, and new hangs that never found an e-mail to ride along with. */
export async function removeOldMail(context: Context): Promise<void> {
  const isOld = { createdAt: { [Op.lt]: shiftTime(context.clock.now(), -MAIL_KEPT_MS) } };
  await destroyInBatches(Email, isOld);
  await destroyInBatches(MailItem, isOld);
}
