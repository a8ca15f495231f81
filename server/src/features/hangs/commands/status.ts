/** Closing, reopening, cancelling and expiring. */
import type { Hang as HangReply } from '@stoopside/contract';
import { Op } from 'sequelize';
import type { Context } from '../../../context';
import { Hang } from '../../../db/models';
import { inTransaction } from '../../../db/transaction';
import { assertMay } from '../../../policies/hangActions';
import { expiryCutoff, LIVE_STATUSES } from '../../../policies/hangStates';
import { recordUpdates } from '../../updates/commands';
import type { Visit } from '../queries/detail';
import { announceHang, changeHang } from './changeHang';
import { endPending, listUserIds, settleSeats } from './seats';

const EXPIRIES_PER_RUN = 500;

export function closeHang(context: Context, visit: Visit): Promise<HangReply> {
  return changeHang(context, visit, 'board', async (hang, standing) => {
    assertMay('close', standing);
    await hang.update({ status: 'closed' });
    const askerIds = await endPending(context, hang);
    await recordUpdates(context, hang, {
      kind: 'request_ended',
      to: askerIds,
      actorId: hang.hostId,
    });
  });
}

export function reopenHang(context: Context, visit: Visit): Promise<HangReply> {
  return changeHang(context, visit, 'board', async (hang, standing) => {
    assertMay('reopen', standing);
    await hang.update({ status: 'open' });
    await settleSeats(context, hang);
  });
}

/** Cancels a locked hang, and tells its people. It does not say by whom: that may be an admin. */
export async function callOff(context: Context, hang: Hang, byUserId: string): Promise<void> {
  await hang.update({ status: 'cancelled' });
  const userIds = [...(await listUserIds(hang, ['joined'])), ...(await endPending(context, hang))];
  const others = userIds.filter((userId) => userId !== byUserId);
  await recordUpdates(context, hang, { kind: 'cancelled', to: others });
}

export function cancelHang(context: Context, visit: Visit): Promise<HangReply> {
  return changeHang(context, visit, 'board', async (hang, standing) => {
    assertMay('cancel', standing);
    await callOff(context, hang, visit.userId);
  });
}

/** Keeps the board's index small, and tells open screens. Expiry itself needs no job. */
export function markExpiredHangs(context: Context): Promise<void> {
  return inTransaction(context, async () => {
    const lapsed = await Hang.findAll({
      attributes: ['id'],
      where: { status: LIVE_STATUSES, startsAt: { [Op.lte]: expiryCutoff(context.clock.now()) } },
      limit: EXPIRIES_PER_RUN,
      lock: true,
      skipLocked: true,
    });
    const ids = lapsed.map((hang) => hang.id);
    await Hang.update({ status: 'expired' }, { where: { id: ids } });
    for (const id of ids) announceHang(context, id, 'board');
  });
}
