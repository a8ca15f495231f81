import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { copyFile, mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { io } from 'socket.io-client';
import { afterAll, afterEach, describe, expect, it, onTestFinished } from 'vitest';
import { openDeployment } from '../deployment';
import { createNeighbours } from '../neighbours';
import { ENTRY } from '../productionServer';
import { startProxy } from '../proxy';

const deployment = await openDeployment();
afterEach(async () => {
  await deployment.killAll();
  deployment.databaseProxy.restore();
});
afterAll(deployment.close);

/** A folder with the project's package.json, and the build where `npm start` expects it. */
async function createBuiltProject() {
  const project = await mkdtemp(join(tmpdir(), 'stoopside-project-'));
  onTestFinished(() => rm(project, { recursive: true }));
  await copyFile(new URL('../../../package.json', import.meta.url), join(project, 'package.json'));
  await mkdir(join(project, 'server/dist'), { recursive: true });
  await symlink(ENTRY, join(project, 'server/dist/main.js'));
  return project;
}

describe('starting', () => {
  it('stops at a bad setting, and names it', async () => {
    await expect(deployment.start({ SMTP_URL: undefined })).rejects.toMatchObject({
      exitCode: 1,
      message: 'Stoopside cannot start. Mend these settings:\n  SMTP_URL is not set.',
    });
  });

  it('stops at an unreachable database, and says what to do', async () => {
    deployment.databaseProxy.cut();

    await expect(deployment.start()).rejects.toMatchObject({
      exitCode: 1,
      message: expect.stringContaining('Start PostgreSQL, and check that DATABASE_URL'),
    });
  });

  it('knows at once who is connected to a process that was there before', async () => {
    const { host, member, hangId } = await createNeighbours(deployment, await deployment.start());
    const socket = await host.connect();

    const newcomer = await deployment.start();
    await member.at(newcomer.url).askToJoin(hangId);

    const delivery = await Promise.race([
      socket.waitFor('notification'),
      deployment.inbox.take(host.email),
    ]);
    expect(delivery).toMatchObject({ kind: 'asked' });
  });
});

describe('on SIGTERM', () => {
  async function stopWhileAsking() {
    const server = await deployment.start();
    const { host, member, hangId } = await createNeighbours(deployment, server);
    const socket = await member.connect();
    const ask = request(`${server.url}/hangs/${hangId}/requests`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${member.token}`,
        'Content-Type': 'application/json',
        Expect: '100-continue',
      },
    });
    await once(ask, 'continue');

    const exited = server.stop('SIGTERM');
    await socket.closed;
    const [reply] = await once(ask.end('{}'), 'response');

    return { host, reply, exitCode: await exited };
  }

  it('finishes a request under way, then exits with 0', async () => {
    expect(await stopWhileAsking()).toMatchObject({ reply: { statusCode: 200 }, exitCode: 0 });
  });

  it("sends that request's e-mail at the next start", async () => {
    const { host } = await stopWhileAsking();

    await deployment.start();

    expect((await deployment.inbox.take(host.email)).subject).toContain('asked to join');
  });

  it('stops cleanly when the signal goes to `npm start`', async () => {
    const command = [
      'npm',
      'start',
      '--no-update-notifier',
      '--prefix',
      await createBuiltProject(),
    ];
    const npm = await deployment.start({ PATH: process.env.PATH }, command);

    expect(await npm.stop('SIGTERM')).toBe(0);
    expect(npm.output).toContainEqual(expect.stringContaining('"msg":"stopped"'));
  });

  it('does not wait for a phone that has gone silent', async () => {
    const server = await deployment.start();
    const network = await startProxy({ host: '127.0.0.1', port: Number(new URL(server.url).port) });
    onTestFinished(network.close);
    const user = await deployment.signUp(server);
    await user.at(`http://127.0.0.1:${network.port}`).connect();
    network.silence();

    expect(await server.stop('SIGTERM')).toBe(0);
  });
});

describe('killed in the middle of a burst', () => {
  it('has lost no acknowledged message, and its client reconnects and finishes', async () => {
    const server = await deployment.start();
    const { host, member, chatId } = await createNeighbours(deployment, server);
    const burst = Array.from({ length: 100 }, (_, index) => ({
      chatId,
      text: `Message ${index}`,
      clientId: randomUUID(),
    }));
    const acknowledged: unknown[] = [];
    const socket = io(server.url, {
      transports: ['websocket'],
      extraHeaders: { Authorization: `Bearer ${host.token}` },
      reconnectionDelayMax: 100,
    });
    onTestFinished(() => void socket.close());
    socket.on('connect', () => {
      for (const message of burst.slice(acknowledged.length)) {
        socket.emit('message:send', message, (ack) => acknowledged.push(ack.message));
      }
    });

    await new Promise((resolve) =>
      socket.on('message:new', ({ seq }) => seq === 20 && resolve(seq)),
    );
    await server.stop('SIGKILL');
    await deployment.start({ PORT: new URL(server.url).port });

    await expect.poll(() => acknowledged, { timeout: 20_000 }).toMatchObject(burst);
    expect(await member.listMessages(chatId, { since: 0, limit: 100 })).toEqual(acknowledged);
  });
});
