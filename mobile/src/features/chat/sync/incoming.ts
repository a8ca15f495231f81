import type { Chat, Message } from '@stoopside/contract';
import { withLiveMessage, type History } from '../../../core/history';
import { isMe } from '../../../core/signIn';
import { findInLists, keys, updateLists, type Services } from '../../../services';
import { ignoreFailure } from '../../../utils/promises';
import { confirmSent } from '../store/outbox';
import { catchUpTo } from './historyQuery';
import { setUnreadCount } from './unreadCounts';

function addToHistory(services: Services, message: Message): void {
  const { queryClient } = services;
  const queryKey = keys.history(message.chatId);
  const history = queryClient.setQueryData<History>(
    queryKey,
    (held) => held && withLiveMessage(held, message),
  );

  const isSettled =
    history && history.syncedSeq >= message.seq && !queryClient.isFetching({ queryKey });
  if (!isSettled) ignoreFailure(catchUpTo(services, message.chatId, message.seq));
}

/** Changes the preview and the count in place: a busy chat must not cost a request a message. */
function addToChatList({ queryClient, refreshSoon }: Services, message: Message): void {
  const chat = findInLists<Chat>(queryClient, keys.chats, ({ id }) => id === message.chatId);
  const listedSeq = chat?.lastMessage?.seq ?? 0;
  if (message.seq === listedSeq) return;
  if (!chat || message.seq < listedSeq) return refreshSoon(keys.chats, keys.myCommunities);

  updateLists<Chat>(queryClient, keys.chats, (listed) =>
    listed.id === chat.id ? { ...listed, lastMessage: message } : listed,
  );
  if (!isMe(message.sender.id)) setUnreadCount(queryClient, chat.id, chat.unreadCount + 1);
}

/** The chat's Files list, and the count of them on its hang. */
function refreshFiles({ queryClient, refreshSoon }: Services, chatId: string): void {
  refreshSoon(keys.chatFiles(chatId));
  const hang = findInLists<Chat>(queryClient, keys.chats, ({ id }) => id === chatId)?.hang;
  if (hang) refreshSoon(keys.hang(hang.id));
}

/** Takes a message from a live event or from an ack. The same one may come both ways. */
export function receiveMessage(services: Services, message: Message): void {
  addToHistory(services, message);
  addToChatList(services, message);
  if (message.attachment) refreshFiles(services, message.chatId);
  confirmSent([message]);
}

export function listenForMessages(services: Services): void {
  const { live, queryClient, refreshSoon } = services;

  live.socket.on('message:new', (message) => receiveMessage(services, message));
  live.socket.on('chat:changed', ({ chatId }) => {
    void queryClient.resetQueries({ queryKey: keys.history(chatId) });
    void queryClient.resetQueries({ queryKey: keys.chatFiles(chatId) });
    refreshSoon(keys.chat(chatId), keys.chats, keys.myCommunities);
  });
}
