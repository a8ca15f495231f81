import type { Chat as ChatReply } from '@stoopside/contract';
import type { Context } from '../../../context';
import { Chat } from '../../../db/models';
import { assertMayMessage } from '../../../policies/people';
import { getChat } from '../queries/chats';
import { advanceReadMark } from './reading';

export async function openDirectChat(
  context: Context,
  userId: string,
  otherId: string,
): Promise<ChatReply> {
  await assertMayMessage(context, userId, otherId);

  const memberIds = [userId, otherId].sort();
  const [chat] = await Chat.findCreateFind({
    where: { memberIds },
    defaults: { kind: 'direct', memberIds, createdAt: context.clock.now() },
  });
  // An empty direct chat is listed only for someone who has a read mark in it.
  await advanceReadMark(context, userId, chat.id, 0);
  return getChat(context, userId, chat.id);
}
