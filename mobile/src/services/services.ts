import type { QueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { createApi, type Api } from './api';
import { Http } from './api/http';
import { createQueryClient } from './cache/queryClient';
import { createRefresher, type Refresher } from './cache/refresher';
import { headersFor } from './caller';
import type { Device } from './device/types';
import { LiveConnection } from './liveConnection';
import { ServerClock } from './serverClock';

/** Each sign-in has its own, so nothing that one person loaded can reach the next. */
export interface Services extends Refresher {
  apiUrl: string;
  /** For a download, which the phone makes without `api`. */
  apiHeaders: Record<string, string>;
  api: Api;
  live: LiveConnection;
  queryClient: QueryClient;
  clock: ServerClock;
  device: Device;
  close: () => void;
}

export function createServices(apiUrl: string, device: Device, token?: string): Services {
  const caller = { apiUrl, token, appVersion: device.appVersion };
  const clock = new ServerClock(device.clock);
  const live = new LiveConnection(caller, clock);
  // A list that is read before the socket is open could miss a change, and would be read twice.
  const http = new Http({ ...caller, clock, beforeRead: () => live.firstAttempt });
  const queryClient = createQueryClient();

  return {
    apiUrl,
    apiHeaders: headersFor(caller),
    api: createApi(http),
    live,
    queryClient,
    ...createRefresher(queryClient),
    clock,
    device,
    close: () => http.close(),
  };
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('This component must be rendered inside App');
  return services;
}
