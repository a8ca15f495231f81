import { DAY_MS } from '@stoopside/contract';
import { Op } from 'sequelize';
import type { Context } from '../../context';
import { destroyInBatches } from '../../db/destroyInBatches';
import { NewHangNotice, Update } from '../../db/models';
import { shiftTime } from '../../services/clock';

const UPDATES_KEPT_MS = 90 * DAY_MS;

export async function removeOldUpdates(context: Context): Promise<void> {
  const now = context.clock.now();
  await destroyInBatches(Update, {
    // The bell does not count new hangs, so most members never mark them read.
    [Op.or]: [{ read: true }, { kind: 'posted' }],
    createdAt: { [Op.lt]: shiftTime(now, -UPDATES_KEPT_MS) },
  });
  await destroyInBatches(NewHangNotice, {
    membersTold: true,
    createdAt: { [Op.lt]: shiftTime(now, -DAY_MS) },
  });
}
