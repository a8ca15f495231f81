import type { Chat, HangSummary } from '@stoopside/contract';
import { findInLists, keys, type Services } from '../../services';

/** Refreshes the cards and the chat header that show this hang, or now should. */
export function refreshAroundHang({ queryClient, refreshSoon }: Services, hangId: string): void {
  refreshSoon(keys.boards, keys.allMyHangs, keys.allCommunityHangs);

  const isNearby = findInLists<HangSummary>(
    queryClient,
    keys.nearbyBoards,
    (hang) => hang.id === hangId,
  );
  if (isNearby) refreshSoon(keys.nearbyBoards);

  const chat = findInLists<Chat>(queryClient, keys.chats, ({ hang }) => hang?.id === hangId);
  if (chat) refreshSoon(keys.chats, keys.chat(chat.id));
}

export function listenForHangChanges(services: Services): void {
  services.live.socket.on('hang:changed', ({ hangId }) => {
    services.refreshSoon(keys.hang(hangId), keys.suggestions(hangId));
    refreshAroundHang(services, hangId);
  });
}
