import type { Chat, MyCommunity } from '@stoopside/contract';
import type { QueryClient } from '@tanstack/react-query';
import { isMe } from '../../../core/signIn';
import { keys, updateLists, type Services } from '../../../services';
import { heldHistory } from './historyQuery';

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

/** Messages that came while the server was being told are still unread. */
export function noteReadUpTo(services: Services, chatId: string, readSeq: number): void {
  const messages = heldHistory(services, chatId)?.messages ?? [];
  const unread = messages.filter(({ seq, sender }) => seq > readSeq && !isMe(sender.id));
  setUnreadCount(services.queryClient, chatId, unread.length);
}
