import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, type AppStateStatus } from 'react-native';
import { useConnectivity } from '../core/connectivity';

function followAppState(state: AppStateStatus): void {
  // iOS is `inactive` behind every system prompt, while the app is still on screen.
  if (state !== 'active' && state !== 'background') return;
  const inForeground = state === 'active';
  useConnectivity.setState({ inForeground });
  focusManager.setFocused(inForeground);
  // A suspended app is not told of network changes.
  if (inForeground) void NetInfo.refresh();
}

/** Tells the app, and react-query, about the network and the foreground. */
export function watchConnectivity(): () => void {
  // NetInfo's reachability check polls Google. Our own requests show whether the server answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) => {
    const hasNetwork = isConnected !== false;
    useConnectivity.setState({ hasNetwork });
    onlineManager.setOnline(hasNetwork);
  });

  // Android can start the app again in a living process, and iOS can start it in the background.
  followAppState(AppState.currentState === 'background' ? 'background' : 'active');
  const appState = AppState.addEventListener('change', followAppState);

  return () => {
    stopWatchingNetwork();
    appState.remove();
    focusManager.setFocused(undefined);
  };
}
