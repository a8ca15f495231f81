import { z } from 'zod';
import type { Range } from './limits';

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function requiredText({ min, max }: Range): z.ZodString {
  return z
    .string('Enter some text')
    .trim()
    .refine((text) => countCharacters(text) >= min, `Use at least ${min} characters`)
    .refine((text) => countCharacters(text) <= max, `Use at most ${max} characters`)
    .refine((text) => !UNSTORABLE.test(text), 'This has a character that cannot be saved');
}

/** Blank text becomes null, which clears a field. Leaving the field out keeps it as it is. */
export function optionalText(range: Range): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return requiredText(range)
    .transform((text) => text || null)
    .nullish();
}

// Letters whose stroke or ligature is not a separate mark in Unicode.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};

/** Drops case and accents, so that "zoe" finds "Zoë". */
export function foldForSearch(text: string): string {
  const unaccented = text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
  return Array.from(unaccented, (letter) => PLAIN_LETTERS[letter] ?? letter).join('');
}
