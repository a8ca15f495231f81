/** Each case is also tried without a block, which proves that it would show the other person. */
import { buildDocument, eventsDuring, postHang } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  createNeighbours,
  createPair,
  MARK,
  postHangWith,
  setPhoto,
  showOnMap,
  tracesOf,
} from './neighbours';

const server = await useTestServer();

const ROUTES = Object.entries({
  'their profile': ({ other }) => `/users/${other.id}`,
  'the member list': ({ community }) => `/communities/${community.id}/members`,
  'the people to invite': () => '/connections',
  'a search for their name': () => `/connections?search=${MARK}`,
  'the people you met': () => '/crew/suggestions',
  'the map': () => '/presence',
  'the board': () => '/board/mine',
  'the nearby board': ({ community }) => `/board/nearby?lat=${community.lat}&lng=${community.lng}`,
  'my upcoming hangs': () => '/me/hangs',
  'my past hangs': () => '/me/hangs?when=past',
  "the community's upcoming hangs": ({ community }) => `/communities/${community.id}/hangs`,
  "the community's past hangs": ({ community }) => `/communities/${community.id}/hangs?when=past`,
  'a hang that they host': ({ theirs }) => `/hangs/${theirs.id}`,
  'a hang where both are guests': ({ shared }) => `/hangs/${shared.id}`,
  'my hang that they joined': ({ mine }) => `/hangs/${mine.id}`,
  'my hang that they asked to join': ({ asked }) => `/hangs/${asked.id}`,
  'my hang that they were invited to': ({ invited }) => `/hangs/${invited.id}`,
  'the list of updates': () => '/updates',
  "the community chat's preview": ({ community }) => `/chats/${community.chatId}`,
  'the latest messages': ({ community }) => `/chats/${community.chatId}/messages`,
  'messages by since': ({ community }) => `/chats/${community.chatId}/messages?since=0`,
  'messages by before': ({ community }) => `/chats/${community.chatId}/messages?before=99`,
  "a chat's files": ({ community }) => `/chats/${community.chatId}/files`,
  'a download of their file': ({ file }) => `/files/${file.key}`,
  'the chat where both are guests': ({ shared }) => `/chats/${shared.chatId}/messages`,
  'the chat of their hang': ({ theirs }) => `/chats/${theirs.chatId}`,
  'the chat of my hang': ({ mine }) => `/chats/${mine.chatId}/messages`,
  'direct messages': ({ direct }) => `/chats/${direct.id}/messages`,
});

async function read(viewer, method, path, body = undefined) {
  const response = await viewer.fetch(method, path, body);
  expect([200, 404]).toContain(response.status);
  return response.text();
}

/** These change nothing, so they can share one set-up. Each returns what the viewer gets. */
const READS = [
  ...ROUTES.map(([name, pathIn]) => [name, (setup) => read(setup.viewer, 'GET', pathIn(setup))]),
  [
    'the list of chats, the direct one aside',
    async ({ viewer }) =>
      JSON.stringify((await viewer.list('/chats')).filter(({ kind }) => kind !== 'direct')),
  ],
];

/** Each sets up what it needs, and returns what the other person then does. */
const THEIR_ACTIONS = Object.entries({
  'write to the community':
    ({ socket, community }) =>
    () =>
      socket.send({ chatId: community.chatId, text: 'Hi' }),
  'write where both are guests': async ({ socket, community, admin, viewer, other }) => {
    const { chatId } = await postHangWith(admin, [viewer, other], community);
    return () => socket.send({ chatId, text: 'Hi' });
  },
  'write in the chat of their hang': async ({ socket, community, admin, viewer, other }) => {
    const { chatId } = await postHangWith(other, [viewer, admin], community);
    return () => socket.send({ chatId, text: 'Hi' });
  },
  'write directly': async ({ socket, viewer, other }) => {
    const { id } = await other.openDirectChat(viewer.id);
    return () => socket.send({ chatId: id, text: 'Hi' });
  },
  'send a file': async ({ socket, community, other }) => {
    const attachment = await other.upload('Plan.txt', buildDocument('txt'));
    return () => socket.send({ chatId: community.chatId, attachment });
  },
  'appear on the map':
    ({ other, community }) =>
    () =>
      showOnMap(other, community),
  'leave the map': async ({ other, community }) => {
    await showOnMap(other, community);
    return () => other.call('DELETE', '/presence');
  },
  'move their hang': async ({ community, viewer, other }) => {
    const { id } = await postHangWith(other, [viewer], community, { title: MARK });
    return () => other.editHang(id, { placeText: 'The roof' });
  },
  'cancel their hang': async ({ community, viewer, other }) => {
    const { id } = await postHangWith(other, [viewer], community, { title: MARK });
    return () => other.cancelHang(id);
  },
  'try to leave my hang': async ({ community, viewer, other }) => {
    const { id } = await postHangWith(viewer, [other], community);
    return () => other.fetch('POST', `/hangs/${id}/leave`);
  },
  'try to accept my invitation': async ({ community, viewer, other }) => {
    const { id } = await postHang(viewer, community);
    await viewer.inviteToHang(id, [other.id]);
    return () => other.fetch('POST', `/hangs/${id}/accept`);
  },
  'try to join my hang': async ({ community, viewer, other }) => {
    const { id } = await postHang(viewer, community);
    return () => other.fetch('POST', `/hangs/${id}/requests`, {});
  },
  'try to invite me': async ({ community, viewer, other }) => {
    const { id } = await postHang(other, community);
    return () => other.fetch('POST', `/hangs/${id}/invitations`, { userIds: [viewer.id] });
  },
});

