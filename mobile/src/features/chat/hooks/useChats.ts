import { useFocusEffect } from '@react-navigation/native';
import type { Chat, ChatPage, Message } from '@stoopside/contract';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import type { Action, Loadable, PagedList } from '../../../core/loadable';
import { useStack } from '../../../core/routes';
import { showToast } from '../../../core/toasts';
import { t } from '../../../i18n';
import { keys, useDetail, usePagedList, useServices } from '../../../services';
import { changeListedChat, findListedChat, listedChats } from '../sync/chatList';

function lastActivity(chat: Chat): number {
  return Date.parse(chat.lastMessage?.createdAt ?? chat.createdAt);
}

function useChatPages(): PagedList<Chat> & { firstPage?: ChatPage } {
  const { api } = useServices();
  return usePagedList({ queryKey: keys.chats, fetchPage: (cursor) => api.chats.list(cursor) });
}

export function useChats(): PagedList<Chat> {
  const { live, refreshSoon } = useServices();
  const list = useChatPages();
  // A new name or photo is worth a fetch only while the rows are in view.
  useFocusEffect(
    useCallback(
      () =>
        live.on('chat:changed', ({ profileChanged }) => profileChanged && refreshSoon(keys.chats)),
      [live, refreshSoon],
    ),
  );
  // Live messages change the order without a new fetch.
  const data = useMemo(
    () => list.data && [...list.data].sort((a, b) => lastActivity(b) - lastActivity(a)),
    [list.data],
  );
  return { ...list, data };
}

export function useUnreadMessageCount(): number {
  return useChatPages().firstPage?.unreadCount ?? 0;
}

export function useChat(chatId: string): Loadable<Chat> {
  const services = useServices();
  return useDetail({
    queryKey: keys.chat(chatId),
    fetch: () => services.api.chats.get(chatId),
    findListed: () => findListedChat(services, chatId),
  });
}

export function useChatFiles(chatId: string): PagedList<Message> {
  const { api } = useServices();
  return usePagedList({
    queryKey: keys.chatFiles(chatId),
    fetchPage: (cursor) => api.chats.files(chatId, cursor),
  });
}

/** A chat that is listed already opens without the server, and so offline too. */
export function useOpenDirectChat(userId: string): Action<void, Chat> {
  const services = useServices();
  const { api, queryClient, refreshSoon } = services;
  const stack = useStack();

  async function findOrOpen(): Promise<Chat> {
    const listed = listedChats(services).find(({ person }) => person?.id === userId);
    if (listed) return listed;

    const chat = await api.chats.openDirect(userId);
    queryClient.setQueryData(keys.chat(chat.id), chat);
    refreshSoon(keys.chats);
    return chat;
  }

  return useMutation({
    mutationFn: findOrOpen,
    onSuccess: (chat) => stack.navigate('Chat', { chatId: chat.id }),
  });
}

export function useSetMuted(chatId: string): Action<boolean, Chat> {
  const services = useServices();
  const { api, queryClient } = services;
  return useMutation({
    mutationFn: (isMuted) => (isMuted ? api.chats.mute(chatId) : api.chats.unmute(chatId)),
    onSuccess(chat) {
      queryClient.setQueryData(keys.chat(chatId), chat);
      changeListedChat(services, chatId, { muted: chat.muted });
      showToast({ message: chat.muted ? t('chat.mutedToast') : t('chat.unmutedToast') });
    },
  });
}
