import { createWriteStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { ApiError, invalidField, notFound } from '@reseller/core';
import type { ItemOf, QueryOf, ReplyOf } from '@reseller/core/api';
import { sql } from 'kysely';
import { type Context, rowsOf, transaction } from '../../infra/context.ts';
import { HIGHEST_ID, idCursor, integerCursor, PAGE_ROWS, pageOf } from '../../infra/cursor.ts';
import { newId } from '../../infra/db.ts';
import { applyImport } from './apply.ts';
import { type Layout, surveyFile } from './layout.ts';
import { stage } from './stage.ts';

type Preview = ReplyOf<'GET /admin/imports/{id}'>;
type Summary = ItemOf<'GET /admin/imports'>;

const fileOf = (ctx: Context, id: string) => join(ctx.config.dataDir, 'imports', id);

const SUMMARY = sql`counts || jsonb_build_object(
  'id', id, 'filename', filename, 'createdAt', created_at, 'status', status, 'full', false, 'feedId', null,
  'error', null, 'heldFor', null, 'images', 0, 'zeroed', 0, 'progressPct', case status when 'applying' then 0 else 100 end
) as summary`;

export async function readImport(ctx: Context, id: string): Promise<Preview> {
  const [run] = await rowsOf(
    ctx,
    sql<{ summary: Summary; layout: Layout }>`select ${SUMMARY}, layout from imports where id = ${id}`,
  );
  if (!run) throw notFound('import');
  const problems = await rowsOf(
    ctx,
    sql<Preview['problems'][number]>`
    select line, sku, reason, detail from import_rows
    where import_id = ${id} and outcome = 'skipped' order by position limit 100`,
  );
  return { ...run.summary, ...run.layout, problems };
}

export async function listImports(ctx: Context, { show, cursor }: QueryOf<'GET /admin/imports'>) {
  const rows = await rowsOf(
    ctx,
    sql<{ summary: Summary }>`
    select ${SUMMARY} from imports where id < ${idCursor(cursor, HIGHEST_ID)} ${show === 'held' ? sql`and status = 'held'` : sql``}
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
    select position, line, outcome, sku, coalesce(product ->> 'name', '') as name, changes, reason, detail,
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

export async function previewFile(ctx: Context, bytes: AsyncIterable<Buffer>, filename: string): Promise<Preview> {
  const id = newId();
  const path = fileOf(ctx, id);
  try {
    await mkdir(dirname(path), { recursive: true });
    await pipeline(bytes, createWriteStream(path));
    const { shapeKey, layout: surveyed } = await surveyFile(path);
    const [saved] = await rowsOf(
      ctx,
      sql<Pick<Layout, 'mapping'>>`
      select layout -> 'mapping' as mapping from imports
      where shape_key = ${shapeKey} and status = 'done' order by id desc limit 1`,
    );
    const layout: Layout = saved ? { ...surveyed, ...saved, mappingFrom: 'saved' } : surveyed;
    await transaction(ctx, async (tx) => {
      await sql`
        insert into imports (id, filename, status, shape_key, layout, created_at)
        values (${id}, ${filename}, 'reading', ${shapeKey}, ${JSON.stringify(layout)}, ${ctx.now()})`.execute(tx.db);
      await stage(tx, id, path, layout);
    });
  } catch (error) {
    await rm(path, { force: true });
    throw error;
  }
  return readImport(ctx, id);
}

/** A repeat of the same move is no error. */
async function leaveReady(ctx: Context, id: string, status: Preview['status']): Promise<void> {
  await sql`update imports set status = ${status} where id = ${id} and status = 'ready'`.execute(ctx.db);
  const now = (await readImport(ctx, id)).status;
  if (now === status || (status === 'applying' && now === 'done')) return;
  throw new ApiError('already_decided', `This import is already ${now}`);
}

export async function remap(ctx: Context, id: string, mapping: Layout['mapping']): Promise<Preview> {
  const { shape, columns } = await readImport(ctx, id);
  const unknown = Object.values(mapping.fields)
    .flat()
    .find((column) => !columns.some(({ name }) => name === column));
  if (unknown) throw invalidField('fields', 'not_found', `names "${unknown}", which is no column of this file`);
  const layout: Layout = { shape, columns, mapping, mappingFrom: 'saved' };
  await transaction(ctx, async (tx) => {
    await leaveReady(tx, id, 'reading');
    await sql`update imports set layout = ${JSON.stringify(layout)} where id = ${id}`.execute(tx.db);
    await stage(tx, id, fileOf(ctx, id), layout);
  });
  return readImport(ctx, id);
}

export async function decide(ctx: Context, id: string, status: 'applying' | 'discarded'): Promise<Preview> {
  await leaveReady(ctx, id, status);
  await rm(fileOf(ctx, id), { force: true });
  if (status === 'applying') await applyImport(ctx, id);
  return readImport(ctx, id);
}
