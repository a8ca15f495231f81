import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { selectRows } from '../db/sql';
import { inTransaction } from '../db/transaction';

const { context } = await useTestServer();

const KEPT = `
  SELECT generic_plans::int AS "runsOfOnePlan" FROM pg_prepared_statements
  WHERE strpos(statement, $word) > 0`;

/** The transaction keeps all of it on one connection. */
function keptAfterRunningTwice(word: string, run: () => Promise<unknown>) {
  return inTransaction(context, async () => {
    await run();
    await run();
    return selectRows(context.db, KEPT, { word });
  });
}

describe('a database connection', () => {
  it('plans a statement of ours once, however often it runs', async () => {
    const kept = await keptAfterRunningTwice('ours', () =>
      selectRows(context.db, 'SELECT $n::int AS ours', { n: 1 }),
    );

    expect(kept).toEqual([{ runsOfOnePlan: 2 }]);
  });

  it('keeps no other statement, since Sequelize writes values into them', async () => {
    const kept = await keptAfterRunningTwice('unmarked', () =>
      context.db.query('SELECT $n::int AS unmarked', { bind: { n: 1 } }),
    );

    expect(kept).toEqual([]);
  });
});
