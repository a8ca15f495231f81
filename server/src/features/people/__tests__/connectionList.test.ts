import { createCommunity, createHang, createMember } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { idsOf } from '../../hangs/__tests__/setups';
import { runCommand } from '../../operator/commandLine';

const server = await useTestServer();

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

  it.each(['%', '_', '\\'])('takes %s in a search as text', async (search) => {
    expect(await me.list('/connections', { search })).toEqual([]);
  });

  it.each([
    ["O'Neil", 'o’neil'],
    ['O’Neil', "o'neil"],
  ])('finds %s when searching for %s', async (name, search) => {
    const { community, admin } = await createCommunity();
    const oneil = await createMember(community, { name });

    expect(idsOf(await admin.list('/connections', { search }))).toEqual([oneil.id]);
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

describe('the connections who can be invited to a new hang in a community', async () => {
  const { community, admin: host } = await createCommunity();
  const { community: gym } = await createCommunity({ admin: host });
  const member = await createMember(community);
  const fromTheGym = await createMember(gym);
  const removed = await createMember(gym);
  await removed.joinCommunity(community.id);
  await host.removeMember(community.id, removed.id);

  it('are all but those whom it has removed', async () => {
    const offered = await host.list('/connections', { communityId: community.id });

    expect(idsOf(offered)).toEqual([member.id, fromTheGym.id]);
  });

  it('are nobody for someone who cannot post there', async () => {
    expect(await fromTheGym.list('/connections', { communityId: community.id })).toEqual([]);
  });
});

describe('the connections who can still be invited to a hang', () => {
  async function createDeclinedInvitations(count: number) {
    const { hang, host, admin: invitee } = await createHang();
    for (let sent = 0; sent < count; sent += 1) {
      await host.inviteToHang(hang.id, [invitee.id]);
      await invitee.leaveHang(hang.id);
    }
    return { hang, host, invitee };
  }

  it('include someone who said no once', async () => {
    const { hang, host, invitee } = await createDeclinedInvitations(1);

    expect(idsOf(await host.list('/connections', { hangId: hang.id }))).toEqual([invitee.id]);
  });

  it('leave out someone who is suspended', async () => {
    const { hang, host, admin } = await createHang();

    await runCommand(server.context, ['suspend', admin.id]);

    expect(await host.list('/connections', { hangId: hang.id })).toEqual([]);
  });

  it('leave out someone who was invited twice', async () => {
    const { hang, host } = await createDeclinedInvitations(2);

    expect(await host.list('/connections', { hangId: hang.id })).toEqual([]);
  });
});
