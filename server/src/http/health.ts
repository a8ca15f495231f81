import type { RequestHandler } from 'express';
import type { Context } from '../context';

/** A full disk still gets a 200, since text flows and a restart would not help. */
export function reportHealth({ db, files }: Context): RequestHandler {
  return async (_request, response) => {
    await db.authenticate();
    if (await files.isFull()) {
      response.json({ status: 'degraded', problem: 'The disk that holds FILES_DIR is full' });
    } else {
      response.json({ status: 'ok' });
    }
  };
}
