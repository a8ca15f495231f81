import { randomUUID } from 'node:crypto';
import { foldForSearch, type ChatKind, type Message, type NewMessage } from '@stoopside/contract';
import type { Context } from '../../../context';
import { isDuplicate, selectRow } from '../../../db/sql';
import { inTransaction } from '../../../db/transaction';
import {
  chatNotFound,
  chatReaders,
  listRecipientIds,
  readerReceives,
  requireWritableChat,
  type ChatAccess,
} from '../../../policies/chats';
import { fileAlreadySent, requireSendableFile } from '../../../policies/files';
import { presentMessage, type MessageRow } from '../../../presenters/chats';
import { Refusal } from '../../../refusal';
import { queueMessageMail } from '../../mail/queue';
import { findMessage } from '../queries/messages';
import { deliver } from './deliver';

interface InsertedRow extends Omit<MessageRow, 'file'> {
  revision: number;
  recipientIds: string[];
}

interface Delivery {
  message: Message;
  recipientIds: string[];
}

/** The chat's counter stays locked until the insert commits, so `seq` order is commit order. */
function insertStatement(kind: ChatKind): string {
  return `
    WITH counter AS (
      UPDATE chats SET last_seq = last_seq + 1 WHERE id = $chatId RETURNING last_seq, revision
    )
    INSERT INTO messages
      (id, chat_id, seq, sender_id, client_id, text, file_key, file_search_name, created_at)
    SELECT $id, $chatId, last_seq, $senderId::uuid, $clientId, $text, $fileKey, $fileSearchName, $now
    FROM counter
    RETURNING id, chat_id AS "chatId", seq, client_id AS "clientId", text,
      created_at AS "createdAt", deleted_at AS "deletedAt",
      (SELECT revision FROM counter),
      (
        SELECT json_build_object('id', id, 'displayName', display_name, 'photoKey', photo_key)
        FROM users WHERE id = $senderId
      ) AS sender,
      (
        SELECT coalesce(json_agg(reader.user_id), '[]') FROM ${chatReaders('reader', kind)}
        WHERE reader.chat_id = $chatId AND ${readerReceives('reader', '$senderId', 'messages.seq')}
      ) AS "recipientIds"`;
}

async function store(
  context: Context,
  senderId: string,
  chat: ChatAccess,
  { clientId, text, attachment }: NewMessage,
): Promise<Delivery> {
  const file = attachment ? await requireSendableFile(senderId, attachment.key) : null;
  const row = await selectRow<InsertedRow>(context.db, insertStatement(chat.kind), {
    id: randomUUID(),
    chatId: chat.id,
    senderId,
    clientId,
    text: text ?? null,
    fileKey: file?.key ?? null,
    fileSearchName: file && foldForSearch(file.name),
    now: context.clock.now(),
  });
  if (!row) throw chatNotFound();

  const message = presentMessage(context, { ...row, file });
  // If the insert had to wait for a block to commit, it listed the recipients from before the block.
  const wasRevised = row.revision !== chat.revision;
  const recipientIds = wasRevised ? await listRecipientIds(context, message) : row.recipientIds;
  return { message, recipientIds };
}

function storeAndQueueMail(
  context: Context,
  senderId: string,
  chat: ChatAccess,
  input: NewMessage,
): Promise<Delivery> {
  return inTransaction(context, async () => {
    const { message, recipientIds } = await store(context, senderId, chat, input);
    const otherIds = recipientIds.filter((id) => id !== senderId);
    await queueMessageMail(context, message.id, otherIds);
    return { message, recipientIds };
  });
}

async function storeAndDeliver(
  context: Context,
  senderId: string,
  input: NewMessage,
): Promise<Message> {
  const [chat] = await Promise.all([
    requireWritableChat(context, senderId, input.chatId),
    context.limits.spend('messages', senderId),
  ]);

  const { message, recipientIds } =
    chat.kind === 'community'
      ? await store(context, senderId, chat, input)
      : await storeAndQueueMail(context, senderId, chat, input);
  deliver(context, chat, message, recipientIds);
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

    const first = await findMessage(context, { senderId, clientId: input.clientId });
    if (first) return first;
    throw error instanceof Refusal ? error : fileAlreadySent();
  }
}
