import { Op } from 'sequelize';
import type { Context } from '../../../context';
import {
  Block,
  ChatRead,
  CrewDismissal,
  CrewLink,
  DeviceToken,
  HangParticipant,
  Session,
  SocialLogin,
  Update,
  type User,
} from '../../../db/models';
import { inTransaction } from '../../../db/transaction';
import { lockAccount } from '../../../policies/accounts';
import { forgetEmail } from '../../auth/commands/codes';
import { reviseChats } from '../../chats/commands/revise';
import { listChatsTouchedBy } from '../../chats/queries/chats';
import { quitAllCommunities } from '../../communities/commands/leaving';
import { removeUnsentFilesOf } from '../../files/commands';
import { withdrawFromHangs } from '../../hangs/commands/withdrawal';
import { erasePresence } from '../../presence/commands';

/** The row stays, so that the person's messages and past hangs still have someone behind them. */
async function eraseIdentity(context: Context, user: User): Promise<void> {
  await user.update({
    authId: `deleted:${user.id}`,
    email: null,
    displayName: 'Deleted user',
    searchName: '',
    photoKey: null,
    bio: null,
    notificationsEnabled: false,
    timeZone: 'UTC',
    deletedAt: context.clock.now(),
  });
}

async function eraseBelongings(userId: string): Promise<void> {
  const where = { userId };
  await Session.destroy({ where });
  await SocialLogin.destroy({ where });
  await DeviceToken.destroy({ where });
  await Update.destroy({ where });
  await ChatRead.destroy({ where });
  await HangParticipant.update({ note: null }, { where });
  await CrewLink.destroy({ where: { [Op.or]: { ownerId: userId, memberId: userId } } });
  await CrewDismissal.destroy({ where: { ownerId: userId } });
  // Blocks stay, or words that someone chose never to see would come back.
  await Block.update({ blockedName: null }, { where: { blockedId: userId } });
}

export async function deleteAccount(context: Context, userId: string): Promise<void> {
  const { email, photoKey } = await inTransaction(context, async () => {
    const user = await lockAccount(userId);
    const erased = { email: user.email, photoKey: user.photoKey };
    const chatIds = await listChatsTouchedBy(context, userId);

    await eraseIdentity(context, user);
    await erasePresence(context, userId);
    await quitAllCommunities(context, userId);
    await withdrawFromHangs(context, { userId, byUserId: userId });
    await eraseBelongings(userId);
    await reviseChats(context, chatIds);
    return erased;
  });

  context.live.disconnect(userId);
  if (photoKey) await context.files.remove('photos', photoKey);
  if (email) await forgetEmail(context, email);
  await removeUnsentFilesOf(context, userId);
}
