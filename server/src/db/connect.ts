import { SECOND_MS } from '@stoopside/contract';
import { Sequelize, type Options } from 'sequelize';
import { defineModels } from './models';
import { transactionNamespace } from './transaction';

/** Past this, the database counts as gone and the caller gets a 503. */
export const CONNECT_TIMEOUT_MS = 3 * SECOND_MS;
export const QUERY_TIMEOUT_MS = 5 * SECOND_MS;
/**
 * PostgreSQL gives up before we do. A statement that only we gave up on would go on waiting for its
 * lock, and hold a connection beyond the pool's limit.
 */
const STATEMENT_TIMEOUT_MS = 4 * SECOND_MS;

export const POOL_SIZE = 16;

Sequelize.useCLS(transactionNamespace);

export function connectTo(url: string, options: Options = {}): Sequelize {
  return new Sequelize(url, {
    ...options,
    logging: false,
    // By default a scope's condition replaces another's on the same column, which would drop a rule.
    define: { underscored: true, timestamps: false, whereMergeStrategy: 'and' },
    dialectOptions: { connectionTimeoutMillis: CONNECT_TIMEOUT_MS, ...options.dialectOptions },
  });
}

export function openDatabase(url: string): Sequelize {
  const db = connectTo(url, {
    pool: { max: POOL_SIZE, acquire: QUERY_TIMEOUT_MS, idle: 60 * SECOND_MS },
    dialectOptions: {
      // The default suits spinning disks, and reads a whole table to find a few hundred rows.
      options: '-c random_page_cost=1.1',
      keepAlive: true,
      statement_timeout: STATEMENT_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
      // Frees the locks of a process that vanished in the middle of a transaction.
      idle_in_transaction_session_timeout: 30 * SECOND_MS,
    },
  });
  defineModels(db);
  return db;
}
