import { latestStart } from '@stoopside/contract';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInWeeks } from 'date-fns/differenceInWeeks';
import { set } from 'date-fns/set';

export type QuickStart = 'now' | 'inAnHour' | 'tonight' | 'tomorrow';

const EVENING_HOUR = 19;
const MORNING_HOUR = 9;

function atHour(day: Date, hours: number): Date {
  return set(day, { hours, minutes: 0, seconds: 0, milliseconds: 0 });
}

export function quickStartsAt(now: Date): QuickStart[] {
  return ['now', 'inAnHour', now.getHours() < EVENING_HOUR - 1 ? 'tonight' : 'tomorrow'];
}

export function quickStartTime(choice: QuickStart, now: Date): Date {
  if (choice === 'now') return now;
  if (choice === 'inAnHour') return addHours(now, 1);
  return choice === 'tonight' ? atHour(now, EVENING_HOUR) : atHour(addDays(now, 1), MORNING_HOUR);
}

/**
 * For "Host again": the next same weekday and wall-clock time after both the earlier hang and now.
 * Where that is too far ahead to post, it is the latest such time that is not.
 */
export function nextWeeklyStart(earlierStart: Date, now: Date): Date {
  const weeks = Math.max(0, differenceInWeeks(now, earlierStart)) + 1;
  const next = addWeeks(earlierStart, weeks);
  return next <= latestStart(now) ? next : addWeeks(earlierStart, weeks - 1);
}
