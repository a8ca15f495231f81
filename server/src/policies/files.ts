/** A file is its uploader's until it is used. From then on it follows its message or its hang. */
import type { Context } from '../context';
import { StoredFile } from '../db/models';
import { selectIds } from '../db/sql';
import { Refusal } from '../refusal';
import { chatReaders, chatUnavailableTo, messageVisibleTo } from './chats';
import { hangVisibleTo, seatedOrInvited } from './hangVisibility';

const FETCHABLE_KEYS = `
  SELECT file.key AS id
  FROM stored_files file
  LEFT JOIN hangs hang ON hang.id = file.hang_id
  LEFT JOIN hang_participants part ON part.hang_id = hang.id AND part.user_id = $viewerId
  LEFT JOIN messages message ON message.file_key = file.key
  LEFT JOIN chats chat ON chat.id = message.chat_id
  LEFT JOIN ${chatReaders('reader')} ON reader.chat_id = chat.id AND reader.user_id = $viewerId
  WHERE file.key = ANY($keys) AND (
    (message.id IS NULL AND hang.id IS NULL AND file.uploader_id = $viewerId)
    OR (
      reader.user_id IS NOT NULL AND NOT ${chatUnavailableTo('chat', '$viewerId')}
      AND ${messageVisibleTo('message', '$viewerId', 'reader.reads_after_seq')}
    )
    OR (${seatedOrInvited('part.state')} AND ${hangVisibleTo('hang', '$viewerId')})
  )`;

export function fileNotFound(): Refusal {
  return new Refusal('not_found', 'This file is no longer available');
}

export function fileAlreadySent(): Refusal {
  return new Refusal('wrong_state', 'This file has been sent already. Attach it again');
}

export function listFetchableKeys(
  context: Context,
  viewerId: string,
  keys: string[],
): Promise<string[]> {
  return selectIds(context.db, FETCHABLE_KEYS, { viewerId, keys });
}

export async function requireFetchableFile(
  context: Context,
  viewerId: string,
  key: string,
): Promise<StoredFile> {
  const fetchable = await listFetchableKeys(context, viewerId, [key]);
  const file = fetchable.length > 0 ? await StoredFile.findByPk(key) : null;
  if (!file) throw fileNotFound();
  return file;
}

/** A file that the user uploaded and can still open, and so may use again. */
export async function requireOwnFile(
  context: Context,
  userId: string,
  key: string,
): Promise<StoredFile> {
  const file = await requireFetchableFile(context, userId, key);
  if (file.uploaderId !== userId) {
    throw new Refusal('not_allowed', 'You can send again only a file that you uploaded');
  }
  return file;
}

/** A file that is in a message already is refused later, by the unique index on `file_key`. */
export async function requireSendableFile(uploaderId: string, key: string): Promise<StoredFile> {
  const file = await StoredFile.findOne({ where: { key, uploaderId } });
  if (!file) throw fileNotFound();
  if (file.hangId) throw fileAlreadySent();
  return file;
}
