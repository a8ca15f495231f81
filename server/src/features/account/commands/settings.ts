import { foldForSearch } from '@stoopside/contract';
import type { Account, AccountChanges, DeviceTokenInput } from '@stoopside/contract';
import type { Context } from '../../../context';
import { Session } from '../../../db/models';
import { inTransaction } from '../../../db/transaction';
import { lockAccount, notSignedIn } from '../../../policies/accounts';
import { presentAccount } from '../../../presenters/people';
import type { Caller } from '../../../services/live';
import { forgetDevice } from '../../auth/commands/sessions';
import { reviseChatsShowing } from '../../chats/commands/revise';

export function changeAccount(
  context: Context,
  userId: string,
  changes: AccountChanges,
): Promise<Account> {
  return inTransaction(context, async () => {
    const user = await lockAccount(userId);
    user.set(changes);
    if (user.changed('displayName')) {
      user.searchName = foldForSearch(user.displayName ?? '');
      await reviseChatsShowing(context, userId);
    }
    return presentAccount(context, await user.save());
  });
}

export function registerDevice(
  context: Context,
  { userId, sessionId }: Caller,
  { token, platform }: DeviceTokenInput,
): Promise<void> {
  return inTransaction(context, async () => {
    await lockAccount(userId);
    const session = await Session.findByPk(sessionId);
    if (!session) throw notSignedIn();

    await forgetDevice(session);
    await context.push.register(token, platform, userId);
    await session.update({ deviceToken: token });
  });
}
