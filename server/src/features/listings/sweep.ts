import { sql } from 'kysely';
import { type Context, rowsOf } from '../../infra/context.ts';
import { LOST, settle } from './batches.ts';
import type { Batch } from './tables.ts';

const BATCHES_PER_SWEEP = 500;

/** Settles the writes that a killed process left in flight. */
export async function sweep(ctx: Context): Promise<void> {
  const abandoned = await rowsOf(
    ctx,
    sql<Batch>`
      select id, integration_id, kind, listing_ids from listing_batches
      where ticket is null and check_at < now() order by check_at limit ${BATCHES_PER_SWEEP}`,
  );
  for (const batch of abandoned) await settle(ctx, [{ batch, outcome: LOST }]);
}
