import type { Server } from 'node:http';
import { createApp } from './app';
import type { ServerConfig } from './config';
import type { Context, Services } from './context';
import { confirmNotification } from './features/updates/deliver';
import { createHttpService, listen } from './http/lifecycle';
import { startJobs } from './jobs/schedule';
import { openContext } from './openContext';
import { serveSockets } from './realtime/sockets';

export interface RunningServer {
  context: Context;
  httpServer: Server;
  port: number;
  stop: () => Promise<void>;
}

export async function startServer(
  config: ServerConfig,
  services: Services,
): Promise<RunningServer> {
  const { context, cluster, close } = await openContext(config, services);
  const { httpServer, drain } = createHttpService(createApp(context));
  serveSockets(context, cluster, httpServer);
  context.live.onConfirmed((payload) => confirmNotification(context, payload));
  const port = await listen(httpServer, config);
  const stopJobs = startJobs(context);
  context.log.info({ port }, 'listening');

  async function stop(): Promise<void> {
    stopJobs();
    await close(drain(cluster.io.close()));
    context.log.info('stopped');
  }

  return { context, httpServer, port, stop };
}
