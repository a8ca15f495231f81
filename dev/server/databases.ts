/** Finding the local PostgreSQL server, and making databases on it. */
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { StartFailure } from '../../server/src/startFailure';

// Through its socket, a stock PostgreSQL lets the current user in without a password.
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];
const NO_SUCH_DATABASE = '3D000';

export function developmentDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;

  const url = new URL('postgres://localhost/stoopside_dev');
  url.username = userInfo().username;
  const socketFolder = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.5432`));
  if (socketFolder) url.searchParams.set('host', socketFolder);
  return url.href;
}

function urlOfDatabase(name: string): string {
  const url = new URL(developmentDatabaseUrl());
  url.pathname = name;
  return url.href;
}

async function runSql(databaseUrl: string, sql: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
}

function explainFailure(error: unknown): never {
  throw new StartFailure(
    `Cannot use PostgreSQL (${String(error)}).\n` +
      'Start it, and give your user a role that may create databases:\n' +
      `  sudo -u postgres createuser --createdb ${userInfo().username}\n` +
      'Or set DATABASE_URL, such as postgres://user:password@localhost/stoopside_dev',
  );
}

function administer(sql: string): Promise<void> {
  return runSql(urlOfDatabase('postgres'), sql).catch(explainFailure);
}

export async function ensureDevelopmentDatabase(): Promise<string> {
  const url = developmentDatabaseUrl();
  try {
    await runSql(url, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== NO_SUCH_DATABASE) {
      explainFailure(error);
    }
    const name = decodeURIComponent(new URL(url).pathname.slice(1));
    await administer(
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
  return url;
}

export interface ThrowawayDatabase {
  url: string;
  drop: () => Promise<void>;
}

export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const name = `stoopside_throwaway_${randomBytes(6).toString('hex')}`;
  await administer(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  return { url: urlOfDatabase(name), drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`) };
}
