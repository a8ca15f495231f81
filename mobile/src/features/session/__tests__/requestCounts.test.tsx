import { SECOND_MS } from '@stoopside/contract';
import {
  createHang,
  createHangWithChat,
  createMember,
  eventually,
  openApp,
  openTab,
  postHang,
  shown,
  tap,
} from '@stoopside/dev/app';
import { dropConnection, requestsDuring, untilIdle } from '@stoopside/dev/app/idle';
import { startServerProxy } from '@stoopside/dev/app/network';

const FIRST_SCREEN = [
  'GET /board/mine',
  'GET /board/nearby',
  'GET /chats',
  'GET /me/hangs',
  'GET /updates',
];

async function openActivity(user, community) {
  const proxy = await startServerProxy();
  const phone = await openApp(user, { at: community, phone: { apiUrl: proxy.url } });
  await untilIdle();
  return { phone, proxy };
}

/** The app belongs to a member who has no part in the community's one hang. */
async function openAsBystander() {
  const setup = await createHang({ askers: 1 });
  const member = await createMember(setup.community);
  return { ...setup, ...(await openActivity(member, setup.community)) };
}

describe('opening the app', () => {
  it('takes five requests for the first screen', async () => {
    const { community, host } = await createHang();
    const proxy = await startServerProxy();
    proxy.holdAt('application/json');

    await openApp(host, { at: community, phone: { apiUrl: proxy.url } });

    await eventually(() => expect(proxy.requests().sort()).toEqual(FIRST_SCREEN));
  });

  it('asks for nothing twice with nothing stored', async () => {
    const { community, host, chatId } = await createHangWithChat();
    await host.say(chatId, 'Bring a mug');

    const { proxy } = await openActivity(host, community);

    expect(proxy.requests()).toEqual([...new Set(proxy.requests())]);
  });

  it('asks for nothing twice on a later start', async () => {
    const { phone, proxy } = await openAsBystander();

    const requests = await requestsDuring(proxy, () => phone.restart());

    expect(requests).toEqual([...new Set([...requests, ...FIRST_SCREEN])]);
  });
});

describe('a new hang', () => {
  it('costs a member on Activity one request', async () => {
    const { proxy, community, host } = await openAsBystander();

    const requests = await requestsDuring(proxy, () => postHang(host, community));

    expect(requests).toEqual([expect.stringMatching(/^GET \/hangs\/[^/]+$/)]);
  });

  it('costs a member who is looking at no hangs none', async () => {
    const { proxy, community, host } = await openAsBystander();
    await openTab('Profile');
    await tap('Settings');

    expect(await requestsDuring(proxy, () => postHang(host, community))).toEqual([]);
  });

  it('is on the board when that member returns to it', async () => {
    const { community, host } = await openAsBystander();
    await openTab('Profile');
    await tap('Settings');
    await postHang(host, community, { title: 'Evening walk' });
    await untilIdle();

    await tap('Back');
    await openTab('Activity');

    expect(await shown('Evening walk')).toBeOnTheScreen();
  });
});

it('a declined request costs someone it does not concern nothing', async () => {
  const { proxy, host, hang, askers } = await openAsBystander();

  const requests = await requestsDuring(proxy, () => host.decide(hang.id, askers[0].id, 'decline'));

  expect(requests).toEqual([]);
});

describe("a change of a community's members", () => {
  it('costs a member on Activity nothing when someone joins', async () => {
    const { proxy, community } = await openAsBystander();

    expect(await requestsDuring(proxy, () => createMember(community))).toEqual([]);
  });

  it('costs a member on Activity nothing when someone leaves', async () => {
    const { proxy, community } = await openAsBystander();
    const leaver = await createMember(community);

    expect(await requestsDuring(proxy, () => leaver.leaveCommunity(community.id))).toEqual([]);
  });

  it('costs a phone that shows the community one request', async () => {
    const { proxy, community } = await openAsBystander();
    await openTab('Communities');

    const requests = await requestsDuring(proxy, () => createMember(community));

    expect(requests).toEqual(['GET /communities']);
  });
});

it('a restart of the server costs a phone six requests', async () => {
  const { phone, proxy } = await openAsBystander();

  const requests = await requestsDuring(proxy, async () => {
    await dropConnection(proxy);
    phone.clock.advance(5 * SECOND_MS);
  });

  expect(requests).toEqual([...FIRST_SCREEN, 'GET /me'].sort());
});
