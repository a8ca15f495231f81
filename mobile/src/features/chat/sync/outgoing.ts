/** Sends what is in the outbox: once, in order, and again after a failure. */
import { shouldBeConnected, useConnectivity } from '../../../core/connectivity';
import type { Services } from '../../../services';
import { ignoreFailure } from '../../../utils/promises';
import { findUnsent, useOutbox, type Unsent } from '../store/outbox';
import { attempt } from './attempt';

/** A lane sends one message at a time. Files have their own, so that text never waits for an upload. */
function laneOf({ chatId, file }: Unsent): string {
  return file ? 'files' : chatId;
}

/** Returns a function that stops sending. */
export function startSending(services: Services): () => void {
  const busyLanes = new Set<string>();
  const attempts = new Map<string, AbortController>();
  let isRunning = true;

  function fillLanes(): void {
    if (!isRunning || !shouldBeConnected()) return;

    for (const unsent of useOutbox.getState().unsent) {
      const lane = laneOf(unsent);
      if (unsent.isStopped || busyLanes.has(lane)) continue;

      const stopper = new AbortController();
      busyLanes.add(lane);
      attempts.set(unsent.clientId, stopper);
      void attempt(services, unsent, stopper.signal).finally(() => {
        busyLanes.delete(lane);
        attempts.delete(unsent.clientId);
        fillLanes();
      });
    }
  }

  function giveUpAttempts(): void {
    attempts.forEach((stopper) => stopper.abort());
  }

  /** For a message that was sent, cancelled or deleted. */
  function tidyAfter({ clientId, file }: Unsent): void {
    attempts.get(clientId)?.abort();
    if (file) ignoreFailure(services.device.files.discard(file.id));
  }

  const stopWatchingOutbox = useOutbox.subscribe((_outbox, previous) => {
    previous.unsent.filter(({ clientId }) => !findUnsent(clientId)).forEach(tidyAfter);
    fillLanes();
  });
  const stopWatchingNetwork = useConnectivity.subscribe(({ hasNetwork }) => {
    // An upload on a network that has gone would hold its lane until it timed out.
    if (hasNetwork) fillLanes();
    else giveUpAttempts();
  });
  fillLanes();

  return () => {
    isRunning = false;
    stopWatchingOutbox();
    stopWatchingNetwork();
    giveUpAttempts();
  };
}
