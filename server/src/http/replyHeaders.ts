import type { RequestHandler } from 'express';
import type { Clock } from '../services/clock';

export function setReplyHeaders(clock: Clock): RequestHandler {
  return (_request, response, next) => {
    // A phone's HTTP cache would outlive a block or a sign-out.
    response.setHeader('Cache-Control', 'no-store');
    // The app sets its time by this, so it comes from the clock that the rules use.
    response.setHeader('Date', clock.now().toUTCString());
    next();
  };
}
