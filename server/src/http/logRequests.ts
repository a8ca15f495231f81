import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern and never its address, which can hold a position or an invite code. */
export function logRequests(log: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.on('close', () => {
      const route = request.route as { path: string } | undefined;
      const ms = Math.round(performance.now() - startedAt);
      const status = response.headersSent ? response.statusCode : null;
      const bytes = Number(response.getHeader('Content-Length') ?? 0);
      log.info({ method: request.method, route: route?.path, status, bytes, ms }, 'request');
    });
    next();
  };
}
