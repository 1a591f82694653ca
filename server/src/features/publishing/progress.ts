import { sql } from 'kysely';
import { type Context, type Job, type Lane, rowsOf, tell, transaction } from '../../infra/context.ts';
import { requestListings, wakeConnection } from '../listings/index.ts';
import { assess, PRODUCTS_PER_STEP, SKIPPING } from './readiness.ts';
import type { Mode, Part } from './tables.ts';

export const PUBLISHING: Lane = { name: 'publishing', concurrency: 9 };

/** An item that has no answer by then fails. Its listing goes on trying. */
const JOB_DEADLINE = sql`interval '6 hours'`;
const IS_UNFINISHED = sql`done + failed + skipped < total`;

type NextProducts = Part & { jobId: string; userId: string; mode: Mode; staged: number; total: number };

/** Turns the next products of a connection's oldest job into items, and asks for the listings of those that are ready. */
async function stageSome(ctx: Context, integrationId: string): Promise<void> {
  const [next] = await rowsOf(
    ctx,
    sql<NextProducts>`
      select job_id, user_id, mode, integration_id, platform, staged, total,
        product_ids[staged + 1 : staged + ${PRODUCTS_PER_STEP}] as product_ids
      from publish_parts join publish_jobs j on j.id = job_id
      where integration_id = ${integrationId} and ${IS_UNFINISHED} and staged < total order by job_id limit 1`,
  );
  if (!next) return;
  const { jobId, userId, mode, platform, staged, productIds } = next;
  const items = (await assess(ctx, userId, mode, next)).map(({ productId, obstacles: [first] }) => ({
    productId,
    outcome: first ? (SKIPPING.includes(first.obstacle) ? 'skipped' : 'failed') : 'pending',
    reason: first?.obstacle,
    detail: first?.detail,
  }));
  const idsOf = (outcome: string) => items.filter((item) => item.outcome === outcome).map(({ productId }) => productId);

  await transaction(ctx, async (tx) => {
    const { numAffectedRows } = await sql`
      update publish_parts set staged = staged + ${productIds.length},
        failed = failed + ${idsOf('failed').length}, skipped = skipped + ${idsOf('skipped').length}
      where job_id = ${jobId} and platform = ${platform} and staged = ${staged}`.execute(tx.db);
    if (!numAffectedRows) return;
    await sql`
      insert into publish_items (job_id, platform, product_id, outcome, reason, detail)
      select ${jobId}, ${platform}, item.* from json_to_recordset(${JSON.stringify(items)})
        as item ("productId" uuid, outcome text, reason text, detail text)`.execute(tx.db);
    await requestListings(tx, { integrationId, userId, platform }, mode, idsOf('pending'));
    tell(tx, userId, { type: 'job', id: jobId });
  });
  if (staged + productIds.length === next.total) await wakeConnection(ctx, integrationId);
  advanceSoon(ctx, integrationId);
}

/** Ends the items whose listings all have an answer. One refused variant fails its product. */
async function tally(ctx: Context, integrationId: string): Promise<void> {
  const jobs = await rowsOf(
    ctx,
    sql<{ jobId: string; userId: string }>`
      with answered as (
        select job_id, platform, product_id from publish_parts join publish_items i using (job_id, platform)
        where integration_id = ${integrationId} and ${IS_UNFINISHED} and outcome = 'pending'
          and (started_at < now() - ${JOB_DEADLINE} or not exists (
            select from listings l
            where l.integration_id = ${integrationId} and l.product_id = i.product_id and awaited is not null))),
      judged as (
        select answered.*, worst.detail,
          case when worst.id is null then 'connection_removed' else worst.reason end as reason
        from answered left join lateral (
          select l.id, case when awaited is null then failure else 'platform_timeout' end as reason,
            case when awaited is null then failure_detail else l.detail end as detail
          from variants v join listings l on l.integration_id = ${integrationId} and l.variant_id = v.id
          where v.product_id = answered.product_id order by reason nulls last limit 1) worst on true),
      ended as (
        update publish_items i set reason = judged.reason, detail = judged.detail, outcome = case
          when judged.reason is null then 'done' when judged.reason = any(${SKIPPING}) then 'skipped' else 'failed' end
        from judged
        where (i.job_id, i.platform, i.product_id) = (judged.job_id, judged.platform, judged.product_id)
          and i.outcome = 'pending'
        returning i.job_id, i.platform, i.outcome)
      update publish_parts p set done = p.done + c.done, failed = p.failed + c.failed, skipped = p.skipped + c.skipped
      from (
        select job_id, platform, count(*) filter (where outcome = 'done') as done,
          count(*) filter (where outcome = 'failed') as failed, count(*) filter (where outcome = 'skipped') as skipped
        from ended group by job_id, platform) c
      where (p.job_id, p.platform) = (c.job_id, c.platform)
      returning p.job_id, (select user_id from publish_jobs where id = p.job_id)`,
  );
  for (const { jobId, userId } of jobs) tell(ctx, userId, { type: 'job', id: jobId });
}

/** One bounded step of a connection's unfinished jobs. It never calls the platform: the reconciler does. */
export const advanceJob: Job<string> = {
  name: 'advance-publish-jobs',
  lane: PUBLISHING,
  async run(ctx, integrationId) {
    await stageSome(ctx, integrationId);
    await tally(ctx, integrationId);
  },
};

export function advanceSoon(ctx: Context, integrationId: string, delayMs?: number): void {
  ctx.enqueue(advanceJob, integrationId, { onceBy: integrationId, delayMs });
}

export async function sweepJobs(ctx: Context): Promise<void> {
  const unfinished = sql<{ integrationId: string }>`
    select distinct integration_id from publish_parts where ${IS_UNFINISHED}`;
  for (const { integrationId } of await rowsOf(ctx, unfinished)) advanceSoon(ctx, integrationId);
}
