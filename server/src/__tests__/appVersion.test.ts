import { APP_VERSION_HEADER } from '@stoopside/contract';
import { createUser } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { io } from 'socket.io-client';
import { describe, expect, it, onTestFinished } from 'vitest';

const appStoreUrl = 'https://store.example/stoopside';
const server = await useTestServer({ config: { minAppVersion: '1.9.0', appStoreUrl } });
const user = await createUser();

function headersOf(version: string) {
  return { Authorization: `Bearer ${user.token}`, [APP_VERSION_HEADER]: version };
}

describe('with 1.9.0 as the lowest app version', () => {
  it.each([
    ['0.10.0', 426],
    ['1.8.12', 426],
    ['1.9.0', 200],
    ['1.10.0', 200],
    ['2.0.0', 200],
  ])('version %s gets a %i', async (version, status) => {
    const reply = await fetch(`${server.url}/me`, { headers: headersOf(version) });

    expect(reply.status).toBe(status);
  });

  it('a signed-in client that gives no version counts as the first release', async () => {
    await expect(user.get('/me')).rejects.toMatchObject({
      status: 426,
      message: 'Update Stoopside to go on',
    });
  });

  it.each(['/health', '/terms'])('%s needs no version', async (path) => {
    expect((await fetch(server.url + path)).status).toBe(200);
  });

  it("an outdated app's socket is refused", async () => {
    const socket = io(server.url, { transports: ['websocket'], extraHeaders: headersOf('1.0.0') });
    onTestFinished(() => void socket.close());

    const error = await new Promise((resolve) => socket.on('connect_error', resolve));

    expect(error).toMatchObject({ data: { code: 'app_outdated' } });
  });

  it('an outdated app is told where to update', async () => {
    const reply = await fetch(`${server.url}/app`, { headers: headersOf('1.0.0') });

    expect(await reply.json()).toEqual({ minVersion: '1.9.0', appStoreUrl, playStoreUrl: null });
  });
});
