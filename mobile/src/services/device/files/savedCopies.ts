/** Each saved attachment has a folder of its own, so that two can share a name. */
import type { Attachment } from '@stoopside/contract';
import { randomUUID } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';
import { toDiskName } from './diskName';
import { createIfMissing, deleteIfPresent, savedFolder } from './folders';

function folderOf(key: string): Directory {
  return new Directory(savedFolder(), toDiskName(key));
}

export function savedCopyOf({ key, name }: Attachment): File {
  // Encoded here because the library leaves [ ] | and ^ as they are, and Android then throws.
  return new File(`${folderOf(key).uri}/${encodeURIComponent(toDiskName(name))}`);
}

export async function saveCopy(
  attachment: Attachment,
  write: (target: File) => Promise<void>,
): Promise<File> {
  createIfMissing(savedFolder());
  // Android writes straight to its target, and leaves part of a file there when it fails.
  const partial = new File(savedFolder(), `${randomUUID()}.part`);
  const copy = savedCopyOf(attachment);
  try {
    await write(partial);
    createIfMissing(copy.parentDirectory);
    await partial.move(copy, { overwrite: true });
  } catch (error) {
    deleteIfPresent(partial);
    throw error;
  }
  return copy;
}

export function listSavedKeys(): string[] {
  const entries = savedFolder().exists ? savedFolder().list() : [];
  return entries.filter((entry) => entry instanceof Directory).map(({ name }) => name);
}

export function removeSavedCopy(key: string): void {
  deleteIfPresent(folderOf(key));
}

/** Deletes the oldest copies until the rest fit. */
export function trimSavedCopies(maxBytes: number): void {
  const newestFirst = savedFolder()
    .list()
    .map((entry) => {
      const { size, modificationTime } = entry.info();
      return { entry, bytes: size ?? 0, savedAt: modificationTime ?? 0 };
    })
    .sort((first, second) => second.savedAt - first.savedAt);

  let totalBytes = 0;
  for (const { entry, bytes } of newestFirst) {
    totalBytes += bytes;
    if (totalBytes > maxBytes) entry.delete();
  }
}
