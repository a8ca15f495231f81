/** "Show me on map". It is never stored, so every start of the app begins with it off. */
import { MAP_VISIBILITY_MS } from '@stoopside/contract';
import { create } from 'zustand';
import { useConnectivity } from '../../../core/connectivity';
import { isMe } from '../../../core/signIn';
import { t } from '../../../i18n';
import { keys, type Services } from '../../../services';
import { ignoreFailure } from '../../../utils/promises';
import { askForLocation, refreshPosition } from '../../location';

interface Visibility {
  isVisible: boolean;
  /** The server may hold a position, until it confirms that it has deleted it. */
  mayBeStored: boolean;
}

export const useVisibility = create<Visibility>(() => ({ isVisible: false, mayBeStored: false }));

function isInForeground(): boolean {
  return useConnectivity.getState().inForeground;
}

export async function hideMe({ api }: Services): Promise<void> {
  useVisibility.setState({ isVisible: false });
  if (!useVisibility.getState().mayBeStored) return;
  await api.people.hideMeOnMap();
  useVisibility.setState(({ isVisible }) => ({ mayBeStored: isVisible }));
}

/** Permission comes first, because Android goes to the background while its prompt is up. */
export async function showMe(services: Services): Promise<void> {
  const { api, device, live } = services;
  if (!(await askForLocation())) return;

  const consents = await device.dialogs.confirm({
    title: t('map.consent.title'),
    message: t('map.consent.message'),
    confirmLabel: t('map.consent.yes'),
    cancelLabel: t('common.notNow'),
  });
  if (!consents) return;

  const position = await refreshPosition();
  // The server ends visibility when the socket drops, so there must be one.
  await live.requireConnection();
  if (!isInForeground()) return;

  useVisibility.setState({ mayBeStored: true });
  try {
    await api.people.showMeOnMap(position);
    useVisibility.setState({ isVisible: isInForeground(), mayBeStored: true });
  } finally {
    // The app went to the background meanwhile, or the reply was lost: take the position back.
    if (!useVisibility.getState().isVisible) ignoreFailure(hideMe(services));
  }
}

/** Ends visibility in the background, after an hour, and when the connection drops. */
export function watchMapVisibility(services: Services): () => void {
  const { live, device, refreshSoon } = services;
  const end = (): void => ignoreFailure(hideMe(services));
  let cancelTimer: (() => void) | undefined;

  // Going to the background closes the socket, so this covers that too.
  live.socket.on('disconnect', end);
  live.socket.on('connect', end);
  live.socket.on('presence:update', ({ userId, presence }) => {
    if (!isMe(userId)) refreshSoon(keys.peopleOnMap);
    else if (!presence) useVisibility.setState({ isVisible: false });
  });

  const stopWatching = useVisibility.subscribe(({ isVisible }, previous) => {
    if (isVisible === previous.isVisible) return;
    cancelTimer?.();
    if (isVisible) cancelTimer = device.clock.after(MAP_VISIBILITY_MS, end);
  });

  return () => {
    useVisibility.setState({ isVisible: false, mayBeStored: false });
    stopWatching();
  };
}
