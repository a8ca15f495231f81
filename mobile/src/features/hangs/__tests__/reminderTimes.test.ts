import { Platform } from 'react-native';
import { remindersFor } from '../reminders';

const hang = {
  id: 'coffee',
  title: 'Coffee',
  status: 'open',
  myState: 'joined',
  timeOptions: null,
  startsAt: new Date('2027-03-30T18:00').toISOString(),
};

it('is 90 minutes ahead on Android, and 30 on iOS', () => {
  const [reminder] = remindersFor([hang], new Date('2027-03-30T12:00'));

  const expected = Platform.select({ android: '2027-03-30T16:30', ios: '2027-03-30T17:30' });
  expect(reminder.at).toEqual(new Date(expected));
});

it('is 30 minutes ahead once less than 90 are left', () => {
  const [reminder] = remindersFor([hang], new Date('2027-03-30T17:00'));

  expect(reminder.at).toEqual(new Date('2027-03-30T17:30'));
});

it('is not set while the hang is finding a time', () => {
  const timeOptions = [{ startsAt: hang.startsAt, people: [] }];

  expect(remindersFor([{ ...hang, timeOptions }], new Date('2027-03-30T12:00'))).toEqual([]);
});
