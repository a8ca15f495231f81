import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { FileExtension } from '@stoopside/contract';
import { findTrueExtension } from '..';

export const PNG_START = Buffer.from(
  '89504e470d0a1a0a0000000d4948445200000010000000100806000000',
  'hex',
);

/** Saves the content as an upload is saved, and checks it. */
export async function trueExtensionOf(extension: FileExtension, content: Buffer | string) {
  const folder = await mkdtemp(join(tmpdir(), 'stoopside-content-'));
  try {
    const path = join(folder, 'upload');
    await writeFile(path, content);
    return await findTrueExtension(path, extension);
  } finally {
    await rm(folder, { recursive: true });
  }
}

export async function accepts(extension: FileExtension, content: Buffer | string) {
  return (await trueExtensionOf(extension, content)) !== null;
}

export function joined(...parts: (Buffer | string)[]) {
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}
