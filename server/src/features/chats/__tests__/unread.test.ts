import {
  createCommunity,
  createDirectChat,
  createHangWithChat,
  createMember,
  eventsDuring,
} from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { sayMany } from './sayMany';

const server = await useTestServer();

describe('the unread count', () => {
  async function createThreeUnread() {
    const { community, admin: sender } = await createCommunity();
    const reader = await createMember(community);
    await sayMany(sender, community.chatId, 3);
    return { community, sender, reader, path: `/chats/${community.chatId}` };
  }

  it.each(['/chats', '/communities'])('shows in %s', async (list) => {
    const { reader } = await createThreeUnread();

    expect(await reader.list(list)).toMatchObject([{ unreadCount: 3 }]);
  });

  it("leaves out one's own messages", async () => {
    const { sender, path } = await createThreeUnread();

    expect(await sender.get(path)).toMatchObject({ unreadCount: 0 });
  });

  it('leaves out what was said before a member joined', async () => {
    const { community, path } = await createThreeUnread();

    const newcomer = await createMember(community);

    expect(await newcomer.get(path)).toMatchObject({ unreadCount: 0 });
  });

  it('counts from the furthest mark, whatever order the marks arrive in', async () => {
    const { reader, path } = await createThreeUnread();

    await reader.call('PUT', `${path}/read`, { seq: 2 });
    await reader.call('PUT', `${path}/read`, { seq: 1 });

    expect(await reader.get(path)).toMatchObject({ unreadCount: 1 });
  });

  it('is totalled over chats beyond the page', async () => {
    const { sender, reader } = await createThreeUnread();
    await sender.say((await sender.openDirectChat(reader.id)).id, 'Hello');

    expect(await reader.get('/chats', { limit: 1 })).toMatchObject({ unreadCount: 4 });
  });

  it.each([
    [3, 0],
    [1, 2],
  ])("after a mark at %i reaches the reader's other phone as %i", async (seq, unreadCount) => {
    const { community, reader, path } = await createThreeUnread();

    expect(await eventsDuring(reader, () => reader.call('PUT', `${path}/read`, { seq }))).toEqual([
      { event: 'chat:read', payload: { chatId: community.chatId, seq, unreadCount } },
    ]);
  });

  it('is not changed by muting', async () => {
    const { reader, path } = await createThreeUnread();
    await reader.call('PUT', `${path}/read`, { seq: 2 });

    expect(await reader.call('PUT', `${path}/mute`)).toMatchObject({ muted: true, unreadCount: 1 });
  });

  it('still counts new messages after a mark past the end', async () => {
    const { community, sender, reader, path } = await createThreeUnread();
    await reader.call('PUT', `${path}/read`, { seq: 999 });

    await sender.say(community.chatId, 'One more');

    expect(await reader.get(path)).toMatchObject({ unreadCount: 1 });
  });
});

describe('a push', () => {
  async function pushesTo(person) {
    await server.settled();
    return server.pushes.to(person.id).filter(({ kind }) => kind === 'message');
  }

  it('goes to the reader of a direct message, not its sender', async () => {
    const { first, second, chatId } = await createDirectChat();

    await first.say(chatId, 'Coffee?');

    expect(await pushesTo(second)).toEqual([
      { kind: 'message', chatId, title: first.name, body: 'Coffee?' },
    ]);
    expect(await pushesTo(first)).toEqual([]);
  });

  it('names the hang and the sender of a hang message', async () => {
    const { hang, host, guests, chatId } = await createHangWithChat();

    await host.say(chatId, 'Bring cups');

    expect(await pushesTo(guests[0])).toMatchObject([
      { title: hang.title, body: `${host.name}: Bring cups` },
    ]);
  });

  it('is not sent for a community message', async () => {
    const { community, first, second } = await createDirectChat();

    await first.say(community.chatId, 'Hello, all');

    expect(await pushesTo(second)).toEqual([]);
  });

  it('is not sent to someone who muted the chat', async () => {
    const { first, second, chatId } = await createDirectChat();
    await second.call('PUT', `/chats/${chatId}/mute`);

    await first.say(chatId, 'Coffee?');

    expect(await pushesTo(second)).toEqual([]);
  });

  it('is sent again once they unmute it', async () => {
    const { first, second, chatId } = await createDirectChat();
    await second.call('PUT', `/chats/${chatId}/mute`);
    await second.call('DELETE', `/chats/${chatId}/mute`);

    await first.say(chatId, 'Coffee?');

    expect(await pushesTo(second)).toHaveLength(1);
  });

  it('is not sent to someone who turned notifications off', async () => {
    const { first, second, chatId } = await createDirectChat();
    await second.changeAccount({ notificationsEnabled: false });

    await first.say(chatId, 'Coffee?');

    expect(await pushesTo(second)).toEqual([]);
  });
});
