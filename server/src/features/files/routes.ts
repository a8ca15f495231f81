import { fileKeysSchema, filesQuerySchema, MAX_FILE_BYTES } from '@stoopside/contract';
import type { Router } from 'express';
import type { Context } from '../../context';
import { pathId } from '../../http/pathId';
import { withUpload } from '../../http/upload';
import { fileNotFound, listFetchableKeys, requireFetchableFile } from '../../policies/files';
import { parseInput } from '../../refusal';
import { admitUpload, copyFile, refuseFile, storeDocument } from './commands';
import { listMyFiles } from './queries';

const DOCUMENT_RULES = {
  maxBytes: MAX_FILE_BYTES,
  tooLarge: (name: string) => refuseFile(name, 'size'),
};

export function addFileRoutes(router: Router, context: Context): void {
  router.get('/me/files', async (request, response) => {
    const query = parseInput(filesQuerySchema, request.query);
    response.json(await listMyFiles(context, request.userId, query));
  });

  router.post('/files', async (request, response) => {
    await admitUpload(context, request.userId, Number(request.get('Content-Length') ?? 0));
    const attachment = await withUpload(context.files, request, DOCUMENT_RULES, (upload) =>
      storeDocument(context, request.userId, upload),
    );
    response.status(201).json(attachment);
  });

  router.post('/files/available', async (request, response) => {
    const { keys } = parseInput(fileKeysSchema, request.body);
    response.json({ keys: await listFetchableKeys(context, request.userId, keys) });
  });

  router.post('/files/:id/copy', async (request, response) => {
    response.status(201).json(await copyFile(context, request.userId, pathId(request)));
  });

  router.get('/files/:id', async (request, response) => {
    const { contentKey, name, mime } = await requireFetchableFile(
      context,
      request.userId,
      pathId(request),
    );
    const path = context.files.pathOf('documents', contentKey);
    if (!(await context.files.has('documents', contentKey))) {
      context.log.error({ path }, 'a stored file is missing from FILES_DIR');
      throw fileNotFound();
    }
    response.download(path, name, { dotfiles: 'allow', headers: { 'Content-Type': mime } });
  });
}
