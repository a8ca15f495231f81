import type { ErrorBody } from '@stoopside/contract';
import type { Logger } from 'pino';
import { isDatabaseOutage } from './db/outage';
import { Refusal } from './refusal';

const DISK_FULL_CODES: unknown[] = ['ENOSPC', 'EDQUOT'];

function isDiskFull(error: unknown): boolean {
  return error instanceof Error && 'code' in error && DISK_FULL_CODES.includes(error.code);
}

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
  if (isDiskFull(error)) {
    log.error({ error }, 'the disk that holds FILES_DIR is full');
    return {
      code: 'unavailable',
      message: "The server's disk is full, so it can't take files now. Try again later",
    };
  }
  log.error({ error }, 'unexpected error');
  return { code: 'server_error', message: 'Something went wrong on our side. Try again' };
}
