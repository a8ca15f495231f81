/** Tidies stored names, titles and notes as new ones are tidied. Messages stay as they were sent. */
import { foldForSearch, isPlaceholderName, tidyLine, tidyText } from '@stoopside/contract';
import type { Sequelize } from 'sequelize';
import { selectRows } from '../sql';

/** Someone left with no name is asked for one when they next open the app. */
function tidyName(stored: string): string | null {
  const name = tidyLine(stored);
  return name === '' || isPlaceholderName(name) ? null : name;
}

async function tidyUserNames(db: Sequelize): Promise<void> {
  const users = await selectRows<{ id: string; name: string }>(
    db,
    'SELECT id, display_name AS name FROM users WHERE display_name IS NOT NULL AND deleted_at IS NULL',
    {},
  );
  const ids = users.map((user) => user.id);
  const names = users.map((user) => tidyName(user.name));
  const folded = names.map((name) => foldForSearch(name ?? ''));

  await db.query(
    `UPDATE users SET display_name = tidied.name, search_name = tidied.search_name
     FROM unnest($ids::uuid[], $names::text[], $folded::text[]) tidied (id, name, search_name)
     WHERE users.id = tidied.id`,
    { bind: { ids, names, folded } },
  );
}

async function tidyColumn(
  db: Sequelize,
  table: string,
  column: string,
  tidy: (text: string) => string | null,
): Promise<void> {
  const rows = await selectRows<{ text: string }>(
    db,
    `SELECT DISTINCT ${column} AS text FROM ${table} WHERE ${column} IS NOT NULL`,
    {},
  );
  const untidy = rows.map((row) => row.text).filter((text) => tidy(text) !== text);

  await db.query(
    `UPDATE ${table} SET ${column} = change.tidied
     FROM unnest($untidy::text[], $tidied::text[]) change (untidy, tidied)
     WHERE ${column} = change.untidy`,
    { bind: { untidy, tidied: untidy.map(tidy) } },
  );
}

export async function storedText(db: Sequelize): Promise<void> {
  await tidyUserNames(db);
  await tidyColumn(db, 'users', 'bio', (bio) => tidyText(bio) || null);
  await tidyColumn(db, 'blocks', 'blocked_name', tidyName);
  await tidyColumn(db, 'communities', 'name', (name) => tidyLine(name) || 'Unnamed community');
  await tidyColumn(db, 'hangs', 'title', (title) => tidyLine(title) || 'Untitled hang');
  await tidyColumn(db, 'hangs', 'place_text', (place) => tidyLine(place) || null);
  await tidyColumn(db, 'hangs', 'note', (note) => tidyText(note) || null);
  await tidyColumn(db, 'stored_files', 'name', tidyLine);
}
