import { metersBetween, wrapLongitude } from '@stoopside/contract';
import {
  createCommunity,
  createMember,
  createUser,
  emptyPlace,
  metersNorthOf,
} from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { areaAround } from '../../../db/geography';

const server = await useTestServer();
const newcomer = await createUser();

async function namesFrom(path, query, viewer = newcomer) {
  return (await viewer.list(path, query)).map(({ name }) => name);
}

describe('the nearest communities', () => {
  it('come nearest first, with their distances', async () => {
    const here = emptyPlace();
    await createCommunity({ name: 'Far', ...metersNorthOf(here, 9000) });
    await createCommunity({ name: 'Near', ...metersNorthOf(here, 3) });

    expect(await newcomer.list('/communities/nearby', here)).toMatchObject([
      { name: 'Near', distanceM: 3 },
      { name: 'Far', distanceM: 9000 },
    ]);
  });

  it('page through two in one building', async () => {
    const here = emptyPlace();
    await createCommunity({ name: 'Flats', ...metersNorthOf(here, 70) });
    await createCommunity({ name: 'Gym', ...metersNorthOf(here, 70) });

    const first = await newcomer.get('/communities/nearby', { ...here, limit: 1 });
    const rest = await namesFrom('/communities/nearby', { ...here, cursor: first.nextCursor });

    expect([first.items[0].name, ...rest].sort()).toEqual(['Flats', 'Gym']);
  });

  it.each([
    ['across longitude 180', { lat: -16, lng: 179.999 }, { lat: -16, lng: -179.999 }],
    ['back across longitude 180', { lat: -18, lng: -179.999 }, { lat: -18, lng: 179.999 }],
    ['across a pole', { lat: -89.99, lng: 10 }, { lat: -89.99, lng: -170 }],
    ['a vanishing distance away', { lat: 51.48, lng: 0 }, { lat: 51.48, lng: 1e-200 }],
  ])('include one %s', async (name, here, there) => {
    await createCommunity({ name, ...there });

    expect(await newcomer.list('/communities/nearby', here)).toMatchObject([
      { name, distanceM: Math.round(metersBetween(here, there)) },
    ]);
  });

  it('are sought in an area that holds the whole circle', () => {
    const degrees = (limit) =>
      fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((n) => n / 1000);
    const holdsNearPoints = fc.property(
      degrees(89),
      degrees(180),
      degrees(1),
      degrees(3),
      (lat, lng, up, across) => {
        const point = { lat: lat + up, lng: wrapLongitude(lng + across) };
        const { north, south, east, west } = areaAround(
          { lat, lng },
          metersBetween({ lat, lng }, point) + 1,
        );

        const isBetweenSides =
          west > east
            ? point.lng >= west || point.lng <= east
            : point.lng >= west && point.lng <= east;
        expect(isBetweenSides && point.lat >= south && point.lat <= north).toBe(true);
      },
    );

    fc.assert(holdsNearPoints, { seed: 180, numRuns: 1000 });
  });

  it.each([
    { lat: '', lng: 0 },
    { lat: 91, lng: 0 },
    { lat: 0 },
    { lat: 0, lng: 0, cursor: 'nonsense' },
  ])('refuse the query %j', async (query) => {
    await expect(newcomer.get('/communities/nearby', query)).rejects.toMatchObject({ status: 400 });
  });
});

describe('the map', () => {
  it('holds both sides of longitude 180, and nothing outside its area', async () => {
    await createCommunity({ name: 'West', lat: -40, lng: 179.5 });
    await createCommunity({ name: 'East', lat: -40, lng: -179.5 });
    await createCommunity({ name: 'Far side', lat: -40, lng: 0 });
    await createCommunity({ name: 'Too far south', lat: -42, lng: 179.5 });

    const names = await namesFrom('/communities/map', {
      north: -39,
      south: -41,
      west: 179,
      east: -179,
    });

    expect(names.sort()).toEqual(['East', 'West']);
  });

  it('answers for the whole world with one page', async () => {
    await Promise.all(Array.from({ length: 51 }, () => createCommunity()));

    const page = await newcomer.get('/communities/map', {
      north: 90,
      south: -90,
      west: -180,
      east: 180,
    });

    expect(page.items).toHaveLength(50);
    expect(page.nextCursor).not.toBeNull();
  });

  it('gives an outsider no chat and no role', async () => {
    const { community } = await createCommunity();

    expect(await newcomer.getCommunity(community.id)).toMatchObject({ chatId: null, myRole: null });
  });
});

describe('joining from the map', () => {
  it('works when the community is open', async () => {
    const { community } = await createCommunity({ joinPolicy: 'open' });

    expect(await newcomer.joinCommunity(community.id)).toMatchObject({
      myRole: 'member',
      chatId: community.chatId,
      memberCount: 2,
    });
  });

  it('otherwise says that a link or being there is needed', async () => {
    const { community } = await createCommunity({ joinPolicy: 'link_or_place' });

    await expect(newcomer.joinCommunity(community.id)).rejects.toThrow(
      'invite link or to be at the place',
    );
  });

  it('leaves an admin who joins again an admin', async () => {
    const { community, admin } = await createCommunity();

    expect(await admin.joinCommunity(community.id)).toMatchObject({ myRole: 'admin' });
  });
});

describe('joining at a place with a radius of 150 m', () => {
  async function joinFrom(distanceM, accuracyM) {
    const { community } = await createCommunity({ joinPolicy: 'link_or_place', radiusM: 150 });
    return newcomer.joinCommunity(community.id, {
      via: 'place',
      ...metersNorthOf(community, distanceM),
      accuracyM,
    });
  }

  it.each([
    [149, 10],
    [0, 100],
  ])('works from %i m away, accurate to %i m', async (distanceM, accuracyM) => {
    expect(await joinFrom(distanceM, accuracyM)).toMatchObject({ myRole: 'member' });
  });

  it('says "Out of range" from 151 m away', async () => {
    await expect(joinFrom(151, 10)).rejects.toThrow('Out of range');
  });

  it.each([101, null, undefined])(
    'has its own refusal for an accuracy of %s',
    async (accuracyM) => {
      await expect(joinFrom(0, accuracyM)).rejects.toMatchObject({ code: 'poor_accuracy' });
    },
  );
});

it('logs no position that was sent for Nearby, the map or a place join', async () => {
  const { community } = await createCommunity({ lat: -30.123, lng: -60.987 });
  const [lat, lng] = [-30.123456, -60.987654];

  await newcomer.get('/communities/nearby', { lat, lng });
  await newcomer.get('/communities/map', { north: lat, south: lat, east: lng, west: lng });
  await newcomer.joinCommunity(community.id, { via: 'place', lat, lng, accuracyM: 5 });

  expect(server.logLines.at(-1)).toContain('/join');
  expect(server.logLines.join('')).not.toMatch(/30\.123|60\.987/);
});

it('lists the communities that I am in now, by name', async () => {
  const { community: former } = await createCommunity({ name: 'Former' });
  const me = await createMember(former);
  await me.leaveCommunity(former.id);
  await createCommunity({ admin: me, name: 'Zinc Works' });
  await createCommunity({ admin: me, name: 'alder gym' });

  expect(await namesFrom('/communities', {}, me)).toEqual(['alder gym', 'Zinc Works']);
});
