/** Waiting until the app has done all that a change asks of it, without a sleep. */
import { randomUUID } from 'node:crypto';
import { useSignIn } from '../../../mobile/src/core/signIn';
import { useSessionServices } from '../../../mobile/src/features/session/keepSession';
import type { Services } from '../../../mobile/src/services';
import { server } from './backend';
import { eventually } from './gestures';
import type { ServerProxy } from './network';

export function appServices(): Services {
  const { services } = useSessionServices.getState();
  if (!services) throw new Error('The app has not started');
  return services;
}

/** Events and debounced fetches keep their order, so a marker comes out behind all earlier ones. */
async function passMarkerThrough({ live, fetchSoon }: Services): Promise<void> {
  const marker = randomUUID();
  await new Promise<void>((resolve) => {
    const stopListening = live.on('presence:update', ({ userId }) => {
      if (userId !== marker) return;
      stopListening();
      fetchSoon({ queryKey: [marker], fetch: () => Promise.resolve(resolve()).then(() => null) });
    });
    const me = String(useSignIn.getState().session?.user.id);
    server.context.live.emit([me], 'presence:update', { userId: marker, presence: null });
  });
}

export async function untilIdle(): Promise<void> {
  await eventually(() => expect(appServices().live.socket.connected).toBe(true));
  let logged: number;
  do {
    logged = server.logLines.length;
    await server.settled();
    await passMarkerThrough(appServices());
    await eventually(() => expect(appServices().queryClient.isFetching()).toBe(0));
  } while (server.logLines.length > logged);
}

/** What the app requests during an action and because of it, in alphabetical order. */
export async function requestsDuring(proxy: ServerProxy, action: () => unknown): Promise<string[]> {
  await untilIdle();
  const before = proxy.requests().length;
  await action();
  await untilIdle();
  return proxy.requests().slice(before).sort();
}

/** Closes the socket as a restart of the server does, and returns once it has reconnected. */
export async function dropConnection(proxy: ServerProxy): Promise<void> {
  const { socket } = appServices().live;
  const reconnected = new Promise<void>((resolve) => socket.once('connect', resolve));
  proxy.cut();
  proxy.restore();
  await reconnected;
}
