import { Transaction, type FindOptions, type Sequelize } from 'sequelize';

/**
 * Locks the rows that a query finds, until the transaction ends. To avoid deadlocks, take locks in
 * this order: user, communities, hangs, chats.
 */
export const LOCKED = {
  lock: Transaction.LOCK.NO_KEY_UPDATE,
  order: ['id'],
} satisfies FindOptions;

/** Locks something that has no row of its own, until the transaction ends. */
export async function lockByName(db: Sequelize, name: string): Promise<void> {
  await db.query('SELECT pg_advisory_xact_lock(hashtextextended($name, 0))', { bind: { name } });
}
