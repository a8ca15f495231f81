import { SECOND_MS } from '@stoopside/contract';
import {
  createHang,
  createMember,
  eventually,
  gone,
  openApp,
  postHang,
  screen,
  server,
  shown,
  tap,
} from '@stoopside/dev/app';
import { dropConnection, requestsDuring, untilIdle } from '@stoopside/dev/app/idle';
import { openAppBehindProxy } from '@stoopside/dev/app/network';

describe('a return to the foreground', () => {
  async function openThenLeave() {
    const setup = await createHang();
    const phone = await openApp(setup.host);
    await untilIdle();
    phone.setAppState('background');
    return { ...setup, phone };
  }

  it('shows a hang that was posted meanwhile', async () => {
    const { phone, admin, community } = await openThenLeave();
    await postHang(admin, community, { title: 'Evening walk' });

    phone.setAppState('active');

    expect(await shown('Evening walk')).toBeOnTheScreen();
  });

  it('connects again after Back had closed the app and left its process alive', async () => {
    const { phone, admin, community } = await openThenLeave();
    screen.unmount();
    phone.start();
    await untilIdle();

    await postHang(admin, community, { title: 'Evening walk' });

    expect(await shown('Evening walk')).toBeOnTheScreen();
  });

  it('counts an Update that came meanwhile', async () => {
    const { phone, admin, hang } = await openThenLeave();
    await admin.askToJoin(hang.id);

    phone.setAppState('active');

    expect(await screen.findByLabelText('Updates, 1 unread')).toBeOnTheScreen();
  });

  it('counts a message that came meanwhile', async () => {
    const { phone, admin, community } = await openThenLeave();
    await admin.say(community.chatId, 'Hello');

    phone.setAppState('active');

    expect(await screen.findByLabelText('Chats, 1 unread')).toBeOnTheScreen();
  });
});

describe('when each random wait comes out at half its longest', () => {
  let random;
  beforeEach(() => (random = jest.spyOn(Math, 'random').mockReturnValue(0.5)));
  afterEach(() => random.mockRestore());

  async function openActivity() {
    const { community } = await createHang();
    const me = await createMember(community);
    const { phone, proxy } = await openAppBehindProxy(me);
    await untilIdle();
    const requestsIn = (seconds) =>
      requestsDuring(proxy, () => phone.clock.advance(seconds * SECOND_MS));
    const missEvents = () => server.context.live.emit([me.id], 'events:missed');
    return { phone, proxy, requestsIn, missEvents };
  }

  it('a phone that the server dropped waits before it catches up', async () => {
    const { proxy, requestsIn } = await openActivity();

    expect(await requestsDuring(proxy, () => dropConnection(proxy))).toEqual([]);
    expect(await requestsIn(2)).toEqual([]);
    expect(await requestsIn(1)).toContain('GET /board/mine');
  });

  it('several reasons to catch up cause one catch-up', async () => {
    const { requestsIn, missEvents } = await openActivity();

    missEvents();
    missEvents();

    const requests = [...(await requestsIn(60)), ...(await requestsIn(60))];
    expect(requests.filter((request) => request === 'GET /board/mine')).toHaveLength(1);
  });

  it('a slow reply is followed by a pause three times as long', async () => {
    const { phone, proxy, requestsIn, missEvents } = await openActivity();
    await requestsDuring(proxy, missEvents);
    proxy.holdAt('application/json');
    phone.clock.advance(3 * SECOND_MS);
    await eventually(() => expect(proxy.isHolding()).toBe(true));

    phone.clock.advance(10 * SECOND_MS);
    proxy.restore();

    expect(await requestsIn(29)).toEqual([]);
    expect(await requestsIn(10)).toContain('GET /me');
  });

  async function failToCatchUpOnBoard() {
    const opened = await openActivity();
    opened.proxy.cutAt('GET /board/mine');
    opened.missEvents();
    await opened.requestsIn(3);
    return opened;
  }

  it('only what failed is asked for again', async () => {
    const { proxy, requestsIn } = await failToCatchUpOnBoard();

    proxy.restore();

    expect(await requestsIn(5)).toEqual(['GET /board/mine']);
  });

  it('each failure doubles the wait', async () => {
    const { requestsIn } = await failToCatchUpOnBoard();
    await requestsIn(5);

    expect(await requestsIn(9)).toEqual([]);
    expect(await requestsIn(1)).toContain('GET /board/mine');
  });

  it('"Offline" goes after a dead spot that the socket outlasted', async () => {
    const { phone, proxy } = await openActivity();
    await tap('Coffee on the steps');
    await untilIdle();
    proxy.cutAt('/requests');
    await tap('Ask to join');
    await shown('Offline');

    phone.clock.advance(5 * SECOND_MS);

    await gone('Offline');
  });
});
