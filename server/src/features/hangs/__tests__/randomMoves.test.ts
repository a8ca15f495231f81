import { DAY_MS, type Hang } from '@stoopside/contract';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anyRounds, playAtOnce, type HangInPlay } from './randomMoves';
import { createBusyHang, createPrivateHang, goToStart, idsOf } from './setups';

const server = await useTestServer();

function twoTimes() {
  return [server.clock.fromNow(DAY_MS), server.clock.fromNow(2 * DAY_MS)];
}

/** Its guests have just been asked "Still coming?". */
async function createFullHangInPlay(): Promise<HangInPlay> {
  const { hang, host, people } = await createBusyHang({
    startsAt: server.clock.fromNow(3 * DAY_MS),
  });
  goToStart(hang, -DAY_MS);
  await server.runJobs();
  return { hangId: hang.id, host, people: Object.values(people), times: twoTimes() };
}

/** More people can make its first time than it has seats. */
async function createHangFindingATime(): Promise<HangInPlay> {
  const times = twoTimes();
  const { hang, host, invitees } = await createPrivateHang({
    invitees: 5,
    cap: 3,
    timeOptions: times,
    startsAt: times[1],
  });
  for (const invitee of invitees.slice(0, 3)) await invitee.setAvailability(hang.id, [times[0]]);
  return { hangId: hang.id, host, people: [host, ...invitees], times };
}

function expectSound(hang: Hang) {
  const cap = hang.cap ?? Infinity;
  expect(hang.joinedCount, 'the count is within the cap').toBeLessThanOrEqual(cap);
  expect(hang.participants, 'the guest list agrees with the count').toHaveLength(hang.joinedCount);
  expect(hang.host.id, 'the host has the first seat').toBe(hang.hostId);
  if (hang.status !== 'full') expect(hang.waitlist, 'only a full hang has a line').toEqual([]);
  if (hang.inviteOnly) expect(hang.requests, 'a private hang has no requests').toEqual([]);
  if (hang.status === 'open' || hang.status === 'full') {
    const status = hang.joinedCount === cap ? 'full' : 'open';
    expect(hang.status, 'the status agrees with the count').toBe(status);
  }
  for (const { people } of hang.timeOptions ?? []) {
    const waitsForThePick = { joinedCount: 1, inviteOnly: true, weekly: false };
    expect(hang, 'the rest waits for the pick').toMatchObject(waitsForThePick);
    expect(idsOf(hang.invited), 'only invited people have ticks').toEqual(
      expect.arrayContaining(idsOf(people)),
    );
  }
}

describe('whatever its people do, in turn or at once', () => {
  it.each([
    { name: 'a full hang', create: createFullHangInPlay },
    { name: 'a hang that is finding a time', create: createHangFindingATime },
  ])('$name keeps its seats and its status sound', async ({ create }) => {
    const staysSound = fc.asyncProperty(anyRounds, async (rounds) => {
      const inPlay = await create();

      for (const moves of rounds) {
        await playAtOnce(moves, inPlay);
        expectSound(await inPlay.host.getHang(inPlay.hangId));
      }
    });

    // Shrinking would replay hundreds of hangs, and time out before it reported anything.
    await fc.assert(staysSound, { seed: 314, numRuns: 6, unbiased: true, endOnFailure: true });
  });
});
