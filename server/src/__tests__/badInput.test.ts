import { randomUUID } from 'node:crypto';
import { MAX_BODY_BYTES } from '@stoopside/contract';
import { createDirectChat } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createValidRequests, type ValidRequest } from './validRequests';

const { context } = await useTestServer();
const { user, requests } = await createValidRequests();
const { first: sender, chatId } = await createDirectChat();

const SEED = 20;
const UNKNOWN_ID = '00000000-0000-0000-0000-000000000000';
const ID_OR_CODE = /[0-9a-f-]{36}|[0-9A-Z]{10}/g;

const awkwardValue = fc.constantFrom<unknown>(
  ...[undefined, null, true, [], {}, [UNKNOWN_ID], { toString: 1 }, UNKNOWN_ID, user.id],
  ...[0, -1, 1.5, 90, -90, 180, -180, 2 ** 31 - 1, 2 ** 31, 2 ** 63, 1e308, 5e-324, 1e-200],
  ...[
    '',
    ' ',
    'a\0b',
    'ab\ud800',
    "'; --",
    '$1 $name',
    '%_\\',
    '__proto__',
    'NaN',
    '1e999',
    'a'.repeat(5000),
  ],
  ...[
    '0000-01-01T00:00:00Z',
    '2030-02-30T00:00:00Z',
    '2030-01-01T00:00:00+23:59',
    '9998-12-31T23:59:59-23:59',
  ],
);
const awkwardCursor = awkwardValue.map((value) =>
  Buffer.from(JSON.stringify([value, UNKNOWN_ID])).toString('base64url'),
);
const oddValue = fc.oneof(
  { arbitrary: awkwardValue, weight: 4 },
  fc.array(awkwardValue, { minLength: 1, maxLength: 3 }),
  fc.jsonValue({ maxDepth: 2 }),
);

function asText(value: unknown) {
  return encodeURIComponent(
    typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value),
  );
}

/** The request with one of its fields, or one of the ids in its path, replaced by something odd. */
function spoil([method, path, input = {}]: ValidRequest): fc.Arbitrary<ValidRequest>[] {
  const ids = path.match(ID_OR_CODE) ?? [];
  return [
    ...ids.map((id) => oddValue.map((value) => [method, path.replace(id, asText(value)), input])),
    ...Object.keys(input).map((field) =>
      (field === 'cursor' ? awkwardCursor : oddValue).map((value) => [
        method,
        path,
        { ...input, [field]: value },
      ]),
    ),
  ];
}

function send([method, path, input = {}]: ValidRequest) {
  if (method !== 'GET') return user.fetch(method, path, input);
  const given = Object.entries(input).filter(([, value]) => value !== undefined);
  return user.fetch(
    method,
    `${path}?${given.map(([name, value]) => `${name}=${asText(value)}`).join('&')}`,
  );
}

describe('the routes', () => {
  it('never answer odd input with a 500', async () => {
    await fc.assert(
      fc.asyncProperty(fc.oneof(...requests.flatMap(spoil)), async (request) => {
        // A 429 would hide what the route does with the input.
        await context.db.query('DELETE FROM rate_limits');
        const reply = await send(request);

        expect(reply.status, await reply.text()).toBeLessThan(500);
      }),
      { seed: SEED, numRuns: 1000, endOnFailure: true },
    );
  });
});

describe('a socket', () => {
  const validMessage = () => ({ chatId, clientId: randomUUID(), text: 'Hello', attachment: null });
  const oddPayload = fc.oneof(
    oddValue,
    fc.uint8Array(),
    oddValue.map((key) => ({ ...validMessage(), attachment: { key } })),
    ...Object.keys(validMessage()).map((field) =>
      oddValue.map((value) => ({ ...validMessage(), [field]: value })),
    ),
  );

  it.each(['message:send', 'chat:join'])(
    'answers any payload of %s, and never with a fault',
    async (event) => {
      const socket = await sender.connect();

      await fc.assert(
        fc.asyncProperty(oddPayload, async (payload) => {
          expect(await socket.emit(event, payload)).not.toMatchObject({
            error: { code: 'server_error' },
          });
        }),
        { seed: SEED, numRuns: 200 },
      );
    },
  );

  it.each(['message:send', 'chat:join', 'error', 'message:stored', '__proto__'])(
    'goes on after odd payloads of %s with no ack',
    async (event) => {
      const client = await sender.connect();

      for (const parts of fc.sample(fc.array(oddPayload, { maxLength: 3 }), {
        seed: SEED,
        numRuns: 40,
      })) {
        client.socket.emit(event, ...parts);
      }

      expect(await client.send(validMessage())).toMatchObject({ ok: true });
    },
  );

  it('refuses an event that has an ack and no payload', async () => {
    const { socket } = await sender.connect();

    expect(await socket.emitWithAck('message:send')).toMatchObject({
      ok: false,
      error: { code: 'invalid_input' },
    });
  });

  it.each([
    ['no packet', 'nonsense'],
    ['JSON cut short', '2["message:send",'],
    ['an event with no name', '2[{"toString":1}]'],
    ['bytes that nothing announced', Buffer.from([1, 2, 3])],
    ['over 100 kB', `2["message:send","${'a'.repeat(MAX_BODY_BYTES)}"]`],
  ])('is closed for a frame that is %s, and others go on', async (_kind, frame) => {
    const [broken, other] = await Promise.all([sender.connect(), sender.connect()]);

    broken.socket.io.engine.write(frame);

    await broken.closed;
    expect(await other.send(validMessage())).toMatchObject({ ok: true });
  });
});
