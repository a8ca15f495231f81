import { DAY_MS, HOUR_MS, MINUTE_MS } from '@stoopside/contract';
import { createCommunity, createMember, postHang } from '@stoopside/dev/testing';
import { letTimePass, mailCausedBy, mailTo, sendWaitingMail } from '@stoopside/dev/testing/mail';
import { useSmtpServer } from '@stoopside/dev/testing/smtp';
import { describe, expect, it } from 'vitest';

const { server } = await useSmtpServer();

it('e-mails a hang that was posted for now', async () => {
  const { community, admin } = await createCommunity();
  const member = await createMember(community);

  await postHang(admin, community, { startsAt: server.clock.fromNow(-MINUTE_MS) });

  expect(await mailTo(member)).toHaveLength(1);
});

describe('a person’s third new hang in a day', () => {
  async function postThreeHangs() {
    const { community, admin: host } = await createCommunity();
    const member = await createMember(community);
    const hangs = [];
    for (const title of ['First', 'Second', 'Third']) {
      hangs.push(await postHang(host, community, { title }));
      await sendWaitingMail();
    }
    const chat = await host.openDirectChat(member.id);
    const readNextMail = () => mailCausedBy(() => host.say(chat.id, 'Hello'), member);
    return { community, host, member, third: hangs[2], readNextMail };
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

  it('does not hold back the next day’s first', async () => {
    const { community, host, member } = await postThreeHangs();
    await letTimePass(DAY_MS);
    const post = () => postHang(host, community, { title: 'Fourth' });

    expect(await mailCausedBy(post, member)).toContain('Fourth');
  });
});
