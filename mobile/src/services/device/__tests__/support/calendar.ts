import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

export const COFFEE = {
  title: 'Coffee',
  startsAt: new Date('2030-06-07T09:00Z'),
  endsAt: new Date('2030-06-07T10:00Z'),
  place: 'The roof',
  note: null,
};

export function setUpCalendar({ systemVersion, granted = false }) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(systemVersion);
  return Object.assign(requireNativeModule('ExpoCalendar'), {
    createEventInCalendarAsync: jest.fn(async () => ({ action: 'done' })),
    requestCalendarPermissionsAsync: jest.fn(async () => ({ granted })),
  });
}
