import { isolate, type Message, type MessagePush } from '@stoopside/contract';
import type { Context } from '../../../context';
import { ChatRead, Hang, User } from '../../../db/models';
import { listRecipientIds, type ChatAccess } from '../../../policies/chats';
import { findMessage } from '../queries/messages';

const PREVIEW_LENGTH = 140;

async function writePush(chat: ChatAccess, message: Message): Promise<MessagePush> {
  const name = message.sender.displayName;
  const words = message.text ?? message.attachment?.name ?? '';
  const preview = Array.from(words).slice(0, PREVIEW_LENGTH).join('');
  const hang = chat.hangId ? await Hang.findByPk(chat.hangId, { attributes: ['title'] }) : null;

  return {
    kind: 'message',
    chatId: chat.id,
    title: hang?.title ?? name,
    body: hang ? `${isolate(name)}: ${isolate(preview)}` : preview,
  };
}

async function pushMessage(
  context: Context,
  chat: ChatAccess,
  message: Message,
  recipientIds: string[],
): Promise<void> {
  const mutes = await ChatRead.findAll({ where: { chatId: chat.id, muted: true } });
  const skippedIds = [message.sender.id, ...mutes.map(({ userId }) => userId)];
  const users = await User.findAll({
    attributes: ['id'],
    where: {
      id: recipientIds.filter((id) => !skippedIds.includes(id)),
      notificationsEnabled: true,
    },
  });
  const push = await writePush(chat, message);
  await Promise.all(users.map((user) => context.push.send(user.id, push)));
}

export function deliver(
  context: Context,
  chat: ChatAccess,
  message: Message,
  recipientIds: string[],
): void {
  context.live.deliverHere(recipientIds, message);
  context.live.deliverElsewhere(message.id);
  if (chat.kind !== 'community') {
    context.background.run('push a message', () =>
      pushMessage(context, chat, message, recipientIds),
    );
  }
}

/** Passes a message that another process stored on to its readers on this one. */
export async function deliverFromElsewhere(context: Context, messageId: string): Promise<void> {
  const message = await findMessage(context, { id: messageId, hidden: false });
  if (message) context.live.deliverHere(await listRecipientIds(context, message), message);
}
