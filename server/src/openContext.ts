import type { ServerConfig } from './config';
import type { Context, Services } from './context';
import { openDatabase } from './db/connect';
import { migrate } from './db/migrate';
import { trackConnections } from './db/outage';
import { openCluster, type Cluster } from './realtime/cluster';
import { createBackground } from './services/background';
import { createLive } from './services/live';
import { createRateLimits } from './services/rateLimits';

export interface OpenContext {
  context: Context;
  cluster: Cluster;
  /** Ends the background work and disconnects, once `draining` has settled. */
  close: (draining?: Promise<unknown>) => Promise<void>;
}

/** Migrates and connects. The server and the operator's commands both start here. */
export async function openContext(config: ServerConfig, services: Services): Promise<OpenContext> {
  const { createPushSender, ...givenServices } = services;
  const { log } = services;

  await migrate(config.databaseUrl);
  const db = openDatabase(config.databaseUrl);
  const connections = trackConnections(db);
  const cluster = await openCluster(config.databaseUrl, log);
  cluster.link.on('lost', connections.endAll);
  const live = createLive(cluster.io);
  const limits = createRateLimits(db);
  const stopping = new AbortController();
  const context = {
    ...givenServices,
    config,
    db,
    live,
    limits,
    push: createPushSender(live),
    background: createBackground(log),
    stopSignal: stopping.signal,
  };

  async function close(draining?: Promise<unknown>): Promise<void> {
    stopping.abort();
    await draining;
    await context.background.settled();
    await cluster.io.sockets.adapter.close();
    await Promise.all([cluster.link.close(), db.close()]);
  }

  return { context, cluster, close };
}
