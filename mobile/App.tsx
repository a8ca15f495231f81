import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary, ToastHost } from './src/components/ui';
import { watchInviteLinks } from './src/features/communities';
import { keepSession } from './src/features/session';
import { AppNavigation } from './src/navigation/AppNavigation';
import { createServices, ServicesContext, watchConnectivity } from './src/services';
import type { Device } from './src/services/device/types';

interface AppProps {
  apiUrl: string;
  device: Device;
}

export function App({ apiUrl, device }: AppProps): ReactElement {
  const [services] = useState(() => createServices(apiUrl, device));

  useEffect(() => watchConnectivity(), []);
  useEffect(() => watchInviteLinks(), []);
  useEffect(() => keepSession(services), [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={services.queryClient}>
              <StatusBar style="dark" />
              <CrashBoundary onCrash={device.reportCrash}>
                <AppNavigation />
              </CrashBoundary>
              <ToastHost />
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
