import { SECOND_MS } from '@stoopside/contract';
import { useConnectivity } from '../../core/connectivity';
import { hasCode } from '../../core/errors';
import { useSignIn } from '../../core/signIn';
import type { Services } from '../../services';
import { stopAll } from '../../utils/stopAll';

const RETRY_EVERY_MS = 30 * SECOND_MS;

/** Keeps trying to end the services' session until it has ended, or the function returned is called. */
export function signOutOnServer(services: Services, onEnded: () => void): () => void {
  let cancelTimer: (() => void) | undefined;

  function finish(): void {
    stop();
    onEnded();
  }

  function attempt(): void {
    cancelTimer?.();
    cancelTimer = services.clock.after(RETRY_EVERY_MS, attempt);
    services.api.account.signOut().then(finish, (error: unknown) => {
      if (hasCode(error, 'not_signed_in')) finish();
    });
  }

  const stop = stopAll([
    useConnectivity.subscribe(({ hasNetwork }, previous) => {
      if (hasNetwork && !previous.hasNetwork) attempt();
    }),
    // The next sign-in shows that the server can be reached, and replaces the stored token.
    useSignIn.subscribe(attempt),
    () => cancelTimer?.(),
    services.close,
  ]);
  attempt();
  return stop;
}
