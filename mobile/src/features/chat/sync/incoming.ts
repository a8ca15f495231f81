import type { Message } from '@stoopside/contract';
import { conflictsWith, withLiveMessage } from '../../../core/history';
import { keys, type Services } from '../../../services';
import { ignoreFailure } from '../../../utils/promises';
import { stopAll } from '../../../utils/stopAll';
import { checkSavedFilesSoon } from '../../files';
import { confirmSent, placeStopped } from '../store/outbox';
import { addToChatList, findListedChat, lowerUnreadCount, reloadListedChat } from './chatList';
import { dropMessageUnlessOpen, dropUnlessOpen, followChatList, keysOfChat } from './closedChats';
import { catchUpTo, heldHistory } from './historyQuery';

function addToHistory(services: Services, message: Message): void {
  const { queryClient } = services;
  const queryKey = keys.history(message.chatId);
  const held = heldHistory(services, message.chatId);
  if (held) placeStopped(message.chatId, held.syncedSeq);
  const history = held && withLiveMessage(held, message);
  queryClient.setQueryData(queryKey, history);

  const isComplete =
    history && history.syncedSeq >= message.seq && !conflictsWith(history, message);
  // A fetch under way may replace the history with one from before this message.
  if (!isComplete || queryClient.isFetching({ queryKey })) {
    ignoreFailure(catchUpTo(services, message.chatId, message.seq));
  }
}

/** The lists of files, and the count of them on the chat's hang. */
function refreshFiles(services: Services, chatId: string): void {
  services.refreshSoon(keys.chatFiles(chatId), keys.allMyFiles);
  const hang = findListedChat(services, chatId)?.hang;
  if (hang) services.refreshSoon(keys.hang(hang.id));
}

/** Takes a message from a live event or from an ack. The same one may come both ways. */
export function receiveMessage(services: Services, message: Message): void {
  addToHistory(services, message);
  addToChatList(services, message);
  if (message.attachment) refreshFiles(services, message.chatId);
  confirmSent([message]);
}

/** For a chat that the user has gained or lost. */
function refreshChat(services: Services, chatId: string): void {
  dropUnlessOpen(services, chatId);
  services.refreshSoon(...keysOfChat(chatId), keys.chats);
  checkSavedFilesSoon(services);
}

function removeMessage(services: Services, chatId: string, seq: number): void {
  dropMessageUnlessOpen(services, chatId, seq);
  services.refreshSoon(...keysOfChat(chatId));
  void reloadListedChat(services, chatId);
  refreshFiles(services, chatId);
  checkSavedFilesSoon(services);
}

/** The tab's badge keeps the list of chats in use, but shows no names, so the list can wait. */
function refreshNames({ queryClient, refreshSoon }: Services, chatId: string): void {
  refreshSoon(...keysOfChat(chatId));
  void queryClient.invalidateQueries({ queryKey: keys.chats, refetchType: 'none' });
}

function refreshPins(services: Services, chatId: string): void {
  services.refreshSoon(keys.pins(chatId));
  if (findListedChat(services, chatId)?.earlierMessagesHidden === false) return;

  // A later member of a home has an earlier file only while it is pinned.
  refreshFiles(services, chatId);
  checkSavedFilesSoon(services);
}

/** Returns a function that stops listening. */
export function listenForMessages(services: Services): () => void {
  const { live } = services;
  return stopAll([
    live.on('message:new', (message) => receiveMessage(services, message)),
    live.on('chat:changed', ({ chatId, seq, profileChanged }) => {
      if (profileChanged) refreshNames(services, chatId);
      else if (seq !== undefined) removeMessage(services, chatId, seq);
      else refreshChat(services, chatId);
    }),
    live.on('pins:changed', ({ chatId }) => refreshPins(services, chatId)),
    live.on('chat:read', (mark) => lowerUnreadCount(services, mark)),
    followChatList(services),
  ]);
}
