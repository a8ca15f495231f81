import { MAX_PHOTO_MEGAPIXELS } from '@stoopside/contract';
import PQueue from 'p-queue';
import sharp from 'sharp';
import { Refusal } from '../../refusal';

const PHOTO_SIDE = 512;
const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];

// No photo is read twice, so sharp's cache would only hold on to memory.
sharp.cache(false);

// Decoding one photo can take over 100 MB.
const oneAtATime = new PQueue({ concurrency: 1 });

function refuseUnreadable(): never {
  throw new Refusal('unsupported_file', 'That photo could not be read. Use a JPEG, PNG or WebP');
}

/** Gives a small square JPEG, without the camera's tags, which can say where it was taken. */
export async function reencodePhoto(path: string): Promise<Buffer> {
  // Only the header is read before our own pixel limit is checked.
  const image = sharp(path, { limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await image.metadata().catch(refuseUnreadable);
  if (!PHOTO_FORMATS.includes(format)) refuseUnreadable();
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1_000_000) {
    throw new Refusal('too_large', `A photo can be at most ${MAX_PHOTO_MEGAPIXELS} megapixels`);
  }

  const square = image.autoOrient().resize(PHOTO_SIDE, PHOTO_SIDE).flatten({ background: 'white' });
  // There is no timeout. Without this option, p-queue's types say that the result may be missing.
  return oneAtATime.add(() => square.jpeg().toBuffer().catch(refuseUnreadable), {
    throwOnTimeout: true,
  });
}
