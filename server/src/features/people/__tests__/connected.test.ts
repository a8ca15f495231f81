import type { Chat } from '@stoopside/contract';
import {
  createCommunity,
  createDirectChat,
  createFullHang,
  createHang,
  createMember,
  postHang,
  type TestUser,
} from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import {
  addOutsideAsker,
  addOutsideGuest,
  goToExpiry,
  goToStart,
  idsOf,
} from '../../hangs/__tests__/setups';

await useTestServer();

const CONNECTED = { can: { message: true, addToCrew: true } };
const UNCONNECTED = { can: { message: false, addToCrew: false } };
const NOT_CONNECTED = { status: 403, code: 'not_connected' };

describe('someone who has left a community', () => {
  async function createLeaver() {
    const { community, admin } = await createCommunity();
    const leaver = await createMember(community);
    const friend = await createMember(community);
    await leaver.addToCrew(friend.id);
    await admin.addToCrew(leaver.id);
    await leaver.leaveCommunity(community.id);
    return { admin, leaver, friend, newcomer: await createMember(community) };
  }

  it('lists only those of its members who are in their Crew', async () => {
    const { leaver, friend } = await createLeaver();

    expect(idsOf(await leaver.list('/connections'))).toEqual([friend.id]);
  });

  it('cannot message a new member', async () => {
    const { leaver, newcomer } = await createLeaver();

    await expect(leaver.openDirectChat(newcomer.id)).rejects.toMatchObject(NOT_CONNECTED);
  });

  it('cannot add a former neighbour to their Crew any more', async () => {
    const { leaver, admin } = await createLeaver();

    await expect(leaver.addToCrew(admin.id)).rejects.toMatchObject(NOT_CONNECTED);
  });

  it('stays connected to a member who is in their Crew', async () => {
    const { leaver, friend } = await createLeaver();

    expect(await leaver.getProfile(friend.id)).toMatchObject(CONNECTED);
  });

  it("stays connected for a member who has them in that member's Crew", async () => {
    const { leaver, admin } = await createLeaver();

    expect(await admin.getProfile(leaver.id)).toMatchObject(CONNECTED);
  });

  it('gives a member no sign of being in their Crew', async () => {
    const { leaver, friend } = await createLeaver();

    expect(await friend.getProfile(leaver.id)).toMatchObject(UNCONNECTED);
  });

  it('still reads a direct chat from before', async () => {
    const { community, first, chatId } = await createDirectChat();
    await first.say(chatId, 'Hi');

    await first.leaveCommunity(community.id);

    expect(await first.listMessages(chatId)).toMatchObject([{ text: 'Hi' }]);
  });

  it('cannot go on writing to someone who never answered', async () => {
    const { community, first, chatId } = await createDirectChat();
    await first.say(chatId, 'Hi');

    await first.leaveCommunity(community.id);

    await expect(first.say(chatId, 'Hello?')).rejects.toThrow('once you share a community');
  });
});

describe('a connection', () => {
  it('ends with removal from the shared community', async () => {
    const { community, admin } = await createCommunity();
    const member = await createMember(community);

    await admin.removeMember(community.id, member.id);

    expect(await member.getProfile(admin.id)).toMatchObject(UNCONNECTED);
    expect(await admin.getProfile(member.id)).toMatchObject(UNCONNECTED);
  });

  it('is not kept alive by a Crew link', async () => {
    const { community, admin, first, second, chatId } = await createDirectChat();
    await first.addToCrew(second.id);

    await admin.removeMember(community.id, first.id);

    await expect(first.say(chatId, 'Hi')).rejects.toThrow('once you share a community or a hang');
  });

  it('comes from being written to, not from writing', async () => {
    const { community, admin, first, second, chatId } = await createDirectChat();
    await first.say(chatId, 'Hi');

    await admin.removeMember(community.id, first.id);

    expect(await second.getProfile(first.id)).toMatchObject(CONNECTED);
    expect(await first.getProfile(second.id)).toMatchObject(UNCONNECTED);
  });
});

