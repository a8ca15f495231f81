/** A hang's documents. Each change runs in the caller's transaction, with the hang locked. */
import { MAX_HANG_DOCUMENTS, type Attachment } from '@stoopside/contract';
import type { Context } from '../../context';
import { StoredFile, type Hang } from '../../db/models';
import { fileNotFound, requireOwnFile } from '../../policies/files';
import { presentAttachment } from '../../presenters/files';
import { Refusal } from '../../refusal';
import { createCopy } from './commands';
import { lockIfUnused, removeFileIfUnused } from './removal';

function findDocuments(hangId: string): Promise<StoredFile[]> {
  return StoredFile.findAll({ where: { hangId }, order: ['name', 'contentKey'] });
}

export async function listDocuments(hangId: string): Promise<Attachment[]> {
  return (await findDocuments(hangId)).map(presentAttachment);
}

/** A file that is in a chat or on another hang is copied. One that this hang has is skipped. */
async function attachDocument(context: Context, hang: Hang, key: string): Promise<void> {
  const file = await requireOwnFile(context, hang.hostId, key);
  const documents = await findDocuments(hang.id);
  if (documents.some(({ contentKey }) => contentKey === file.contentKey)) return;
  if (documents.length >= MAX_HANG_DOCUMENTS) {
    throw new Refusal(
      'wrong_state',
      `A hang can have ${MAX_HANG_DOCUMENTS} documents. Remove one first`,
    );
  }

  const unused = await lockIfUnused(key);
  if (unused) await unused.update({ hangId: hang.id });
  else await createCopy(context, file, hang.id);
}

export async function attachDocuments(context: Context, hang: Hang, keys: string[]): Promise<void> {
  for (const key of keys) await attachDocument(context, hang, key);
}

export async function copyDocuments(context: Context, fromHang: Hang, toHang: Hang): Promise<void> {
  for (const file of await findDocuments(fromHang.id)) await createCopy(context, file, toHang.id);
}

export async function removeDocument(context: Context, hang: Hang, key: string): Promise<void> {
  const file = await StoredFile.findOne({ where: { key, hangId: hang.id } });
  if (!file) throw fileNotFound();
  await file.update({ hangId: null });
  await removeFileIfUnused(context, key);
}
