import { latestStart, MINUTE_MS } from '@stoopside/contract';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addWeeks } from 'date-fns/addWeeks';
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
  // date-fns rounds in local time, which is an hour out in the hour that repeats in autumn.
  const thisMinute = new Date(now.getTime() - (now.getTime() % MINUTE_MS));
  if (choice === 'now') return thisMinute;
  if (choice === 'inAnHour') return addHours(thisMinute, 1);
  return choice === 'tonight' ? atHour(now, EVENING_HOUR) : atHour(addDays(now, 1), MORNING_HOUR);
}

/**
 * For "Host again": the next same weekday and wall-clock time after both the earlier hang and now.
 * Where that is too far ahead to post, it is the latest such time that is not.
 */
export function nextWeeklyStart(earlierStart: Date, now: Date): Date {
  let weeks = 1;
  while (addWeeks(earlierStart, weeks) <= now) weeks += 1;
  const next = addWeeks(earlierStart, weeks);
  return next <= latestStart(now) ? next : addWeeks(earlierStart, weeks - 1);
}
