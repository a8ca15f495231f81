/** Joins this process's socket server to the others, through PostgreSQL's LISTEN and NOTIFY. */
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import type { SocketServer } from '../services/live';
import { DatabaseLink } from './databaseLink';

/** The adapter's channel for the main namespace. */
const CHANNEL = 'socket.io#/';

export interface Cluster {
  io: SocketServer;
  link: DatabaseLink;
}

/**
 * What the adapter uses of a pool. Given a real one, it never notices a listener that has gone
 * silent, keeps each dead connection, and can end up listening twice.
 */
function asPool(link: DatabaseLink): pg.Pool {
  // The link listens already, and outlives the adapter.
  const listener = {
    on: link.on.bind(link),
    query: () => Promise.resolve(),
    removeAllListeners: () => undefined,
    release: () => undefined,
  };
  const pool = { query: link.query.bind(link), connect: () => Promise.resolve(listener) };
  return pool as unknown as pg.Pool;
}

export async function openCluster(databaseUrl: string, log: Logger): Promise<Cluster> {
  const link = new DatabaseLink(databaseUrl, CHANNEL);
  await link.open();

  const io: SocketServer = new Server({
    serveClient: false,
    adapter: createAdapter(asPool(link), {
      errorHandler: (error) => log.warn({ error }, 'an event between processes was lost'),
    }),
  });

  link.on('lost', (error) => log.warn({ error }, 'database link lost'));
  link.on('restored', () => {
    // Greets the other processes again: after a long silence they have forgotten each other.
    void io.sockets.adapter.init();
    log.info('database link restored');
  });
  return { io, link };
}
