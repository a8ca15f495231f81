import { ConnectionError, DatabaseError } from 'sequelize';

// The network's errors, and PostgreSQL's for a broken connection, a shutdown or no room.
const OUTAGE_CODES = /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|08...$|57P..$|53300$)/;
// The driver gives these no code.
const OUTAGE_MESSAGES = /^(Connection terminated|Query read timeout|Client .* is not queryable)/;

export function isDatabaseOutage(error: unknown): boolean {
  if (error instanceof ConnectionError) return true;

  const cause = error instanceof DatabaseError ? error.parent : error;
  if (!(cause instanceof Error)) return false;
  const code = 'code' in cause ? String(cause.code) : '';
  return OUTAGE_CODES.test(code) || OUTAGE_MESSAGES.test(cause.message);
}
