import type pg from 'pg';
import { ConnectionError, DatabaseError, type Sequelize } from 'sequelize';

// The network's errors, and PostgreSQL's for a broken connection, a timeout, a shutdown or no room.
const OUTAGE_CODES =
  /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|08...$|57014$|57P..$|53300$)/;
// The driver gives these no code.
const OUTAGE_MESSAGES = /^(Connection terminated|Query read timeout|Client .* is not queryable)/;

export function isDatabaseOutage(error: unknown): boolean {
  if (error instanceof ConnectionError) return true;

  const cause = error instanceof DatabaseError ? error.parent : error;
  if (!(cause instanceof Error)) return false;
  const code = 'code' in cause ? String(cause.code) : '';
  return OUTAGE_CODES.test(code) || OUTAGE_MESSAGES.test(cause.message);
}

/** After a silent outage, each pooled connection would otherwise fail one more request. */
export function trackConnections(db: Sequelize): { endAll: () => void } {
  const open = new Set<pg.Client>();
  db.addHook('afterConnect', (connection) => {
    const client = connection as pg.Client;
    open.add(client);
    client.on('end', () => open.delete(client));
  });

  return {
    endAll() {
      for (const client of open) void client.end();
      open.clear();
    },
  };
}
