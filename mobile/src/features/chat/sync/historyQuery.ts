import type { Message, MessagePage } from '@stoopside/contract';
import type { QueryKey } from '@tanstack/react-query';
import { fromLatestPage, withCaughtUp, type History } from '../../../core/history';
import { keys, type Services } from '../../../services';
import { confirmSent } from '../store/outbox';

export function heldHistory({ queryClient }: Services, chatId: string): History | undefined {
  return queryClient.getQueryData<History>(keys.history(chatId));
}

/** Everything after what is held, or null if messages were hidden meanwhile and it must be replaced. */
async function fetchMissed(
  { api }: Services,
  chatId: string,
  held: History,
): Promise<Message[] | null> {
  const missed: Message[] = [];
  let page: MessagePage;
  do {
    page = await api.chats.messagesSince(chatId, missed.at(-1)?.seq ?? held.syncedSeq);
    if (page.revision !== held.revision) return null;
    missed.push(...page.items);
  } while (page.nextCursor !== null);
  return missed;
}

async function fetchHistory(services: Services, chatId: string): Promise<History> {
  const held = heldHistory(services, chatId);
  const missed = held && (await fetchMissed(services, chatId, held));
  if (!held || !missed) return fromLatestPage(await services.api.chats.messages(chatId));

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
