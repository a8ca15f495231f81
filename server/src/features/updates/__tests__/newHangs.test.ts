import { createCommunity, createHang, createMember } from '@stoopside/dev/testing';
import { eventsDuring, postHang, type TestUser } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';

const server = await useTestServer();

async function updatesOf(person: TestUser) {
  await server.settled();
  return person.list('/updates');
}

describe('a new hang', () => {
  it('is an Update that does not raise the bell’s count', async () => {
    const { community, host, admin } = await createHang();
    await admin.call('PUT', '/updates/read');

    await postHang(host, community, { title: 'Tea' });
    await server.settled();

    expect(await admin.get('/updates', { limit: 1 })).toMatchObject({
      items: [{ title: 'Tea', text: `${host.name} posted a new hang`, read: false }],
      unreadCount: 0,
    });
  });

  it('reaches a member’s open app', async () => {
    const { community, admin } = await createCommunity();
    const member = await createMember(community);

    const events = await eventsDuring(member, () => postHang(admin, community));

    const payload = expect.objectContaining({ kind: 'posted' });
    expect(events).toContainEqual({ event: 'notification', payload });
  });

  it('is no Update for a member who switched new hangs off', async () => {
    const { community, admin } = await createCommunity();
    const member = await createMember(community);
    await member.call('PUT', `/communities/${community.id}/notifications`, { newHangs: false });

    await postHang(admin, community);

    expect(await updatesOf(member)).toEqual([]);
  });

  it('is announced for only three of five that a host posts at once', async () => {
    const { community, admin } = await createCommunity();
    const member = await createMember(community);

    await Promise.all(Array.from({ length: 5 }, () => postHang(admin, community)));

    expect(await updatesOf(member)).toHaveLength(3);
  });

  it('is announced by the job when telling the members failed after the post', async () => {
    const { community, admin } = await createCommunity();
    const member = await createMember(community);
    const { db } = server.context;
    await db.query(`ALTER TABLE updates ADD CONSTRAINT fault CHECK (user_id <> '${member.id}')`);
    await postHang(admin, community);
    await server.settled();
    await db.query('ALTER TABLE updates DROP CONSTRAINT fault');

    await server.runJobs();

    expect(await updatesOf(member)).toMatchObject([{ kind: 'posted' }]);
  });
});
