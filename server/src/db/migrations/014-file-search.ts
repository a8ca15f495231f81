import { foldForSearch } from '@stoopside/contract';
import { QueryTypes, type Sequelize } from 'sequelize';

/** In code, because PostgreSQL cannot fold a name exactly as a search does. */
export async function fileSearch(db: Sequelize): Promise<void> {
  const files = await db.query<{ key: string; name: string }>(
    'SELECT key, name FROM stored_files',
    { type: QueryTypes.SELECT },
  );
  await db.query(
    `UPDATE messages SET file_search_name = folded.name
     FROM unnest($keys::uuid[], $names::text[]) folded (key, name)
     WHERE folded.key = messages.file_key`,
    {
      bind: {
        keys: files.map(({ key }) => key),
        names: files.map(({ name }) => foldForSearch(name)),
      },
    },
  );
}
