/** Keeps what the phone holds of closed chats in step with the list of chats, for reading offline. */
import type { Chat } from '@stoopside/contract';
import { matchQuery, type QueryKey } from '@tanstack/react-query';
import type { History } from '../../../core/history';
import { keys, type Services } from '../../../services';
import { ignoreFailure } from '../../../utils/promises';
import { dropWithdrawnFiles } from '../../files';
import { listedChats } from './chatList';
import { catchUpTo, heldHistory } from './historyQuery';

const CHATS_KEPT_OFFLINE = 20;
/** Further behind than this, a closed chat starts again from its latest page. */
const MAX_MESSAGES_BEHIND = 1000;

/** Marking them stale is not enough: a deleted message could still be read offline. */
export function dropUnlessOpen({ queryClient }: Services, queryKeys: QueryKey[]): void {
  for (const queryKey of queryKeys) {
    queryClient.removeQueries({ queryKey, predicate: (query) => query.getObserversCount() === 0 });
  }
}

function isOutdated(history: History, chat: Chat | undefined): boolean {
  if (chat?.revision !== history.revision) return true;

  const messagesBehind = (chat.lastMessage?.seq ?? 0) - history.syncedSeq;
  if (messagesBehind > 0) return messagesBehind > MAX_MESSAGES_BEHIND;
  // After a restored backup, the server's last message is not the one that is held.
  return chat.lastMessage?.id !== history.messages.at(-1)?.id;
}

function dropOutdatedHistories(services: Services, chats: Map<string, Chat>): void {
  const histories = services.queryClient.getQueriesData<History>({ queryKey: keys.histories });
  for (const [queryKey, history] of histories) {
    const chat = chats.get(String(queryKey[1]));
    if (history && isOutdated(history, chat)) dropUnlessOpen(services, [queryKey]);
  }
}

function dropRevisedLists(services: Services, before: Chat[], chats: Map<string, Chat>): void {
  for (const { id, revision } of before) {
    if (chats.get(id)?.revision === revision) continue;
    dropUnlessOpen(services, [keys.chat(id), keys.pins(id), keys.chatFiles(id)]);
  }
}

function fetchLatestHistories(services: Services, chats: Chat[]): void {
  for (const { id, lastMessage } of chats.slice(0, CHATS_KEPT_OFFLINE)) {
    const syncedSeq = heldHistory(services, id)?.syncedSeq ?? 0;
    if (lastMessage && lastMessage.seq > syncedSeq) {
      ignoreFailure(catchUpTo(services, id, lastMessage.seq));
    }
  }
}

/** Acts each time the list comes from the server. Returns a function that stops. */
export function followChatList(services: Services): () => void {
  let before = listedChats(services);

  return services.queryClient.getQueryCache().subscribe((event) => {
    const wasFetched =
      event.type === 'updated' && event.action.type === 'success' && !event.action.manual;
    if (!wasFetched || !matchQuery({ queryKey: keys.chats }, event.query)) return;

    const chats = listedChats(services);
    const chatsById = new Map(chats.map((chat) => [chat.id, chat]));
    dropOutdatedHistories(services, chatsById);
    dropRevisedLists(services, before, chatsById);
    ignoreFailure(dropWithdrawnFiles(services));
    fetchLatestHistories(services, chats);
    before = chats;
  });
}
