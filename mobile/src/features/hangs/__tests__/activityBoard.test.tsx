import { MINUTE_MS } from '@stoopside/contract';
import * as Location from 'expo-location';
import {
  chooseSegment,
  createCommunity,
  createHang,
  createMember,
  createUser,
  eventually,
  handset,
  metersNorthOf,
  openApp,
  postHang,
  screen,
  shown,
  tap,
} from '@stoopside/dev/app';
import { stored } from '@stoopside/dev/app/storage';
import {
  COFFEE,
  localTime,
  openAppNow,
  openMyHang,
  passTime,
  row,
  travelTo,
  untilConnected,
} from './hangSteps';

describe('the board', () => {
  it("shows a neighbour's new hang by itself, in place of the empty state", async () => {
    const { community, admin } = await createCommunity();
    await openApp(await createMember(community));
    await shown('No open hangs — start one');

    await postHang(admin, community);

    expect(await shown(COFFEE)).toBeOnTheScreen();
  });

  it('shows only the chosen type', async () => {
    const { community, host, admin } = await createHang();
    await postHang(host, community, { type: 'walk', title: 'Round the park' });
    await openApp(admin);
    await shown(COFFEE);

    await chooseSegment('Walk');

    await shown('Round the park');
    expect(screen.queryByText(COFFEE)).toBeNull();
  });

  it('turns "Tomorrow" into "Today" at midnight', async () => {
    travelTo('2027-03-30T23:50');
    const { admin } = await createHang({ startsAt: localTime('2027-03-31T08:00') });
    const phone = await openAppNow(admin);
    await shown('Tomorrow, 8:00 AM');

    passTime(phone, 10 * MINUTE_MS);

    expect(await shown('Today, 8:00 AM')).toBeOnTheScreen();
  });
});

describe('Nearby', () => {
  /** Makes the phone slow to find itself. It does so once the function returned is called. */
  function delayPosition() {
    let finish;
    const found = new Promise((resolve) => (finish = resolve));
    const reading = jest.spyOn(Location, 'getLastKnownPositionAsync').mockReturnValue(found);
    return () => {
      reading.mockRestore();
      finish(Location.getLastKnownPositionAsync());
    };
  }

  it('gives its reason before the phone asks for location', async () => {
    await openApp(await createUser());

    await shown(/^See open hangs within 5 km/);

    expect(handset.locationPermission).toBe('undetermined');
  });

  it('lists hangs with their distance once location is allowed', async () => {
    const { community } = await createHang();
    await openApp(await createUser(), { position: metersNorthOf(community, 1500) });

    await tap('Use my location');

    await eventually(() => expect(row(COFFEE)).toHaveTextContent(/about 2 km away/));
  });

  it('is hidden once location is denied', async () => {
    await openApp(await createUser(), { locationAnswer: 'denied' });

    await tap('Use my location');

    await eventually(() => expect(screen.queryByText('Nearby')).not.toBeOnTheScreen());
  });

  it('shows an outsider the place only once they have a seat', async () => {
    const { community, hang, host } = await createHang({ placeText: 'Flat 4B' });
    const outsider = await createUser();
    await openApp(outsider, { at: metersNorthOf(community, 1500) });
    await tap(COFFEE);
    await tap('Ask to join');
    await shown('Requested');
    expect(screen.getByText("Shared once you're in")).toBeOnTheScreen();

    await host.decide(hang.id, outsider.id, 'approve');

    expect(await shown('Flat 4B')).toBeOnTheScreen();
  });

  it('drops a cancelled hang within a minute', async () => {
    const { community, hang, host } = await createHang();
    const phone = await openApp(await createUser(), { at: metersNorthOf(community, 1500) });
    await shown(COFFEE);
    await host.cancelHang(hang.id);

    passTime(phone, MINUTE_MS);

    expect(await shown('No open hangs within 5 km right now.')).toBeOnTheScreen();
  });

  it('shows an outsider within a minute that the hang on screen was closed', async () => {
    const { community, hang, host, guests } = await createHang({ guests: 3 });
    const phone = await openApp(await createUser(), { at: metersNorthOf(community, 1500) });
    await tap(COFFEE);
    await shown(guests[2].name);
    await host.closeHang(hang.id);

    passTime(phone, MINUTE_MS);

    expect(await shown('This hang is closed')).toBeOnTheScreen();
  });

  it('opens a stored card that is tapped before the phone has found itself', async () => {
    const { community } = await createHang();
    const outsider = await createUser();
    const phone = await openApp(outsider, { at: metersNorthOf(community, 1500) });
    await stored(COFFEE);
    const findPosition = delayPosition();
    phone.restart();

    await tap(COFFEE);
    await tap('Ask to join');
    findPosition();

    expect(await shown('Requested')).toBeOnTheScreen();
  });
});

describe('live news of a hang', () => {
  it('announces an approval, and opens the hang from there', async () => {
    const { hang, host, askers } = await createHang({ askers: 1 });
    await openApp(askers[0]);
    await untilConnected(askers[0]);
    await host.decide(hang.id, askers[0].id, 'approve');

    await tap('Open');

    expect(await shown("You're going")).toBeOnTheScreen();
  });

  it('gives the old and new place of the hang on screen, with nothing to open', async () => {
    const { hang, host, guests } = await createHang({ guests: 1, placeText: 'Lobby' });
    await openMyHang(guests[0]);
    await untilConnected(guests[0]);

    await host.editHang(hang.id, { placeText: 'Roof' });

    await shown('Place changed from “Lobby” to “Roof”');
    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });
});

describe('an empty board for one type', () => {
  it('starts a hang of that type', async () => {
    const { admin } = await createCommunity();
    await openApp(admin);
    await chooseSegment('Walk');

    await tap('Start a hang');

    expect(await screen.findByRole('radio', { name: 'Walk' })).toBeChecked();
  });
});
