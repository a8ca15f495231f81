import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  foldForSearch,
  isolate,
  optionalText,
  requiredLine,
  requiredText,
  tidyLine,
} from '../text';
import { anySpace, forAll } from './forAll';

describe('text', () => {
  const anyCodePoint = fc.constantFrom('a', 'é', '\u0301', '中', 'ש', '🎲', '𠮷');
  const threeToSix = requiredText({ min: 3, max: 6 });
  const optional = optionalText({ min: 0, max: 100 });

  it('is measured in code points, without its outer spaces', () => {
    forAll(fc.tuple(fc.array(anyCodePoint), anySpace), ([points, space]) => {
      const { success } = threeToSix.safeParse(space + points.join('') + space);

      expect(success).toBe(points.length >= 3 && points.length <= 6);
    });
  });

  it('on one line is changed by nothing but trimming', () => {
    forAll(fc.string({ unit: 'grapheme' }), (text) => {
      expect(optional.parse(` (${text})\n`)).toBe(`(${text})`);
    });
  });

  it('is refused with a NUL or half of a surrogate pair anywhere in it', () => {
    const anyUnstorable = fc.constantFrom('\0', '\ud83c', '\udfb2');

    forAll(fc.tuple(fc.string(), anyUnstorable, fc.string()), (parts) => {
      expect(optional.safeParse(parts.join('')).success).toBe(false);
    });
  });

  it('clears an optional field when blank', () => {
    forAll(anySpace, (space) => {
      expect(optional.parse(space)).toBeNull();
    });
  });

  it('keeps an optional field when left out', () => {
    expect(optional.parse(undefined)).toBeUndefined();
  });
});

describe('blank lines', () => {
  const bio = optionalText({ min: 0, max: 160 });

  it.each(['\n', '\r\n', '\u2028', '\n \t', '\n\u200b'])('collapse in a run of %j', (blank) => {
    expect(bio.parse(`Top${blank.repeat(150)}\nBottom`)).toBe('Top\n\nBottom');
  });

  it('stay between paragraphs, with their indents', () => {
    expect(bio.parse('Bring:\n  cards\n\nSee you')).toBe('Bring:\n  cards\n\nSee you');
  });

  it('are all there is to text that has only invisible characters', () => {
    expect(bio.parse('\u200b\n\u2060')).toBeNull();
  });
});

describe('a name or title', () => {
  const name = requiredLine({ min: 2, max: 30 });
  const anyInvisibles = fc.string({
    unit: fc.constantFrom(
      ...'\u200b\u200c\u200d\u200e\u202e\u2066\u2060\ufeff\xad\u3164\ufe0f\u{e0041}',
    ),
  });

  it('is refused as empty when nothing in it can be seen', () => {
    forAll(
      fc.tuple(anyInvisibles, fc.constantFrom('', ' ', '\u2800\u2800'), anyInvisibles),
      (parts) => {
        expect(name.safeParse(parts.join('')).error?.issues[0].message).toBe(
          'Use at least 2 characters',
        );
      },
    );
  });

  it('is not made different by invisible characters', () => {
    forAll(fc.tuple(anyInvisibles, anyInvisibles, anyInvisibles), ([start, middle, end]) => {
      expect(name.parse(`${start}Sa${middle}m${end}`)).toBe('Sam');
    });
  });

  it.each(['李明', '4B', '민수', 'さくら'])('loses a joiner that does nothing in %s', (plain) => {
    expect(name.parse([...plain].join('\u200d'))).toBe(plain);
  });

  it.each(['李明', '4B', 'مريم'])(
    'loses a tag character that is part of no flag in %s',
    (plain) => {
      expect(name.parse([...plain].join('\u{e0041}'))).toBe(plain);
    },
  );

  it('loses direction marks in a right-to-left script too', () => {
    expect(name.parse('\u202bمريم\u202e\u200f')).toBe('مريم');
  });

  it('is put on one line', () => {
    expect(name.parse('Sam\r\n\tLee')).toBe('Sam Lee');
  });

  it.each([
    ['Arabic', 'مُحَمَّد علي'],
    ['Persian', 'علی\u200cرضا'],
    ['Hindi', 'लक्\u200dष्मी \u0958ुरैशी'],
    ['Malayalam', 'മോഹന്\u200d'],
    ['Chinese', '李明'],
    ['Japanese', '葛\u{e0100}城\u3000太郎'],
    ['Mongolian', 'ᠲᠤᠶᠠᠭ\u180eᠠ'],
    ['a family emoji', 'The Lees 👨\u200d👩\u200d👧\u200d👦'],
    ['a skin tone', 'Ana 👩🏽\u200d⚕\ufe0f'],
    ['a keycap', 'Flat 4\ufe0f\u20e3'],
    ['the flag of Wales', 'Huw 🏴\u{e0067}\u{e0062}\u{e0077}\u{e006c}\u{e0073}\u{e007f}'],
  ])('is kept as typed with %s', (_script, typed) => {
    expect(name.parse(typed)).toBe(typed);
  });

  it('is not changed again by the server after the phone has tidied it', () => {
    const anyPart = fc.oneof(anyInvisibles, anySpace, fc.string({ unit: 'grapheme' }));

    forAll(fc.array(anyPart), (parts) => {
      const once = tidyLine(parts.join(''));

      expect(tidyLine(once)).toBe(once);
    });
  });
});

describe('text inside a sentence', () => {
  it.each(['مريم', 'דנה 2', 'Sam\u202e'])('is isolated when it is %j', (text) => {
    expect(isolate(text)).toBe(`\u200e\u2068${text}\u2069`);
  });

  it('is left alone in Latin letters', () => {
    expect(isolate('Zoë O’Neil 🎲')).toBe('Zoë O’Neil 🎲');
  });
});

describe('folding for search', () => {
  const anyName = fc.string({ unit: fc.constantFrom(...'aZéÑüßæŒøĐłıİệσςΆйЖ中한') });

  it.each([
    ['Zoë', 'zoe'],
    ['Søren', 'soren'],
    ['Łukasz', 'lukasz'],
    ['Strauß', 'strauss'],
    ['İpek Yıldız', 'ipek yildiz'],
    ['Đặng', 'dang'],
  ])('reads %s as %s', (name, folded) => {
    expect(foldForSearch(name)).toBe(folded);
  });

  it.each(['’', '‘', 'ʼ', '`', '´'])('reads %s as any other apostrophe', (apostrophe) => {
    expect(foldForSearch(`o${apostrophe}neil`)).toBe(foldForSearch("O'Neil"));
  });

  it('ignores case', () => {
    forAll(anyName, (name) => {
      expect(foldForSearch(name.toUpperCase())).toBe(foldForSearch(name.toLowerCase()));
    });
  });

  it('ignores how a keyboard composes its accents', () => {
    forAll(anyName, (name) => {
      expect(foldForSearch(name.normalize('NFD'))).toBe(foldForSearch(name.normalize('NFC')));
    });
  });

  it('lets any part of a name find the whole', () => {
    forAll(fc.tuple(anyName, anyName, anyName), ([start, middle, end]) => {
      expect(foldForSearch(start + middle + end)).toContain(foldForSearch(middle));
    });
  });

  it('changes nothing the second time', () => {
    forAll(fc.string({ unit: 'grapheme' }), (text) => {
      expect(foldForSearch(foldForSearch(text))).toBe(foldForSearch(text));
    });
  });
});
