import { Directory, Paths, type File } from 'expo-file-system';

/** Files that wait to be sent. The system never purges the documents folder. */
export function outboxFolder(): Directory {
  return new Directory(Paths.document, 'outbox');
}

/** Downloads. They can be fetched again, so they stay in the cache and out of backups. */
export function savedFolder(): Directory {
  return new Directory(Paths.cache, 'attachments');
}

/** Where Expo's pickers and image editor leave their copies. */
export function pickerFolders(): Directory[] {
  return ['DocumentPicker', 'ImagePicker', 'ImageManipulator'].map(
    (name) => new Directory(Paths.cache, name),
  );
}

export function createIfMissing(folder: Directory): void {
  folder.create({ intermediates: true, idempotent: true });
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
