import { findAppLink } from '@stoopside/contract';
import { createCommunity, createDirectChat, createMember } from '@stoopside/dev/testing';
import { mailCausedBy } from '@stoopside/dev/testing/mail';
import { useSmtpServer } from '@stoopside/dev/testing/smtp';
import { describe, expect, it } from 'vitest';
import { latestUpdate } from './latestUpdate';

await useSmtpServer();

describe('a report', () => {
  async function prepareReport() {
    const { community, admin, first: reporter, second } = await createDirectChat();
    const fields = { targetUserId: second.id, communityId: community.id, text: 'Very rude' };
    return { community, admin, reporter, report: () => reporter.report(fields) };
  }

  it('is an Update about the community, and about no hang', async () => {
    const { community, admin, report } = await prepareReport();

    await report();

    expect(await latestUpdate(admin)).toMatchObject({
      kind: 'reported',
      communityId: community.id,
      title: community.name,
      hangId: null,
      hangTitle: null,
      hangType: null,
    });
  });

  it('leads to the community’s reports', async () => {
    const { community, admin, report } = await prepareReport();

    await report();

    const { url } = await latestUpdate(admin);
    expect(findAppLink(url)).toEqual({ screen: 'reports', id: community.id });
  });

  it('is e-mailed without its text or its reporter', async () => {
    const { admin, reporter, report } = await prepareReport();

    const mail = await mailCausedBy(report, admin);

    expect(mail).toContain('There is a new report to review');
    expect(mail).not.toMatch(new RegExp(`Very rude|${reporter.name}`));
  });

  it('goes from the Updates of someone who is no longer an admin', async () => {
    const { community, admin, report } = await prepareReport();
    const heir = await createMember(community);
    await report();
    await admin.setRole(community.id, heir.id, 'admin');

    await heir.setRole(community.id, admin.id, 'member');

    expect(await admin.list('/updates')).toEqual([]);
  });
});

describe('a join', () => {
  async function prepareReturn() {
    const { community, admin } = await createCommunity();
    const member = await createMember(community);
    await admin.removeMember(community.id, member.id);
    const comeBack = async () => member.redeemInvite((await admin.createInvite(community.id)).code);
    return { admin, member, comeBack };
  }

  it('is not e-mailed', async () => {
    const { community, admin } = await createCommunity();

    expect(await mailCausedBy(() => createMember(community), admin)).toBe('');
  });

  it('is e-mailed when a removed person returns', async () => {
    const { admin, member, comeBack } = await prepareReturn();

    expect(await mailCausedBy(comeBack, admin)).toContain(
      `${member.name}, who was removed, has joined again`,
    );
  });

  it('by a removed person is not hidden by their blocking the admin', async () => {
    const { admin, member, comeBack } = await prepareReturn();
    await member.block(admin.id);

    expect(await mailCausedBy(comeBack, admin)).toContain('has joined again');
  });
});

it('e-mails a removed member', async () => {
  const { community, admin, first } = await createDirectChat();

  const mail = await mailCausedBy(() => admin.removeMember(community.id, first.id), first);

  expect(mail).toContain(`${community.name}: An admin removed you from this community`);
});

it('e-mails a new admin', async () => {
  const { community, admin, first } = await createDirectChat();

  const mail = await mailCausedBy(() => admin.setRole(community.id, first.id, 'admin'), first);

  expect(mail).toContain(`${community.name}: You are now an admin`);
});
