import { HOUR_MS } from '@stoopside/contract';
import { createHang, createUser, eventsDuring, metersNorthOf } from '@stoopside/dev/testing';
import type { HangSetup, TestUser } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { addOutsideAsker, addOutsideGuest } from './setups';

const server = await useTestServer();
const passerBy = await createUser();

const placeText = 'Flat 4B';

/** Matches any place in a flat, and anything that names the hang's community. */
function placeOrCommunity({ community }: HangSetup) {
  return new RegExp(['Flat ', community.id, community.name, community.chatId].join('|'));
}

/** All that a person can fetch or has been sent about a hang, as one text. */
async function everythingKnownTo(person: TestUser, { hang, host, community }: HangSetup) {
  await server.settled();
  const position = { ...metersNorthOf(community, 1200) };
  const replies = await Promise.all([
    person.getHang(hang.id, position),
    person.get('/board/nearby', position),
    person.get('/me/hangs'),
    person.get('/me/hangs', { when: 'past' }),
    person.get('/updates'),
    person.get('/chats'),
    person.getProfile(host.id),
  ]);
  return JSON.stringify([replies, server.pushes.to(person.id), server.mailbox.to(person.email)]);
}

describe('someone passing by', async () => {
  const setup = await createHang({ placeText, note: 'Bring a mug', guests: 1 });
  const { hang, host, guests, community } = setup;

  it('sees the title, type, note, time, host and guests', async () => {
    expect(await passerBy.getHang(hang.id, community)).toMatchObject({
      title: hang.title,
      type: hang.type,
      note: 'Bring a mug',
      startsAt: hang.startsAt,
      host: { id: host.id },
      participants: [{ id: host.id }, { id: guests[0].id }],
    });
  });

  it('learns neither the place nor the community', async () => {
    expect(await everythingKnownTo(passerBy, setup)).not.toMatch(placeOrCommunity(setup));
  });

  it.each([
    [0, 1],
    [999, 1],
    [1001, 2],
    [4999, 5],
  ])('reads %i m as %i km', async (meters, distanceKm) => {
    const seen = await passerBy.getHang(hang.id, metersNorthOf(community, meters));

    expect(seen).toMatchObject({ distanceKm });
  });

  it('gets a 404 from beyond 5 km', async () => {
    const looking = passerBy.getHang(hang.id, metersNorthOf(community, 5001));

    await expect(looking).rejects.toMatchObject({ status: 404 });
  });

  it('gets a 404 without a position', async () => {
    await expect(passerBy.getHang(hang.id)).rejects.toMatchObject({ status: 404 });
  });
});

describe('with "Show to people nearby" off', async () => {
  const { hang, admin, community } = await createHang({ showNearby: false });
  const position = { lat: community.lat, lng: community.lng };

  it('a hang is not on the nearby board', async () => {
    expect(await passerBy.list('/board/nearby', position)).toEqual([]);
  });

  it('an outsider who opens it gets a 404', async () => {
    await expect(passerBy.getHang(hang.id, position)).rejects.toMatchObject({ status: 404 });
  });

  it('an outsider who asks gets a 404', async () => {
    await expect(passerBy.askToJoin(hang.id, position)).rejects.toMatchObject({ status: 404 });
  });

  it('a member still sees it', async () => {
    expect(await admin.list('/board/mine')).toMatchObject([{ id: hang.id }]);
  });

  it('an outsider who asked earlier still sees it', async () => {
    const setup = await createHang();
    const outsider = await addOutsideAsker(setup);

    await setup.host.editHang(setup.hang.id, { showNearby: false });

    expect(await outsider.getHang(setup.hang.id)).toMatchObject({ myState: 'requested' });
  });
});

describe('the place and the community stay hidden from an outsider', () => {
  it('in the replies to asking and withdrawing', async () => {
    const setup = await createHang({ placeText });
    const outsider = await createUser();

    const asked = await outsider.askToJoin(setup.hang.id, metersNorthOf(setup.community, 10));
    const withdrawn = await outsider.leaveHang(setup.hang.id);

    expect(JSON.stringify([asked, withdrawn])).not.toMatch(placeOrCommunity(setup));
  });

  it.each(['decline', 'waitlist'] as const)('whom the host chose to %s', async (decision) => {
    const setup = await createHang({ placeText, cap: 3, guests: 2 });
    const outsider = await addOutsideAsker(setup);

    await setup.host.decide(setup.hang.id, outsider.id, decision);

    expect(await everythingKnownTo(outsider, setup)).not.toMatch(placeOrCommunity(setup));
  });

  it.each(['close', 'cancel'])('whose request a %s ended', async (action) => {
    const setup = await createHang({ placeText });
    const outsider = await addOutsideAsker(setup);

    await setup.host.call('POST', `/hangs/${setup.hang.id}/${action}`);

    expect(await everythingKnownTo(outsider, setup)).not.toMatch(placeOrCommunity(setup));
  });

  it('who is listening while the plan changes', async () => {
    const setup = await createHang({ placeText });
    const outsider = await addOutsideAsker(setup);
    const plan = { placeText: 'Flat 9C', startsAt: server.clock.fromNow(HOUR_MS) };

    const events = await eventsDuring(outsider, () => setup.host.editHang(setup.hang.id, plan));

    expect(events).toContainEqual(expect.objectContaining({ event: 'notification' }));
    expect(JSON.stringify(events)).not.toMatch(placeOrCommunity(setup));
  });

  it('who has lost their seat', async () => {
    const setup = await createHang({ placeText, guests: 1 });
    const outsider = await addOutsideGuest(setup);
    await setup.host.openGroupChat(setup.hang.id);

    await setup.host.decide(setup.hang.id, outsider.id, 'remove');

    expect(await everythingKnownTo(outsider, setup)).not.toMatch(placeOrCommunity(setup));
  });

  it('in updates from the time when they had a seat', async () => {
    const setup = await createHang({ placeText });
    const outsider = await addOutsideGuest(setup);
    await setup.host.editHang(setup.hang.id, { placeText: 'Flat 9C' });

    await outsider.leaveHang(setup.hang.id);

    expect(JSON.stringify(await outsider.get('/updates'))).not.toMatch(placeOrCommunity(setup));
  });
});

describe('an outsider with a seat', async () => {
  const setup = await createHang({ placeText });
  const outsider = await addOutsideGuest(setup);

  it('learns the place and the community', async () => {
    const { id, name } = setup.community;

    const seen = await outsider.getHang(setup.hang.id);

    expect(seen).toMatchObject({ placeText, community: { id, name } });
  });

  it('does not become a member', async () => {
    expect(await outsider.list('/communities')).toEqual([]);
  });
});
