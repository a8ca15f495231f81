import { MINUTE_MS, type HangSummary } from '@stoopside/contract';
import { Platform } from 'react-native';
import { t } from '../../i18n';
import type { Services } from '../../services';
import type { Reminder } from '../../services/device/types';
import { clockTime } from '../../utils/time';
import { isGoing } from './status';
import { useReminderTimes } from './store/reminderTimes';

const LEAD_MS = 30 * MINUTE_MS;
/** Android may ring a reminder that was set long ahead up to an hour late. */
const ANDROID_LEAD_MS = 90 * MINUTE_MS;

export function reminderTime(startsAt: string, now: Date): Date {
  const startMs = Date.parse(startsAt);
  const early = new Date(startMs - ANDROID_LEAD_MS);
  return Platform.OS === 'android' && early > now ? early : new Date(startMs - LEAD_MS);
}

/** A reminder whose time has come keeps it, or Android would ring at 90 minutes and again at 30. */
function findRingTimeMs({ clock, device }: Services, { id, startsAt }: HangSummary): number {
  const { times } = useReminderTimes.getState();
  const set = times.find((time) => time.hangId === id && time.startsAt === startsAt);
  if (set && set.ringsAtMs <= device.clock.now().getTime()) return set.ringsAtMs;
  return clock.toPhoneTime(reminderTime(startsAt, clock.now())).getTime();
}

function reminderFor({ id, title, startsAt }: HangSummary, ringsAtMs: number): Reminder {
  // The hang may change before the phone next connects, so this promises nothing.
  const body = t('hangs.reminder', { time: clockTime(startsAt) });
  return { hangId: id, title, body, at: new Date(ringsAtMs) };
}

/** Makes these hangs' reminders the only ones. The phone rings them by its own clock. */
export async function scheduleReminders(
  services: Services,
  upcoming: HangSummary[],
): Promise<void> {
  if (!useReminderTimes.persist.hasHydrated()) await useReminderTimes.persist.rehydrate();

  const times = [];
  const reminders = [];
  for (const hang of upcoming.filter(isGoing)) {
    const ringsAtMs = findRingTimeMs(services, hang);
    times.push({ hangId: hang.id, startsAt: hang.startsAt, ringsAtMs });
    reminders.push(reminderFor(hang, ringsAtMs));
  }
  useReminderTimes.setState({ times });
  await services.device.notifications.setReminders(reminders);
}
