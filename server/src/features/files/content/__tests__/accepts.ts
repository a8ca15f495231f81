import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { FileExtension } from '@stoopside/contract';
import { contentMatches } from '..';

export const PNG_START = Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex');

/** Saves the content as an upload is saved, and checks it. */
export async function accepts(extension: FileExtension, content: Buffer | string) {
  const folder = await mkdtemp(join(tmpdir(), 'stoopside-content-'));
  try {
    const path = join(folder, 'upload');
    await writeFile(path, content);
    return await contentMatches(path, extension);
  } finally {
    await rm(folder, { recursive: true });
  }
}

export function joined(...parts: (Buffer | string)[]) {
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}
