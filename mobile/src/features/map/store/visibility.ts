/** "Show me on map". It is never stored, so every start of the app begins with it off. */
import { MAP_VISIBILITY_MS } from '@stoopside/contract';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { useConnectivity } from '../../../core/connectivity';
import { isMe } from '../../../core/signIn';
import { showToast } from '../../../core/toasts';
import { t } from '../../../i18n';
import { keys, type Services } from '../../../services';
import { ignoreFailure } from '../../../utils/promises';
import { askForLocation, refreshPosition } from '../../location';

interface Visibility {
  /** `ended` is off too, until the user is in the app to be told so. */
  status: 'off' | 'on' | 'ended';
  /** The server may hold a position, until it confirms that it has deleted it. */
  mayBeStored: boolean;
}

const OFF: Visibility = { status: 'off', mayBeStored: false };

const useVisibility = create<Visibility>(() => OFF);

export function useIsVisible(): boolean {
  return useVisibility(({ status }) => status === 'on');
}

/**
 * Whether the app may raise a permission prompt now. Android reports one exactly as it reports
 * leaving the app, which ends visibility, so there a prompt waits until visibility is over.
 */
export function useMayPrompt(): boolean {
  return useVisibility(({ status }) => Platform.OS !== 'android' || status === 'off');
}

function isInForeground(): boolean {
  return useConnectivity.getState().inForeground;
}

function announceEnd(): void {
  if (useVisibility.getState().status !== 'ended' || !isInForeground()) return;
  useVisibility.setState({ status: 'off' });
  showToast({ tone: 'warm', message: t('map.visibilityEnded') });
}

function markEnded(): void {
  if (useVisibility.getState().status !== 'on') return;
  useVisibility.setState({ status: 'ended' });
  announceEnd();
}

/** If this fails the switch stays on, since the user can still be seen. */
export async function hideMe({ api }: Services): Promise<void> {
  await api.people.hideMeOnMap();
  useVisibility.setState({ mayBeStored: false });
  markEnded();
}

/** Ends visibility at once on the phone, and on the server if that can be reached. */
async function withdraw({ api }: Services): Promise<void> {
  markEnded();
  if (!useVisibility.getState().mayBeStored) return;
  await api.people.hideMeOnMap();
  useVisibility.setState(({ status }) => ({ mayBeStored: status === 'on' }));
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
  if (!isInForeground()) return;
  // The server ends visibility when the socket drops, so there must be one.
  await live.requireConnection();

  useVisibility.setState({ mayBeStored: true });
  try {
    await api.people.showMeOnMap(position);
    useVisibility.setState({ status: live.socket.connected ? 'on' : 'off', mayBeStored: true });
  } finally {
    // The socket closed meanwhile, or the reply was lost: take the position back.
    if (useVisibility.getState().status !== 'on') ignoreFailure(withdraw(services));
  }
}

/** Ends visibility in the background, after an hour, and when the connection drops. */
export function watchMapVisibility(services: Services): () => void {
  const { live, device, refreshSoon } = services;
  const end = (): void => ignoreFailure(withdraw(services));
  let cancelTimer: (() => void) | undefined;

  // Going to the background closes the socket, so this covers that too.
  live.socket.on('disconnect', end);
  // Repeats a withdrawal that could not reach the server.
  live.socket.on('connect', end);
  live.socket.on('presence:update', ({ userId, presence }) => {
    if (!isMe(userId)) refreshSoon(keys.peopleOnMap);
    else if (!presence) markEnded();
  });

  const stopAnnouncing = useConnectivity.subscribe(announceEnd);
  const stopTiming = useVisibility.subscribe(({ status }, previous) => {
    if (status === previous.status) return;
    cancelTimer?.();
    if (status === 'on') cancelTimer = device.clock.after(MAP_VISIBILITY_MS, end);
  });

  return () => {
    useVisibility.setState(OFF);
    stopAnnouncing();
    stopTiming();
  };
}
