/** Loads again whatever may have changed while the app could not hear of it. */
import { SECOND_MS } from '@stoopside/contract';
import { getCalendars } from 'expo-localization';
import { useConnectivity } from '../../core/connectivity';
import { setAccount, useSignIn } from '../../core/signIn';
import { refreshEverything, type Services } from '../../services';
import { ignoreFailure } from '../../utils/promises';

/** Fetches the account, and reports the phone's time zone, in which e-mails give their times. */
async function syncAccount({ api }: Services): Promise<void> {
  const { session } = useSignIn.getState();
  const { timeZone } = getCalendars()[0];

  let account = await api.account.get();
  if (timeZone && timeZone !== account.timeZone) account = await api.account.change({ timeZone });

  // This reply may be older than a change that the user has saved meanwhile.
  if (useSignIn.getState().session === session) setAccount(account);
}

/** How long after an unanswered request the server is tried again. */
const TRY_AGAIN_MS = 5 * SECOND_MS;

/** Returns a function that stops catching up. */
export function keepCatchingUp(services: Services): () => void {
  const { live, queryClient, device } = services;
  let cancelTimer: (() => void) | undefined;

  function catchUp(): void {
    void refreshEverything(queryClient);
    ignoreFailure(syncAccount(services));
  }

  /** A socket can outlast a dead spot that a request did not, and then no `connect` follows. */
  function tryAgainSoon(): void {
    cancelTimer?.();
    cancelTimer = device.clock.after(TRY_AGAIN_MS, () => {
      if (live.socket.connected) catchUp();
      if (!useConnectivity.getState().serverAnswers) tryAgainSoon();
    });
  }

  live.socket.on('connect', catchUp);
  live.socket.on('events:missed', catchUp);
  // Stored lists wait for the first `connect`, and some networks pass requests but no sockets.
  live.socket.once('connect_error', catchUp);
  const stopWatching = useConnectivity.subscribe(({ serverAnswers }, previous) => {
    if (previous.serverAnswers && !serverAnswers) tryAgainSoon();
  });

  return () => {
    stopWatching();
    cancelTimer?.();
  };
}
