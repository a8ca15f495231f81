import type { Message as MessageReply, Page } from '@stoopside/contract';
import { Op } from 'sequelize';
import type { Context } from '../../../context';
import { Message } from '../../../db/models';
import { listHiddenIds } from '../../../policies/blocks';
import { mayPin, requireReadableChat } from '../../../policies/chats';
import { presentMessage, unavailableMessage } from '../../../presenters/chats';

/** A pin that a block hides still counts toward the limit, so those who may unpin it get it empty. */
export async function listPins(
  context: Context,
  viewerId: string,
  chatId: string,
): Promise<Page<MessageReply>> {
  const chat = await requireReadableChat(context, viewerId, chatId);
  const pins = await Message.scope('withSenderAndFile').findAll({
    where: { chatId, pinnedAt: { [Op.ne]: null } },
    order: [
      ['pinnedAt', 'DESC'],
      ['seq', 'DESC'],
    ],
  });
  const senderIds = pins.map((pin) => pin.senderId);
  const hiddenIds = await listHiddenIds(viewerId, senderIds);

  const items = pins.flatMap((pin) => {
    if (!hiddenIds.includes(pin.senderId)) return [presentMessage(context, pin)];
    return mayPin(chat) ? [unavailableMessage(context, pin)] : [];
  });
  return { items, nextCursor: null };
}
