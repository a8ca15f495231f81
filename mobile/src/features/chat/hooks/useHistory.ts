import type { Message } from '@stoopside/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { isRefusal } from '../../../core/errors';
import { withChangedMessage, withOlderPage, type History } from '../../../core/history';
import type { Action, Loadable } from '../../../core/loadable';
import { keys, useServices } from '../../../services';
import { heldHistory, historyQuery } from '../sync/historyQuery';

export interface LoadableHistory extends Loadable<History> {
  hasAccess: boolean;
  hasOlderFailed: boolean;
  loadOlder: () => void;
}

export function useHistory(chatId: string): LoadableHistory {
  const services = useServices();
  const { api, queryClient, refreshSoon } = services;
  // It stays active under another screen, where a person may be blocked or reported.
  const { data, error, isPaused, refetch } = useQuery(historyQuery(services, chatId));

  // react-query forgets a refusal while it asks again, which would bring the composer back.
  const [hadAccess, setHadAccess] = useState(true);
  const hasAccess = data !== undefined || (hadAccess && !isRefusal(error));
  if (hasAccess !== hadAccess) setHadAccess(hasAccess);

  const older = useMutation({
    mutationFn: (before: number) => api.chats.messages(chatId, before),
    onSuccess(page, before) {
      const held = heldHistory(services, chatId);
      // The history may have been replaced while the page was on its way.
      if (held?.messages[0]?.seq !== before) return;

      if (held.revision !== page.revision) refreshSoon(keys.history(chatId));
      else queryClient.setQueryData(keys.history(chatId), withOlderPage(held, page));
    },
    // The top of the chat shows the failure, with Retry.
    onError: undefined,
  });

  function loadOlder(): void {
    const oldest = data?.messages[0];
    if (oldest && data.hasOlder && !older.isPending) older.mutate(oldest.seq);
  }

  return { data, error, isPaused, refetch, hasAccess, hasOlderFailed: older.isError, loadOlder };
}

export function useDeleteMessage({ id, chatId }: Message): Action<void, Message> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: () => api.chats.deleteMessage(id),
    onSuccess(deleted) {
      queryClient.setQueryData<History>(
        keys.history(chatId),
        (held) => held && withChangedMessage(held, deleted),
      );
    },
  });
}
