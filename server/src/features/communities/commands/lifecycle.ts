/** Creating, editing and deleting a community. */
import { isHome } from '@stoopside/contract';
import type {
  CommunityChanges,
  Community as CommunityReply,
  Created,
  NewCommunity,
} from '@stoopside/contract';
import type { Context } from '../../../context';
import { Chat, Community, InviteLink, Membership } from '../../../db/models';
import { inTransaction } from '../../../db/transaction';
import { lockAccount } from '../../../policies/accounts';
import { countMembers, lockAsAdmin } from '../../../policies/communities';
import { Refusal } from '../../../refusal';
import { cancelCommunityHangs, markHangsAsInHome } from '../../hangs/commands/withdrawal';
import { passReportsToOperator } from '../../reports/operatorMail';
import { getCommunity, getCommunityChat } from '../queries/communities';
import { announceLostAccess, announceToMembers } from './announce';
import { addMember } from './joining';

async function findEarlierTry(
  createdBy: string,
  { clientId }: NewCommunity,
): Promise<Community | null> {
  return clientId ? Community.findOne({ where: { createdBy, clientId } }) : null;
}

export async function createCommunity(
  context: Context,
  userId: string,
  input: NewCommunity,
): Promise<Created<CommunityReply>> {
  if (!(await findEarlierTry(userId, input))) await context.limits.spend('communities', userId);

  const { id, isRepeat } = await inTransaction(context, async () => {
    await lockAccount(userId);
    const earlier = await findEarlierTry(userId, input);
    if (earlier) return { id: earlier.id, isRepeat: true };

    const createdAt = context.clock.now();
    const community = await Community.create({ ...input, createdBy: userId, createdAt });
    await Chat.create({ kind: 'community', communityId: community.id, createdAt });
    await addMember(context, community, userId, 'creator');
    return { id: community.id, isRepeat: false };
  });
  return { created: await getCommunity(context, userId, id), isRepeat };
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
    if (isHome(community.placeType)) await markHangsAsInHome(communityId);
    announceToMembers(context, communityId);
  });
  return getCommunity(context, adminId, communityId);
}

/** Call it with the community locked. The chats of its hangs are kept. */
export async function deleteCommunityRecords(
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
  await passReportsToOperator(context);
}

export function deleteCommunity(
  context: Context,
  adminId: string,
  communityId: string,
): Promise<void> {
  return inTransaction(context, async () => {
    const community = await lockAsAdmin(adminId, communityId);
    if ((await countMembers(communityId)) > 1) {
      throw new Refusal(
        'wrong_state',
        'You can delete a community only when you are its only member',
      );
    }
    await deleteCommunityRecords(context, community, adminId);
    announceLostAccess(context, adminId);
  });
}
