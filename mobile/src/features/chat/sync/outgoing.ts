/** Sends what is in the outbox: once, in order, and again after a failure. */
import { shouldBeConnected, useConnectivity } from '../../../core/connectivity';
import { isKeptFile } from '../../../core/outgoingFile';
import type { Services } from '../../../services';
import { ignoreFailure } from '../../../utils/promises';
import { markAllWaiting, useOutbox, type Unsent } from '../store/outbox';
import { attempt } from './attempt';
import { startSendingReadMarks } from './readMarks';

/** Each chat's first message, and its first text if that may skip the uploads ahead of it. */
function nextInEachChat(outbox: Unsent[]): Unsent[] {
  const chatsWithMessageAhead = new Set<string>();
  const chatsWithTextAhead = new Set<string>();
  const next: Unsent[] = [];

  for (const unsent of outbox.filter(({ isStopped }) => !isStopped)) {
    const busyChats = unsent.skipsUploads ? chatsWithTextAhead : chatsWithMessageAhead;
    if (!busyChats.has(unsent.chatId)) next.push(unsent);

    chatsWithMessageAhead.add(unsent.chatId);
    if (!unsent.file) chatsWithTextAhead.add(unsent.chatId);
  }
  return next;
}

/** Returns a function that stops sending. */
export function startSending(services: Services): () => void {
  const attempts = new Map<string, AbortController>();
  let isRunning = true;

  function sendNext(): void {
    if (!isRunning || !shouldBeConnected()) return;

    for (const unsent of nextInEachChat(useOutbox.getState().unsent)) {
      if (attempts.has(unsent.clientId)) continue;

      const controller = new AbortController();
      attempts.set(unsent.clientId, controller);
      void attempt(services, unsent, controller.signal).finally(() => {
        attempts.delete(unsent.clientId);
        sendNext();
      });
    }
  }

  function abortAttempts(): void {
    attempts.forEach((controller) => controller.abort());
  }

  /** For a message that was sent, cancelled or deleted. */
  function cleanUpAfter({ clientId, file }: Unsent): void {
    attempts.get(clientId)?.abort();
    if (file && isKeptFile(file)) ignoreFailure(services.device.files.discard(file.id));
  }

  markAllWaiting();
  const stopWatchingOutbox = useOutbox.subscribe(({ unsent }, previous) => {
    const remainingIds = new Set(unsent.map(({ clientId }) => clientId));
    previous.unsent.filter(({ clientId }) => !remainingIds.has(clientId)).forEach(cleanUpAfter);
    sendNext();
  });
  const stopWatchingNetwork = useConnectivity.subscribe(({ hasNetwork, serverAnswers }) => {
    if (!hasNetwork || !serverAnswers) markAllWaiting();
    // An upload on a network that has gone would hold up its chat until it timed out.
    if (hasNetwork) sendNext();
    else abortAttempts();
  });
  const stopSendingReadMarks = startSendingReadMarks(services);
  sendNext();

  return () => {
    isRunning = false;
    stopWatchingOutbox();
    stopWatchingNetwork();
    stopSendingReadMarks();
    abortAttempts();
  };
}
