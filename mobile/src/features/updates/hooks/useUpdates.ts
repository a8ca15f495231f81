import { useFocusEffect } from '@react-navigation/native';
import type { Update } from '@stoopside/contract';
import { useCallback, useEffect, useRef } from 'react';
import type { PagedList } from '../../../core/loadable';
import { keys, usePagedList, useServices, type Services } from '../../../services';
import { ignoreFailure } from '../../../utils/promises';

export function listenForUpdates({ live, refreshSoon }: Services): void {
  live.socket.on('updates:changed', () => refreshSoon(keys.updates));
}

export function useUpdates(): PagedList<Update> & { unreadCount: number } {
  const { api } = useServices();
  const list = usePagedList({
    queryKey: keys.updates,
    fetchPage: (cursor) => api.hangs.updates(cursor),
  });
  return { ...list, unreadCount: list.firstPage?.unreadCount ?? 0 };
}

/** Marks what was shown as read when the reader leaves, so that it stays highlighted until then. */
export function useMarkReadOnLeaving(newestUnreadId: string | undefined): void {
  const { api, refreshSoon } = useServices();
  const newestShown = useRef(newestUnreadId);
  useEffect(() => {
    newestShown.current = newestUnreadId;
  }, [newestUnreadId]);

  const markRead = useCallback(async () => {
    if (!newestShown.current) return;
    await api.hangs.markUpdatesRead(newestShown.current);
    refreshSoon(keys.updates);
  }, [api, refreshSoon]);

  useFocusEffect(
    useCallback(() => {
      return () => ignoreFailure(markRead());
    }, [markRead]),
  );
}
