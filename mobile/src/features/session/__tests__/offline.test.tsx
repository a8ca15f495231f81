import AsyncStorage from '@react-native-async-storage/async-storage';
import { SECOND_MS } from '@stoopside/contract';
import {
  buildDocument,
  chooseSegment,
  createCommunity,
  createHang,
  createHangWithChat,
  createMember,
  createUser,
  openApp,
  openTab,
  postHang,
  shown,
  tap,
} from '@stoopside/dev/app';
import { numbered, openChat, sayAll } from '@stoopside/dev/app/chatting';
import { untilIdle } from '@stoopside/dev/app/idle';
import { openAppBehindProxy, startServerProxy } from '@stoopside/dev/app/network';
import { stored, storedText } from '@stoopside/dev/app/storage';

async function restartOffline(phone) {
  await untilIdle();
  phone.setAppState('background');
  phone.setNetwork(false);
  await shown('Offline');
  phone.restart();
  await shown('Offline');
}

describe('a restart with no network shows, though only Activity had been opened,', () => {
  let guests;
  beforeAll(async () => {
    const setup = await createHangWithChat({ placeText: 'Roof terrace' });
    guests = setup.guests;
    await sayAll(setup.host, setup.chatId, ['Bring a mug', 'And a chair']);
    await guests[0].addToCrew(guests[1].id);
  });
  beforeEach(async () => restartOffline(await openApp(guests[0])));

  it('the board', async () => {
    expect(await shown('Coffee on the steps')).toBeOnTheScreen();
  });

  it('my hangs', async () => {
    await tap(/^My hangs/);

    expect(await shown(/Roof terrace/)).toBeOnTheScreen();
  });

  it('my communities', async () => {
    await openTab('Communities');

    expect(await shown('Maple Court')).toBeOnTheScreen();
  });

  it('the Crew', async () => {
    await openTab('Crew');

    expect(await shown(guests[1].name)).toBeOnTheScreen();
  });

  it("a chat's messages", async () => {
    await openChat(/Coffee on the steps/);

    expect(await shown('Bring a mug')).toBeOnTheScreen();
  });
});

describe('a restart with no network shows what was last seen of', () => {
  async function openCommunityTab(name) {
    await openTab('Communities');
    await tap(/^Maple Court/);
    await chooseSegment(name);
  }

  async function openChatFiles() {
    await openChat('Maple Court');
    await tap('Files');
  }

  it.each([
    ["a chat's Files", openChatFiles, 'Rules.pdf'],
    ["a community's Members", () => openCommunityTab('Members'), 'Noor'],
    ["a community's Hangs", () => openCommunityTab('Hangs'), 'Coffee on the steps'],
  ])('%s', async (_name, open, text) => {
    const { community, host } = await createHang();
    await createMember(community, { name: 'Noor' });
    await host.say(community.chatId, await host.upload('Rules.pdf', buildDocument('pdf')));
    const phone = await openApp(host);
    await open();

    await restartOffline(phone);
    await open();

    expect(await shown(text)).toBeOnTheScreen();
  });
});

describe('a restart on a poor network', () => {
  async function closeAppThenMissAHang() {
    const { community, host } = await createHang();
    const phone = await openApp(await createMember(community));
    await untilIdle();
    phone.setAppState('background');
    await postHang(host, community, { title: 'Evening walk' });
    const proxy = await startServerProxy();
    phone.apiUrl = proxy.url;
    return { phone, proxy };
  }

  it('shows the stored board under "Offline" if the server is out of reach', async () => {
    const { phone, proxy } = await closeAppThenMissAHang();
    proxy.cut();

    phone.restart();

    expect(await shown('Offline')).toBeOnTheScreen();
    expect(await shown('Coffee on the steps')).toBeOnTheScreen();
  });

  it('still loads lists if sockets are refused', async () => {
    const { phone, proxy } = await closeAppThenMissAHang();
    proxy.cutAt('GET /socket.io');

    phone.restart();

    expect(await shown('Evening walk')).toBeOnTheScreen();
  });

  it('loads lists after two seconds if the socket stalls', async () => {
    const { phone, proxy } = await closeAppThenMissAHang();
    proxy.holdAt('GET /socket.io');
    phone.restart();
    await shown('Coffee on the steps');

    phone.clock.advance(2 * SECOND_MS);

    expect(await shown('Evening walk')).toBeOnTheScreen();
  });
});

describe('"Ask to join" with no network', () => {
  async function askOffline() {
    const { community } = await createHang();
    const opened = await openAppBehindProxy(await createMember(community));
    await tap('Coffee on the steps');
    opened.phone.setNetwork(false);
    await tap('Ask to join');
    return opened;
  }

  it('fails at once', async () => {
    await askOffline();

    expect(await shown(/Can't reach Stoopside/)).toBeOnTheScreen();
  });

  it('is not sent when the network returns', async () => {
    const { phone, proxy } = await askOffline();
    await shown(/Can't reach Stoopside/);

    phone.setNetwork(true);

    await untilIdle();
    expect(proxy.hasCarried('/requests')).toBe(false);
  });
});

describe('the stored cache', () => {
  it('holds what came just before the app went to the background', async () => {
    const { community, admin } = await createCommunity();
    const phone = await openApp(admin);
    await untilIdle();
    await admin.say(community.chatId, 'Last word');

    await restartOffline(phone);

    await openTab('Chats');
    expect(await shown('You: Last word')).toBeOnTheScreen();
  });

  it('of the first release, whose hangs lack newer fields, is dropped', async () => {
    const page = { items: [{ id: 'old', title: 'Old coffee' }], nextCursor: null };
    const queryKey = ['hangs', 'board', 'all'];
    const state = { status: 'success', data: { pages: [page], pageParams: [null] } };
    const queries = [{ queryKey, queryHash: JSON.stringify(queryKey), state }];
    const cache = { buster: '1', timestamp: Date.now(), clientState: { queries, mutations: [] } };
    await AsyncStorage.setItem('stoopside.cache', JSON.stringify(cache));

    const phone = await openApp(await createUser(), { hasNetwork: false });

    await shown('Offline');
    expect(await storedText()).not.toContain('Old coffee');
    expect(phone.crashes).toEqual([]);
  });

  it("stays within Android's 2 MB by leaving out whole chats", async () => {
    const me = await createUser();
    const longest = numbered('游'.repeat(3990), 50);
    for (const name of ['North', 'East', 'South', 'West']) {
      const { community } = await createCommunity({ admin: me, name });
      await sayAll(me, community.chatId, longest);
    }
    const phone = await openApp(me);
    await untilIdle();

    phone.setAppState('background');

    await stored('West', `${longest[0]}"`);
    expect(Buffer.byteLength(await storedText())).toBeLessThan(2_000_000);
  });
});
