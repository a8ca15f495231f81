import { useFocusEffect } from '@react-navigation/native';
import type { Update } from '@stoopside/contract';
import { useCallback } from 'react';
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
  useFocusEffect(
    useCallback(() => {
      if (!newestUnreadId) return;
      return () =>
        ignoreFailure(
          api.hangs.markUpdatesRead(newestUnreadId).then(() => refreshSoon(keys.updates)),
        );
    }, [api, refreshSoon, newestUnreadId]),
  );
}
