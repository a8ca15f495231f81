import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { access, constants, mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { StartFailure } from '../startFailure';

export type Shelf = 'documents' | 'photos';

/** A file on its way in. It is on no shelf until it has passed its checks and is kept. */
export interface Incoming {
  path: string;
  /** Resolves to the number of bytes written. */
  write: (content: Readable) => Promise<number>;
  keep: (shelf: Shelf, key: string) => Promise<void>;
  discard: () => Promise<void>;
}

export interface Upload extends Incoming {
  name: string;
  sizeBytes: number;
}

/** Files are found by keys that the server makes. No name from a user is ever part of a path. */
export interface FileStore {
  createIncoming: () => Incoming;
  save: (shelf: Shelf, key: string, content: Buffer) => Promise<void>;
  pathOf: (shelf: Shelf, key: string) => string;
  remove: (shelf: Shelf, key: string) => Promise<void>;
  /** Clears what a killed process left half received. */
  removeIncomingBefore: (time: Date) => Promise<void>;
}

export async function openDiskFileStore(root: string): Promise<FileStore> {
  const incomingDir = resolve(root, 'incoming');
  try {
    for (const folder of ['incoming', 'documents', 'photos']) {
      await mkdir(resolve(root, folder), { recursive: true });
      await access(resolve(root, folder), constants.W_OK);
    }
  } catch (error) {
    throw new StartFailure(`FILES_DIR must be a folder that can be written to. ${String(error)}`);
  }

  function pathOf(shelf: Shelf, key: string): string {
    return resolve(root, shelf, key);
  }

  function createIncoming(): Incoming {
    const path = resolve(incomingDir, randomUUID());
    const file = createWriteStream(path, { flush: true });
    const closed = Promise.allSettled([finished(file)]);
    return {
      path,
      async write(content) {
        await finished(content.pipe(file));
        return file.bytesWritten;
      },
      keep: (shelf, key) => rename(path, pathOf(shelf, key)),
      async discard() {
        file.destroy();
        await closed;
        await rm(path, { force: true });
      },
    };
  }

  async function removeIncomingBefore(time: Date): Promise<void> {
    for (const name of await readdir(incomingDir)) {
      const path = resolve(incomingDir, name);
      // An upload may finish, and its file move on, while we look.
      const stats = await stat(path).catch(() => null);
      if (stats && stats.mtime < time) await rm(path, { force: true });
    }
  }

  return {
    createIncoming,
    pathOf,
    save: (shelf, key, content) => writeFile(pathOf(shelf, key), content, { flush: true }),
    remove: (shelf, key) => rm(pathOf(shelf, key), { force: true }),
    removeIncomingBefore,
  };
}
