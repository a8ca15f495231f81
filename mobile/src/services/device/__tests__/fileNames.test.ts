import { File } from 'expo-file-system';
import fc from 'fast-check';
import { toDiskName } from '../files/diskName';
import { createFileService } from '../files/fileService';
import { downloadText, resetFileSystem } from './support/fileSystem';

const files = createFileService({ maxSavedBytes: 1000 });

beforeEach(resetFileSystem);

it.each([
  ['in other scripts', 'Правила 游戏.pdf'],
  ['with the punctuation of addresses', '50% off #2 "final"?.XLSX'],
  ['that looks percent-encoded', '%2E%2E%2Fnotes.txt'],
  ['of 250 characters', `${'a'.repeat(246)}.pdf`],
])('saves a name %s unchanged', async (_kind, name) => {
  const { uri } = await downloadText(files, 'content', { name });

  expect(new File(uri).name).toBe(name);
});

it('shortens 250 multi-byte characters to what a disk allows, keeping the extension', async () => {
  const { uri } = await downloadText(files, 'content', { name: `${'游'.repeat(245)}.docx` });

  expect(new File(uri).name).toBe(`${'游'.repeat(83)}.docx`);
});

it('keeps "../notes.txt" inside the folder of its attachment', async () => {
  const { uri, attachment } = await downloadText(files, 'content', { name: '../notes.txt' });

  expect(uri).toBe(`file:///mock/cache/attachments/${attachment.key}/_notes.txt`);
});

it('encodes the characters that Android refuses in an address', async () => {
  const { uri } = await downloadText(files, 'content', { name: '[v2]a|b^c.pdf' });

  expect(uri).toMatch('/%5Bv2%5Da%7Cb%5Ec.pdf');
});

it('gives two files of the same name each their own content', async () => {
  const first = await downloadText(files, 'bins', { name: 'notes.txt' });
  const second = await downloadText(files, 'keys', { name: 'notes.txt' });

  expect([first, second].map(({ uri }) => new File(uri).textSync())).toEqual(['bins', 'keys']);
});

describe('any name', () => {
  const piece = fc.oneof(
    fc.constantFrom('..', '/', '\\', '\0', '\n', '\ud83d'),
    fc.string({ unit: 'binary', maxLength: 100, size: 'max' }),
  );
  const names = fc.array(piece).map((pieces) => `${pieces.join('')}.pdf`);
  const holdsForAll = (check) => fc.assert(fc.property(names.map(toDiskName), check), { seed: 5 });

  it('becomes one visible path segment with its extension', () => {
    holdsForAll((name) => expect(name).toMatch(/^(?!\.)[^/\\\0]+\.pdf$/));
  });

  it('fits in 255 bytes', () => {
    holdsForAll((name) => expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255));
  });

  it('holds only whole characters', () => {
    holdsForAll((name) => expect(name.isWellFormed()).toBe(true));
  });
});
