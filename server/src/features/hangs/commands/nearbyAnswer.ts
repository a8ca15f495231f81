import type { Context } from '../../../context';
import { Membership, type Hang } from '../../../db/models';
import { afterCommit } from '../../../db/transaction';

/** In a home, the app starts a host's next hang from their last answer about Nearby. */
export async function rememberNearbyAnswer(context: Context, hang: Hang): Promise<void> {
  const { hostId, communityId, showNearby } = hang;
  if (!hang.inHome || hang.inviteOnly) return;

  const membership = await Membership.findOne({ where: { communityId, userId: hostId } });
  if (!membership || membership.showNearby === showNearby) return;
  await membership.update({ showNearby });
  afterCommit('emit a changed Nearby answer', () =>
    context.live.emit([hostId], 'community:changed', { communityId }),
  );
}
