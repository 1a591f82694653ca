import { ApiError, notFound, PLATFORM_IDS, type PlatformId } from '@reseller/core';
import type { ItemOf, ReplyOf } from '@reseller/core/api';
import { type RawBuilder, sql } from 'kysely';
import { type Context, rowsOf, transaction } from '../../infra/context.ts';
import { HIGHEST_ID, idCursor, LOWEST_ID, PAGE_ROWS, pageOf, readCursor, UUID_PATTERN } from '../../infra/cursor.ts';
import { newId } from '../../infra/db.ts';
import { advanceSoon } from './progress.ts';
import { partsOf, requireConnected } from './selection.ts';
import type { Mode, Part, Selection } from './tables.ts';

type PublishJob = ReplyOf<'GET /publish-jobs/{id}'>;
type JobRow = Omit<PublishJob, 'status' | 'createdAt'> & { staged: number; createdAt: Date };

const KEEP_JOBS_MS = 30 * 24 * 3_600_000;

const selectJobs = (ctx: Context, userId: string, which: RawBuilder<unknown>) =>
  rowsOf(
    ctx,
    sql<JobRow>`
      select id, mode, created_at, parts.* from publish_jobs j cross join lateral (
        select sum(total)::integer as total, sum(staged)::integer as staged, sum(done)::integer as done,
          sum(failed)::integer as failed, sum(skipped)::integer as skipped,
          json_agg(
            json_build_object('platform', platform, 'total', total, 'done', done, 'failed', failed, 'skipped', skipped)
            order by array_position(${PLATFORM_IDS}::text[], platform)) as platforms
        from publish_parts where job_id = j.id) parts
      where user_id = ${userId} and ${which} order by id desc limit ${PAGE_ROWS}`,
  );

function statusOf({ total, staged, done, failed, skipped }: JobRow): PublishJob['status'] {
  if (done + failed + skipped < total) return staged === 0 ? 'queued' : 'running';
  return done === 0 && failed > 0 ? 'failed' : 'done';
}

function jobOf(row: JobRow): PublishJob {
  const { staged: _, createdAt, ...job } = row;
  return { ...job, status: statusOf(row), createdAt: createdAt.toISOString() };
}

export async function readJob(ctx: Context, userId: string, id: string): Promise<PublishJob> {
  const [row] = await selectJobs(ctx, userId, sql`id = ${id}`);
  if (!row) throw notFound('job');
  return jobOf(row);
}

export async function listJobs(ctx: Context, userId: string, cursor: string | undefined) {
  return pageOf(await selectJobs(ctx, userId, sql`id < ${idCursor(cursor, HIGHEST_ID)}`), ({ id }) => id, jobOf);
}

async function start(ctx: Context, userId: string, mode: Mode, parts: Part[]): Promise<PublishJob> {
  if (parts.every(({ productIds }) => productIds.length === 0)) {
    throw new ApiError('nothing_to_publish', 'There are no products to publish');
  }
  const id = newId();
  return transaction(ctx, async (tx) => {
    await tx.db.insertInto('publishJobs').values({ id, userId, mode, createdAt: ctx.now() }).execute();
    for (const { platform, integrationId, productIds } of parts) {
      await sql`
        insert into publish_parts (job_id, platform, integration_id, product_ids, total)
        values (${id}, ${platform}, ${integrationId}, ${productIds}::uuid[], ${productIds.length})`.execute(tx.db);
      advanceSoon(tx, integrationId);
    }
    return readJob(tx, userId, id);
  });
}

export const startJob = async (ctx: Context, userId: string, selection: Selection): Promise<PublishJob> =>
  start(ctx, userId, selection.mode, await partsOf(ctx, userId, selection));

export async function retryJob(ctx: Context, userId: string, id: string): Promise<PublishJob> {
  const { mode } = await readJob(ctx, userId, id);
  const failed = await rowsOf(
    ctx,
    sql<{ platform: PlatformId; productIds: string[] }>`
      select platform, array_agg(product_id order by product_id) as product_ids from publish_items
      where job_id = ${id} and reason is not null and outcome = 'failed' group by platform`,
  );
  const parts = await Array.fromAsync(failed, async (part) => ({
    ...part,
    integrationId: await requireConnected(ctx, userId, part.platform),
  }));
  return start(ctx, userId, mode, parts);
}

export async function listProblems(ctx: Context, userId: string, id: string, cursor: string | undefined) {
  await readJob(ctx, userId, id);
  const [platform = '', productId = LOWEST_ID] = cursor ? readCursor(cursor, /^[a-z0-9]+_[^_]+$/).split('_') : [];
  const rows = await rowsOf(
    ctx,
    sql<ItemOf<'GET /publish-jobs/{id}/problems'>>`
      select product_id, name, platform, outcome, reason, detail from publish_items join products p on p.id = product_id
      where job_id = ${id} and reason is not null
        and (platform, product_id) > (${platform}, ${readCursor(productId, UUID_PATTERN)}::uuid)
      order by platform, product_id limit ${PAGE_ROWS}`,
  );
  return pageOf(
    rows,
    (row) => `${row.platform}_${row.productId}`,
    (row) => row,
  );
}

/** One at a time, since a job can have a hundred thousand items. */
export async function pruneJobs(ctx: Context): Promise<void> {
  const before = new Date(ctx.now().getTime() - KEEP_JOBS_MS);
  const oldest = sql`delete from publish_jobs where id = (select id from publish_jobs where created_at < ${before} limit 1)`;
  while ((await oldest.execute(ctx.db)).numAffectedRows);
}
