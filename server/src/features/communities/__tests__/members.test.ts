import { DAY_MS } from '@stoopside/contract';
import { createCommunity, createMember, createUser } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';

const server = await useTestServer();

describe('the member list', () => {
  it('pages by name, whatever the case or accents', async () => {
    const { community, admin } = await createCommunity({
      admin: await createUser({ name: 'Zoe' }),
    });
    await createMember(community, { name: 'Émile' });
    await createMember(community, { name: 'ada' });
    const path = `/communities/${community.id}/members`;

    const first = await admin.get(path, { limit: 2 });
    const rest = await admin.list(path, { cursor: first.nextCursor });

    expect([...first.items, ...rest].map(({ displayName }) => displayName)).toEqual([
      'ada',
      'Émile',
      'Zoe',
    ]);
  });

  it('shows a name, photo and role, and nothing more', async () => {
    const { community, admin } = await createCommunity();

    expect(await admin.list(`/communities/${community.id}/members`)).toEqual([
      { id: admin.id, displayName: admin.name, photoUrl: null, role: 'admin' },
    ]);
  });

  it('is closed to outsiders', async () => {
    const { community } = await createCommunity();
    const outsider = await createUser();

    await expect(outsider.get(`/communities/${community.id}/members`)).rejects.toMatchObject({
      status: 403,
    });
  });
});

describe('searching the members', () => {
  it.each([
    ['zoe', 'Zoë Park'],
    ['o’neil', "Jo O'Neil"],
    ["o'neil", 'Jo O’Neil'],
    ['%', '100% Max'],
    ['$ap', 'A$AP Kim'],
  ])('for %s finds only %s', async (search, name) => {
    const { community, admin } = await createCommunity();
    await createMember(community, { name });

    expect(await admin.list(`/communities/${community.id}/members`, { search })).toMatchObject([
      { displayName: name },
    ]);
  });
});

describe("an admin's list of members", () => {
  it.each([
    ['map', (person, { id }) => person.joinCommunity(id)],
    [
      'place',
      (person, { id, lat, lng }) =>
        person.joinCommunity(id, { via: 'place', lat, lng, accuracyM: 5 }),
    ],
    [
      'link',
      async (person, { id }, admin) => person.redeemInvite((await admin.createInvite(id)).code),
    ],
  ])('says when someone joined by %s', async (joinedVia, join) => {
    const { community, admin } = await createCommunity();
    const person = await createUser({ name: 'Robin' });
    server.clock.freeze();

    await join(person, community, admin);

    expect(
      await admin.list(`/communities/${community.id}/members`, {
        moderation: true,
        search: 'Robin',
      }),
    ).toMatchObject([{ joinedVia, joinedAt: server.clock.fromNow(0) }]);
  });
});

describe('the list of former members', () => {
  async function createFormerMember() {
    const { community, admin } = await createCommunity();
    const member = await createMember(community);
    await member.leaveCommunity(community.id);
    return { community, admin, member, path: `/communities/${community.id}/former-members` };
  }

  it('says who left, and when', async () => {
    server.clock.freeze();
    const { admin, member, path } = await createFormerMember();

    expect(await admin.list(path)).toMatchObject([
      { id: member.id, leftAt: server.clock.fromNow(0) },
    ]);
  });

  it.each([
    ['30 days have passed', () => server.clock.advance(30 * DAY_MS)],
    ['they are back', ({ community, member }) => member.joinCommunity(community.id)],
    [
      'they are removed',
      ({ community, admin, member }) => admin.removeMember(community.id, member.id),
    ],
  ])('drops someone once %s', async (_when, change) => {
    const setup = await createFormerMember();

    await change(setup);

    expect(await setup.admin.list(setup.path)).toEqual([]);
  });

  it('is closed to plain members', async () => {
    const { community, path } = await createFormerMember();
    const member = await createMember(community);

    await expect(member.get(path)).rejects.toMatchObject({ status: 403 });
  });
});
