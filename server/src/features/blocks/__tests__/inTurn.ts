import { testServer } from '@stoopside/dev/testing';
import pg from 'pg';
import { expect } from 'vitest';
import { selectCount } from '../../../db/sql';

const WAITING_FOR_LOCKS = `
  FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

/**
 * Makes the actions race in a known order: each waits behind one locked row, which is released
 * once all of them are waiting.
 */
export async function inTurn(table: string, id: string, actions: (() => Promise<unknown>)[]) {
  const { context, databaseUrl } = testServer();
  const holder = new pg.Client(databaseUrl);
  await holder.connect();
  await holder.query('BEGIN');
  await holder.query(`SELECT FROM ${table} WHERE id = $1 FOR NO KEY UPDATE`, [id]);

  const started = [];
  try {
    for (const action of actions) {
      started.push(Promise.allSettled([action()]));
      await expect
        .poll(() => selectCount(context.db, WAITING_FOR_LOCKS, {}), {
          interval: 10,
          timeout: 10_000,
        })
        .toBe(started.length);
    }
  } finally {
    await holder.end();
  }
  return (await Promise.all(started)).flat();
}
