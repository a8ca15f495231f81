/** Lists are paged by the sort value and id of their last row, so new rows never shift a page. */
import { idSchema, timeSchema, type Page, type PageQuery } from '@stoopside/contract';
import { literal, Op, Utils } from 'sequelize';
import type { FindOptions, Model, OrderItem, WhereOptions } from 'sequelize';
import { z } from 'zod';
import { invalidField } from '../refusal';
import type { Bindings } from './sql';

const SORT_VALUES = {
  // PostgreSQL refuses some offsets that ISO 8601 allows.
  timestamptz: timeSchema.transform((time) => new Date(time).toISOString()),
  float8: z.number(),
  bigint: z.string().regex(/^\d{1,18}$/),
  uuid: idSchema,
  text: z.string().regex(/^[^\0]*$/),
};

export interface Sort {
  /**
   * The value to sort by, and the id that breaks ties. Each is SQL for `pageBy`, and an attribute's
   * name for `pageModelsBy`, where `by` may also be an included model's, such as `user.searchName`.
   */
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
  const column = `${sort.by} AS "sortValue"`;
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

/** Options for `findAll`, which hold the list's own `where` and `bind` too. */
export function pageModelsBy(
  sort: Sort,
  { cursor, limit }: PageQuery,
  where: WhereOptions = {},
  bind?: Bindings,
): Pick<FindOptions, 'where' | 'bind' | 'order' | 'limit'> {
  const direction = sort.descending ? 'DESC' : 'ASC';
  const order = [sort.by, sort.id].map((path) => [...path.split('.'), direction] as OrderItem);
  if (cursor === undefined) return { where, bind, order, limit: limit + 1 };

  const [lastValue, lastId] = readCursor(cursor, sort);
  const by = sort.by.includes('.') ? `$${Utils.underscoredIf(sort.by, true)}$` : sort.by;
  const beyond = sort.descending ? Op.lt : Op.gt;
  const isAfterCursor = {
    [Op.or]: [
      { [by]: { [beyond]: literal('$lastValue') } },
      { [by]: { [Op.eq]: literal('$lastValue') }, [sort.id]: { [beyond]: lastId } },
    ],
  };
  return {
    where: { [Op.and]: [where, isAfterCursor] },
    bind: { ...bind, lastValue },
    order,
    limit: limit + 1,
  };
}

function buildPage<Row, Item>(
  rows: Row[],
  { limit }: PageQuery,
  present: (row: Row) => Item,
  cursorOf: (row: Row) => [sortValue: unknown, id: unknown],
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(present),
    nextCursor: last ? Buffer.from(JSON.stringify(cursorOf(last))).toString('base64url') : null,
  };
}

export function toPage<Row extends SortedRow, Item>(
  rows: Row[],
  query: PageQuery,
  present: (row: Row) => Item,
): Page<Item> {
  return buildPage(rows, query, present, (row) => [row.sortValue, row.id]);
}

function attributeAt(row: Model, path: string): unknown {
  const [name = '', nestedName] = path.split('.');
  return nestedName ? (row.get(name) as Model).get(nestedName) : row.get(name);
}

export function toModelPage<Row extends Model, Item>(
  rows: Row[],
  sort: Sort,
  query: PageQuery,
  present: (row: Row) => Item,
): Page<Item> {
  return buildPage(rows, query, present, (row) => [attributeAt(row, sort.by), row.get(sort.id)]);
}
