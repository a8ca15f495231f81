import { DAY_MS, type Hang } from '@stoopside/contract';
import { createCommunity, postHang } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import {
  createPrivateHang,
  goToExpiry,
  goToStart,
  idsOf,
  refusalNaming,
  updateKindsAbout,
} from './setups';

const server = await useTestServer();
const [first, second, third, notOffered] = [1, 2, 3, 4].map((days) =>
  server.clock.fromNow(days * DAY_MS),
);

function createHangFindingATime(overrides: { invitees?: number; cap?: number } = {}) {
  return createPrivateHang({ timeOptions: [third, first, second], startsAt: third, ...overrides });
}

function ticksOf({ timeOptions }: Hang) {
  return timeOptions.map(({ people }) => idsOf(people));
}

describe('offering times', async () => {
  const { community, admin } = await createCommunity();

  it('lists them soonest first, in lists too', async () => {
    const { invitees } = await createHangFindingATime();

    expect(await invitees[0].list('/me/hangs')).toMatchObject([
      { timeOptions: [first, second, third].map((startsAt) => ({ startsAt, people: [] })) },
    ]);
  });

  it.each([
    { fault: 'one time', field: 'timeOptions', fields: { timeOptions: [second] } },
    {
      fault: 'four times',
      field: 'timeOptions',
      fields: { timeOptions: [first, second, third, notOffered] },
    },
    {
      fault: 'the same time twice',
      field: 'timeOptions',
      fields: { timeOptions: [second, second] },
    },
    {
      fault: 'a past time',
      field: 'timeOptions',
      fields: { timeOptions: [server.clock.fromNow(-DAY_MS), second] },
    },
    { fault: 'a hang that is not private', field: 'timeOptions', fields: { inviteOnly: false } },
    { fault: 'a weekly hang', field: 'weekly', fields: { weekly: true } },
    { fault: 'a start that is not the latest', field: 'startsAt', fields: { startsAt: first } },
  ])('is refused for $fault', async ({ field, fields }) => {
    const sound = { inviteOnly: true, timeOptions: [first, second], startsAt: second };

    const posting = postHang(admin, community, { ...sound, ...fields });

    await expect(posting).rejects.toMatchObject(refusalNaming(field));
  });
});

describe('a tick', () => {
  it('shows to the others who are invited', async () => {
    const { hang, invitees } = await createHangFindingATime({ invitees: 2 });
    const [ana, ben] = invitees;

    await ana.setAvailability(hang.id, [first, third]);

    expect(ticksOf(await ben.getHang(hang.id))).toEqual([[ana.id], [], [ana.id]]);
  });

  it('does not show across a block', async () => {
    const { hang, invitees } = await createHangFindingATime({ invitees: 2 });
    const [ana, ben] = invitees;
    await ana.setAvailability(hang.id, [first]);
    await ben.setAvailability(hang.id, [first]);

    await ana.block(ben.id);

    expect(ticksOf(await ana.getHang(hang.id))).toEqual([[ana.id], [], []]);
    expect(ticksOf(await ben.getHang(hang.id))).toEqual([[ben.id], [], []]);
  });

  it('can be changed', async () => {
    const { hang, invitees } = await createHangFindingATime();
    await invitees[0].setAvailability(hang.id, [first]);

    expect(await invitees[0].setAvailability(hang.id, [second])).toMatchObject({
      myTimes: [second],
    });
  });

  it('goes when its person says no', async () => {
    const { hang, invitees } = await createHangFindingATime();
    await invitees[0].setAvailability(hang.id, [first]);

    expect(ticksOf(await invitees[0].leaveHang(hang.id))).toEqual([[], [], []]);
  });

  it('takes back a no', async () => {
    const { hang, invitees } = await createHangFindingATime();
    await invitees[0].leaveHang(hang.id);

    expect(await invitees[0].setAvailability(hang.id, [first])).toMatchObject({
      myState: 'invited',
    });
  });

  it('must be for a time on offer', async () => {
    const { hang, invitees } = await createHangFindingATime();

    await expect(invitees[0].setAvailability(hang.id, [notOffered])).rejects.toMatchObject(
      refusalNaming('times'),
    );
  });
});

