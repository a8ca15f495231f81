import { createDirectChat, eventsDuring, sendDocument } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { beforeAll, describe, expect, it } from 'vitest';
import { deleteMessage, listPins, pin, unpin } from './actions';
import { createChatOfEachKind } from './chatOfEachKind';
import { sayMany } from './sayMany';

await useTestServer();

describe.each(['PUT', 'DELETE'])('%s /messages/:id/pin', (method) => {
  let people, chats;

  beforeAll(async () => {
    ({ people, chats } = await createChatOfEachKind());
  });

  it.each([
    ['admin', 'community', 200],
    ['host', 'hang', 200],
    ['sender', 'direct', 200],
    ['reader', 'direct', 200],
    ['sender', 'community', 403],
    ['host', 'community', 403],
    ['sender', 'hang', 403],
    ['admin', 'hang', 404],
    ['admin', 'direct', 404],
  ])('answers the %s in a %s chat with %i', async (who, kind, status) => {
    const { id } = await people.sender.say(chats[kind], 'Door code');

    expect((await people[who].fetch(method, `/messages/${id}/pin`)).status).toBe(status);
  });
});

async function createMessages(count: number) {
  const setup = await createDirectChat();
  const acks = await sayMany(setup.first, setup.chatId, count);
  return { ...setup, messages: acks.map(({ message }) => message) };
}

describe("a chat's pins", () => {
  it('are listed for its readers, the latest pin first', async () => {
    const { first, second, chatId, messages } = await createMessages(3);

    await pin(first, messages[2]);
    await pin(first, messages[0]);

    expect(await listPins(second, chatId)).toEqual([messages[0], messages[2]]);
  });

  it('are closed to anyone else', async () => {
    const { admin, chatId } = await createDirectChat();

    await expect(listPins(admin, chatId)).rejects.toMatchObject({ status: 404 });
  });

  it('lose a message that is unpinned', async () => {
    const { first, second, messages } = await createMessages(1);
    await pin(first, messages[0]);

    expect(await unpin(second, messages[0])).toEqual({ items: [], nextCursor: null });
  });

  it('stop at ten, though twelve are pinned at once', async () => {
    const { first, second, messages } = await createMessages(12);

    const results = await Promise.allSettled(
      messages.map((message, index) => pin(index % 2 ? first : second, message)),
    );

    const refused = {
      reason: { status: 409, message: 'A chat can have 10 pins. Unpin one first' },
    };
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([refused, refused]);
  });

  it('take a repeat of the tenth pin', async () => {
    const { first, messages } = await createMessages(10);
    for (const message of messages) await pin(first, message);

    expect((await pin(first, messages[9])).items).toHaveLength(10);
  });

  it('take no deleted message', async () => {
    const { first, messages } = await createMessages(1);
    await deleteMessage(first, messages[0]);

    await expect(pin(first, messages[0])).rejects.toMatchObject({ status: 409 });
  });

  it('leave out what a blocked person wrote', async () => {
    const { community, admin, first, second } = await createDirectChat();
    await pin(admin, await first.say(community.chatId, 'Door code'));

    await second.block(first.id);

    expect(await listPins(second, community.chatId)).toEqual([]);
  });

  it('keep what a blocked person wrote for an admin to unpin, emptied', async () => {
    const { community, admin, first } = await createDirectChat();
    const message = await first.say(community.chatId, 'Door code');
    const file = await sendDocument(first, community.chatId, 'Rules.pdf');
    await pin(admin, message);
    await pin(admin, file);

    await first.block(admin.id);

    const emptied = { sender: { displayName: 'Unavailable' }, text: null, attachment: null };
    expect(await listPins(admin, community.chatId)).toMatchObject([
      { id: file.id, ...emptied },
      { id: message.id, ...emptied },
    ]);
  });

  it('are announced to its readers when they change', async () => {
    const { first, second, chatId, messages } = await createMessages(1);

    expect(await eventsDuring(second, () => pin(first, messages[0]))).toEqual([
      { event: 'pins:changed', payload: { chatId } },
    ]);
  });
});
