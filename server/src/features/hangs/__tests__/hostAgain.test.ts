import { createHang, postHang } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { createPrivateHang, goToExpiry, goToStart, idsOf, refusalNaming } from './setups';
import { finishWeek } from './weeks';

await useTestServer();

async function createHangHostedAgain() {
  const setup = await createHang();
  goToExpiry(setup.hang);
  const again = await postHang(setup.host, setup.community, { hostAgainOf: setup.hang.id });
  return { ...setup, again };
}

describe('Host again', () => {
  it.each([
    { moment: 'before the start', offsetMs: -1, hostAgain: false },
    { moment: 'from the start', offsetMs: 0, hostAgain: true },
  ])('is offered $moment: $hostAgain', async ({ offsetMs, hostAgain }) => {
    const { hang, host } = await createHang();
    goToStart(hang, offsetMs);

    expect((await host.getHang(hang.id)).can).toMatchObject({ hostAgain });
  });

  it('is offered for a cancelled hang', async () => {
    const { hang, host } = await createHang();

    expect((await host.cancelHang(hang.id)).can.hostAgain).toBe(true);
  });

  it('is not offered while a hang repeats by itself', async () => {
    const { hang, host } = await createHang({ weekly: true });

    expect((await host.cancelHang(hang.id)).can.hostAgain).toBe(false);
  });

  it('leads from the old hang to the new one', async () => {
    const { hang, host, again } = await createHangHostedAgain();

    expect(await host.getHang(hang.id)).toMatchObject({ nextHangId: again.id });
  });

  it('makes no duplicate the second time', async () => {
    const { hang, host, community, again } = await createHangHostedAgain();

    const repeat = await postHang(host, community, {
      hostAgainOf: hang.id,
      startsAt: again.startsAt,
    });

    expect(repeat.id).toBe(again.id);
  });

  it('posts anew once the first was cancelled', async () => {
    const { hang, host, community, again } = await createHangHostedAgain();
    await host.cancelHang(again.id);

    const repeat = await postHang(host, community, {
      hostAgainOf: hang.id,
      startsAt: again.startsAt,
    });

    expect(repeat).toMatchObject({ status: 'open' });
  });

  it('keeps the old hang from being made weekly, which would double it', async () => {
    const { hang, host } = await createHangHostedAgain();

    await expect(host.startWeekly(hang.id)).rejects.toThrow('hosting this again already');
  });

  it('offers everyone who was still on the list of a private hang', async () => {
    const { hang, host, invitees } = await createPrivateHang({ invitees: 2 });
    const [invited, uninvited] = invitees;
    await host.decide(hang.id, uninvited.id, 'remove');

    await host.cancelHang(hang.id);

    expect(idsOf(await host.list('/connections', { guestsOf: hang.id }))).toEqual([invited.id]);
  });

  it('is only for one’s own hangs', async () => {
    const { hang, admin, community } = await createHang();

    await expect(postHang(admin, community, { hostAgainOf: hang.id })).rejects.toMatchObject(
      refusalNaming('hostAgainOf'),
    );
  });
});

describe('a hang whose Host again became weekly', () => {
  async function createSecondWeek() {
    const setup = await createHangHostedAgain();
    await setup.host.startWeekly(setup.again.id);
    return { ...setup, week: await finishWeek(setup.host, setup.again) };
  }

  it('leads to the coming week', async () => {
    const { hang, host, week } = await createSecondWeek();

    expect(await host.getHang(hang.id)).toMatchObject({ nextHangId: week.id });
  });

  it('makes no duplicate of that week when hosted again', async () => {
    const { hang, host, community, week } = await createSecondWeek();

    const repeat = await postHang(host, community, {
      hostAgainOf: hang.id,
      startsAt: week.startsAt,
    });

    expect(repeat.id).toBe(week.id);
  });

  it('cannot be made weekly as well', async () => {
    const { hang, host } = await createSecondWeek();

    await expect(host.startWeekly(hang.id)).rejects.toThrow('hosting this again already');
  });
});
