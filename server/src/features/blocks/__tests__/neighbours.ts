import { DAY_MS, HOUR_MS, MINUTE_MS } from '@stoopside/contract';
import {
  buildDocument,
  createCommunity,
  createMember,
  fileForm,
  metersNorthOf,
  postHang,
  testServer,
} from '@stoopside/dev/testing';
import sharp from 'sharp';

/** The other person's name, which is also in everything that they write. */
export const MARK = 'Quillon';

/** Signs of the other person in a reply or event. Nobody else here has a photo. */
export function tracesOf(other, text: string) {
  return [other.id, MARK, '/photos/'].filter((trace) => text.includes(trace));
}

export async function setPhoto(person) {
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  return person.call('PUT', '/me/photo', fileForm('me.png', photo));
}

export function showOnMap(person, { lat, lng }) {
  return person.call('PUT', '/presence', { lat, lng, consent: true });
}

export async function postHangWith(host, guests, community, fields = {}) {
  const hang = await postHang(host, community, fields);
  for (const guest of guests) {
    await guest.askToJoin(hang.id);
    await host.decide(hang.id, guest.id, 'approve');
  }
  return guests.length >= 2 ? host.openGroupChat(hang.id) : hang;
}

async function createHangs({ community, admin, viewer, other }) {
  const { clock } = testServer();
  const marked = { title: `${MARK} walks`, note: `Ask for ${MARK}`, placeText: `Chez ${MARK}` };

  const shared = await postHangWith(admin, [viewer, other], community, {
    startsAt: clock.fromNow(-MINUTE_MS),
  });
  const theirs = await postHangWith(other, [viewer, admin], community, marked);
  const mine = await postHangWith(viewer, [other, admin], community);

  const asked = await postHang(viewer, community);
  await other.askToJoin(asked.id, { note: `${MARK} here` });
  const invited = await postHang(viewer, community);
  await viewer.inviteToHang(invited.id, [other.id]);

  const nextDoor = await createCommunity({ admin: other, ...metersNorthOf(community, 900) });
  await postHang(other, nextDoor.community, marked);

  clock.advance(-DAY_MS);
  await postHangWith(admin, [viewer, other], community, { startsAt: clock.fromNow(HOUR_MS) });
  clock.advance(DAY_MS);
  return { shared, theirs, mine, asked, invited };
}

export async function createPair() {
  const { community, admin } = await createCommunity();
  const viewer = await createMember(community);
  const other = await createMember(community, { name: MARK });
  // This connection stays open: closing one would take its owner off the map.
  return { community, admin, viewer, other, socket: await other.connect() };
}

/** Two neighbours who meet in every way that the product allows. */
export async function createNeighbours() {
  const { community, admin, viewer, other, socket } = await createPair();
  await other.changeAccount({ bio: `${MARK} of 4B` });
  await setPhoto(other);

  const hangs = await createHangs({ community, admin, viewer, other });
  const direct = await other.openDirectChat(viewer.id);

  const file = await other.upload(`${MARK}.txt`, buildDocument('txt', `${MARK} wrote this`));
  await socket.send({ chatId: community.chatId, attachment: file });
  for (const { chatId } of [
    community,
    hangs.shared,
    hangs.theirs,
    hangs.mine,
    { chatId: direct.id },
  ]) {
    await socket.send({ chatId, text: `${MARK} says hello` });
  }
  await showOnMap(other, community);

  return { community, admin, viewer, other, socket, file, direct, ...hangs };
}
