import { DAY_MS, HOUR_MS } from '@stoopside/contract';
import { createCommunity, createHang, createHangWithChat, postHang } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { goToExpiry, goToStart, idsOf, updateKindsAbout } from './setups';
import { finishWeek, finishWeeks, shifted, skipWeek, WEEK_MS } from './weeks';

const server = await useTestServer();

async function createWeeklyInNewYork(startsAt: string) {
  server.clock.freeze(shifted(startsAt, -DAY_MS));
  const setup = await createHang({ startsAt });
  await setup.host.changeAccount({ timeZone: 'America/New_York' });
  await setup.host.startWeekly(setup.hang.id);
  return setup;
}

describe('the next week', () => {
  it('is posted when a week expires', async () => {
    const { hang, host } = await createHang({ weekly: true });

    expect(await finishWeek(host, hang)).toMatchObject({
      startsAt: shifted(hang.startsAt, WEEK_MS),
      status: 'open',
      weekly: true,
    });
  });

  it('is not posted any earlier', async () => {
    const { hang, host } = await createHang({ weekly: true });
    goToStart(hang, HOUR_MS - 1);

    await server.runJobs();

    expect(idsOf(await host.list('/me/hangs'))).toEqual([hang.id]);
  });

  it('has the latest title, note, place, cap and audience', async () => {
    const { hang, host } = await createHang({ weekly: true, placeText: 'Lobby' });
    const plan = { title: 'Tea', note: 'Mugs', placeText: 'Roof', cap: 6, showNearby: false };
    await host.editHang(hang.id, plan);

    expect(await finishWeek(host, hang)).toMatchObject(plan);
  });

  it('is not announced to the community', async () => {
    const { hang, host, admin } = await createHang({ weekly: true });

    expect(await updateKindsAbout(await finishWeek(host, hang), admin)).toEqual([]);
  });

  it('is posted once by jobs that run at the same moment', async () => {
    const { hang, host } = await createHang({ weekly: true });
    goToExpiry(hang);

    await Promise.all([server.runJobs(), server.runJobs()]);

    expect(await host.list('/me/hangs')).toHaveLength(1);
  });

  it('is one hang, in the future, after ten days with no server', async () => {
    const { hang, host } = await createHang({ weekly: true });
    goToStart(hang, 10 * DAY_MS);

    await server.runJobs();
    await server.runJobs();

    expect(idsOf(await host.list('/me/hangs', { when: 'past' }))).toEqual([hang.id]);
    expect(await host.list('/me/hangs')).toMatchObject([
      { startsAt: shifted(hang.startsAt, 2 * WEEK_MS) },
    ]);
  });

  it('is posted at once when a past hang is made weekly', async () => {
    const { hang, host } = await createHang();
    goToExpiry(hang);

    const { nextHangId } = await host.startWeekly(hang.id);

    expect(idsOf(await host.list('/me/hangs'))).toEqual([nextHangId]);
  });
});

describe('a weekly hang’s time', () => {
  it('stays 7:00 PM across a daylight-saving change', async () => {
    const { hang, host } = await createWeeklyInNewYork('2031-03-06T19:00:00-05:00');

    const { startsAt } = await finishWeek(host, hang);

    expect(new Date(startsAt)).toEqual(new Date('2031-03-13T19:00:00-04:00'));
  });

  it('returns to 2:30 AM after the night that has none', async () => {
    const { hang, host } = await createWeeklyInNewYork('2031-03-02T02:30:00-05:00');

    const { startsAt } = await finishWeeks(host, hang, 2);

    expect(new Date(startsAt)).toEqual(new Date('2031-03-16T02:30:00-04:00'));
  });

  it('does not move when the host travels', async () => {
    const { hang, host } = await createWeeklyInNewYork('2031-03-06T19:00:00-05:00');
    await host.changeAccount({ timeZone: 'Asia/Tokyo' });

    const { startsAt } = await finishWeek(host, hang);

    expect(new Date(startsAt)).toEqual(new Date('2031-03-13T19:00:00-04:00'));
  });

  it('follows a move', async () => {
    const { hang, host } = await createHang({ weekly: true });
    const startsAt = shifted(hang.startsAt, DAY_MS);
    await host.editHang(hang.id, { startsAt });

    expect(await finishWeek(host, hang)).toMatchObject({ startsAt: shifted(startsAt, WEEK_MS) });
  });

  it.each([
    { direction: 'later', byMs: DAY_MS },
    { direction: 'earlier', byMs: -DAY_MS },
  ])('and place come back after a move $direction for one week only', async ({ byMs }) => {
    const startsAt = server.clock.fromNow(2 * DAY_MS);
    const { hang, host } = await createHang({ weekly: true, startsAt, placeText: 'Lobby' });
    await host.editHang(hang.id, {
      startsAt: shifted(startsAt, byMs),
      placeText: 'Roof',
      thisWeekOnly: true,
    });

    expect(await finishWeek(host, hang)).toMatchObject({
      startsAt: shifted(startsAt, WEEK_MS),
      placeText: 'Lobby',
    });
  });
});

