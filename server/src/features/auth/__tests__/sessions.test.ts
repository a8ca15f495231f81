import { DAY_MS } from '@stoopside/contract';
import { createUser, HttpClient, SocketClient } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { dumpDatabase } from '../../../__tests__/storage';
import { sha256 } from '../../../services/secrets';
import { signIn } from './signIn';

const server = await useTestServer();

describe('a session', () => {
  it('is stored hashed', async () => {
    const { token } = await signIn('new@stoopside.test');

    expect(await dumpDatabase()).not.toContain(token);
  });

  it.each([undefined, 'made-up'])('is needed: the token %s gets a 401', async (token) => {
    await expect(new HttpClient(server.url, token).get('/me')).rejects.toMatchObject({
      status: 401,
      code: 'not_signed_in',
    });
  });

  it('is needed for a socket', async () => {
    await expect(SocketClient.connect(server.url, 'made-up')).rejects.toMatchObject({
      data: { code: 'not_signed_in' },
    });
  });

  it('ends at sign-out', async () => {
    const user = await createUser();

    await user.call('DELETE', '/auth/session');

    await expect(user.get('/me')).rejects.toMatchObject({ status: 401 });
  });

  it('has its sockets closed at sign-out', async () => {
    const user = await createUser();
    const socket = await user.connect();

    await user.call('DELETE', '/auth/session');

    expect(await socket.closed).toBe('io server disconnect');
  });

  it("stays connected when the person's other phone signs out", async () => {
    const phone = await createUser();
    const otherPhone = await signIn(phone.email);
    const socket = await phone.connect();

    await otherPhone.call('DELETE', '/auth/session');

    await server.runJobs();
    await socket.roundTrip();
    expect(socket.socket.connected).toBe(true);
  });
});

describe('a session that is not used', () => {
  it('ends after 90 days', async () => {
    const user = await createUser();

    server.clock.advance(90 * DAY_MS);

    await expect(user.get('/me')).rejects.toMatchObject({ status: 401 });
  });

  it('has its 90 days counted from its last use', async () => {
    const user = await createUser();
    server.clock.advance(89 * DAY_MS);
    await user.get('/me');

    server.clock.advance(89 * DAY_MS);
    await server.runJobs();

    expect(await user.get('/me')).toMatchObject({ id: user.id });
  });

  it('is removed once it has ended, with its device token', async () => {
    const user = await createUser();
    await user.call('PUT', '/me/device-token', { token: 'lost-phone', platform: 'ios' });
    server.clock.advance(90 * DAY_MS);

    await server.runJobs();

    expect(await dumpDatabase()).not.toMatch(new RegExp(`${sha256(user.token)}|lost-phone`));
  });

  it('leaves its device token to a later session on the same phone', async () => {
    const device = { token: 'reinstalled-phone', platform: 'ios' };
    const user = await createUser();
    await user.call('PUT', '/me/device-token', device);
    server.clock.advance(60 * DAY_MS);
    await (await signIn(user.email)).call('PUT', '/me/device-token', device);
    server.clock.advance(30 * DAY_MS);

    await server.runJobs();

    expect(await dumpDatabase()).toContain('"token":"reinstalled-phone"');
  });
});
