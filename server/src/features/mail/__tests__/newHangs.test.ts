import { DAY_MS, HOUR_MS, MINUTE_MS } from '@stoopside/contract';
import { createCommunity, createHang, createMember, postHang } from '@stoopside/dev/testing';
import { letTimePass, mailCausedBy, mailTo, sendWaitingMail } from '@stoopside/dev/testing/mail';
import { useSmtpServer } from '@stoopside/dev/testing/smtp';
import { describe, expect, it } from 'vitest';
import { MailItem } from '../../../db/models';

const { server } = await useSmtpServer();

it('e-mails a hang that was posted for now', async () => {
  const { community, admin } = await createCommunity();
  const member = await createMember(community);

  await postHang(admin, community, { startsAt: server.clock.fromNow(-MINUTE_MS) });

  expect(await mailTo(member)).toHaveLength(1);
});

it('names the community of a new hang', async () => {
  const { host, admin } = await createHang({ title: 'Tea' });

  expect(await mailTo(admin)).toMatchObject([
    { subject: `Tea: ${host.name} posted a new hang in Maple Court` },
  ]);
});

describe('a person’s third new hang in a day', () => {
  async function postThreeHangs(startsInMs = 2 * HOUR_MS) {
    const { community, admin: host } = await createCommunity();
    const member = await createMember(community);
    const startsAt = server.clock.fromNow(startsInMs);
    const hangs = [];
    for (const title of ['First', 'Second', 'Third']) {
      hangs.push(await postHang(host, community, { title, startsAt }));
      await sendWaitingMail();
    }
    const chat = await host.openDirectChat(member.id);
    const readNextMail = () => mailCausedBy(() => host.say(chat.id, 'Hello'), member);
    return { community, host, member, chat, third: hangs[2], readNextMail };
  }

  it('causes no e-mail', async () => {
    const { member } = await postThreeHangs();

    expect(await mailTo(member)).toHaveLength(2);
  });

  it('rides along at the end of their next e-mail', async () => {
    const { readNextMail } = await postThreeHangs();

    expect(await readNextMail()).toMatch(/Hello.*Third/s);
  });

  it('does not ride along once it has started', async () => {
    const { readNextMail } = await postThreeHangs();

    await letTimePass(2 * HOUR_MS);

    expect(await readNextMail()).not.toContain('Third');
  });

  it('does not ride along once it is closed', async () => {
    const { host, third, readNextMail } = await postThreeHangs();

    await host.closeHang(third.id);

    expect(await readNextMail()).not.toContain('Third');
  });

  it('does not ride along once they have switched new hangs off', async () => {
    const { community, member, readNextMail } = await postThreeHangs();

    await member.call('PUT', `/communities/${community.id}/notifications`, { newHangs: false });

    expect(await readNextMail()).not.toContain('Third');
  });

  it('does not go alone when the message that it would ride with has been read', async () => {
    const { host, member, chat } = await postThreeHangs(3 * DAY_MS);
    await letTimePass(DAY_MS);
    async function writeAndRead() {
      const { seq } = await host.say(chat.id, 'Hello');
      await member.call('PUT', `/chats/${chat.id}/read`, { seq });
    }

    expect(await mailCausedBy(writeAndRead, member)).toBe('');
  });

  it('leaves the queue though they never get another e-mail', async () => {
    const { member } = await postThreeHangs();

    await letTimePass(91 * DAY_MS);

    expect(await MailItem.count({ where: { userId: member.id } })).toBe(0);
  });

  it('does not hold back the next day’s first', async () => {
    const { community, host, member } = await postThreeHangs();
    await letTimePass(DAY_MS);
    const post = () => postHang(host, community, { title: 'Fourth' });

    expect(await mailCausedBy(post, member)).toContain('Fourth');
  });
});
