import type { Hang as HangReply } from '@stoopside/contract';
import type { Context } from '../../../context';
import { LOCKED } from '../../../db/locks';
import { Hang } from '../../../db/models';
import { inTransaction } from '../../../db/transaction';
import { lockAccount } from '../../../policies/accounts';
import type { HangFacts } from '../../../policies/hangActions';
import { hangNotFound } from '../../../policies/hangVisibility';
import { readFacts } from '../../../presenters/hangs';
import { getHang } from '../queries/detail';
import { requireVisibleHang, type HangLookup } from '../queries/visibleHangs';
import { emitHangChanged, type Recipients } from './liveEvents';

/**
 * Runs one person's change to a hang. The hang's row is locked before anything is read, so changes
 * that race take turns, and each sees what the last one did. `change` returns whom it concerns, or
 * null if there was nothing to change.
 */
export async function changeHang(
  context: Context,
  lookup: HangLookup,
  change: (hang: Hang, facts: HangFacts) => Promise<Recipients | null>,
): Promise<HangReply> {
  await inTransaction(context, async () => {
    await lockAccount(lookup.userId);
    const hang = await Hang.findByPk(lookup.hangId, LOCKED);
    if (!hang) throw hangNotFound();

    const row = await requireVisibleHang(context, lookup);
    const recipients = await change(hang, readFacts(row, context.clock.now()));
    if (recipients) emitHangChanged(context, hang, recipients);
  });
  return getHang(context, lookup);
}
