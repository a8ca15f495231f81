/** "Show me on map". It is never stored, so every start of the app begins with it off. */
import { MAP_VISIBILITY_MS, MINUTE_MS, type MyPresence } from '@stoopside/contract';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { useConnectivity } from '../../../core/connectivity';
import { isMe } from '../../../core/signIn';
import { showToast } from '../../../core/toasts';
import { t } from '../../../i18n';
import { keys, type Services } from '../../../services';
import { ignoreFailure } from '../../../utils/promises';
import { stopAll } from '../../../utils/stopAll';
import { askForLocation, refreshPosition } from '../../location';

/** By then the server has noticed a lost connection, and has deleted the position itself. */
const SERVER_CLEAN_UP_MS = 2 * MINUTE_MS;

interface Visibility {
  /**
   * `ending`: the phone has stopped, but the server may not know yet.
   * `ended`: it is over, and the user is told once the app is in front.
   */
  status: 'off' | 'on' | 'ending' | 'ended';
  /** True from sending a position until the server confirms that it has deleted it. */
  mayBeStored: boolean;
}

const OFF: Visibility = { status: 'off', mayBeStored: false };

const useVisibility = create<Visibility>(() => OFF);

export function useVisibilityStatus(): Visibility['status'] {
  return useVisibility(({ status }) => status);
}

/**
 * Android reports a permission prompt as leaving the app, which would end visibility. So there a
 * prompt waits until visibility is over.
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

function markEnded({ queryClient }: Services): void {
  queryClient.setQueryData<MyPresence>(keys.myPresence, { presence: null });
  if (useVisibility.getState().status === 'off') return;
  useVisibility.setState({ status: 'ended' });
  announceEnd();
}

function confirmDeleted(services: Services): void {
  useVisibility.setState({ mayBeStored: false });
  markEnded(services);
}

/** If this fails the switch stays on, since the user can still be seen. */
export async function hideMe(services: Services): Promise<void> {
  await services.api.presence.hide();
  confirmDeleted(services);
}

/** Switches off at once, and asks the server to delete the position. */
async function withdraw(services: Services): Promise<void> {
  const { status, mayBeStored } = useVisibility.getState();
  if (status === 'on') useVisibility.setState({ status: 'ending' });
  if (!mayBeStored) return;

  await services.api.presence.hide();
  const isOnAgain = useVisibility.getState().status === 'on';
  if (!isOnAgain) confirmDeleted(services);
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
  let isOn = false;
  try {
    await api.presence.show(position);
    isOn = live.socket.connected;
  } finally {
    useVisibility.setState({ status: isOn ? 'on' : 'ending', mayBeStored: true });
    // The socket closed meanwhile, or the reply was lost: take the position back.
    if (!isOn) ignoreFailure(withdraw(services));
  }
}

function listenForPresence(services: Services): () => void {
  const { live, queryClient, refreshSoon } = services;
  return live.on('presence:update', ({ userId, presence }) => {
    if (!isMe(userId)) return refreshSoon(keys.peopleOnMap);
    if (!presence) return confirmDeleted(services);

    const isFromThisPhone = useVisibility.getState().mayBeStored;
    if (!isFromThisPhone) queryClient.setQueryData<MyPresence>(keys.myPresence, { presence });
  });
}

/** Ends visibility in the background, after an hour, and when the connection drops. */
export function watchMapVisibility(services: Services): () => void {
  const { live, device } = services;
  const end = (): void => ignoreFailure(withdraw(services));
  let cancelTimer: (() => void) | undefined;

  function restartTimer({ status }: Visibility, previous: Visibility): void {
    if (status === previous.status) return;
    cancelTimer?.();
    if (status === 'on') cancelTimer = device.clock.after(MAP_VISIBILITY_MS, end);
    if (status === 'ending') {
      cancelTimer = device.clock.after(SERVER_CLEAN_UP_MS, () => markEnded(services));
    }
  }

  // The previous user's request may have changed it after they signed out.
  useVisibility.setState(OFF);

  return stopAll([
    () => useVisibility.setState(OFF),
    // Going to the background closes the socket, so this covers that too.
    live.on('disconnect', end),
    // Repeats a withdrawal that could not reach the server.
    live.on('connect', end),
    listenForPresence(services),
    useConnectivity.subscribe(announceEnd),
    useVisibility.subscribe(restartTimer),
  ]);
}
