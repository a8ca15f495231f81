import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useConnectivity } from '../../../core/connectivity';
import { ServicesContext } from '../../../services';
import type { Device } from '../../../services/device/types';
import { keepSession, useSessionServices } from '../keepSession';
import { UpdateAppScreen } from '../screens/UpdateAppScreen';

interface SessionProviderProps {
  apiUrl: string;
  device: Device;
  children: ReactNode;
}

/** Gives the screens the services of whoever is signed in. */
export function SessionProvider({
  apiUrl,
  device,
  children,
}: SessionProviderProps): ReactElement | null {
  const services = useSessionServices((state) => state.services);
  const isAppOutdated = useConnectivity((state) => state.isAppOutdated);
  useEffect(() => keepSession(apiUrl, device), [apiUrl, device]);
  if (!services) return null;

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        {isAppOutdated ? <UpdateAppScreen /> : children}
      </QueryClientProvider>
    </ServicesContext>
  );
}
