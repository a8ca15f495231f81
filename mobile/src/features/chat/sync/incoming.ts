import type { Message } from '@stoopside/contract';
import { conflictsWith, withLiveMessage } from '../../../core/history';
import { keys, type Services } from '../../../services';
import { ignoreFailure } from '../../../utils/promises';
import { stopAll } from '../../../utils/stopAll';
import { dropWithdrawnFiles } from '../../files';
import { confirmSent, placeStopped } from '../store/outbox';
import { addToChatList, findListedChat, lowerUnreadCount } from './chatList';
import { dropUnlessOpen, followChatList, keysOfChat } from './closedChats';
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

function refreshChat(services: Services, chatId: string): void {
  dropUnlessOpen(services, chatId);
  services.refreshSoon(...keysOfChat(chatId), keys.chats, keys.myCommunities);
  refreshFiles(services, chatId);
  ignoreFailure(dropWithdrawnFiles(services));
}

/** In a home, a pin is what lets later members have a file. */
function refreshPins(services: Services, chatId: string): void {
  services.refreshSoon(keys.pins(chatId), keys.chatFiles(chatId));
  ignoreFailure(dropWithdrawnFiles(services));
}

/** Returns a function that stops listening. */
export function listenForMessages(services: Services): () => void {
  const { live } = services;
  return stopAll([
    live.on('message:new', (message) => receiveMessage(services, message)),
    live.on('chat:changed', ({ chatId }) => refreshChat(services, chatId)),
    live.on('pins:changed', ({ chatId }) => refreshPins(services, chatId)),
    live.on('chat:read', (mark) => lowerUnreadCount(services, mark)),
    followChatList(services),
  ]);
}
