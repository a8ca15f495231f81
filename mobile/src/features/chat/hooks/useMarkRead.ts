import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useConnectivity, useIsOffline } from '../../../core/connectivity';
import { useServices } from '../../../services';
import { noteReadUpTo } from '../sync/unreadCounts';

/** Marks a chat read up to `seq` while it is really being looked at, one request at a time. */
export function useMarkRead(chatId: string, seq: number | undefined): void {
  const services = useServices();
  const isFocused = useIsFocused();
  const inForeground = useConnectivity((state) => state.inForeground);
  const isOffline = useIsOffline();

  const {
    mutate,
    reset,
    isPending,
    variables: triedSeq,
  } = useMutation({
    mutationFn: (upTo: number) => services.api.chats.markRead(chatId, upTo),
    onSuccess: (_reply, upTo) => noteReadUpTo(services, chatId, upTo),
    onError: undefined,
  });

  useEffect(() => {
    if (isOffline) reset();
    else if (isFocused && inForeground && !isPending && seq !== undefined && seq !== triedSeq) {
      mutate(seq);
    }
  }, [isOffline, isFocused, inForeground, isPending, seq, triedSeq, mutate, reset]);
}
