import pg from 'pg';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { openDeployment } from '../deployment';

const deployment = await openDeployment();
afterAll(deployment.close);

const DOCUMENTED_CONNECTIONS = 17;
const CALLERS = 40;

/** Each caller asks twice, so that the lock outlasts a timeout and the pool is used again. */
async function lockChatsUnderLoad() {
  const user = await deployment.signUp(await deployment.start());
  const locker = new pg.Client(deployment.databaseUrl);
  await locker.connect();
  await locker.query('BEGIN; LOCK TABLE chats');

  const askTwice = async () => [
    await user.fetch('GET', '/chats'),
    await user.fetch('GET', '/chats'),
  ];
  const replies = (await Promise.all(Array.from({ length: CALLERS }, askTwice))).flat();
  const { rows: connections } = await locker.query(`
    SELECT wait_event_type = 'Lock' AND clock_timestamp() - query_start > '5 s' AS "isStuck"
    FROM pg_stat_activity
    WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`);
  await locker.end();
  return { user, replies, connections };
}

describe('a table that stays locked under load', () => {
  let result: Awaited<ReturnType<typeof lockChatsUnderLoad>>;
  beforeAll(async () => {
    result = await lockChatsUnderLoad();
  });

  it('gives each request that needs it a 503', () => {
    expect(new Set(result.replies.map((reply) => reply.status))).toEqual(new Set([503]));
  });

  it('leaves no statement waiting in PostgreSQL', () => {
    expect(result.connections.filter(({ isStuck }) => isStuck)).toEqual([]);
  });

  it('takes no more connections than are documented', () => {
    expect(result.connections.length).toBeLessThanOrEqual(DOCUMENTED_CONNECTIONS);
  });

  it('is served again once the lock has gone', async () => {
    expect((await result.user.fetch('GET', '/chats')).status).toBe(200);
  });
});
