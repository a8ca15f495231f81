/** Decides when to load what changed while the app could not hear of it, and what failed to load. */
import { MINUTE_MS, SECOND_MS } from '@stoopside/contract';
import { shouldBeConnected, useConnectivity } from '../../core/connectivity';
import { isTemporaryFailure } from '../../core/errors';
import { markEverythingStale, type Services } from '../../services';
import { stopAll } from '../../utils/stopAll';
import {
  loadScreen,
  loadScreenOneByOne,
  prefetchHangsAndChats,
  prefetchOtherTabs,
} from './loadStale';
import { syncAccount } from './syncAccount';

const FIRST_BACKOFF_MS = 5 * SECOND_MS;
const MAX_BACKOFF_MS = MINUTE_MS;

async function loadForWaitingUser(services: Services): Promise<void> {
  await loadScreen(services.queryClient);
  await Promise.all([
    syncAccount(services),
    prefetchHangsAndChats(services),
    prefetchOtherTabs(services),
  ]);
}

/** For a server that has just restarted or failed, and that every other phone is asking too. */
async function loadSparingly(services: Services): Promise<void> {
  await loadScreenOneByOne(services);
  await prefetchHangsAndChats(services);
  await syncAccount(services);
}

/** Returns a function that stops catching up. */
export function keepCatchingUp(services: Services): () => void {
  const { live, queryClient, clock } = services;
  let hasMissedEvents = false;
  // True at launch, and after time in the background or with no network.
  let isUserWaiting = true;
  let backoffMs = FIRST_BACKOFF_MS;
  let cancelTimer: (() => void) | undefined;

  function catchUp(load: (services: Services) => Promise<void>): void {
    cancelTimer?.();
    cancelTimer = undefined;
    // Without a socket, the next `connect` catches up.
    if (!live.socket.connected) return;

    if (hasMissedEvents) markEverythingStale(queryClient);
    hasMissedEvents = false;
    void load(services).then(() => {
      const hasFailed = cancelTimer !== undefined;
      if (!hasFailed) backoffMs = FIRST_BACKOFF_MS;
    });
  }

  /** The wait is random because a restart of the server reaches every phone at the same moment. */
  function catchUpLater(): void {
    if (cancelTimer || !live.socket.connected) return;
    cancelTimer = clock.after(Math.random() * backoffMs, () => catchUp(loadSparingly));
    backoffMs = Math.min(2 * backoffMs, MAX_BACKOFF_MS);
  }

  void live.firstAttempt.then(() => {
    if (!live.socket.connected) hasMissedEvents = true;
  });

  return stopAll([
    live.on('connect', () => {
      if (isUserWaiting) catchUp(loadForWaitingUser);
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
