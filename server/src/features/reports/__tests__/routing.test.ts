import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@stoopside/contract';
import {
  createCommunity,
  createDirectChat,
  createHangWithChat,
  createUser,
  createUsers,
  OPERATOR_EMAIL,
  postHang,
} from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

const server = await useTestServer();

async function operatorMailAbout(report) {
  await server.settled();
  return server.mailbox.to(OPERATOR_EMAIL).filter(({ text }) => text.includes(report.id));
}

function reportsFor(admin, community) {
  return admin.list(`/communities/${community.id}/reports`);
}

describe('a report goes to the admins alone when it is made', () => {
  it.each([
    ['in their community', ({ community }) => ({ communityId: community.id })],
    ['in one of its hangs', ({ hang }) => ({ hangId: hang.id })],
    [
      'in its chat',
      async ({ host, community }) => ({
        messageId: (await host.say(community.chatId, 'Buy now')).id,
      }),
    ],
    [
      "in a hang's chat",
      async ({ host, chatId }) => ({ messageId: (await host.say(chatId, 'Buy now')).id }),
    ],
  ])('%s', async (_where, locationIn) => {
    const setup = await createHangWithChat();

    const report = await setup.guests[0].report({
      targetUserId: setup.host.id,
      ...(await locationIn(setup)),
    });

    expect(await reportsFor(setup.admin, setup.community)).toMatchObject([{ id: report.id }]);
    expect(await operatorMailAbout(report)).toEqual([]);
  });

  it('in a private hang', async () => {
    const { community, admin, first: host, second: guest } = await createDirectChat();
    const hang = await postHang(host, community, { inviteOnly: true, inviteeIds: [guest.id] });

    const report = await guest.report({ targetUserId: host.id, hangId: hang.id });

    expect(await reportsFor(admin, community)).toMatchObject([{ id: report.id }]);
  });

  it('by a guest whom the host blocked after writing', async () => {
    const { host, guests, chatId } = await createHangWithChat();
    const message = await host.say(chatId, 'Something nasty');
    await host.block(guests[0].id);

    expect(await guests[0].report({ targetUserId: host.id, messageId: message.id })).toMatchObject({
      audience: 'admins',
    });
  });
});

describe('the operator is e-mailed a report', () => {
  it('that is made outside any community', async () => {
    const [reporter, target] = await createUsers(2);

    const report = await reporter.report({ targetUserId: target.id, text: 'A fake profile' });

    expect(await operatorMailAbout(report)).toMatchObject([
      { text: expect.stringContaining('A fake profile') },
    ]);
  });

  it('of a direct message, whatever community is named, and though its writer blocked first', async () => {
    const { community, first, second, chatId } = await createDirectChat();
    const message = await first.say(chatId, 'Something nasty');
    await first.block(second.id);

    const report = await second.report({
      targetUserId: first.id,
      messageId: message.id,
      communityId: community.id,
    });

    expect(await operatorMailAbout(report)).toMatchObject([
      { text: expect.stringContaining('Something nasty') },
    ]);
  });

  it('about the only admin', async () => {
    const { community, admin, first } = await createDirectChat();

    const report = await first.report({ targetUserId: admin.id, communityId: community.id });

    expect(await operatorMailAbout(report)).toHaveLength(1);
  });

  it('that names a community which the reporter never belonged to', async () => {
    const { community, first } = await createDirectChat();
    const stranger = await createUser();

    const report = await stranger.report({ targetUserId: first.id, communityId: community.id });

    expect(await operatorMailAbout(report)).toHaveLength(1);
  });

  it.each([
    ['leaves', (id, _admin, reader) => reader.leaveCommunity(id)],
    ['is demoted', (id, admin, reader) => admin.setRole(id, reader.id, 'member')],
    ['is removed', (id, admin, reader) => admin.removeMember(id, reader.id)],
  ])('once the last admin who could read it %s', async (_what, loseReader) => {
    const { community, admin, first: reader, second: reporter } = await createDirectChat();
    await admin.setRole(community.id, reader.id, 'admin');
    const report = await reporter.report({ targetUserId: admin.id, communityId: community.id });
    await server.settled();

    await loseReader(community.id, admin, reader);

    expect(await operatorMailAbout(report)).toHaveLength(1);
  });

  it('exactly once, when the mail server comes back', async () => {
    const [reporter, target] = await createUsers(2);
    server.mailbox.isDown = true;
    const report = await reporter.report({ targetUserId: target.id });
    await server.settled();

    server.mailbox.isDown = false;
    server.clock.advance(MINUTE_MS);
    await server.runJobs();
    await server.runJobs();

    expect(await operatorMailAbout(report)).toHaveLength(1);
  });

  it('though the mail server goes on rejecting an earlier one', async () => {
    const [reporter, target] = await createUsers(2);
    const send = server.mailbox.send.bind(server.mailbox);
    const spamFilter = vi
      .spyOn(server.mailbox, 'send')
      .mockImplementation((mail) =>
        mail.text.includes('cheap pills') ? Promise.reject(new Error('Spam')) : send(mail),
      );
    onTestFinished(() => spamFilter.mockRestore());
    await reporter.report({ targetUserId: target.id, text: 'They wrote: cheap pills' });
    await server.settled();

    const later = await reporter.report({ targetUserId: target.id });

    expect(await operatorMailAbout(later)).toHaveLength(1);
  });
});

