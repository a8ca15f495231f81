import { getCalendars } from 'expo-localization';
import { setAccount } from '../../core/signIn';
import { refreshAfterAccessChange, refreshEverything, type Services } from '../../services';
import { keepStoringCache } from '../../services/cache/persistence';
import { ignoreFailure } from '../../utils/promises';
import { listenForMessages, startSending } from '../chat';
import { listenForCommunityChanges } from '../communities';
import { listenForHangChanges } from '../hangs';
import { watchLocationAccess } from '../location';
import { watchMapVisibility } from '../map';
import { listenForUpdates } from '../updates';

/** Fetches the account, and reports the phone's time zone, in which e-mails give their times. */
async function syncAccount({ api }: Services): Promise<void> {
  const account = await api.account.get();
  setAccount(account);

  const { timeZone } = getCalendars()[0];
  if (timeZone && timeZone !== account.timeZone) setAccount(await api.account.change({ timeZone }));
}

/** Everything that runs behind the screens while someone is signed in. Returns its stopper. */
export function startSignedInWork(services: Services): () => void {
  const { live, queryClient } = services;

  function catchUp(): void {
    void refreshEverything(queryClient);
    ignoreFailure(syncAccount(services));
  }

  live.socket.on('connect', catchUp);
  live.socket.on('events:missed', catchUp);
  live.socket.on('access:changed', () => void refreshAfterAccessChange(queryClient));
  listenForMessages(services);
  listenForHangChanges(services);
  listenForUpdates(services);
  listenForCommunityChanges(services);

  const stoppers = [
    keepStoringCache(queryClient),
    watchLocationAccess(),
    watchMapVisibility(services),
    startSending(services),
    live.open(),
  ];
  return () => stoppers.forEach((stop) => stop());
}
