import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { codeRequestSchema, tidyCode } from '../auth';
import { findInviteCode } from '../invites';
import { anySpace, forAll } from './forAll';

const anyGap = fc.constantFrom('', ' ', '-', '\n', '\u00a0', '\u200b');

function anyCode(alphabet: string, length: number) {
  return fc.string({ unit: fc.constantFrom(...alphabet), minLength: length, maxLength: length });
}

describe('a sign-in code', () => {
  it('is read with spaces or dashes in and around it', () => {
    forAll(fc.tuple(anyCode('0123456789', 6), anyGap, anySpace), ([code, gap, space]) => {
      expect(tidyCode(space + [...code].join(gap) + space)).toBe(code);
    });
  });

  it('is read in full-width digits', () => {
    expect(tidyCode('０１２３４５')).toBe('012345');
  });
});

describe('an invite code', () => {
  const ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ';
  const anyInviteCode = fc.mixedCase(anyCode(ALPHABET, 10));
  const anyLinkStart = fc.constantFrom('https://stoopside.test/i/', 'stoopside://invite/');

  it('is read in any case, with spaces or dashes', () => {
    forAll(fc.tuple(anyInviteCode, anyGap, anySpace), ([code, gap, space]) => {
      expect(findInviteCode(space + [...code].join(gap) + space)).toBe(code.toUpperCase());
    });
  });

  it('is found in a link inside a sentence', () => {
    const anyEnding = fc.constantFrom('', '.', '!', ')', '/', '?from=chat', '\nSee you');

    forAll(fc.tuple(fc.lorem(), anyLinkStart, anyInviteCode, anyEnding), (parts) => {
      const [words, linkStart, code, ending] = parts;

      expect(findInviteCode(`${words} ${linkStart}${code}${ending}`)).toBe(code.toUpperCase());
    });
  });

  it.each([1, 2])('is found in a link that %i mail scanners have wrapped', (scanners) => {
    forAll(fc.tuple(anyLinkStart, anyInviteCode), ([linkStart, code]) => {
      let link = linkStart + code;
      for (let count = 0; count < scanners; count += 1) {
        link = `https://scan.example/?url=${encodeURIComponent(link)}&data=05%7C`;
      }

      expect(findInviteCode(link)).toBe(code.toUpperCase());
    });
  });

  it('is not guessed from one that is too short or too long', () => {
    const anyWrongLength = fc.oneof(anyCode(ALPHABET, 9), anyCode(ALPHABET, 11));

    forAll(fc.tuple(anyLinkStart, anyWrongLength), ([linkStart, code]) => {
      expect(findInviteCode(code)).toBeNull();
      expect(findInviteCode(linkStart + code)).toBeNull();
    });
  });
});

describe('an e-mail address', () => {
  it('is the same in any case and with outer spaces', () => {
    forAll(fc.tuple(fc.mixedCase(fc.emailAddress()), anySpace), ([typed, space]) => {
      const { email } = codeRequestSchema.parse({ email: space + typed + space });

      expect(email).toBe(typed.toLowerCase());
    });
  });

  it('is never two addresses', () => {
    const anySeparator = fc.constantFrom(',', ';', ' ', '\r\nBcc: ');

    forAll(fc.tuple(fc.emailAddress(), anySeparator, fc.emailAddress()), (parts) => {
      expect(codeRequestSchema.safeParse({ email: parts.join('') }).success).toBe(false);
    });
  });

  it.each(['', 'ana', 'ana@', '@example.com', 'ana.lee@example', 'ana@example..com'])(
    'is refused with an example when it is %j',
    (email) => {
      const { error } = codeRequestSchema.safeParse({ email });

      expect(error?.issues[0].message).toContain('such as name@example.com');
    },
  );
});
