import { expect, it } from 'vitest';
import {
  buildContentTypes,
  buildDocument,
  buildZip,
} from '../../../../../../dev/testing/documents';
import { accepts, joined } from './accepts';

const OFFICE = 'application/vnd.openxmlformats-officedocument';
const WORD = `${OFFICE}.wordprocessingml.document.main+xml`;
const WORD_MACROS = 'application/vnd.ms-word.document.macroEnabled.main+xml';
const WORD_TYPES = buildContentTypes({ '/word/document.xml': WORD });
const END_RECORD_BYTES = 22;

const zipWithTypes = (types: Buffer | string, entriesBefore = {}) =>
  buildZip({ ...entriesBefore, '[Content_Types].xml': types });

const pictures = (count: number) =>
  Object.fromEntries(Array.from({ length: count }, (_, index) => [`media/${index}.png`, '']));

const defaultAndOverride = (defaultType: string, overrideType: string) => `<Types>
  <Default Extension="xml" ContentType="${defaultType}"/>
  <Override PartName="/word/document.xml" ContentType="${overrideType}"/>
</Types>`;

it.each([
  ['are in UTF-16', Buffer.from(`\ufeff${WORD_TYPES}`, 'utf16le')],
  ['use a namespace prefix', WORD_TYPES.replace('<Override', '<ns0:Override')],
  ['use single quotes', WORD_TYPES.replaceAll('"', "'")],
  ['give the main type as a default', `<Default Extension="xml" ContentType="${WORD}"/>`],
  ['override a default of another type', defaultAndOverride(WORD_MACROS, WORD)],
])('accepts content types that %s', async (_name, types) => {
  expect(await accepts('docx', zipWithTypes(types))).toBe(true);
});

it('finds the content types under a lower-case name', async () => {
  expect(await accepts('docx', buildZip({ '[content_types].xml': WORD_TYPES }))).toBe(true);
});

it('finds the content types after thousands of entries', async () => {
  expect(await accepts('docx', zipWithTypes(WORD_TYPES, pictures(5000)))).toBe(true);
});

it.each(['word\\document.xml', '/word/document.xml', '../media/予定.png'])(
  'accepts a zip with an entry named %s',
  async (name) => {
    expect(await accepts('docx', zipWithTypes(WORD_TYPES, { [name]: '' }))).toBe(true);
  },
);

it.each(['\n', '<html><body>Thanks for downloading</body></html>'])(
  'accepts a download that ends in an extra %j',
  async (extra) => {
    expect(await accepts('docx', joined(buildDocument('docx'), extra))).toBe(true);
  },
);

it('accepts a zip with a comment', async () => {
  const zip = buildDocument('docx');
  const comment = 'Scanned';
  zip.writeUInt16LE(comment.length, zip.length - 2);

  expect(await accepts('docx', joined(zip, comment))).toBe(true);
});

it.each([
  ['docm', 'docx', WORD_MACROS],
  ['docm', 'doc', WORD_MACROS],
  ['dotx', 'docx', `${OFFICE}.wordprocessingml.template.main+xml`],
  ['xlsm', 'xlsx', 'application/vnd.ms-excel.sheet.macroEnabled.main+xml'],
  ['xlsm', 'xls', 'application/vnd.ms-excel.sheet.macroEnabled.main+xml'],
  ['xlsb', 'xlsx', 'application/vnd.ms-excel.sheet.binary.macroEnabled.main'],
  ['pptm', 'pptx', 'application/vnd.ms-powerpoint.presentation.macroEnabled.main+xml'],
  ['pptm', 'ppt', 'application/vnd.ms-powerpoint.presentation.macroEnabled.main+xml'],
  ['ppsx', 'pptx', `${OFFICE}.presentationml.slideshow.main+xml`],
] as const)('refuses a .%s renamed .%s', async (_real, extension, mainType) => {
  const zip = zipWithTypes(buildContentTypes({ '/main': mainType }));

  expect(await accepts(extension, zip)).toBe(false);
});

it.each([
  ['as a default', defaultAndOverride(WORD, WORD_MACROS)],
  ['for another part', buildContentTypes({ '/other': WORD, '/word/document.xml': WORD_MACROS })],
])('refuses a document with macros that also gives the plain type %s', async (_name, types) => {
  expect(await accepts('docx', zipWithTypes(types))).toBe(false);
});

it('refuses a document named .xlsx for the workbook that it embeds', async () => {
  const types = buildContentTypes({
    '/word/document.xml': WORD,
    '/chart.xlsx': `${OFFICE}.spreadsheetml.sheet`,
  });
  const zip = zipWithTypes(types, { 'chart.xlsx': buildDocument('xlsx') });

  expect(await accepts('xlsx', zip)).toBe(false);
});

it('refuses an ordinary zip that holds a document', async () => {
  expect(await accepts('docx', buildZip({ 'rules.docx': buildDocument('docx') }))).toBe(false);
});

it('refuses a zip of more than 20,000 entries', async () => {
  expect(await accepts('docx', zipWithTypes(WORD_TYPES, pictures(20_000)))).toBe(false);
});

it('refuses content types that inflate past a megabyte', async () => {
  expect(await accepts('docx', zipWithTypes(WORD_TYPES.padEnd(1024 * 1024 + 1)))).toBe(false);
});

it('refuses content types that inflate past the size they declare', async () => {
  const zip = zipWithTypes(WORD_TYPES.padEnd(100_000));
  const declaredSizeAt = zip.lastIndexOf('PK\x01\x02') + 24;
  zip.writeUInt32LE(WORD_TYPES.length, declaredSizeAt);

  expect(await accepts('docx', zip)).toBe(false);
});

it('refuses a zip64 whose directory lies at an impossible offset', async () => {
  const zip = buildDocument('docx');
  const locator = joined('PK\x06\x07', Buffer.alloc(16, 0xff));
  const endAt = zip.length - END_RECORD_BYTES;
  const damaged = joined(zip.subarray(0, endAt), locator, zip.subarray(endAt));

  expect(await accepts('docx', damaged)).toBe(false);
});
