/** Lists are paged by the sort value and id of their last row, so new rows never shift a page. */
import { idSchema, timeSchema, type Page, type PageQuery } from '@stoopside/contract';
import { z } from 'zod';
import { invalidField } from '../refusal';
import { isoTime, type Bindings } from './sql';

const SORT_VALUES = {
  // Ours are in UTC, and PostgreSQL refuses some offsets that ISO 8601 allows.
  timestamptz: timeSchema.endsWith('Z'),
  float8: z.number(),
  bigint: z.string().regex(/^\d{1,18}$/),
  uuid: idSchema,
  text: z.string().regex(/^[^\0]*$/),
};

export interface Sort {
  /** The SQL for the value to sort by, and for the id that breaks ties. */
  by: string;
  id: string;
  type: keyof typeof SORT_VALUES;
  descending?: boolean;
}

export interface SortedRow {
  id: string;
  sortValue: unknown;
}

export interface Paging {
  /** Selects `sortValue`. */
  column: string;
  /** The ORDER BY alone, for a query around the paged one. */
  order: string;
  /** Follows the query's own conditions: the cursor's, then ORDER BY and LIMIT. */
  tail: string;
  bind: Bindings;
}

function readCursor(cursor: string, sort: Sort): [unknown, string] {
  try {
    const parts: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return z.tuple([SORT_VALUES[sort.type], idSchema]).parse(parts);
  } catch {
    throw invalidField('cursor', 'This is not a cursor of this list');
  }
}

export function pageBy(sort: Sort, { cursor, limit }: PageQuery): Paging {
  const column = `${sort.type === 'timestamptz' ? isoTime(sort.by) : sort.by} AS "sortValue"`;
  const direction = sort.descending ? 'DESC' : 'ASC';
  const order = `ORDER BY ${sort.by} ${direction}, ${sort.id} ${direction}`;
  const ending = `${order} LIMIT $rowLimit`;
  // One row more than the page holds tells whether another page follows.
  const rowLimit = limit + 1;
  if (cursor === undefined) return { column, order, tail: ending, bind: { rowLimit } };

  const [lastValue, lastId] = readCursor(cursor, sort);
  const beyond = sort.descending ? '<' : '>';
  const condition = `(${sort.by}, ${sort.id}) ${beyond} ($lastValue::${sort.type}, $lastId::uuid)`;
  const tail = `AND ${condition} ${ending}`;
  return { column, order, tail, bind: { rowLimit, lastValue, lastId } };
}

export function toPage<Row extends SortedRow, Item>(
  rows: Row[],
  { limit }: PageQuery,
  present: (row: Row) => Item,
): Page<Item> {
  const items = rows.slice(0, limit).map(present);
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  if (!last) return { items, nextCursor: null };

  const cursor = JSON.stringify([last.sortValue, last.id]);
  return { items, nextCursor: Buffer.from(cursor).toString('base64url') };
}
