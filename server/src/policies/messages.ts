/** Who may delete and pin a message. */
import { literal, Op } from 'sequelize';
import type { Context } from '../context';
import { LOCKED } from '../db/locks';
import { Chat, Message } from '../db/models';
import { Refusal } from '../refusal';
import { mayPin, messageVisibleTo, requireReadableChat, type ChatAccess } from './chats';

function messageNotFound(): Refusal {
  return new Refusal('not_found', 'This message is not available');
}

/** Locks the message's chat, so that changes to its messages take turns, and then reads it. */
export async function lockMessage(messageId: string): Promise<Message> {
  const message = await Message.findByPk(messageId);
  const chat = message && (await Chat.findByPk(message.chatId, LOCKED));
  if (!chat) throw messageNotFound();
  return message.reload();
}

async function assertVisible(viewerId: string, chat: ChatAccess, message: Message): Promise<void> {
  const visible = await Message.findOne({
    attributes: ['id'],
    where: {
      id: message.id,
      [Op.and]: literal(messageVisibleTo('"Message"', '$viewerId', '$readsAfterSeq')),
    },
    bind: { viewerId, readsAfterSeq: chat.readsAfterSeq },
  });
  if (!visible) throw messageNotFound();
}

/** An admin can take down what they cannot see, or blocking them would be a way around it. */
function isAdmin(chat: ChatAccess): boolean {
  return chat.kind === 'community' && chat.moderates;
}

/** A sender can take a message back even after losing its chat, where others still read it. */
export async function assertMayDelete(
  context: Context,
  userId: string,
  message: Message,
): Promise<void> {
  if (message.senderId === userId) return;

  const chat = await requireReadableChat(context, userId, message.chatId);
  if (!isAdmin(chat)) await assertVisible(userId, chat, message);
  if (!chat.moderates) {
    throw new Refusal('not_allowed', 'You can delete only your own messages here');
  }
}

function pinsNotAllowed(chat: ChatAccess): Refusal {
  const who = chat.kind === 'hang' ? 'the host' : 'an admin';
  return new Refusal('not_allowed', `Only ${who} can change what is pinned`);
}

export async function assertMayPin(
  context: Context,
  userId: string,
  message: Message,
): Promise<void> {
  const chat = await requireReadableChat(context, userId, message.chatId);
  await assertVisible(userId, chat, message);
  if (!mayPin(chat)) throw pinsNotAllowed(chat);
}

export async function assertMayUnpin(
  context: Context,
  userId: string,
  message: Message,
): Promise<void> {
  const chat = await requireReadableChat(context, userId, message.chatId);
  if (!mayPin(chat)) throw pinsNotAllowed(chat);
}
