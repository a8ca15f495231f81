import type { Account } from '@stoopside/contract';
import { fileForm, type TestUser } from '@stoopside/dev/testing';
import sharp from 'sharp';

export function drawPicture(width = 60, height = 40) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** Resolves to the photo's address. */
export async function setPhoto(user: TestUser, content?: Buffer): Promise<string> {
  const form = fileForm('photo', content ?? (await drawPicture().jpeg().toBuffer()));
  return (await user.call<Account>('PUT', '/me/photo', form)).photoUrl!;
}
