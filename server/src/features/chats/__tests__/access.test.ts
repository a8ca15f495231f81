import { DAY_MS } from '@stoopside/contract';
import { createDirectChat, createHangWithChat, eventsDuring } from '@stoopside/dev/testing';
import { downloadStatus, sendDocument } from '@stoopside/dev/testing/factories/files';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';

const server = await useTestServer();

describe("the chat of last week's hang, after a guest blocks its host", () => {
  async function blockHostLater() {
    const { host, guests, chatId } = await createHangWithChat();
    const [blocker, otherGuest] = guests;
    const file = await sendDocument(otherGuest, chatId);
    server.clock.advance(7 * DAY_MS);
    await blocker.block(host.id);
    return { host, blocker, otherGuest, chatId, file };
  }

  it("leaves the guest's list", async () => {
    const { blocker } = await blockHostLater();

    expect(await blocker.list('/chats')).toMatchObject([{ kind: 'community' }]);
  });

  it("keeps other guests' files from them", async () => {
    const { blocker, file } = await blockHostLater();

    expect(await downloadStatus(blocker, file.attachment)).toBe(404);
  });

  it('sends them no new message', async () => {
    const { blocker, otherGuest, chatId } = await blockHostLater();

    expect(await eventsDuring(blocker, () => otherGuest.say(chatId, 'Again?'))).toEqual([]);
  });

  it('stays open to the host', async () => {
    const { host, chatId, file } = await blockHostLater();

    expect(await host.listMessages(chatId)).toEqual([file]);
  });

  it('comes back when the block ends', async () => {
    const { host, blocker, chatId, file } = await blockHostLater();

    await blocker.call('DELETE', `/blocks/${host.id}`);

    expect(await blocker.listMessages(chatId)).toEqual([file]);
  });
});

describe('a direct chat', () => {
  describe.each([
    ['has deleted their account', ({ second }) => second.deleteAccount()],
    ['is no longer connected', ({ second, community }) => second.leaveCommunity(community.id)],
  ])('with someone who %s', (_what, part) => {
    async function createPartedChat() {
      const setup = await createDirectChat();
      const message = await setup.first.say(setup.chatId, 'Hello');
      await part(setup);
      return { ...setup, message };
    }

    it('stays readable', async () => {
      const { first, chatId, message } = await createPartedChat();

      expect(await first.listMessages(chatId)).toEqual([message]);
    });

    it('says that nothing can be sent', async () => {
      const { first, chatId } = await createPartedChat();

      expect(await first.get(`/chats/${chatId}`)).toMatchObject({ can: { send: false } });
    });

    it('refuses a message', async () => {
      const { first, chatId } = await createPartedChat();
      const socket = await first.connect();

      expect(await socket.send({ chatId, text: 'Still there?' })).toMatchObject({ ok: false });
    });
  });

  it('allows nothing while a block lasts', async () => {
    const { first, second, chatId } = await createDirectChat();

    await second.block(first.id);

    expect((await first.get(`/chats/${chatId}`)).can).toEqual({
      send: false,
      pin: false,
      deleteAny: false,
    });
  });
});

it.each([
  ['an admin', true, ({ admin, community }) => [admin, community.chatId]],
  ['a member', false, ({ host, community }) => [host, community.chatId]],
  ['a host', true, ({ host, chatId }) => [host, chatId]],
  ['a guest', false, ({ guests, chatId }) => [guests[0], chatId]],
])('tells %s whether they moderate their chat: %s', async (_who, moderates, pick) => {
  const [person, chatId] = pick(await createHangWithChat());

  expect((await person.get(`/chats/${chatId}`)).can).toEqual({
    send: true,
    pin: moderates,
    deleteAny: moderates,
  });
});

describe('a new name', () => {
  it('is announced in the chats that show it, and in no other', async () => {
    const { first, second, chatId } = await createDirectChat();

    const events = await eventsDuring(second, () => first.changeAccount({ displayName: 'Maya' }));

    expect(events.filter(({ event }) => event === 'chat:changed')).toMatchObject([
      { payload: { chatId } },
    ]);
  });

  it('raises the revision of a chat that its owner wrote in and has left', async () => {
    const { community, first, second } = await createDirectChat();
    await first.say(community.chatId, 'Goodbye');
    await first.leaveCommunity(community.id);

    await first.changeAccount({ displayName: 'Maya' });

    expect(await second.get(`/chats/${community.chatId}`)).toMatchObject({ revision: 1 });
  });
});
