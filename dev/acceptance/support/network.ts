/** A proxy between phone and server that a test can break, while the phone still has a network. */
import { URL } from 'node:url';
import { startProxy, type Proxy } from '../../faults/proxy';
import type { TestUser } from '../../testing';
import { server } from './backend';
import { eventually } from './gestures';
import { openApp, type Phone } from './phone';

export type ServerProxy = Proxy & { url: string };

const proxies: Proxy[] = [];

afterEach(() => Promise.all(proxies.splice(0).map((proxy) => proxy.close())));

export async function startServerProxy(): Promise<ServerProxy> {
  const proxy = await startProxy({ host: '127.0.0.1', port: Number(new URL(server.url).port) });
  proxies.push(proxy);
  return { ...proxy, url: `http://127.0.0.1:${proxy.port}` };
}

/** Returns once the app has connected and loaded its first screen, after which it asks for `/me`. */
export async function openAppBehindProxy(
  user: TestUser,
): Promise<{ phone: Phone; proxy: ServerProxy }> {
  const proxy = await startServerProxy();
  const phone = await openApp(user, { phone: { apiUrl: proxy.url } });
  await eventually(() => expect(proxy.hasCarried('GET /me ')).toBe(true));
  return { phone, proxy };
}
