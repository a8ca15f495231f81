import { FILE_EXTENSIONS, FILE_TYPES } from '@stoopside/contract';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';

export interface PickedDocument {
  uri: string;
  name: string;
}

/** Three or four characters that start with a letter: "Minutes 12.03" and "Lease.v2" have none. */
const EXTENSION = /\.[a-z][a-z0-9]{2,3}$/i;

/** Pickers may report no size, so measure the copy with `files.sizeOf`. Empty when cancelled. */
export async function pickDocuments(): Promise<PickedDocument[]> {
  const result = await getDocumentAsync({
    type: FILE_EXTENSIONS.map((extension) => FILE_TYPES[extension].mime),
    multiple: true,
    copyToCacheDirectory: true,
  });
  if (result.canceled) return [];
  return result.assets.map((asset) => ({ uri: asset.uri, name: nameWithExtension(asset) }));
}

/** Cloud drives often list a document under its title alone. */
function nameWithExtension({ name, mimeType }: DocumentPickerAsset): string {
  if (EXTENSION.test(name.trim())) return name;
  const implied = FILE_EXTENSIONS.find((extension) => FILE_TYPES[extension].mime === mimeType);
  return implied ? `${name}.${implied}` : name;
}
