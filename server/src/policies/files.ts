import type { Context } from '../context';
import { StoredFile } from '../db/models';
import { selectRow } from '../db/sql';
import { Refusal } from '../refusal';
import { findChatAccess, messageVisibleTo } from './chats';

const MESSAGE_WITH_FILE = `
  SELECT m.chat_id AS "chatId", ${messageVisibleTo('m', '$viewerId')} AS "isVisible" FROM messages m WHERE m.file_key = $key`;

function fileNotFound(): Refusal {
  return new Refusal('not_found', 'This file is no longer available');
}

/** A file is its uploader's until it is sent. From then on it follows its message. */
async function mayFetch(
  context: Context,
  viewerId: string,
  { key, uploaderId }: StoredFile,
): Promise<boolean> {
  const message = await selectRow<{ chatId: string; isVisible: boolean }>(
    context.db,
    MESSAGE_WITH_FILE,
    { viewerId, key },
  );
  if (!message) return uploaderId === viewerId;

  const chat = await findChatAccess(context, viewerId, message.chatId);
  return message.isVisible && chat !== undefined && !chat.unavailable;
}

export async function requireFetchableFile(
  context: Context,
  viewerId: string,
  key: string,
): Promise<StoredFile> {
  const file = await StoredFile.findByPk(key);
  if (!file || !(await mayFetch(context, viewerId, file))) throw fileNotFound();
  return file;
}

export async function assertOwnUpload(uploaderId: string, key: string): Promise<void> {
  if (!(await StoredFile.findOne({ where: { key, uploaderId } }))) throw fileNotFound();
}
