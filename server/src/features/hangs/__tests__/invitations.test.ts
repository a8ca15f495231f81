import { DAY_MS } from '@stoopside/contract';
import { createCommunity, createFullHang, createHang, createMember } from '@stoopside/dev/testing';
import { createUser, postHang } from '@stoopside/dev/testing';
import type { HangSetup, TestUser } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { createFarFriend, createInvitation, idsOf, updateKindsAbout, updatesAbout } from './setups';

const server = await useTestServer();

async function inviteToNewHang({ host, community }: HangSetup, invitee: TestUser) {
  const hang = await postHang(host, community);
  return host.inviteToHang(hang.id, [invitee.id]);
}

describe('an invitation', () => {
  it('shows someone far away the hang and its place', async () => {
    const { hang, invitee } = await createInvitation({ placeText: 'Roof', showNearby: false });

    expect(await invitee.list('/me/hangs')).toMatchObject([
      { id: hang.id, myState: 'invited', placeText: 'Roof', can: { accept: true } },
    ]);
  });

  it('is listed for the host, and holds no seat', async () => {
    const { hang, host, invitee } = await createInvitation();

    const seen = await host.getHang(hang.id);

    expect(seen).toMatchObject({ invited: [{ id: invitee.id }], joinedCount: 1 });
  });

  it('gives a free seat to someone who accepts', async () => {
    const { hang, invitee } = await createInvitation();

    expect(await invitee.acceptInvitation(hang.id)).toMatchObject({ myState: 'joined' });
  });

  it('puts someone who accepts a full hang behind those already waiting', async () => {
    const { hang, host, admin, askers } = await createFullHang({ askers: 1 });
    await host.inviteToHang(hang.id, [admin.id]);
    await host.decide(hang.id, askers[0].id, 'waitlist');

    expect(await admin.acceptInvitation(hang.id)).toMatchObject({ myWaitlistPlace: 2 });
  });

  it('tells the host when accepting meant the waitlist', async () => {
    const { hang, host, invitee } = await createInvitation({ cap: 3, guests: 2 });

    await invitee.acceptInvitation(hang.id);

    const [latest] = await updatesAbout(hang, host);
    expect(latest.text).toContain('waitlist');
  });

  it('seats one and leaves two waiting when three accept one seat at once', async () => {
    const { hang, host, community } = await createHang({ cap: 3, guests: 1 });
    const invitees = await Promise.all([1, 2, 3].map(() => createMember(community)));
    await host.inviteToHang(hang.id, idsOf(invitees)!);

    const replies = await Promise.all(invitees.map((person) => person.acceptInvitation(hang.id)));

    const states = replies.map((reply) => reply.myState).sort();
    expect(states).toEqual(['joined', 'waitlisted', 'waitlisted']);
  });

  it('cannot be accepted once the host has withdrawn it', async () => {
    const { hang, host, invitee } = await createInvitation();
    await host.decide(hang.id, invitee.id, 'remove');

    await expect(invitee.acceptInvitation(hang.id)).rejects.toMatchObject({ status: 409 });
  });

  it('cannot be accepted by someone who only asked', async () => {
    const { hang, askers } = await createHang({ askers: 1 });

    await expect(askers[0].acceptInvitation(hang.id)).rejects.toMatchObject({ status: 409 });
  });

  it('cannot be accepted by the host for the person', async () => {
    const { hang, host, invitee } = await createInvitation();

    await expect(host.decide(hang.id, invitee.id, 'approve')).rejects.toThrow('not answered');
  });
});

describe('invitations that go with the post', () => {
  it('take the place of the news of the hang', async () => {
    const { admin: host, community } = await createCommunity();
    const invitee = await createMember(community);

    const hang = await postHang(host, community, { inviteeIds: [invitee.id] });

    expect(await updateKindsAbout(hang, invitee)).toEqual(['invited']);
  });

  it('leave no hang behind if one is refused', async () => {
    const { admin: host, community } = await createCommunity();
    const stranger = await createUser();

    await expect(postHang(host, community, { inviteeIds: [stranger.id] })).rejects.toThrow();

    expect(await host.list('/me/hangs')).toEqual([]);
  });
});

