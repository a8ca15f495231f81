import type { Context } from '../../../context';
import { Membership } from '../../../db/models';
import { afterCommit } from '../../../db/transaction';
import { listChatIdsOf } from '../../../policies/chats';

/** Tells the members that the community, or who is in it, has changed. */
export function announceCommunity(context: Context, communityId: string): void {
  afterCommit('announce a community', async () => {
    const members = await Membership.findAll({
      attributes: ['userId'],
      where: { communityId, status: 'active' },
      raw: true,
    });
    const userIds = members.map((member) => member.userId);
    context.live.emit(userIds, 'community:changed', { communityId });
  });
}

/** Tells a person which of the chats that they are in now will be lost to them by the commit. */
export async function announceLostAccess(context: Context, userId: string): Promise<void> {
  const before = await listChatIdsOf(context, userId);
  afterCommit('announce lost access', async () => {
    const kept = new Set(await listChatIdsOf(context, userId));
    for (const chatId of before.filter((id) => !kept.has(id))) {
      context.live.emit([userId], 'chat:changed', { chatId });
    }
    context.live.emit([userId], 'access:changed');
  });
}
