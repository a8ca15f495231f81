import { create } from 'zustand';

interface Connectivity {
  hasNetwork: boolean;
  /** False from a request or connection that got no answer, until the next one that does. */
  serverAnswers: boolean;
  inForeground: boolean;
}

export const useConnectivity = create<Connectivity>(() => ({
  hasNetwork: true,
  serverAnswers: true,
  inForeground: true,
}));

export function noteServerAnswers(serverAnswers: boolean): void {
  if (useConnectivity.getState().serverAnswers !== serverAnswers) {
    useConnectivity.setState({ serverAnswers });
  }
}

/** Whether the app should hold a socket open, and try to send what is waiting. */
export function shouldBeConnected(): boolean {
  const { hasNetwork, inForeground } = useConnectivity.getState();
  return hasNetwork && inForeground;
}

export function useIsOffline(): boolean {
  return useConnectivity((state) => !state.hasNetwork || !state.serverAnswers);
}
