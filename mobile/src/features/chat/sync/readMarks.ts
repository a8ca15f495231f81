/** Tells the server how far each chat has been read, as soon as it can be reached. */
import { SECOND_MS } from '@stoopside/contract';
import { shouldBeConnected, useConnectivity } from '../../../core/connectivity';
import { isRefusal } from '../../../core/errors';
import type { Services } from '../../../services';
import { queueReadMark, removeReadMark, useReadMarks } from '../store/readMarks';
import { lowerUnreadCount } from './chatList';

const RETRY_AFTER_MS = 30 * SECOND_MS;

export function markRead(services: Services, chatId: string, seq: number): void {
  queueReadMark(chatId, seq);
  lowerUnreadCount(services, { chatId, seq });
}

/** Returns a function that stops sending. */
export function startSendingReadMarks(services: Services): () => void {
  const busyChats = new Set<string>();
  const controller = new AbortController();

  async function send(chatId: string, seq: number): Promise<void> {
    try {
      await services.api.chats.markRead(chatId, seq);
    } catch (error) {
      if (!isRefusal(error)) return services.live.nextConnection(RETRY_AFTER_MS, controller.signal);
    }
    removeReadMark(chatId, seq);
    // A list that was fetched before the mark arrived has brought the old count back.
    lowerUnreadCount(services, { chatId, seq });
  }

  function sendAll(): void {
    if (controller.signal.aborted || !shouldBeConnected()) return;

    for (const [chatId, seq] of Object.entries(useReadMarks.getState())) {
      if (seq === undefined || busyChats.has(chatId)) continue;

      busyChats.add(chatId);
      void send(chatId, seq).finally(() => {
        busyChats.delete(chatId);
        sendAll();
      });
    }
  }

  const stopWatchingMarks = useReadMarks.subscribe(sendAll);
  const stopWatchingNetwork = useConnectivity.subscribe(sendAll);
  sendAll();

  return () => {
    controller.abort();
    stopWatchingMarks();
    stopWatchingNetwork();
  };
}
