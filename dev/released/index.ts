/** What the first release stored. See the README in this folder. */
import { readFileSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { migrate } from '../../server/src/db/migrate';
import { TestUser } from '../testing/client/user';
import { testServer } from '../testing/testServer';
import manifest from './format-1/manifest.json';

const FOLDER = join(import.meta.dirname, 'format-1');

export const released = manifest;

export type ReleasedPeople = Record<keyof typeof released.people, TestUser>;

export function readReleasedFile(path: string): Buffer {
  return readFileSync(join(FOLDER, path));
}

/**
 * Replaces everything in the running test server's database with the released data, migrates it,
 * and stops the clock at the moment of the dump. `changes` is SQL to run before the migrations.
 */
export async function restoreRelease(changes = ''): Promise<ReleasedPeople> {
  const { context, clock, databaseUrl, filesDir, settled, url } = testServer();
  await settled();
  clock.freeze(released.madeAt);

  await context.db.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
  await context.db.query(readReleasedFile('database.sql').toString() + changes);
  await cp(join(FOLDER, 'files'), filesDir, { recursive: true });
  await migrate(databaseUrl);

  const people = Object.entries(released.people).map(([key, { token, id, name, email }]) => [
    key,
    new TestUser(url, token, id, name ?? '', email ?? ''),
  ]);
  return Object.fromEntries(people) as ReleasedPeople;
}
