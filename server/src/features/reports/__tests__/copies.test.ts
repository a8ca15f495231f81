import { DAY_MS } from '@stoopside/contract';
import {
  createCommunity,
  createDirectChat,
  createHang,
  createMember,
  postHang,
} from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';

const server = await useTestServer();

function reportsFor(admin, community) {
  return admin.list(`/communities/${community.id}/reports`);
}

function reportMessage(reporter, message) {
  return reporter.report({ targetUserId: message.sender.id, messageId: message.id });
}

describe('a report from a hang', () => {
  it('shows its title and note as they were', async () => {
    const words = { title: 'Cheap pills', note: 'Bring cash' };
    const { community, admin, hang, host, guests } = await createHang({ guests: 1, ...words });
    await guests[0].report({ targetUserId: host.id, hangId: hang.id });

    await host.editHang(hang.id, { title: 'Coffee', note: null });

    expect(await reportsFor(admin, community)).toMatchObject([{ hang: words }]);
  });

  it('is no way for an uninvited admin to read a private hang', async () => {
    const { community, admin, first: host, second: guest } = await createDirectChat();
    const hang = await postHang(host, community, { inviteOnly: true, inviteeIds: [guest.id] });

    await admin.report({ targetUserId: host.id, hangId: hang.id, communityId: community.id });

    expect(await reportsFor(admin, community)).toMatchObject([{ hang: null }]);
  });
});

describe('a report of a deleted message', () => {
  it.each([
    [6, { text: 'Something nasty', fileName: null }],
    [8, null],
  ])('made %i days later has the copy %j', async (days, copy) => {
    const { community, admin, first: writer, second: reader } = await createDirectChat();
    const message = await writer.say(community.chatId, 'Something nasty');
    await writer.call('DELETE', `/messages/${message.id}`);
    server.clock.advance(days * DAY_MS);
    await server.runJobs();

    await reportMessage(reader, message);

    expect(await reportsFor(admin, community)).toMatchObject([
      { message: copy, can: { hideMessage: false } },
    ]);
  });
});

describe('a message from before someone joined a home', () => {
  async function createEarlierMessage() {
    const { community, admin } = await createCommunity({ placeType: 'apartment' });
    const writer = await createMember(community);
    const message = await writer.say(community.chatId, 'The door code is 4711');
    return { community, admin, message, newcomer: await createMember(community) };
  }

  it('cannot be reported by them', async () => {
    const { message, newcomer } = await createEarlierMessage();

    await expect(reportMessage(newcomer, message)).rejects.toMatchObject({ status: 404 });
  });

  it('can be reported by them while it is pinned', async () => {
    const { admin, message, newcomer } = await createEarlierMessage();

    await admin.call('PUT', `/messages/${message.id}/pin`);

    expect(await reportMessage(newcomer, message)).toMatchObject({ audience: 'admins' });
  });

  it('is left out of a report that they read as an admin', async () => {
    const { community, admin, message, newcomer } = await createEarlierMessage();
    await reportMessage(admin, message);

    await admin.setRole(community.id, newcomer.id, 'admin');

    expect(await reportsFor(newcomer, community)).toMatchObject([{ message: null }]);
  });
});
