import { invalidField, PAGE_SIZE } from '@reseller/core';
import { type SelectQueryBuilder, type StringReference, sql } from 'kysely';

/** Ask for this many rows: the extra one shows that there is a next page. */
export const PAGE_ROWS = PAGE_SIZE + 1;

export function pageOf<Row, Item>(rows: Row[], cursorOf: (row: Row) => string | number, toItem: (row: Row) => Item) {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map(toItem),
    nextCursor: last === undefined ? null : String(cursorOf(last)),
  };
}

/** A list short enough to come whole. */
export const wholeList = <Item>(items: Item[]) => ({ items, nextCursor: null });

export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
export const LOWEST_ID = '00000000-0000-0000-0000-000000000000';
export const HIGHEST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
export const HIGHEST_INTEGER = 2 ** 31 - 1;

export function readCursor(cursor: string, pattern: RegExp): string {
  if (!pattern.test(cursor)) throw invalidField('cursor', 'invalid', 'must be a nextCursor of this list');
  return cursor;
}

export const idCursor = (cursor: string | undefined, first: string): string =>
  cursor ? readCursor(cursor, UUID_PATTERN) : first;

/** A page of this query's rows, by an id that rises with time. `idColumn` is selected as `id`. */
export async function newestFirstPage<Db, Table extends keyof Db, Row extends { id: string }, Item>(
  query: SelectQueryBuilder<Db, Table, Row>,
  idColumn: StringReference<Db, Table>,
  cursor: string | undefined,
  toItem: (row: Row) => Item,
) {
  const id = sql.ref(idColumn);
  const rows = await query.where(id, '<', idCursor(cursor, HIGHEST_ID)).orderBy(id, 'desc').limit(PAGE_ROWS).execute();
  return pageOf(rows, (row) => row.id, toItem);
}

export const integerCursor = (cursor: string | undefined, first: number): number =>
  cursor ? Number(readCursor(cursor, /^\d{1,9}$/)) : first;

/** A LIKE pattern that finds this text anywhere, with its `%` and `_` taken literally. */
export const containing = (text: string): string => `%${text.replace(/[\\%_]/g, '\\$&')}%`;
