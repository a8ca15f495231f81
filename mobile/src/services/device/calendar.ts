// The package root's version of this editor only throws.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { t } from '../../i18n';
import type { CalendarEvent } from './types';

export async function addToCalendar(event: CalendarEvent): Promise<void> {
  if (editorNeedsPermission()) {
    const { granted } = await requestCalendarPermissionsAsync();
    if (!granted) throw new Error(t('device.calendarDenied'));
  }
  await createEventInCalendarAsync({
    title: event.title,
    startDate: event.startsAt,
    endDate: event.endsAt,
    // iOS accepts no null here.
    location: event.place ?? '',
    notes: event.note ?? '',
  });
}

function editorNeedsPermission(): boolean {
  return Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
}
