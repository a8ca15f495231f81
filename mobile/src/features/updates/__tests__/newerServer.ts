import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { server } from '@stoopside/dev/app';

const relays = [];

afterEach(() => relays.splice(0).forEach((relay) => relay.close()));

/**
 * The test server, with words in its replies and events swapped for others of the same length,
 * since it cannot send a kind of Update that it does not know itself. Resolves to its address.
 */
export async function startNewerServer(swaps: Record<string, string>): Promise<string> {
  const words = new RegExp(Object.keys(swaps).join('|'), 'g');
  const relay = createServer((phone) => {
    const upstream = connect(server.httpServer.address().port, '127.0.0.1');
    phone.pipe(upstream).setEncoding('latin1');
    upstream.on('data', (bytes) => {
      const swapped = bytes.replace(words, (word) => swaps[word]);
      phone.write(swapped, 'latin1');
    });
    upstream.on('close', () => phone.destroy()).on('error', () => phone.destroy());
    phone.on('error', () => upstream.destroy());
  });
  relays.push(relay);
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${relay.address().port}`;
}
