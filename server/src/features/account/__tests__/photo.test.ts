import { MAX_PHOTO_BYTES } from '@stoopside/contract';
import { createUser, type TestUser } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { listStoredFiles } from '../../../__tests__/storage';
import { drawPicture, setPhoto } from './photos';

await useTestServer();

let user: TestUser;
beforeEach(async () => {
  user = await createUser();
});

describe('the photo', () => {
  async function describePhoto(url: string) {
    return sharp(await (await fetch(url)).arrayBuffer()).metadata();
  }

  async function jpegOfSize(bytes: number) {
    return Buffer.concat([await drawPicture().jpeg().toBuffer()], bytes);
  }

  it.each(['jpeg', 'png', 'webp'] as const)(
    'can be a %s, and is served without a token',
    async (format) => {
      const url = await setPhoto(user, await drawPicture().toFormat(format).toBuffer());

      expect(await describePhoto(url)).toMatchObject({ format: 'jpeg', width: 512, height: 512 });
    },
  );

  it.each([
    ['a GIF', () => drawPicture().gif().toBuffer()],
    ['an SVG', async () => Buffer.from('<svg width="9" height="9"></svg>')],
    ['text', async () => Buffer.from('Not a picture')],
    ['an empty file', async () => Buffer.alloc(0)],
    ['a JPEG cut short', () => jpegOfSize(200)],
  ])('cannot be %s', async (_kind, build) => {
    await expect(setPhoto(user, await build())).rejects.toMatchObject({
      status: 415,
      message: expect.stringContaining('JPEG, PNG or WebP'),
    });
  });

  it('can be 5 MB', async () => {
    expect(await setPhoto(user, await jpegOfSize(MAX_PHOTO_BYTES))).toContain('/photos/');
  });

  it('cannot be one byte more', async () => {
    await expect(setPhoto(user, await jpegOfSize(MAX_PHOTO_BYTES + 1))).rejects.toMatchObject({
      status: 413,
    });
  });

  it('can be 25 megapixels', async () => {
    expect(await setPhoto(user, await drawPicture(5000, 5000).jpeg().toBuffer())).toContain(
      '/photos/',
    );
  });

  it('cannot be one row of pixels more', async () => {
    const photo = await drawPicture(5000, 5001).jpeg().toBuffer();

    await expect(setPhoto(user, photo)).rejects.toMatchObject({
      status: 413,
      message: 'A photo can be at most 25 megapixels',
    });
  });

  it("loses the camera's tags", async () => {
    const tags = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } };

    const url = await setPhoto(user, await drawPicture().withExif(tags).jpeg().toBuffer());

    expect(await describePhoto(url)).not.toHaveProperty('exif');
  });

  it('dies at its old address when it is replaced', async () => {
    const oldUrl = await setPhoto(user);

    await setPhoto(user);

    expect((await fetch(oldUrl)).status).toBe(404);
  });

  it('dies at its address when it is removed', async () => {
    const url = await setPhoto(user);

    expect(await user.call('DELETE', '/me/photo')).toMatchObject({ photoUrl: null });
    expect((await fetch(url)).status).toBe(404);
  });

  it('stays when a new one is refused', async () => {
    const url = await setPhoto(user);

    await Promise.allSettled([setPhoto(user, Buffer.from('Not a picture'))]);

    expect((await fetch(url)).status).toBe(200);
  });

  it('leaves one file when several arrive together', async () => {
    const before = await listStoredFiles();

    await Promise.all([setPhoto(user), setPhoto(user), setPhoto(user)]);

    expect(await listStoredFiles()).toHaveLength(before.length + 1);
  });
});
