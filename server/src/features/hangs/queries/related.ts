/** What leads from a hang to the ones before and after it. */
import type { Hang as HangReply } from '@stoopside/contract';
import type { Context } from '../../../context';
import { selectIds, selectRow } from '../../../db/sql';
import { chatReaders } from '../../../policies/chats';
import { hangUpcoming } from '../../../policies/hangStates';
import { hangVisibleTo } from '../../../policies/hangVisibility';
import type { HangLookup } from './visibleHangs';

/** The upcoming hang that follows this one, however many weeks or Host agains lie between them. */
export async function findNextHangId(
  context: Context,
  { userId, hangId }: HangLookup,
): Promise<string | null> {
  const [id] = await selectIds(
    context.db,
    `SELECT later.id
     FROM hangs h JOIN hangs later ON later.original_id = coalesce(h.original_id, h.id)
     WHERE h.id = $hangId AND later.id <> h.id AND later.created_at >= h.created_at
       AND ${hangUpcoming('later', '$now')} AND ${hangVisibleTo('later', '$userId')}
     ORDER BY later.starts_at LIMIT 1`,
    { userId, hangId, now: context.clock.now() },
  );
  return id ?? null;
}

export async function findEarlierChat(
  context: Context,
  { userId, hangId }: HangLookup,
): Promise<HangReply['earlierChat']> {
  const week = await selectRow<{ chatId: string; startsAt: Date }>(
    context.db,
    `SELECT earlier.chat_id AS "chatId", earlier.starts_at AS "startsAt"
     FROM hangs h JOIN hangs earlier USING (series_id)
     WHERE h.id = $hangId AND earlier.week_number < h.week_number AND earlier.chat_id IN (
       SELECT chat_id FROM ${chatReaders('reader', 'hang')} WHERE user_id = $userId
     )
     ORDER BY earlier.week_number DESC LIMIT 1`,
    { userId, hangId },
  );
  return week ? { chatId: week.chatId, startsAt: week.startsAt.toISOString() } : null;
}
