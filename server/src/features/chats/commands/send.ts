import { randomUUID } from 'node:crypto';
import type { Message, NewMessage } from '@stoopside/contract';
import type { Context } from '../../../context';
import { isDuplicate, selectRow } from '../../../db/sql';
import {
  chatNotFound,
  listReaderIds,
  READER_IDS,
  requireWritableChat,
} from '../../../policies/chats';
import { assertOwnUpload } from '../../../policies/files';
import { presentMessage } from '../../../presenters/chats';
import { Refusal } from '../../../refusal';
import { findOwnMessage, MESSAGE_COLUMNS } from '../queries/messages';
import { deliver, type AddressedMessageRow } from './deliver';

/** The chat's counter stays locked until the insert commits, so `seq` order is commit order. */
const STORE_MESSAGE = `
  WITH counter AS (
    UPDATE chats SET last_seq = last_seq + 1 WHERE id = $chatId RETURNING last_seq, revision
  ), m AS (
    INSERT INTO messages (id, chat_id, seq, sender_id, client_id, text, file_key, created_at)
    SELECT $id, $chatId, last_seq, $senderId::uuid, $clientId, $text, $fileKey, $now FROM counter
    RETURNING *
  )
  SELECT ${MESSAGE_COLUMNS}, ${READER_IDS} AS "readerIds", counter.revision FROM m, counter`;

interface StoredMessageRow extends AddressedMessageRow {
  revision: number;
}

async function storeAndDeliver(
  context: Context,
  senderId: string,
  input: NewMessage,
): Promise<Message> {
  await context.limits.spend('messages', senderId);
  const chat = await requireWritableChat(context, senderId, input.chatId);
  if (input.attachment) await assertOwnUpload(senderId, input.attachment.key);

  const row = await selectRow<StoredMessageRow>(context.db, STORE_MESSAGE, {
    id: randomUUID(),
    chatId: chat.id,
    senderId,
    clientId: input.clientId,
    text: input.text ?? null,
    fileKey: input.attachment?.key ?? null,
    now: context.clock.now(),
  });
  if (!row) throw chatNotFound();

  // A statement that waited for the counter behind a block has read its readers from before it.
  const wasRevised = row.revision !== chat.revision;
  const readerIds = wasRevised ? await listReaderIds(context, chat.id, senderId) : row.readerIds;

  const message = presentMessage(context, row);
  deliver(context, chat, message, readerIds);
  return message;
}

/** A repeated `clientId` returns the first message, even if sending it now would be refused. */
export async function sendMessage(
  context: Context,
  senderId: string,
  input: NewMessage,
): Promise<Message> {
  try {
    return await storeAndDeliver(context, senderId, input);
  } catch (error) {
    if (!(error instanceof Refusal) && !isDuplicate(error)) throw error;

    const first = await findOwnMessage(context, senderId, input.clientId);
    if (first) return first;
    if (error instanceof Refusal) throw error;
    throw new Refusal('wrong_state', 'This file has been sent already. Attach it again');
  }
}
