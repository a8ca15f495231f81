import type { Community } from '@stoopside/contract';
import type { Context } from '../../../context';
import { requireMember } from '../../../policies/communities';
import { getCommunity } from '../queries/communities';

export async function setNotifyNewHangs(
  context: Context,
  userId: string,
  communityId: string,
  notifyNewHangs: boolean,
): Promise<Community> {
  const membership = await requireMember(userId, communityId);
  await membership.update({ notifyNewHangs });
  context.live.emit([userId], 'community:changed', { communityId });
  return getCommunity(context, userId, communityId);
}
