import { DAY_MS, HOUR_MS, type Hang } from '@stoopside/contract';
import { createHang, type HangOverrides, type TestUser } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { beforeEach, describe, expect, it } from 'vitest';
import { goToStart, updatesAbout } from './setups';

const server = await useTestServer();

beforeEach(() => server.clock.freeze('2031-06-02T12:00:00Z'));

async function runJobsBefore(hang: Hang, ms: number) {
  goToStart(hang, -ms);
  await server.runJobs();
}

/** The clock stands a day before the start. The guest took their seat four days before it. */
async function createHangADayAway(overrides: HangOverrides = {}) {
  const startsAt = server.clock.fromNow(4 * DAY_MS);
  const setup = await createHang({ guests: 1, startsAt, ...overrides });
  await runJobsBefore(setup.hang, DAY_MS);
  return { ...setup, guest: setup.guests[0] };
}

async function isAsked(guest: TestUser, hang: Hang) {
  return (await guest.getHang(hang.id)).can.confirm;
}

describe('"Still coming?"', () => {
  it('is asked a day before the start', async () => {
    const { hang, guest } = await createHangADayAway();

    expect(await isAsked(guest, hang)).toBe(true);
  });

  it('is not asked any earlier', async () => {
    const { hang, guests } = await createHang({
      guests: 1,
      startsAt: server.clock.fromNow(4 * DAY_MS),
    });

    await runJobsBefore(hang, DAY_MS + 1);

    expect(await isAsked(guests[0], hang)).toBe(false);
  });

  it('is not asked of someone who got their seat two days before', async () => {
    const { hang, guest } = await createHangADayAway({
      startsAt: server.clock.fromNow(2 * DAY_MS),
    });

    expect(await isAsked(guest, hang)).toBe(false);
  });

  it('is not asked on a weekly hang', async () => {
    const { hang, guest } = await createHangADayAway({ weekly: true });

    expect(await isAsked(guest, hang)).toBe(false);
  });

  it('is asked once', async () => {
    const { hang, guest } = await createHangADayAway();
    const updates = await updatesAbout(hang, guest);

    await runJobsBefore(hang, HOUR_MS);

    expect(await updatesAbout(hang, guest)).toEqual(updates);
  });

  it.each([
    { move: 'to another day', startsAt: '2031-06-07T07:00:00Z', isAskedAgain: true },
    { move: 'within the host’s day', startsAt: '2031-06-07T06:59:00Z', isAskedAgain: false },
  ])('after a move $move is asked again: $isAskedAgain', async ({ startsAt, isAskedAgain }) => {
    const { hang, host, guest } = await createHangADayAway();
    await host.changeAccount({ timeZone: 'America/Los_Angeles' });
    await guest.confirmComing(hang.id);

    await runJobsBefore(await host.editHang(hang.id, { startsAt }), DAY_MS);

    expect(await isAsked(guest, hang)).toBe(isAskedAgain);
  });

  it('leaves someone who does not answer their seat', async () => {
    const { hang, guest } = await createHangADayAway();

    await runJobsBefore(hang, 0);

    expect(await guest.getHang(hang.id)).toMatchObject({ myState: 'joined' });
  });
});

describe('a confirmation', () => {
  it('shows to the host', async () => {
    const { hang, host, guests } = await createHangADayAway({ guests: 2 });

    await guests[0].confirmComing(hang.id);

    const { participants } = await host.getHang(hang.id);
    expect(participants.map((guest) => guest.confirmation)).toEqual([null, 'confirmed', 'asked']);
  });

  it('can be repeated', async () => {
    const { hang, guest } = await createHangADayAway();
    await guest.confirmComing(hang.id);

    expect(await guest.confirmComing(hang.id)).toMatchObject({ myConfirmation: 'confirmed' });
  });

  it('needs a seat', async () => {
    const { hang, askers } = await createHangADayAway({ askers: 1 });

    await expect(askers[0].confirmComing(hang.id)).rejects.toMatchObject({ status: 403 });
  });
});
