import type { Message, MessagePush } from '@stoopside/contract';
import type { Context } from '../../../context';
import { Hang, Message as StoredMessage, User } from '../../../db/models';
import { selectRow } from '../../../db/sql';
import { READER_IDS, type ChatAccess } from '../../../policies/chats';
import { presentMessage, type MessageRow } from '../../../presenters/chats';
import { MESSAGE_COLUMNS } from '../queries/messages';

const PREVIEW_LENGTH = 140;

export interface AddressedMessageRow extends MessageRow {
  readerIds: string[];
}

async function writePush(chat: ChatAccess, message: Message): Promise<MessagePush> {
  const name = message.sender.displayName;
  const words = message.text ?? message.attachment?.name ?? '';
  const preview = Array.from(words).slice(0, PREVIEW_LENGTH).join('');
  const hang = chat.hangId ? await Hang.findByPk(chat.hangId, { attributes: ['title'] }) : null;

  if (hang) {
    return { kind: 'message', chatId: chat.id, title: hang.title, body: `${name}: ${preview}` };
  }
  return { kind: 'message', chatId: chat.id, title: name, body: preview };
}

async function pushMessage(
  context: Context,
  chat: ChatAccess,
  message: Message,
  readerIds: string[],
): Promise<void> {
  const otherIds = readerIds.filter((id) => id !== message.sender.id);
  const readers = await User.findAll({
    attributes: ['id'],
    where: { id: otherIds, notificationsEnabled: true },
  });
  const push = await writePush(chat, message);
  await Promise.all(readers.map((reader) => context.push.send(reader.id, push)));
}

export function deliver(
  context: Context,
  chat: ChatAccess,
  message: Message,
  readerIds: string[],
): void {
  context.live.deliverHere(readerIds, message);
  context.live.deliverElsewhere(message.id);
  if (chat.kind !== 'community') {
    context.background.run('push a message', () => pushMessage(context, chat, message, readerIds));
  }
}

/** Passes a message that another process stored on to its readers on this one. */
export async function deliverFromElsewhere(context: Context, messageId: string): Promise<void> {
  const stored = await StoredMessage.findByPk(messageId, { attributes: ['chatId', 'senderId'] });
  if (!stored) return;

  const row = await selectRow<AddressedMessageRow>(
    context.db,
    `SELECT ${MESSAGE_COLUMNS}, ${READER_IDS} AS "readerIds" FROM messages m WHERE m.id = $messageId AND NOT m.hidden`,
    { messageId, chatId: stored.chatId, senderId: stored.senderId },
  );
  if (row) context.live.deliverHere(row.readerIds, presentMessage(context, row));
}
