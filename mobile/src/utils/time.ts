/** Times as the phone's owner reads them: in its time zone, on its 12- or 24-hour clock. */
import { MINUTE_MS } from '@stoopside/contract';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { getCalendars } from 'expo-localization';
import { t } from '../i18n';

type Time = Date | string;

const DAYS_IN_WEEK = 7;

export function clockTime(time: Time): string {
  return format(time, getCalendars()[0].uses24hourClock ? 'HH:mm' : 'h:mm a');
}

export function shortDate(time: Time, now: Date): string {
  return format(time, isSameYear(time, now) ? 'd MMM' : 'd MMM yyyy');
}

function nearDayName(time: Time, now: Date): string | null {
  const days = differenceInCalendarDays(time, now);
  if (days === 0) return t('time.today');
  if (days === 1) return t('time.tomorrow');
  return days === -1 ? t('time.yesterday') : null;
}

function farDayName(time: Time, now: Date): string {
  const days = differenceInCalendarDays(time, now);
  const weekday = format(time, 'EEE');
  return days > 0 && days < DAYS_IN_WEEK ? weekday : `${weekday} ${shortDate(time, now)}`;
}

export function dayName(time: Time, now: Date): string {
  return nearDayName(time, now) ?? farDayName(time, now);
}

/** "Today, 4:30 PM" */
export function dayAndTime(time: Time, now: Date): string {
  return `${dayName(time, now)}, ${clockTime(time)}`;
}

/** "today, 4:30 PM", for the middle of a sentence. */
export function dayAndTimeInline(time: Time, now: Date): string {
  return `${nearDayName(time, now)?.toLowerCase() ?? farDayName(time, now)}, ${clockTime(time)}`;
}

/** "Tue 30 Mar, 4:30 PM", for text that may be read on another day. */
export function dateAndTime(time: Time): string {
  return `${format(time, 'EEE d MMM')}, ${clockTime(time)}`;
}

/** The short stamp beside a row: the time for today, and the day for anything older. */
export function rowStamp(time: Time, now: Date): string {
  if (Math.abs(now.getTime() - new Date(time).getTime()) < MINUTE_MS) return t('time.justNow');
  if (differenceInCalendarDays(time, now) === 0) return clockTime(time);
  return nearDayName(time, now) ?? shortDate(time, now);
}