describe('a report', () => {
  it('takes 500 characters of text', async () => {
    const [reporter, target] = await createUsers(2);

    expect(
      await reporter.report({ targetUserId: target.id, text: '🙁'.repeat(500) }),
    ).toMatchObject({ status: 'open' });
  });

  it.each([
    ['501 characters of text', { text: 'a'.repeat(501) }, 400],
    ['an unknown reason', { reason: 'rude' }, 400],
    ['an unknown person', { targetUserId: randomUUID() }, 404],
    ['an unknown message', { messageId: randomUUID() }, 404],
  ])('is refused with %s', async (_what, fields, status) => {
    const [reporter, target] = await createUsers(2);

    await expect(reporter.report({ targetUserId: target.id, ...fields })).rejects.toMatchObject({
      status,
    });
  });

  it('is refused about oneself', async () => {
    const reporter = await createUser();

    await expect(reporter.report({ targetUserId: reporter.id })).rejects.toMatchObject({
      status: 400,
    });
  });

  it("cannot pin one person's message on another", async () => {
    const { community, admin, first, second } = await createDirectChat();
    const message = await admin.say(community.chatId, 'Buy now');

    await expect(
      first.report({ targetUserId: second.id, messageId: message.id }),
    ).rejects.toMatchObject({ status: 400 });
  });

  it.each([
    [
      'direct',
      async () => {
        const { first, admin, chatId } = await createDirectChat();
        return [await first.say(chatId, 'Private'), admin];
      },
    ],
    [
      'hang',
      async () => {
        const { host, askers, chatId } = await createHangWithChat({ askers: 1 });
        return [await host.say(chatId, 'Private'), askers[0]];
      },
    ],
    [
      'community',
      async () => {
        const { community, admin } = await createCommunity();
        return [await admin.say(community.chatId, 'Private'), await createUser()];
      },
    ],
  ])(
    'cannot copy a message out of a %s chat that the reporter was never in',
    async (_kind, createMessage) => {
      const [message, outsider] = await createMessage();

      await expect(
        outsider.report({ targetUserId: message.sender.id, messageId: message.id }),
      ).rejects.toMatchObject({ status: 404 });
    },
  );

  it('is stored once when it is sent four times at once with one clientId', async () => {
    const { community, admin, first, second } = await createDirectChat();
    const fields = { targetUserId: second.id, communityId: community.id, clientId: randomUUID() };

    const [{ id }] = await Promise.all([1, 2, 3, 4].map(() => first.report(fields)));

    expect(await reportsFor(admin, community)).toMatchObject([{ id }]);
  });

  it("returns nothing of another person's for their clientId", async () => {
    const [first, second] = await createUsers(2);
    const clientId = randomUUID();
    const theirs = await first.report({ targetUserId: second.id, clientId });

    const mine = await second.report({ targetUserId: first.id, clientId });

    expect(mine.id).not.toBe(theirs.id);
  });

  it("is refused as one person's 31st in an hour", async () => {
    const { community, first, second } = await createDirectChat();
    const subject = { targetUserId: second.id, communityId: community.id };
    for (let made = 0; made < 30; made += 1) await first.report(subject);

    await expect(first.report(subject)).rejects.toMatchObject({ status: 429 });
  });

  it('is answered as a repeat of their 30th', async () => {
    const { community, first, second } = await createDirectChat();
    const subject = { targetUserId: second.id, communityId: community.id };
    for (let made = 0; made < 29; made += 1) await first.report(subject);
    const last = { ...subject, clientId: randomUUID() };
    const receipt = await first.report(last);

    expect(await first.report(last)).toEqual(receipt);
  });
});
