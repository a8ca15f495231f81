/** Joins this process's socket server to the others, through PostgreSQL's LISTEN and NOTIFY. */
import { createAdapter } from '@socket.io/postgres-adapter';
import { SECOND_MS } from '@stoopside/contract';
import pg from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import { CONNECT_TIMEOUT_MS, QUERY_TIMEOUT_MS } from '../db/connect';
import type { SocketServer } from '../services/live';

// The adapter tries to listen again at most three seconds after its last try.
const RELISTEN_MS = 4 * SECOND_MS;

export interface Cluster {
  io: SocketServer;
  close: () => Promise<void>;
}

/**
 * When the adapter's listening connection dies, it neither handles the error nor gives the
 * connection back, and whatever is published until it listens again is lost.
 */
function surviveOutages(
  pool: pg.Pool,
  onError: (error: Error) => void,
  onRecovered: () => void,
): void {
  const inUse = new Set<pg.PoolClient>();
  let wasCutOff = false;

  pool.on('error', onError);
  pool.on('acquire', (client) => inUse.add(client));
  pool.on('release', (_error, client) => inUse.delete(client));
  pool.on('connect', (client) => {
    if (wasCutOff) setTimeout(onRecovered, RELISTEN_MS).unref();
    wasCutOff = false;

    client.on('error', onError);
    client.on('end', () => {
      if (!inUse.has(client)) return;
      wasCutOff = true;
      client.release(true);
    });
  });
}

export function openCluster(databaseUrl: string, log: Logger): Cluster {
  // One connection listens and one publishes, which keeps this process's events in order.
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: 2,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND_MS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  const io: SocketServer = new Server({ serveClient: false });

  function logError(error: Error): void {
    log.warn({ error }, 'link to other processes failed');
  }

  surviveOutages(pool, logError, () => io.local.emit('events:missed'));
  io.adapter(createAdapter(pool, { errorHandler: logError }));
  return { io, close: () => pool.end() };
}
