/** Starting points that the chat's rendered tests share. */
import { SECOND_MS } from '@stoopside/contract';
import {
  buildDocument,
  createCommunity,
  createDirectChat,
  createMember,
  eventually,
  screen,
  shown,
} from '@stoopside/dev/app';
import { openChat } from '@stoopside/dev/app/chatting';
import { openAppBehindProxy } from '@stoopside/dev/app/network';

export const RULES = { 'Rules.pdf': buildDocument('pdf') };
export const UPLOAD = 'POST /files ';

/** Maple Court, a home, before anything has been said in its chat. */
export async function createNeighbours(fields = {}) {
  const { community, admin } = await createCommunity({ placeType: 'apartment', ...fields });
  const member = await createMember(community, { name: 'Noor' });
  const rex = await createMember(community, { name: 'Rex Rowdy' });
  return { community, chatId: community.chatId, admin, member, rex };
}

export async function openAppAtChat(user, title) {
  const opened = await openAppBehindProxy(user);
  await openChat(title);
  return opened;
}

export async function openEmptyDirectChat() {
  const { first: me, second: other, chatId, community } = await createDirectChat();
  const opened = await openAppAtChat(me, other.name);
  await shown('Say hello, or share a document.');
  return { ...opened, me, other, chatId, community };
}

export async function sayFile(user, chatId) {
  return user.say(chatId, await user.upload('Rules.pdf', RULES['Rules.pdf']));
}

/** The name and bytes of the first file that the viewer is given. */
export async function viewedFile(phone) {
  await eventually(() => expect(phone.handedFiles).toMatchObject([{ to: 'viewer' }]));
  const [{ name, content }] = phone.handedFiles;
  return { name, hex: Buffer.from(await content.arrayBuffer()).toString('hex') };
}

export const VIEWED_RULES = { name: 'Rules.pdf', hex: RULES['Rules.pdf'].toString('hex') };

export function waitUntilNotSent(phone) {
  return eventually(() => {
    phone.clock.advance(10 * SECOND_MS);
    screen.getAllByText('Not sent');
  });
}

/** Spares a test socket.io's own wait, which is on real timers. */
export function reconnect({ phone, proxy }) {
  phone.setNetwork(false);
  proxy.restore();
  phone.setNetwork(true);
}
