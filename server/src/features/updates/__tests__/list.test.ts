import { DAY_MS, type Update } from '@stoopside/contract';
import { createHang, eventsDuring, type TestUser } from '@stoopside/dev/testing';
import { letTimePass } from '@stoopside/dev/testing/mail';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';

await useTestServer();

describe('the Updates list', () => {
  it('is newest first', async () => {
    const { host, askers } = await createHang({ askers: 2 });

    expect(await host.list('/updates')).toMatchObject([
      { actor: { id: askers[1].id } },
      { actor: { id: askers[0].id } },
    ]);
  });

  it('counts the unread of every page', async () => {
    const { host } = await createHang({ askers: 2 });

    expect(await host.get('/updates', { limit: 1 })).toMatchObject({ unreadCount: 2 });
  });

  it('goes on from its cursor', async () => {
    const { host, askers } = await createHang({ askers: 2 });
    const { nextCursor } = await host.get('/updates', { limit: 1 });

    const rest = await host.list('/updates', { cursor: nextCursor });

    expect(rest).toMatchObject([{ actor: { id: askers[0].id } }]);
  });

  it('has one row for someone who asks, withdraws, and asks again twice', async () => {
    const { hang, host, askers } = await createHang({ askers: 1 });

    for (let round = 0; round < 2; round += 1) {
      await askers[0].leaveHang(hang.id);
      await askers[0].askToJoin(hang.id);
    }

    expect(await host.get('/updates')).toMatchObject({
      items: [{ kind: 'asked' }],
      unreadCount: 1,
    });
  });

  it('keeps another person’s request when one is withdrawn', async () => {
    const { hang, host, askers } = await createHang({ askers: 2 });

    await askers[0].leaveHang(hang.id);

    expect(await host.list('/updates')).toMatchObject([
      { text: `${askers[0].name} withdrew their request` },
      { text: `${askers[1].name} asked to join` },
    ]);
  });
});

describe('marking Updates read', () => {
  it('leaves newer ones unread', async () => {
    const { host } = await createHang({ askers: 2 });
    const [, older] = await host.list<Update>('/updates');

    await host.call('PUT', '/updates/read', { upTo: older.id });

    expect(await host.list('/updates')).toMatchObject([{ read: false }, { read: true }]);
  });

  it('works up to one that has been replaced meanwhile', async () => {
    const { hang, host, askers } = await createHang({ askers: 2 });
    const [newest] = await host.list<Update>('/updates');
    await askers[1].leaveHang(hang.id);

    await host.call('PUT', '/updates/read', { upTo: newest.id });

    expect(await host.list('/updates')).toMatchObject([{ read: false }, { read: true }]);
  });

  it('changes nobody else’s', async () => {
    const { host, guests } = await createHang({ guests: 1 });

    await host.call('PUT', '/updates/read');

    expect(await host.get('/updates')).toMatchObject({ unreadCount: 0 });
    expect(await guests[0].get('/updates')).toMatchObject({ unreadCount: 1 });
  });

  it('tells the reader’s other phones', async () => {
    const { host } = await createHang({ askers: 1 });

    const events = await eventsDuring(host, () => host.call('PUT', '/updates/read'));

    expect(events).toEqual([{ event: 'updates:changed' }]);
  });
});

describe('an old Update', () => {
  async function listAfter(days: number, person: TestUser) {
    await letTimePass(45 * DAY_MS);
    // A session that is unused for 90 days ends.
    await person.get('/me');
    await letTimePass((days - 45) * DAY_MS);
    return person.list('/updates');
  }

  it.each([
    { outcome: 'is kept', state: 'read', days: 89, count: 1 },
    { outcome: 'is removed', state: 'read', days: 91, count: 0 },
    { outcome: 'is kept', state: 'unread', days: 91, count: 1 },
  ])('$outcome when $state and $days days old', async ({ state, days, count }) => {
    const { host } = await createHang({ askers: 1 });
    if (state === 'read') await host.call('PUT', '/updates/read');

    expect(await listAfter(days, host)).toHaveLength(count);
  });

  it('of a new hang is removed though it was never read', async () => {
    const { admin } = await createHang();

    expect(await listAfter(91, admin)).toMatchObject([{ kind: 'member_joined' }]);
  });
});
