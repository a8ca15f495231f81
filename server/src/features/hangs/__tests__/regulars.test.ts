import { DAY_MS } from '@stoopside/contract';
import { createHang, postHang, type HangOverrides } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { createPrivateHang, goToExpiry, goToStart, idsOf, updateKindsAbout } from './setups';
import { finishWeek, finishWeeks, shifted, skipWeek, WEEK_MS } from './weeks';

const server = await useTestServer();

async function createWeeklyHang(overrides: HangOverrides = {}) {
  const setup = await createHang({ weekly: true, guests: 1, ...overrides });
  return { ...setup, regular: setup.guests[0] };
}

describe('the next week invites', () => {
  it('those who had a seat, and not those who only asked', async () => {
    const { hang, host, regular } = await createWeeklyHang({ askers: 1 });

    expect(idsOf((await finishWeek(host, hang)).invited)).toEqual([regular.id]);
  });

  it('with an update', async () => {
    const { hang, host, regular } = await createWeeklyHang();

    expect(await updateKindsAbout(await finishWeek(host, hang), regular)).toEqual(['invited']);
  });

  it('a regular who missed two weeks', async () => {
    const { hang, host, regular } = await createWeeklyHang();

    expect(idsOf((await finishWeeks(host, hang, 3)).invited)).toEqual([regular.id]);
  });

  it('a regular who missed two weeks and a skipped one', async () => {
    const { hang, host, regular } = await createWeeklyHang();
    const afterSkip = await skipWeek(host, await finishWeek(host, hang));

    expect(idsOf((await finishWeeks(host, afterSkip, 2)).invited)).toEqual([regular.id]);
  });

  it('those who had a seat in the week that was skipped', async () => {
    const { hang, host, regular } = await createWeeklyHang();

    expect(idsOf((await skipWeek(host, hang)).invited)).toEqual([regular.id]);
  });

  it('someone who left after the start', async () => {
    const { hang, host, regular } = await createWeeklyHang();
    goToStart(hang);
    await regular.leaveHang(hang.id);

    expect(idsOf((await finishWeek(host, hang)).invited)).toEqual([regular.id]);
  });

  it('someone whom the host removed and then approved again', async () => {
    const { hang, host, regular } = await createWeeklyHang();
    await host.decide(hang.id, regular.id, 'remove');
    await host.decide(hang.id, regular.id, 'approve');

    expect(idsOf((await finishWeek(host, hang)).invited)).toEqual([regular.id]);
  });
});

describe('the next week does not invite', () => {
  it('someone who missed three weeks', async () => {
    const { hang, host, regular } = await createWeeklyHang({ guests: 2 });
    let week = await finishWeek(host, hang);

    for (let missed = 0; missed < 3; missed += 1) {
      await regular.acceptInvitation(week.id);
      week = await finishWeek(host, week);
    }

    expect(idsOf(week.invited)).toEqual([regular.id]);
  });

  it('a regular whom the host has since removed', async () => {
    const { hang, host, regular } = await createWeeklyHang();
    const second = await finishWeek(host, hang);
    await regular.acceptInvitation(second.id);

    await host.decide(second.id, regular.id, 'remove');

    expect(await finishWeek(host, second)).toMatchObject({ invited: [] });
  });

  it('a regular whose invitation the host withdrew, even if they then asked', async () => {
    const { hang, host, regular } = await createWeeklyHang();
    const second = await finishWeek(host, hang);

    await host.decide(second.id, regular.id, 'remove');
    await regular.askToJoin(second.id);

    expect(await finishWeek(host, second)).toMatchObject({ invited: [] });
  });

  it('a regular who has since been removed from the community', async () => {
    const { hang, host, admin, community, regular } = await createWeeklyHang();
    goToExpiry(hang);

    await admin.removeMember(community.id, regular.id);

    expect(await finishWeek(host, hang)).toMatchObject({ invited: [] });
  });

  it('a regular who has since blocked the host', async () => {
    const { hang, host, regular } = await createWeeklyHang();
    goToExpiry(hang);
    await regular.block(host.id);

    const second = await finishWeek(host, hang);

    await regular.unblock(host.id);
    expect(await regular.getHang(second.id)).toMatchObject({ myState: null });
  });
});

describe('the next week of a private hang', () => {
  it('is private', async () => {
    const { hang, host } = await createPrivateHang({ weekly: true });

    expect(await finishWeek(host, hang)).toMatchObject({ inviteOnly: true });
  });

  it('has the time that was picked, and invites those who could not make it too', async () => {
    const timeOptions = [1, 2].map((days) => server.clock.fromNow(days * DAY_MS));
    const [picked, startsAt] = timeOptions;
    const { hang, host, invitees } = await createPrivateHang({ timeOptions, startsAt });
    await invitees[0].setAvailability(hang.id, []);
    await host.pickTime(hang.id, picked);
    await host.startWeekly(hang.id);

    expect(await finishWeek(host, hang)).toMatchObject({
      startsAt: shifted(picked, WEEK_MS),
      timeOptions: null,
      invited: [{ id: invitees[0].id }],
    });
  });

  it('is not reached from the week before by someone who was uninvited', async () => {
    const { hang, host, invitees } = await createPrivateHang({ weekly: true });
    const second = await finishWeek(host, hang);

    await host.decide(second.id, invitees[0].id, 'remove');

    expect(await invitees[0].getHang(hang.id)).toMatchObject({ nextHangId: null });
  });

  it('invites everyone who is still on its list', async () => {
    const { hang, host, invitees } = await createPrivateHang({ weekly: true, invitees: 3 });
    const [silent, saidNo, uninvited] = invitees;
    await saidNo.leaveHang(hang.id);
    await host.decide(hang.id, uninvited.id, 'remove');

    const { invited } = await finishWeek(host, hang);

    expect(idsOf(invited).sort()).toEqual([silent.id, saidNo.id].sort());
  });
});

describe('a regular at the host’s daily limit of invitations', () => {
  async function postWeekAtLimit() {
    const { hang, host, regular, community } = await createWeeklyHang();
    const inviteeIds = [regular.id];
    await Promise.all([1, 2, 3, 4, 5].map(() => postHang(host, community, { inviteeIds })));
    return { host, regular, week: await skipWeek(host, hang) };
  }

  async function passADay() {
    server.clock.advance(DAY_MS);
    await server.runJobs();
  }

  it('is not invited past it', async () => {
    const { regular, week } = await postWeekAtLimit();

    await server.runJobs();

    expect(await regular.getHang(week.id)).toMatchObject({ myState: null });
  });

  it('is invited as soon as it allows', async () => {
    const { regular, week } = await postWeekAtLimit();

    await passADay();

    expect(await updateKindsAbout(week, regular)).toEqual(['invited']);
  });

  it('is not invited later if the host has declined them meanwhile', async () => {
    const { host, regular, week } = await postWeekAtLimit();
    await regular.askToJoin(week.id);
    await host.decide(week.id, regular.id, 'decline');

    await passADay();

    expect(await regular.getHang(week.id)).toMatchObject({ myState: 'declined' });
  });

  it('is not invited later to a week that was closed', async () => {
    const { host, regular, week } = await postWeekAtLimit();
    await host.closeHang(week.id);

    await passADay();

    expect(await regular.getHang(week.id)).toMatchObject({ myState: null });
  });
});
