import type { Attachment } from '@stoopside/contract';
import { File } from 'expo-file-system';
import { downloadWhole } from './downloadWhole';
import {
  createIfMissing,
  deleteIfPresent,
  outboxFolder,
  pickerFolders,
  savedFolder,
} from './folders';
import { watchIncoming } from './incoming';
import {
  listSavedKeys,
  removeSavedCopy,
  saveCopy,
  savedCopyOf,
  trimSavedCopies,
} from './savedCopies';
import type { FileService } from './types';
import { openFile, shareFile } from './viewer';

declare global {
  interface FormData {
    /** React Native reads such a part from disk as it sends the form. */
    append(name: string, part: { uri: string; name: string; type: string }): void;
  }
}

export function createFileService({ maxSavedBytes }: { maxSavedBytes: number }): FileService {
  async function save(
    attachment: Attachment,
    write: (target: File) => Promise<void>,
  ): Promise<string> {
    const copy = await saveCopy(attachment, write);
    trimSavedCopies(maxSavedBytes);
    return copy.uri;
  }

  return {
    sizeOf: (uri) => Promise.resolve(new File(uri).info().size ?? 0),

    async keep(uri, id) {
      createIfMissing(outboxFolder());
      await new File(uri).move(keptFile(id));
    },

    keptUri: (id) => keptFile(id).uri,

    discard(id) {
      deleteIfPresent(keptFile(id));
      // Opening a file before it is sent saves a copy under its id.
      removeSavedCopy(id);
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

    saveKept: (id, attachment) => save(attachment, (target) => keptFile(id).copy(target)),

    download: (attachment, download) =>
      save(attachment, (target) => downloadWhole(target, attachment.sizeBytes, download)),

    listSaved: () => Promise.resolve(listSavedKeys()),

    removeSaved(key) {
      removeSavedCopy(key);
      return Promise.resolve();
    },

    open: openFile,
    share: shareFile,
    watchIncoming,

    clear() {
      [outboxFolder(), savedFolder(), ...pickerFolders()].forEach(deleteIfPresent);
      return Promise.resolve();
    },
  };
}

function keptFile(id: string): File {
  return new File(outboxFolder(), id);
}
