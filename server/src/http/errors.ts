import { ERROR_STATUS } from '@stoopside/contract';
import type { ErrorRequestHandler } from 'express';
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

export function answerErrors(log: Logger): ErrorRequestHandler {
  return (thrown: unknown, _request, response, _next) => {
    const error = explainError(refusalByExpress(thrown) ?? thrown, log);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    response.removeHeader('Content-Disposition');
    response.status(ERROR_STATUS[error.code]).type('json').json({ error });
  };
}
