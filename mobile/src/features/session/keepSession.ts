import type { SignedIn } from '@stoopside/contract';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { create } from 'zustand';
import { useSignIn } from '../../core/signIn';
import { createServices, type Services } from '../../services';
import { restoreCache } from '../../services/cache/persistence';
import type { Device } from '../../services/device/types';
import { stopAll } from '../../utils/stopAll';
import { restoreUnsentWork } from '../chat';
import { forgetUser } from './forgetUser';
import { startSignedInWork } from './signedInWork';
import { signOutOnServer } from './signOutOnServer';
import { eraseStoredToken, readStoredSession, storeSession } from './storedSession';

/** The services of whoever is signed in, or of nobody. Null until the stored sign-in has been read. */
export const useSessionServices = create<{ services: Services | null }>(() => ({ services: null }));

/** Restores the stored sign-in, then stores, starts and wipes things as people sign in and out. */
export function keepSession(apiUrl: string, device: Device): () => void {
  let stopServices: (() => void) | undefined;
  const signOutStoppers: (() => void)[] = [];
  let isStopped = false;
  let storageQueue = Promise.resolve();

  /** One after another, so that a slow wipe cannot erase the next person's sign-in. */
  function queueStorage(task: () => Promise<void>): void {
    storageQueue = storageQueue.then(task).catch(device.reportCrash);
  }

  function switchTo(services: Services, session: SignedIn | null): void {
    stopServices?.();
    stopServices = session
      ? stopAll([startSignedInWork(services), services.close])
      : services.close;
    useSessionServices.setState({ services });
  }

  async function revokeStoredToken(): Promise<void> {
    const token = await device.tokenVault.read();
    if (!token) return;
    const stop = signOutOnServer(createServices(apiUrl, device, token), () =>
      queueStorage(() => eraseStoredToken(device.tokenVault, token)),
    );
    signOutStoppers.push(stop);
  }

  async function restoreSession(): Promise<void> {
    const session = (await readStoredSession(device.tokenVault).catch(device.reportCrash)) ?? null;
    const services = createServices(apiUrl, device, session?.token);
    if (session) {
      await restoreCache(services.queryClient).catch(device.reportCrash);
      await restoreUnsentWork();
    }
    if (isStopped) return;

    useSignIn.setState({ session });
    switchTo(services, session);
    await hideSplashScreen();
  }

  const stopWatching = useSignIn.subscribe(({ session }, { session: previous }) => {
    if (session === undefined || session === previous) return;

    const isRestoring = previous === undefined;
    if (!isRestoring && session?.token !== previous?.token) {
      switchTo(createServices(apiUrl, device, session?.token), session);
    }
    if (session) {
      queueStorage(() => storeSession(device.tokenVault, session));
    } else {
      queueStorage(() => forgetUser(device));
      queueStorage(revokeStoredToken);
    }
  });
  void restoreSession();

  return () => {
    isStopped = true;
    stopWatching();
    stopServices?.();
    for (const stop of signOutStoppers) stop();
    useSessionServices.setState({ services: null });
    useSignIn.setState({ session: undefined });
  };
}
