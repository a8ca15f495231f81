import { foldForSearch } from '@stoopside/contract';
import { QueryTypes, type Sequelize } from 'sequelize';

/** Folds every name again, now that search also ignores apostrophes. */
export async function searchNames(db: Sequelize): Promise<void> {
  const users = await db.query<{ id: string; name: string }>(
    'SELECT id, display_name AS name FROM users WHERE display_name IS NOT NULL AND deleted_at IS NULL',
    { type: QueryTypes.SELECT },
  );
  const ids = users.map((user) => user.id);
  const names = users.map((user) => foldForSearch(user.name));

  await db.query(
    `UPDATE users SET search_name = folded.name
     FROM unnest($ids::uuid[], $names::text[]) folded (id, name)
     WHERE users.id = folded.id`,
    { bind: { ids, names } },
  );
}
