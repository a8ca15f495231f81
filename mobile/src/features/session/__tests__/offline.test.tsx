import { SECOND_MS } from '@stoopside/contract';
import {
  createCommunity,
  createHang,
  createHangWithChat,
  createMember,
  createUser,
  eventually,
  gone,
  openApp,
  openTab,
  postHang,
  screen,
  server,
  shown,
  tap,
} from '@stoopside/dev/app';
import {
  conversationReads,
  delivered,
  numbered,
  openChat,
  sayAll,
  send,
} from '@stoopside/dev/app/chatting';
import { openAppBehindProxy, startServerProxy } from '@stoopside/dev/app/network';
import { stored, storedText } from '@stoopside/dev/app/storage';

describe('a cold start', () => {
  it('with no network shows every list under "Offline", though none had been opened', async () => {
    const { host, guests, chatId } = await createHangWithChat({ placeText: 'Roof terrace' });
    await sayAll(host, chatId, ['Bring a mug', 'And a chair']);
    await guests[0].addToCrew(guests[1].id);
    const phone = await openApp(guests[0]);
    await stored('"board"', '"mine"', '"myCommunities"', '"crew"', 'Bring a mug');
    phone.setNetwork(false);

    phone.restart();

    await shown('Offline');
    await shown('Coffee on the steps');
    await tap(/^My hangs/);
    await shown('Roof terrace');
    await tap('Back');
    await openTab('Communities');
    await shown('Maple Court');
    await openTab('Crew');
    await shown(guests[1].name);
    await openChat('Coffee on the steps');
    await conversationReads(['Bring a mug', 'And a chair']);
  });

  async function closeAppThenMissAHang() {
    const { community, host } = await createHang();
    const phone = await openApp(await createMember(community));
    await stored('Coffee on the steps');
    phone.setAppState('background');
    await postHang(host, community, { title: 'Evening walk' });
    const proxy = await startServerProxy();
    phone.apiUrl = proxy.url;
    return { phone, proxy };
  }

  it('with a network but no server shows the stored board under "Offline"', async () => {
    const { phone, proxy } = await closeAppThenMissAHang();
    proxy.cut();

    phone.restart();

    expect(await shown('Offline')).toBeOnTheScreen();
    expect(await shown('Coffee on the steps')).toBeOnTheScreen();
  });

  it('asks for a stored list only once it can hear of changes, and so only once', async () => {
    const { phone, proxy } = await closeAppThenMissAHang();
    proxy.holdAt('GET /socket.io');

    phone.restart();
    await shown('Coffee on the steps');
    proxy.restore();

    await shown('Evening walk');
    await stored('Evening walk');
    expect(proxy.timesCarried('GET /board/mine')).toBe(1);
  });

  it('still loads lists on a network that passes no sockets', async () => {
    const { phone, proxy } = await closeAppThenMissAHang();
    proxy.cutAt('GET /socket.io');

    phone.restart();

    expect(await shown('Evening walk')).toBeOnTheScreen();
  });
});

