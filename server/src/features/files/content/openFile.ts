import type { FileHandle } from 'node:fs/promises';

const HEAD_BYTES = 16 * 1024;

export interface OpenFile {
  handle: FileHandle;
  sizeBytes: number;
  /** The first bytes, where each format announces itself. */
  head: Buffer;
}

export async function readHead(handle: FileHandle): Promise<OpenFile> {
  const { size } = await handle.stat();
  const file = { handle, sizeBytes: size };
  return { ...file, head: await readRange(file, 0, HEAD_BYTES) };
}

/** Gives only as much of the range as the file holds, since a damaged file can point anywhere. */
export async function readRange(
  file: Pick<OpenFile, 'handle' | 'sizeBytes'>,
  position: number,
  length: number,
): Promise<Buffer> {
  if (position >= file.sizeBytes) return Buffer.alloc(0);
  const bytes = Buffer.alloc(Math.min(length, file.sizeBytes - position));
  const { bytesRead } = await file.handle.read(bytes, 0, bytes.length, position);
  return bytes.subarray(0, bytesRead);
}
