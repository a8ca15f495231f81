import { useIsFocused } from '@react-navigation/native';
import type { Update } from '@stoopside/contract';
import { useEffect, useState } from 'react';
import { useConnectivity } from '../../../core/connectivity';
import type { PagedList } from '../../../core/loadable';
import { keys, usePagedList, useServices, type Services } from '../../../services';
import { stopAll } from '../../../utils/stopAll';
import { isWithinMark, markRead, markShown, useUpdateMarks } from '../store/marks';

export function listenForUpdates({ live, queryClient, refreshSoon }: Services): () => void {
  function markStale(): void {
    void queryClient.invalidateQueries({ queryKey: keys.updates, refetchType: 'none' });
  }

  return stopAll([
    // Without this confirmation, the server sends an e-mail too.
    live.on('notification', (_push, confirm) => confirm?.()),
    live.on('updates:changed', (change) => {
      // News of a hang goes to a whole community, and leaves each member's bell as it is.
      if (change?.unreadCountChanged === false) markStale();
      else refreshSoon(keys.updates);
    }),
    live.on('hang:changed', markStale),
  ]);
}

export function useUpdates(): PagedList<Update> & { unreadCount: number } {
  const { api } = useServices();
  const readMark = useUpdateMarks((marks) => marks.readMark);
  const list = usePagedList({
    queryKey: keys.updates,
    fetchPage: (cursor) => api.updates.list(cursor),
  });

  const newest = list.data?.[0];
  // iOS can start the screens in the background, where nobody sees the bell.
  const inForeground = useConnectivity((state) => state.inForeground);
  useEffect(() => {
    if (newest && inForeground) markShown(newest);
  }, [newest, inForeground]);

  // The server may not have had the read mark yet.
  const isAllRead = newest !== undefined && isWithinMark(newest, readMark);
  return { ...list, unreadCount: isAllRead ? 0 : (list.firstPage?.unreadCount ?? 0) };
}

/** For the list itself, which unlike the bell shows new hangs, and each hang's title. */
export function useRefreshOnEveryChange(): void {
  const { live, refreshSoon } = useServices();
  useEffect(() => {
    const refresh = (): void => refreshSoon(keys.updates);
    return stopAll([live.on('updates:changed', refresh), live.on('hang:changed', refresh)]);
  }, [live, refreshSoon]);
}

/** Marks updates read as they come into view. Returns the ids of those that were unread until then. */
export function useMarkRead(updates: Update[] = []): string[] {
  const services = useServices();
  const isFocused = useIsFocused();
  const readMark = useUpdateMarks((marks) => marks.readMark);
  const unread = updates.filter((update) => !update.read && !isWithinMark(update, readMark));

  const [newIds, setNewIds] = useState<string[]>([]);
  const addedIds = unread.map(({ id }) => id).filter((id) => !newIds.includes(id));
  if (addedIds.length > 0) setNewIds([...newIds, ...addedIds]);

  const newest = updates[0];
  const hasUnread = unread.length > 0;
  useEffect(() => {
    if (isFocused && hasUnread && newest) markRead(services, newest);
  }, [services, isFocused, hasUnread, newest]);

  return newIds;
}
