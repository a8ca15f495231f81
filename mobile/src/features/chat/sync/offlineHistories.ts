/** Keeps the histories of closed chats in step with the list of chats, for reading offline. */
import type { Chat } from '@stoopside/contract';
import type { History } from '../../../core/history';
import { keys, type Services } from '../../../services';
import { ignoreFailure } from '../../../utils/promises';
import { catchUpTo, heldHistory } from './historyQuery';

const CHATS_KEPT_OFFLINE = 20;
/** Further behind than this, a closed chat starts again from its latest page. */
const MAX_QUIET_CATCH_UP = 1000;

function isOutdated(history: History, chat: Chat | undefined): boolean {
  if (!chat || chat.revision > history.revision) return true;
  return (chat.lastMessage?.seq ?? 0) - history.syncedSeq > MAX_QUIET_CATCH_UP;
}

export function syncOfflineHistories(services: Services, chats: Chat[]): void {
  services.queryClient.removeQueries({
    queryKey: keys.histories,
    type: 'inactive',
    fetchStatus: 'idle',
    predicate({ queryKey: [, chatId], state }) {
      const history = state.data as History | undefined;
      return (
        !history ||
        isOutdated(
          history,
          chats.find((chat) => chat.id === chatId),
        )
      );
    },
  });

  for (const { id, lastMessage } of chats.slice(0, CHATS_KEPT_OFFLINE)) {
    const syncedSeq = heldHistory(services, id)?.syncedSeq ?? 0;
    if (lastMessage && lastMessage.seq > syncedSeq) {
      ignoreFailure(catchUpTo(services, id, lastMessage.seq));
    }
  }
}
