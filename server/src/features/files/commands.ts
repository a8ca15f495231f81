/** Storing an upload, and copying a stored file. */
import { randomUUID } from 'node:crypto';
import {
  allowedExtension,
  describeFileFault,
  FILE_TYPES,
  fileNameSchema,
  MAX_FILE_BYTES,
  sizeFault,
} from '@stoopside/contract';
import type { Attachment, FileFault } from '@stoopside/contract';
import type { Context } from '../../context';
import { lockByName } from '../../db/locks';
import { StoredFile } from '../../db/models';
import { inTransaction } from '../../db/transaction';
import { fileNotFound, requireOwnFile } from '../../policies/files';
import { presentAttachment } from '../../presenters/files';
import { parseInput, Refusal } from '../../refusal';
import type { Upload } from '../../services/fileStore';
import { findTrueExtension } from './content';

/** More than a form's boundaries, headers and name add to its file. */
const FORM_OVERHEAD_BYTES = 8 * 1024;

export function refuseFile(name: string, fault: FileFault): Refusal {
  return Refusal.from(describeFileFault(name, fault));
}

function toKilobytes(bytes: number): number {
  return Math.max(1, Math.ceil(bytes / 1024));
}

/** Refuses an upload that is past the user's limits before its bytes are received. */
export async function admitUpload(
  context: Context,
  userId: string,
  formBytes: number,
): Promise<void> {
  await context.limits.spend('uploads', userId);
  const fileBytes = Math.min(formBytes - FORM_OVERHEAD_BYTES, MAX_FILE_BYTES);
  await context.limits.assertRoom('uploadedKilobytes', userId, toKilobytes(fileBytes));
}

/** Returns the name and type under which the file is stored. */
async function checkUpload(upload: Upload): Promise<Pick<Attachment, 'name' | 'mime'>> {
  const { name } = parseInput(fileNameSchema, upload);
  const claimed = allowedExtension(name);
  if (!claimed) throw refuseFile(name, 'type');
  const fault = sizeFault(upload.sizeBytes);
  if (fault) throw refuseFile(name, fault);

  const extension = await findTrueExtension(upload.path, claimed);
  if (!extension) throw refuseFile(name, 'content');
  return {
    name: extension === claimed ? name : name.slice(0, -claimed.length) + extension,
    mime: FILE_TYPES[extension].mime,
  };
}

export async function storeDocument(
  context: Context,
  uploaderId: string,
  upload: Upload,
): Promise<Attachment> {
  const { name, mime } = await checkUpload(upload);
  const kilobytes = toKilobytes(upload.sizeBytes);
  // `spend` alone would count a refused file too, and leave no room for a smaller one.
  await context.limits.assertRoom('uploadedKilobytes', uploaderId, kilobytes);
  await context.limits.spend('uploadedKilobytes', uploaderId, kilobytes);

  // The row comes first: a row without bytes is swept after a day, but bytes without one never are.
  const key = randomUUID();
  const file = await StoredFile.create({
    key,
    contentKey: key,
    uploaderId,
    name,
    mime,
    sizeBytes: upload.sizeBytes,
    createdAt: context.clock.now(),
  });
  await upload.keep('documents', key);
  return presentAttachment(file);
}

/** Call it inside a transaction. The lock stops a deletion from erasing the bytes meanwhile. */
export async function createCopy(
  context: Context,
  file: StoredFile,
  hangId: string | null,
): Promise<StoredFile> {
  await lockByName(context.db, file.contentKey);
  if (!(await StoredFile.findByPk(file.key))) throw fileNotFound();
  return StoredFile.create({
    ...file.get(),
    key: randomUUID(),
    hangId,
    createdAt: context.clock.now(),
  });
}

export function copyFile(context: Context, userId: string, key: string): Promise<Attachment> {
  return inTransaction(context, async () => {
    const file = await requireOwnFile(context, userId, key);
    return presentAttachment(await createCopy(context, file, null));
  });
}
