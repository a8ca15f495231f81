import fc from 'fast-check';
import { splitAtLinks } from '../links';

function urlsIn(text) {
  return splitAtLinks(text).flatMap(({ url }) => url ?? []);
}

const anyText = fc
  .array(
    fc.oneof(
      fc.constantFrom('https://', 'javascript:', 'ftp://', '//', 'a.example', '@', '/', ' ', '('),
      fc.string({ unit: 'grapheme', maxLength: 4 }),
    ),
  )
  .map((pieces) => pieces.join(''));

function forAnyText(check) {
  fc.assert(fc.property(anyText, check), { seed: 1618, numRuns: 500 });
}

describe('splitAtLinks', () => {
  it.each([
    ['The route: https://maps.example/walk?from=door', 'https://maps.example/walk?from=door'],
    ['http://intranet.example/rota', 'http://intranet.example/rota'],
    ['(see https://maps.example/walk).', 'https://maps.example/walk'],
    ['Https://maps.example/Walk', 'https://maps.example/Walk'],
    ['Write to super@maple.example, please', 'mailto:super@maple.example'],
  ])('finds the link in "%s"', (text, url) => {
    expect(urlsIn(text)).toEqual([url]);
  });

  it.each([
    'javascript:alert(1)',
    'ftp://files.example/rules.pdf',
    '//files.example/rules.pdf',
    'file:///etc/hosts',
    'tel:+15550100',
    'stoopside://invite/ABCDEFGH23',
    'Bring notes.md and readme.io',
  ])('leaves "%s" as plain text', (text) => {
    expect(splitAtLinks(text)).toEqual([{ text }]);
  });

  it('keeps any text as it was written', () => {
    forAnyText((text) => {
      const parts = splitAtLinks(text).map((part) => part.text);

      expect(parts.join('')).toBe(text);
    });
  });

  it('links to nothing but the web and e-mail', () => {
    forAnyText((text) => {
      expect(urlsIn(text).filter((url) => !/^(https?:\/\/|mailto:)/.test(url))).toEqual([]);
    });
  });
});
