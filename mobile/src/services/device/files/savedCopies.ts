/** Each downloaded attachment has a folder of its own, so that two can share a name. */
import type { Attachment } from '@stoopside/contract';
import { randomUUID } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';
import type { Download } from '../types';
import { toDiskName } from './diskName';
import { downloadWhole } from './downloadWhole';
import { createIfMissing, deleteIfPresent, savedFolder } from './folders';

export function savedCopyOf({ key, name }: Attachment): File {
  const folder = new Directory(savedFolder(), toDiskName(key));
  // Encoded here because the library leaves [ ] | and ^ as they are, and Android then throws.
  return new File(`${folder.uri}/${encodeURIComponent(toDiskName(name))}`);
}

export async function saveCopy(attachment: Attachment, download: Download): Promise<File> {
  createIfMissing(savedFolder());
  // Android writes straight to its target, and leaves part of a file there when it fails.
  const partial = new File(savedFolder(), `${randomUUID()}.part`);
  const copy = savedCopyOf(attachment);
  try {
    await downloadWhole(partial, attachment.sizeBytes, download);
    createIfMissing(copy.parentDirectory);
    await partial.move(copy, { overwrite: true });
  } catch (error) {
    deleteIfPresent(partial);
    throw error;
  }
  return copy;
}

/** Deletes the oldest downloads until the rest fit. */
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
