/** Changes the cached list of chats in place: a busy chat must not cost a request a message. */
import type { Chat, ChatPage, Message, MyCommunity } from '@stoopside/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { keys, updateLists, updatePages, type Services } from '../../../services';
import { countsAsUnread } from '../timeline';
import { heldHistory } from './historyQuery';

export function listedChats({ queryClient }: Services): Chat[] {
  const list = queryClient.getQueryData<InfiniteData<ChatPage>>(keys.chats);
  return list?.pages.flatMap((page) => page.items) ?? [];
}

export function findListedChat(services: Services, chatId: string): Chat | undefined {
  return listedChats(services).find(({ id }) => id === chatId);
}

export function changeListedChat(
  { queryClient }: Services,
  chatId: string,
  changes: Partial<Chat>,
): void {
  updateLists<Chat>(queryClient, keys.chats, (chat) =>
    chat.id === chatId ? { ...chat, ...changes } : chat,
  );
}

/** The count shows on the chat, on its community, and in the tab's total. */
function setUnreadCount(services: Services, chat: Chat, unreadCount: number): void {
  const { queryClient } = services;
  const added = unreadCount - chat.unreadCount;

  changeListedChat(services, chat.id, { unreadCount });
  updateLists<MyCommunity>(queryClient, keys.myCommunities, (community) =>
    community.chatId === chat.id ? { ...community, unreadCount } : community,
  );
  updatePages<ChatPage>(queryClient, keys.chats, (pages) =>
    pages.map((page) => ({ ...page, unreadCount: page.unreadCount + added })),
  );
}

export function addToChatList(services: Services, message: Message): void {
  const chat = findListedChat(services, message.chatId);
  if (chat?.lastMessage?.id === message.id) return;
  if (!chat || message.seq <= (chat.lastMessage?.seq ?? 0)) {
    return services.refreshSoon(keys.chats, keys.myCommunities);
  }

  changeListedChat(services, chat.id, { lastMessage: message });
  if (countsAsUnread(message)) setUnreadCount(services, chat, chat.unreadCount + 1);
}

export async function reloadListedChat(services: Services, chatId: string): Promise<void> {
  const listed = findListedChat(services, chatId);
  const chat = listed && (await services.api.chats.get(chatId).catch(() => null));
  // A message or a read mark that came meanwhile may be newer than the reply.
  if (!chat || findListedChat(services, chatId) !== listed) {
    return services.refreshSoon(keys.chats, keys.myCommunities);
  }

  changeListedChat(services, chatId, chat);
  setUnreadCount(services, listed, chat.unreadCount);
}

interface ReadMark {
  chatId: string;
  seq: number;
  /** What the server counted after `seq`, if the mark came from there. */
  unreadCount?: number;
}

export function lowerUnreadCount(
  services: Services,
  { chatId, seq, unreadCount = 0 }: ReadMark,
): void {
  const chat = findListedChat(services, chatId);
  if (!chat) return services.refreshSoon(keys.chats, keys.myCommunities);

  // Messages may have come since the mark was set.
  const later = heldHistory(services, chatId)?.messages.filter((message) => message.seq > seq);
  const stillUnread = Math.max(unreadCount, later?.filter(countsAsUnread).length ?? 0);
  setUnreadCount(services, chat, Math.min(chat.unreadCount, stillUnread));
}
