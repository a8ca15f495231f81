import { MAX_BODY_BYTES } from '@stoopside/contract';
import express, {
  type NextFunction,
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import { Refusal } from '../refusal';

/** A body that nothing reads would pass for an edit that changes nothing. */
function refuseOtherBodies(request: Request, _response: Response, next: NextFunction): void {
  const hasContent = Number(request.headers['content-length']) > 0;
  if (hasContent && !request.is(['json', 'multipart'])) {
    throw new Refusal('invalid_input', 'Send application/json, or multipart/form-data for a file');
  }
  next();
}

export function readJsonBody(): RequestHandler[] {
  return [refuseOtherBodies, express.json({ limit: MAX_BODY_BYTES })];
}
