import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { openDeployment } from '../deployment';
import { createNeighbours } from '../neighbours';

const deployment = await openDeployment();
afterAll(deployment.close);
const { databaseProxy } = deployment;
const [first, second] = await Promise.all([deployment.start(), deployment.start()]);
const { host, member, chatId } = await createNeighbours(deployment, first, second);

const PATIENCE = { timeout: 20_000 };

function countInLogs(words: string) {
  return [first, second].map(({ output }) => output.filter((line) => line.includes(words)).length);
}

/** Takes the database away, tries the server meanwhile, and waits until both processes are back. */
async function goThroughOutage(kind: 'cut' | 'silence', round: number) {
  const sockets = await Promise.all([host.connect(), member.connect()]);
  // Fills the pools with connections that the outage will leave dead.
  await Promise.all([host, member, host, member, host, member].map((user) => user.get('/chats')));

  databaseProxy[kind]();
  const [ack, ...replies] = await Promise.all([
    sockets[0].send({ chatId, text: 'Anyone there?' }),
    host.fetch('GET', '/health'),
    member.fetch('PATCH', '/me', { bio: 'Third floor' }),
    member.fetch('POST', '/auth/code/request', { email: member.email }),
  ]);
  databaseProxy.restore();

  await vi.waitFor(
    () => expect(countInLogs('database link restored')).toEqual([round, round]),
    PATIENCE,
  );
  return { sockets, ack, replies };
}

// The same two processes live through all four.
describe.each([
  ['cut', 1],
  ['silence', 2],
  ['cut', 3],
  ['silence', 4],
] as const)('a database outage by %s (round %i)', (kind, round) => {
  let outage: Awaited<ReturnType<typeof goThroughOutage>>;
  beforeAll(async () => {
    outage = await goThroughOutage(kind, round);
  });

  it('answers requests with a 503 while it lasts', () => {
    expect(outage.replies.map((reply) => reply.status)).toEqual([503, 503, 503]);
  });

  it('refuses a message as unavailable while it lasts', () => {
    expect(outage.ack).toMatchObject({ ok: false, error: { code: 'unavailable' } });
  });

  it('answers every request afterwards', async () => {
    const users = [host, member, host, member, host, member];

    const replies = await Promise.all(users.map((user) => user.fetch('GET', '/chats')));

    expect(replies.map((reply) => reply.status)).toEqual(users.map(() => 200));
  });

  it('tells connected phones to catch up afterwards', async () => {
    for (const socket of outage.sockets) {
      await expect.poll(() => socket.heard('events:missed'), PATIENCE).not.toEqual([]);
    }
  });

  it('delivers between the processes afterwards, each message once', async () => {
    const [sender, reader] = outage.sockets;

    await sender.send({ chatId, text: 'Back' });
    await sender.send({ chatId, text: 'again' });

    await reader.waitFor('message:new', ({ text }) => text === 'again');
    expect(reader.heard('message:new')).toMatchObject([{ text: 'Back' }, { text: 'again' }]);
  });
});

it('closes a socket whose sign-out it missed while it was cut off', async () => {
  const unaffected = await deployment.start({ DATABASE_URL: deployment.databaseUrl });
  const socket = await host.connect();

  databaseProxy.cut();
  await host.at(unaffected.url).call('DELETE', '/auth/session');
  databaseProxy.restore();

  expect(await socket.closed).toBe('io server disconnect');
});

it('shuts down cleanly while the database is away', async () => {
  databaseProxy.cut();

  expect(await first.stop('SIGTERM')).toBe(0);
});
