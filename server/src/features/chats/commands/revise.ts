import type { Context } from '../../../context';
import { LOCKED } from '../../../db/locks';
import { Chat } from '../../../db/models';
import { selectRows } from '../../../db/sql';
import { afterCommit } from '../../../db/transaction';
import { CHAT_PEOPLE } from '../../../policies/chats';

const PEOPLE_BY_CHAT = `
  SELECT chat_id AS "chatId", json_agg(user_id) AS "userIds"
  FROM ${CHAT_PEOPLE}
  WHERE chat_id = ANY($chatIds) AND ($onlyUserIds::uuid[] IS NULL OR user_id = ANY($onlyUserIds))
  GROUP BY chat_id`;

/**
 * Marks cached copies of these chats as out of date. Connected phones hear of it now; the others
 * find a new revision when they next look.
 */
export async function reviseChats(
  context: Context,
  chatIds: string[],
  onlyUserIds: string[] | null = null,
): Promise<void> {
  await Chat.findAll({ attributes: ['id'], where: { id: chatIds }, ...LOCKED });
  await Chat.increment('revision', { where: { id: chatIds } });

  afterCommit('announce revised chats', async () => {
    const chats = await selectRows<{ chatId: string; userIds: string[] }>(
      context.db,
      PEOPLE_BY_CHAT,
      { chatIds, onlyUserIds },
    );
    for (const { chatId, userIds } of chats) context.live.emit(userIds, 'chat:changed', { chatId });
  });
}
