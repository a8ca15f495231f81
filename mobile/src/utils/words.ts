import { isolate } from '@stoopside/contract';
import { t } from '../i18n';

const KB = 1024;
const MB = KB * KB;

/** Joins the parts that are there: "Maya · Maple Court". */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.flatMap((part) => (part ? isolate(part) : [])).join(' · ');
}

export function fileSize(bytes: number): string {
  if (bytes < KB) return t('units.bytes', { count: bytes });
  if (bytes < 1000 * KB) return t('units.kilobytes', { amount: Math.round(bytes / KB) });
  return t('units.megabytes', { amount: Number((bytes / MB).toFixed(1)) });
}

export function distance(meters: number): string {
  const rounded = Math.max(100, Math.round(meters / 100) * 100);
  if (rounded < 1000) return t('units.meters', { amount: rounded });
  return t('units.kilometers', { amount: rounded / 1000 });
}

export function shortCount(count: number): string {
  return count > 99 ? '99+' : String(count);
}

/** What a screen reader says for something that carries an unread badge. */
export function withUnread(name: string, count: number): string {
  return count > 0 ? t('common.withUnread', { name, count }) : name;
}

export function initialOf(name: string): string {
  return Array.from(name)[0]?.toUpperCase() ?? '';
}
