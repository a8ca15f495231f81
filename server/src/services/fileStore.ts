import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import {
  access,
  constants,
  mkdir,
  readdir,
  rename,
  rm,
  stat,
  statfs,
  writeFile,
} from 'node:fs/promises';
import { resolve } from 'node:path';
import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { MAX_FILE_BYTES } from '@stoopside/contract';
import { StartFailure } from '../startFailure';

export type FileFolder = 'documents' | 'photos';

/** A file being uploaded. It moves to its folder once it has passed its checks. */
export interface IncomingFile {
  path: string;
  /** Resolves to the number of bytes written. */
  write: (content: Readable) => Promise<number>;
  keep: (folder: FileFolder, key: string) => Promise<void>;
  discard: () => Promise<void>;
}

export interface Upload extends IncomingFile {
  name: string;
  sizeBytes: number;
}

/** Files are found by keys that the server makes. No name from a user is ever part of a path. */
export interface FileStore {
  createIncoming: () => IncomingFile;
  save: (folder: FileFolder, key: string, content: Buffer) => Promise<void>;
  pathOf: (folder: FileFolder, key: string) => string;
  has: (folder: FileFolder, key: string) => Promise<boolean>;
  remove: (folder: FileFolder, key: string) => Promise<void>;
  /** Clears what a killed process left half received. */
  removeIncomingBefore: (time: Date) => Promise<void>;
  /** True when the disk has no room for a file of the largest size. */
  isFull: () => Promise<boolean>;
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

  function pathOf(folder: FileFolder, key: string): string {
    return resolve(root, folder, key);
  }

  function createIncoming(): IncomingFile {
    const path = resolve(incomingDir, randomUUID());
    const file = createWriteStream(path, { flush: true });
    const closed = Promise.allSettled([finished(file)]);
    return {
      path,
      async write(content) {
        await finished(content.pipe(file));
        return file.bytesWritten;
      },
      keep: (folder, key) => rename(path, pathOf(folder, key)),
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

  async function isFull(): Promise<boolean> {
    const { bavail, bsize } = await statfs(root);
    return bavail * bsize < MAX_FILE_BYTES;
  }

  return {
    createIncoming,
    pathOf,
    save: (folder, key, content) => writeFile(pathOf(folder, key), content, { flush: true }),
    has: (folder, key) =>
      access(pathOf(folder, key)).then(
        () => true,
        () => false,
      ),
    remove: (folder, key) => rm(pathOf(folder, key), { force: true }),
    removeIncomingBefore,
    isFull,
  };
}
