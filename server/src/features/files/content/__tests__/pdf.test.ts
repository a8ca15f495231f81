import { MAX_FILE_BYTES } from '@stoopside/contract';
import { expect, it } from 'vitest';
import { buildDocument, buildPdfOfSize } from '../../../../../../dev/testing/documents';
import { accepts, joined } from './accepts';

const pdf = buildDocument('pdf');

it('accepts a PDF of the largest size', async () => {
  expect(await accepts('pdf', buildPdfOfSize(MAX_FILE_BYTES))).toBe(true);
});

it.each([
  ['a byte order mark', '\ufeff'],
  ['a print job’s settings', '\x1b%-12345X@PJL ENTER LANGUAGE=PDF\r\n'],
  ['as much text as fits before it in 1,024 bytes', ' '.repeat(1019)],
])('accepts a header that follows %s', async (_name, prefix) => {
  expect(await accepts('pdf', joined(prefix, pdf))).toBe(true);
});

it('refuses a header that ends past the first 1,024 bytes', async () => {
  expect(await accepts('pdf', joined(' '.repeat(1020), pdf))).toBe(false);
});

it('refuses an archive that stores a PDF uncompressed', async () => {
  expect(await accepts('pdf', joined('PK\x03\x04\0\0rules.pdf', pdf))).toBe(false);
});
