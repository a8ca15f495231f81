/** Ways to watch what the test server does. */
import { randomUUID } from 'node:crypto';
import type { SocketClient } from './client/socket';
import type { TestUser } from './client/user';
import { testServer } from './testServer';

type Events = SocketClient['events'];

/** Events keep their order, so nothing sent before a marker can arrive after it. */
async function takeEvents({ id, socket }: { id: string; socket: SocketClient }): Promise<Events> {
  const { context, settled } = testServer();
  await settled();
  const marker = randomUUID();
  context.live.emit([id], 'hang:changed', { hangId: marker });
  await socket.waitFor('hang:changed', ({ hangId }) => hangId === marker);
  return socket.events.splice(0).slice(0, -1);
}

/** Every event that each person's socket gets while an action runs, and from its after-effects. */
export async function eventsOfEachDuring(
  people: TestUser[],
  action: () => Promise<unknown>,
): Promise<Events[]> {
  const listeners = await Promise.all(
    people.map(async (person) => ({ id: person.id, socket: await person.connect() })),
  );
  await Promise.all(listeners.map(takeEvents));
  await action();
  const events = await Promise.all(listeners.map(takeEvents));
  for (const { socket } of listeners) socket.close();
  return events;
}

export async function eventsDuring(
  person: TestUser,
  action: () => Promise<unknown>,
): Promise<Events> {
  return (await eventsOfEachDuring([person], action)).flat();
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
