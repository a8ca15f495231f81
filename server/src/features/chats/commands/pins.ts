import { MAX_PINS, type Message as MessageReply, type Page } from '@stoopside/contract';
import { Op } from 'sequelize';
import type { Context } from '../../../context';
import { Message } from '../../../db/models';
import { inTransaction } from '../../../db/transaction';
import { assertMayPin, assertMayUnpin, lockMessage } from '../../../policies/messages';
import { Refusal } from '../../../refusal';
import { listPins } from '../queries/pins';
import { announceToReaders } from './revise';

async function assertRoomForPin(chatId: string): Promise<void> {
  const pinCount = await Message.count({ where: { chatId, pinnedAt: { [Op.ne]: null } } });
  if (pinCount >= MAX_PINS) {
    throw new Refusal('wrong_state', `A chat can have ${MAX_PINS} pins. Unpin one first`);
  }
}

async function setPinnedAt(
  context: Context,
  message: Message,
  pinnedAt: Date | null,
): Promise<void> {
  await message.update({ pinnedAt });
  announceToReaders(context, [message.chatId], (readerIds, chatId) =>
    context.live.emit(readerIds, 'pins:changed', { chatId }),
  );
}

export function pinMessage(
  context: Context,
  userId: string,
  messageId: string,
): Promise<Page<MessageReply>> {
  return inTransaction(context, async () => {
    const message = await lockMessage(messageId);
    await assertMayPin(context, userId, message);
    if (message.deletedAt) throw new Refusal('wrong_state', 'This message has been deleted');

    if (!message.pinnedAt) {
      await assertRoomForPin(message.chatId);
      await setPinnedAt(context, message, context.clock.now());
    }
    return listPins(context, userId, message.chatId);
  });
}

export function unpinMessage(
  context: Context,
  userId: string,
  messageId: string,
): Promise<Page<MessageReply>> {
  return inTransaction(context, async () => {
    const message = await lockMessage(messageId);
    await assertMayUnpin(context, userId, message);

    if (message.pinnedAt) await setPinnedAt(context, message, null);
    return listPins(context, userId, message.chatId);
  });
}
