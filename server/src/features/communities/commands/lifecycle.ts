/** Creating, editing and deleting a community. */
import { isHome } from '@stoopside/contract';
import type {
  CommunityChanges,
  Community as CommunityReply,
  NewCommunity,
} from '@stoopside/contract';
import type { Context } from '../../../context';
import { Chat, Community, InviteLink, Membership } from '../../../db/models';
import { inTransaction } from '../../../db/transaction';
import { lockAccount } from '../../../policies/accounts';
import { lockAsAdmin } from '../../../policies/communities';
import { Refusal } from '../../../refusal';
import { cancelCommunityHangs } from '../../hangs/commands/withdrawal';
import { mailUnreadReportsAfterCommit } from '../../reports/operatorMail';
import { getCommunity, getCommunityChat } from '../queries';
import { announceCommunity, announceLostAccess } from './announce';
import { addMember } from './joining';

export async function createCommunity(
  context: Context,
  userId: string,
  input: NewCommunity,
): Promise<CommunityReply> {
  await context.limits.spend('communities', userId);

  const communityId = await inTransaction(context, async () => {
    await lockAccount(userId);
    const createdAt = context.clock.now();
    const community = await Community.create({ ...input, createdBy: userId, createdAt });
    await Chat.create({ kind: 'community', communityId: community.id, createdAt });
    await addMember(context, community, userId, 'creator');
    return community.id;
  });
  return getCommunity(context, userId, communityId);
}

export async function editCommunity(
  context: Context,
  adminId: string,
  communityId: string,
  changes: CommunityChanges,
): Promise<CommunityReply> {
  await inTransaction(context, async () => {
    const community = await lockAsAdmin(adminId, communityId);
    const wasHome = isHome(community.placeType);
    community.set(changes);
    if (wasHome && !isHome(community.placeType)) {
      community.homeUntilSeq = (await getCommunityChat(communityId)).lastSeq;
    }
    await community.save();
    announceCommunity(context, communityId);
  });
  return getCommunity(context, adminId, communityId);
}

/** Deletes a locked community that has at most its last member left. Hang chats outlive it. */
export async function dissolve(
  context: Context,
  community: Community,
  byUserId: string,
): Promise<void> {
  const communityId = community.id;
  await community.update({ deletedAt: context.clock.now() });
  await cancelCommunityHangs(context, communityId, byUserId);
  await Membership.update(
    { status: 'left', role: 'member' },
    { where: { communityId, status: 'active' } },
  );
  await InviteLink.update({ revoked: true }, { where: { communityId } });
  await Chat.destroy({ where: { kind: 'community', communityId } });
  mailUnreadReportsAfterCommit(context);
}

export function deleteCommunity(
  context: Context,
  adminId: string,
  communityId: string,
): Promise<void> {
  return inTransaction(context, async () => {
    const community = await lockAsAdmin(adminId, communityId);
    const memberCount = await Membership.count({ where: { communityId, status: 'active' } });
    if (memberCount > 1) {
      throw new Refusal(
        'wrong_state',
        'You can delete a community only when you are its only member',
      );
    }
    await announceLostAccess(context, adminId);
    await dissolve(context, community, adminId);
  });
}