describe('skipping a week', () => {
  it('posts the next at once', async () => {
    const { hang, host } = await createHang({ weekly: true });

    expect(await skipWeek(host, hang)).toMatchObject({
      startsAt: shifted(hang.startsAt, WEEK_MS),
      weekly: true,
    });
  });

  it('posts nothing more than 14 days ahead', async () => {
    const { hang, host } = await createHang({
      weekly: true,
      startsAt: server.clock.fromNow(8 * DAY_MS),
    });

    expect(await host.cancelHang(hang.id)).toMatchObject({ weekly: true, nextHangId: null });
  });

  it('posts the next as soon as it is within the 14 days', async () => {
    const { hang, host } = await createHang({
      weekly: true,
      startsAt: server.clock.fromNow(8 * DAY_MS),
    });
    await host.cancelHang(hang.id);
    goToStart(hang, -WEEK_MS);

    await server.runJobs();

    expect(await host.list('/me/hangs')).toMatchObject([
      { startsAt: shifted(hang.startsAt, WEEK_MS) },
    ]);
  });
});

describe('a weekly hang stops', () => {
  it('when the host switches it off', async () => {
    const { hang, host } = await createHang({ weekly: true });

    await host.stopWeekly(hang.id);

    expect(await finishWeek(host, hang)).toBeNull();
  });

  it('when the host cancels it for good', async () => {
    const { hang, host } = await createHang({ weekly: true });

    const cancelled = await host.cancelHang(hang.id, { stopRepeating: true });

    expect(cancelled).toMatchObject({ weekly: false, nextHangId: null });
  });

  it('after three weeks with no guest, and tells the host', async () => {
    const { hang, host } = await createHang({ weekly: true });

    expect(await finishWeeks(host, hang, 3)).toBeNull();
    expect(await host.list('/updates')).toMatchObject([{ kind: 'weekly_stopped_empty' }]);
  });

  it('when the host leaves the community, and tells them', async () => {
    const { hang, host, community } = await createHang({ weekly: true });

    await host.leaveCommunity(community.id);

    expect(await host.getHang(hang.id)).toMatchObject({ status: 'open', weekly: false });
    expect(await updateKindsAbout(hang, host)).toEqual(['weekly_stopped_left']);
  });

  it('when the host is removed from the community', async () => {
    const { host, admin, community } = await createHang({ weekly: true });

    await admin.removeMember(community.id, host.id);

    await server.runJobs();
    expect(await admin.list('/board/mine')).toEqual([]);
  });

  it('when its community is deleted', async () => {
    const { admin: host, community } = await createCommunity();
    await postHang(host, community, { weekly: true });

    await host.call('DELETE', `/communities/${community.id}`);

    await server.runJobs();
    expect(await host.list('/me/hangs')).toEqual([]);
  });

  it('when the host deletes their account', async () => {
    const { host, admin } = await createHang({ weekly: true });

    await host.deleteAccount();

    await server.runJobs();
    expect(await admin.list('/board/mine')).toEqual([]);
  });
});

describe('a weekly hang goes on', () => {
  it('when one of three empty weeks was skipped', async () => {
    const { hang, host } = await createHang({ weekly: true });

    expect(await finishWeeks(host, await skipWeek(host, hang), 2)).toMatchObject({ weekly: true });
  });

  it('when a guest came between empty weeks', async () => {
    const { hang, host, admin } = await createHang({ weekly: true });
    const third = await finishWeeks(host, hang, 2);
    await host.inviteToHang(third.id, [admin.id]);
    await admin.acceptInvitation(third.id);

    expect(await finishWeeks(host, third, 3)).toMatchObject({ weekly: true });
  });

  it('from its latest week when switched on again from an earlier one', async () => {
    const { hang, host } = await createHang({ weekly: true });
    const second = await finishWeek(host, hang);
    await host.stopWeekly(second.id);

    await host.startWeekly(hang.id);

    expect(await host.list('/me/hangs')).toMatchObject([{ id: second.id, weekly: true }]);
  });
});

describe('the earlier chat', () => {
  it('is the latest that the viewer may read', async () => {
    const { hang, host, admin, guests, chatId } = await createHangWithChat({ weekly: true });
    const [present, absent] = guests;
    const second = await finishWeek(host, hang);
    await host.inviteToHang(second.id, [admin.id]);
    await Promise.all([present, admin].map((person) => person.acceptInvitation(second.id)));
    const secondChatId = (await host.openGroupChat(second.id)).chatId;

    const third = await finishWeek(host, second);

    expect((await present.getHang(third.id)).earlierChat).toMatchObject({ chatId: secondChatId });
    expect((await absent.getHang(third.id)).earlierChat).toEqual({
      chatId,
      startsAt: hang.startsAt,
    });
  });

  it('is not given to someone who had no seat', async () => {
    const { hang, host, admin } = await createHangWithChat({ weekly: true });

    const second = await finishWeek(host, hang);

    expect(await admin.getHang(second.id)).toMatchObject({ earlierChat: null });
  });
});
