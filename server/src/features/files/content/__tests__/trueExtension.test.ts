import { join } from 'node:path';
import { FILE_EXTENSIONS } from '@stoopside/contract';
import { describe, expect, it } from 'vitest';
import { findTrueExtension } from '..';
import { buildDocument } from '../../../../../../dev/testing/documents';
import { accepts, PNG_START, trueExtensionOf } from './accepts';

describe.each(FILE_EXTENSIONS)('a file named .%s', (extension) => {
  const otherExtensions = FILE_EXTENSIONS.filter(
    (other) => ![extension, `${extension}x`].includes(other),
  );

  it('is accepted when it is one', async () => {
    expect(await accepts(extension, buildDocument(extension))).toBe(true);
  });

  it.each(otherExtensions)('is refused when it is a renamed .%s', async (other) => {
    expect(await accepts(extension, buildDocument(other))).toBe(false);
  });

  it('is refused when it is a renamed picture', async () => {
    expect(await accepts(extension, PNG_START)).toBe(false);
  });
});

it.each([
  ['docx', 'doc'],
  ['xlsx', 'xls'],
  ['pptx', 'ppt'],
] as const)('recognises a .%s that is named .%s', async (real, claimed) => {
  expect(await trueExtensionOf(claimed, buildDocument(real))).toBe(real);
});

it('throws when the file cannot be read, rather than blaming its content', async () => {
  const path = join(import.meta.dirname, 'missing');

  await expect(findTrueExtension(path, 'docx')).rejects.toMatchObject({ code: 'ENOENT' });
});
