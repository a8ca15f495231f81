import type { Server } from 'node:http';
import { createApp } from './app';
import type { ServerConfig } from './config';
import type { Context, Services } from './context';
import { openDatabase } from './db/connect';
import { migrate } from './db/migrate';
import { trackConnections } from './db/outage';
import { createHttpService, listen } from './http/lifecycle';
import { startJobs } from './jobs/schedule';
import { openCluster } from './realtime/cluster';
import { serveSockets } from './realtime/sockets';
import { createBackground } from './services/background';
import { createLive } from './services/live';
import { createRateLimits } from './services/rateLimits';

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
  const { clock, log, mailer, files, identity } = services;

  await migrate(config.databaseUrl);
  const db = openDatabase(config.databaseUrl);
  const connections = trackConnections(db);
  const cluster = await openCluster(config.databaseUrl, log);
  cluster.link.on('lost', connections.endAll);
  const live = createLive(cluster.io);
  const limits = createRateLimits(db);
  const push = services.createPushSender({ live, mailer, limits });
  const background = createBackground(log);
  const stopping = new AbortController();
  const context = {
    config,
    clock,
    log,
    mailer,
    files,
    identity,
    db,
    live,
    limits,
    push,
    background,
    stopSignal: stopping.signal,
  };

  const { httpServer, drain } = createHttpService(createApp(context));
  serveSockets(context, cluster, httpServer);
  const port = await listen(httpServer, config);
  const stopJobs = startJobs(context);
  log.info({ port }, 'listening');

  async function stop(): Promise<void> {
    stopping.abort();
    stopJobs();
    await drain(cluster.io.close());
    await background.settled();
    await Promise.all([cluster.link.close(), db.close()]);
    log.info('stopped');
  }

  return { context, httpServer, port, stop };
}
