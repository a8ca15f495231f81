import { refreshAfterAccessChange, type Services } from '../../services';
import { keepStoringCache } from '../../services/cache/persistence';
import { listenForMessages, startSending } from '../chat';
import { listenForCommunityChanges } from '../communities';
import { listenForHangChanges } from '../hangs';
import { watchLocationAccess } from '../location';
import { watchMapVisibility } from '../map';
import { listenForUpdates } from '../updates';
import { keepCatchingUp } from './catchUp';

/** Everything that runs behind the screens while someone is signed in. Returns its stopper. */
export function startSignedInWork(services: Services): () => void {
  const { live, queryClient } = services;

  live.socket.on('access:changed', () => void refreshAfterAccessChange(queryClient));
  listenForMessages(services);
  listenForHangChanges(services);
  listenForUpdates(services);
  listenForCommunityChanges(services);

  const stoppers = [
    keepCatchingUp(services),
    keepStoringCache(queryClient),
    watchLocationAccess(),
    watchMapVisibility(services),
    startSending(services),
    live.open(),
  ];
  return () => stoppers.forEach((stop) => stop());
}
