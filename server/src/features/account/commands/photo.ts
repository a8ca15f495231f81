import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Account } from '@stoopside/contract';
import sharp from 'sharp';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/transaction';
import { lockAccount } from '../../../policies/accounts';
import { presentAccount } from '../../../presenters/people';
import { Refusal } from '../../../refusal';
import type { Upload } from '../../../services/fileStore';

const PHOTO_SIDE = 512;
const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_PHOTO_PIXELS = 110_000_000;

/** Encoding afresh drops the camera's tags, which can say where the photo was taken. */
async function reencode(original: Buffer): Promise<Buffer> {
  const image = sharp(original, { limitInputPixels: MAX_PHOTO_PIXELS, failOn: 'error' });
  const { format } = await image.metadata();
  if (!PHOTO_FORMATS.includes(format)) throw new Error(`${format} is not a photo format`);
  return image
    .autoOrient()
    .resize(PHOTO_SIDE, PHOTO_SIDE)
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

async function swapPhoto(
  context: Context,
  userId: string,
  photoKey: string | null,
): Promise<Account> {
  const { user, oldKey } = await inTransaction(context, async () => {
    const user = await lockAccount(userId);
    const oldKey = user.photoKey;
    await user.update({ photoKey });
    return { user, oldKey };
  });
  if (oldKey) await context.files.remove('photos', oldKey);
  return presentAccount(context, user);
}

export async function setPhoto(context: Context, userId: string, upload: Upload): Promise<Account> {
  const photo = await reencode(await readFile(upload.path)).catch(() => {
    throw new Refusal('unsupported_file', 'That photo could not be read. Use a JPEG, PNG or WebP');
  });

  const key = randomUUID();
  await context.files.save('photos', key, photo);
  try {
    return await swapPhoto(context, userId, key);
  } catch (error) {
    await context.files.remove('photos', key);
    throw error;
  }
}

export function removePhoto(context: Context, userId: string): Promise<Account> {
  return swapPhoto(context, userId, null);
}
