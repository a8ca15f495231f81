import { HOUR_MS, MINUTE_MS } from '@stoopside/contract';
import { createFullHang, createHang, createHangWithChat } from '@stoopside/dev/testing';
import { eventsDuring, type HangSetup } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { createWaitlist, goToExpiry, goToStart, idsOf, updatesAbout } from './setups';

const server = await useTestServer();

const CHANGES = Object.entries({
  asking: ({ hang, admin }: HangSetup) => admin.askToJoin(hang.id),
  approving: ({ hang, host, askers }: HangSetup) => host.decide(hang.id, askers[0].id, 'approve'),
  inviting: ({ hang, host, admin }: HangSetup) => host.inviteToHang(hang.id, [admin.id]),
  editing: ({ hang, host }: HangSetup) => host.editHang(hang.id, { title: 'Tea' }),
  reopening: ({ hang, host }: HangSetup) => host.reopenHang(hang.id),
  cancelling: ({ hang, host }: HangSetup) => host.cancelHang(hang.id),
});

describe('a closed hang', () => {
  it('keeps its guests, and ends requests, invitations and the waitlist', async () => {
    const { hang, host, admin, guests, waiting, askers } = await createWaitlist({ askers: 1 });
    await host.inviteToHang(hang.id, [admin.id]);

    await host.closeHang(hang.id);

    const people = [guests[0], askers[0], admin, waiting[0]];
    const views = await Promise.all(people.map((person) => person.getHang(hang.id)));
    expect(views.map((view) => view.myState)).toEqual(['joined', 'left', 'left', 'left']);
  });

  it('takes no requests', async () => {
    const { hang, host, admin } = await createHang();
    await host.closeHang(hang.id);

    await expect(admin.askToJoin(hang.id)).rejects.toThrow('This hang is closed');
  });

  it('stays closed when a guest leaves', async () => {
    const { hang, host, guests } = await createFullHang();
    await host.closeHang(hang.id);

    expect(await guests[0].leaveHang(hang.id)).toMatchObject({ status: 'closed' });
  });

  it.each([
    { guests: 1, status: 'open' },
    { guests: 2, status: 'full' },
  ])('reopens as $status with $guests of 2 guests', async ({ guests, status }) => {
    const { hang, host } = await createHang({ cap: 3, guests });
    await host.closeHang(hang.id);

    expect(await host.reopenHang(hang.id)).toMatchObject({ status });
  });
});

describe('a cancelled hang', async () => {
  const setup = await createHang({ askers: 1 });
  await setup.host.cancelHang(setup.hang.id);

  it.each(CHANGES)('refuses %s', async (_name, change) => {
    const refusal = { status: 409, message: 'This hang was cancelled' };

    await expect(change(setup)).rejects.toMatchObject(refusal);
  });

  it('stays cancelled when its time has passed', async () => {
    goToExpiry(setup.hang);

    expect(await setup.host.getHang(setup.hang.id)).toMatchObject({ status: 'cancelled' });
  });
});

describe('the reason for a cancellation', async () => {
  const { hang, host, admin, guests, askers } = await createHang({ guests: 1, askers: 1 });
  await host.cancelHang(hang.id, { reason: 'It is pouring' });

  it('is in the update', async () => {
    const [latest] = await updatesAbout(hang, guests[0]);

    expect(latest.text).toContain('It is pouring');
  });

  it.each([
    { part: 'a guest', person: guests[0] },
    { part: 'someone who had asked', person: askers[0] },
  ])('stays on the hang for $part', async ({ person }) => {
    expect(await person.getHang(hang.id)).toMatchObject({ cancelReason: 'It is pouring' });
  });

  it('is not for members who had no part in it', async () => {
    expect(await admin.getHang(hang.id)).toMatchObject({ cancelReason: null });
  });
});

