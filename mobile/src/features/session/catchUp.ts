/** Decides when to load what changed while the app could not hear of it, and what failed to load. */
import { MINUTE_MS, SECOND_MS } from '@stoopside/contract';
import { shouldBeConnected, useConnectivity } from '../../core/connectivity';
import { isTemporaryFailure } from '../../core/errors';
import { finishLoading, refreshEverything, type Services } from '../../services';
import { stopAll } from '../../utils/stopAll';
import { prefetchOfflineLists } from './offlineLists';
import { syncAccount } from './syncAccount';

const FIRST_BACKOFF_MS = 5 * SECOND_MS;
const MAX_BACKOFF_MS = MINUTE_MS;

/** Returns a function that stops catching up. */
export function keepCatchingUp(services: Services): () => void {
  const { live, queryClient, clock } = services;
  let hasMissedEvents = false;
  // True at launch, and after time in the background or with no network.
  let isUserWaiting = true;
  let backoffMs = FIRST_BACKOFF_MS;
  let cancelTimer: (() => void) | undefined;

  async function load(): Promise<void> {
    const loadScreen = hasMissedEvents ? refreshEverything : finishLoading;
    hasMissedEvents = false;
    await loadScreen(queryClient);
    // A timer means that something failed. The rest can wait for a server that is struggling.
    if (cancelTimer) return;

    await Promise.all([syncAccount(services), prefetchOfflineLists(services)]);
    if (!cancelTimer) backoffMs = FIRST_BACKOFF_MS;
  }

  function catchUpNow(): void {
    cancelTimer?.();
    cancelTimer = undefined;
    // Without a socket, the next `connect` catches up.
    if (live.socket.connected) load().catch(catchUpLater);
  }

  /** The wait is random because a restart of the server reaches every phone at the same moment. */
  function catchUpLater(): void {
    if (cancelTimer || !live.socket.connected) return;
    cancelTimer = clock.after(Math.random() * backoffMs, catchUpNow);
    backoffMs = Math.min(2 * backoffMs, MAX_BACKOFF_MS);
  }

  void live.firstAttempt.then(() => {
    if (!live.socket.connected) hasMissedEvents = true;
  });

  return stopAll([
    live.on('connect', () => {
      if (isUserWaiting) catchUpNow();
      else catchUpLater();
      isUserWaiting = false;
    }),
    live.on('disconnect', () => {
      hasMissedEvents = true;
    }),
    live.on('events:missed', () => {
      hasMissedEvents = true;
      catchUpLater();
    }),
    useConnectivity.subscribe(({ serverAnswers }, previous) => {
      if (!shouldBeConnected()) isUserWaiting = true;
      // A socket can outlast a dead spot that a request did not. Only a reply clears "Offline".
      if (previous.serverAnswers && !serverAnswers) catchUpLater();
    }),
    queryClient.getQueryCache().subscribe((event) => {
      const hasFailed = event.type === 'updated' && event.action.type === 'error';
      if (hasFailed && isTemporaryFailure(event.query.state.error)) catchUpLater();
    }),
    () => cancelTimer?.(),
  ]);
}
