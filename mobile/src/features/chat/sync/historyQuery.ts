import type { Message, MessagePage } from '@stoopside/contract';
import type { QueryKey } from '@tanstack/react-query';
import {
  fromLatestPage,
  isContinuedBy,
  withCaughtUp,
  withOlderPage,
  type History,
} from '../../../core/history';
import { keys, type Services } from '../../../services';
import { confirmSent, placeStopped } from '../store/outbox';

export function heldHistory({ queryClient }: Services, chatId: string): History | undefined {
  return queryClient.getQueryData<History>(keys.history(chatId));
}

/** The last synced message and everything after it, or null if what is held is out of date. */
async function fetchMissed(
  { api }: Services,
  chatId: string,
  held: History,
): Promise<Message[] | null> {
  const missed: Message[] = [];
  let page: MessagePage;
  do {
    const since = missed.at(-1)?.seq ?? Math.max(0, held.syncedSeq - 1);
    page = await api.chats.messagesSince(chatId, since);
    if (page.revision !== held.revision) return null;
    missed.push(...page.items);
  } while (page.nextCursor !== null);
  return isContinuedBy(held, missed) ? missed : null;
}

/** Reaches as far back as the history that it replaces, so that a reader keeps their place. */
async function fetchAfresh(services: Services, chatId: string): Promise<History> {
  const { chats } = services.api;
  const oldestSeq = (history?: History): number => history?.messages[0]?.seq ?? Infinity;

  let history = fromLatestPage(await chats.messages(chatId));
  while (history.hasOlder && oldestSeq(history) > oldestSeq(heldHistory(services, chatId))) {
    history = withOlderPage(history, await chats.messages(chatId, oldestSeq(history)));
  }
  return history;
}

async function fetchHistory(services: Services, chatId: string): Promise<History> {
  const held = heldHistory(services, chatId);
  const missed = held && (await fetchMissed(services, chatId, held));
  if (!held || !missed) return fetchAfresh(services, chatId);

  // Live messages and older pages may have joined it while we were fetching.
  return withCaughtUp(heldHistory(services, chatId) ?? held, missed);
}

interface HistoryQuery {
  queryKey: QueryKey;
  queryFn: () => Promise<History>;
  structuralSharing: false;
}

export function historyQuery(services: Services, chatId: string): HistoryQuery {
  return {
    queryKey: keys.history(chatId),
    async queryFn() {
      const history = await fetchHistory(services, chatId);
      confirmSent(history.messages);
      placeStopped(chatId, (heldHistory(services, chatId) ?? history).syncedSeq);
      return history;
    },
    // It compares by position, so an older page would make a new object of every message.
    structuralSharing: false,
  };
}

/** Fetches until the history holds everything up to `seq`. */
export async function catchUpTo(services: Services, chatId: string, seq: number): Promise<void> {
  const query = { ...historyQuery(services, chatId), staleTime: 0 };
  // This joins any fetch that is under way, which may have begun too early to include `seq`.
  const history = await services.queryClient.fetchQuery(query);
  if (history.syncedSeq < seq) await services.queryClient.fetchQuery(query);
}
