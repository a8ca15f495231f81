/** A line between phone and server that a test can break, while the phone still has a network. */
import { URL } from 'node:url';
import { startProxy, type Proxy } from '../../faults/proxy';
import type { TestUser } from '../../testing';
import { server } from './backend';
import { eventually } from './gestures';
import { openApp, type Phone } from './phone';

type Line = Proxy & { url: string };

const lines: Proxy[] = [];

// A request left to time out, or to break, would show "Offline" in a later test.
afterEach(() => lines.forEach((line) => line.restore()));
afterAll(() => Promise.all(lines.map((line) => line.close())));

export async function startLine(): Promise<Line> {
  const proxy = await startProxy({ host: '127.0.0.1', port: Number(new URL(server.url).port) });
  lines.push(proxy);
  return { ...proxy, url: `http://127.0.0.1:${proxy.port}` };
}

/** Returns once the app's socket has connected, upon which it asks for the account. */
export async function openAppOnLine(user: TestUser): Promise<{ phone: Phone; line: Line }> {
  const line = await startLine();
  const phone = await openApp(user, { phone: { apiUrl: line.url } });
  await eventually(() => expect(line.hasCarried('GET /me ')).toBe(true));
  return { phone, line };
}
