import { createCommunity, createMember, createUser, postHang } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';

const server = await useTestServer();

async function createCommunityWithMember() {
  const setup = await createCommunity();
  return { ...setup, member: await createMember(setup.community) };
}

async function mailTo(person) {
  await server.settled();
  return server.mailbox.to(person.email);
}

describe('"Tell me about new hangs"', () => {
  function setSwitch(person, community, newHangs) {
    return person.call('PUT', `/communities/${community.id}/notifications`, { newHangs });
  }

  it('starts on', async () => {
    const { community, member } = await createCommunityWithMember();

    expect(await member.getCommunity(community.id)).toMatchObject({ notifyNewHangs: true });
  });

  it('is switched off for one community only', async () => {
    const { community, member } = await createCommunityWithMember();
    await createCommunity({ admin: member, name: 'Zinc Gym' });

    await setSwitch(member, community, false);

    expect(await member.list('/communities')).toMatchObject([
      { name: 'Maple Court', notifyNewHangs: false },
      { name: 'Zinc Gym', notifyNewHangs: true },
    ]);
  });

  it('keeps a new hang out of Updates while it is off', async () => {
    const { community, admin, member } = await createCommunityWithMember();
    await setSwitch(member, community, false);

    await postHang(admin, community);

    await server.settled();
    expect(await member.list('/updates')).toEqual([]);
  });

  it('is refused to an outsider', async () => {
    const { community } = await createCommunity();

    await expect(setSwitch(await createUser(), community, true)).rejects.toMatchObject({
      status: 403,
    });
  });
});

describe('a join', () => {
  async function returnAfterRemoval({ community, admin, member }) {
    await admin.removeMember(community.id, member.id);
    await member.redeemInvite((await admin.createInvite(community.id)).code);
  }

  it('is an Update for admins', async () => {
    const { community, admin, member } = await createCommunityWithMember();

    expect(await admin.list('/updates')).toMatchObject([
      { kind: 'member_joined', communityId: community.id, actor: { id: member.id } },
    ]);
  });

  it('is no Update for other members', async () => {
    const { community, member } = await createCommunityWithMember();

    await createMember(community);

    expect(await member.list('/updates')).toEqual([]);
  });

  it('is not e-mailed', async () => {
    const { admin } = await createCommunityWithMember();

    expect(await mailTo(admin)).toEqual([]);
  });

  it('is e-mailed when a removed person returns', async () => {
    const setup = await createCommunityWithMember();

    await returnAfterRemoval(setup);

    expect(await mailTo(setup.admin)).toMatchObject([
      { text: expect.stringContaining(setup.member.name) },
    ]);
  });

  it('is e-mailed also when the removed person has blocked the admin', async () => {
    const setup = await createCommunityWithMember();
    await setup.member.block(setup.admin.id);

    await returnAfterRemoval(setup);

    expect(await mailTo(setup.admin)).toHaveLength(1);
  });
});

it('tells a removed member, without naming the admin', async () => {
  const { community, admin, member } = await createCommunityWithMember();

  await admin.removeMember(community.id, member.id);

  expect(await member.list('/updates')).toMatchObject([
    { kind: 'removed_from_community', communityId: community.id, actor: null },
  ]);
});

describe('a new admin', () => {
  it('is told once, though promoted twice', async () => {
    const { community, admin, member } = await createCommunityWithMember();

    await admin.setRole(community.id, member.id, 'admin');
    await admin.setRole(community.id, member.id, 'admin');

    expect(await member.list('/updates')).toMatchObject([{ kind: 'made_admin' }]);
  });

  it('is told when they replace a deleted account', async () => {
    const { admin, member } = await createCommunityWithMember();

    await admin.deleteAccount();

    expect(await member.list('/updates')).toMatchObject([{ kind: 'made_admin' }]);
  });
});
