/** Closing, reopening, cancelling and expiring. */
import type { Cancellation, Hang as HangReply } from '@stoopside/contract';
import { Op } from 'sequelize';
import type { Context } from '../../../context';
import { Hang } from '../../../db/models';
import { inTransaction } from '../../../db/transaction';
import { assertMay } from '../../../policies/hangActions';
import { LIVE_STATUSES, upcomingAt, WAITING_STATES } from '../../../policies/hangStates';
import { recordUpdates } from '../../updates/commands';
import type { HangLookup } from '../queries/visibleHangs';
import { changeHang } from './changeHang';
import { emitHangChanged, EVERYONE } from './liveEvents';
import { endPending, listUserIds, settleSeats } from './seats';
import { stopSeries } from './series';
import { continueSeries } from './weekly';

const EXPIRIES_PER_RUN = 500;

export function closeHang(context: Context, lookup: HangLookup): Promise<HangReply> {
  return changeHang(context, lookup, async (hang, facts) => {
    assertMay('close', facts);
    await hang.update({ status: 'closed' });
    const to = await endPending(context, hang, 'closed');
    await recordUpdates(context, hang, { kind: 'request_ended', to, actorId: hang.hostId });
    return EVERYONE;
  });
}

export function reopenHang(context: Context, lookup: HangLookup): Promise<HangReply> {
  return changeHang(context, lookup, async (hang, facts) => {
    assertMay('reopen', facts);
    await hang.update({ status: 'open' });
    await settleSeats(context, hang);
    return EVERYONE;
  });
}

/** Cancels a locked hang, and tells its people. They are not told by whom, as it may be an admin. */
export async function markCancelled(
  context: Context,
  hang: Hang,
  byUserId: string,
  reason?: string,
): Promise<void> {
  await hang.update({ status: 'cancelled', cancelReason: reason });
  const seatedIds = await listUserIds(hang, ['joined']);
  const pendingIds = await endPending(context, hang, 'cancelled');
  const to = [...seatedIds, ...pendingIds].filter((userId) => userId !== byUserId);
  await recordUpdates(context, hang, { kind: 'cancelled', to, text: reason });
}

export async function cancelHang(
  context: Context,
  lookup: HangLookup,
  { reason, stopRepeating }: Cancellation,
): Promise<HangReply> {
  const cancelled = await changeHang(context, lookup, async (hang, facts) => {
    assertMay('cancel', facts);
    await markCancelled(context, hang, lookup.userId, reason ?? undefined);
    if (stopRepeating && hang.seriesId) await stopSeries(context, { id: hang.seriesId });
    return EVERYONE;
  });
  return continueSeries(context, cancelled);
}

/** Tells open screens, and those who were still hoping for a seat. Expiry itself needs no job. */
export function markExpiredHangs(context: Context): Promise<void> {
  return inTransaction(context, async () => {
    const expired = await Hang.findAll({
      where: { status: LIVE_STATUSES, [Op.not]: upcomingAt(context.clock.now()) },
      limit: EXPIRIES_PER_RUN,
      lock: true,
      skipLocked: true,
    });
    await Hang.update({ status: 'expired' }, { where: { id: expired.map(({ id }) => id) } });

    for (const hang of expired) {
      const to = await listUserIds(hang, WAITING_STATES);
      await recordUpdates(context, hang, { kind: 'request_lapsed', to });
      emitHangChanged(context, hang, EVERYONE);
    }
  });
}
