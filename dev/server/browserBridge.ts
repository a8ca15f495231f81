/**
 * A second door to the API, on loopback, for the browser preview. A browser needs CORS, and cannot
 * put a header on a WebSocket handshake. A phone needs neither, so the server knows of neither.
 */
import { once } from 'node:events';
import type { Server } from 'node:http';
import cors from 'cors';
import express from 'express';
import type { Mailbox } from './mailbox';

interface BridgeOptions {
  port: number;
  mailbox: Mailbox;
  /** A built preview, to serve from the same address. */
  previewDir?: string;
}

export async function openBrowserBridge(
  api: Server,
  { port, mailbox, previewDir }: BridgeOptions,
): Promise<Server> {
  const app = express();
  if (previewDir) app.use(express.static(previewDir));
  app.get('/mail', (_request, response) => {
    const letters = mailbox.sent.map(
      ({ to, subject, text }) => `To: ${to}\nSubject: ${subject}\n\n${text}`,
    );
    response.type('text').send(letters.reverse().join('\n\n----------\n\n') || 'No mail yet.');
  });
  app.use(cors({ origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/, exposedHeaders: '*' }));
  app.use((request, response) => api.emit('request', request, response));

  const bridge = app.listen(port, '127.0.0.1');
  bridge.on('upgrade', (request, socket, head) => {
    const token = new URL(request.url ?? '', 'http://localhost').searchParams.get('token');
    request.headers.authorization = `Bearer ${token}`;
    api.emit('upgrade', request, socket, head);
  });
  await once(bridge, 'listening');
  return bridge;
}
