import { latestStart, MINUTE_MS } from '@stoopside/contract';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addWeeks } from 'date-fns/addWeeks';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { set } from 'date-fns/set';

export type QuickStart = 'now' | 'inAnHour' | 'tonight' | 'tomorrow';

const EVENING_STARTS_HOUR = 18;
const TONIGHT_HOUR = 19;
const TOMORROW_HOUR = 9;

function atTime(day: Date, hours: number, minutes = 0): Date {
  return set(day, { hours, minutes, seconds: 0, milliseconds: 0 });
}

function atTimeOf(day: Date, other: Date): Date {
  return atTime(day, other.getHours(), other.getMinutes());
}

function isEvening(time: Date): boolean {
  return time.getHours() >= EVENING_STARTS_HOUR;
}

/** A hang that has a `planned` time already can always be moved to tomorrow. */
export function quickStartsAt(now: Date, planned?: Date): QuickStart[] {
  if (isEvening(now)) return ['now', 'inAnHour', 'tomorrow'];
  return planned ? ['now', 'inAnHour', 'tonight', 'tomorrow'] : ['now', 'inAnHour', 'tonight'];
}

/**
 * What the form holds for a quick choice. "Now" and "In 1 hour" stay as words until the form is
 * saved, so that they follow the clock. The others keep a `planned` time of day where it fits.
 */
export function quickStartValue(choice: QuickStart, now: Date, planned?: Date): string {
  if (choice === 'tonight') {
    const keepsTime = planned && isEvening(planned);
    return (keepsTime ? atTimeOf(now, planned) : atTime(now, TONIGHT_HOUR)).toISOString();
  }
  if (choice === 'tomorrow') {
    const day = addDays(now, 1);
    return (planned ? atTimeOf(day, planned) : atTime(day, TOMORROW_HOUR)).toISOString();
  }
  return choice;
}

export function followsClock(value: string): boolean {
  return value === 'now' || value === 'inAnHour';
}

/** The time that the form's value stands for. */
export function resolveStart(value: string, now: Date): Date {
  if (!followsClock(value)) return new Date(value);
  // date-fns rounds in local time, which is an hour out in the hour that repeats in autumn.
  const thisMinute = new Date(now.getTime() - (now.getTime() % MINUTE_MS));
  return value === 'now' ? thisMinute : addHours(thisMinute, 1);
}

/** One more time to offer: the day after the latest, or if that is too far, the day before the first. */
export function anotherTimeOption(times: string[], now: Date): string {
  const dayAfter = addDays(max(times), 1);
  return (dayAfter <= latestStart(now) ? dayAfter : addDays(min(times), -1)).toISOString();
}

/** "Find a time" begins with the chosen start, or tomorrow evening, and the day next to it. */
export function firstTimeOptions(value: string, now: Date): string[] {
  const first = followsClock(value) ? atTime(addDays(now, 1), TONIGHT_HOUR).toISOString() : value;
  return [first, anotherTimeOption([first], now)];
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
