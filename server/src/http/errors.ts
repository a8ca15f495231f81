import { finished } from 'node:stream';
import { ERROR_STATUS } from '@stoopside/contract';
import type { ErrorRequestHandler, Request, Response } from 'express';
import type { Logger } from 'pino';
import { explainError } from '../explainError';
import { Refusal } from '../refusal';

export function refuseUnknownRoute(): never {
  throw new Refusal('not_found', 'There is nothing at this address');
}

/** Express and its body parser mark what is the client's fault with a 4xx `status`. */
function refusalByExpress(error: unknown): Refusal | null {
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 404) return new Refusal('not_found', 'There is nothing at this address');
  if (status === 413) return new Refusal('too_large', 'A request can hold at most 100 kB');
  if (status < 500) return new Refusal('invalid_input', 'The request could not be read');
  return null;
}

/**
 * Answers at once, but ends only when the client has stopped sending. Ending can close the
 * connection, and a proxy that is still writing to it would report that in place of our answer.
 */
function sendEarly(request: Request, response: Response, body: string): void {
  response.setHeader('Content-Length', Buffer.byteLength(body)).write(body);
  finished(request.resume(), () => response.end());
}

export function answerErrors(log: Logger): ErrorRequestHandler {
  return (thrown: unknown, request, response, _next) => {
    const error = explainError(refusalByExpress(thrown) ?? thrown, log);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    response.removeHeader('Content-Disposition');
    response.status(ERROR_STATUS[error.code]).type('json');
    if (request.complete) response.json({ error });
    else sendEarly(request, response, JSON.stringify({ error }));
  };
}
