/** A chat's revision rises when its earlier messages change, so that phones read them again. */
import type { Context } from '../../../context';
import { LOCKED } from '../../../db/locks';
import { Chat, type Message } from '../../../db/models';
import { selectIds, selectRows } from '../../../db/sql';
import { afterCommit } from '../../../db/transaction';
import { chatReaders } from '../../../policies/chats';

const READERS_BY_CHAT = `
  SELECT chat_id AS "chatId", json_agg(user_id) AS "userIds"
  FROM ${chatReaders('reader')}
  WHERE chat_id = ANY($chatIds)
  GROUP BY chat_id`;

const CHATS_SHOWING_USER = `
  SELECT chat_id AS id FROM messages WHERE sender_id = $userId
  UNION
  SELECT chat_id FROM ${chatReaders('reader', 'direct')} WHERE user_id = $userId`;

/** The chats that both people are in or have written in. */
const SHARED_CHATS = `
  SELECT chat_id AS id FROM (
    SELECT chat_id, user_id FROM ${chatReaders('reader')} WHERE user_id = ANY($pair)
    UNION
    SELECT chat_id, sender_id FROM messages WHERE sender_id = ANY($pair)
  ) person
  GROUP BY chat_id HAVING count(*) = 2`;

/** Calls `emit` for each chat, after the commit. */
export function announceToReaders(
  context: Context,
  chatIds: string[],
  emit: (readerIds: string[], chatId: string) => void,
): void {
  afterCommit('announce a change to chats', async () => {
    const chats = await selectRows<{ chatId: string; userIds: string[] }>(
      context.db,
      READERS_BY_CHAT,
      { chatIds },
    );
    for (const { chatId, userIds } of chats) emit(userIds, chatId);
  });
}

async function raiseRevisions(chatIds: string[]): Promise<void> {
  await Chat.findAll({ attributes: ['id'], where: { id: chatIds }, ...LOCKED });
  await Chat.increment('revision', { where: { id: chatIds } });
}

/** For a message that was deleted or hidden. */
export async function reviseChatOf(context: Context, { chatId, seq }: Message): Promise<void> {
  await raiseRevisions([chatId]);
  announceToReaders(context, [chatId], (readerIds) =>
    context.live.emit(readerIds, 'chat:changed', { chatId, seq }),
  );
}

/** For a person whose name or photo has changed. */
export async function reviseChatsShowing(context: Context, userId: string): Promise<void> {
  const chatIds = await selectIds(context.db, CHATS_SHOWING_USER, { userId });
  await raiseRevisions(chatIds);
  announceToReaders(context, chatIds, (readerIds, chatId) =>
    context.live.emit(readerIds, 'chat:changed', { chatId, profileChanged: true }),
  );
}

/** For a block or its end. It sends no event, as the caller tells each of the two once. */
export async function reviseSharedChats(context: Context, pair: [string, string]): Promise<void> {
  await raiseRevisions(await selectIds(context.db, SHARED_CHATS, { pair }));
}
