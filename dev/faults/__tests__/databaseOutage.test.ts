import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { openDeployment } from '../deployment';
import { createNeighbours } from '../neighbours';
import { startDatabaseProxy } from '../proxy';

const deployment = await openDeployment();
afterAll(deployment.close);
const { databaseProxy } = deployment;
// Each outage ends before its tests do, so these two are sound whenever a test begins.
const [first, second] = await Promise.all([deployment.start(), deployment.start()]);

const RECOVERY_TIMEOUT = { timeout: 20_000 };

function countRecoveries() {
  return [first, second].map(
    ({ output }) => output.filter((line) => line.includes('database link restored')).length,
  );
}

/** Takes the database away, tries the server meanwhile, and waits until both processes are back. */
async function goThroughOutage(kind: 'cut' | 'silence') {
  const { host, member, chatId } = await createNeighbours(deployment, first, second);
  const sockets = await Promise.all([host.connect(), member.connect()]);
  const callers = [host, member, host, member, host, member];
  const recoveries = countRecoveries().map((count) => count + 1);
  // Fills the pools with connections that the outage will leave dead.
  await Promise.all(callers.map((user) => user.get('/chats')));

  databaseProxy[kind]();
  const [ack, ...replies] = await Promise.all([
    sockets[0].send({ chatId, text: 'Anyone there?' }),
    host.fetch('GET', '/health'),
    member.fetch('PATCH', '/me', { bio: 'Keeps bees' }),
    member.fetch('POST', '/auth/code/request', { email: member.email }),
  ]);
  databaseProxy.restore();

  await vi.waitFor(() => expect(countRecoveries()).toEqual(recoveries), RECOVERY_TIMEOUT);
  return { callers, chatId, sockets, ack, replies };
}

describe.each(['cut', 'silence'] as const)('a database outage by %s', (kind) => {
  let outage: Awaited<ReturnType<typeof goThroughOutage>>;
  beforeAll(async () => {
    outage = await goThroughOutage(kind);
  });

  it('answers requests with a 503 while it lasts', () => {
    expect(outage.replies.map((reply) => reply.status)).toEqual([503, 503, 503]);
  });

  it('refuses a message as unavailable while it lasts', () => {
    expect(outage.ack).toMatchObject({ ok: false, error: { code: 'unavailable' } });
  });

  it('answers every request afterwards', async () => {
    const replies = await Promise.all(outage.callers.map((user) => user.fetch('GET', '/chats')));

    expect(replies.map((reply) => reply.status)).toEqual(outage.callers.map(() => 200));
  });

  it('tells connected phones to catch up afterwards', async () => {
    for (const socket of outage.sockets) {
      await expect.poll(() => socket.heard('events:missed'), RECOVERY_TIMEOUT).not.toEqual([]);
    }
  });

  it('delivers each message once between the processes, after a second one too', async () => {
    const { chatId, sockets } = await goThroughOutage(kind);
    const [sender, reader] = sockets;

    await sender.send({ chatId, text: 'Back' });
    await sender.send({ chatId, text: 'again' });

    await reader.waitFor('message:new', ({ text }) => text === 'again');
    expect(reader.heard('message:new')).toMatchObject([{ text: 'Back' }, { text: 'again' }]);
  });
});

describe('a process that is cut off alone', () => {
  async function startBehindOwnProxy() {
    const proxy = await startDatabaseProxy(deployment.databaseUrl);
    const server = await deployment.start({ DATABASE_URL: proxy.url });
    onTestFinished(async () => {
      await server.stop();
      await proxy.close();
    });
    return { proxy, server };
  }

  it('closes a socket whose sign-out it missed', async () => {
    const { proxy, server } = await startBehindOwnProxy();
    const user = await deployment.signUp(server);
    const socket = await user.connect();

    proxy.cut();
    await user.at(first.url).call('DELETE', '/auth/session');
    proxy.restore();

    expect(await socket.closed).toBe('io server disconnect');
  });

  it('shuts down cleanly', async () => {
    const { proxy, server } = await startBehindOwnProxy();

    proxy.cut();

    expect(await server.stop('SIGTERM')).toBe(0);
  });
});
