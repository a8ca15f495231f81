import type { Chat, Hang, HangSummary } from '@stoopside/contract';
import { findInLists, keys, updateLists, type Services } from '../../services';
import { findNearbyCard } from './nearby';

/** Refreshes the cards and the chat header that show this hang, or now should. */
function refreshAroundHang({ queryClient, refreshSoon }: Services, hangId: string): void {
  refreshSoon(keys.boards, keys.allMyHangs, keys.allCommunityHangs);

  if (findNearbyCard(queryClient, hangId)) refreshSoon(keys.nearbyBoards);

  const chat = findInLists<Chat>(queryClient, keys.chats, ({ hang }) => hang?.id === hangId);
  if (chat) refreshSoon(keys.chats, keys.chat(chat.id));
}

/** Shows the reply to the user's own action at once, wherever that action has a button. */
export async function showChangedHang(services: Services, hang: Hang): Promise<void> {
  const { queryClient, refreshSoon } = services;
  const queryKey = keys.hang(hang.id);
  // A load from before the action would put the old buttons back.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, hang);
  for (const lists of [keys.allMyHangs, keys.allCommunityHangs]) {
    updateLists<HangSummary>(queryClient, lists, (card) => (card.id === hang.id ? hang : card));
  }

  // Someone else may have changed it while this reply was on its way.
  refreshSoon(queryKey);
  refreshAroundHang(services, hang.id);
}

export function listenForHangChanges(services: Services): void {
  services.live.socket.on('hang:changed', ({ hangId }) => {
    services.refreshSoon(keys.hang(hangId), keys.suggestions(hangId));
    refreshAroundHang(services, hangId);
  });
}
