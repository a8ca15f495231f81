import { randomUUID } from 'node:crypto';
import { createDirectChat, eventsDuring } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';

const server = await useTestServer();

async function prepareReport() {
  const { community, admin, first: reporter, second: target } = await createDirectChat();
  const fields = {
    targetUserId: target.id,
    communityId: community.id,
    text: 'Shouts at night',
    clientId: randomUUID(),
  };
  return { community, admin, reporter, target, send: () => reporter.report(fields) };
}

async function reportUpdatesOf(person) {
  return (await person.list('/updates')).filter(({ kind }) => kind === 'reported');
}

describe('an admin who may read a report', () => {
  it('gets an Update that names no reporter', async () => {
    const { community, admin, send } = await prepareReport();

    await send();

    expect(await reportUpdatesOf(admin)).toMatchObject([
      { communityId: community.id, actor: null },
    ]);
  });

  it('gets no second Update when the report is repeated', async () => {
    const { admin, send } = await prepareReport();

    await Promise.all([send(), send()]);

    expect(await reportUpdatesOf(admin)).toHaveLength(1);
  });

  it('gets an e-mail without its text or reporter', async () => {
    const { admin, reporter, send } = await prepareReport();

    await send();

    await server.settled();
    expect(server.mailbox.to(admin.email)).toMatchObject([
      { text: expect.not.stringMatching(`Shouts|${reporter.name}`) },
    ]);
  });
});

it('is silent to the admin whom a report is about', async () => {
  const { community, admin, target, send } = await prepareReport();
  await admin.setRole(community.id, target.id, 'admin');

  expect(await eventsDuring(target, send)).toEqual([]);
});

describe("a community's count of open reports", () => {
  it('rises with a report', async () => {
    const { admin, send } = await prepareReport();

    await send();

    expect(await admin.list('/communities')).toMatchObject([{ openReportCount: 1 }]);
  });

  it('falls once it is resolved', async () => {
    const { admin, send } = await prepareReport();
    const { id } = await send();

    await admin.call('POST', `/reports/${id}/resolve`);

    expect(await admin.list('/communities')).toMatchObject([{ openReportCount: 0 }]);
  });

  it('leaves out a report about the admin who asks', async () => {
    const { community, admin, target, send } = await prepareReport();
    await admin.setRole(community.id, target.id, 'admin');

    await send();

    expect(await target.list('/communities')).toMatchObject([{ openReportCount: 0 }]);
  });

  it('is not given to plain members', async () => {
    const { reporter, send } = await prepareReport();

    await send();

    expect(await reporter.list('/communities')).toMatchObject([{ openReportCount: null }]);
  });
});
