import { randomUUID } from 'node:crypto';
import type { Chat } from '@stoopside/contract';
import { createCommunity, createDirectChat, createHang } from '@stoopside/dev/testing';
import { createMember, createUser, createUsers, type TestUser } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { addOutsideAsker, addOutsideGuest, goToExpiry, idsOf } from '../../hangs/__tests__/setups';

await useTestServer();

const CONNECTED = { can: { message: true, addToCrew: true } };
const UNCONNECTED = { can: { message: false, addToCrew: false } };

describe('a profile', () => {
  it('shows a stranger the name and bio, no e-mail, and only Report and Block', async () => {
    const [viewer, person] = await createUsers(2);
    await person.changeAccount({ bio: 'Third floor' });

    expect(await viewer.getProfile(person.id)).toEqual({
      id: person.id,
      displayName: person.name,
      photoUrl: null,
      bio: 'Third floor',
      inCrew: false,
      sharedCommunities: [],
      hangsTogether: 0,
      lastTogetherAt: null,
      can: { message: false, addToCrew: false, report: true, block: true },
    });
  });

  it('names only the communities that both are in now', async () => {
    const { community: shared, admin: person } = await createCommunity({ name: 'Shared' });
    const { community: former } = await createCommunity({ name: 'Former', admin: person });
    await createCommunity({ name: 'Theirs alone', admin: person });
    const viewer = await createMember(shared);
    await viewer.joinCommunity(former.id);
    await viewer.leaveCommunity(former.id);

    const { sharedCommunities } = await viewer.getProfile(person.id);

    expect(sharedCommunities).toEqual([{ id: shared.id, name: 'Shared' }]);
  });

  it('offers its owner no action', async () => {
    const { admin: me } = await createCommunity();

    expect(Object.values((await me.getProfile(me.id)).can)).not.toContain(true);
  });

  it.each([
    ['an unknown id', randomUUID()],
    ['something that is no id', 'nobody'],
  ])('is a 404 for %s', async (_name, id) => {
    const viewer = await createUser();

    await expect(viewer.getProfile(id)).rejects.toMatchObject({ status: 404 });
  });
});

describe('a connection', () => {
  it('outlasts leaving the shared community', async () => {
    const { community, admin } = await createCommunity();
    const member = await createMember(community);

    await member.leaveCommunity(community.id);

    expect(await member.getProfile(admin.id)).toMatchObject(CONNECTED);
    expect(await admin.getProfile(member.id)).toMatchObject(CONNECTED);
  });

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

describe('the list of my connections', async () => {
  const { community, admin: me } = await createCommunity();
  const zoe = await createMember(community, { name: 'Zoë' });
  const bea = await createMember(community, { name: 'Bea' });
  const ana = await createMember(community, { name: 'ana' });
  await me.addToCrew(zoe.id);

  it('has my Crew first, then the others by name', async () => {
    expect(idsOf(await me.list('/connections'))).toEqual([zoe.id, ana.id, bea.id]);
  });

  it('is searched without regard to case or accents', async () => {
    expect(idsOf(await me.list('/connections', { search: 'ZOE' }))).toEqual([zoe.id]);
  });

  it('takes a wildcard in a search as text', async () => {
    expect(await me.list('/connections', { search: '%' })).toEqual([]);
  });
});

describe("the connections who were a hang's guests", async () => {
  const { hang, host, guests } = await createHang({ guests: 2, askers: 1 });

  it('are, for its host, the people with a seat', async () => {
    expect(idsOf(await host.list('/connections', { guestsOf: hang.id }))).toEqual(idsOf(guests));
  });

  it('are nobody for anyone else, even a guest', async () => {
    expect(await guests[0].list('/connections', { guestsOf: hang.id })).toEqual([]);
  });
});
