import { coarsen, MAP_VISIBILITY_MS, type Position, type VisiblePerson } from '@stoopside/contract';
import type { Context } from '../../context';
import { Presence } from '../../db/models';
import { afterCommit, inTransaction } from '../../db/transaction';
import { lockAccount } from '../../policies/accounts';
import { listCompanionIds } from '../../policies/presence';
import { presentVisiblePerson } from '../../presenters/presence';
import { shiftTime } from '../../services/clock';

export async function showOnMap(
  context: Context,
  userId: string,
  position: Position,
): Promise<VisiblePerson> {
  const lastConnectedAt = (await context.live.isConnected(userId)) ? context.clock.now() : null;

  return inTransaction(context, async () => {
    // A block locks the account too, so none can land while we work out whom to tell.
    const user = await lockAccount(userId);
    const visibleUntil = shiftTime(context.clock.now(), MAP_VISIBILITY_MS);
    const [row] = await Presence.upsert({
      userId,
      ...coarsen(position),
      visibleUntil,
      lastConnectedAt,
    });

    const presence = presentVisiblePerson(context, user, row);
    const companionIds = await listCompanionIds(context, userId);
    afterCommit('announce a presence', () =>
      context.live.emit([userId, ...companionIds], 'presence:update', { userId, presence }),
    );
    return presence;
  });
}
