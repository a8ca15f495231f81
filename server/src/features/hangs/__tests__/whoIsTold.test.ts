/** The same table stands in docs/rules.md. */
import { DAY_MS, HOUR_MS, type Update } from '@stoopside/contract';
import { createHang, createMember, postHang, type TestUser } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { createBusyHang, createPrivateHang, goToExpiry, goToStart } from './setups';

const server = await useTestServer();

/** The kind of update that an action adds for each person. Those who get none are left out. */
async function updatesFrom(action: () => Promise<unknown>, people: Record<string, TestUser>) {
  await server.settled();
  await Promise.all(Object.values(people).map((person) => person.call('PUT', '/updates/read')));
  await action();
  await server.settled();

  const kinds: Record<string, string> = {};
  for (const [part, person] of Object.entries(people)) {
    const unread = (await person.list<Update>('/updates')).filter((update) => !update.read);
    if (unread.length > 0) kinds[part] = unread.map((update) => update.kind).join();
  }
  return kinds;
}

/** A full hang in three days, with someone in every state, and a member who has no part in it. */
async function createHangWithEveryone() {
  const busy = await createBusyHang({ startsAt: server.clock.fromNow(3 * DAY_MS) });
  const { id, host, community } = busy;
  const [declined, left, member] = await Promise.all([1, 2, 3].map(() => createMember(community)));
  await declined.askToJoin(id);
  await host.decide(id, declined.id, 'decline');
  await left.askToJoin(id);
  await left.leaveHang(id);
  return { ...busy, member, people: { ...busy.people, declined, left, member } };
}

interface Row {
  event: string;
  act: (setup: Awaited<ReturnType<typeof createHangWithEveryone>>) => Promise<unknown>;
  told: Record<string, string>;
}

function guests(kind: string) {
  return { guest: kind, otherGuest: kind };
}

function everyoneInvolved(kind: string) {
  return { ...guests(kind), invitee: kind, waiter: kind, asker: kind };
}

const TABLE: Row[] = [
  { event: 'someone asks', act: ({ id, member }) => member.askToJoin(id), told: { host: 'asked' } },
  {
    event: 'an asker changes their note',
    act: ({ id, asker }) => asker.askToJoin(id, { note: 'I have cake' }),
    told: {},
  },
  {
    event: 'an asker withdraws',
    act: ({ id, asker }) => asker.leaveHang(id),
    told: { host: 'request_withdrawn' },
  },
  {
    event: 'the host declines',
    act: ({ id, host, asker }) => host.decide(id, asker.id, 'decline'),
    told: { asker: 'declined' },
  },
  {
    event: 'the host waitlists',
    act: ({ id, host, asker }) => host.decide(id, asker.id, 'waitlist'),
    told: { asker: 'waitlisted' },
  },
  {
    event: 'someone leaves the waitlist',
    act: ({ id, waiter }) => waiter.leaveHang(id),
    told: { host: 'waitlist_left' },
  },
  {
    event: 'the host takes someone off the waitlist',
    act: ({ id, host, waiter }) => host.decide(id, waiter.id, 'remove'),
    told: { waiter: 'declined' },
  },
  {
    event: 'the host invites',
    act: ({ id, host, member }) => host.inviteToHang(id, [member.id]),
    told: { member: 'invited' },
  },
  {
    event: 'an invitation is accepted',
    act: ({ id, invitee }) => invitee.acceptInvitation(id),
    told: { host: 'invitation_accepted' },
  },
  {
    event: 'an invitation is turned down',
    act: ({ id, invitee }) => invitee.leaveHang(id),
    told: { host: 'invitation_declined' },
  },
  {
    event: 'an invitation is withdrawn',
    act: ({ id, host, invitee }) => host.decide(id, invitee.id, 'remove'),
    told: { invitee: 'invitation_withdrawn' },
  },
  {
    event: 'a guest leaves',
    act: ({ id, guest }) => guest.leaveHang(id),
    told: { host: 'guest_left', waiter: 'seat_freed' },
  },
  {
    event: 'the host removes a guest',
    act: ({ id, host, guest }) => host.decide(id, guest.id, 'remove'),
    told: { guest: 'removed', waiter: 'seat_freed' },
  },
  {
    event: 'a guest blocks the host',
    act: ({ host, guest }) => guest.block(host.id),
    told: { waiter: 'seat_freed' },
  },
  {
    event: 'a seat is added',
    act: ({ id, host }) => host.editHang(id, { cap: 4 }),
    told: { waiter: 'seat_freed' },
  },
  {
    event: 'the time changes',
    act: ({ id, host }) => host.editHang(id, { startsAt: server.clock.fromNow(HOUR_MS) }),
    told: everyoneInvolved('changed'),
  },
  {
    event: 'the place changes',
    act: ({ id, host }) => host.editHang(id, { placeText: 'Roof' }),
    told: everyoneInvolved('changed'),
  },
  {
    event: 'the note changes',
    act: ({ id, host }) => host.editHang(id, { note: 'Bring a mug' }),
    told: everyoneInvolved('changed'),
  },
  {
    event: 'the title or type changes',
    act: ({ id, host }) => host.editHang(id, { title: 'Tea', type: 'other' }),
    told: {},
  },
  { event: 'it starts to repeat', act: ({ id, host }) => host.startWeekly(id), told: {} },
  {
    event: 'the host tells guests',
    act: ({ id, host }) => host.tellGuests(id, 'Side door'),
    told: { ...guests('announced'), invitee: 'announced' },
  },
  {
    event: 'the chat opens',
    act: ({ id, host }) => host.openGroupChat(id),
    told: guests('chat_opened'),
  },
  {
    event: 'it is a day away',
    act: ({ hang }) => {
      goToStart(hang, -DAY_MS);
      return server.runJobs();
    },
    told: guests('still_coming'),
  },
  {
    event: 'a guest is running late',
    act: ({ hang, guest }) => {
      goToStart(hang);
      return guest.setArrival(hang.id, 'late');
    },
    told: { host: 'running_late', otherGuest: 'running_late' },
  },
  {
    event: 'a guest is on their way',
    act: ({ hang, guest }) => {
      goToStart(hang);
      return guest.setArrival(hang.id, 'on_my_way');
    },
    told: {},
  },
  {
    event: 'it is closed',
    act: ({ id, host }) => host.closeHang(id),
    told: { invitee: 'request_ended', waiter: 'request_ended', asker: 'request_ended' },
  },
  {
    event: 'it is cancelled',
    act: ({ id, host }) => host.cancelHang(id),
    told: everyoneInvolved('cancelled'),
  },
  {
    event: 'it expires',
    act: ({ hang }) => {
      goToExpiry(hang);
      return server.runJobs();
    },
    told: { waiter: 'request_lapsed', asker: 'request_lapsed' },
  },
];

