import type { Hang as HangReply } from '@stoopside/contract';
import type { Context } from '../../../context';
import { LOCKED } from '../../../db/locks';
import { Hang } from '../../../db/models';
import { selectIds } from '../../../db/sql';
import { afterCommit, inTransaction } from '../../../db/transaction';
import { lockAccount } from '../../../policies/accounts';
import type { Standing } from '../../../policies/hangActions';
import { hangVisibleTo } from '../../../policies/hangVisibility';
import { standingIn } from '../../../presenters/hangView';
import { getHang, hangNotFound, requireHangView, type Visit } from '../queries/detail';

/** A change that shows on the board concerns the whole community; others, the hang's own people. */
type Reach = 'board' | 'people';

const AUDIENCE = `
  SELECT listener.user_id AS id
  FROM hangs h, LATERAL (
    SELECT user_id FROM hang_participants WHERE hang_id = h.id
    UNION
    SELECT user_id FROM memberships
    WHERE $reach = 'board' AND community_id = h.community_id AND status = 'active'
  ) listener
  WHERE h.id = $hangId AND ${hangVisibleTo('h', 'listener.user_id')}`;

export function announceHang(context: Context, hangId: string, reach: Reach): void {
  afterCommit('announce a hang', async () => {
    const userIds = await selectIds(context.db, AUDIENCE, { hangId, reach });
    context.live.emit(userIds, 'hang:changed', { hangId });
  });
}

/**
 * Runs one person's change to a hang. The hang's row is locked before anything is read, so changes
 * that race take turns, and each sees what the last one did.
 */
export async function changeHang(
  context: Context,
  visit: Visit,
  reach: Reach,
  change: (hang: Hang, standing: Standing) => Promise<void>,
): Promise<HangReply> {
  await inTransaction(context, async () => {
    await lockAccount(visit.userId);
    const hang = await Hang.findByPk(visit.hangId, LOCKED);
    if (!hang) throw hangNotFound();

    const now = context.clock.now();
    const view = await requireHangView(context, visit, now);
    await change(hang, standingIn(view, visit.userId, now));
    announceHang(context, hang.id, reach);
  });
  return getHang(context, visit);
}
