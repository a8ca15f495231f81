import { describe, expect, it } from 'vitest';
import { accepts, joined, PNG_START } from './accepts';

const legacy = (hex: string) => (ending: string) => joined(Buffer.from(hex, 'hex'), ending);
const utf16 = (text: string) => Buffer.from(`\ufeff${text}`, 'utf16le');

const ENCODINGS = {
  'UTF-8': (ending: string) => Buffer.from(`Café 予定 🎲${ending}`),
  'UTF-8 with a byte order mark': (ending: string) => Buffer.from(`\ufeffCafé${ending}`),
  'UTF-16 LE': (ending: string) => utf16(`Café 予定 🎲${ending}`),
  'UTF-16 BE': (ending: string) => utf16(`Café 予定 🎲${ending}`).swap16(),
  'Windows-1252': legacy('93436166e9942080'),
  'Windows-1251': legacy('cff0e0e2e8ebe0'),
  'Mac Roman': legacy('4361668e'),
  'Shift-JIS': legacy('975c92e8'),
  GBK: legacy('d3cecfb7'),
  Big5: legacy('a4a4a4e5'),
  'EUC-KR': legacy('c7d1b1db'),
  'ISO-2022-JP': legacy('1b24424d3d446a1b2842'),
  'ISO-2022-KR': legacy('1b2429430e4751315b0f'),
};

describe.each(Object.entries(ENCODINGS))('text in %s', (_encoding, lineEndingWith) => {
  it.each(['\n', '\r\n', '\r'])('is accepted with lines that end in %j', async (ending) => {
    expect(await accepts('txt', lineEndingWith(ending))).toBe(true);
  });
});

it('accepts a single byte', async () => {
  expect(await accepts('txt', 'x')).toBe(true);
});

it('accepts the control characters of a terminal log', async () => {
  expect(await accepts('txt', '\x1b[31mLift\tbroken\x07\x1b[0m\b\f\v\x1a')).toBe(true);
});

it.each([
  ['a NUL at its end', 'Bins on Monday\r\n\0'],
  ['one stray control character', 'Bins\x01 on Monday'],
  ['one on each of many pages', `${'Bins on Monday\n'.repeat(50)}\x1c`.repeat(200)],
])('accepts text with %s', async (_what, text) => {
  expect(await accepts('txt', text)).toBe(true);
});

it('refuses text with a control character on every line', async () => {
  expect(await accepts('txt', 'Bins on Monday\x01\n'.repeat(50))).toBe(false);
});

it('refuses a white picture, whose only control characters are in its header', async () => {
  const header = Buffer.from('424d36c40e000000000036000000', 'hex');

  expect(await accepts('txt', joined(header, Buffer.alloc(1_000_000, 0xff)))).toBe(false);
});

it.each(['BM is out', 'GIF night', 'MZ is in', 'PK is late', '%PDF-1.4 is the version to use'])(
  'accepts "%s", which starts like another type of file',
  async (words) => {
    expect(await accepts('txt', words)).toBe(true);
  },
);

it('reads a long UTF-16 file as UTF-16 to its end', async () => {
  expect(await accepts('txt', utf16('Game 🎲\n'.repeat(50_000)))).toBe(true);
});

it('refuses a file that turns binary after a megabyte of text', async () => {
  expect(await accepts('txt', joined('Quiet now\n'.repeat(100_000), PNG_START))).toBe(false);
});

it('refuses binary content behind a byte order mark', async () => {
  expect(await accepts('txt', joined(utf16(''), PNG_START))).toBe(false);
});
