import { Platform } from 'react-native';
import { reminderTime } from '../reminders';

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
