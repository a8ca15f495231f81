import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const PHOTO_WIDTH = 512;
const JPEG_QUALITY = 0.85;

/** Returns the address of a small JPEG, or null when the user backs out. Needs no permission. */
export async function pickPhoto(): Promise<string | null> {
  const result = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsEditing: true,
    aspect: [1, 1],
  });
  const picked = result.assets?.[0];
  if (!picked) return null;

  // Even a small photo is encoded afresh: the original can be HEIC, and can carry GPS tags.
  const image = await ImageManipulator.manipulate(picked.uri)
    .resize({ width: PHOTO_WIDTH })
    .renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return saved.uri;
}
