/** Removing files that are in no message and on no hang. */
import { DAY_MS } from '@stoopside/contract';
import { Op, Transaction, type WhereOptions } from 'sequelize';
import type { Context } from '../../context';
import { lockByName } from '../../db/locks';
import { StoredFile } from '../../db/models';
import { inTransaction } from '../../db/transaction';
import { shiftTime } from '../../services/clock';

/** Returns the file if it is in no message and on no hang. The lock keeps it so until the commit. */
export async function lockIfUnused(key: string): Promise<StoredFile | null> {
  await StoredFile.findByPk(key, { lock: Transaction.LOCK.UPDATE });
  return StoredFile.scope('unused').findByPk(key);
}

/**
 * The bytes go with their last copy. They are erased before the commit, so that a crash cannot
 * leave them behind: make this the last change in its transaction.
 */
export async function removeFileIfUnused(context: Context, key: string): Promise<void> {
  const file = await lockIfUnused(key);
  if (!file) return;

  const { contentKey } = file;
  await lockByName(context.db, contentKey);
  await file.destroy();
  const copiesLeft = await StoredFile.count({ where: { contentKey } });
  if (copiesLeft === 0) await context.files.remove('documents', contentKey);
}

async function removeUnused(context: Context, where: WhereOptions<StoredFile>): Promise<void> {
  for (const { key } of await StoredFile.scope('unused').findAll({ attributes: ['key'], where })) {
    await inTransaction(context, () => removeFileIfUnused(context, key));
  }
}

export async function removeUnsentFiles(context: Context): Promise<void> {
  const dayAgo = shiftTime(context.clock.now(), -DAY_MS);
  await removeUnused(context, { createdAt: { [Op.lte]: dayAgo } });
  await context.files.removeIncomingBefore(dayAgo);
}

export function removeUnsentFilesOf(context: Context, uploaderId: string): Promise<void> {
  return removeUnused(context, { uploaderId });
}
