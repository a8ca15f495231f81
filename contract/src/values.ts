import { z } from 'zod';
import type { Range } from './limits';

export const idSchema = z.guid('This is not a valid id').toLowerCase();

const TIME_MESSAGE = 'Give a date and time with its time zone';

export const timeSchema = z.iso
  .datetime({ offset: true, error: TIME_MESSAGE })
  .refine((time) => time >= '1970' && time < '9999', TIME_MESSAGE);

export function wholeNumber({ min, max }: Range): z.ZodNumber {
  const message = `Use a whole number from ${min} to ${max}`;
  return z.number(message).int(message).min(min, message).max(max, message);
}

/** Reads a number from a query string. Plain coercion would read an empty value as 0. */
export function fromQuery(schema: z.ZodNumber): z.ZodType<number, string> {
  return z
    .string('Give a number')
    .regex(/^-?\d+(\.\d+)?(e-?\d+)?$/, 'Give a number')
    .transform(Number)
    .pipe(schema);
}
