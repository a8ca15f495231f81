/** Ways to watch what the test server does. */
import { randomUUID } from 'node:crypto';
import type { SocketClient } from './client/socket';
import type { TestUser } from './client/user';
import { testServer } from './testServer';

/** Every event that a person's socket gets while an action runs, and from its after-effects. */
export async function eventsDuring(
  listener: TestUser,
  action: () => Promise<unknown>,
): Promise<SocketClient['events']> {
  const { context, settled } = testServer();
  const socket = await listener.connect();

  /** Events keep their order, so nothing sent before a marker can arrive after it. */
  async function drain(): Promise<SocketClient['events']> {
    await settled();
    const marker = randomUUID();
    context.live.emit([listener.id], 'hang:changed', { hangId: marker });
    await socket.waitFor('hang:changed', ({ hangId }) => hangId === marker);
    return socket.events.splice(0).slice(0, -1);
  }

  await drain();
  await action();
  const events = await drain();
  socket.close();
  return events;
}

export async function countQueries(action: () => Promise<unknown>): Promise<number> {
  const { context, settled } = testServer();
  await settled();

  let count = 0;
  // Outside a transaction, each query takes a connection from the pool.
  context.db.addHook('afterPoolAcquire', 'count', () => {
    count += 1;
  });
  await action();
  context.db.removeHook('afterPoolAcquire', 'count');
  return count;
}
