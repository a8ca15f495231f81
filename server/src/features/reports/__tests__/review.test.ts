import {
  buildDocument,
  createCommunity,
  createDirectChat,
  createHang,
  createMember,
  createUser,
  eventsDuring,
} from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';

await useTestServer();

async function createReportedMessage() {
  const { community, admin } = await createCommunity();
  const reporter = await createMember(community);
  const target = await createMember(community);
  const attachment = await target.upload('Offer.txt', buildDocument('txt'));
  const socket = await target.connect();
  const { message } = await socket.send({ chatId: community.chatId, text: 'Buy now', attachment });
  const report = await reporter.report({ targetUserId: target.id, messageId: message.id });
  return { community, admin, reporter, target, message, report };
}

function reportsFor(admin, community) {
  return admin.list(`/communities/${community.id}/reports`);
}

function resolve(admin, report, choices = undefined) {
  return admin.call('POST', `/reports/${report.id}/resolve`, choices);
}

describe('the report form', () => {
  it.each([
    ['admins', 'second'],
    ['operator', 'admin'],
  ])('learns that the %s will read a report', async (audience, target) => {
    const setup = await createDirectChat();
    const subject = { targetUserId: setup[target].id, communityId: setup.community.id };

    expect(await setup.first.get('/reports/audience', subject)).toEqual({ audience });
  });

  it('does not give away whether someone who blocked me is going to a hang', async () => {
    const { hang, admin: blocked, host, community } = await createHang();
    const blocker = await createUser();
    await blocker.block(blocked.id);
    const subject = { targetUserId: blocker.id, hangId: hang.id };
    const whileAway = await blocked.get('/reports/audience', subject);

    await blocker.joinCommunity(community.id);
    await blocker.askToJoin(hang.id);
    await host.decide(hang.id, blocker.id, 'approve');

    expect(await blocked.get('/reports/audience', subject)).toEqual(whileAway);
  });
});

describe('an admin', () => {
  it('never sees who made a report', async () => {
    const { community, admin, reporter, report } = await createReportedMessage();

    const reply = JSON.stringify(await reportsFor(admin, community));

    expect(reply).toContain(report.id);
    expect(reply).not.toMatch(new RegExp(`${reporter.id}|${reporter.name}`));
  });

  it('never sees a report about themselves', async () => {
    const { community, admin, target } = await createReportedMessage();

    await admin.setRole(community.id, target.id, 'admin');

    expect(await reportsFor(target, community)).toEqual([]);
  });

  it('cannot resolve a report about themselves', async () => {
    const { community, admin, target, report } = await createReportedMessage();
    await admin.setRole(community.id, target.id, 'admin');

    await expect(resolve(target, report)).rejects.toMatchObject({ status: 404 });
  });

  it('of another community cannot resolve a report', async () => {
    const { reporter, report } = await createReportedMessage();
    await createCommunity({ admin: reporter });

    await expect(resolve(reporter, report)).rejects.toMatchObject({ status: 403 });
  });

  it('can resolve a report and leave its message', async () => {
    const { community, admin, message, report } = await createReportedMessage();

    await resolve(admin, report);

    expect(await reportsFor(admin, community)).toMatchObject([{ status: 'resolved' }]);
    expect(await admin.listMessages(community.chatId)).toEqual([message]);
  });
});

describe('a hidden message', () => {
  async function createHiddenMessage() {
    const setup = await createReportedMessage();
    await resolve(setup.admin, setup.report, { hideMessage: true });
    return setup;
  }

  it('leaves the chat', async () => {
    const { community, reporter } = await createHiddenMessage();

    expect(await reporter.listMessages(community.chatId)).toEqual([]);
  });

  it('is no longer a preview, nor unread', async () => {
    const { reporter } = await createHiddenMessage();

    expect(await reporter.list('/chats')).toMatchObject([{ lastMessage: null, unreadCount: 0 }]);
  });

  it('takes its file with it', async () => {
    const { reporter, message } = await createHiddenMessage();

    await expect(reporter.get(`/files/${message.attachment.key}`)).rejects.toMatchObject({
      status: 404,
    });
  });

  it('stays in the report as a copy', async () => {
    const { community, admin } = await createHiddenMessage();

    expect(await reportsFor(admin, community)).toMatchObject([
      { message: { text: 'Buy now', fileName: 'Offer.txt' } },
    ]);
  });

  it('is noted on the report, which still offers to remove the member', async () => {
    const { community, admin } = await createHiddenMessage();

    expect(await reportsFor(admin, community)).toMatchObject([
      {
        actionsTaken: { messageHidden: true, memberRemoved: false },
        can: { hideMessage: false, removeMember: true },
      },
    ]);
  });

  it('refreshes chats that are open', async () => {
    const { community, admin, reporter, report } = await createReportedMessage();

    const events = await eventsDuring(reporter, () =>
      resolve(admin, report, { hideMessage: true }),
    );

    expect(events).toMatchObject([
      { event: 'chat:changed', payload: { chatId: community.chatId } },
    ]);
  });
});

describe('a member who has blocked the admin', () => {
  async function createBlockingMember() {
    const { community, admin } = await createCommunity();
    const member = await createMember(community);
    await member.block(admin.id);
    return { community, admin, member };
  }

  it('can be reported and reviewed', async () => {
    const { community, admin, member } = await createBlockingMember();
    const reporter = await createMember(community);
    const message = await member.say(community.chatId, 'Buy now');

    await reporter.report({ targetUserId: member.id, messageId: message.id });

    expect(await reportsFor(admin, community)).toMatchObject([
      {
        target: { displayName: member.name },
        message: { text: 'Buy now' },
        can: { hideMessage: true, removeMember: true },
      },
    ]);
  });

  it('shows in the member list for moderation', async () => {
    const { community, admin, member } = await createBlockingMember();

    const members = await admin.list(`/communities/${community.id}/members`, { moderation: true });

    expect(members.map(({ id }) => id)).toContain(member.id);
  });

  it('can be removed', async () => {
    const { community, admin, member } = await createBlockingMember();

    await admin.removeMember(community.id, member.id);

    expect(await member.getCommunity(community.id)).toMatchObject({ myStatus: 'removed' });
  });
});

it('does not show someone who blocked me when I report them in a community of my own', async () => {
  const { community, admin: blocked } = await createCommunity();
  const blocker = await createUser();
  await blocker.block(blocked.id);

  await blocked.report({ targetUserId: blocker.id, communityId: community.id });

  expect(await reportsFor(blocked, community)).toMatchObject([
    { target: { displayName: 'Unavailable', photoUrl: null } },
  ]);
});
