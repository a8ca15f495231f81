import type { Chat, Message } from '@stoopside/contract';
import { useIsFetching, useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import type { Action, Loadable, PagedList } from '../../../core/loadable';
import { useStack } from '../../../core/routes';
import { findInLists, keys, useDetail, usePagedList, useServices } from '../../../services';
import { syncOfflineHistories } from '../sync/offlineHistories';

function lastActivity(chat: Chat): number {
  return Date.parse(chat.lastMessage?.createdAt ?? chat.createdAt);
}

export function useChats(): PagedList<Chat> {
  const { api } = useServices();
  const list = usePagedList({
    queryKey: keys.chats,
    fetchPage: (cursor) => api.chats.list(cursor),
  });
  // Live messages change the order without a new fetch.
  const data = useMemo(
    () => list.data && [...list.data].sort((a, b) => lastActivity(b) - lastActivity(a)),
    [list.data],
  );
  return { ...list, data };
}

export function useUnreadMessageCount(): number {
  const chats = useChats().data ?? [];
  return chats.reduce((sum, chat) => sum + chat.unreadCount, 0);
}

export function useOfflineChats(): void {
  const services = useServices();
  const chats = useChats().data;
  // Also after a load that changed nothing: a history may have been dropped, or have failed to come.
  const isLoading = useIsFetching({ queryKey: keys.chats }) > 0;
  useEffect(() => {
    if (chats && !isLoading) syncOfflineHistories(services, chats);
  }, [services, chats, isLoading]);
}

export function useChat(chatId: string): Loadable<Chat> {
  const { api, queryClient } = useServices();
  return useDetail({
    queryKey: keys.chat(chatId),
    fetch: () => api.chats.get(chatId),
    findListed: () => findInLists<Chat>(queryClient, keys.chats, (chat) => chat.id === chatId),
  });
}

export function useChatFiles(chatId: string): PagedList<Message> {
  const { api } = useServices();
  return usePagedList({
    queryKey: keys.chatFiles(chatId),
    fetchPage: (cursor) => api.chats.files(chatId, cursor),
  });
}

export function useOpenDirectChat(userId: string): Action<void, Chat> {
  const { api, queryClient, refreshSoon } = useServices();
  const stack = useStack();
  return useMutation({
    mutationFn: () => api.chats.openDirect(userId),
    onSuccess(chat) {
      queryClient.setQueryData(keys.chat(chat.id), chat);
      refreshSoon(keys.chats);
      stack.navigate('Chat', { chatId: chat.id });
    },
  });
}
