import { createCommunity, createHang, createMember, postHang } from '@stoopside/dev/testing';
import type { TestUser } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { createBusyHang, goToExpiry, idsOf } from './setups';
import { finishWeek } from './weeks';

const server = await useTestServer();
const placeText = 'Flat 4B';

async function createGymHang() {
  const { community, admin } = await createCommunity({ placeType: 'gym' });
  const host = await createMember(community);
  return { community, admin, host, hang: await postHang(host, community, { placeText }) };
}

function changeType(admin: TestUser, { id }: { id: string }, placeType: string) {
  return admin.call('PATCH', `/communities/${id}`, { placeType });
}

function listPastHangs(person: TestUser, { id }: { id: string }) {
  return person.list<{ id: string }>(`/communities/${id}/hangs`, { when: 'past' });
}

describe('the place of a hang in a home', async () => {
  const { id, community, host, guest, invitee, asker, waiter } = await createBusyHang({
    placeText,
  });
  const member = await createMember(community);
  await host.editHang(id, { placeText: 'Flat 9C' });
  await server.settled();

  it.each(Object.entries({ guest, invitee }))('is shown to the %s', async (_part, person) => {
    expect(await person.getHang(id)).toMatchObject({ placeText: 'Flat 9C', placeHidden: false });
  });

  it.each(Object.entries({ member, asker, waiter }))(
    'is in nothing that the %s gets',
    async (_part, person) => {
      const paths = [`/hangs/${id}`, '/me/hangs', `/communities/${community.id}/hangs`, '/updates'];

      const replies = await Promise.all(paths.map((path) => person.get(path)));

      const sent = [server.pushes.to(person.id), server.mailbox.to(person.email)];
      expect(JSON.stringify([replies, sent])).not.toContain('Flat ');
    },
  );

  it('is marked as hidden for a member, who still sees the community', async () => {
    expect(await member.getHang(id)).toMatchObject({
      placeHidden: true,
      community: { id: community.id },
    });
  });
});

describe('a home’s past hangs', async () => {
  const { hang, community, admin, guests } = await createHang({ guests: 1 });

  it('are listed to those who had a part in them', async () => {
    goToExpiry(hang);

    expect(idsOf(await listPastHangs(guests[0], community))).toEqual([hang.id]);
  });

  it('are not listed to other members', async () => {
    goToExpiry(hang);

    expect(await listPastHangs(admin, community)).toEqual([]);
  });
});

describe('in a gym, every member', () => {
  it('sees a hang’s place', async () => {
    const { hang, admin } = await createGymHang();

    expect(await admin.getHang(hang.id)).toMatchObject({ placeText });
  });

  it('sees the past hangs', async () => {
    const { hang, admin, community } = await createGymHang();
    goToExpiry(hang);

    expect(idsOf(await listPastHangs(admin, community))).toEqual([hang.id]);
  });
});

describe('a change of type', () => {
  it('to a home hides the places of the hangs there', async () => {
    const { hang, admin, community } = await createGymHang();

    await changeType(admin, community, 'apartment');

    expect(await admin.getHang(hang.id)).toMatchObject({ placeText: null });
  });

  it('from a home reveals no place that was given in it', async () => {
    const { hang, admin, community } = await createHang({ placeText });

    await changeType(admin, community, 'gym');

    expect(await admin.getHang(hang.id)).toMatchObject({ placeText: null });
  });

  it('from a home does not reveal it through the next week either', async () => {
    const { hang, host, admin, community } = await createHang({ placeText, weekly: true });
    await changeType(admin, community, 'gym');

    const nextWeek = await finishWeek(host, hang);

    expect(await admin.getHang(nextWeek.id)).toMatchObject({ placeText: null });
  });
});

describe('a host’s answer about Nearby', () => {
  it('can come with making a past hang weekly, and holds for its next week', async () => {
    const { hang, host } = await createHang();
    goToExpiry(hang);

    await host.call('PUT', `/hangs/${hang.id}/weekly`, { showNearby: false });

    expect(await host.list('/me/hangs')).toMatchObject([{ showNearby: false }]);
  });

  it.each([true, false])('is remembered when it is %s', async (showNearby) => {
    const { host, community } = await createHang({ showNearby });

    expect(await host.getCommunity(community.id)).toMatchObject({ myShowNearby: showNearby });
  });

  it('follows an edit', async () => {
    const { hang, host, community } = await createHang({ showNearby: true });

    await host.editHang(hang.id, { showNearby: false });

    expect(await host.getCommunity(community.id)).toMatchObject({ myShowNearby: false });
  });

  it('is not given by the default', async () => {
    const { host, community } = await createHang();

    expect(await host.getCommunity(community.id)).toMatchObject({ myShowNearby: null });
  });

  it('is not given by a private hang', async () => {
    const { host, community } = await createHang({ inviteOnly: true, showNearby: false });

    expect(await host.getCommunity(community.id)).toMatchObject({ myShowNearby: null });
  });
});
