import { refreshAfterAccessChange, type Services } from '../../services';
import { keepStoringCache } from '../../services/cache/persistence';
import { ignoreFailure } from '../../utils/promises';
import { stopAll } from '../../utils/stopAll';
import { listenForMessages, startSending } from '../chat';
import { listenForCommunityChanges } from '../communities';
import { listenForLostDocuments } from '../files';
import { listenForHangChanges } from '../hangs';
import { watchLocationAccess } from '../location';
import { watchMapVisibility } from '../map';
import { keepUpdateMarks, listenForUpdates } from '../updates';
import { keepCatchingUp } from './catchUp';
import { prefetchHangsAndChats, prefetchOtherTabs } from './loadStale';

async function reloadAfterAccessChange(services: Services): Promise<void> {
  await refreshAfterAccessChange(services.queryClient);
  await Promise.all([prefetchHangsAndChats(services), prefetchOtherTabs(services)]);
}

/** Opens the socket, and keeps the cache in step with the server. Returns a function that stops. */
export function keepCacheCurrent(services: Services): () => void {
  return stopAll([
    services.live.open(),
    keepCatchingUp(services),
    services.live.on('access:changed', () => void reloadAfterAccessChange(services)),
    listenForCommunityChanges(services),
    listenForHangChanges(services),
    listenForUpdates(services),
    listenForMessages(services),
    listenForLostDocuments(services),
  ]);
}

/** Starts what runs behind the screens while someone is signed in. Returns a function that stops. */
export function startSignedInWork(services: Services): () => void {
  ignoreFailure(services.device.backgroundTask.register());
  return stopAll([
    watchLocationAccess(),
    watchMapVisibility(services),
    startSending(services),
    keepUpdateMarks(services),
    keepStoringCache(services.queryClient),
    keepCacheCurrent(services),
  ]);
}