describe('the host', () => {
  it('sees the time that most can make, the soonest among equals', async () => {
    const { hang, host, invitees } = await createHangFindingATime({ invitees: 2 });

    await invitees[0].setAvailability(hang.id, [first, second, third]);
    await invitees[1].setAvailability(hang.id, [second, third]);

    expect(await host.getHang(hang.id)).toMatchObject({ bestTime: second });
  });

  it('is not told while an answer is missing', async () => {
    const { hang, host, invitees } = await createHangFindingATime({ invitees: 2 });

    await invitees[0].setAvailability(hang.id, [first]);

    expect(await updateKindsAbout(hang, host)).toEqual([]);
  });

  it('is told once that everyone has answered', async () => {
    const { hang, host, invitees } = await createHangFindingATime({ invitees: 2 });

    await invitees[0].setAvailability(hang.id, [first]);
    await invitees[1].setAvailability(hang.id, []);
    await invitees[1].setAvailability(hang.id, [second]);

    expect(await updateKindsAbout(hang, host)).toEqual(['times_answered']);
  });

  it('is told so when the last answer is a no', async () => {
    const { hang, host, invitees } = await createHangFindingATime({ invitees: 2 });

    await invitees[0].setAvailability(hang.id, [first]);
    await invitees[1].leaveHang(hang.id);

    expect(await updateKindsAbout(hang, host)).toContain('times_answered');
  });
});

describe('picking', () => {
  it('sets the start, and ends the options', async () => {
    const { hang, host } = await createHangFindingATime();

    expect(await host.pickTime(hang.id, first)).toMatchObject({
      startsAt: first,
      timeOptions: null,
    });
  });

  it('seats those who ticked it in the order they first answered, then fills the waitlist', async () => {
    const { hang, host, invitees } = await createHangFindingATime({ invitees: 3, cap: 3 });
    const [ana, ben, cal] = invitees;
    for (const person of [cal, ana, ben, cal]) await person.setAvailability(hang.id, [first]);

    expect(await host.pickTime(hang.id, first)).toMatchObject({
      status: 'full',
      participants: [{ id: host.id }, { id: cal.id }, { id: ana.id }],
      waitlist: [{ id: ben.id }],
    });
  });

  it('leaves the others invited', async () => {
    const { hang, host, invitees } = await createHangFindingATime();
    await invitees[0].setAvailability(hang.id, [second]);

    await host.pickTime(hang.id, first);

    expect(await invitees[0].getHang(hang.id)).toMatchObject({
      myState: 'invited',
      can: { accept: true },
    });
  });

  it('is only for the host', async () => {
    const { hang, invitees } = await createHangFindingATime();

    await expect(invitees[0].pickTime(hang.id, first)).rejects.toMatchObject({ status: 403 });
  });
});

describe('when ticks race the pick', async () => {
  const { hang, host, invitees } = await createHangFindingATime({ invitees: 6, cap: 3 });
  const tick = (person) => person.setAvailability(hang.id, [first]);
  const results = await Promise.allSettled([
    ...invitees.slice(0, 4).map(tick),
    host.pickTime(hang.id, first),
    ...invitees.slice(4).map(tick),
  ]);
  const ticksInTime = results.filter(({ status }) => status === 'fulfilled').length - 1;

  it('each that came in time is seated within the cap, or waits', async () => {
    const { joinedCount, waitlist } = await host.getHang(hang.id);

    expect(joinedCount).toBe(Math.min(3, 1 + ticksInTime));
    expect(waitlist).toHaveLength(1 + ticksInTime - joinedCount);
  });

  it('everyone is told the time', async () => {
    const kinds = await Promise.all(invitees.map((person) => updateKindsAbout(hang, person)));

    expect(kinds).toEqual(Array(6).fill(['time_picked', 'invited']));
  });
});

describe('a time that has passed', async () => {
  const { hang, host } = await createHangFindingATime();

  it('drops out', async () => {
    server.clock.freeze(first);

    expect(await host.getHang(hang.id)).toMatchObject({
      timeOptions: [{ startsAt: second }, { startsAt: third }],
    });
  });

  it('cannot be picked', async () => {
    server.clock.freeze(first);

    await expect(host.pickTime(hang.id, first)).rejects.toMatchObject(refusalNaming('startsAt'));
  });

  it('lets the hang expire if it was the last', async () => {
    goToExpiry(hang);

    expect(await host.getHang(hang.id)).toMatchObject({ status: 'expired' });
  });
});

describe('until the pick', async () => {
  const { hang, host, invitees } = await createHangFindingATime();

  it.each(
    Object.entries({
      accepting: () => invitees[0].acceptInvitation(hang.id),
      repeating: () => host.startWeekly(hang.id),
      'opening to the community': () => host.editHang(hang.id, { inviteOnly: false }),
      'editing the start': () => host.editHang(hang.id, { startsAt: notOffered }),
      'showing an arrival': () => host.setArrival(hang.id, 'here'),
    }),
  )('%s is refused', async (_name, action) => {
    goToStart(hang, -1);

    await expect(action()).rejects.toMatchObject({
      status: 409,
      message: 'The host has to pick a time first',
    });
  });
});
