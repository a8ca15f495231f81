import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { createNotifications } from '../notifications';

const permissions = requireNativeModule('ExpoNotificationPermissionsModule');
const channels = requireNativeModule('ExpoNotificationChannelManager');
const tokens = requireNativeModule('ExpoPushTokenManager');
const notifications = createNotifications();

afterEach(() => jest.useRealTimers());

describe('permission', () => {
  beforeEach(async () => {
    await AsyncStorage.clear();
    // Android 13 says "denied" even before the first prompt.
    const status = Platform.select({ ios: 'undetermined', android: 'denied' });
    permissions.getPermissionsAsync = async () => ({ status, granted: false, canAskAgain: true });
    permissions.requestPermissionsAsync = jest.fn(async () => ({ granted: true }));
    channels.setNotificationChannelAsync = jest.fn();
  });

  it('is asked for the first time', async () => {
    expect(await notifications.requestPermission()).toBe(true);
  });

  it('is not asked for again after a refusal', async () => {
    permissions.requestPermissionsAsync.mockResolvedValue({ granted: false });

    await notifications.requestPermission();
    await notifications.requestPermission();

    expect(permissions.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it('is noticed when granted later in Settings', async () => {
    permissions.requestPermissionsAsync.mockResolvedValue({ granted: false });
    await notifications.requestPermission();

    permissions.getPermissionsAsync = async () => ({ granted: true });

    expect(await notifications.requestPermission()).toBe(true);
  });

  it('is asked for only once Android has its channels', async () => {
    const steps = [];
    channels.setNotificationChannelAsync = async () => steps.push('channel');
    permissions.requestPermissionsAsync = async () => steps.push('prompt');

    await notifications.requestPermission();

    expect(steps).toEqual(
      Platform.select({ ios: ['prompt'], android: ['channel', 'channel', 'prompt'] }),
    );
  });
});

describe('the device token', () => {
  it('comes with its platform', async () => {
    tokens.getDevicePushTokenAsync = async () => 'abc';

    expect(await notifications.readDeviceToken()).toEqual({ token: 'abc', platform: Platform.OS });
  });

  it('is null in a build without push credentials', async () => {
    tokens.getDevicePushTokenAsync = () => Promise.reject(new Error('No credentials'));

    expect(await notifications.readDeviceToken()).toBeNull();
  });

  it('is null when the phone takes a minute to answer', async () => {
    jest.useFakeTimers();
    tokens.getDevicePushTokenAsync = () =>
      new Promise((resolve) => setTimeout(resolve, 60_000, 'abc'));
    const token = notifications.readDeviceToken();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(await token).toBeNull();
  });
});
