import { DAY_MS, HOUR_MS, MINUTE_MS, type Community, type NewHang } from '@stoopside/contract';
import { Hang, Update } from '../../../server/src/db/models';
import type { TestUser } from '../../testing/client/user';
import type { People, Places } from './cast';

export type Hangs = Record<
  'games' | 'coffee' | 'drinks' | 'walk' | 'climbing' | 'pastGames',
  string
>;

interface Plan extends Partial<NewHang> {
  host: TestUser;
  community: Community;
  guests: TestUser[];
  startsInMs: number;
}

const HALF_HOUR_MS = 30 * MINUTE_MS;

async function hold({ host, community, guests, startsInMs, ...fields }: Plan): Promise<string> {
  const posted = { ...fields, communityId: community.id, startsAt: new Date().toISOString() };
  const { id } = await host.call<{ id: string }>('POST', '/hangs', posted);
  for (const guest of guests) {
    await guest.askToJoin(id, { lat: community.lat, lng: community.lng });
    await host.decide(id, guest.id, 'approve');
  }

  // The API rightly refuses a start in the past.
  const startsAt = new Date(Math.round((Date.now() + startsInMs) / HALF_HOUR_MS) * HALF_HOUR_MS);
  await Hang.update({ startsAt }, { where: { id } });
  if (startsInMs < 0) await Update.destroy({ where: { hangId: id } });
  return id;
}

async function createPastHangs(
  { sam, maya, priya, leo, noor, theo, kai }: People,
  places: Places,
): Promise<string> {
  await hold({
    host: noor,
    community: places.foundry,
    guests: [sam, maya],
    startsInMs: -21 * DAY_MS,
    type: 'drinks',
    title: 'End-of-month drinks',
  });
  await hold({
    host: theo,
    community: places.parkside,
    guests: [sam, kai, leo],
    startsInMs: -5 * DAY_MS,
    type: 'walk',
    title: 'Park walk',
  });
  return hold({
    host: sam,
    community: places.maple,
    guests: [priya, leo, noor],
    startsInMs: -6 * DAY_MS,
    type: 'game',
    title: 'Card night',
    placeText: 'Ground-floor lounge',
  });
}

export async function createHangs(people: People, places: Places): Promise<Hangs> {
  const { sam, maya, priya, leo, noor, theo, kai, zoe } = people;
  const hangs = {
    pastGames: await createPastHangs(people, places),
    games: await hold({
      host: sam,
      community: places.maple,
      guests: [priya, leo],
      startsInMs: 4 * HOUR_MS,
      type: 'game',
      title: 'Board games in the lounge',
      placeText: 'Ground-floor lounge',
      cap: 5,
    }),
    coffee: await hold({
      host: maya,
      community: places.maple,
      guests: [leo],
      startsInMs: 2 * HOUR_MS,
      type: 'coffee',
      title: 'Coffee on the front steps',
      placeText: 'Front steps',
      note: "I'll bring a full pot. You bring a mug.",
    }),
    drinks: await hold({
      host: noor,
      community: places.foundry,
      guests: [kai, maya, sam],
      startsInMs: 26 * HOUR_MS,
      type: 'drinks',
      title: 'Rooftop drinks',
      placeText: 'Roof terrace',
    }),
    walk: await hold({
      host: theo,
      community: places.parkside,
      guests: [priya],
      startsInMs: 2 * DAY_MS,
      type: 'walk',
      title: 'Easy loop round the park',
      placeText: 'The north gate',
      note: 'About an hour, at beagle speed.',
      cap: 6,
    }),
    climbing: await hold({
      host: zoe,
      community: places.gym,
      guests: [],
      startsInMs: 4 * DAY_MS,
      type: 'other',
      title: 'Bouldering for beginners',
      placeText: 'Front desk',
      cap: 4,
      showNearby: false,
    }),
  };

  await sam.call('PUT', '/updates/read');
  await sam.askToJoin(hangs.coffee);
  await zoe.inviteToHang(hangs.climbing, [sam.id]);
  await noor.askToJoin(hangs.games, {
    note: 'I can bring snacks!',
    lat: places.foundry.lat,
    lng: places.foundry.lng,
  });
  return hangs;
}
