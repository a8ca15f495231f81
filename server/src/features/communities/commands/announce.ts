import type { Context } from '../../../context';
import { Membership } from '../../../db/models';
import { afterCommit } from '../../../db/transaction';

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
