import { DAY_MS, type Attachment } from '@stoopside/contract';
import { buildDocument, createDirectChat, type TestUser } from '@stoopside/dev/testing';
import { downloadStatus, sendDocument } from '@stoopside/dev/testing/factories/files';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { listStoredFiles } from '../../../__tests__/storage';

const server = await useTestServer();

function copy(user: TestUser, { key }: Attachment) {
  return user.call<Attachment>('POST', `/files/${key}/copy`);
}

async function createSentFile() {
  const setup = await createDirectChat();
  return { ...setup, original: await sendDocument(setup.first, setup.chatId) };
}

async function createFileSentTwice() {
  const { first, community, original, ...rest } = await createSentFile();
  const again = await first.say(community.chatId, await copy(first, original.attachment));
  return { ...rest, first, original, again };
}

describe('a copy', () => {
  it('gives the same bytes to the readers of another chat', async () => {
    const { admin, again } = await createFileSentTwice();

    const response = await admin.fetch('GET', `/files/${again.attachment.key}`);

    expect(Buffer.from(await response.arrayBuffer())).toEqual(buildDocument('pdf'));
  });

  it('does not open the original to them', async () => {
    const { admin, original } = await createFileSentTwice();

    expect(await downloadStatus(admin, original.attachment)).toBe(404);
  });

  it('adds nothing to the disk', async () => {
    const { first, original } = await createSentFile();
    const before = await listStoredFiles();

    await copy(first, original.attachment);

    expect(await listStoredFiles()).toEqual(before);
  });

  it.each([
    ['second', 403],
    ['admin', 404],
  ])("of someone else's file is refused (%s: %i)", async (who, status) => {
    const setup = await createSentFile();

    await expect(copy(setup[who], setup.original.attachment)).rejects.toMatchObject({ status });
  });

  it('outlives the deletion of its original', async () => {
    const { first, original, again } = await createFileSentTwice();

    await first.call('DELETE', `/messages/${original.id}`);

    expect(await downloadStatus(first, again.attachment)).toBe(200);
  });

  it('that is never sent is swept without the bytes of its original', async () => {
    const { first, original } = await createSentFile();
    const unsent = await copy(first, original.attachment);

    server.clock.advance(DAY_MS);
    await server.runJobs();

    expect(await downloadStatus(first, unsent)).toBe(404);
    expect(await downloadStatus(first, original.attachment)).toBe(200);
  });

  it('that races the deletion of its original is refused or has its bytes', async () => {
    const { first, original } = await createSentFile();

    const [, ...copies] = await Promise.allSettled([
      first.call('DELETE', `/messages/${original.id}`),
      ...Array.from({ length: 5 }, () => copy(first, original.attachment)),
    ]);

    const wasCopied = copies.some(({ status }) => status === 'fulfilled');
    expect((await listStoredFiles()).includes(original.attachment.key)).toBe(wasCopied);
  });
});

it('erases the bytes when the last two copies are deleted at once', async () => {
  const { first, original, again } = await createFileSentTwice();

  await Promise.all([original, again].map(({ id }) => first.call('DELETE', `/messages/${id}`)));

  expect(await listStoredFiles()).not.toContain(original.attachment.key);
});

it('tells a phone which of its saved files it may still keep', async () => {
  const { admin, original, again } = await createFileSentTwice();
  const keys = [original.attachment.key, again.attachment.key, crypto.randomUUID()];

  expect(await admin.call('POST', '/files/available', { keys })).toEqual({
    keys: [again.attachment.key],
  });
});
