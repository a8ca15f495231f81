/** React Navigation drops a link that comes at a cold start or before sign-in, so it is kept here. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { findAppLink, type AppLink } from '@stoopside/contract';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { useEffect } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useServices } from '../../../services';
import { openLink, type StackNavigation } from '../openLink';

const useLinkStore = create<{ link: AppLink | null }>()(
  persist(() => ({ link: null as AppLink | null }), {
    name: 'stoopside.pendingLink',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

function forgetLink(): void {
  useLinkStore.setState({ link: null });
}

/** Keeps each link that the system hands to the app. Returns a function that stops. */
export function watchLinks(): () => void {
  const restoring = Promise.resolve(useLinkStore.persist.rehydrate());

  function keepLinkIn(url: string | null): void {
    const link = url && findAppLink(url);
    if (!link) return;
    // Android can start the app again in the same process, which would be given this link again.
    clearInitialURL();
    void restoring.then(() => useLinkStore.setState({ link }));
  }

  // On such a start, `getInitialURL` can miss the link.
  keepLinkIn(getLinkingURL());
  const subscription = addEventListener('url', ({ url }) => keepLinkIn(url));
  return () => subscription.remove();
}

/** Opens a kept link. For a screen that exists only once the user has signed in and set up. */
export function usePendingLink(stack: StackNavigation): void {
  const { live } = useServices();
  const link = useLinkStore((state) => state.link);

  useEffect(() => {
    if (!link) return undefined;
    openLink(stack, link);
    if (live.socket.connected) return forgetLink();
    // The stored sign-in may turn out to have ended, and the link then waits for the next.
    return live.on('connect', forgetLink);
  }, [live, stack, link]);
}
