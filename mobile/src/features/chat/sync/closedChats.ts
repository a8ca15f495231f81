/** Keeps what the phone holds of closed chats in step with the list of chats, for reading offline. */
import type { Chat } from '@stoopside/contract';
import { matchQuery, type QueryKey } from '@tanstack/react-query';
import { withoutMessage, type History } from '../../../core/history';
import { keys, type Services } from '../../../services';
import { ignoreFailure } from '../../../utils/promises';
import { checkSavedFilesIfStale } from '../../files';
import { listedChats } from './chatList';
import { catchUpTo, heldHistory } from './historyQuery';

const CHATS_KEPT_OFFLINE = 20;
/** Further behind than this, a closed chat starts again from its latest page. */
const MAX_MESSAGES_BEHIND = 1000;

/** The keys of everything that holds a chat's messages. */
export function keysOfChat(chatId: string): QueryKey[] {
  return [
    keys.history(chatId),
    keys.chat(chatId),
    keys.pins(chatId),
    keys.chatFiles(chatId),
    keys.allMyFiles,
  ];
}

/** Marking it stale would not be enough: a deleted message could still be read offline. */
export function dropUnlessOpen({ queryClient }: Services, chatId: string): void {
  for (const queryKey of keysOfChat(chatId)) {
    queryClient.removeQueries({ queryKey, predicate: (query) => query.getObserversCount() === 0 });
  }
}

/** The rest of the history stays for reading offline. Its old revision has it replaced later. */
export function dropMessageUnlessOpen(services: Services, chatId: string, seq: number): void {
  const history = heldHistory(services, chatId);
  dropUnlessOpen(services, chatId);

  const wasDropped = history && !heldHistory(services, chatId);
  if (wasDropped) {
    services.queryClient.setQueryData(keys.history(chatId), withoutMessage(history, seq));
  }
}

function isOutdated(history: History, chat: Chat | undefined): boolean {
  if (chat?.revision !== history.revision) return true;

  const messagesBehind = (chat.lastMessage?.seq ?? 0) - history.syncedSeq;
  if (messagesBehind > 0) return messagesBehind > MAX_MESSAGES_BEHIND;
  // After a restored backup, the server's last message is not the one that is held.
  return chat.lastMessage?.id !== history.messages.at(-1)?.id;
}

function dropOutdated(services: Services, before: Chat[], latest: Chat[]): void {
  const chats = new Map(latest.map((chat) => [chat.id, chat]));

  const histories = services.queryClient.getQueriesData<History>({ queryKey: keys.histories });
  for (const [queryKey, history] of histories) {
    const chatId = String(queryKey[1]);
    if (history && isOutdated(history, chats.get(chatId))) dropUnlessOpen(services, chatId);
  }

  // A chat's pins or files may be held without its history.
  for (const { id, revision } of before) {
    if (chats.get(id)?.revision !== revision) dropUnlessOpen(services, id);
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
    dropOutdated(services, before, chats);
    checkSavedFilesIfStale(services);
    fetchLatestHistories(services, chats);
    before = chats;
  });
}
