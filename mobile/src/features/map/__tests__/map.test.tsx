import { fireEvent } from '@testing-library/react-native';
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
  typeInto,
} from '@stoopside/dev/app';
import { openAppBehindProxy, startServerProxy } from '@stoopside/dev/app/network';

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

  it('warns that others may still see the user when the network is lost', async () => {
    const { community } = await createCommunity();
    Object.assign(handset, { locationPermission: 'granted', position: community });
    const { proxy } = await openAppBehindProxy(await createMember(community));
    await openTab('Map');
    await setSwitch(SHOW_ME, true);
    await shown(/^Your communities see/);

    proxy.cut();

    expect(await shown(/Others may still see you/)).toBeOnTheScreen();
    expect(screen.queryByText(ENDED)).toBeNull();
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

describe('New community', () => {
  const HERE = { lat: -33.5, lng: 151.25 };

  async function openForm(handsetState = {}) {
    const user = await createUser();
    const phone = await openApp(user, { at: HERE, phone: { MapCanvas: null }, ...handsetState });
    await openTab('Map');
    await tap('New community');
    return { user, phone };
  }

  it('is made where the user is, for "link or place", with them as its admin', async () => {
    const { user } = await openForm();
    await typeInto('Name', 'Harbour Flats');
    await shown(/^The spot is set/);

    await tap('Create community');

    await screen.findByRole('button', { name: 'Community settings' });
    expect(await user.list('/communities')).toMatchObject([
      { name: 'Harbour Flats', ...HERE, joinPolicy: 'link_or_place', myRole: 'admin' },
    ]);
  });

  it('is made once for a double tap', async () => {
    const { user } = await openForm();
    await typeInto('Name', 'Harbour Flats');
    await shown(/^The spot is set/);
    const button = screen.getByRole('button', { name: 'Create community' });

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByRole('button', { name: 'Community settings' });
    expect(await user.list('/communities')).toHaveLength(1);
  });

  it('offers "Invite neighbours" once it is made', async () => {
    await openForm();
    await typeInto('Name', 'Harbour Flats');
    await shown(/^The spot is set/);

    await tap('Create community');

    expect(await shown('Invite neighbours')).toBeOnTheScreen();
  });

  it('is made once when the first reply is lost', async () => {
    const user = await createUser();
    Object.assign(handset, { locationPermission: 'granted', position: HERE });
    const proxy = await startServerProxy();
    await openApp(user, { phone: { MapCanvas: null, apiUrl: proxy.url } });
    await tap('Start a community');
    await typeInto('Name', 'Harbour Flats');
    await shown(/^The spot is set/);
    proxy.loseReplies();
    await tap('Create community');
    await eventually(async () => expect(await user.list('/communities')).toHaveLength(1));
    proxy.cut();
    proxy.restore();

    await tap('Create community');

    await shown('Invite neighbours');
    expect(await user.list('/communities')).toHaveLength(1);
  });

  it('takes no spot from a poor reading', async () => {
    await openForm({ accuracyM: 2000 });

    await shown(/^We couldn’t find where you are/);

    expect(screen.queryByText(/^The spot is set/)).toBeNull();
  });

  it('does not count the spot that it found by itself as a change to discard', async () => {
    const { phone } = await openForm();
    await shown(/^The spot is set/);

    await tap('Back');

    await shown(SHOW_ME);
    expect(phone.questions).toEqual([]);
  });
});
