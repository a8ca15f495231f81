/**
 * Planning one of our composed statements takes PostgreSQL longer than running it. The driver has
 * each connection plan a statement only once if it has a name, which Sequelize cannot give it.
 */
import { hash } from 'node:crypto';
import pg from 'pg';

const MARK = '/* prepared */';

/** Only for SQL with no values written into it: each connection keeps every text that it meets. */
export function prepared(sql: string): string {
  return `${MARK} ${sql}`;
}

class PreparingClient extends pg.Client {
  // `never` is the one return type that fits all of the driver's overloads.
  override query(text: unknown, ...rest: unknown[]): never {
    const isMarked = typeof text === 'string' && text.startsWith(MARK);
    const statement = isMarked ? { text, name: hash('sha256', text, 'base64') } : text;
    return Reflect.apply(super.query.bind(this), this, [statement, ...rest]) as never;
  }
}

/** For Sequelize's `dialectModule` option. */
export const preparingDriver = { ...pg, Client: PreparingClient };
