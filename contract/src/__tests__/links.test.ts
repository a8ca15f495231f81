import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findAppLink, LINK_PREFIXES, linkPath, schemeUrl } from '../links';
import { forAll } from './forAll';

const ID = '0b9a3f0e-52a1-4c56-9d57-3c1f0a7e2b44';

const screenLinks = fc.oneof(
  fc.record({ screen: fc.constantFrom(...Object.keys(LINK_PREFIXES)), id: fc.uuid() }),
  fc.constant({ screen: 'updates' }),
);

describe('a link', () => {
  it('reads back from the address that the server writes, whatever is stuck to its end', () => {
    const ends = fc.constantFrom('', '.', ')', '/', '?utm=mail', '#top');

    forAll(fc.tuple(screenLinks, ends), ([link, end]) => {
      expect(findAppLink(`https://stoopside.test${linkPath(link)}${end}`)).toEqual(link);
    });
  });

  it('reads back from the app’s own scheme', () => {
    forAll(screenLinks, (link) => {
      expect(findAppLink(schemeUrl(link))).toEqual(link);
    });
  });

  it.each(['https://stoopside.test/i/ABCDEFGH23', 'stoopside://invite/abcdefgh23'])(
    'such as %s is an invite',
    (url) => {
      expect(findAppLink(url)).toEqual({ screen: 'invite', code: 'ABCDEFGH23' });
    },
  );

  it.each([
    'stoopside://',
    'https://stoopside.test/h/',
    `https://stoopside.test/h/${ID.slice(0, -1)}`,
    `file:///Inbox/h/${ID}.pdf`,
  ])('is not found in %s', (url) => {
    expect(findAppLink(url)).toBeNull();
  });
});
