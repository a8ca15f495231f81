/** Opening a direct chat, and keeping each person's place in a chat. */
import type { Chat as ChatReply } from '@stoopside/contract';
import type { Context } from '../../../context';
import { Chat } from '../../../db/models';
import { requireReadableChat } from '../../../policies/chats';
import { assertMayMessage } from '../../../policies/people';
import { getChat } from '../queries/chats';

const ADVANCE_READ_MARK = `
  INSERT INTO chat_reads (chat_id, user_id, seq) VALUES ($chatId, $userId, $seq)
  ON CONFLICT (chat_id, user_id) DO UPDATE SET seq = greatest(chat_reads.seq, excluded.seq)`;

export async function advanceReadMark(
  context: Context,
  userId: string,
  chatId: string,
  seq: number,
): Promise<void> {
  await context.db.query(ADVANCE_READ_MARK, { bind: { chatId, userId, seq } });
}

export async function markRead(
  context: Context,
  userId: string,
  chatId: string,
  seq: number,
): Promise<void> {
  const { lastSeq } = await requireReadableChat(context, userId, chatId);
  await advanceReadMark(context, userId, chatId, Math.min(seq, lastSeq));
}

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
  await advanceReadMark(context, userId, chat.id, 0);
  return getChat(context, userId, chat.id);
}
