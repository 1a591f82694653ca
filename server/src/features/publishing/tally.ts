import { sql } from 'kysely';
import { type Context, rowsOf, tell } from '../../infra/context.ts';
import { SKIPPING } from './readiness.ts';

/** An item that has no answer by then fails. Its listing goes on trying. */
const JOB_DEADLINE = sql`interval '6 hours'`;

export const IS_UNFINISHED = sql`done + failed + skipped < total`;

type OpenPart = { jobId: string; platform: string; userId: string; isOverdue: boolean };
type Answer = { productId: string; reason: string | null; detail: string | null };

/**
 * The answers of a part's pending products that have one. One refused variant fails its product. Items and listings
 * are never joined: a job fills both tables faster than their statistics, and the join would be planned as a nested loop.
 */
async function answersOf(ctx: Context, integrationId: string, part: OpenPart): Promise<Answer[]> {
  const answered = await rowsOf(
    ctx,
    sql<{ productId: string }>`
      select product_id from publish_items
      where job_id = ${part.jobId} and platform = ${part.platform} and outcome = 'pending'
      except
      select product_id from listings
      where integration_id = ${integrationId} and awaited is not null and not ${part.isOverdue}`,
  );
  if (answered.length === 0) return [];
  const productIds = answered.map(({ productId }) => productId);
  const listed = await rowsOf(
    ctx,
    sql<Answer & { isAwaited: boolean }>`
      select distinct on (product_id) product_id, awaited is not null as is_awaited,
        case when awaited is null then failure else 'platform_timeout' end as reason,
        case when awaited is null then failure_detail else detail end as detail
      from listings where integration_id = ${integrationId}
        and variant_id = any(array(select id from variants where product_id = any(${productIds}::uuid[])))
      order by product_id, is_awaited desc, reason nulls last`,
  );
  const byProduct = new Map(listed.map((answer) => [answer.productId, answer]));
  return productIds.flatMap((productId) => {
    const answer = byProduct.get(productId);
    if (!answer) return { productId, reason: 'connection_removed', detail: null };
    // Another job may have asked for it again since the first query.
    return answer.isAwaited && !part.isOverdue ? [] : answer;
  });
}

/** Ends a connection's items whose listings all have an answer, and counts each once. */
export async function tally(ctx: Context, integrationId: string): Promise<void> {
  const parts = await rowsOf(
    ctx,
    sql<OpenPart>`
      select job_id, platform, user_id, started_at < now() - ${JOB_DEADLINE} as is_overdue
      from publish_parts join publish_jobs j on j.id = job_id
      where integration_id = ${integrationId} and ${IS_UNFINISHED}`,
  );
  for (const part of parts) {
    const { jobId, platform, userId } = part;
    const answers = await answersOf(ctx, integrationId, part);
    if (answers.length === 0) continue;
    await sql`
      with ended as (
        insert into publish_items as item (job_id, platform, product_id, reason, detail, outcome)
        select ${jobId}, ${platform}, answer.*,
          case when reason is null then 'done' when reason = any(${SKIPPING}) then 'skipped' else 'failed' end
        from json_to_recordset(${JSON.stringify(answers)}) as answer ("productId" uuid, reason text, detail text)
        order by "productId"
        on conflict (job_id, platform, product_id) do update
          set outcome = excluded.outcome, reason = excluded.reason, detail = excluded.detail
          where item.outcome = 'pending'
        returning outcome)
      update publish_parts set
        done = done + (select count(*) from ended where outcome = 'done'),
        failed = failed + (select count(*) from ended where outcome = 'failed'),
        skipped = skipped + (select count(*) from ended where outcome = 'skipped')
      where job_id = ${jobId} and platform = ${platform}`.execute(ctx.db);
    tell(ctx, userId, { type: 'job', id: jobId });
  }
}
