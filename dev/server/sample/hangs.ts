import { DAY_MS, HOUR_MS, MINUTE_MS, type Community, type NewHang } from '@stoopside/contract';
import { Hang, Update } from '../../../server/src/db/models';
import type { TestUser } from '../../testing/client/user';
import type { People, Places } from './cast';

export type Hangs = Record<
  'games' | 'coffee' | 'drinks' | 'walk' | 'climbing' | 'chess' | 'dinner' | 'pastGames',
  string
>;

interface Plan extends Partial<NewHang> {
  host: TestUser;
  community: Community;
  guests: TestUser[];
  startsInMs: number;
}

const HALF_HOUR_MS = 30 * MINUTE_MS;

function halfHourIn(ms: number): Date {
  return new Date(Math.round((Date.now() + ms) / HALF_HOUR_MS) * HALF_HOUR_MS);
}

async function postHang({ host, community, guests, startsInMs, ...fields }: Plan): Promise<string> {
  const isPast = startsInMs < 0;
  const startsAt = halfHourIn(startsInMs);
  const { id } = await host.call<{ id: string }>('POST', '/hangs', {
    ...fields,
    communityId: community.id,
    // The API refuses a start in the past, so that is set afterwards.
    startsAt: (isPast ? new Date() : startsAt).toISOString(),
  });
  for (const guest of guests) {
    await guest.askToJoin(id, { lat: community.lat, lng: community.lng });
    await host.decide(id, guest.id, 'approve');
  }

  if (isPast) {
    await Hang.update({ startsAt, createdAt: startsAt }, { where: { id } });
    await Update.destroy({ where: { hangId: id } });
  }
  return id;
}

/** A private hang that is finding a time. Two of the four invited have answered. */
async function planDinner(
  { sam, maya, priya, leo, noor }: People,
  places: Places,
): Promise<string> {
  const offsets = [2, 3, 5].map((days) => days * DAY_MS + 5 * HOUR_MS);
  const timeOptions = offsets.map((ms) => halfHourIn(ms).toISOString());
  const { id } = await sam.call<{ id: string }>('POST', '/hangs', {
    communityId: places.maple.id,
    type: 'other',
    title: 'Dinner at mine',
    placeText: 'Flat 4A',
    inviteOnly: true,
    inviteeIds: [maya.id, priya.id, leo.id, noor.id],
    timeOptions,
    startsAt: timeOptions.at(-1),
  });
  await leo.call('PUT', `/hangs/${id}/availability`, { times: timeOptions.slice(0, 2) });
  await noor.call('PUT', `/hangs/${id}/availability`, { times: timeOptions.slice(1) });
  return id;
}

async function createPastHangs(
  { sam, maya, priya, leo, noor, theo, kai }: People,
  places: Places,
): Promise<string> {
  await postHang({
    host: noor,
    community: places.foundry,
    guests: [sam, maya],
    startsInMs: -21 * DAY_MS,
    type: 'drinks',
    title: 'End-of-month drinks',
  });
  await postHang({
    host: theo,
    community: places.parkside,
    guests: [sam, kai, leo],
    startsInMs: -5 * DAY_MS,
    type: 'walk',
    title: 'Park walk',
  });
  return postHang({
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
    games: await postHang({
      host: sam,
      community: places.maple,
      guests: [priya, leo],
      startsInMs: 4 * HOUR_MS,
      type: 'game',
      title: 'Board games in the lounge',
      placeText: 'Ground-floor lounge',
      cap: 5,
    }),
    coffee: await postHang({
      host: maya,
      community: places.maple,
      guests: [leo],
      startsInMs: 2 * HOUR_MS,
      type: 'coffee',
      title: 'Coffee on the front steps',
      placeText: 'Front steps',
      note: "I'll bring a full pot. You bring a mug.",
    }),
    drinks: await postHang({
      host: noor,
      community: places.foundry,
      guests: [kai, maya, sam],
      startsInMs: 26 * HOUR_MS,
      type: 'drinks',
      title: 'Rooftop drinks',
      placeText: 'Roof terrace',
    }),
    walk: await postHang({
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
    climbing: await postHang({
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
    chess: await postHang({
      host: leo,
      community: places.maple,
      guests: [maya],
      startsInMs: 3 * DAY_MS + 4 * HOUR_MS,
      type: 'game',
      title: 'Chess in the lobby',
      placeText: 'The table by the post boxes',
      weekly: true,
      showNearby: false,
    }),
    dinner: await planDinner(people, places),
  };

  await noor.call('POST', `/hangs/${hangs.drinks}/announcements`, {
    text: 'Take the lift to 6, then the stairs on your left.',
  });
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
