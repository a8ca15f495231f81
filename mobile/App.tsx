import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary, ToastHost } from './src/components/ui';
import { watchIncomingDocuments } from './src/features/files';
import { watchLinks } from './src/features/links';
import { SessionProvider } from './src/features/session';
import { AppNavigation } from './src/navigation/AppNavigation';
import { watchConnectivity } from './src/services';
import type { Device } from './src/services/device/types';

interface AppProps {
  apiUrl: string;
  device: Device;
}

export function App({ apiUrl, device }: AppProps): ReactElement {
  useEffect(() => watchConnectivity(), []);
  useEffect(() => watchIncomingDocuments(device.files), [device]);
  useEffect(() => watchLinks(), []);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="dark" />
          <SessionProvider apiUrl={apiUrl} device={device}>
            <CrashBoundary onCrash={device.reportCrash}>
              <AppNavigation />
            </CrashBoundary>
          </SessionProvider>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
