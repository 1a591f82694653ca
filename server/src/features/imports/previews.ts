import { notFound } from '@reseller/core';
import type { ItemOf, QueryOf, ReplyOf } from '@reseller/core/api';
import { sql } from 'kysely';
import { type Context, rowOf, rowsOf } from '../../infra/context.ts';
import { HIGHEST_ID, idCursor, integerCursor, PAGE_ROWS, pageOf } from '../../infra/cursor.ts';
import { type Layout, otherPricesOf } from './layout.ts';

export type Preview = ReplyOf<'GET /admin/imports/{id}'>;
type Summary = ItemOf<'GET /admin/imports'>;

const NOT_YET_READ: Layout = { shape: 'other', mappingFrom: 'suggested', mapping: { fields: {} }, columns: [] };
const NO_PICTURES = { waiting: 0, failed: 0, failures: [] };

export const SUMMARY = sql`
  '{"products": 0, "variants": 0, "units": 0, "images": 0,
    "added": 0, "changed": 0, "unchanged": 0, "zeroed": 0, "skipped": 0}'::jsonb
  || counts || jsonb_build_object(
    'id', id, 'filename', filename, 'feedId', feed_id, 'status', status, 'error', error, 'full', is_full,
    'createdAt', to_char(created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'), 'heldFor', held_for,
    'progressPct', case when status in ('reading', 'applying') then progress_pct else 100 end)`;

const picturesOf = (ctx: Context, source: string) =>
  rowOf(
    ctx,
    sql<Preview['pictures']>`
    select count(pictures_due_at)::int as waiting, count(picture_failures)::int as failed, (
      select coalesce(jsonb_agg(failure), '[]') from (
        select failure || jsonb_build_object('productId', id, 'name', name) as failure
        from supplied_products join products on id = product_id, jsonb_array_elements(picture_failures) as failure
        where pictures_source = ${source} and picture_failures is not null order by product_id limit 100) first) as failures
    from supplied_products
    where pictures_source = ${source} and (pictures_due_at is not null or picture_failures is not null)`,
  );

export async function readImport(ctx: Context, id: string): Promise<Preview> {
  const [run] = await rowsOf(
    ctx,
    sql<{ summary: Summary; layout?: Layout; source: string }>`
    select ${SUMMARY} as summary, layout, source from imports where id = ${id}`,
  );
  if (!run) throw notFound('import');
  const problems = await rowsOf(
    ctx,
    sql<Preview['problems'][number]>`
    select line, sku, reason, detail from import_rows
    where import_id = ${id} and outcome = 'skipped' order by position limit 100`,
  );
  const layout = run.layout ?? NOT_YET_READ;
  const pictures = run.summary.status === 'done' ? await picturesOf(ctx, run.source) : NO_PICTURES;
  return { ...run.summary, ...layout, otherPrices: otherPricesOf(layout), problems, pictures };
}

export async function listImports(ctx: Context, { show, cursor }: QueryOf<'GET /admin/imports'>) {
  const rows = await rowsOf(
    ctx,
    sql<{ summary: Summary }>`
    select ${SUMMARY} as summary from imports where id < ${idCursor(cursor, HIGHEST_ID)} ${show === 'held' ? sql`and status = 'held'` : sql``}
    order by id desc limit ${PAGE_ROWS}`,
  );
  return pageOf(
    rows,
    ({ summary }) => summary.id,
    ({ summary }) => summary,
  );
}

export async function listRows(ctx: Context, id: string, { outcome, cursor }: QueryOf<'GET /admin/imports/{id}/rows'>) {
  await readImport(ctx, id);
  const rows = await rowsOf(
    ctx,
    sql<ItemOf<'GET /admin/imports/{id}/rows'> & { position: number }>`
    select position, line, outcome, sku, name, changes, reason, detail,
      round((variant ->> 'price')::numeric / 100, 2)::text as price, (variant ->> 'stock')::int as stock
    from import_rows where import_id = ${id} and outcome = ${outcome} and position > ${integerCursor(cursor, 0)}
    order by position limit ${PAGE_ROWS}`,
  );
  return pageOf(
    rows,
    ({ position }) => position,
    ({ position: _, ...row }) => row,
  );
}
