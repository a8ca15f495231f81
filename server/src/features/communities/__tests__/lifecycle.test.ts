import { randomUUID } from 'node:crypto';
import {
  buildDocument,
  createCommunity,
  createHangWithChat,
  createMember,
  createUser,
  emptyPlace,
  eventsDuring,
} from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';

await useTestServer();

async function createCommunityWithTwoAdmins() {
  const { community, admin: first } = await createCommunity();
  const second = await createMember(community);
  await first.setRole(community.id, second.id, 'admin');
  return { community, first, second };
}

describe('creating a community', () => {
  it('makes the creator its first admin', async () => {
    const { community } = await createCommunity();

    expect(community).toMatchObject({ myRole: 'admin', memberCount: 1 });
  });

  it('gives it a radius of 150 m by default', async () => {
    const { community } = await createCommunity();

    expect(community.radiusM).toBe(150);
  });

  it.each([
    { name: 'B2' },
    { name: '🏠'.repeat(60) },
    { name: "$1 O'Neil; --" },
    { radiusM: 50 },
    { radiusM: 500 },
  ])('accepts %j', async (fields) => {
    const { community } = await createCommunity(fields);

    expect(community).toMatchObject(fields);
  });

  it.each([
    ['name', ' B '],
    ['name', 'b'.repeat(61)],
    ['radiusM', 49],
    ['radiusM', 501],
    ['lat', 90.1],
    ['lng', -180.1],
    ['placeType', 'castle'],
    ['joinPolicy', 'secret'],
  ])('refuses a %s of %j, and names the field', async (field, value) => {
    await expect(createCommunity({ [field]: value })).rejects.toMatchObject({
      status: 400,
      fields: { [field]: expect.any(String) },
    });
  });

  it('makes one community when it is sent four times at once with one clientId', async () => {
    const fields = { admin: await createUser(), clientId: randomUUID() };

    const replies = await Promise.all([1, 2, 3, 4].map(() => createCommunity(fields)));

    const ids = new Set(replies.map(({ community }) => community.id));
    expect((await fields.admin.list('/communities')).map(({ id }) => id)).toEqual([...ids]);
  });

  it("returns nothing of another person's for their clientId", async () => {
    const clientId = randomUUID();
    await createCommunity({ clientId, name: 'Theirs' });

    const { community } = await createCommunity({ clientId, name: 'Mine' });

    expect(community.name).toBe('Mine');
  });

  it("refuses one person's 21st in an hour", async () => {
    const admin = await createUser();
    for (let made = 0; made < 20; made += 1) await createCommunity({ admin });

    await expect(createCommunity({ admin })).rejects.toMatchObject({ status: 429 });
  });

  it('answers a repeat of their 20th', async () => {
    const admin = await createUser();
    for (let made = 0; made < 19; made += 1) await createCommunity({ admin });
    const fields = { admin, clientId: randomUUID() };
    const first = await createCommunity(fields);

    const repeat = await createCommunity(fields);

    expect(repeat.community).toEqual(first.community);
  });
});

describe('admins', () => {
  it('change only the fields that they send', async () => {
    const { community, admin } = await createCommunity({ radiusM: 300 });
    const changes = { name: 'Birch House', ...emptyPlace() };

    const edited = await admin.call('PATCH', `/communities/${community.id}`, changes);

    expect(edited).toEqual({ ...community, ...changes });
  });

  it.each([
    ['PATCH', '', { name: 'Mine now' }],
    ['DELETE', '', undefined],
    ['PATCH', '/members/:admin', { role: 'member' }],
    ['DELETE', '/members/:admin', undefined],
    ['GET', '/members?moderation=true', undefined],
    ['GET', '/invites', undefined],
    ['POST', '/invites', {}],
    ['GET', '/reports', undefined],
  ])('alone may %s /communities/:id%s', async (method, rest, body) => {
    const { community, admin } = await createCommunity();
    const member = await createMember(community);
    const path = `/communities/${community.id}${rest.replace(':admin', admin.id)}`;

    await expect(member.call(method, path, body)).rejects.toMatchObject({ status: 403 });
  });

  it('cannot promote someone who has left', async () => {
    const { community, admin } = await createCommunity();
    const member = await createMember(community);
    await member.leaveCommunity(community.id);

    await expect(admin.setRole(community.id, member.id, 'admin')).rejects.toMatchObject({
      status: 404,
    });
  });

  it('come back as plain members after leaving', async () => {
    const { community, first } = await createCommunityWithTwoAdmins();
    await first.leaveCommunity(community.id);

    expect(await first.joinCommunity(community.id)).toMatchObject({ myRole: 'member' });
  });
});