/** Each sets up what it needs, and returns a step that resolves to what the viewer gets. */
const WRITES = [
  [
    'the Crew',
    ({ viewer, other }) =>
      async () => {
        await viewer.fetch('PUT', `/crew/${other.id}`);
        return read(viewer, 'GET', '/crew');
      },
  ],
  [
    'the reply to opening a direct chat',
    ({ viewer, other }) =>
      () =>
        read(viewer, 'POST', '/chats/direct', { userId: other.id }),
  ],
  [
    'the reply to "On my way"',
    async ({ community, admin, viewer, other }) => {
      const startsAt = server.clock.fromNow(0);
      const { id } = await postHangWith(admin, [viewer, other], community, { startsAt });
      return () => read(viewer, 'PUT', `/hangs/${id}/arrival`, { arrival: 'on_my_way' });
    },
  ],
  ...THEIR_ACTIONS.map(([name, prepare]) => [
    `live events when they ${name}`,
    async (pair) => {
      const act = await prepare(pair);
      return async () => JSON.stringify(await eventsDuring(pair.viewer, act));
    },
  ]),
];

describe('with no block, a neighbour shows in', () => {
  let neighbours;

  beforeAll(async () => {
    neighbours = await createNeighbours();
  });

  it.each(READS)('%s', async (_name, look) => {
    expect(tracesOf(neighbours.other, await look(neighbours))).not.toEqual([]);
  });

  it.each(WRITES)('%s', async (_name, prepare) => {
    const pair = await createPair();
    const look = await prepare(pair);

    expect(tracesOf(pair.other, await look())).not.toEqual([]);
  });
});

describe.each([
  ['someone I blocked', ({ viewer, other }) => viewer.block(other.id)],
  ['someone who blocked me', ({ viewer, other }) => other.block(viewer.id)],
])('%s', (_who, block) => {
  let neighbours;

  beforeAll(async () => {
    neighbours = await createNeighbours();
    await block(neighbours);
    await neighbours.other.changeAccount({ displayName: `${MARK} Renamed` });
    await setPhoto(neighbours.other);
  });

  it.each(READS)('is absent from %s', async (_name, look) => {
    expect(tracesOf(neighbours.other, await look(neighbours))).toEqual([]);
  });

  it.each(WRITES)('is absent from %s', async (_name, prepare) => {
    const pair = await createPair();
    const look = await prepare(pair);

    await block(pair);

    expect(tracesOf(pair.other, await look())).toEqual([]);
  });

  it.each(['/chats', '/communities'])('raises no unread count in %s', async (path) => {
    const counts = (await neighbours.viewer.list(path)).map(({ unreadCount }) => unreadCount);

    expect(new Set(counts)).toEqual(new Set([0]));
  });

  it('has a direct chat that stays listed as "Unavailable", with no content', async () => {
    const chats = await neighbours.viewer.list('/chats');

    expect(chats.find(({ kind }) => kind === 'direct')).toMatchObject({
      title: 'Unavailable',
      unavailable: true,
      lastMessage: null,
      person: { id: neighbours.other.id, displayName: 'Unavailable', photoUrl: null },
    });
  });

  it('causes no event on my socket by posting a hang', async () => {
    const pair = await createPair();
    await block(pair);

    expect(await eventsDuring(pair.viewer, () => postHang(pair.other, pair.community))).toEqual([]);
  });
});
