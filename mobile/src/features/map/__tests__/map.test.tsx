import { MINUTE_MS } from '@stoopside/contract';
import {
  createCommunity,
  createMember,
  createUser,
  eventually,
  handset,
  metersNorthOf,
  openApp,
  openTab,
  screen,
  setSwitch,
  shown,
  switchState,
  tap,
} from '@stoopside/dev/app';
import { openAppBehindProxy } from '@stoopside/dev/app/network';

const SHOW_ME = 'Show me on map';
const NOBODY = 'Nobody can see where you are';
const ENDED = "You're no longer shown on the map";

describe('"Show me on map"', () => {
  async function openMap() {
    const { community, admin: neighbour } = await createCommunity();
    const member = await createMember(community);
    const phone = await openApp(member, { at: community });
    await openTab('Map');
    return { phone, member, seenByNeighbour: () => neighbour.list('/presence') };
  }

  async function becomeVisible() {
    const setup = await openMap();
    await setSwitch(SHOW_ME, true);
    await shown('Your communities see where you switched this on');
    return setup;
  }

  it('stores no position when the consent dialog is dismissed', async () => {
    const { phone, seenByNeighbour } = await openMap();
    let answer;
    const answered = new Promise<boolean>((resolve) => (answer = resolve));
    phone.dialogs.confirm = () => answered;
    await setSwitch(SHOW_ME, true);
    await eventually(() => expect(switchState(SHOW_ME).isEnabled).toBe(false));

    answer(false);

    await eventually(() => expect(switchState(SHOW_ME)).toEqual({ isOn: false, isEnabled: true }));
    expect(await seenByNeighbour()).toEqual([]);
  });

  it('ends when it is switched off', async () => {
    const { seenByNeighbour } = await becomeVisible();

    await setSwitch(SHOW_ME, false);

    await shown(NOBODY);
    expect(await seenByNeighbour()).toEqual([]);
  });

  it('says in its dialog that the pin stays where it is switched on', async () => {
    const { phone } = await becomeVisible();

    expect(phone.questions).toMatchObject([
      { message: expect.stringContaining('a pin where you switch this on') },
    ]);
  });

  it('does not say that nobody sees the user while the reply to switching on is late', async () => {
    const { community, admin: neighbour } = await createCommunity();
    Object.assign(handset, { locationPermission: 'granted', position: community });
    const { proxy } = await openAppBehindProxy(await createMember(community));
    await openTab('Map');
    await shown(NOBODY);
    proxy.loseReplies();

    await setSwitch(SHOW_ME, true);

    await eventually(async () => expect(await neighbour.list('/presence')).toHaveLength(1));
    expect(screen.queryByText(NOBODY)).toBeNull();
  });

  describe('when the network is lost', () => {
    async function loseNetworkWhileVisible() {
      const { community } = await createCommunity();
      Object.assign(handset, { locationPermission: 'granted', position: community });
      const { phone, proxy } = await openAppBehindProxy(await createMember(community));
      await openTab('Map');
      await setSwitch(SHOW_ME, true);
      await shown(/^Your communities see/);
      proxy.cut();
      return phone;
    }

    it('warns that others may still see the user', async () => {
      await loseNetworkWhileVisible();

      expect(await shown(/Others may still see you/)).toBeOnTheScreen();
      expect(screen.queryByText(ENDED)).toBeNull();
    });

    it('says that it has ended once the server must have noticed', async () => {
      const phone = await loseNetworkWhileVisible();
      await shown(/Others may still see you/);

      phone.clock.advance(2 * MINUTE_MS);

      expect(await shown(ENDED)).toBeOnTheScreen();
    });
  });

  it('says so when another phone starts showing the user', async () => {
    const { member } = await openMap();
    await shown(NOBODY);

    await member.call('PUT', '/presence', { lat: 1, lng: 1, consent: true });

    expect(await shown('Your other phone is showing you')).toBeOnTheScreen();
  });

  it('can end what another phone began', async () => {
    const { community, admin: neighbour } = await createCommunity();
    const member = await createMember(community);
    await member.call('PUT', '/presence', { lat: 1, lng: 1, consent: true });
    await openApp(member, { at: community });
    await openTab('Map');

    await setSwitch(SHOW_ME, false);

    await shown(NOBODY);
    expect(await neighbour.list('/presence')).toEqual([]);
  });

  it('ends after 60 minutes', async () => {
    const { phone, seenByNeighbour } = await becomeVisible();
    phone.clock.advance(59 * MINUTE_MS);
    expect(await seenByNeighbour()).toHaveLength(1);

    phone.clock.advance(MINUTE_MS);

    await shown(ENDED);
    await eventually(async () => expect(await seenByNeighbour()).toEqual([]));
  });

  it('says that it has ended once the user is back in the app', async () => {
    const { phone } = await becomeVisible();
    phone.setAppState('background');
    expect(screen.queryByText(ENDED)).toBeNull();

    phone.setAppState('active');

    expect(await shown(ENDED)).toBeOnTheScreen();
  });
});

