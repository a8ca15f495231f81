import { ConnectionError } from 'sequelize';
import { SequelizeStorage, Umzug } from 'umzug';
import { StartFailure } from '../startFailure';
import { connectTo } from './connect';
import { lockByName } from './locks';
import { migrations } from './migrations';

/** Brings the schema up to date in one transaction, which processes starting together take in turn. */
export async function migrate(databaseUrl: string): Promise<void> {
  const db = connectTo(databaseUrl);
  const umzug = new Umzug({
    migrations: migrations.map(({ name, sql }) => ({ name, up: () => db.query(sql) })),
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
