import { HOUR_MS, type Update } from '@stoopside/contract';
import { createFullHang, createHang, type TestUser } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { createBusyHang, type BusyHang } from '../../hangs/__tests__/setups';

const server = await useTestServer();

/** The kinds of update that an action adds for each person. Those who get none are left out. */
async function updatesFrom(action: () => Promise<unknown>, people: Record<string, TestUser>) {
  await Promise.all(Object.values(people).map((person) => person.call('PUT', '/updates/read')));
  await action();

  const kinds: Record<string, string[]> = {};
  for (const [part, person] of Object.entries(people)) {
    const unread = (await person.list<Update>('/updates')).filter((update) => !update.read);
    if (unread.length > 0) kinds[part] = unread.map((update) => update.kind);
  }
  return kinds;
}

interface Case {
  event: string;
  act: (hang: BusyHang) => Promise<unknown>;
  told: Record<string, string[]>;
}

const CASES: Case[] = [
  {
    event: 'a new note on a request',
    act: ({ id, asker }) => asker.askToJoin(id, { note: 'I have cake' }),
    told: {},
  },
  {
    event: 'declining',
    act: ({ id, host, asker }) => host.decide(id, asker.id, 'decline'),
    told: { asker: ['declined'] },
  },
  {
    event: 'waitlisting',
    act: ({ id, host, asker }) => host.decide(id, asker.id, 'waitlist'),
    told: { asker: ['waitlisted'] },
  },
  {
    event: 'a guest leaving',
    act: ({ id, guest }) => guest.leaveHang(id),
    told: { host: ['guest_left'], waiter: ['seat_freed'] },
  },
  {
    event: 'removing a guest',
    act: ({ id, host, guest }) => host.decide(id, guest.id, 'remove'),
    told: { guest: ['removed'], waiter: ['seat_freed'] },
  },
  {
    event: 'a new title and an added seat',
    act: ({ id, host }) => host.editHang(id, { title: 'Tea for four', cap: 4 }),
    told: { waiter: ['seat_freed'] },
  },
  {
    event: 'a new time and place',
    act: ({ id, host }) =>
      host.editHang(id, { startsAt: server.clock.fromNow(HOUR_MS), placeText: 'Roof' }),
    told: { guest: ['changed'], otherGuest: ['changed'] },
  },
  {
    event: 'opening the chat twice',
    act: ({ id, host }) => Promise.all([host.openGroupChat(id), host.openGroupChat(id)]),
    told: { guest: ['chat_opened'], otherGuest: ['chat_opened'] },
  },
  {
    event: 'closing',
    act: ({ id, host }) => host.closeHang(id),
    told: { waiter: ['request_ended'], asker: ['request_ended'], invitee: ['request_ended'] },
  },
  {
    event: 'cancelling',
    act: ({ id, host }) => host.cancelHang(id),
    told: {
      guest: ['cancelled'],
      otherGuest: ['cancelled'],
      waiter: ['cancelled'],
      asker: ['cancelled'],
      invitee: ['cancelled'],
    },
  },
  {
    event: 'accepting an invitation',
    act: ({ id, invitee }) => invitee.acceptInvitation(id),
    told: { host: ['invitation_accepted'] },
  },
  {
    event: 'turning an invitation down',
    act: ({ id, invitee }) => invitee.leaveHang(id),
    told: { host: ['invitation_declined'] },
  },
  {
    event: 'withdrawing an invitation',
    act: ({ id, host, invitee }) => host.decide(id, invitee.id, 'remove'),
    told: { invitee: ['invitation_withdrawn'] },
  },
];

describe('each person concerned gets one update, and nobody else any', () => {
  it.each(CASES)('for $event', async ({ act, told }) => {
    const hang = await createBusyHang();

    expect(await updatesFrom(() => act(hang), hang.people)).toEqual(told);
  });

  it('for a request that is sent twice at once', async () => {
    const { hang, host, guests, admin: asker } = await createHang({ guests: 1 });
    const askTwice = () => Promise.all([asker.askToJoin(hang.id), asker.askToJoin(hang.id)]);

    const told = await updatesFrom(askTwice, { host, guest: guests[0], asker });

    expect(told).toEqual({ host: ['asked'] });
  });

  it('for an approval', async () => {
    const { hang, host, guests, askers } = await createHang({ guests: 1, askers: 1 });
    const approve = () => host.decide(hang.id, askers[0].id, 'approve');

    const told = await updatesFrom(approve, { host, guest: guests[0], asker: askers[0] });

    expect(told).toEqual({ asker: ['approved'] });
  });

  it('for a hang that is cancelled with its community, after the host has moved out', async () => {
    const { host, admin, community } = await createHang();
    await host.leaveCommunity(community.id);
    const deleteCommunity = () => admin.call('DELETE', `/communities/${community.id}`);

    expect(await updatesFrom(deleteCommunity, { host, admin })).toEqual({ host: ['cancelled'] });
  });
});

describe('an action that is rolled back', () => {
  it('leaves no update and sends no push', async () => {
    const { hang, host, askers } = await createHang({ cap: 3, guests: 1, askers: 1 });
    // Marking the hang full is an approval's last step, after its update has been written.
    await server.context.db.query(
      `ALTER TABLE hangs ADD CHECK (id <> '${hang.id}' OR status <> 'full')`,
    );

    const approving = host.decide(hang.id, askers[0].id, 'approve');

    await expect(approving).rejects.toMatchObject({ status: 500 });
    await server.settled();
    expect(await askers[0].list('/updates')).toEqual([]);
    expect(server.pushes.to(askers[0].id)).toEqual([]);
  });
});

describe('the Updates list', () => {
  it('is newest first, and counts the unread of every page', async () => {
    const { hang, host, guests } = await createFullHang();

    expect(await host.get('/updates', { limit: 1 })).toMatchObject({
      items: [{ hangId: hang.id, text: `${guests[1].name} asked to join`, read: false }],
      unreadCount: 2,
    });
  });

  it('leaves newer updates unread when read up to one', async () => {
    const { host } = await createHang({ askers: 2 });
    const [, older] = await host.list<Update>('/updates');

    await host.call('PUT', '/updates/read', { upTo: older.id });

    expect(await host.list('/updates')).toMatchObject([{ read: false }, { read: true }]);
  });

  it('is marked read for its reader alone', async () => {
    const { host, guests } = await createHang({ guests: 1 });

    await host.call('PUT', '/updates/read');

    expect(await host.get('/updates')).toMatchObject({ unreadCount: 0 });
    expect(await guests[0].get('/updates')).toMatchObject({ unreadCount: 1 });
  });

  it('gives the old and the new place just as they were typed', async () => {
    const placeText = { from: "Joe's $1 bar", to: 'Room \\4; "B" :left ? $$' };
    const { hang, host, guests } = await createHang({ guests: 1, placeText: placeText.from });

    await host.editHang(hang.id, { placeText: placeText.to });

    const [update] = await guests[0].list<Update>('/updates');
    expect(update.change).toEqual({ placeText });
    expect(update.text).toBe(`Place changed from “${placeText.from}” to “${placeText.to}”`);
  });
});