describe('with location denied', () => {
  it('disables "Show me on map", and links to settings', async () => {
    const phone = await openApp(await createUser(), { locationPermission: 'denied' });
    await openTab('Map');

    await tap('Open settings');

    await eventually(() => expect(phone.settingsVisits).toHaveLength(1));
    expect(switchState(SHOW_ME).isEnabled).toBe(false);
  });

  it('disables "Join at place", and says why', async () => {
    await createCommunity({ name: 'Birch Works', joinPolicy: 'link_or_place' });
    await openApp(await createUser(), { locationPermission: 'denied' });
    await openTab('Map');

    await tap('Birch Works');

    await shown('Joining at the place needs your location.');
    expect(screen.getByRole('button', { name: 'Join at place' })).toBeDisabled();
  });

  it('still joins an open community from its pin', async () => {
    await createCommunity({ name: 'Cedar Gym', placeType: 'gym' });
    await openApp(await createUser(), { locationPermission: 'denied' });
    await openTab('Map');
    await tap('Cedar Gym');

    await tap('Join');

    expect(await shown('Gym · 2 members')).toBeOnTheScreen();
  });
});

describe('Join at place', () => {
  it('offers Retry after a poor reading, and joins with a better one', async () => {
    const { community } = await createCommunity({ name: 'Oak Yard', joinPolicy: 'link_or_place' });
    await openApp(await createUser(), { at: community, accuracyM: 101 });
    await openTab('Map');
    await tap('Oak Yard');
    await tap('Join at place');
    await shown('Retry');

    handset.accuracyM = 100;
    await tap('Retry');

    expect(await shown('Apartments · 2 members')).toBeOnTheScreen();
  });
});

describe('pins', () => {
  it('are current on returning to the Map', async () => {
    const { community, admin } = await createCommunity({ name: 'Old Name' });
    await openApp(await createUser());
    await openTab('Map');
    await screen.findByRole('button', { name: 'Old Name' });
    await openTab('Profile');
    await admin.call('PATCH', `/communities/${community.id}`, { name: 'New Name' });

    await openTab('Map');

    expect(await screen.findByRole('button', { name: 'New Name' })).toBeOnTheScreen();
  });

  it('of an open community lead with "Join", also at the place', async () => {
    const { community } = await createCommunity({ name: 'Elm Yard', joinPolicy: 'open' });
    await openApp(await createUser(), { at: community, phone: { MapCanvas: null } });
    await openTab('Map');

    await tap('Elm Yard');

    const [first] = await screen.findAllByRole('button', { name: /^Join/ });
    expect(first).toHaveAccessibleName('Join');
  });
});

describe('a build with no map', () => {
  it('lists communities, the nearest first', async () => {
    const { community: far } = await createCommunity({ name: 'Far Mill' });
    await createCommunity({ name: 'Near Mill', ...metersNorthOf(far, 900) });
    await openApp(await createUser(), { at: metersNorthOf(far, 1000), phone: { MapCanvas: null } });

    await openTab('Map');

    expect(await shown(/ Mill$/)).toHaveTextContent('Near Mill');
    expect(screen.getByText('Far Mill')).toBeOnTheScreen();
  });

  it('offers the invite link when it has no location either', async () => {
    await openApp(await createUser(), { locationPermission: 'denied', phone: { MapCanvas: null } });

    await openTab('Map');

    expect(await shown(/or join yours with an invite link/)).toBeOnTheScreen();
  });
});
