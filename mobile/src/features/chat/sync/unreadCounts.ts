import type { Chat, MyCommunity } from '@stoopside/contract';
import type { QueryClient } from '@tanstack/react-query';
import { keys, updateLists } from '../../../services';

/** A community's chat has its badge in two lists. */
export function setUnreadCount(
  queryClient: QueryClient,
  chatId: string,
  unreadCount: number,
): void {
  updateLists<Chat>(queryClient, keys.chats, (chat) =>
    chat.id === chatId ? { ...chat, unreadCount } : chat,
  );
  updateLists<MyCommunity>(queryClient, keys.myCommunities, (community) =>
    community.chatId === chatId ? { ...community, unreadCount } : community,
  );
}
