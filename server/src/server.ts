import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { MINUTE_MS, SECOND_MS } from '@stoopside/contract';
import { createApp } from './app';
import type { ServerConfig } from './config';
import type { Context, Services } from './context';
import { openDatabase } from './db/connect';
import { migrate } from './db/migrate';
import { startJobs } from './jobs/schedule';
import { openCluster } from './realtime/cluster';
import { serveSockets } from './realtime/sockets';
import { createBackground } from './services/background';
import { createLive } from './services/live';
import { createRateLimits } from './services/rateLimits';
import { StartFailure } from './startFailure';

const SHUTDOWN_GRACE_MS = 10 * SECOND_MS;
// Long enough for the largest file on a poor mobile connection.
const SLOWEST_REQUEST_MS = 30 * MINUTE_MS;
// Longer than a proxy keeps an idle connection, so that it never reuses one that we are closing.
const KEEP_ALIVE_MS = 75 * SECOND_MS;

export interface RunningServer {
  context: Context;
  httpServer: Server;
  port: number;
  stop: () => Promise<void>;
}

async function listen(httpServer: Server, { port, host }: ServerConfig): Promise<number> {
  try {
    await once(httpServer.listen({ port, host }), 'listening');
  } catch (error) {
    throw new StartFailure(`Cannot listen on port ${port}. Check PORT and HOST. ${String(error)}`);
  }
  return (httpServer.address() as AddressInfo).port;
}

export async function startServer(
  config: ServerConfig,
  services: Services,
): Promise<RunningServer> {
  const { clock, log, mailer, files, identity } = services;

  await migrate(config.databaseUrl);
  const db = openDatabase(config.databaseUrl);
  const cluster = openCluster(config.databaseUrl, log);
  const live = createLive(cluster.io);
  const limits = createRateLimits(db);
  const push = services.createPushSender({ live, mailer, limits });
  const background = createBackground(log);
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
  };

  const httpServer = createServer(
    { requestTimeout: SLOWEST_REQUEST_MS, keepAliveTimeout: KEEP_ALIVE_MS },
    createApp(context),
  );
  serveSockets(context, cluster.io, httpServer);
  const port = await listen(httpServer, config);
  const stopJobs = startJobs(context);
  log.info({ port }, 'listening');

  async function stop(): Promise<void> {
    stopJobs();
    const impatience = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await cluster.io.close();
    clearTimeout(impatience);
    await background.settled();
    await Promise.all([cluster.close(), db.close()]);
    log.info('stopped');
  }

  return { context, httpServer, port, stop };
}
