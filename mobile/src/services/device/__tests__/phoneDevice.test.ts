import './support/loadSentry';
import { Platform, Share } from 'react-native';
import { DateThenTimeDialogs } from '../dialogs/DateThenTimeDialogs';
import { DateTimeWheels } from '../dialogs/DateTimeWheels';
import { MapCanvas } from '../map/MapCanvas';
import { createPhoneDevice } from '../phoneDevice';
import { buildSettings } from './support/settings';

const device = createPhoneDevice(buildSettings());

afterEach(() => jest.useRealTimers());

it('has no map without a key on Android, where mounting one would crash', () => {
  expect(device.MapCanvas).toBe(Platform.select({ ios: MapCanvas, android: null }));
});

it('has a map once the key is set', () => {
  expect(createPhoneDevice(buildSettings({ hasAndroidMapKey: true })).MapCanvas).toBe(MapCanvas);
});

it('asks for a date and time in the platform’s own way', () => {
  expect(device.dialogs.DateTimePrompt).toBe(
    Platform.select({ ios: DateTimeWheels, android: DateThenTimeDialogs }),
  );
});

it('shares text through the system sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await device.shareText('Join us');

  expect(share).toHaveBeenCalledWith({ message: 'Join us' });
});

it('runs the clock’s callbacks after their delay, unless cancelled', () => {
  jest.useFakeTimers();
  const ran = [];
  device.clock.after(1000, () => ran.push('kept'));
  const cancel = device.clock.after(1000, () => ran.push('cancelled'));

  cancel();
  jest.advanceTimersByTime(1000);

  expect(ran).toEqual(['kept']);
});
