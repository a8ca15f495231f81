import { accountChangesSchema, deviceTokenSchema, MAX_PHOTO_BYTES } from '@stoopside/contract';
import type { Router } from 'express';
import type { Context } from '../../context';
import { pathId } from '../../http/pathId';
import { withUpload } from '../../http/upload';
import { parseInput, Refusal } from '../../refusal';
import { deleteAccount } from './commands/deletion';
import { removePhoto, setPhoto } from './commands/photo';
import { changeAccount, registerDevice } from './commands/settings';
import { getAccount } from './queries';

const PHOTO_RULES = {
  maxBytes: MAX_PHOTO_BYTES,
  tooLarge: () => new Refusal('too_large', 'A photo can be at most 5 MB'),
};

export function addAccountRoutes(router: Router, context: Context): void {
  router.get('/me', async (request, response) => {
    response.json(await getAccount(context, request.userId));
  });

  router.patch('/me', async (request, response) => {
    const changes = parseInput(accountChangesSchema, request.body);
    response.json(await changeAccount(context, request.userId, changes));
  });

  router.delete('/me', async (request, response) => {
    await deleteAccount(context, request.userId);
    response.sendStatus(204);
  });

  router.put('/me/photo', async (request, response) => {
    await context.limits.spend('uploads', request.userId);
    const account = await withUpload(context.files, request, PHOTO_RULES, (upload) =>
      setPhoto(context, request.userId, upload),
    );
    response.json(account);
  });

  router.delete('/me/photo', async (request, response) => {
    response.json(await removePhoto(context, request.userId));
  });

  router.put('/me/device-token', async (request, response) => {
    await registerDevice(context, request, parseInput(deviceTokenSchema, request.body));
    response.sendStatus(204);
  });
}

/** A photo needs no token: its address cannot be guessed, and dies with it. */
export function addPhotoRoutes(router: Router, context: Context): void {
  router.get('/photos/:id', (request, response) => {
    response.sendFile(context.files.pathOf('photos', pathId(request)), {
      dotfiles: 'allow',
      headers: {
        'Content-Type': 'image/jpeg',
        'Cache-Control': 'private, max-age=86400',
        'Cross-Origin-Resource-Policy': 'cross-origin',
      },
    });
  });
}
