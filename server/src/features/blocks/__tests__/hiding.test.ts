/** Each row is first tried without a block, which proves that it can carry the other person. */
import { buildDocument, eventsDuring, postHang } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { beforeAll, describe, expect, it } from 'vitest';
import { createNeighbours, MARK, setPhoto, showOnMap, tracesOf } from './neighbours';

await useTestServer();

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

const ACTIONS = Object.entries({
  'write to the community': ({ socket, community }) =>
    socket.send({ chatId: community.chatId, text: 'Hi' }),
  'write where both are guests': ({ socket, shared }) =>
    socket.send({ chatId: shared.chatId, text: 'Hi' }),
  'write in the chat of their hang': ({ socket, theirs }) =>
    socket.send({ chatId: theirs.chatId, text: 'Hi' }),
  'write directly': ({ socket, direct }) => socket.send({ chatId: direct.id, text: 'Hi' }),
  'send a file': async ({ socket, other, shared }) =>
    socket.send({
      chatId: shared.chatId,
      attachment: await other.upload('Plan.txt', buildDocument('txt')),
    }),
  'appear on the map': ({ other, community }) => showOnMap(other, community),
  'appear on the map and leave it': async ({ other, community }) => {
    await showOnMap(other, community);
    await other.call('DELETE', '/presence');
  },
  'move their hang': ({ other, theirs }) => other.editHang(theirs.id, { placeText: 'The roof' }),
  'cancel their hang': ({ other, theirs }) => other.cancelHang(theirs.id),
  'try to leave my hang': ({ other, mine }) => other.fetch('POST', `/hangs/${mine.id}/leave`),
  'try to accept my invitation': ({ other, invited }) =>
    other.fetch('POST', `/hangs/${invited.id}/accept`),
  'try to join my new hang': async ({ viewer, other, community }) => {
    const { id } = await postHang(viewer, community);
    await other.fetch('POST', `/hangs/${id}/requests`, {});
  },
  'try to invite me': async ({ viewer, other, community }) => {
    const { id } = await postHang(other, community);
    await other.fetch('POST', `/hangs/${id}/invitations`, { userIds: [viewer.id] });
  },
});

async function read({ viewer }, path, method = 'GET', body = undefined) {
  const response = await viewer.fetch(method, path, body);
  expect([200, 404]).toContain(response.status);
  return response.text();
}

/** Every way in which the viewer can meet the other person, as the text that the viewer gets. */
const CHANNELS = [
  ...ROUTES.map(([name, pathIn]) => [name, (scene) => read(scene, pathIn(scene))]),
  [
    'the Crew',
    async (scene) => {
      await scene.viewer.fetch('PUT', `/crew/${scene.other.id}`);
      return read(scene, '/crew');
    },
  ],
  [
    'the list of chats, the direct one aside',
    async ({ viewer }) =>
      JSON.stringify((await viewer.list('/chats')).filter(({ kind }) => kind !== 'direct')),
  ],
  [
    'the reply to opening a direct chat',
    (scene) => read(scene, '/chats/direct', 'POST', { userId: scene.other.id }),
  ],
  [
    'the reply to "On my way"',
    (scene) => read(scene, `/hangs/${scene.shared.id}/arrival`, 'PUT', { arrival: 'on_my_way' }),
  ],
  ...ACTIONS.map(([name, act]) => [
    `live events when they ${name}`,
    async (scene) => JSON.stringify(await eventsDuring(scene.viewer, () => act(scene))),
  ]),
];

describe('with no block, a neighbour shows in', () => {
  let scene;

  beforeAll(async () => {
    scene = await createNeighbours();
  });

  it.each(CHANNELS)('%s', async (_name, look) => {
    expect(tracesOf(scene.other, await look(scene))).not.toEqual([]);
  });
});

describe.each([
  ['someone I blocked', ({ viewer, other }) => viewer.block(other.id)],
  ['someone who blocked me', ({ viewer, other }) => other.block(viewer.id)],
])('%s', (_who, block) => {
  let scene;

  beforeAll(async () => {
    scene = await createNeighbours();
    await block(scene);
    await scene.other.changeAccount({ displayName: `${MARK} Renamed` });
    await setPhoto(scene.other);
  });

  it.each(CHANNELS)('is absent from %s', async (_name, look) => {
    expect(tracesOf(scene.other, await look(scene))).toEqual([]);
  });

  it.each(['/chats', '/communities'])('raises no unread count in %s', async (path) => {
    const counts = (await scene.viewer.list(path)).map(({ unreadCount }) => unreadCount);

    expect(new Set(counts)).toEqual(new Set([0]));
  });

  it('has a direct chat that stays listed as "Unavailable", with no content', async () => {
    const chats = await scene.viewer.list('/chats');

    expect(chats.find(({ kind }) => kind === 'direct')).toMatchObject({
      title: 'Unavailable',
      unavailable: true,
      lastMessage: null,
      person: { id: scene.other.id, displayName: 'Unavailable', photoUrl: null },
    });
  });

  it('posts a hang without a sound on my socket', async () => {
    expect(await eventsDuring(scene.viewer, () => postHang(scene.other, scene.community))).toEqual(
      [],
    );
  });
});
