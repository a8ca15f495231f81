/** Joins this process's socket server to the others, through PostgreSQL's LISTEN and NOTIFY. */
import type { Logger } from 'pino';
import { Server, type Namespace } from 'socket.io';
import {
  ClusterAdapterWithHeartbeat,
  type ClusterMessage,
  type ClusterResponse,
} from 'socket.io-adapter';
import type { SocketServer } from '../services/live';
import { DatabaseLink } from './databaseLink';

export interface Cluster {
  io: SocketServer;
  link: DatabaseLink;
}

export async function openCluster(databaseUrl: string, log: Logger): Promise<Cluster> {
  const link = new DatabaseLink(databaseUrl, 'socket.io#/');
  await link.open();

  function publish(message: ClusterMessage | ClusterResponse): Promise<void> {
    return link
      .publish(JSON.stringify(message))
      .catch((error: unknown) => log.warn({ error }, 'an event between processes was lost'));
  }

  // socket.io's own PostgreSQL adapter never notices a connection that has gone silent, and does
  // not report an outage, after which phones have to catch up.
  class PostgresAdapter extends ClusterAdapterWithHeartbeat {
    constructor(namespace: Namespace) {
      super(namespace, {});
      link.on('message', (text) => this.onMessage(JSON.parse(text) as ClusterMessage));
    }

    /** Returns no offset, since missed events are never replayed. */
    protected async doPublish(message: ClusterMessage): Promise<string> {
      await publish(message);
      return '';
    }

    protected doPublishResponse(_requesterId: string, response: ClusterResponse): Promise<void> {
      return publish(response);
    }
  }

  const io: SocketServer = new Server({ serveClient: false, adapter: PostgresAdapter });

  link.on('lost', (error) => log.warn({ error }, 'database link lost'));
  link.on('restored', () => {
    // After a long outage the other processes count this one as dead, until it sends a heartbeat.
    void io.sockets.adapter.init();
    log.info('database link restored');
  });
  return { io, link };
}