describe('inviting', () => {
  it('needs a connection', async () => {
    const { hang, host } = await createHang();
    const stranger = await createUser();

    const inviting = host.inviteToHang(hang.id, [stranger.id]);

    await expect(inviting).rejects.toMatchObject({ status: 403, code: 'not_connected' });
  });

  it('invites nobody if one of the people is refused', async () => {
    const { hang, host, admin } = await createHang();
    const stranger = await createUser();

    await expect(host.inviteToHang(hang.id, [admin.id, stranger.id])).rejects.toThrow();

    expect(await host.getHang(hang.id)).toMatchObject({ invited: [] });
  });

  it('tells a person once, however often it is repeated', async () => {
    const { hang, host, admin } = await createHang();

    await host.inviteToHang(hang.id, [admin.id, admin.id]);
    await host.inviteToHang(hang.id, [admin.id]);

    expect(await updateKindsAbout(hang, admin)).toEqual(['invited', 'posted']);
  });

  it('reaches someone who said no a second time', async () => {
    const { hang, host, invitee } = await createInvitation();
    await invitee.leaveHang(hang.id);

    const { invited } = await host.inviteToHang(hang.id, [invitee.id]);

    expect(idsOf(invited)).toEqual([invitee.id]);
  });

  it('reaches someone again whose invitation a Close ended', async () => {
    const { hang, host, invitee } = await createInvitation();
    await host.closeHang(hang.id);
    await host.reopenHang(hang.id);

    const { invited } = await host.inviteToHang(hang.id, [invitee.id]);

    expect(idsOf(invited)).toEqual([invitee.id]);
  });

  it('does not reach anyone a third time', async () => {
    const { hang, host, invitee } = await createInvitation();
    await invitee.leaveHang(hang.id);
    await host.inviteToHang(hang.id, [invitee.id]);
    await host.decide(hang.id, invitee.id, 'remove');

    await expect(host.inviteToHang(hang.id, [invitee.id])).rejects.toThrow('twice already');
  });

  it('counts a second invitation toward the daily limit', async () => {
    const setup = await createInvitation();
    const { hang, host, invitee } = setup;
    await invitee.leaveHang(hang.id);
    await host.inviteToHang(hang.id, [invitee.id]);
    await Promise.all([1, 2, 3].map(() => inviteToNewHang(setup, invitee)));

    await expect(inviteToNewHang(setup, invitee)).rejects.toMatchObject({ status: 429 });
  });

  it('reaches one person five times a day, also when six are sent at once', async () => {
    const setup = await createHang();

    const results = await Promise.allSettled(
      Array.from({ length: 6 }, () => inviteToNewHang(setup, setup.admin)),
    );

    const refusals = results.filter((result) => result.status === 'rejected');
    expect(refusals).toMatchObject([{ reason: { status: 429 } }]);
  });

  it('reaches them again a day later', async () => {
    server.clock.freeze();
    const setup = await createHang();
    await Promise.all(Array.from({ length: 5 }, () => inviteToNewHang(setup, setup.admin)));

    server.clock.advance(DAY_MS);

    expect(idsOf((await inviteToNewHang(setup, setup.admin)).invited)).toEqual([setup.admin.id]);
  });
});

describe('a friend of the host who was removed from the hang’s community', async () => {
  const { hang, host, admin, community } = await createHang();
  const friend = await createFarFriend(host);
  await friend.joinCommunity(community.id);
  await admin.removeMember(community.id, friend.id);

  it('cannot be invited', async () => {
    await expect(host.inviteToHang(hang.id, [friend.id])).rejects.toMatchObject({ status: 403 });
  });

  it('is named in the refusal of a post that invites them', async () => {
    const message = `${friend.name} cannot be invited to this hang`;

    const posting = postHang(host, community, { inviteeIds: [admin.id, friend.id] });

    await expect(posting).rejects.toMatchObject({ message, fields: { [friend.id]: message } });
  });

  it('is not offered by the picker', async () => {
    expect(idsOf(await host.list('/connections', { hangId: hang.id }))).toEqual([admin.id]);
  });
});

describe('the picker for a hang', async () => {
  const { hang, host, admin } = await createInvitation({ guests: 1, askers: 1 });

  it('leaves out people who are part of it already', async () => {
    expect(idsOf(await host.list('/connections', { hangId: hang.id }))).toEqual([admin.id]);
  });

  it('does not tell anyone but the host who those are', async () => {
    const everyone = await admin.list('/connections');

    expect(await admin.list('/connections', { hangId: hang.id })).toEqual(everyone);
  });
});
