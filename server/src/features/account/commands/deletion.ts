import { PLACEHOLDER_NAMES, type CodeVerifyInput } from '@stoopside/contract';
import type { Context } from '../../../context';
import { Block, ChatRead, HangParticipant, HangSeries, User } from '../../../db/models';
import { inTransaction } from '../../../db/transaction';
import { authIdAfterDeletion, emailAuthId, lockAccount } from '../../../policies/accounts';
import { forgetEmail, redeemCode } from '../../auth/commands/codes';
import { signOutEverywhere } from '../../auth/commands/sessions';
import { eraseSocialLogins } from '../../auth/commands/social';
import { reviseChatsShowing } from '../../chats/commands/revise';
import { quitAllCommunities } from '../../communities/commands/leaving';
import { eraseCrewLinks } from '../../crew/commands';
import { removeUnsentFilesOf } from '../../files/removal';
import { withdrawFromHangs } from '../../hangs/commands/withdrawal';
import { erasePresence } from '../../presence/commands';
import { eraseUpdatesAndMail } from '../../updates/commands';

/** The user's row stays, because their messages and past hangs refer to it. */
async function eraseProfile(context: Context, user: User): Promise<void> {
  await user.update({
    authId: authIdAfterDeletion(user),
    email: null,
    displayName: PLACEHOLDER_NAMES.deleted,
    searchName: '',
    photoKey: null,
    bio: null,
    notificationsEnabled: false,
    timeZone: 'UTC',
    deletedAt: context.clock.now(),
  });
  await HangSeries.update({ timeZone: 'UTC' }, { where: { hostId: user.id } });
  // The block itself stays, so that the blocker still does not see this user's messages.
  await Block.update({ blockedName: null }, { where: { blockedId: user.id } });
}

async function eraseNotesAndReadMarks(userId: string): Promise<void> {
  await HangParticipant.update({ note: null }, { where: { userId } });
  await ChatRead.destroy({ where: { userId } });
}

export async function deleteAccount(context: Context, userId: string): Promise<void> {
  const { email, photoKey } = await inTransaction(context, async () => {
    const user = await lockAccount(userId);
    const erased = { email: user.email, photoKey: user.photoKey };

    await eraseProfile(context, user);
    await signOutEverywhere(context, userId);
    await eraseSocialLogins(context, userId);
    await erasePresence(context, userId);
    await quitAllCommunities(context, userId);
    await withdrawFromHangs(context, { userId, byUserId: userId });
    await eraseCrewLinks(userId);
    await eraseNotesAndReadMarks(userId);
    await eraseUpdatesAndMail(userId);
    await reviseChatsShowing(context, userId);
    return erased;
  });

  if (photoKey) await context.files.remove('photos', photoKey);
  if (email) await forgetEmail(context, email);
  await removeUnsentFilesOf(context, userId);
}

/** Resolves to false if the code is right, but its address has no account. */
export async function deleteAccountWithCode(
  context: Context,
  input: CodeVerifyInput,
): Promise<boolean> {
  await redeemCode(context, input);
  const user = await User.findOne({ where: { authId: emailAuthId(input.email) } });
  if (user) await deleteAccount(context, user.id);
  return user !== null;
}
