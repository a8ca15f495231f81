import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { foldForSearch, optionalText, requiredText } from '../text';
import { anySpace, forAll } from './forAll';

describe('text', () => {
  const anyCodePoint = fc.constantFrom('a', 'é', '\u0301', '中', 'ש', '🎲', '𠮷', '\u200d');
  const threeToSix = requiredText({ min: 3, max: 6 });
  const optional = optionalText({ min: 0, max: 100 });

  it('is measured in code points, without its outer spaces', () => {
    forAll(fc.tuple(fc.array(anyCodePoint), anySpace), ([points, space]) => {
      const { success } = threeToSix.safeParse(space + points.join('') + space);

      expect(success).toBe(points.length >= 3 && points.length <= 6);
    });
  });

  it('is changed by nothing but trimming', () => {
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
