import { SECOND_MS } from '@stoopside/contract';
import { Sequelize, type Options } from 'sequelize';
import { defineModels } from './models';
import { transactionNamespace } from './transaction';

/** Past this, the database counts as gone and the caller gets a 503. */
export const CONNECT_TIMEOUT_MS = 3 * SECOND_MS;
export const QUERY_TIMEOUT_MS = 5 * SECOND_MS;

Sequelize.useCLS(transactionNamespace);

export function connectTo(url: string, options: Options = {}): Sequelize {
  return new Sequelize(url, {
    ...options,
    logging: false,
    define: { underscored: true, timestamps: false },
    dialectOptions: { connectionTimeoutMillis: CONNECT_TIMEOUT_MS, ...options.dialectOptions },
  });
}

export function openDatabase(url: string): Sequelize {
  const db = connectTo(url, {
    pool: { max: 16, acquire: QUERY_TIMEOUT_MS, idle: 60 * SECOND_MS },
    dialectOptions: {
      keepAlive: true,
      query_timeout: QUERY_TIMEOUT_MS,
      // Frees the locks of a process that vanished in the middle of a transaction.
      idle_in_transaction_session_timeout: 30 * SECOND_MS,
    },
  });
  defineModels(db);
  return db;
}
