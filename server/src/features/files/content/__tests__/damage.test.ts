import { FILE_EXTENSIONS } from '@stoopside/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildDocument } from '../../../../../../dev/testing/documents';
import { accepts } from './accepts';

const RUNS = { seed: 2025, numRuns: 40 };

const positionIn = (document: Buffer) => fc.integer({ min: 1, max: document.length - 1 });

function cut(document: Buffer) {
  return positionIn(document).map((end) => document.subarray(0, end));
}

function zeroed(document: Buffer) {
  return fc
    .tuple(positionIn(document), positionIn(document))
    .map((ends) => Buffer.from(document).fill(0, Math.min(...ends), Math.max(...ends)));
}

/** The first block stays, so that the check gets past the signature. */
function shuffled(document: Buffer) {
  const blockBytes = Math.ceil(document.length / 11);
  const [first, ...rest] = Array.from({ length: 11 }, (_, index) =>
    document.subarray(index * blockBytes, (index + 1) * blockBytes),
  );
  return fc
    .shuffledSubarray(rest, { minLength: rest.length })
    .map((blocks) => Buffer.concat([first, ...blocks]));
}

describe.each(FILE_EXTENSIONS)('a damaged .%s', (extension) => {
  it.each(Object.entries({ cut, zeroed, shuffled }))(
    'gets an answer when %s',
    async (_name, damage) => {
      const answers = fc.asyncProperty(damage(buildDocument(extension)), async (damaged) => {
        expect(await accepts(extension, damaged)).toBeTypeOf('boolean');
      });

      await fc.assert(answers, RUNS);
    },
  );
});

it.each(['docx', 'xlsx', 'pptx'] as const)('refuses a .%s cut anywhere', async (extension) => {
  const refuses = fc.asyncProperty(cut(buildDocument(extension)), async (damaged) => {
    expect(await accepts(extension, damaged)).toBe(false);
  });

  await fc.assert(refuses, RUNS);
});
