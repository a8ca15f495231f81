import { MINUTE_MS, type HangSummary } from '@stoopside/contract';
import { Platform } from 'react-native';
import { t } from '../../i18n';
import type { Services } from '../../services';
import type { Reminder } from '../../services/device/types';
import { clockTime } from '../../utils/time';
import { isGoing } from './status';

const LEAD_MS = 30 * MINUTE_MS;
/** Android may ring a reminder that was set long ahead up to an hour late. */
const ANDROID_LEAD_MS = 90 * MINUTE_MS;

function reminderTime(startsAt: string, now: Date): Date {
  const startMs = Date.parse(startsAt);
  const early = new Date(startMs - ANDROID_LEAD_MS);
  return Platform.OS === 'android' && early > now ? early : new Date(startMs - LEAD_MS);
}

export function remindersFor(upcoming: HangSummary[], now: Date): Reminder[] {
  return upcoming.filter(isGoing).map((hang) => ({
    hangId: hang.id,
    title: hang.title,
    // The hang may change before the phone next connects, so this promises nothing.
    body: t('hangs.reminder', { time: clockTime(hang.startsAt) }),
    at: reminderTime(hang.startsAt, now),
  }));
}

/** Makes these hangs' reminders the only ones. The phone rings them by its own clock. */
export function scheduleReminders(
  { clock, device }: Services,
  upcoming: HangSummary[],
): Promise<void> {
  const reminders = remindersFor(upcoming, clock.now());
  return device.notifications.setReminders(
    reminders.map((reminder) => ({ ...reminder, at: clock.toPhoneTime(reminder.at) })),
  );
}
