import { REPEAT_HEADER, type Created } from '@stoopside/contract';
import type { Response } from 'express';

/** Answers a create that takes a `clientId`. A repeat differs from the first reply by one header. */
export function sendCreated(
  response: Response,
  { created, isRepeat }: Created<object>,
  status = 201,
): void {
  if (isRepeat) response.setHeader(REPEAT_HEADER, 'true');
  response.status(status).json(created);
}
