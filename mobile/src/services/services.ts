import type { QueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { createApi, type Api } from './api';
import { createQueryClient } from './cache/queryClient';
import { createRefreshSoon, type RefreshSoon } from './cache/refresh';
import type { Device } from './device/types';
import { LiveConnection } from './liveConnection';

export interface Services {
  api: Api;
  live: LiveConnection;
  queryClient: QueryClient;
  refreshSoon: RefreshSoon;
  device: Device;
}

export function createServices(apiUrl: string, device: Device): Services {
  const live = new LiveConnection(apiUrl, device.clock);
  const queryClient = createQueryClient(live);
  return {
    api: createApi(apiUrl),
    live,
    queryClient,
    refreshSoon: createRefreshSoon(queryClient),
    device,
  };
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('This component must be rendered inside App');
  return services;
}
