import { existsSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { sql } from 'kysely';
import { CHORES, type Context, type Job, rowsOf } from '../../infra/context.ts';
import { advanceImport, OPEN } from './advance.ts';
import { runDueFeeds } from './feeds.ts';
import { fileOf, removeFile, uploadsFolder } from './uploads.ts';

/** A preview's counts are stale after this long, and its rows are of no more interest. */
const KEPT = { preview: sql`interval '7 days'`, rows: sql`interval '7 days'`, feedRuns: sql`interval '30 days'` };
/** Of a feed, only so many recent runs keep their rows. */
const RUNS_WITH_ROWS = 3;
/** A file is written before its import is recorded. */
const FILE_GRACE_MS = 60 * 60_000;

async function pruneRows(ctx: Context): Promise<void> {
  const now = sql`${ctx.now()}::timestamptz`;
  await sql`
    update imports set status = 'discarded' where status in ('ready', 'held') and created_at < ${now} - ${KEPT.preview}
  `.execute(ctx.db);
  const spent = await rowsOf(
    ctx,
    sql<{ id: string }>`
    select id from imports i where has_rows and status in ('done', 'failed', 'discarded')
      and (created_at < ${now} - ${KEPT.rows}
        or exists (select from imports where feed_id = i.feed_id and id > i.id offset ${RUNS_WITH_ROWS - 1}))
    limit 100`,
  );
  for (const { id } of spent) {
    await sql`
      with gone as (delete from import_rows where import_id = ${id})
      update imports set has_rows = false where id = ${id}`.execute(ctx.db);
  }
  // A feed's last applied run holds its mapping.
  await sql`
    delete from imports i where feed_id is not null and not has_rows and created_at < ${now} - ${KEPT.feedRuns}
      and exists (select from imports where feed_id = i.feed_id and id > i.id and status = 'done')`.execute(ctx.db);
}

async function pruneFiles(ctx: Context): Promise<void> {
  if (!existsSync(uploadsFolder(ctx))) return;
  const unneeded = await rowsOf(
    ctx,
    sql<{ name: string }>`
    select unnest(${await readdir(uploadsFolder(ctx))}::text[]) as name
    except select id::text from imports where status in ('reading', 'ready', 'held')`,
  );
  for (const { name } of unneeded) {
    const file = await stat(fileOf(ctx, name)).catch(() => undefined);
    if (file && Date.now() - file.mtimeMs > FILE_GRACE_MS) await removeFile(ctx, name);
  }
}

/** Starts the feeds that are due, and finishes what a killed process left. */
export const sweepImports: Job = {
  name: 'sweep-imports',
  lane: CHORES,
  everyMs: ({ sandbox }) => (sandbox ? 2000 : 15_000),
  async run(ctx) {
    await runDueFeeds(ctx);
    const unfinished = await rowsOf(ctx, sql<{ id: string }>`select id from imports where ${OPEN}`);
    for (const { id } of unfinished) ctx.enqueue(advanceImport, id, { onceBy: id });
  },
};

export const pruneImports: Job = {
  name: 'prune-imports',
  lane: CHORES,
  everyMs: ({ sandbox }) => (sandbox ? 5000 : 10 * 60_000),
  async run(ctx) {
    await pruneRows(ctx);
    await pruneFiles(ctx);
  },
};
