import {
  Router,
  type NextFunction,
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import type { RateLimits } from '../services/rateLimits';

function exempt(_request: Request, _response: Response, next: NextFunction): void {
  next('router');
}

/** Limits every write that is not listed here, so that a new route has a limit from the start. */
export function limitWrites(limits: RateLimits): RequestHandler {
  const router = Router();

  // These have limits of their own.
  router.post(['/hangs', '/hangs/:id/requests', '/communities', '/reports', '/files'], exempt);
  router.put('/me/photo', exempt);
  // The app sends these by itself.
  router.put(['/chats/:id/read', '/updates/read'], exempt);
  router.post('/files/available', exempt);
  router.delete('/auth/session', exempt);

  router.use(async ({ userId }, _response, next) => {
    await limits.spend('writes', userId);
    next();
  });

  return (request, response, next) => {
    if (request.method === 'GET' || request.method === 'HEAD') next();
    else router(request, response, next);
  };
}