describe('with no job running, a hang', async () => {
  const setup = await createHangWithChat({ askers: 1 });
  const { hang, host, guests, askers, chatId } = setup;

  it('is on the board until the last moment of its hour', async () => {
    goToStart(hang, HOUR_MS - 1);

    expect(await host.list('/board/mine')).toMatchObject([{ id: hang.id, status: 'open' }]);
  });

  it('is off the board at 60 minutes', async () => {
    goToStart(hang, 60 * MINUTE_MS);

    expect(await host.list('/board/mine')).toEqual([]);
  });

  it.each(CHANGES)('refuses %s at 60 minutes', async (_name, change) => {
    goToStart(hang, 60 * MINUTE_MS);
    const refusal = { status: 409, message: 'This hang has expired' };

    await expect(change(setup)).rejects.toMatchObject(refusal);
  });

  it('lets its requests lapse when it expires', async () => {
    goToExpiry(hang);

    expect(await host.getHang(hang.id)).toMatchObject({ status: 'expired', requests: [] });
    expect(await askers[0].getHang(hang.id)).toMatchObject({ myState: 'left' });
  });

  it('keeps its guest list when it expires', async () => {
    goToExpiry(hang);

    expect(idsOf((await host.getHang(hang.id)).participants)).toEqual(idsOf([host, ...guests]));
  });

  it('keeps its chat when it expires', async () => {
    goToExpiry(hang);

    await guests[0].say(chatId, 'That was fun');

    expect(await host.listMessages(chatId)).toMatchObject([{ text: 'That was fun' }]);
  });
});

describe('the expiry job', () => {
  it('tells open screens that a hang has expired', async () => {
    const { hang, admin } = await createHang({ startsAt: server.clock.fromNow(0) });
    goToExpiry(hang);

    const events = await eventsDuring(admin, server.runJobs);

    expect(events).toEqual([{ event: 'hang:changed', payload: { hangId: hang.id } }]);
  });
});

describe('a guest', async () => {
  const { hang, admin, guests, askers } = await createHang({ guests: 2, askers: 1 });

  it.each(['close', 'reopen', 'cancel', 'chat'])('may not use the host’s /%s', async (action) => {
    const trying = guests[0].call('POST', `/hangs/${hang.id}/${action}`);

    await expect(trying).rejects.toMatchObject({ status: 403 });
  });

  it.each(['approve', 'decline', 'waitlist', 'remove'] as const)('may not %s', async (decision) => {
    const deciding = guests[0].decide(hang.id, askers[0].id, decision);

    await expect(deciding).rejects.toMatchObject({ status: 403 });
  });

  it.each(['PUT', 'DELETE'])('may not %s /weekly', async (method) => {
    const trying = guests[0].call(method, `/hangs/${hang.id}/weekly`);

    await expect(trying).rejects.toMatchObject({ status: 403 });
  });

  it('may not edit', async () => {
    await expect(guests[0].editHang(hang.id, { cap: 9 })).rejects.toMatchObject({ status: 403 });
  });

  it('may not invite', async () => {
    const inviting = guests[0].inviteToHang(hang.id, [admin.id]);

    await expect(inviting).rejects.toMatchObject({ status: 403 });
  });

  it('is offered nothing but leaving and messaging the host', async () => {
    const { can } = await guests[0].getHang(hang.id);

    expect(Object.keys(can).filter((action) => can[action])).toEqual(['leave', 'messageHost']);
  });

  it('does not learn who else has asked', async () => {
    const seen = await guests[0].getHang(hang.id);

    expect(seen).toMatchObject({ requests: null, requestCount: null, waitlist: null });
  });
});

describe('the guest of a past hang', () => {
  it('is not offered to message a host who has deleted their account', async () => {
    const { hang, host, guests } = await createHang({ guests: 1 });
    goToExpiry(hang);

    await host.deleteAccount();

    expect(await guests[0].getHang(hang.id)).toMatchObject({
      host: { displayName: 'Deleted user' },
      can: { messageHost: false },
    });
  });
});
