import { sql } from 'kysely';
import { type Context, type Job, type Lane, rowsOf, tell, transaction } from '../../infra/context.ts';
import { giveWay, requestListings, wakeConnections } from '../listings/index.ts';
import { assess, PRODUCTS_PER_STEP, SKIPPING } from './readiness.ts';
import type { Mode, Part } from './tables.ts';
import { IS_UNFINISHED, tally } from './tally.ts';

/** Few slots, because the fan-out waits for every step that is adding listings. */
export const PUBLISHING: Lane = { name: 'publishing', concurrency: 3 };

type NextProducts = Part & { jobId: string; userId: string; mode: Mode; staged: number; total: number };

/** Turns the next products of a connection's oldest job into items, and asks for the listings of those that are ready. */
async function stageSome(ctx: Context, integrationId: string): Promise<void> {
  const [next] = await rowsOf(
    ctx,
    sql<NextProducts>`
      select job_id, user_id, mode, integration_id, platform, staged, total,
        to_json(product_ids[staged + 1 : staged + ${PRODUCTS_PER_STEP}]) as product_ids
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

  await giveWay();
  await transaction(ctx, async (tx) => {
    const { numAffectedRows } = await sql`
      update publish_parts set staged = staged + ${productIds.length},
        failed = failed + ${idsOf('failed').length}, skipped = skipped + ${idsOf('skipped').length}
      where job_id = ${jobId} and platform = ${platform} and staged = ${staged}`.execute(tx.db);
    if (!numAffectedRows) return;
    tx.send(sql`
      insert into publish_items (job_id, platform, product_id, outcome, reason, detail)
      select ${jobId}, ${platform}, item.* from json_to_recordset(${JSON.stringify(items)})
        as item ("productId" uuid, outcome text, reason text, detail text)`);
    await requestListings(tx, { integrationId, userId, platform }, mode, idsOf('pending'));
    tell(tx, userId, { type: 'job', id: jobId });
  });
  if (staged + productIds.length === next.total) await wakeConnections(ctx, [integrationId]);
  advanceSoon(ctx, integrationId);
}

/** One bounded step of a connection's unfinished jobs. It never calls the platform: the reconciler does. */
export const advanceJob: Job<string> = {
  name: 'advance-publish-jobs',
  lane: PUBLISHING,
  async run(ctx, integrationId) {
    await giveWay();
    await stageSome(ctx, integrationId);
    await tally(ctx, integrationId);
  },
};

export function advanceSoon(ctx: Context, integrationId: string): void {
  ctx.enqueue(advanceJob, integrationId, { onceBy: integrationId });
}

export async function sweepJobs(ctx: Context): Promise<void> {
  const unfinished = sql<{ integrationId: string }>`
    select distinct integration_id from publish_parts where ${IS_UNFINISHED}`;
  for (const { integrationId } of await rowsOf(ctx, unfinished)) advanceSoon(ctx, integrationId);
}
