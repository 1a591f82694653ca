import { sql } from 'kysely';
import { type Context, rowsOf } from '../../infra/context.ts';
import { LOST, settle } from './batches.ts';
import { AT_ONCE } from './pace.ts';
import type { Batch } from './tables.ts';
import { IS_DUE } from './turns.ts';
import { type Duty, enqueueTurn, enqueueZeros } from './wake.ts';

const MOST_AT_ONCE = 5000;

/** Starts work whose time has come, and work that a killed process or an emptied queue left behind. */
export async function sweep(ctx: Context): Promise<void> {
  const zeros = await rowsOf(
    ctx,
    sql<{ integrationId: string }>`
      select distinct integration_id from listings where zero_due_at <= now() limit ${MOST_AT_ONCE}`,
  );
  enqueueZeros(
    ctx,
    zeros.map(({ integrationId }) => integrationId),
  );

  const turns = await rowsOf(
    ctx,
    sql<{ integrationId: string; duty: Duty }>`
      select integration_id, duty from listing_turns where ${IS_DUE} order by due_at nulls first limit ${MOST_AT_ONCE}`,
  );
  for (const { integrationId, duty } of turns) enqueueTurn(ctx, integrationId, duty, AT_ONCE);

  const abandoned = await rowsOf(
    ctx,
    sql<Batch>`
      select id, integration_id, kind, listing_ids from listing_batches
      where ticket is null and check_at < now() order by check_at limit 500`,
  );
  for (const batch of abandoned) await settle(ctx, [{ batch, outcome: LOST }]);
}
