import { MAX_FILE_BYTES } from '@stoopside/contract';
import { Router } from 'express';
import type { Context } from '../../context';
import { pathId } from '../../http/pathId';
import { withUpload } from '../../http/upload';
import { requireFetchableFile } from '../../policies/files';
import { refuseFile, storeDocument } from './commands';

const DOCUMENT_RULES = {
  maxBytes: MAX_FILE_BYTES,
  tooLarge: (name: string) => refuseFile(name, 'size'),
};

export function fileRoutes(context: Context): Router {
  const router = Router();

  router.post('/files', async (request, response) => {
    await context.limits.spend('uploads', request.userId);
    const attachment = await withUpload(context.files, request, DOCUMENT_RULES, (upload) =>
      storeDocument(context, request.userId, upload),
    );
    response.status(201).json(attachment);
  });

  router.get('/files/:id', async (request, response) => {
    const file = await requireFetchableFile(context, request.userId, pathId(request));
    response.download(context.files.pathOf('documents', file.key), file.name, {
      dotfiles: 'allow',
      headers: { 'Content-Type': file.mime },
    });
  });

  return router;
}
