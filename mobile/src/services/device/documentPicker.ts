import { FILE_EXTENSIONS, FILE_TYPES } from '@stoopside/contract';
import { getDocumentAsync } from 'expo-document-picker';
import { Keyboard } from 'react-native';
import type { PickedDocument } from './files/types';

/** Three or four characters that start with a letter: "Minutes 12.03" and "Lease.v2" have none. */
const EXTENSION = /\.[a-z][a-z0-9]{2,3}$/i;

/** Pickers may report no size, so measure the copy with `files.sizeOf`. Empty when cancelled. */
export async function pickDocuments(): Promise<PickedDocument[]> {
  Keyboard.dismiss();
  const result = await getDocumentAsync({
    type: FILE_EXTENSIONS.map((extension) => FILE_TYPES[extension].mime),
    multiple: true,
    copyToCacheDirectory: true,
  });
  if (result.canceled) return [];
  return result.assets.map(({ uri, name, mimeType }) => ({
    uri,
    name: nameWithExtension(name, mimeType),
  }));
}

/** Cloud drives often list a document under its title alone. */
export function nameWithExtension(name: string, mimeType: string | undefined): string {
  if (EXTENSION.test(name.trim())) return name;
  const implied = FILE_EXTENSIONS.find((extension) => FILE_TYPES[extension].mime === mimeType);
  return implied ? `${name}.${implied}` : name;
}
