import { randomUUID } from 'node:crypto';
import { createCommunity, createMember, eventsDuring } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { beforeAll, describe, expect, it } from 'vitest';
import { numbersFrom, sayMany } from './sayMany';

await useTestServer();

async function createChat() {
  const { community, admin: reader } = await createCommunity();
  const sender = await createMember(community);
  return { community, chatId: community.chatId, reader, sender, socket: await sender.connect() };
}

function seqsOf(messages) {
  return messages.map(({ seq }) => seq);
}

describe('a message', () => {
  it('reaches a connected reader who never sent chat:join', async () => {
    const { chatId, reader, sender } = await createChat();
    const listening = await reader.connect();

    const message = await sender.say(chatId, 'Hello');

    expect(await listening.waitFor('message:new')).toEqual(message);
  });

  it("reaches the sender's other phone", async () => {
    const { chatId, sender, socket } = await createChat();

    const message = await sender.say(chatId, 'Hello');

    expect(await socket.waitFor('message:new')).toEqual(message);
  });

  it('is numbered from 1 within its chat, in the order of sending', async () => {
    const { chatId, reader, sender } = await createChat();

    await sayMany(sender, chatId, 10);

    expect(await reader.listMessages(chatId)).toMatchObject(
      numbersFrom(1, 10).map((seq) => ({ seq, text: String(seq) })),
    );
  });

  it("moves the lastSeq of chat:join's ack", async () => {
    const { chatId, sender, socket } = await createChat();

    await sayMany(sender, chatId, 2);

    expect(await socket.emit('chat:join', { chatId })).toEqual({ ok: true, lastSeq: 2 });
  });

  it.each([
    ['4,000 emoji', '🙂'.repeat(4000)],
    ['quotes, markup and dollar signs', `It's $1, "$chatId" \\ <b>50%</b>; --`],
    ['several lines and scripts', 'Καφές?\nقهوة\n\nコーヒー'],
  ])('keeps %s, less the outer spaces', async (_what, text) => {
    const { chatId, reader, sender } = await createChat();

    await sender.say(chatId, ` ${text}\n`);

    expect(await reader.listMessages(chatId)).toMatchObject([{ text }]);
  });

  it.each([
    ['4,001 characters', { text: 'a'.repeat(4001) }],
    ['only spaces', { text: ' \n ' }],
    ['no content', {}],
    ['a NUL', { text: 'a\0b' }],
    ['a clientId that is no UUID', { text: 'Hello', clientId: '1' }],
  ])('is refused with %s', async (_what, fields) => {
    const { chatId, socket } = await createChat();

    expect(await socket.send({ chatId, ...fields })).toMatchObject({
      ok: false,
      error: { code: 'invalid_input' },
    });
  });

  it("is refused as one person's 301st in a minute", async () => {
    const { chatId, sender } = await createChat();

    const acks = await sayMany(sender, chatId, 301);

    expect(acks.slice(299)).toMatchObject([
      { ok: true },
      { ok: false, error: { code: 'rate_limited' } },
    ]);
  });
});

describe('a repeated clientId', () => {
  async function createSentMessage() {
    const setup = await createChat();
    const draft = { chatId: setup.chatId, clientId: randomUUID(), text: 'Hello' };
    return { ...setup, draft, firstAck: await setup.socket.send(draft) };
  }

  it('returns the first message', async () => {
    const { socket, draft, firstAck } = await createSentMessage();

    expect(await socket.send({ ...draft, text: 'Changed' })).toEqual(firstAck);
  });

  it('is not delivered again', async () => {
    const { socket, draft, reader } = await createSentMessage();

    expect(await eventsDuring(reader, () => socket.send(draft))).toEqual([]);
  });

  it('leaves no gap in seq', async () => {
    const { chatId, socket, draft, reader } = await createSentMessage();

    await socket.send(draft);

    expect(await reader.say(chatId, 'Hi')).toMatchObject({ seq: 2 });
  });

  it('is still confirmed after the sender has left', async () => {
    const { community, sender, socket, draft, firstAck } = await createSentMessage();

    await sender.leaveCommunity(community.id);

    expect(await socket.send(draft)).toEqual(firstAck);
  });

  it('makes a new message when it comes from someone else', async () => {
    const { reader, draft } = await createSentMessage();
    const socket = await reader.connect();

    expect(await socket.send(draft)).toMatchObject({
      message: { seq: 2, sender: { id: reader.id } },
    });
  });

  it('is stored once when two connections race', async () => {
    const { chatId, reader, sender, socket } = await createChat();
    const other = await sender.connect();
    const draft = { chatId, clientId: randomUUID(), text: 'Hello' };

    const acks = await Promise.all([socket.send(draft), other.send(draft)]);

    expect(acks[1]).toEqual(acks[0]);
    expect(await reader.listMessages(chatId)).toEqual([acks[0].message]);
  });
});

describe('paging through 60 messages', () => {
  let reader;
  let path;

  beforeAll(async () => {
    const setup = await createChat();
    await sayMany(setup.sender, setup.chatId, 60);
    reader = setup.reader;
    path = `/chats/${setup.chatId}/messages`;
  });

  it.each([
    [{}, 11, 60, '11'],
    [{ before: 11 }, 1, 10, null],
    [{ cursor: 11 }, 1, 10, null],
    [{ before: 31, limit: 10 }, 21, 30, '21'],
    [{ since: 0 }, 1, 50, '50'],
    [{ since: 0, cursor: 50 }, 51, 60, null],
    [{ since: 50, limit: 10 }, 51, 60, null],
    [{ limit: 100 }, 1, 60, null],
  ])('answers %j with %i to %i, and the cursor %s', async (query, first, last, nextCursor) => {
    const page = await reader.get(path, query);

    expect(seqsOf(page.items)).toEqual(numbersFrom(first, last));
    expect(page.nextCursor).toBe(nextCursor);
  });

  it.each([{ since: 60 }, { before: 1 }])('answers %j with nothing', async (query) => {
    expect(await reader.get(path, query)).toMatchObject({ items: [], nextCursor: null });
  });

  it.each([
    { since: -1 },
    { since: '' },
    { since: 2 ** 31 },
    { since: 1, before: 5 },
    { cursor: 'next' },
    { limit: 0 },
    { limit: 101 },
  ])('refuses %j', async (query) => {
    await expect(reader.get(path, query)).rejects.toMatchObject({ status: 400 });
  });
});

it('gives every message once to a reader who polls `since` beside eight writers', async () => {
  const { community, chatId, reader } = await createChat();
  const writers = await Promise.all(numbersFrom(1, 8).map(() => createMember(community)));

  const writing = Promise.all(writers.map((writer) => sayMany(writer, chatId, 25)));
  const seen = [];
  while (seen.at(-1) !== 200) {
    seen.push(...seqsOf(await reader.listMessages(chatId, { since: seen.at(-1) ?? 0 })));
  }
  await writing;

  expect(seen).toEqual(numbersFrom(1, 200));
});
