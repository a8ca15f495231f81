/** Signs out through the phone's real device services. Only their native modules are replaced. */
import '../../../services/device/__tests__/support/nativeModules';
import '../../../services/device/__tests__/support/loadSentry';
import { createHang, eventually, openTab, server, shown, tap } from '@stoopside/dev/app';
import { untilIdle } from '@stoopside/dev/app/idle';
import { storedText } from '@stoopside/dev/app/storage';
import { render } from '@testing-library/react-native';
import { requireNativeModule } from 'expo';
import { BackgroundTaskStatus } from 'expo-background-task';
import { Alert } from 'react-native';
import { App } from '../../../../App';
import {
  downloadText,
  filesOnDisk,
  resetFileSystem,
} from '../../../services/device/__tests__/support/fileSystem';
import { buildSettings } from '../../../services/device/__tests__/support/settings';
import { defineBackgroundTask } from '../../../services/device/backgroundTask';
import { createPhoneDevice } from '../../../services/device/phoneDevice';
import { storeSession } from '../storedSession';

const keychain = new Map();
const reminders = new Set();
const tasks = new Set();

Object.assign(requireNativeModule('ExpoSecureStore'), {
  getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => keychain.set(key, value),
  deleteValueWithKeyAsync: async (key) => keychain.delete(key),
});
Object.assign(requireNativeModule('ExpoNotificationScheduler'), {
  getAllScheduledNotificationsAsync: async () => [],
  scheduleNotificationAsync: async (id) => reminders.add(id),
  cancelAllScheduledNotificationsAsync: async () => reminders.clear(),
});
Object.assign(requireNativeModule('ExpoBackgroundTask'), {
  getStatusAsync: async () => BackgroundTaskStatus.Available,
  registerTaskAsync: async (name) => tasks.add(name),
  unregisterTaskAsync: async (name) => tasks.delete(name),
});
requireNativeModule('ExpoTaskManager').isTaskRegisteredAsync = async (name) => tasks.has(name);
requireNativeModule('ExpoNotificationsEmitter').getLastNotificationResponse = () => null;
requireNativeModule('ExpoNotificationPresenter').dismissAllNotificationsAsync = jest.fn();
requireNativeModule('ExpoNotificationChannelManager').setNotificationChannelAsync = jest.fn();
requireNativeModule('ExpoNotificationPermissionsModule').getPermissionsAsync = async () => ({
  granted: true,
});

// The user says yes to any question.
jest.spyOn(Alert, 'alert').mockImplementation((_title, _text, buttons) => buttons.at(-1).onPress());
defineBackgroundTask(async () => {});

describe('signing out', () => {
  let user;

  beforeEach(async () => {
    resetFileSystem();
    user = (await createHang()).host;
    const device = createPhoneDevice(buildSettings());
    await storeSession(device.tokenVault, { token: user.token, user: await user.get('/me') });
    render(<App apiUrl={server.url} device={device} />);
    await untilIdle();
    await downloadText(device.files, 'The lease');
    await eventually(() =>
      expect([keychain.size, reminders.size, tasks.size, filesOnDisk().length]).not.toContain(0),
    );

    await openTab('Profile');
    await tap('Sign out');
    await shown('Send me a code');
  });

  it('clears the sign-in', async () => {
    await eventually(() => expect(keychain.size).toBe(0));
    expect(await storedText()).not.toContain(user.id);
  });

  it('clears the reminders', async () => {
    await eventually(() => expect(reminders.size).toBe(0));
  });

  it('clears the saved files', async () => {
    await eventually(() => expect(filesOnDisk()).toEqual([]));
  });

  it('clears the background task', async () => {
    await eventually(() => expect(tasks.size).toBe(0));
  });
});
