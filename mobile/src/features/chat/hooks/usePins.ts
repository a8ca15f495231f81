import type { Message, Page } from '@stoopside/contract';
import { useMutation } from '@tanstack/react-query';
import type { Action, Loadable } from '../../../core/loadable';
import { keys, useDetail, useServices } from '../../../services';

/** The latest pin first. */
export function usePins(chatId: string): Loadable<Message[]> {
  const { api } = useServices();
  const page = useDetail({ queryKey: keys.pins(chatId), fetch: () => api.chats.pins(chatId) });
  return { ...page, data: page.data?.items };
}

export function useSetPinned({ id, chatId }: Message): Action<boolean, Page<Message>> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (isPinned) => (isPinned ? api.chats.pin(id) : api.chats.unpin(id)),
    onSuccess: (pins) => queryClient.setQueryData(keys.pins(chatId), pins),
  });
}
