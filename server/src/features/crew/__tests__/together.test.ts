import { HOUR_MS } from '@stoopside/contract';
import { createHang, postHang, type HangSetup } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { goToStart } from '../../hangs/__tests__/setups';

const server = await useTestServer();

/** A hang of two that has just started. */
async function createMeeting() {
  const setup = await createHang({ guests: 1 });
  goToStart(setup.hang);
  return setup;
}

async function meetAgain({ host, guests, community }: HangSetup) {
  const hang = await postHang(host, community, { startsAt: server.clock.fromNow(5 * HOUR_MS) });
  await guests[0].askToJoin(hang.id);
  await host.decide(hang.id, guests[0].id, 'approve');
  goToStart(hang);
  return hang;
}

describe('a hang counts neither as together nor toward "People you met"', () => {
  async function expectNotMet({ host, guests }: HangSetup) {
    const profile = await host.getProfile(guests[0].id);
    expect(profile).toMatchObject({ hangsTogether: 0, lastTogetherAt: null });
    expect(await host.list('/crew/suggestions')).toEqual([]);
  }

  it('before it has started', async () => {
    const setup = await createHang({ guests: 1 });

    goToStart(setup.hang, -1);

    await expectNotMet(setup);
  });

  it('if it was cancelled', async () => {
    const setup = await createMeeting();

    await setup.host.cancelHang(setup.hang.id);

    await expectNotMet(setup);
  });

  it('for someone who gave up their seat', async () => {
    const setup = await createMeeting();

    await setup.guests[0].leaveHang(setup.hang.id);

    await expectNotMet(setup);
  });
});

describe('hangs together', () => {
  it('are counted alike on a Crew row and a profile, with the time of the last', async () => {
    const setup = await createMeeting();
    const { host, guests } = setup;
    await host.addToCrew(guests[0].id);

    const last = await meetAgain(setup);

    const together = { hangsTogether: 2, lastTogetherAt: last.startsAt };
    expect(await host.list('/crew')).toMatchObject([together]);
    expect(await host.getProfile(guests[0].id)).toMatchObject(together);
  });

  it('show to a host on a request', async () => {
    const { host, guests, community } = await createMeeting();
    const next = await postHang(host, community);

    await guests[0].askToJoin(next.id);

    expect((await host.getHang(next.id)).requests).toMatchObject([{ hangsTogether: 1 }]);
  });
});

describe('"People you met"', () => {
  it('offers the others with a seat from the start', async () => {
    const { hang, host, guests } = await createHang({ guests: 1, askers: 1 });
    goToStart(hang);

    const offered = await guests[0].list('/crew/suggestions');

    expect(offered).toMatchObject([{ id: host.id, metAt: { id: hang.id } }]);
  });

  it('offers someone met twice once, with the later hang', async () => {
    const setup = await createMeeting();

    const later = await meetAgain(setup);

    expect(await setup.host.list('/crew/suggestions')).toMatchObject([{ metAt: { id: later.id } }]);
  });

  it('can be narrowed to one hang', async () => {
    const setup = await createMeeting();
    await meetAgain(setup);

    const offered = await setup.host.list('/crew/suggestions', { hangId: setup.hang.id });

    expect(offered).toMatchObject([{ metAt: { id: setup.hang.id } }]);
  });

  it('leaves out my Crew', async () => {
    const { host, guests } = await createMeeting();

    await host.addToCrew(guests[0].id);

    expect(await host.list('/crew/suggestions')).toEqual([]);
  });

  it('leaves out someone I removed from my Crew', async () => {
    const { host, guests } = await createMeeting();
    await host.addToCrew(guests[0].id);

    await host.call('DELETE', `/crew/${guests[0].id}`);

    expect(await host.list('/crew/suggestions')).toEqual([]);
  });

  it('keeps a dismissal after another hang together', async () => {
    const setup = await createMeeting();
    await setup.host.call('DELETE', `/crew/suggestions/${setup.guests[0].id}`);

    await meetAgain(setup);

    expect(await setup.host.list('/crew/suggestions')).toEqual([]);
  });

  it('offers someone again when their dismissal is undone', async () => {
    const { host, guests } = await createMeeting();
    await host.call('DELETE', `/crew/suggestions/${guests[0].id}`);

    await host.call('POST', `/crew/suggestions/${guests[0].id}/restore`);

    expect(await host.list('/crew/suggestions')).toMatchObject([{ id: guests[0].id }]);
  });

  it('still offers me to someone I dismissed', async () => {
    const { host, guests } = await createMeeting();

    await host.call('DELETE', `/crew/suggestions/${guests[0].id}`);

    expect(await guests[0].list('/crew/suggestions')).toMatchObject([{ id: host.id }]);
  });
});