describe('a seat that someone from nearby gave up', () => {
  it('after the start still connects both of them', async () => {
    const setup = await createHang();
    const visitor = await addOutsideGuest(setup);
    goToStart(setup.hang, 1);

    await visitor.leaveHang(setup.hang.id);

    expect(await setup.host.getProfile(visitor.id)).toMatchObject(CONNECTED);
    expect(await visitor.getProfile(setup.host.id)).toMatchObject(CONNECTED);
  });

  it('before the start connects nobody', async () => {
    const setup = await createHang();
    const visitor = await addOutsideGuest(setup);

    await visitor.leaveHang(setup.hang.id);

    expect(await visitor.getProfile(setup.host.id)).toMatchObject(UNCONNECTED);
  });
});

describe('a request from an outsider', async () => {
  const setup = await createHang();
  const asker = await addOutsideAsker(setup);

  it('lets the host message them, but not add them', async () => {
    const { can } = await setup.host.getProfile(asker.id);

    expect(can).toMatchObject({ message: true, addToCrew: false });
  });

  it('does not let them message the host', async () => {
    const opening = asker.openDirectChat(setup.host.id);

    await expect(opening).rejects.toMatchObject({ status: 403, code: 'not_connected' });
  });
});

describe('two guests from different communities, after their hang has expired,', async () => {
  const setup = await createHang({ guests: 1 });
  const [local] = setup.guests;
  const visitor = await addOutsideGuest(setup);
  await createCommunity({ admin: visitor });

  it('can add each other', async () => {
    goToExpiry(setup.hang);

    await local.addToCrew(visitor.id);
    await visitor.addToCrew(local.id);

    expect(idsOf(await local.list('/crew'))).toEqual([visitor.id]);
    expect(idsOf(await visitor.list('/crew'))).toEqual([local.id]);
  });

  it('can message each other', async () => {
    goToExpiry(setup.hang);
    const chat = await visitor.openDirectChat(local.id);

    await visitor.say(chat.id, 'Again?');
    await local.say(chat.id, 'Yes');

    expect(await visitor.listMessages(chat.id)).toMatchObject([
      { text: 'Again?' },
      { text: 'Yes' },
    ]);
  });
});

describe('a guest from outside the community may message the host', () => {
  it('with a seat', async () => {
    const setup = await createHang();
    const guest = await addOutsideGuest(setup);

    expect(await guest.openDirectChat(setup.host.id)).toMatchObject({ kind: 'direct' });
  });

  it('from the waitlist', async () => {
    const setup = await createFullHang();
    const guest = await addOutsideAsker(setup);
    await setup.host.decide(setup.hang.id, guest.id, 'waitlist');

    expect(await guest.openDirectChat(setup.host.id)).toMatchObject({ kind: 'direct' });
  });

  it('with an invitation', async () => {
    const { community, admin: host } = await createCommunity();
    const guest = await createMember(community);
    await host.addToCrew(guest.id);
    await guest.leaveCommunity(community.id);
    await host.inviteToHang((await postHang(host, community)).id, [guest.id]);

    expect(await guest.openDirectChat(host.id)).toMatchObject({ kind: 'direct' });
  });
});

describe('a direct chat', () => {
  async function directChatsOf(person: TestUser) {
    return (await person.list<Chat>('/chats')).filter((chat) => chat.kind === 'direct');
  }

  it('is one chat for two people who open it at the same moment', async () => {
    const { community, admin } = await createCommunity();
    const member = await createMember(community);

    const [mine, theirs] = await Promise.all([
      admin.openDirectChat(member.id),
      member.openDirectChat(admin.id),
    ]);

    expect(mine.id).toBe(theirs.id);
  });

  it('is listed for the other person from the first message on', async () => {
    const { first, second, chatId } = await createDirectChat();
    expect(await directChatsOf(second)).toEqual([]);

    await first.say(chatId, 'Hi');

    expect(idsOf(await directChatsOf(second))).toEqual([chatId]);
  });
});
