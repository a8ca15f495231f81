/** Taking a message out of its chat, and what a report can still learn of it. */
import { DAY_MS, type Message as MessageReply } from '@stoopside/contract';
import { Op } from 'sequelize';
import type { Context } from '../../../context';
import { Message, StoredFile, type MessageCopy } from '../../../db/models';
import { inTransaction } from '../../../db/transaction';
import { assertMayDelete, lockMessage } from '../../../policies/messages';
import { presentMessage } from '../../../presenters/chats';
import { shiftTime } from '../../../services/clock';
import { removeFileIfUnused } from '../../files/removal';
import { reviseChatOf } from './revise';

const KEPT_FOR_REPORTS_MS = 7 * DAY_MS;

/** Null for a message that was deleted more than seven days ago. */
export async function copyForReport(message: Message): Promise<MessageCopy | null> {
  if (message.deletedAt) return message.copyForReports;

  const file = message.fileKey ? await StoredFile.findByPk(message.fileKey) : null;
  return { text: message.text, fileName: file?.name ?? null };
}

async function eraseContent(context: Context, message: Message): Promise<void> {
  if (message.deletedAt) return;

  const { fileKey } = message;
  await message.update({
    copyForReports: await copyForReport(message),
    text: null,
    fileKey: null,
    fileSearchName: null,
    pinnedAt: null,
    deletedAt: context.clock.now(),
  });
  await reviseChatOf(context, message);
  if (fileKey) await removeFileIfUnused(context, fileKey);
}

export function deleteMessage(
  context: Context,
  userId: string,
  messageId: string,
): Promise<MessageReply> {
  return inTransaction(context, async () => {
    const message = await lockMessage(messageId);
    await assertMayDelete(context, userId, message);
    await eraseContent(context, message);
    return presentMessage(context, await message.reload({ include: ['sender', 'file'] }));
  });
}

/** The operator's deletion, which checks no permission. Call it inside a transaction. */
export async function eraseMessage(context: Context, messageId: string): Promise<void> {
  await eraseContent(context, await lockMessage(messageId));
}

/** Unlike a deletion, it leaves nothing in the message's place. Call it inside a transaction. */
export async function hideMessage(context: Context, messageId: string): Promise<void> {
  const message = await lockMessage(messageId);
  await message.update({ hidden: true, pinnedAt: null });
  await reviseChatOf(context, message);
}

export async function forgetDeletedMessages(context: Context): Promise<void> {
  const weekAgo = shiftTime(context.clock.now(), -KEPT_FOR_REPORTS_MS);
  await Message.update(
    { copyForReports: null },
    { where: { copyForReports: { [Op.ne]: null }, deletedAt: { [Op.lte]: weekAgo } } },
  );
}
