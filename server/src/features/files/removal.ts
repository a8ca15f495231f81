/** Removing files that are in no message and on no hang. */
import { DAY_MS } from '@stoopside/contract';
import { Op, Transaction, type WhereOptions } from 'sequelize';
import type { Context } from '../../context';
import { lockByName } from '../../db/locks';
import { PendingErasure, StoredFile } from '../../db/models';
import { afterCommit, inTransaction } from '../../db/transaction';
import { shiftTime } from '../../services/clock';

/** Returns the file if it is in no message and on no hang. The lock keeps it so until the commit. */
export async function lockIfUnused(key: string): Promise<StoredFile | null> {
  await StoredFile.findByPk(key, { lock: Transaction.LOCK.UPDATE });
  return StoredFile.scope('unused').findByPk(key);
}

async function eraseBytes(context: Context, erasure: PendingErasure): Promise<void> {
  await context.files.remove('documents', erasure.contentKey);
  await erasure.destroy();
}

/** The bytes go with their last copy, but only after the commit: a rollback cannot bring them back. */
export async function removeFileIfUnused(context: Context, key: string): Promise<void> {
  const file = await lockIfUnused(key);
  if (!file) return;

  const { contentKey } = file;
  await lockByName(context.db, contentKey);
  await file.destroy();
  const copiesLeft = await StoredFile.count({ where: { contentKey } });
  if (copiesLeft > 0) return;

  const erasure = await PendingErasure.create({ contentKey });
  afterCommit("erase a file's bytes", () => eraseBytes(context, erasure));
}

async function removeUnused(context: Context, where: WhereOptions<StoredFile>): Promise<void> {
  for (const { key } of await StoredFile.scope('unused').findAll({ attributes: ['key'], where })) {
    await inTransaction(context, () => removeFileIfUnused(context, key));
  }
}

/** Also clears what a killed process left on the disk. */
export async function removeUnsentFiles(context: Context): Promise<void> {
  const dayAgo = shiftTime(context.clock.now(), -DAY_MS);
  await removeUnused(context, { createdAt: { [Op.lte]: dayAgo } });
  await context.files.removeIncomingBefore(dayAgo);
  for (const erasure of await PendingErasure.findAll()) await eraseBytes(context, erasure);
}

export function removeUnsentFilesOf(context: Context, uploaderId: string): Promise<void> {
  return removeUnused(context, { uploaderId });
}
