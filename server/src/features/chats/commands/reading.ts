/** Each person's read mark and mute in a chat. */
import type { Chat as ChatReply } from '@stoopside/contract';
import type { Context } from '../../../context';
import { ChatRead } from '../../../db/models';
import { requireReadableChat } from '../../../policies/chats';
import { getChat } from '../queries/chats';
import { countUnread } from '../queries/unread';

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
  upToSeq: number,
): Promise<void> {
  const { lastSeq } = await requireReadableChat(context, userId, chatId);
  const seq = Math.min(upToSeq, lastSeq);
  await advanceReadMark(context, userId, chatId, seq);

  const counts = seq < lastSeq ? await countUnread(context, userId, [chatId]) : null;
  context.live.emit([userId], 'chat:read', { chatId, seq, unreadCount: counts?.get(chatId) ?? 0 });
}

export async function setMuted(
  context: Context,
  userId: string,
  chatId: string,
  muted: boolean,
): Promise<ChatReply> {
  await requireReadableChat(context, userId, chatId);
  await ChatRead.upsert({ chatId, userId, seq: 0, muted }, { fields: ['muted'] });
  return getChat(context, userId, chatId);
}
