import { HOUR_MS, type CrewMember } from '@stoopside/contract';
import {
  createCommunity,
  createHang,
  createMember,
  metersNorthOf,
  postHang,
  type HangOverrides,
} from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { goToExpiry } from '../../hangs/__tests__/setups';

const server = await useTestServer();

describe('what a Crew row says its person is hosting', () => {
  /** The reader knows the host from a community other than the hang's. */
  async function createHangElsewhere(overrides: HangOverrides = {}) {
    const setup = await createHang(overrides);
    const { community: shared, admin: reader } = await createCommunity();
    await setup.host.joinCommunity(shared.id);
    await reader.addToCrew(setup.host.id);
    return { ...setup, reader, nearby: { ...metersNorthOf(setup.community, 100) } };
  }

  it('is their next hang', async () => {
    const { host, admin, community } = await createHang();
    const next = await postHang(host, community, { startsAt: server.clock.fromNow(HOUR_MS) });
    await admin.addToCrew(host.id);

    const [{ hosting }] = await admin.list<CrewMember>('/crew');

    const { id, type, title, startsAt } = next;
    expect(hosting).toEqual({ id, type, title, startsAt });
  });

  it('is not a private hang, for a fellow member', async () => {
    const { host, admin } = await createHang({ inviteOnly: true });
    await admin.addToCrew(host.id);

    expect(await admin.list('/crew')).toMatchObject([{ hosting: null }]);
  });

  it('can be a private hang to which the reader is invited', async () => {
    const { hang, host, admin } = await createHang({ inviteOnly: true });
    await admin.addToCrew(host.id);

    await host.inviteToHang(hang.id, [admin.id]);

    expect(await admin.list('/crew')).toMatchObject([{ hosting: { id: hang.id } }]);
  });

  it('is not a hang that is still finding a time', async () => {
    const { community, admin: me } = await createCommunity();
    const neighbour = await createMember(community);
    await me.addToCrew(neighbour.id);
    const timeOptions = [server.clock.fromNow(HOUR_MS), server.clock.fromNow(2 * HOUR_MS)];

    await postHang(neighbour, community, {
      inviteOnly: true,
      inviteeIds: [me.id],
      timeOptions,
      startsAt: timeOptions[1],
    });

    expect(await me.list('/crew')).toMatchObject([{ hosting: null }]);
  });

  it('is not a hang that has expired', async () => {
    const { hang, host, admin } = await createHang();
    await admin.addToCrew(host.id);
    goToExpiry(hang);

    expect(await admin.list('/crew')).toMatchObject([{ hosting: null }]);
  });

  it('is not a hang that was cancelled', async () => {
    const { hang, host, admin } = await createHang();
    await admin.addToCrew(host.id);
    await host.cancelHang(hang.id);

    expect(await admin.list('/crew')).toMatchObject([{ hosting: null }]);
  });

  it('is not a hang in a community that the reader is neither in nor near', async () => {
    const { reader } = await createHangElsewhere();

    expect(await reader.list('/crew')).toMatchObject([{ hosting: null }]);
  });

  it('can be a hang that the reader is near', async () => {
    const { hang, reader, nearby } = await createHangElsewhere();

    expect(await reader.list('/crew', nearby)).toMatchObject([{ hosting: { id: hang.id } }]);
  });

  it('is not a hang that is hidden from people nearby', async () => {
    const { reader, nearby } = await createHangElsewhere({ showNearby: false });

    expect(await reader.list('/crew', nearby)).toMatchObject([{ hosting: null }]);
  });

  it('is not a hang in a community that removed the reader', async () => {
    const { reader, nearby, admin, community } = await createHangElsewhere();
    await reader.joinCommunity(community.id);
    await admin.removeMember(community.id, reader.id);

    expect(await reader.list('/crew', nearby)).toMatchObject([{ hosting: null }]);
  });
});