describe('each person concerned gets one update, and nobody else any', () => {
  it.each(TABLE)('when $event', async ({ act, told }) => {
    const setup = await createHangWithEveryone();

    expect(await updatesFrom(() => act(setup), setup.people)).toEqual(told);
  });

  it('when a hang is posted', async () => {
    const { host, admin: member, community } = await createHang();

    const told = await updatesFrom(() => postHang(host, community), { host, member });

    expect(told).toEqual({ member: 'posted' });
  });

  it('when the host approves', async () => {
    const { hang, host, guests, askers } = await createHang({ guests: 1, askers: 1 });
    const approve = () => host.decide(hang.id, askers[0].id, 'approve');

    const told = await updatesFrom(approve, { host, guest: guests[0], asker: askers[0] });

    expect(told).toEqual({ asker: 'approved' });
  });

  it('when a time is picked', async () => {
    const times = [server.clock.fromNow(DAY_MS), server.clock.fromNow(2 * DAY_MS)];
    const fields = { invitees: 3, timeOptions: times, startsAt: times[1] };
    const { hang, host, admin: member, invitees } = await createPrivateHang(fields);
    const [ticked, silent, saidNo] = invitees;
    await ticked.setAvailability(hang.id, times);
    await saidNo.leaveHang(hang.id);
    const pick = () => host.pickTime(hang.id, times[0]);

    const told = await updatesFrom(pick, { host, member, ticked, silent, saidNo });

    expect(told).toEqual({ ticked: 'time_picked', silent: 'time_picked' });
  });

  it('when a request is sent twice at once', async () => {
    const { hang, host, admin: asker } = await createHang();
    const askTwice = () => Promise.all([asker.askToJoin(hang.id), asker.askToJoin(hang.id)]);

    expect(await updatesFrom(askTwice, { host, asker })).toEqual({ host: 'asked' });
  });

  it('when the chat is opened twice at once', async () => {
    const { id, host, people } = await createBusyHang();
    const openTwice = () => Promise.all([host.openGroupChat(id), host.openGroupChat(id)]);

    expect(await updatesFrom(openTwice, people)).toEqual(guests('chat_opened'));
  });

  it('when the community is deleted after the host has moved out', async () => {
    const { host, admin, community } = await createHang();
    await host.leaveCommunity(community.id);
    const deleteCommunity = () => admin.call('DELETE', `/communities/${community.id}`);

    expect(await updatesFrom(deleteCommunity, { host, admin })).toEqual({ host: 'cancelled' });
  });
});
