import type { Community as CommunityReply, JoinedVia, JoinInput } from '@stoopside/contract';
import type { Context } from '../../../context';
import { Membership, type Community } from '../../../db/models';
import { inTransaction } from '../../../db/transaction';
import { lockAccount } from '../../../policies/accounts';
import {
  assertMayJoin,
  findMembership,
  listAdminIds,
  lockCommunity,
  readsAfterSeqOnJoining,
} from '../../../policies/communities';
import { advanceReadMark } from '../../chats/commands/reading';
import { recordCommunityUpdates } from '../../updates/commands';
import { getCommunity, getCommunityChat } from '../queries/communities';
import { announceToMembers } from './announce';

/** Call it with the community locked. Earlier messages do not count as unread. */
export async function addMember(
  context: Context,
  community: Community,
  userId: string,
  joinedVia: JoinedVia,
): Promise<void> {
  const communityId = community.id;
  const earlier = await findMembership(userId, communityId);
  const chat = await getCommunityChat(communityId);

  await Membership.upsert({
    communityId,
    userId,
    joinedVia,
    role: joinedVia === 'creator' ? 'admin' : 'member',
    status: 'active',
    joinedAt: context.clock.now(),
    leftAt: null,
    readsAfterSeq: readsAfterSeqOnJoining(community, chat, earlier),
  });
  await advanceReadMark(context, userId, chat.id, chat.lastSeq);
  await recordCommunityUpdates(context, communityId, {
    kind: 'member_joined',
    to: await listAdminIds(communityId),
    actorId: userId,
    isReturn: earlier?.status === 'removed',
  });
  announceToMembers(context, communityId);
}

export async function joinCommunity(
  context: Context,
  userId: string,
  communityId: string,
  input: JoinInput,
): Promise<CommunityReply> {
  await inTransaction(context, async () => {
    await lockAccount(userId);
    const community = await lockCommunity(communityId);
    const membership = await findMembership(userId, communityId);
    if (membership?.status === 'active') return;

    assertMayJoin(community, membership, input);
    await addMember(context, community, userId, input.via);
  });
  return getCommunity(context, userId, communityId);
}
