import { expect, it } from 'vitest';
import { buildCompoundFile } from '../../../../../../dev/testing/documents';
import { accepts, trueExtensionOf } from './accepts';

const SECTOR_BYTES = 512;
const stream = Buffer.from('House rules');

/** Pushes the entries after these out of the directory's first sector. */
const manyStorages = Object.fromEntries(
  Array.from({ length: 600 }, (_, index) => [`Object ${index}`, {}]),
);

const positionOf = (sector: number) => (sector + 1) * SECTOR_BYTES;
const directorySectorOf = (file: Buffer) => file.readUInt32LE(48);
const fatSectorOf = (file: Buffer) => file.readUInt32LE(76);

it.each(['Book', 'BOOK', 'workbook'])(
  'accepts a workbook whose stream is named %s',
  async (name) => {
    expect(await accepts('xls', buildCompoundFile({ [name]: stream }))).toBe(true);
  },
);

it.each(['docx', 'xlsx', 'pptx'] as const)('accepts a .%s with a password', async (extension) => {
  const file = buildCompoundFile({ EncryptionInfo: stream, EncryptedPackage: stream });

  expect(await accepts(extension, file)).toBe(true);
});

it.each([
  ['no stub', {}],
  ['a stub for older versions of Word', { WordDocument: stream }],
])('recognises a .docx with a password and %s that is named .doc', async (_what, stub) => {
  const file = buildCompoundFile({ EncryptionInfo: stream, EncryptedPackage: stream, ...stub });

  expect(await trueExtensionOf('doc', file)).toBe('docx');
});

it.each([512, 4096] as const)('reads a directory of many %i-byte sectors', async (sectorBytes) => {
  const file = buildCompoundFile({ ...manyStorages, WordDocument: stream }, sectorBytes);

  expect(await accepts('doc', file)).toBe(true);
});

it('follows the DIFAT to a directory at the end of a large file', async () => {
  const pictures = Buffer.alloc(24 * 1024 * 1024);
  const file = buildCompoundFile({ Data: pictures, ...manyStorages, WordDocument: stream });

  expect(await accepts('doc', file)).toBe(true);
});

it('accepts a file whose last sector is not padded to full length', async () => {
  const file = buildCompoundFile({ ...manyStorages, Workbook: stream });

  expect(await accepts('xls', file.subarray(0, -101))).toBe(true);
});

it('refuses a workbook named .doc for the document that it embeds', async () => {
  const file = buildCompoundFile({ Workbook: stream, MBD0001: { WordDocument: stream } });

  expect(await accepts('doc', file)).toBe(false);
});

it('refuses a storage that has the name of the stream', async () => {
  expect(await accepts('doc', buildCompoundFile({ WordDocument: {} }))).toBe(false);
});

it('refuses a sector size that the format does not have', async () => {
  const file = buildCompoundFile({ WordDocument: stream });
  const sectorShiftAt = 30;
  file.writeUInt16LE(31, sectorShiftAt);

  expect(await accepts('doc', file)).toBe(false);
});

it('refuses a file whose directory sectors run in a circle', async () => {
  const file = buildCompoundFile({ ...manyStorages, WordDocument: stream });
  const sector = directorySectorOf(file);
  file.writeUInt32LE(sector, positionOf(fatSectorOf(file)) + sector * 4);

  expect(await accepts('doc', file)).toBe(false);
});

it('refuses a file whose first entry is its own sibling', async () => {
  const file = buildCompoundFile({ Data: stream, WordDocument: stream });
  const firstEntry = file.subarray(positionOf(directorySectorOf(file)) + 128);
  const rightSiblingAt = 72;
  firstEntry.writeUInt32LE(1, rightSiblingAt);

  expect(await accepts('doc', file)).toBe(false);
});
