/** Looks at what the test server keeps, past its API. */
import { readdir } from 'node:fs/promises';
import { testServer } from '@stoopside/dev/testing';
import { selectRows } from '../db/sql';

/** Every row of every table, as text. */
export async function dumpDatabase(): Promise<string> {
  const { context, settled } = testServer();
  await settled();
  const tables = await selectRows<{ name: string }>(
    context.db,
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'",
    {},
  );
  const everyRow = tables.map(({ name }) => `SELECT to_jsonb(t) AS row FROM ${name} t`);
  return JSON.stringify(await selectRows(context.db, everyRow.join(' UNION ALL '), {}));
}

/** The name of every file anywhere in the files folder. */
export async function listStoredFiles(): Promise<string[]> {
  await testServer().settled();
  const entries = await readdir(testServer().filesDir, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => entry.name)
    .sort();
}
