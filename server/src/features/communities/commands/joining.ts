import type { Community as CommunityReply, JoinInput } from '@stoopside/contract';
import type { Context } from '../../../context';
import { Chat, Membership } from '../../../db/models';
import { inTransaction } from '../../../db/transaction';
import { lockAccount } from '../../../policies/accounts';
import { assertMayJoin, findMembership, lockCommunity } from '../../../policies/communities';
import { Refusal } from '../../../refusal';
import { advanceReadMark } from '../../chats/commands/reading';
import { getCommunity } from '../queries';
import { announceCommunity } from './announce';

/** Makes someone a member of a locked community. What was said before they came is not unread. */
export async function admit(
  context: Context,
  userId: string,
  communityId: string,
  joinedVia: Membership['joinedVia'],
): Promise<void> {
  await Membership.upsert({
    communityId,
    userId,
    joinedVia,
    role: joinedVia === 'creator' ? 'admin' : 'member',
    status: 'active',
    joinedAt: context.clock.now(),
  });
  const chat = await Chat.findOne({
    where: { kind: 'community', communityId },
    rejectOnEmpty: true,
  });
  await advanceReadMark(context, userId, chat.id, chat.lastSeq);
  announceCommunity(context, communityId);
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
    if (membership?.status === 'removed') {
      throw new Refusal(
        'not_allowed',
        'You were removed from this community. Only a new invite link lets you back in',
      );
    }

    assertMayJoin(community, input);
    await admit(context, userId, communityId, input.via);
  });
  return getCommunity(context, userId, communityId);
}
