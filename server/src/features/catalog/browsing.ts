import { toDecimal } from '@reseller/core';
import type { QueryOf } from '@reseller/core/api';
import { type RawBuilder, sql } from 'kysely';
import { type Context, rowOf } from '../../infra/context.ts';
import { HIGHEST_ID, idCursor, LOWEST_ID, PAGE_ROWS, pageOf, readCursor, UUID_PATTERN } from '../../infra/cursor.ts';
import { categoryAndBelow } from './categories.ts';
import { codeKey } from './codes.ts';
import { thumbnailUrlOf } from './image-urls.ts';
import { wordsOf } from './words.ts';

type Sql = RawBuilder<unknown>;

/** Which products a list holds and what it shows of them, in SQL about the product `p`. */
export interface Shelf {
  /** A query for `price`, `stock` and whatever `extra` needs, over the product's variants. */
  totals: Sql;
  /** One more JSON value for each row. */
  extra: Sql;
  conditions: Sql[];
  /** A query for `id`s, where a short list of its own is quicker to walk than the catalog. */
  ids?: Sql;
}

type Row<Extra> = [id: string, name: string, imageId: string | null, price: string, stock: number, extra: Extra];

/** A search's rows also say where they stand in the index. */
type Found<Extra> = [row: Row<Extra>, word: string, nameLength: number];

const LIMIT = sql.raw(`limit ${PAGE_ROWS}`);
const AFTER_EVERY_LETTER = '\u{10ffff}';
const SEARCH_CURSOR = RegExp(`^${UUID_PATTERN.source.slice(1, -1)} \\d{1,9} \\S+$`);
const MOST_QUERY_WORDS = 12;

const selectRows = ({ totals, extra, conditions }: Shelf, ...more: Sql[]) => sql`
  select p.id, json_build_array(p.id, p.name, p.image_ids[1], t.price::text, t.stock, ${extra}) as row
  from products p cross join lateral (${totals}) t
  where ${sql.join([...conditions, ...more], sql` and `)}`;

/** Looks up one candidate's row. The limit keeps the planner from trading an index's order for a join and a sort. */
const rowFor = (shelf: Shelf, id: string, ...more: Sql[]) =>
  sql`cross join lateral (${selectRows(shelf, sql`p.id = ${sql.ref(id)}`, ...more)} limit 1) shown`;

/** One JSON value, because Node parses that several times faster than fifty rows. */
async function fetchPage<Item>(ctx: Context, query: Sql): Promise<Item[]> {
  return (await rowOf(ctx, sql<{ items: Item[] }>`select to_json(array(${query} ${LIMIT})) as items`)).items;
}

function newestFirst(shelf: Shelf, before: string, categoryId?: string): Sql {
  if (shelf.ids) {
    return sql`
      select row from (${shelf.ids}) listed ${rowFor(shelf, 'listed.id', ...within(categoryId))}
      where listed.id < ${before} order by listed.id desc`;
  }
  const newest = (...more: Sql[]) =>
    sql`${selectRows(shelf, sql`p.id < ${before}`, ...more)} order by p.id desc ${LIMIT}`;
  if (!categoryId) return sql`select row from (${newest()}) shown order by id desc`;
  return sql`
    select row from ${categoryAndBelow(categoryId)} c cross join lateral (${newest(sql`p.category_id = c.id`)}) shown
    order by shown.id desc`;
}

const within = (categoryId?: string) =>
  categoryId ? [sql`p.category_id = any(array${categoryAndBelow(categoryId)})`] : [];

/**
 * An exact sku or barcode comes first. Then the index is walked from the query's longest word, in its own order, so a
 * page costs the same however many products match. Every other word must begin a word of the name or brand.
 */
function bestFirst(shelf: Shelf, q: string, [lead = '', ...others]: string[], cursor?: string): Sql {
  const [id = LOWEST_ID, nameLength = '0', word = lead] = cursor ? readCursor(cursor, SEARCH_CURSOR).split(' ') : [];
  const matches = [
    // A product with several words that begin alike is shown at the first of them.
    sql`strpos(p.words, ${` ${lead}`}) = strpos(p.words, ' ' || w.word || ' ')`,
    sql`p.words like all(${others.map((other) => `% ${other}%`)}::text[])`,
  ];
  const coded = sql`select row, '' collate "C" as word, 0 as name_length, coded.id from coded ${rowFor(shelf, 'coded.id')} union all`;
  return sql`
    with coded (id) as materialized (
      select product_id from variants where code_key(sku) = ${codeKey(q)}
      union select product_id from variants where code_key(barcode) = ${codeKey(q)})
    select json_build_array(row, word, name_length) from (
      ${cursor ? sql`` : coded}
      (select row, w.word, w.name_length, shown.id from product_words w ${rowFor(shelf, 'w.product_id', ...matches)}
      where (w.word, w.name_length, w.product_id) > (${word}, ${nameLength}, ${id})
        and w.word < ${lead + AFTER_EVERY_LETTER} and w.product_id <> all(array(select id from coded))
      order by w.word, w.name_length, w.product_id ${LIMIT})
    ) found order by word, name_length, id`;
}

const idsBySkuStart = (q: string) => sql`
  select unnest(array(
    select distinct product_id from variants
    where code_key(sku) ~>=~ ${codeKey(q)} and code_key(sku) ~<~ ${codeKey(q) + AFTER_EVERY_LETTER})) as id`;

/** A page of a shelf. A query that matches no name, brand or whole code is tried as the start of a sku. */
export async function browse<Extra, Rest>(
  ctx: Context,
  shelf: Shelf,
  { q, categoryId, cursor }: Omit<QueryOf<'GET /products'>, 'tab'>,
  restOf: (extra: Extra) => Rest,
) {
  const toItem = ([id, name, imageId, price, stock, extra]: Row<Extra>) => ({
    id,
    name,
    thumbnailUrl: thumbnailUrlOf(imageId),
    resellerPrice: toDecimal(BigInt(price)),
    stock,
    ...restOf(extra),
  });
  const words = q ? wordsOf(q).sort((a, b) => b.length - a.length) : [];
  if (q && words.length > 0 && !UUID_PATTERN.test(cursor ?? '')) {
    const narrowed = { ...shelf, conditions: [...shelf.conditions, ...within(categoryId)] };
    const found = await fetchPage<Found<Extra>>(ctx, bestFirst(narrowed, q, words.slice(0, MOST_QUERY_WORDS), cursor));
    const cursorOf = ([[id], word, nameLength]: Found<Extra>) => `${id} ${nameLength} ${word}`;
    if (cursor || found.length > 0) return pageOf(found, cursorOf, ([row]) => toItem(row));
  }
  const listed = q ? { ...shelf, ids: idsBySkuStart(q) } : shelf;
  const rows = await fetchPage<Row<Extra>>(ctx, newestFirst(listed, idCursor(cursor, HIGHEST_ID), categoryId));
  return pageOf(rows, ([id]) => id, toItem);
}
