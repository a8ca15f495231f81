import {
  createHang,
  createMember,
  createUser,
  eventsDuring,
  eventsOfEachDuring,
} from '@stoopside/dev/testing';
import { postHang, type TestUser } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { createBusyHang, createWaitlist, goToExpiry, type BusyHang } from './setups';

const server = await useTestServer();

/** The parts of those whose phones get `hang:changed` for an action, once for each event. */
async function whoHears(action: () => Promise<unknown>, people: Record<string, TestUser>) {
  await server.settled();
  const heard = await eventsOfEachDuring(Object.values(people), action);
  return Object.keys(people).flatMap((part, index) =>
    heard[index].filter(({ event }) => event === 'hang:changed').map(() => part),
  );
}

const EVERYONE = ['host', 'guest', 'otherGuest', 'waiter', 'asker', 'invitee', 'member'];

describe('hang:changed', () => {
  it.each([
    {
      change: 'a declined request',
      act: ({ id, host, asker }: BusyHang) => host.decide(id, asker.id, 'decline'),
      hearers: ['host', 'asker'],
    },
    {
      change: 'a new note on a request',
      act: ({ id, asker }: BusyHang) => asker.askToJoin(id, { note: 'Cake' }),
      hearers: ['host', 'asker'],
    },
    {
      change: 'a no to an invitation',
      act: ({ id, invitee }: BusyHang) => invitee.leaveHang(id),
      hearers: ['host', 'invitee'],
    },
    {
      change: 'an announcement',
      act: ({ id, host }: BusyHang) => host.tellGuests(id, 'Side door'),
      hearers: ['host', 'guest', 'otherGuest', 'invitee'],
    },
    {
      change: 'a seat changing hands',
      act: ({ id, guest }: BusyHang) => guest.leaveHang(id),
      hearers: EVERYONE,
    },
    {
      change: 'a cancellation',
      act: ({ id, host }: BusyHang) => host.cancelHang(id),
      hearers: EVERYONE,
    },
  ])('for $change reaches only those whom it concerns', async ({ act, hearers }) => {
    const busy = await createBusyHang();
    const others = { member: await createMember(busy.community), stranger: await createUser() };

    expect(await whoHears(() => act(busy), { ...busy.people, ...others })).toEqual(hearers);
  });

  it('tells a member of a new hang', async () => {
    const { admin: member, host, community } = await createHang();

    expect(await whoHears(() => postHang(host, community), { member })).toEqual(['member']);
  });

  it('tells the host of a request', async () => {
    const { hang, admin, host } = await createHang();

    expect(await whoHears(() => admin.askToJoin(hang.id), { host })).toEqual(['host']);
  });

  it('tells those who move up the waitlist', async () => {
    const { hang, waiting } = await createWaitlist({ waiting: 2 });

    expect(await whoHears(() => waiting[0].leaveHang(hang.id), { next: waiting[1] })).toEqual([
      'next',
    ]);
  });

  it('is not sent for the past hangs of two people who block each other', async () => {
    const { hang, admin, host, guests } = await createHang({ guests: 1 });
    goToExpiry(hang);

    expect(await eventsDuring(admin, () => guests[0].block(host.id))).toEqual([]);
  });
});
