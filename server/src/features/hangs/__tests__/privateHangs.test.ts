import { createCommunity, createHang, createMember } from '@stoopside/dev/testing';
import { createUser, eventsDuring, postHang } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { createPrivateHang, goToExpiry, idsOf, updateKindsAbout } from './setups';

const server = await useTestServer();

describe('a private hang', async () => {
  const { hang, host, admin, invitees, community } = await createPrivateHang({
    title: 'Secret supper',
    showNearby: true,
  });
  await admin.addToCrew(host.id);

  it('is on the board of those invited', async () => {
    expect(idsOf(await invitees[0].list('/board/mine'))).toEqual([hang.id]);
  });

  it('is a 404 for anyone else, an admin included', async () => {
    await expect(admin.getHang(hang.id, community)).rejects.toMatchObject({ status: 404 });
  });

  it('is a 404 for a member who asks to join', async () => {
    await expect(admin.askToJoin(hang.id)).rejects.toMatchObject({ status: 404 });
  });

  it('is not on the nearby board', async () => {
    const passerBy = await createUser();

    expect(
      await passerBy.list('/board/nearby', { lat: community.lat, lng: community.lng }),
    ).toEqual([]);
  });

  it.each(
    Object.entries({
      board: '/board/mine',
      'community’s list': `/communities/${community.id}/hangs`,
      Crew: '/crew',
      'view of the host’s profile': `/users/${host.id}/hangs`,
      Updates: '/updates',
    }),
  )('is not in a fellow member’s %s', async (_name, path) => {
    expect(JSON.stringify(await admin.get(path))).not.toContain(hang.id);
  });

  it('is in no e-mail to a fellow member', () => {
    expect(JSON.stringify(server.mailbox.to(admin.email))).not.toContain('Secret supper');
  });
});

describe('a fellow member', () => {
  it('hears no live event from a private hang', async () => {
    const { host, admin, invitees, community } = await createPrivateHang();

    const events = await eventsDuring(admin, async () => {
      const { id } = await postHang(host, community, {
        inviteOnly: true,
        inviteeIds: idsOf(invitees),
      });
      await invitees[0].acceptInvitation(id);
      await host.cancelHang(id);
    });

    expect(events).toEqual([]);
  });

  it('does not find a private hang among a gym’s past ones', async () => {
    const { community, admin } = await createCommunity({ placeType: 'gym' });
    goToExpiry(await postHang(await createMember(community), community, { inviteOnly: true }));

    expect(await admin.list(`/communities/${community.id}/hangs`, { when: 'past' })).toEqual([]);
  });
});

describe('someone invited to a private hang', () => {
  it('can say no and change their mind', async () => {
    const { hang, invitees } = await createPrivateHang();
    await invitees[0].leaveHang(hang.id);

    expect(await invitees[0].acceptInvitation(hang.id)).toMatchObject({ myState: 'joined' });
  });

  it('cannot make a request', async () => {
    const { hang, invitees } = await createPrivateHang();
    await invitees[0].leaveHang(hang.id);

    await expect(invitees[0].askToJoin(hang.id)).rejects.toThrow('by invitation only');
  });

  it('can report its host to the admins', async () => {
    const { hang, host, admin, invitees, community } = await createPrivateHang();

    await invitees[0].report({ targetUserId: host.id, hangId: hang.id });

    expect(await admin.list(`/communities/${community.id}/reports`)).toHaveLength(1);
  });

  it('has it taken off their open screen when uninvited', async () => {
    const { hang, host, invitees } = await createPrivateHang();

    const events = await eventsDuring(invitees[0], () =>
      host.decide(hang.id, invitees[0].id, 'remove'),
    );

    expect(events).toContainEqual({ event: 'hang:changed', payload: { hangId: hang.id } });
  });
});

describe.each([
  { action: 'uninvites', hadSeat: false, kind: 'invitation_withdrawn' },
  { action: 'removes', hadSeat: true, kind: 'removed' },
])('someone whom the host of a private hang $action', async ({ hadSeat, kind }) => {
  const { hang, host, invitees } = await createPrivateHang();
  const [person] = invitees;
  if (hadSeat) await person.acceptInvitation(hang.id);
  await host.decide(hang.id, person.id, 'remove');

  it('is told', async () => {
    expect(await updateKindsAbout(hang, person)).toEqual([kind]);
  });

  it('then gets a 404', async () => {
    await expect(person.getHang(hang.id)).rejects.toMatchObject({ status: 404 });
  });
});

describe('a private hang that is opened to the community', async () => {
  const { hang, host, admin, invitees } = await createPrivateHang();
  const opened = await host.editHang(hang.id, { inviteOnly: false });

  it('is on the board, and takes requests', async () => {
    expect(await admin.list('/board/mine')).toMatchObject([{ id: hang.id, can: { ask: true } }]);
  });

  it('is announced to members who were not invited', async () => {
    expect(await updateKindsAbout(hang, admin)).toEqual(['posted']);
    expect(await updateKindsAbout(hang, invitees[0])).toEqual(['invited']);
  });

  it('is not shown nearby', () => {
    expect(opened.showNearby).toBe(false);
  });
});

describe('a hang that was open', () => {
  it('cannot be made private', async () => {
    const { hang, host } = await createHang();

    await expect(host.editHang(hang.id, { inviteOnly: true })).rejects.toMatchObject({
      status: 409,
    });
  });
});
