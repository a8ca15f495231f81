import {
  allowedExtension,
  DAY_MS,
  describeFileFault,
  FILE_TYPES,
  fileNameSchema,
  sizeFault,
} from '@stoopside/contract';
import type { Attachment, FileFault } from '@stoopside/contract';
import type { Context } from '../../context';
import { StoredFile } from '../../db/models';
import { selectIds } from '../../db/sql';
import { parseInput, Refusal } from '../../refusal';
import { shiftTime } from '../../services/clock';
import type { Upload } from '../../services/fileStore';
import { contentMatches } from './content';

const IS_UNSENT = 'NOT EXISTS (SELECT FROM messages WHERE file_key = stored_files.key)';

const DELETE_OLD_UNSENT = `
  DELETE FROM stored_files WHERE created_at <= $dayAgo AND ${IS_UNSENT} RETURNING key AS id`;

const DELETE_OWN_UNSENT = `
  DELETE FROM stored_files WHERE uploader_id = $userId AND ${IS_UNSENT} RETURNING key AS id`;

export function refuseFile(name: string, fault: FileFault): Refusal {
  return Refusal.from(describeFileFault(name, fault));
}

export async function storeDocument(
  context: Context,
  uploaderId: string,
  upload: Upload,
): Promise<Attachment> {
  const { name } = parseInput(fileNameSchema, upload);
  const { sizeBytes } = upload;

  const extension = allowedExtension(name);
  if (!extension) throw refuseFile(name, 'type');
  const fault = sizeFault(sizeBytes);
  if (fault) throw refuseFile(name, fault);
  if (!(await contentMatches(upload.path, extension))) throw refuseFile(name, 'content');

  // The row comes first: a row without bytes is swept after a day, but bytes without one never are.
  const { mime } = FILE_TYPES[extension];
  const { key } = await StoredFile.create({
    uploaderId,
    name,
    mime,
    sizeBytes,
    createdAt: context.clock.now(),
  });
  await upload.keep('documents', key);
  return { key, name, mime, sizeBytes };
}

export async function removeUnsentFiles(context: Context): Promise<void> {
  const dayAgo = shiftTime(context.clock.now(), -DAY_MS);
  for (const key of await selectIds(context.db, DELETE_OLD_UNSENT, { dayAgo })) {
    await context.files.remove('documents', key);
  }
  await context.files.removeIncomingBefore(dayAgo);
}

export async function removeUnsentFilesOf(context: Context, userId: string): Promise<void> {
  for (const key of await selectIds(context.db, DELETE_OWN_UNSENT, { userId })) {
    await context.files.remove('documents', key);
  }
}
