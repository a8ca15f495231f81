import type { RequestHandler } from 'express';
import type { Context } from '../context';
import { requireSession } from '../features/auth/queries';

declare module 'express-serve-static-core' {
  /** Set for every route that is mounted after `authenticate`. */
  interface Request {
    userId: string;
    sessionId: string;
  }
}

export function authenticate(context: Context): RequestHandler {
  return async (request, _response, next) => {
    const session = await requireSession(context, request.headers.authorization);
    request.userId = session.userId;
    request.sessionId = session.sessionId;
    next();
  };
}
