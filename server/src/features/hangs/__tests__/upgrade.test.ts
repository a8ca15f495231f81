import { released, restoreRelease } from '@stoopside/dev/released/index';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { idsOf } from './setups';

await useTestServer();
const { hangs, people } = released;

describe('after the upgrade from format 1', () => {
  it('an earlier invitation counts as the first of two', async () => {
    const { ana, emi } = await restoreRelease();
    await ana.inviteToHang(hangs.open, [emi.id]);
    await emi.leaveHang(hangs.open);

    await expect(ana.inviteToHang(hangs.open, [emi.id])).rejects.toThrow('twice already');
  });

  it('a past hang that is made weekly invites its guests to the next week', async () => {
    const { ana, ben, dara, emi } = await restoreRelease();

    const { nextHangId } = await ana.startWeekly(hangs.expired);

    const { invited } = await ana.getHang(nextHangId);
    expect(idsOf(invited).sort()).toEqual(idsOf([ben, dara, emi]).sort());
  });

  // Kit's request to Ana was declined at 09:29:51.
  it.each([
    { cause: 'a block', blockedAt: '2026-12-03T09:29:51Z', ask: true },
    { cause: 'the host before a block', blockedAt: '2026-12-03T09:29:52Z', ask: false },
  ])('a request declined by $cause can be made again: $ask', async ({ blockedAt, ask }) => {
    const { ana, kit } = await restoreRelease(
      `INSERT INTO public.blocks VALUES ('${people.kit.id}', '${people.ana.id}', NULL, '${blockedAt}')`,
    );

    await kit.unblock(ana.id);

    expect((await kit.getHang(hangs.open)).can).toMatchObject({ ask });
  });
});
