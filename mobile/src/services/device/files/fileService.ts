import { File } from 'expo-file-system';
import type { FileService } from '../types';
import {
  createIfMissing,
  deleteIfPresent,
  outboxFolder,
  pickerFolders,
  savedFolder,
} from './folders';
import { saveCopy, savedCopyOf, trimSavedCopies } from './savedCopies';
import { openFile, shareFile } from './viewer';

declare global {
  interface FormData {
    /** React Native reads such a part from disk as it sends the form. */
    append(name: string, part: { uri: string; name: string; type: string }): void;
  }
}

export function createFileService({ maxSavedBytes }: { maxSavedBytes: number }): FileService {
  return {
    sizeOf: (uri) => Promise.resolve(new File(uri).info().size ?? 0),

    async keep(uri, id) {
      createIfMissing(outboxFolder());
      await new File(uri).move(keptFile(id));
    },

    keptUri: (id) => keptFile(id).uri,

    discard(id) {
      deleteIfPresent(keptFile(id));
      return Promise.resolve();
    },

    appendTo(form, uri, mime) {
      // React Native percent-encodes this name, so the real one travels in a field of its own.
      form.append('file', { uri, name: 'upload', type: mime });
      return Promise.resolve();
    },

    findSaved(attachment) {
      const copy = savedCopyOf(attachment);
      return Promise.resolve(copy.exists ? copy.uri : null);
    },

    async download(attachment, download) {
      const copy = await saveCopy(attachment, download);
      trimSavedCopies(maxSavedBytes);
      return copy.uri;
    },

    open: openFile,
    share: shareFile,

    clear() {
      [outboxFolder(), savedFolder(), ...pickerFolders()].forEach(deleteIfPresent);
      return Promise.resolve();
    },
  };
}

function keptFile(id: string): File {
  return new File(outboxFolder(), id);
}
