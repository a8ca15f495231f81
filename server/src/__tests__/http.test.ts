import { MAX_BODY_BYTES } from '@stoopside/contract';
import { createCommunity, createUser } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { lockByName } from '../db/locks';
import { afterCommit, inTransaction } from '../db/transaction';
import { signIn } from '../features/auth/__tests__/signIn';

const server = await useTestServer();
const { context } = server;
const user = await createUser();

function patchMe(body: string, headers = {}) {
  return fetch(`${server.url}/me`, {
    method: 'PATCH',
    headers: {
      Authorization: `Bearer ${user.token}`,
      'Content-Type': 'application/json',
      ...headers,
    },
    body,
  });
}

/** Makes saving a bio fail with an error of PostgreSQL's that quotes the row. */
async function saveBioIntoFault(bio: string) {
  await context.db.query('ALTER TABLE users ADD CONSTRAINT broken CHECK (bio IS NULL) NOT VALID');
  onTestFinished(async () => {
    await context.db.query('ALTER TABLE users DROP CONSTRAINT broken');
  });
  return user.fetch('PATCH', '/me', { bio });
}

describe('a refusal', () => {
  it.each([
    ['JSON cut short', '{"bio":', {}],
    ['JSON that is no object', '"text"', {}],
    ['a JSON list', '[]', {}],
    ['an unknown character set', '{}', { 'Content-Type': 'application/json; charset=klingon' }],
    ['a body that is not the gzip it claims', '{}', { 'Content-Encoding': 'gzip' }],
    [
      'a body of another type',
      'bio=Hello',
      { 'Content-Type': 'application/x-www-form-urlencoded' },
    ],
  ])('of %s is a 400 in the usual shape', async (_kind, body, headers) => {
    const reply = await patchMe(body, headers);

    expect(reply.status).toBe(400);
    expect(await reply.json()).toMatchObject({
      error: { code: 'invalid_input', message: expect.any(String) },
    });
  });

  it('spares an empty body, whatever type it claims', async () => {
    expect(
      (await patchMe('', { 'Content-Type': 'application/x-www-form-urlencoded' })).status,
    ).toBe(200);
  });

  it('spares a body of 100 kB', async () => {
    expect((await patchMe('{}'.padEnd(MAX_BODY_BYTES))).status).toBe(200);
  });

  it('of one byte more is a 413', async () => {
    expect((await patchMe('{}'.padEnd(MAX_BODY_BYTES + 1))).status).toBe(413);
  });

  it.each(['/nowhere', '/hangs/7', '/users/%00', '/files/..%2Fphotos', '/photos/..%2Fdocuments'])(
    'of %s is a 404',
    async (path) => {
      await expect(user.get(path)).rejects.toMatchObject({ status: 404, code: 'not_found' });
    },
  );

  it('of an address that cannot be decoded is a 400', async () => {
    await expect(user.get('/users/%E0%A4%A')).rejects.toMatchObject({ status: 400 });
  });

  it.each(['', 'nonsense', btoa('[1,2]'), btoa(`["2030-02-30T00:00:00Z","${user.id}"]`)])(
    'of a malformed cursor names the field (%#)',
    async (cursor) => {
      await expect(user.get('/board/mine', { cursor })).rejects.toMatchObject({
        status: 400,
        fields: { cursor: expect.any(String) },
      });
    },
  );

  it('for a fault of ours gives nothing away', async () => {
    const reply = await saveBioIntoFault('Keeps bees');

    expect(reply.status).toBe(500);
    expect(await reply.json()).toEqual({
      error: { code: 'server_error', message: 'Something went wrong on our side. Try again' },
    });
  });
});

describe('the headers', () => {
  it("give the server's time", async () => {
    server.clock.freeze('2030-05-01T10:00:00Z');

    const { headers } = await user.fetch('GET', '/health');

    expect(headers.get('Date')).toBe('Wed, 01 May 2030 10:00:00 GMT');
  });

  it.each(['/health', '/me', '/nowhere', '/i/AAAAAAAAAA'])('protect %s', async (path) => {
    const { headers } = await user.fetch('GET', path);

    expect(headers.has('X-Powered-By')).toBe(false);
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining('default-src'),
      'referrer-policy': 'no-referrer',
      'strict-transport-security': expect.stringContaining('max-age'),
      'x-content-type-options': 'nosniff',
    });
  });
});

describe('the log', () => {
  it('names a request by its route', async () => {
    await user.getProfile(user.id);

    await expect
      .poll(() => server.logLines.map((line) => JSON.parse(line)))
      .toContainEqual(expect.objectContaining({ method: 'GET', route: '/users/:id', status: 200 }));
  });

  it('holds no token, code, address, message, file name or position', async () => {
    const admin = await signIn('private@stoopside.test');
    const { community } = await createCommunity({ admin });
    const invite = await admin.createInvite(community.id);
    await fetch(invite.url);
    await admin.say(community.chatId, 'The key is under the mat');
    await admin.upload('Lease.txt', Buffer.from('Flat 4B'));
    await admin.get('/board/nearby', { lat: 48.8584, lng: 2.2945 });
    await admin.call('PUT', '/presence', { lat: 48.8584, lng: 2.2945, consent: true });
    await server.settled();

    // Leaves out the process id, whose digits could be the code's by chance.
    const log = server.logLines.join('').replace(/"(pid|time)":\d+/g, '');
    const secrets = [
      admin.token,
      server.mailbox.latestCodeFor(admin.email),
      invite.code,
      admin.email,
      '127.0.0.1',
      'under the mat',
      'Lease',
      '48.858',
    ];
    expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  });

  it('gives the kind of a fault, and none of the values in it', async () => {
    await saveBioIntoFault('Keeps wasps');

    expect(server.logLines.join('')).toContain('"type":"SequelizeDatabaseError","code":"23514"');
    expect(server.logLines.join('')).not.toContain('wasps');
  });

  it('leaves out a message that is shaped like a stack trace', () => {
    context.log.error({ error: new Error('Refused:\n    at the back door 18:30:00') });

    expect(server.logLines.at(-1)).not.toContain('back door');
  });
});

describe('a transaction', () => {
  it('drops its side effects when it is rolled back', async () => {
    const effects: string[] = [];

    await Promise.allSettled([
      inTransaction(context, async () => {
        afterCommit('note it', () => effects.push('done'));
        throw new Error('Undone');
      }),
    ]);

    await server.settled();
    expect(effects).toEqual([]);
  });

  it('that loses a deadlock is tried again, and has its side effects once', async () => {
    const effects: string[] = [];
    const held = new Set<string>();
    function lockBoth(first: string, second: string) {
      return inTransaction(context, async () => {
        afterCommit('note it', () => effects.push(first));
        await lockByName(context.db, first);
        held.add(first);
        await expect.poll(() => held.size, { timeout: 20_000 }).toBe(2);
        await lockByName(context.db, second);
      });
    }

    await Promise.all([lockBoth('door', 'gate'), lockBoth('gate', 'door')]);

    await server.settled();
    expect(effects.sort()).toEqual(['door', 'gate']);
  });
});
