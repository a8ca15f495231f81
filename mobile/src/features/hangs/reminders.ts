import { MINUTE_MS, type HangSummary } from '@stoopside/contract';
import { t } from '../../i18n';
import type { Reminder } from '../../services/device/types';
import { clockTime } from '../../utils/time';
import { isOver } from './wording';

const REMINDER_LEAD_MS = 30 * MINUTE_MS;

export function remindersFor(upcoming: HangSummary[]): Reminder[] {
  return upcoming
    .filter((hang) => hang.myState === 'joined' && !isOver(hang))
    .map((hang) => ({
      hangId: hang.id,
      title: hang.title,
      // The phone learns of a change only when it next connects, so this promises nothing.
      body: t('hangs.reminder', { time: clockTime(hang.startsAt) }),
      at: new Date(Date.parse(hang.startsAt) - REMINDER_LEAD_MS),
    }));
}
