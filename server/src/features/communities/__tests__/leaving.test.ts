import { DAY_MS } from '@stoopside/contract';
import {
  buildDocument,
  createCommunity,
  createFullHang,
  createHang,
  createHangWithChat,
  createMember,
  createUser,
  eventsDuring,
} from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';

const server = await useTestServer();

async function createCommunityWithMember() {
  const setup = await createCommunity();
  return { ...setup, member: await createMember(setup.community) };
}

describe('someone who leaves', () => {
  async function createFormerMember() {
    const setup = await createCommunityWithMember();
    await setup.member.leaveCommunity(setup.community.id);
    return setup;
  }

  it('gives up the chat', async () => {
    const { community, member } = await createFormerMember();

    await expect(member.listMessages(community.chatId)).rejects.toMatchObject({ status: 404 });
  });

  it('gives up the member list', async () => {
    const { community, member } = await createFormerMember();

    await expect(member.get(`/communities/${community.id}/members`)).rejects.toMatchObject({
      status: 403,
    });
  });

  it('can come back by the map', async () => {
    const { community, member } = await createFormerMember();

    expect(await member.joinCommunity(community.id)).toMatchObject({ myStatus: 'active' });
  });

  it('can still be removed', async () => {
    const { community, admin, member } = await createFormerMember();

    await admin.removeMember(community.id, member.id);

    await expect(member.joinCommunity(community.id)).rejects.toMatchObject({ status: 403 });
  });

  it('keeps their seat in a hang, with its chat', async () => {
    const { community, guests, chatId } = await createHangWithChat();

    await guests[0].leaveCommunity(community.id);

    expect(await guests[0].say(chatId, 'Still coming')).toMatchObject({ seq: 1 });
  });
});

describe('a removed member', () => {
  async function createRemovedMember() {
    const { community, admin, member } = await createCommunityWithMember();
    const olderLink = await admin.createInvite(community.id);
    await admin.removeMember(community.id, member.id);
    return { community, admin, member, olderLink };
  }

  it('cannot read the chat', async () => {
    const { community, member } = await createRemovedMember();

    await expect(member.listMessages(community.chatId)).rejects.toMatchObject({ status: 404 });
  });

  it('cannot post in the chat', async () => {
    const { community, member } = await createRemovedMember();

    await expect(member.say(community.chatId, 'Hello?')).rejects.toThrow('do not have access');
  });

  it('hears no later message, though still connected', async () => {
    const { community, admin, member } = await createCommunityWithMember();

    const events = await eventsDuring(member, async () => {
      await admin.say(community.chatId, 'Before');
      await admin.removeMember(community.id, member.id);
      await admin.say(community.chatId, 'After');
    });

    expect(events.filter(({ event }) => event === 'message:new')).toMatchObject([
      { payload: { text: 'Before' } },
    ]);
  });

  it('is told that their access has changed', async () => {
    const { community, admin, member } = await createCommunityWithMember();

    const events = await eventsDuring(member, () => admin.removeMember(community.id, member.id));

    expect(events).toContainEqual({ event: 'access:changed' });
  });

  it.each(['map', 'place'])('cannot come back by %s', async (via) => {
    const { community, member } = await createRemovedMember();
    const { id, lat, lng } = community;

    await expect(member.joinCommunity(id, { via, lat, lng, accuracyM: 5 })).rejects.toThrow(
      'You were removed',
    );
  });

  it('cannot come back by an older link', async () => {
    const { member, olderLink } = await createRemovedMember();

    await expect(member.redeemInvite(olderLink.code)).rejects.toThrow('Invite no longer valid');
  });

  it('cannot undo the removal by leaving', async () => {
    const { community, member } = await createRemovedMember();

    await expect(member.leaveCommunity(community.id)).rejects.toMatchObject({ status: 403 });
  });

  it('comes back by a fresh link', async () => {
    const { community, admin, member } = await createRemovedMember();
    const { code } = await admin.createInvite(community.id);

    expect(await member.redeemInvite(code)).toMatchObject({ myStatus: 'active' });
  });
});

describe('a removal', () => {
  it("frees the person's seat in an upcoming hang", async () => {
    const { community, admin, hang, host, guests } = await createFullHang({ cap: 3 });

    await admin.removeMember(community.id, guests[0].id);

    expect(await host.getHang(hang.id)).toMatchObject({ status: 'open', joinedCount: 2 });
  });

  it('withdraws their open request', async () => {
    const { community, admin, hang, host, askers } = await createHang({ askers: 1 });

    await admin.removeMember(community.id, askers[0].id);

    expect(await host.getHang(hang.id)).toMatchObject({ requests: [] });
  });

  it('cancels a hang that they host', async () => {
    const { community, admin, hang, host, guests } = await createHang({ guests: 1 });

    await admin.removeMember(community.id, host.id);

    expect(await guests[0].getHang(hang.id)).toMatchObject({ status: 'cancelled' });
  });

  it('tells a guest of that cancellation, also one who has blocked the admin', async () => {
    const { community, admin, host, guests } = await createHang({ guests: 1 });
    await guests[0].block(admin.id);

    await admin.removeMember(community.id, host.id);

    const [latest] = await guests[0].list('/updates');
    expect(latest).toMatchObject({ kind: 'cancelled' });
  });

  it('leaves their seat in another community alone', async () => {
    const { hang, guests } = await createHang({ guests: 1 });
    const { community, admin } = await createCommunity();
    await guests[0].joinCommunity(community.id);

    await admin.removeMember(community.id, guests[0].id);

    expect(await guests[0].getHang(hang.id)).toMatchObject({ myState: 'joined' });
  });

  it('revokes the links that they made, and no others', async () => {
    const { community, admin, member } = await createCommunityWithMember();
    await admin.setRole(community.id, member.id, 'admin');
    const theirs = await member.createInvite(community.id);
    await admin.createInvite(community.id);

    await admin.removeMember(community.id, member.id);

    const links = await admin.list(`/communities/${community.id}/invites`);
    expect(links.filter(({ revoked }) => revoked)).toMatchObject([{ id: theirs.id }]);
  });

  it('ends access to the chat of a past hang', async () => {
    const { community, admin, guests, chatId } = await createHangWithChat();
    server.clock.advance(DAY_MS);

    await admin.removeMember(community.id, guests[0].id);

    await expect(guests[0].listMessages(chatId)).rejects.toMatchObject({ status: 404 });
  });

  it('ends access to the files of a past hang, their own too', async () => {
    const { community, admin, host, chatId } = await createHangWithChat();
    const file = await host.upload('Plan.txt', buildDocument('txt'));
    await host.say(chatId, file);
    server.clock.advance(DAY_MS);

    await admin.removeMember(community.id, host.id);

    await expect(host.get(`/files/${file.key}`)).rejects.toMatchObject({ status: 404 });
  });

  it('is refused for the admin themselves', async () => {
    const { community, admin } = await createCommunity();

    await expect(admin.removeMember(community.id, admin.id)).rejects.toMatchObject({ status: 409 });
  });

  it('is refused for someone who never belonged', async () => {
    const { community, admin } = await createCommunity();
    const stranger = await createUser();

    await expect(admin.removeMember(community.id, stranger.id)).rejects.toMatchObject({
      status: 404,
    });
  });
});