describe('the last admin', () => {
  it('cannot leave', async () => {
    const { community, admin } = await createCommunity();
    await createMember(community);

    await expect(admin.leaveCommunity(community.id)).rejects.toMatchObject({ status: 409 });
  });

  it('is told to delete the community when nobody else is in it', async () => {
    const { community, admin } = await createCommunity();

    await expect(admin.leaveCommunity(community.id)).rejects.toThrow('Delete the community');
  });

  it('cannot step down', async () => {
    const { community, admin } = await createCommunity();

    await expect(admin.setRole(community.id, admin.id, 'member')).rejects.toMatchObject({
      status: 409,
    });
  });

  it.each([
    ['leave', (id, admin) => admin.leaveCommunity(id)],
    ['step down', (id, admin) => admin.setRole(id, admin.id, 'member')],
    ['remove each other', (id, admin, other) => admin.removeMember(id, other.id)],
  ])('remains when two admins %s at once', async (_what, act) => {
    const { community, first, second } = await createCommunityWithTwoAdmins();
    const member = await createMember(community);

    await Promise.allSettled([act(community.id, first, second), act(community.id, second, first)]);

    const members = await member.list(`/communities/${community.id}/members`);
    expect(members.filter(({ role }) => role === 'admin')).toHaveLength(1);
  });
});

describe('deleting a community', () => {
  async function createHangInDesertedCommunity() {
    const setup = await createHangWithChat();
    for (const member of [setup.host, ...setup.guests]) {
      await member.leaveCommunity(setup.community.id);
    }
    return setup;
  }

  it('is refused while it has other members', async () => {
    const { community, admin } = await createCommunity();
    await createMember(community);

    await expect(admin.call('DELETE', `/communities/${community.id}`)).rejects.toMatchObject({
      status: 409,
    });
  });

  it('takes it off the map', async () => {
    const { community, admin } = await createCommunity();
    const { lat, lng } = community;

    await admin.call('DELETE', `/communities/${community.id}`);

    expect(
      await admin.list('/communities/map', { north: lat, south: lat, east: lng, west: lng }),
    ).toEqual([]);
  });

  it('ends its invite links', async () => {
    const { community, admin } = await createCommunity();
    const { code } = await admin.createInvite(community.id);

    await admin.call('DELETE', `/communities/${community.id}`);

    await expect(admin.redeemInvite(code)).rejects.toThrow('Invite no longer valid');
  });

  it("tells the admin's other phones", async () => {
    const { community, admin } = await createCommunity();

    const events = await eventsDuring(admin, () =>
      admin.call('DELETE', `/communities/${community.id}`),
    );

    expect(events).toContainEqual({ event: 'access:changed' });
  });

  it('cancels its upcoming hangs', async () => {
    const { community, admin, hang, host } = await createHangInDesertedCommunity();

    await admin.call('DELETE', `/communities/${community.id}`);

    expect(await host.getHang(hang.id)).toMatchObject({ status: 'cancelled' });
  });

  it('leaves guests their hang chats and files', async () => {
    const { community, admin, host, guests, chatId } = await createHangInDesertedCommunity();
    await host.say(chatId, await host.upload('Plan.txt', buildDocument('txt', 'Bring cups')));

    await admin.call('DELETE', `/communities/${community.id}`);

    const [{ attachment }] = await guests[0].listMessages(chatId);
    const download = await guests[0].fetch('GET', `/files/${attachment.key}`);
    expect(await download.text()).toBe('Bring cups');
  });
});
