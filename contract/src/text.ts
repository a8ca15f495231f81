/** Tidies text as people type or paste it. The phone's forms and the server share these rules. */
import { z } from 'zod';
import type { Range } from './limits';

type RequiredSchema = z.ZodString;
type OptionalSchema = z.ZodOptional<z.ZodType<string | null, string | null>>;

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

// U+2800, the blank Braille cell, shows as a space although Unicode calls it a symbol.
const VISIBLE = /[^\s\p{Control}\p{Default_Ignorable_Code_Point}\u2800]/u;
const LINE_BREAK = /\r\n|[\n\v\f\r\x85\p{Line_Separator}\p{Paragraph_Separator}]/u;
const BREAKS_AND_CONTROLS = /[\p{Control}\p{Line_Separator}\p{Paragraph_Separator}\u2800]+/gu;

// The four kinds left out shape the character before them, as in a family emoji or a Persian name.
const USELESS_INVISIBLES =
  /(?![\p{Join_Control}\p{Variation_Selector}\p{Emoji_Component}\p{Script=Mongolian}])\p{Default_Ignorable_Code_Point}/gu;
// They shape only emoji and the letters and marks of scripts without case.
const INVISIBLES_WITH_NOTHING_TO_SHAPE =
  /(^|[^\p{Emoji}\p{Other_Letter}\p{Mark}\p{Default_Ignorable_Code_Point}])\p{Default_Ignorable_Code_Point}+/gu;
// Digits count as emoji, and Chinese, Japanese and Korean have no case, but none is ever joined.
const JOINERS_WITH_NOTHING_TO_JOIN =
  /([\p{ASCII}\p{Ideographic}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}])\p{Join_Control}+/gu;
// Tag characters have one use: after a black flag, they spell a region such as Wales.
const TAGS_OUTSIDE_A_FLAG = /(🏴[\u{e0020}-\u{e007f}]+)|[\u{e0020}-\u{e007f}]/gu;

export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** One line, with nothing hidden in it that could disguise it or turn its direction. */
export function tidyLine(text: string): string {
  if (!VISIBLE.test(text)) return '';
  return text
    .replace(BREAKS_AND_CONTROLS, ' ')
    .replace(USELESS_INVISIBLES, '')
    .replace(TAGS_OUTSIDE_A_FLAG, '$1')
    .replace(INVISIBLES_WITH_NOTHING_TO_SHAPE, '$1')
    .replace(JOINERS_WITH_NOTHING_TO_JOIN, '$1')
    .trim();
}

/** Any number of lines, with at most one blank line in a row and none at either end. */
export function tidyText(text: string): string {
  return text
    .split(LINE_BREAK)
    .map((line) => (VISIBLE.test(line) ? line : ''))
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

function textSchema(tidy: (text: string) => string, { min, max }: Range): RequiredSchema {
  return z
    .string('Enter some text')
    .refine((text) => !UNSTORABLE.test(text), 'This has a character that cannot be saved')
    .overwrite(tidy)
    .refine((text) => countCharacters(text) >= min, `Use at least ${min} characters`)
    .refine((text) => countCharacters(text) <= max, `Use at most ${max} characters`);
}

/** Blank text becomes null, which clears a field. Leaving the field out keeps it as it is. */
function optional(schema: RequiredSchema): OptionalSchema {
  return schema.transform((text) => text || null).nullish();
}

/** For a name or title. */
export function requiredLine(range: Range): RequiredSchema {
  return textSchema(tidyLine, range);
}

export function optionalLine(range: Range): OptionalSchema {
  return optional(requiredLine(range));
}

/** For a message or note. */
export function requiredText(range: Range): RequiredSchema {
  return textSchema(tidyText, range);
}

export function optionalText(range: Range): OptionalSchema {
  return optional(requiredText(range));
}

const LEFT_TO_RIGHT_MARK = '\u200e';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Call this on users' text inside a sentence of ours, so that its direction stays its own. */
export function isolate(text: string): string {
  // JavaScript cannot ask for a letter's direction, but a Latin one never runs right to left.
  const mayRunRightToLeft = /(?!\p{Script=Latin})[\p{Letter}\p{Bidi_Control}]/u.test(text);
  if (!mayRunRightToLeft) return text;
  // Without the mark, some renderers take a sentence's direction from a name at its start.
  return LEFT_TO_RIGHT_MARK + FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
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

/** Drops case, accents and apostrophes, so that "zoe" finds "Zoë", and "o’neil" finds "O'Neil". */
export function foldForSearch(text: string): string {
  const bare = text
    .normalize('NFD')
    .replace(/[\p{Diacritic}\p{Quotation_Mark}\p{Default_Ignorable_Code_Point}]/gu, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
  return Array.from(bare, (letter) => PLAIN_LETTERS[letter] ?? letter).join('');
}
