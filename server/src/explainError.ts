import type { ErrorBody } from '@stoopside/contract';
import type { Logger } from 'pino';
import { isDatabaseOutage } from './db/outage';
import { Refusal } from './refusal';

/** Turns anything thrown into what a client is told, by REST or by socket, and logs our faults. */
export function explainError(error: unknown, log: Logger): ErrorBody {
  if (error instanceof Refusal) {
    return { code: error.code, message: error.message, fields: error.fields };
  }
  if (isDatabaseOutage(error)) {
    log.warn({ error }, 'database unavailable');
    return {
      code: 'unavailable',
      message: 'Stoopside is unavailable for a moment. Try again soon',
    };
  }
  log.error({ error }, 'unexpected error');
  return { code: 'server_error', message: 'Something went wrong on our side. Try again' };
}
