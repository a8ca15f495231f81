/** The real notifications and background task, on the real server. Only native modules are mocked. */
import { giveBackgroundTime, system, tapNotification } from './nativeModules';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@stoopside/contract';
import { createHang, eventually, openApp, openTab, Phone } from '@stoopside/dev/app';
import { screen, server, shown, tap } from '@stoopside/dev/app';
import { startServerProxy } from '@stoopside/dev/app/network';
import { act } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task';
import { AppState } from 'react-native';
import { backgroundTask, defineBackgroundTask } from '../../../services/device/backgroundTask';
import { createNotifications } from '../../../services/device/notifications';
import { storeSession } from '../../session/storedSession';
import { refreshInBackground } from '..';

const realServices = { notifications: createNotifications(), backgroundTask };

async function createSeatedGuest() {
  const setup = await createHang({ guests: 1, startsAt: server.clock.fromNow(DAY_MS) });
  await setup.guests[0].call('PUT', '/updates/read');
  return { ...setup, guest: setup.guests[0] };
}

function moveByAnHour({ hang, host }) {
  return host.editHang(hang.id, { startsAt: new Date(Date.parse(hang.startsAt) + HOUR_MS) });
}

async function openAppUntilReminded(user) {
  const phone = await openApp(user, { phone: realServices });
  defineBackgroundTask(() => refreshInBackground(phone.apiUrl, phone));
  await eventually(() => expect([system.scheduled.size, system.tasks.size]).toEqual([1, 1]));
  return phone;
}

/** A phone on which the user is signed in, with its reminders set and the app not running. */
async function closedAppOf(user) {
  const phone = Object.assign(new Phone(), realServices);
  await storeSession(phone.tokenVault, { token: user.token, user: await user.get('/me') });
  defineBackgroundTask(() => refreshInBackground(phone.apiUrl, phone));
  await backgroundTask.register();
  await giveBackgroundTime();
  expect(system.scheduled.size).toBe(1);
  return phone;
}

describe('in an open app', () => {
  it('a reminder moves with its hang', async () => {
    const setup = await createSeatedGuest();
    await openAppUntilReminded(setup.guest);
    const before = system.scheduled.get(setup.hang.id);

    await moveByAnHour(setup);

    await eventually(() => expect(system.scheduled.get(setup.hang.id)).toBe(before + HOUR_MS));
  });

  it('a reminder goes when its hang is cancelled, whichever screen is in front', async () => {
    const { hang, host, guest } = await createSeatedGuest();
    await openAppUntilReminded(guest);
    await tap('Updates');

    await host.cancelHang(hang.id);

    await eventually(() => expect(system.scheduled.size).toBe(0));
  });

  it('signing out removes the reminders and the background task', async () => {
    await openAppUntilReminded((await createSeatedGuest()).guest);
    await openTab('Profile');
    await tap('Settings');

    await tap('Sign out');

    await eventually(() => expect([system.scheduled.size, system.tasks.size]).toEqual([0, 0]));
  });
});

describe('a closed app, given time by the system,', () => {
  it('moves a reminder with its hang', async () => {
    const setup = await createSeatedGuest();
    await closedAppOf(setup.guest);
    const before = system.scheduled.get(setup.hang.id);
    await moveByAnHour(setup);

    await giveBackgroundTime();

    expect(system.scheduled.get(setup.hang.id)).toBe(before + HOUR_MS);
  });

  it.each([
    ['its hang was cancelled', ({ hang, host }) => host.cancelHang(hang.id)],
    ['the account was deleted', ({ guest }) => guest.deleteAccount()],
    ['notifications went off', ({ guest }) => guest.changeAccount({ notificationsEnabled: false })],
  ])('removes a reminder after %s', async (_event, happen) => {
    const setup = await createSeatedGuest();
    await closedAppOf(setup.guest);
    await happen(setup);

    await giveBackgroundTime();

    expect(system.scheduled.size).toBe(0);
  });

  it('shows a new Update once', async () => {
    const { hang, host, guest } = await createSeatedGuest();
    await closedAppOf(guest);
    await host.cancelHang(hang.id);

    await giveBackgroundTime();
    await giveBackgroundTime();

    expect(system.shown).toMatchObject([{ title: hang.title, body: 'This hang was cancelled' }]);
  });

  it('does not repeat an Update that the open app showed', async () => {
    const { hang, host, guest } = await createSeatedGuest();
    await openAppUntilReminded(guest);
    await host.cancelHang(hang.id);
    await shown('This hang was cancelled');
    screen.unmount();

    await giveBackgroundTime();

    expect(system.shown).toEqual([]);
  });

  it('shows a new Update when the system has started its screens too', async () => {
    const { hang, host, guest } = await createSeatedGuest();
    const phone = await closedAppOf(guest);
    await host.cancelHang(hang.id);
    AppState.currentState = 'background';
    phone.start();
    AppState.currentState = 'active';
    await screen.findByRole('button', { name: 'Updates' });
    // Lists wait a moment for a socket, which does not open in the background.
    act(() => phone.clock.advance(5 * SECOND_MS));
    await screen.findByRole('button', { name: 'Updates, 1 unread' });

    await act(giveBackgroundTime);

    expect(system.shown).toMatchObject([{ body: 'This hang was cancelled' }]);
  });

  it('catches up though it had no network when it was closed', async () => {
    const { hang, host, guest } = await createSeatedGuest();
    const phone = await openAppUntilReminded(guest);
    phone.setNetwork(false);
    screen.unmount();
    phone.setNetwork(true);
    await host.cancelHang(hang.id);

    await giveBackgroundTime();

    expect(system.scheduled.size).toBe(0);
  });

  it('shows a notification whose tap opens its hang', async () => {
    const { hang, host, guest } = await createSeatedGuest();
    const phone = await closedAppOf(guest);
    await host.editHang(hang.id, { note: 'Bring a mug' });
    await giveBackgroundTime();
    phone.start();
    await openTab('Activity');

    act(() => tapNotification(system.shown[0]));

    expect(await shown('Bring a mug')).toBeOnTheScreen();
  });

  it('keeps its reminders when the server cannot be reached', async () => {
    const phone = await closedAppOf((await createSeatedGuest()).guest);
    const proxy = await startServerProxy();
    phone.apiUrl = proxy.url;
    proxy.cut();

    expect(await giveBackgroundTime()).toBe(BackgroundTaskResult.Failed);
    expect(system.scheduled.size).toBe(1);
  });
});
