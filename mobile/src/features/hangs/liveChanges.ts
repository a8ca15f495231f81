/** Keeps the lists of hangs true by fetching the one hang that changed, in place of the lists. */
import type { Chat, Hang, HangSummary } from '@stoopside/contract';
import { partialMatchKey, type QueryCacheNotifyEvent } from '@tanstack/react-query';
import { isRefusal } from '../../core/errors';
import { findInLists, keys, removeFromLists, type Services } from '../../services';
import { stopAll } from '../../utils/stopAll';
import { hangQuery } from './hangQuery';
import { placeInHangLists } from './placeInHangLists';

/** The user's own hangs count as shown, since their reminders must follow them. */
function mayBeShown({ queryClient }: Services, hangId: string): boolean {
  const cache = queryClient.getQueryCache();
  return Boolean(
    cache.find({ queryKey: keys.hang(hangId), type: 'active' }) ??
    cache.find({ queryKey: keys.hangLists, type: 'active', exact: false }) ??
    findInLists<HangSummary>(queryClient, keys.myHangs('upcoming'), ({ id }) => id === hangId),
  );
}

function reloadHang(services: Services, hangId: string): void {
  const { queryClient, fetchSoon, refreshSoon } = services;
  if (mayBeShown(services, hangId)) fetchSoon(hangQuery(services, hangId));
  else refreshSoon(keys.hang(hangId), keys.hangLists);

  refreshSoon(keys.suggestions(hangId), keys.crew);
  if (findInLists<HangSummary>(queryClient, keys.nearbyBoards, ({ id }) => id === hangId)) {
    refreshSoon(keys.nearbyBoards);
  }
  const chat = findInLists<Chat>(queryClient, keys.chats, ({ hang }) => hang?.id === hangId);
  if (chat) refreshSoon(keys.chats, keys.chat(chat.id));
}

/** However a hang reaches the cache, by an event, an action or its own screen, its cards follow. */
function updateCards(services: Services, event: QueryCacheNotifyEvent): void {
  const { queryClient, refreshSoon } = services;
  const queryKey = event.query.queryKey as string[];
  if (event.type !== 'updated' || !partialMatchKey(queryKey, keys.hangDetails)) return;

  const { action } = event;
  if (action.type === 'success') {
    const hang = action.data as Hang;
    placeInHangLists(queryClient, hang);
    refreshSoon(keys.hangsHostedBy(hang.hostId));
  } else if (action.type === 'error' && isRefusal(action.error)) {
    removeFromLists(queryClient, keys.hangLists, String(queryKey[1]));
  } else if (action.type === 'error') {
    // The next catch-up loads them.
    void queryClient.invalidateQueries({ queryKey: keys.hangLists, refetchType: 'none' });
  }
}

/** Shows the reply to the user's own action at once. */
export async function showChangedHang(services: Services, hang: Hang): Promise<void> {
  const queryKey = keys.hang(hang.id);
  // A load from before the action would put the old buttons back.
  await services.queryClient.cancelQueries({ queryKey });
  services.queryClient.setQueryData(queryKey, hang);

  // Someone else may have changed it while this reply was on its way.
  reloadHang(services, hang.id);
}

export function listenForHangChanges(services: Services): () => void {
  return stopAll([
    services.live.on('hang:changed', ({ hangId }) => reloadHang(services, hangId)),
    services.queryClient.getQueryCache().subscribe((event) => updateCards(services, event)),
  ]);
}
