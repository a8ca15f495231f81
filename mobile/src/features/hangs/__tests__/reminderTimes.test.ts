import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { ServerClock } from '../../../services/serverClock';
import { reminderTime, scheduleReminders } from '../reminders';

const startsAt = new Date('2027-03-30T18:00').toISOString();

it('is 90 minutes ahead on Android, and 30 on iOS', () => {
  const expected = Platform.select({ android: '2027-03-30T16:30', ios: '2027-03-30T17:30' });

  expect(reminderTime(startsAt, new Date('2027-03-30T12:00'))).toEqual(new Date(expected));
});

it('is 30 minutes ahead once less than 90 are left', () => {
  expect(reminderTime(startsAt, new Date('2027-03-30T17:00'))).toEqual(
    new Date('2027-03-30T17:30'),
  );
});

it('stays in the past after a restart, if the reminder has rung', async () => {
  const rangAt = new Date('2027-03-30T16:30');
  const times = [{ hangId: 'coffee', startsAt, ringsAtMs: rangAt.getTime() }];
  await AsyncStorage.setItem(
    'stoopside.reminderTimes',
    JSON.stringify({ state: { times }, version: 0 }),
  );
  const hang = { id: 'coffee', status: 'open', myState: 'joined', timeOptions: null, startsAt };
  const setReminders = jest.fn();
  const device = {
    clock: { now: () => new Date('2027-03-30T17:00') },
    notifications: { setReminders },
  };

  await scheduleReminders({ device, clock: new ServerClock(device.clock) }, [hang]);

  expect(setReminders).toHaveBeenCalledWith([expect.objectContaining({ at: rangAt })]);
});
