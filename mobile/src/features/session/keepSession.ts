import { Image } from 'expo-image';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { useSignIn } from '../../core/signIn';
import { hideToast } from '../../core/toasts';
import type { Services } from '../../services';
import { eraseStoredCache, restoreCache } from '../../services/cache/persistence';
import { clearUnsentWork, restoreOutbox } from '../chat';
import { cancelDownloads } from '../files';
import { startSignedInWork } from './signedInWork';
import { eraseStoredSession, readStoredSession, storeSession } from './storedSession';

/** Leaves nothing of one person on the phone for the next. */
async function forgetUser({ queryClient, device }: Services): Promise<void> {
  hideToast();
  queryClient.clear();
  clearUnsentWork();
  cancelDownloads();
  await Promise.all([
    eraseStoredSession(device.tokenVault),
    eraseStoredCache(),
    device.files.clear(),
    device.notifications.clear(),
    Image.clearDiskCache(),
  ]);
}

async function restoreSession({ queryClient, device }: Services): Promise<void> {
  const session = await readStoredSession(device.tokenVault).catch(device.reportCrash);
  if (session) {
    await restoreCache(queryClient).catch(device.reportCrash);
    await restoreOutbox();
  }
  useSignIn.setState({ session: session ?? null });
  await hideSplashScreen();
}

/** Restores the stored sign-in, then stores, starts and wipes things as people sign in and out. */
export function keepSession(services: Services): () => void {
  const { device } = services;
  let stopWork: (() => void) | undefined;
  // One after another, so that a slow wipe cannot erase the next person's sign-in.
  let storage = Promise.resolve();

  const stopWatching = useSignIn.subscribe(({ session }, previous) => {
    if (session === undefined || session === previous.session) return;
    if (session?.token !== previous.session?.token) {
      stopWork?.();
      stopWork = session ? startSignedInWork(services) : undefined;
    }
    storage = storage
      .then(() => (session ? storeSession(device.tokenVault, session) : forgetUser(services)))
      .catch(device.reportCrash);
  });
  void restoreSession(services);

  return () => {
    stopWatching();
    stopWork?.();
    useSignIn.setState({ session: undefined });
  };
}
