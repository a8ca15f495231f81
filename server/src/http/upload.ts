import { MAX_BODY_BYTES } from '@stoopside/contract';
import busboy, { type Busboy } from 'busboy';
import type { Request } from 'express';
import { invalidField, type Refusal } from '../refusal';
import type { FileStore, IncomingFile, Upload } from '../services/fileStore';

interface UploadRules {
  maxBytes: number;
  tooLarge: (name: string) => Refusal;
}

function brokenUpload(): Refusal {
  return invalidField('file', 'Send one whole file, as the multipart field "file"');
}

function createParser(request: Request, maxBytes: number): Busboy {
  try {
    return busboy({
      headers: request.headers,
      defParamCharset: 'utf8',
      preservePath: true,
      // Busboy refuses a file of exactly its limit, which we allow.
      limits: { files: 1, fields: 10, fieldSize: MAX_BODY_BYTES, fileSize: maxBytes + 1 },
    });
  } catch {
    throw brokenUpload();
  }
}

/** Rejects at the first fault. Multer would first wait for the rest of a refused upload. */
function receive(request: Request, incoming: IncomingFile, rules: UploadRules): Promise<Upload> {
  const parser = createParser(request, rules.maxBytes);

  return new Promise((resolve, reject) => {
    let givenName = '';
    let fileName = '';
    let written: Promise<number> | undefined;

    function fail(error: Error): void {
      reject(error);
      request.unpipe(parser).resume();
      // Busboy is still inside the write that raised the event.
      setImmediate(() => parser.destroy());
    }

    parser.on('field', (field, value) => {
      if (field === 'name') givenName = value.trim();
    });
    parser.on('file', (field, stream, { filename = '' }) => {
      stream.on('error', () => fail(brokenUpload()));
      if (field !== 'file') return fail(brokenUpload());
      // Forms write a quotation mark in a filename as %22, and leave every other % alone.
      fileName = filename.replaceAll('%22', '"');
      stream.on('limit', () => fail(rules.tooLarge(givenName || fileName)));
      written = incoming.write(stream);
      written.catch(fail);
    });
    parser.on('filesLimit', () => fail(brokenUpload()));
    parser.on('error', () => fail(brokenUpload()));
    parser.on('finish', () => {
      if (!written) return fail(brokenUpload());
      written.then(
        (sizeBytes) => resolve({ ...incoming, name: givenName || fileName, sizeBytes }),
        fail,
      );
    });
    request.on('error', () => fail(brokenUpload()));
    if (request.destroyed) return fail(brokenUpload());
    request.pipe(parser);
  });
}

/** Streams the request's file to disk for `use`. Unless `use` keeps it, nothing is left behind. */
export async function withUpload<Result>(
  files: FileStore,
  request: Request,
  rules: UploadRules,
  use: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  const incoming = files.createIncoming();
  try {
    return await use(await receive(request, incoming, rules));
  } finally {
    await incoming.discard();
  }
}
