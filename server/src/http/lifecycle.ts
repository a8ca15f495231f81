import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import { MINUTE_MS, SECOND_MS } from '@stoopside/contract';
import type { ServerConfig } from '../config';
import { StartFailure } from '../startFailure';

// Long enough for the largest file on a poor mobile connection.
const SLOWEST_REQUEST_MS = 30 * MINUTE_MS;
// Longer than a proxy keeps an idle connection, so that it never reuses one that we are closing.
const KEEP_ALIVE_MS = 75 * SECOND_MS;
const SHUTDOWN_GRACE_MS = 8 * SECOND_MS;
const SWEEP_EVERY_MS = 50;

export interface HttpService {
  httpServer: Server;
  /** Waits for the server to close. Requests under way get a few seconds to finish. */
  drain: (closing: Promise<void>) => Promise<void>;
}

export function createHttpService(app: RequestListener): HttpService {
  const httpServer = createServer(
    { requestTimeout: SLOWEST_REQUEST_MS, keepAliveTimeout: KEEP_ALIVE_MS },
    app,
  );

  // Node never closes these for us, and a phone with no signal never answers a close frame.
  const webSockets = new Set<Duplex>();
  httpServer.on('upgrade', (_request, socket) => {
    webSockets.add(socket);
    socket.on('close', () => webSockets.delete(socket));
  });

  function closeAllButRequests(): void {
    httpServer.closeIdleConnections();
    for (const socket of webSockets) socket.destroy();
  }

  async function drain(closing: Promise<void>): Promise<void> {
    const sweeping = setInterval(closeAllButRequests, SWEEP_EVERY_MS);
    const deadline = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await closing;
    clearInterval(sweeping);
    clearTimeout(deadline);
  }

  return { httpServer, drain };
}

export async function listen(httpServer: Server, { port, host }: ServerConfig): Promise<number> {
  try {
    await once(httpServer.listen({ port, host }), 'listening');
  } catch (error) {
    throw new StartFailure(`Cannot listen on port ${port}. Check PORT and HOST. ${String(error)}`);
  }
  return (httpServer.address() as AddressInfo).port;
}