describe('"Ask to join" that does not reach the server', () => {
  async function openHang() {
    const { community, hang } = await createHang();
    const asker = await createMember(community);
    const opened = await openAppBehindProxy(asker);
    await tap('Coffee on the steps');
    return { ...opened, community, hang, asker };
  }

  it('fails at once with no network, and is not sent later', async () => {
    const { phone, proxy, community, asker } = await openHang();
    phone.setNetwork(false);

    await tap('Ask to join');
    await shown(/Can't reach Stoopside/);

    // A message queued afterwards marks the moment by which a replay would have gone.
    await tap('Back');
    await openChat('Maple Court');
    await send('Back online');
    phone.setNetwork(true);
    await delivered(asker, community.chatId, ['Back online']);
    expect(proxy.hasCarried('/requests')).toBe(false);
  });

  it('leaves no "Offline" behind when the socket has outlasted the dead spot', async () => {
    const { phone, proxy } = await openHang();
    await stored('hasAvoidedGuest');
    proxy.cutAt('/requests');
    await tap('Ask to join');
    await shown(/Can't reach Stoopside/);

    phone.clock.advance(5 * SECOND_MS);

    await gone('Offline');
  });
});

describe('catching up', () => {
  it('shows 250 missed messages in order, though new ones arrive meanwhile', async () => {
    const { community, admin } = await createCommunity();
    const [missed, fresh] = [numbered('Missed', 250), numbered('Fresh', 3)];
    await admin.say(community.chatId, 'Seen');
    const { phone, proxy } = await openAppBehindProxy(await createMember(community));
    await openChat('Maple Court');
    await shown('Seen');
    phone.setNetwork(false);
    await sayAll(admin, community.chatId, missed);
    proxy.holdAt('/messages?since=1');

    phone.setNetwork(true);
    await eventually(() => expect(proxy.isHolding()).toBe(true));
    await sayAll(admin, community.chatId, fresh);
    await shown('Fresh 3');
    proxy.restore();

    await conversationReads(['Seen', ...missed, ...fresh]);
  });

  it('asks for what it may have missed when a live message follows a gap', async () => {
    const { community, admin } = await createCommunity();
    const [me, rex] = [await createMember(community), await createMember(community)];
    await me.block(rex.id);
    const { proxy } = await openAppBehindProxy(me);
    await openChat('Maple Court');
    await shown('Say hello, or share a document.');
    await admin.say(community.chatId, 'One');
    await shown('One');
    await rex.say(community.chatId, 'Two');

    await admin.say(community.chatId, 'Three');

    await eventually(() => expect(proxy.hasCarried('since=1&')).toBe(true));
  });

  it('refreshes hangs, updates and unread counts on a return to the foreground', async () => {
    const { community, admin, host, hang } = await createHang();
    const phone = await openApp(host);
    await shown('Coffee on the steps');
    phone.setAppState('background');
    await postHang(admin, community, { title: 'Evening walk' });
    await admin.askToJoin(hang.id);
    await admin.say(community.chatId, 'Hello');
    await server.settled();

    phone.setAppState('active');

    expect(await shown('Evening walk')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Updates, 1 unread')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Chats, 1 unread')).toBeOnTheScreen();
  });
});

describe('the stored cache', () => {
  it('holds what came just before the app went to the background', async () => {
    const { community, admin } = await createCommunity();
    const phone = await openApp(admin);
    await openTab('Chats');
    await admin.say(community.chatId, 'Last word');
    await shown('You: Last word');

    phone.setAppState('background');
    phone.setNetwork(false);
    await shown('Offline');
    phone.restart();

    await openTab('Chats');
    expect(await shown('You: Last word')).toBeOnTheScreen();
  });

  it('fills again with chats that a block did not touch', async () => {
    const { community, admin } = await createCommunity();
    await sayAll(admin, community.chatId, ['Earlier', 'Later']);
    const { proxy } = await openAppBehindProxy(admin);
    await stored('Earlier');
    const timesBefore = proxy.timesCarried('/messages');

    await admin.block((await createUser()).id);

    await eventually(() => expect(proxy.timesCarried('/messages')).toBeGreaterThan(timesBefore));
  });

  it("stays within Android's 2 MB by leaving out whole chats", async () => {
    const me = await createUser();
    const longest = numbered('游'.repeat(3990), 50);
    for (const name of ['North', 'East', 'South', 'West']) {
      const { community } = await createCommunity({ admin: me, name });
      await sayAll(me, community.chatId, longest);
    }
    const phone = await openApp(me);
    for (const name of ['North', 'East', 'South', 'West']) {
      await openChat(name);
      await conversationReads(longest);
      await tap('Back');
    }

    phone.setAppState('background');

    await stored('West', `${longest[0]}"`);
    expect(Buffer.byteLength(await storedText())).toBeLessThan(2_000_000);
  });
});
