import { describe, expect, it } from 'vitest';
import { emailSchema, tidyCode } from '../auth';

describe('a sign-in code', () => {
  const scripts = ['arab', 'arabext', 'deva', 'beng', 'thai', 'mymr', 'mathmono'];

  it.each(scripts)('is read in %s digits', (numberingSystem) => {
    const typed = (1234567890).toLocaleString('en', { numberingSystem, useGrouping: false });

    expect(tidyCode(typed)).toBe('1234567890');
  });

  it('is read with the direction marks that a copy from right-to-left mail brings', () => {
    expect(tidyCode('\u202a482–913\u202c')).toBe('482913');
  });
});

describe('an e-mail address', () => {
  it.each(['name@bücher.example', 'Name@BÜCHER.example', 'name@bu\u0308cher.example'])(
    'is given its punycode form when typed as %s',
    (typed) => {
      expect(emailSchema.parse(typed)).toBe('name@xn--bcher-kva.example');
    },
  );

  it('is not made different by invisible characters', () => {
    expect(emailSchema.parse('\u202aana\u200b@example.com\u202c')).toBe('ana@example.com');
  });

  it('is read from a full-width keyboard', () => {
    expect(emailSchema.parse('ａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ')).toBe('ana@example.com');
  });

  it.each(['ana@bücher.example/inbox', 'ana@bücher.example:25', 'ana@bücher', 'zoë@example.com'])(
    'is refused when it is %s',
    (typed) => {
      expect(emailSchema.safeParse(typed).success).toBe(false);
    },
  );
});
