import { ConnectionError, type Sequelize } from 'sequelize';
import { SequelizeStorage, Umzug } from 'umzug';
import { StartFailure } from '../startFailure';
import { connectTo } from './connect';
import { lockByName } from './locks';
import { migrations } from './migrations';

type Migration = { name: string } & ({ sql: string } | { up: (db: Sequelize) => Promise<unknown> });

function apply(db: Sequelize, migration: Migration): Promise<unknown> {
  return 'sql' in migration ? db.query(migration.sql) : migration.up(db);
}

/** Brings the schema up to date in one transaction, which processes starting together take in turn. */
export async function migrate(databaseUrl: string): Promise<void> {
  const db = connectTo(databaseUrl);
  const umzug = new Umzug({
    migrations: migrations.map((migration) => ({
      name: migration.name,
      up: () => apply(db, migration),
    })),
    storage: new SequelizeStorage({ sequelize: db, tableName: 'migrations' }),
    logger: undefined,
  });

  try {
    await db.transaction(async () => {
      await lockByName(db, 'migrations');
      await umzug.up();
    });
  } catch (error) {
    if (!(error instanceof ConnectionError)) throw error;
    throw new StartFailure(
      `Cannot reach the database: ${error.message || 'connection refused'}.\n` +
        'Start PostgreSQL, and check that DATABASE_URL names a database that exists and a user who may use it.',
    );
  } finally {
    await db.close();
  }
}
