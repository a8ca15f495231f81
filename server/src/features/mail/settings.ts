/** Turning kinds of e-mail off and on: from Settings, and from an e-mail's unsubscribe link. */
import type { EmailSettings } from '@stoopside/contract';
import type { Context } from '../../context';
import { Email, EmailPreference, Membership } from '../../db/models';
import { afterCommit, inTransaction } from '../../db/transaction';
import { lockAccount } from '../../policies/accounts';
import { readEmailSettings } from '../../policies/mail';
import { sha256 } from '../../services/secrets';

export function changeEmailSettings(
  context: Context,
  userId: string,
  changes: Partial<EmailSettings>,
): Promise<EmailSettings> {
  return inTransaction(context, async () => {
    await lockAccount(userId);
    await EmailPreference.upsert({ userId, ...changes });
    return readEmailSettings(userId);
  });
}

export function findEmailByToken(token: string): Promise<Email | null> {
  return Email.findByPk(sha256(token));
}

/** Stops the kinds of e-mail that this one held. */
export function unsubscribe(context: Context, email: Email): Promise<void> {
  const { userId, newHangCommunityIds } = email;
  return inTransaction(context, async () => {
    await lockAccount(userId);
    if (email.hasUpdates) await EmailPreference.upsert({ userId, updates: false });
    if (email.hasChats) await EmailPreference.upsert({ userId, chats: false });
    for (const communityId of newHangCommunityIds) {
      await Membership.update({ notifyNewHangs: false }, { where: { userId, communityId } });
      afterCommit('announce a changed switch', () =>
        context.live.emit([userId], 'community:changed', { communityId }),
      );
    }
  });
}
