import { Platform } from 'react-native';
import { addToCalendar } from '../calendar';
import { COFFEE, setUpCalendar } from './support/calendar';

const systemVersion = Platform.select({ ios: '17.0', android: 34 });

it('opens the calendar’s editor with the hang filled in', async () => {
  const calendar = setUpCalendar({ systemVersion });

  await addToCalendar(COFFEE);

  expect(calendar.createEventInCalendarAsync).toHaveBeenCalledWith({
    title: 'Coffee',
    startDate: '2030-06-07T09:00:00.000Z',
    endDate: '2030-06-07T10:00:00.000Z',
    location: 'The roof',
    notes: '',
  });
});

it('asks for no permission', async () => {
  const calendar = setUpCalendar({ systemVersion });

  await addToCalendar(COFFEE);

  expect(calendar.requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});
