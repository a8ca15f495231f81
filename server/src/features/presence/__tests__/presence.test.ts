import { HOUR_MS } from '@stoopside/contract';
import { createCommunity, createMember, eventsDuring } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { Presence } from '../../../db/models';
import { inTurn } from '../../blocks/__tests__/inTurn';

const server = await useTestServer();

const EXACT = { lat: 40.712776, lng: -74.005974 };
const ROUNDED = { lat: 40.713, lng: -74.006 };

function show(person) {
  return person.call('PUT', '/presence', { ...EXACT, consent: true });
}

function ending(person) {
  return { event: 'presence:update', payload: { userId: person.id, presence: null } };
}

async function createNeighbours() {
  const { community, admin } = await createCommunity();
  return {
    community,
    admin,
    person: await createMember(community),
    watcher: await createMember(community),
  };
}

async function createVisiblePerson() {
  const setup = await createNeighbours();
  await show(setup.person);
  return setup;
}

describe('"Show me on map"', () => {
  it('shows a rounded position to someone who shares a community', async () => {
    const { person, watcher } = await createVisiblePerson();

    expect(await watcher.list('/presence')).toMatchObject([{ id: person.id, ...ROUNDED }]);
  });

  it('says when the person was there', async () => {
    server.clock.freeze();
    const shownAt = server.clock.fromNow(0);
    const { watcher } = await createVisiblePerson();

    server.clock.advance(HOUR_MS / 2);

    expect(await watcher.list('/presence')).toMatchObject([{ shownAt }]);
  });

  it("is known to the person's other phones", async () => {
    const { person } = await createVisiblePerson();

    expect(await person.get('/me/presence')).toMatchObject({ presence: ROUNDED });
  });

  it('tells fellow members at once', async () => {
    const { person, watcher } = await createNeighbours();

    expect(await eventsDuring(watcher, () => show(person))).toMatchObject([
      { event: 'presence:update', payload: { userId: person.id, presence: ROUNDED } },
    ]);
  });

  it('stores only the rounded position', async () => {
    const { person } = await createVisiblePerson();

    expect(await Presence.findByPk(person.id, { raw: true })).toMatchObject(ROUNDED);
  });

  it.each([undefined, false, 'true'])('stores nothing when consent is %j', async (consent) => {
    const { person } = await createNeighbours();

    await expect(person.call('PUT', '/presence', { ...EXACT, consent })).rejects.toMatchObject({
      status: 400,
    });
    expect(await Presence.findByPk(person.id)).toBeNull();
  });

  it('lists nothing for a member of another community', async () => {
    await createVisiblePerson();
    const { admin: stranger } = await createCommunity();

    expect(await stranger.list('/presence')).toEqual([]);
  });

  it('tells a member of another community nothing', async () => {
    const { person } = await createNeighbours();
    const { admin: stranger } = await createCommunity();

    expect(await eventsDuring(stranger, () => show(person))).toEqual([]);
  });

  it.each([
    [HOUR_MS - 1, 1],
    [HOUR_MS, 0],
  ])('after %i ms lists %i people, though no job has run', async (ms, count) => {
    server.clock.freeze();
    const { watcher } = await createVisiblePerson();

    server.clock.advance(ms);

    expect(await watcher.list('/presence')).toHaveLength(count);
  });
});

describe.each([
  ['switching it off', (person) => person.call('DELETE', '/presence')],
  ['signing out', (person) => person.call('DELETE', '/auth/session')],
  ['a dropped connection', async (person) => (await person.connect()).close()],
  [
    'the passing of 60 minutes',
    () => {
      server.clock.advance(HOUR_MS);
      return server.runJobs();
    },
  ],
])('%s', (_how, end) => {
  it('deletes the position and tells those who saw it', async () => {
    const { person, watcher } = await createVisiblePerson();
    const socket = await watcher.connect();

    await end(person);

    expect(await socket.waitFor('presence:update', ({ presence }) => !presence)).toEqual(
      ending(person).payload,
    );
    expect(await Presence.findByPk(person.id)).toBeNull();
  });
});

describe.each([
  ['the person leaves', ({ community, person }) => person.leaveCommunity(community.id)],
  [
    'the watcher is removed',
    ({ community, admin, watcher }) => admin.removeMember(community.id, watcher.id),
  ],
  ['the person blocks the watcher', ({ person, watcher }) => person.block(watcher.id)],
  ['the watcher blocks the person', ({ person, watcher }) => watcher.block(person.id)],
])('when %s', (_what, part) => {
  it('the position is no longer listed', async () => {
    const setup = await createVisiblePerson();

    await part(setup);

    expect(await setup.watcher.list('/presence')).toEqual([]);
  });

  it('the pin leaves a map that is already open', async () => {
    const setup = await createVisiblePerson();

    expect(await eventsDuring(setup.watcher, () => part(setup))).toContainEqual(
      ending(setup.person),
    );
  });
});

it('keeps the pin of someone who leaves one of two shared communities', async () => {
  const { community, person, watcher } = await createVisiblePerson();
  const { community: gym } = await createCommunity({ admin: watcher });
  await person.joinCommunity(gym.id);

  const events = await eventsDuring(watcher, () => person.leaveCommunity(community.id));

  expect(events).not.toContainEqual(ending(person));
});

describe('a position shared while the account is being deleted', () => {
  it('is not stored if it comes just after', async () => {
    const { person } = await createNeighbours();

    await inTurn('users', person.id, [() => person.deleteAccount(), () => show(person)]);

    expect(await Presence.findByPk(person.id)).toBeNull();
  });

  it('is erased if it comes just before', async () => {
    const { person } = await createNeighbours();

    await inTurn('users', person.id, [() => show(person), () => person.deleteAccount()]);

    expect(await Presence.findByPk(person.id)).toBeNull();
  });

  it('leaves a map that is already open', async () => {
    const { person, watcher } = await createNeighbours();

    const events = await eventsDuring(watcher, () =>
      inTurn('users', person.id, [() => show(person), () => person.deleteAccount()]),
    );

    expect(events).toContainEqual(ending(person));
  });
});
