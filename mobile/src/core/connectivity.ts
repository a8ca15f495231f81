import { create } from 'zustand';

interface Connectivity {
  hasNetwork: boolean;
  /** False from a request or connection that got no answer, until the next one that does. */
  serverAnswers: boolean;
  inForeground: boolean;
  /** The server refuses this version of the app. */
  isAppOutdated: boolean;
}

export const useConnectivity = create<Connectivity>(() => ({
  hasNetwork: true,
  serverAnswers: true,
  inForeground: true,
  isAppOutdated: false,
}));

export function noteServerAnswers(serverAnswers: boolean): void {
  if (useConnectivity.getState().serverAnswers !== serverAnswers) {
    useConnectivity.setState({ serverAnswers });
  }
}

/** Whether the app should hold a socket open, and try to send what is waiting. */
export function shouldBeConnected(): boolean {
  const { hasNetwork, inForeground, isAppOutdated } = useConnectivity.getState();
  return hasNetwork && inForeground && !isAppOutdated;
}

export function useIsOffline(): boolean {
  return useConnectivity((state) => !state.hasNetwork || !state.serverAnswers);
}
